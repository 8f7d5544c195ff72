import { CAPTURE } from "../config.js";
import { nearestMoments } from "./nearestMoments.js";

const endOf = ({ atMs, durationMs }) => atMs + durationMs;

/** The last few seconds of video, in memory, as segments of `{ atMs, durationMs, bytes }`. */
export const createSegmentRing = () => {
    let segments = [];
    let waiters = [];

    const footageAt = (atMs) => {
        const placed = segments.map((segment) => ({
            ...segment,
            offsetMs: segment.atMs
        }));
        const [nearest] = nearestMoments(placed, atMs);
        return nearest?.distance <= CAPTURE.longestGapMs
            ? { bytes: nearest.segment.bytes, timeMs: nearest.timeMs }
            : null;
    };

    const answerUpTo = (reachMs) => {
        const due = waiters.filter(({ atMs }) => atMs < reachMs);
        waiters = waiters.filter((waiter) => !due.includes(waiter));
        due.forEach(({ atMs, callback }) => callback(footageAt(atMs)));
    };

    return {
        segments: () => segments,

        /** Adds a segment. Keeps the newest `count`, and any that last beyond `keepFromMs`. */
        add: (segment, { count, keepFromMs }) => {
            segments = [...segments, segment].filter(
                (each, index, all) =>
                    index >= all.length - count || endOf(each) > keepFromMs
            );
            answerUpTo(endOf(segment));
        },

        /**
         * Calls `callback(footage)` once the camera has recorded past `atMs`, with that moment's
         * `{ bytes, timeMs }`, or null if it was not recorded.
         */
        whenRecorded: (atMs, callback) => {
            waiters.push({ atMs, callback });
            if (segments.length > 0) answerUpTo(endOf(segments.at(-1)));
        },

        /** Stops waiting for the camera to reach any moment before `reachMs`. */
        giveUpBefore: answerUpTo
    };
};
