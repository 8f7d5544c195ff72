import { useSyncExternalStore } from "react";

import { meters } from "@/away/meters";

/**
 * The latest reading of "motion" (`{ level, movedCells }`) or "sound" (`{ level }`), or null.
 * A level of 1 is the trigger line. It changes many times a second: use it in a leaf.
 */
export const useMeter = (sensor) =>
    useSyncExternalStore(meters[sensor].subscribe, meters[sensor].get);

const NO_BLOCKS = [];

/** The blocks that were learnt to keep moving. They change at most every few seconds. */
export const useRestlessBlocks = () =>
    useSyncExternalStore(
        meters.motion.subscribe,
        () => meters.motion.get()?.restlessBlocks ?? NO_BLOCKS
    );
