import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

export { currentPosition } from "./position";

const TASK = "home-geofence";

/**
 * Whether the geofence may run: "granted", "denied" or "undetermined". It needs "always",
 * and Precise Location, without which iOS accepts a fence and never reports it.
 */
export const locationPermission = async ({ ask = false } = {}) => {
    // Asked for at one go, "always" is only provisional, and iOS asks again much later.
    if (ask) await Location.requestForegroundPermissionsAsync();
    const { status, accuracy } = await (ask
        ? Location.requestBackgroundPermissionsAsync()
        : Location.getBackgroundPermissionsAsync());
    return status === "granted" && accuracy === "reduced" ? "denied" : status;
};

/** The system's monitoring of some circles, which wakes the app even after it was closed. */
export const geofence = {
    /**
     * Call once, as the app loads. `onReport({ identifier, inside })` hears of each crossing,
     * and of the standing state at every start and launch.
     */
    define: (onReport) =>
        TaskManager.defineTask(TASK, async ({ data, error }) => {
            // An error is a failed fix, and iOS passes off "unknown" as an exit.
            const { Inside, Unknown } = Location.GeofencingRegionState;
            if (error || data.region.state === Unknown) return;
            const { identifier, state } = data.region;
            await onReport({ identifier, inside: state === Inside });
        }),

    /** Each circle is `{ identifier, latitude, longitude, radius }`. */
    start: (circles) => Location.startGeofencingAsync(TASK, circles),

    stop: async () => {
        if (await Location.hasStartedGeofencingAsync(TASK)) {
            await Location.stopGeofencingAsync(TASK);
        }
    }
};
