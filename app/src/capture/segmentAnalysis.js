import pLimit from "p-limit";
import pTimeout, { TimeoutError } from "p-timeout";

import { CAPTURE, FRAME } from "../config.js";

/**
 * Reads frames out of finished segments, for a camera that has no live ones. The further it
 * falls behind the fewer it reads, and past the longest backlog it skips a segment.
 */
export const createSegmentAnalysis = ({ onFrame, onError }) => {
    const serially = pLimit(1);
    let latest = Promise.resolve();

    const readFrames = async ({ atMs, durationMs, frames }) => {
        let offsetMs = 0;
        const lastMs = durationMs - FRAME.intervalMs / 2;
        while (offsetMs <= lastMs && serially.pendingCount <= CAPTURE.longestBacklog) {
            try {
                const frame = await pTimeout(frames.at(offsetMs), {
                    milliseconds: CAPTURE.frameTimeoutMs
                });
                onFrame({ ...frame, atMs: atMs + offsetMs });
            } catch (error) {
                onError(error);
                if (error instanceof TimeoutError) break;
            }
            offsetMs +=
                FRAME.intervalMs *
                (1 + Math.min(serially.pendingCount, CAPTURE.longestBacklog));
        }
        frames.discard();
    };

    return {
        /** Takes `{ atMs, durationMs, frames: { at(offsetMs), discard() } }`. */
        add: (segment) => {
            latest = serially(readFrames, segment).catch(onError);
        },

        /** How many segments are being analysed or waiting to be. */
        backlog: () => serially.activeCount + serially.pendingCount,

        drained: () => latest
    };
};
