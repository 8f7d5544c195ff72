import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { v4 as uuid } from "uuid";

/**
 * Keeps the screen on until the returned function is called. `onRefused(true)` says that
 * the system will not, and `onRefused(false)` that it does after all.
 */
export const keepScreenAwake = (onRefused) => {
    const tag = uuid();
    activateKeepAwakeAsync(tag).catch(() => onRefused(true));
    return () => void deactivateKeepAwake(tag);
};
