import pLimit from "p-limit";

/**
 * Wraps `work` so that runs never overlap, and all calls made during one run share the next.
 * Each call resolves after a run that began later than the call.
 */
export const coalesce = (work) => {
    const serially = pLimit(1);
    let waiting = null;
    return () =>
        (waiting ??= serially(() => {
            waiting = null;
            return work();
        }));
};
