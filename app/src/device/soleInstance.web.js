import { LAUNCH } from "@/config";

let becoming;

/**
 * The browser's twin of `becomeSoleInstance`. A second tab would overwrite the first one's
 * state and finish its events early, so it calls `onWaiting(giveUp)` and waits for that one to
 * close. After `giveUp()` it never resolves.
 * Web Locks need https and Safari 15.4; without them there is no guard.
 */
export const becomeSoleInstance = (onWaiting) =>
    (becoming ??= new Promise((resolve) => {
        if (!navigator.locks) return resolve();
        let isWanted = true;
        const giveUp = () => (isWanted = false);
        const timer = setTimeout(onWaiting, LAUNCH.otherTabWaitMs, giveUp);
        navigator.locks.request("home-camera", () => {
            if (!isWanted) return undefined;
            clearTimeout(timer);
            resolve();
            return new Promise(() => {});
        });
    }));
