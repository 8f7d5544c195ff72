import { v4 as uuid } from "uuid";

import { AWAY } from "@/config";
import { gapClosed, gapDropped, gapOpened } from "@/state/gapsSlice";
import { onStateChange } from "@/state/listeners";

import { selectArmedStatus } from "./monitoringStatus";

/** Why an armed phone is not watching, "starting" while it may be about to, or else null. */
const selectGapReason = (state) => {
    if (state.monitor.state === "idle") return null;
    if (state.monitor.state === "paused") return "background";
    const { isDetecting, troubles } = selectArmedStatus(state);
    if (isDetecting) return null;
    return troubles.length > 0 ? "noSensor" : "starting";
};

/** Notes each stretch in which the phone is armed but not watching. Returns the way to stop. */
export const logGaps = (store) => {
    const follow = (reason) => {
        const { gaps, monitor } = store.getState();
        const nowIso = new Date().toISOString();
        if (!gaps.open && reason && reason !== "starting") {
            // After a kill, the pause is noticed long after the watching ended.
            const from = reason === "background" ? monitor.watchedUntil : nowIso;
            store.dispatch(gapOpened({ id: uuid(), from, reason }));
        } else if (gaps.open && !reason) {
            const isBrief = Date.now() - Date.parse(gaps.open.from) < AWAY.shortestGapMs;
            store.dispatch(
                isBrief ? gapDropped() : gapClosed({ ...gaps.open, until: nowIso })
            );
        }
    };
    follow(selectGapReason(store.getState()));
    return onStateChange(selectGapReason, follow);
};
