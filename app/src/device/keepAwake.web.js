// A browser drops the lock whenever the page is hidden, and Safari grants it only after a tap.
const CHANCES = ["visibilitychange", "pointerup"];

/** Whether this is a Home Screen app on iOS before 18.4, whose wake lock is granted and does nothing. */
const isLockIgnored = () => {
    const [, major, minor] = navigator.userAgent.match(/ OS (\d+)_(\d+)/) ?? [];
    return navigator.standalone === true && major * 100 + Number(minor) < 1804;
};

/** The browser's twin of `keepScreenAwake` in keepAwake.js. */
export const keepScreenAwake = (onRefused) => {
    let lock = null;
    let wanted = true;
    let turn = Promise.resolve();

    const acquire = async () => {
        if (!wanted || document.hidden || lock?.released === false) return;
        try {
            lock = await navigator.wakeLock.request("screen");
            lock.onrelease = () => wanted && !document.hidden && onRefused(true);
            onRefused(isLockIgnored());
        } catch {
            onRefused(true);
        }
    };
    const request = () => (turn = turn.then(acquire));

    request();
    CHANCES.forEach((name) => document.addEventListener(name, request));
    return () => {
        wanted = false;
        CHANCES.forEach((name) => document.removeEventListener(name, request));
        turn.then(() => lock?.release());
    };
};
