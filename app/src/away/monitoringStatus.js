import { createSelector } from "@reduxjs/toolkit";

import { FRAME } from "@/config";

import { SENSOR_WORDING, describeDetecting } from "./sensorWording";

const CELL_COUNT = (FRAME.long * FRAME.short) / FRAME.cellSize ** 2;

/** The key of `settings.ignoredCells` that is in use: "upright" or "sideways". */
export const selectOrientation = ({ sensors }) =>
    sensors.upright ? "upright" : "sideways";

/** The cells that motion detection ignores as the phone stands now. */
export const selectIgnoredCells = (state) =>
    state.settings.ignoredCells[selectOrientation(state)];

/** "idle", "leaving" during the countdown, "armed" or "paused". */
export const selectPhase = ({ monitor, sensors }) =>
    monitor.state !== "armed" && sensors.leavingInSec !== null
        ? "leaving"
        : monitor.state;

/** Motion's status in `sensors`, unless it is on but blind: "covered", "dark" or "ignored". */
export const selectMotionStatus = (state) => {
    const { motion, view } = state.sensors;
    if (motion !== "on") return motion;
    if (view !== "clear") return view;
    return selectIgnoredCells(state).length < CELL_COUNT ? "on" : "ignored";
};

/** Sound's status in `sensors`. */
export const selectSoundStatus = (state) => state.sensors.sound;

/** Whether an event would be stored now. */
export const selectIsStoring = ({ sensors }) =>
    !sensors.storageFault && sensors.waitingCount === 0;

/**
 * What an armed phone's banner says: `{ title, troubles, isDetecting, monitoring }`. A sensor is
 * named only while it could raise an event, and that event could be kept.
 */
export const selectArmedStatus = createSelector(
    [selectMotionStatus, selectSoundStatus, selectIsStoring],
    (motion, sound, isStoring) => {
        const detecting = describeDetecting({ motion, sound });
        const troubles = [
            SENSOR_WORDING.motion[motion].trouble,
            SENSOR_WORDING.sound[sound].trouble
        ].filter(Boolean);
        const idleTitle =
            troubles.length === 2 ? "Armed, but not detecting" : "Starting…";
        const title = detecting ? `Monitoring – ${detecting}` : idleTitle;
        return {
            title: isStoring ? title : "Armed, but cannot store events",
            troubles,
            isDetecting: detecting !== null,
            monitoring: detecting !== null && isStoring
        };
    }
);
