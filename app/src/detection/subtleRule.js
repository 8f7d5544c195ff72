import { MOTION } from "../config.js";
import { changedPixels, withoutSpecks } from "./area.js";
import { setLightAside } from "./lightField.js";
import { createStepGauge } from "./steps.js";

const NOTHING = { fired: false, level: 0, moved: [] };

/** Drops the pixels that a slight tremble of the picture would change as much. */
const withoutTremble = (pixels, before, after, { width, cellOf }, steps) => {
    const { edgePart } = MOTION.subtle;
    return pixels.filter((i) => {
        const was = before[i];
        const change = after[i] - was;
        const edge = ((change < 0 ? -change : change) - steps[cellOf[i]]) / edgePart;
        const high = was + edge;
        const low = was - edge;
        const left = before[i - 1];
        const right = before[i + 1];
        const above = before[i - width];
        const below = before[i + width];
        if (left > high || right > high || above > high || below > high) return false;
        return !(left < low || right < low || above < low || below < low);
    });
};

/**
 * Drops the pixels of a light that fades or blinks in its place. A fade repeats its last
 * change. A blink undoes it, and differs from a waving hand in going all one way.
 */
const withoutRepeats = (pixels, earlier, before, after) => {
    const { fadePart, otherWayPart } = MOTION.subtle;
    const total = pixels.length;
    let brighter = 0;
    for (let n = 0; n < total; n++) if (after[pixels[n]] > before[pixels[n]]) brighter++;
    const isOneWay = Math.min(brighter, total - brighter) < otherWayPart * total;
    return pixels.filter((i) => {
        const repeat = (before[i] - earlier[i]) / (after[i] - before[i]);
        return repeat <= fadePart && !(isOneWay && repeat < -fadePart);
    });
};

/**
 * The subtle rule: something makes three moves in a row. Each frame is compared with the one
 * that ended the last move, so a slow change adds up, but a lamp counts only once. Returns
 * the function that judges each frame.
 */
export const createSubtleRule = (first) => {
    const stepsFor = createStepGauge();
    let sinceChange = [first];
    let lastChange = null;
    let lastMoveAtMs = -Infinity;
    let inRow = 0;

    return (frame, area, { sensitivity, isSparse }) => {
        const { share, contrast, leastBlob, moveMs, nextMoveMs } = MOTION.subtle;
        const { atMs, pixels: after } = frame;
        sinceChange.push(frame);
        while (sinceChange.length > 2 && atMs - sinceChange[0].atMs > moveMs)
            sinceChange.shift();
        if (!share[sensitivity]) return NOTHING;

        const before = sinceChange[0].pixels;
        const steps = stepsFor(before, after, area, contrast[sensitivity]);
        const changed = changedPixels(before, after, area, steps);
        if (changed.length < leastBlob) return NOTHING;

        const { unexplained, shift } = setLightAside(before, after, area, {
            changed,
            steps
        });
        let moved = withoutTremble(unexplained, before, after, area, steps);
        if (lastChange && atMs - lastChange.atMs <= nextMoveMs) {
            moved = withoutRepeats(moved, lastChange.from, before, after);
        }
        moved = withoutSpecks(moved, area, leastBlob);

        const level = moved.length / area.size / share[sensitivity];
        const isMove = level > 1;
        if (isMove) {
            inRow = atMs - lastMoveAtMs <= nextMoveMs ? inRow + 1 : 1;
            lastMoveAtMs = atMs;
        }
        if (isMove || shift > MOTION.light.newLightPart) {
            lastChange = { atMs, from: before };
            sinceChange = [frame];
        }
        const needed = isSparse ? MOTION.sparseInRow : MOTION.changesInRow;
        return { fired: isMove && inRow >= needed, level, moved };
    };
};
