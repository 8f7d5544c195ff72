import { WATCHDOG } from "../config.js";

/** Returns `isFrozen(frame)`: whether the picture has been the same, to the bit, for too long. */
export const createFreezeCheck = () => {
    let first = null;

    return (frame) => {
        const isSame = first?.pixels.every(
            (value, index) => value === frame.pixels[index]
        );
        if (!isSame) first = frame;
        return frame.atMs - first.atMs >= WATCHDOG.frozenMs;
    };
};
