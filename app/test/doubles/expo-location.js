// Follows ios/LocationModule.swift, EXGeofencingTaskConsumer.m and the permission requesters.
import { ownProcess } from "../support/phone/system.js";
import { permissionAnswer, services } from "../support/services.js";
import { executeTask } from "./expo-task-manager.js";

export const Accuracy = { Balanced: 3, High: 4 };
export const GeofencingEventType = { Enter: 1, Exit: 2 };
export const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };

const { Unknown, Inside, Outside } = GeofencingRegionState;
const METRES_PER_DEGREE = 111_195;

// It lasts only as long as the process.
let regionStates = {};

const answer = (status) =>
    permissionAnswer(status, { accuracy: services.preciseLocation ? "full" : "reduced" });

export const requestForegroundPermissionsAsync = async () => {
    if (services.locationAccess === "undetermined") {
        services.locationAccess =
            services.locationAnswer === "denied" ? "denied" : "whenInUse";
    }
    return answer(services.locationAccess === "denied" ? "denied" : "granted");
};

export const getBackgroundPermissionsAsync = async () => {
    const statuses = {
        always: "granted",
        whenInUse: services.alwaysAskedBy === ownProcess ? "denied" : "undetermined"
    };
    return answer(statuses[services.locationAccess] ?? services.locationAccess);
};

export const requestBackgroundPermissionsAsync = async () => {
    if ((await getBackgroundPermissionsAsync()).status === "undetermined") {
        services.alwaysAskedBy = ownProcess;
        services.locationAccess = services.locationAnswer;
    }
    return getBackgroundPermissionsAsync();
};

export const getCurrentPositionAsync = async () => {
    if (!["always", "whenInUse"].includes(services.locationAccess)) {
        throw new Error("Location permission is required to do this operation.");
    }
    if (!services.position) throw new Error("Cannot obtain current location");
    return { coords: { ...services.position, accuracy: 10 }, timestamp: Date.now() };
};

const stateOf = ({ latitude, longitude, radius }) => {
    const { position } = services;
    if (!position) return Unknown;
    const north = position.latitude - latitude;
    const east = (position.longitude - longitude) * Math.cos((latitude * Math.PI) / 180);
    return Math.hypot(north, east) * METRES_PER_DEGREE <= radius ? Inside : Outside;
};

/** iOS looks at the position, as it does after a move, a registration and a launch. */
export const reportRegions = () => {
    if (services.locationAccess !== "always" || !services.preciseLocation) return;
    for (const region of services.fence?.regions ?? []) {
        const state = stateOf(region);
        if (state === (regionStates[region.identifier] ?? Unknown)) continue;
        regionStates[region.identifier] = state;
        const eventType = GeofencingEventType[state === Inside ? "Enter" : "Exit"];
        executeTask(services.fence?.taskName, {
            eventType,
            region: { ...region, state }
        });
    }
};

export const startGeofencingAsync = async (taskName, regions) => {
    for (const field of ["latitude", "longitude", "radius"]) {
        if (regions.some((region) => typeof region[field] !== "number")) {
            throw new TypeError(`Region's ${field} must be a number.`);
        }
    }
    if (services.locationAccess !== "always") {
        throw new Error(
            "Background location permission is required to do this operation."
        );
    }
    services.fence = { taskName, regions };
    regionStates = {};
    reportRegions();
};

export const hasStartedGeofencingAsync = async (taskName) =>
    services.fence?.taskName === taskName;

export const stopGeofencingAsync = async (taskName) => {
    if (services.fence?.taskName !== taskName) {
        throw new Error(`Task '${taskName}' not found for app ID 'mainApplication'.`);
    }
    services.fence = null;
};
