import { useEffect } from "react";

import { SYNC } from "@/config";
import { syncNow } from "@/sync/syncCycle";

/** Polls the server more often while the owner `isWaiting` for the other phone. */
export const useQuickPolls = (isWaiting) => {
    useEffect(() => {
        if (!isWaiting) return undefined;
        const timer = setInterval(syncNow, SYNC.quickPollEveryMs);
        return () => clearInterval(timer);
    }, [isWaiting]);
};
