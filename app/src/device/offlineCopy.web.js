import { Workbox } from "workbox-window";

import { UPDATES } from "@/config";

/**
 * Has the browser keep the whole app, so that it starts with the server away. Calls `onRefused()`
 * if it will not, and `onUpdate(install)` when a new version waits; `install()` reloads into it.
 * Returns the way to stop.
 */
export const keepOfflineCopy = ({ onRefused, onUpdate }) => {
    if (!navigator.serviceWorker) {
        onRefused();
        return () => {};
    }
    const workbox = new Workbox("/service-worker.js");
    const install = () => {
        workbox.addEventListener("controlling", () => location.reload());
        workbox.messageSkipWaiting();
    };
    workbox.addEventListener("waiting", () => onUpdate(install));
    workbox.register().catch(() => navigator.serviceWorker.controller || onRefused());
    // A check fails whenever the server is away.
    const timer = setInterval(
        () => workbox.update().catch(() => {}),
        UPDATES.checkEveryMs
    );
    return () => clearInterval(timer);
};
