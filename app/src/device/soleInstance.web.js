import { LAUNCH } from "@/config";

let becoming;

/**
 * The browser's twin of `becomeSoleInstance`. A second tab would overwrite the first one's
 * state and finish its events early, so it calls `onWaiting` and waits for that one to close.
 * Web Locks need https and Safari 15.4; without them there is no guard.
 */
export const becomeSoleInstance = (onWaiting) =>
    (becoming ??= new Promise((resolve) => {
        if (!navigator.locks) return resolve();
        const timer = setTimeout(onWaiting, LAUNCH.otherTabWaitMs);
        navigator.locks.request("home-camera", () => {
            clearTimeout(timer);
            resolve();
            return new Promise(() => {});
        });
    }));
