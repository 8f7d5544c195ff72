// A moment this far before a segment's end is inside its last frame.
const LAST_FRAME_MS = 20;

/**
 * For each segment, the moment in it that is closest to `targetMs`, the closest first:
 * `{ segment, timeMs }`, with `timeMs` counted from the segment's own start.
 */
export const nearestMoments = (segments, targetMs) =>
    segments
        .map((segment) => {
            const wanted = targetMs - segment.offsetMs;
            const timeMs = Math.max(
                0,
                Math.min(wanted, segment.durationMs - LAST_FRAME_MS)
            );
            return { segment, timeMs, distance: Math.abs(wanted - timeMs) };
        })
        .sort((a, b) => a.distance - b.distance);
