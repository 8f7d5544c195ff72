import { WATCHDOG } from "../config.js";

const isSame = (a, b) => a.every((value, index) => value === b[index]);

/**
 * Returns `isFrozen(frame)`: whether there has been no new picture, to the bit, for too long.
 * An encoder turns one stuck picture into a few that take turns, so a few are remembered.
 */
export const createFreezeCheck = () => {
    let recent = [];
    let newAtMs = 0;

    return ({ pixels, atMs }) => {
        if (!recent.some((each) => isSame(each, pixels))) {
            recent = [...recent, pixels].slice(-WATCHDOG.frozenPictures);
            newAtMs = atMs;
        }
        return atMs - newAtMs >= WATCHDOG.frozenMs;
    };
};
