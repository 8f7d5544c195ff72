import pLimit from "p-limit";
import pTimeout, { TimeoutError } from "p-timeout";

import { CAPTURE, FRAME } from "../config.js";

const offsetsIn = (durationMs, stepMs) => {
    const lastMs = durationMs - FRAME.intervalMs / 2;
    const length = Math.floor(lastMs / stepMs) + 1;
    return Array.from({ length }, (_, index) => index * stepMs);
};

/**
 * Reads each finished segment's frames in one batch, for a camera that has no live ones. The further it
 * falls behind the fewer it reads, and past the longest backlog it skips a segment.
 */
export const createSegmentAnalysis = ({ onFrame, onError }) => {
    const serially = pLimit(1);
    let latest = Promise.resolve();
    // The frames left out after each one read. A batch cannot be thinned once it has begun, so
    // this eases only after one that was read before the next segment came.
    let skipped = 0;

    const readFrames = async ({ atMs, durationMs, frames }) => {
        let isOver = false;
        try {
            const waiting = serially.pendingCount;
            if (waiting > CAPTURE.longestBacklog) return;
            skipped = Math.max(waiting, skipped);
            const offsetsMs = offsetsIn(durationMs, FRAME.intervalMs * (1 + skipped));
            if (offsetsMs.length === 0) return;
            const reading = frames.read(offsetsMs, (frame, offsetMs) => {
                if (!isOver) onFrame({ ...frame, atMs: atMs + offsetMs });
            });
            await pTimeout(reading, {
                milliseconds: CAPTURE.framesTimeoutMs,
                message: "The recording's frames were not read in time."
            });
            if (serially.pendingCount === 0) skipped = Math.max(0, skipped - 1);
        } catch (error) {
            if (error instanceof TimeoutError) skipped = CAPTURE.longestBacklog;
            throw error;
        } finally {
            isOver = true;
            frames.discard();
        }
    };

    return {
        /** Takes `{ atMs, durationMs, frames: { read(offsetsMs, onFrame), discard() } }`. */
        add: (segment) => {
            latest = serially(readFrames, segment).catch(onError);
        },

        /** How many segments are being analysed or waiting to be. */
        backlog: () => serially.activeCount + serially.pendingCount,

        drained: () => latest
    };
};
