/** Shared with the app, so it imports nothing from Node. */

export const CLOCK_TOLERANCE_MS = 60_000;
const DOUBT_MS = 24 * 60 * 60_000;

/** Whether two readings are close enough to be the same time. Network delay is not skew. */
export const isSameTime = (a, b) => Math.abs(a - b) <= CLOCK_TOLERANCE_MS;

/**
 * Returns the clock that decides what has expired. It follows the wall clock `now`, but not over a
 * jump ahead that the `monotonic` clock contradicts, until that jump has lasted a day.
 */
export const createExpiryClock = ({ now, monotonic }) => {
    let trustedOffset = now() - monotonic();
    let jump = null;

    return () => {
        const [wall, steady] = [now(), monotonic()];
        const offset = wall - steady;
        if (!jump || !isSameTime(offset, jump.offset)) jump = { offset, since: steady };
        if (isSameTime(offset, trustedOffset) || steady - jump.since >= DOUBT_MS)
            trustedOffset = offset;
        return offset === trustedOffset
            ? wall
            : Math.min(wall, Math.round(steady + trustedOffset));
    };
};
