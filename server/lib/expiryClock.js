/** Shared with the app, so it imports nothing from Node. */

const TOLERANCE_MS = 60_000;
const DOUBT_MS = 24 * 60 * 60_000;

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
        const isNear = (other) => Math.abs(offset - other) <= TOLERANCE_MS;
        if (!jump || !isNear(jump.offset)) jump = { offset, since: steady };
        if (isNear(trustedOffset) || steady - jump.since >= DOUBT_MS)
            trustedOffset = offset;
        return offset === trustedOffset
            ? wall
            : Math.min(wall, Math.round(steady + trustedOffset));
    };
};
