import { createSelector } from "@reduxjs/toolkit";

import { FRAME } from "@/config";

const CELL_COUNT = (FRAME.long * FRAME.short) / FRAME.cellSize ** 2;

const MOTION_TROUBLES = {
    denied: "Camera not allowed",
    down: "Camera stopped",
    covered: "Lens covered",
    dark: "Too dark to see",
    ignored: "Every area is ignored"
};
const SOUND_TROUBLES = { denied: "Microphone not allowed", down: "Microphone stopped" };

/** The key of `settings.ignoredCells` for the way the camera's frames stand. */
export const selectStance = ({ sensors }) => (sensors.upright ? "upright" : "sideways");

/** The cells that motion detection ignores as the phone stands now. */
export const selectIgnoredCells = (state) =>
    state.settings.ignoredCells[selectStance(state)];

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

const titleOf = (detecting, troubles) => {
    if (detecting.length === 2) return "Monitoring – motion and sound";
    if (detecting.length === 1) return `Monitoring – ${detecting[0]} only`;
    return troubles.length === 2 ? "Armed, but not detecting" : "Starting…";
};

/**
 * What an armed phone's banner says: `{ title, troubles, monitoring }`. A sensor is named only
 * while it could raise an event.
 */
export const selectArmedStatus = createSelector(
    [selectMotionStatus, selectSoundStatus],
    (motion, sound) => {
        const detecting = [motion === "on" && "motion", sound === "on" && "sound"];
        const names = detecting.filter(Boolean);
        const troubles = [MOTION_TROUBLES[motion], SOUND_TROUBLES[sound]].filter(Boolean);
        return {
            title: titleOf(names, troubles),
            troubles,
            monitoring: names.length > 0
        };
    }
);
