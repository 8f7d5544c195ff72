import { setTimeout as sleep } from "node:timers/promises";

import { TICK_MS } from "./limits.js";

/** Runs `work` over and over until `signal` aborts, with a rest unless it says that it has more. */
const repeat = async (work, signal) => {
    let lastMessage;
    while (!signal.aborted) {
        const hasMore = await work().catch((error) => {
            if (error.message !== lastMessage) console.error(error);
            lastMessage = error.message;
        });
        if (!hasMore) await sleep(TICK_MS, null, { signal }).catch(() => {});
    }
};

/**
 * Does what must happen with no phone asking: noticing time-outs, and sending alerts. Returns the
 * way to stop, which resolves once nothing is using the database.
 */
export const startBackgroundWork = ({ accounts, alerts, settle }) => {
    const stopping = new AbortController();
    const loops = [async () => accounts.ids().forEach(settle), alerts.sendNext].map(
        (work) => repeat(work, stopping.signal)
    );
    return () => {
        stopping.abort();
        return Promise.all(loops);
    };
};
