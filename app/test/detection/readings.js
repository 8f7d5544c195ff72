import { createMotionDetector } from "@/detection/motion";

export const NOTHING_IGNORED = { sideways: [], upright: [] };

/** A fresh motion detector's reading of each frame, with the frame's time. */
export const readingsOf = (
    frames,
    sensitivity = "med",
    ignoredCells = NOTHING_IGNORED
) => {
    const detector = createMotionDetector({ sensitivity, ignoredCells });
    return frames.map((frame) => ({ ...detector.push(frame), atMs: frame.atMs }));
};

/** The times at which a fresh motion detector fires. */
export const firings = (...args) =>
    readingsOf(...args)
        .filter(({ fired }) => fired)
        .map(({ atMs }) => atMs);
