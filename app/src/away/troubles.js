import { createSelector } from "@reduxjs/toolkit";

import { AWAY } from "@/config";

import { selectMotionStatus } from "./monitoringStatus";

const CAMERA = {
    covered: "covered",
    dark: "dark",
    ignored: "ignored",
    down: "cameraStopped",
    denied: "cameraDenied"
};
const MICROPHONE = { down: "microphoneStopped", denied: "microphoneDenied" };
const SPACE = { low: "storageLow", peopleOnly: "storageLow", full: "storageFull" };
const MODEL = { slow: "modelSlow", down: "modelDown" };

/** "unplugged", "lowBattery" or null. */
export const powerTroubleOf = ({ level, unplugged }) => {
    if (!unplugged) return null;
    return level !== null && level < AWAY.lowBattery ? "lowBattery" : "unplugged";
};

/** Every trouble that the away screen shows now, by its name in the contract's TROUBLES. */
export const selectTroubles = createSelector(
    [
        ({ monitor }) => monitor.state === "armed",
        selectMotionStatus,
        ({ sensors }) => sensors,
        ({ connection, settings }) => connection.quotaFull && settings.syncToMain
    ],
    (isArmed, motion, sensors, isServerFull) => {
        const whileArmed = [
            CAMERA[motion],
            MICROPHONE[sensors.sound],
            powerTroubleOf(sensors.battery),
            SPACE[sensors.space],
            sensors.failure && "storageFailing",
            MODEL[sensors.model],
            sensors.screenMayLock && "screenMayLock",
            sensors.grantMayLapse && "grantMayLapse"
        ];
        return [...(isArmed ? whileArmed : []), isServerFull && "serverFull"].filter(
            Boolean
        );
    }
);
