import { Workbox } from "workbox-window";

import { UPDATES } from "@/config";

/**
 * Has the browser keep the whole app, so that it starts with the server away. Calls `onRefused()`
 * if it will not, and `onUpdate(step)` with each step towards a new version, to be run when idle.
 * Returns the way to stop.
 */
export const keepOfflineCopy = ({ onRefused, onUpdate }) => {
    if (!navigator.serviceWorker) {
        onRefused();
        return () => {};
    }
    const workbox = new Workbox("/service-worker.js");
    // The browser may take minutes to switch, and the phone may be armed by then. So the reload
    // is a step of its own.
    workbox.addEventListener("waiting", () => {
        workbox.addEventListener("controlling", () => onUpdate(() => location.reload()));
        onUpdate(() => workbox.messageSkipWaiting());
    });
    workbox.register().catch(() => navigator.serviceWorker.controller || onRefused());
    // A check fails whenever the server is away.
    const timer = setInterval(
        () => workbox.update().catch(() => {}),
        UPDATES.checkEveryMs
    );
    return () => clearInterval(timer);
};
