import { useEffect } from "react";

import { SECOND } from "@/config";
import { syncNow } from "@/sync/round";

const EVERY_MS = 3 * SECOND;

/** Polls the server more often while the owner `isWaiting` for the other phone. */
export const useQuickPolls = (isWaiting) => {
    useEffect(() => {
        if (!isWaiting) return undefined;
        const timer = setInterval(syncNow, EVERY_MS);
        return () => clearInterval(timer);
    }, [isWaiting]);
};
