import { WATCHDOG } from "../config.js";
import { waitAfter } from "./backOff.js";

const isSame = (a, b) => a.every((value, index) => value === b[index]);

/**
 * Returns `check(frame)`, which gives "moving", or after `frozenMs` with no new picture, to the
 * bit, "restart" when the camera is due one and "frozen" between those. An encoder turns one stuck
 * picture into a few that take turns, so a few are remembered.
 */
export const createFreezeCheck = (frozenMs) => {
    let recent = [];
    let restartAtMs = 0;
    let restarts = 0;

    return ({ pixels, atMs }) => {
        if (!recent.some((each) => isSame(each, pixels))) {
            recent = [...recent, pixels].slice(-WATCHDOG.frozenPictures);
            restartAtMs = atMs + frozenMs;
            restarts = 0;
        }
        if (atMs < restartAtMs) return restarts > 0 ? "frozen" : "moving";
        restartAtMs = atMs + waitAfter(restarts++, WATCHDOG.refreezeDelaysMs);
        return "restart";
    };
};
