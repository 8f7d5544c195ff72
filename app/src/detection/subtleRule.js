import { MOTION } from "../config.js";
import { changedPixels, withoutSpecks } from "./area.js";
import { setLightAside } from "./lightField.js";
import { createStepGauge } from "./steps.js";

const NOTHING = {
    fired: false,
    firedAnywhere: false,
    isMove: false,
    level: 0,
    moved: []
};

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

/** Returns `isInRow(atMs, isSparse)`, which notes a move and says whether it completes a row. */
const createRowCounter = () => {
    let lastAtMs = -Infinity;
    let inRow = 0;
    return (atMs, isSparse) => {
        inRow = atMs - lastAtMs <= MOTION.subtle.nextMoveMs ? inRow + 1 : 1;
        lastAtMs = atMs;
        return inRow >= (isSparse ? MOTION.sparseInRow : MOTION.changesInRow);
    };
};

const countOutside = (pixels, { blockOf }, marks) => {
    let count = 0;
    for (let n = pixels.length - 1; n >= 0; n--)
        if (marks[blockOf[pixels[n]]] === 0) count++;
    return count;
};

/**
 * The subtle rule: something makes three moves in a row. Each frame is compared with the one
 * that ended the last move, so a slow change adds up, but a lamp counts only once. Returns
 * the function that judges each frame. Its `fired` and `level` leave out the blocks marked as
 * `restless`; `firedAnywhere`, `isMove` and `moved` include them.
 */
export const createSubtleRule = (first) => {
    const stepsFor = createStepGauge();
    let sinceChange = [first];
    let lastChange = null;
    const isInRow = createRowCounter();
    const isInRowAnywhere = createRowCounter();

    return (frame, area, { sensitivity, isSparse, restless }) => {
        const { share, contrast, leastBlob, moveMs, nextMoveMs } = MOTION.subtle;
        const { atMs, pixels: after } = frame;
        sinceChange.push(frame);
        while (sinceChange.length > 2 && atMs - sinceChange[0].atMs > moveMs)
            sinceChange.shift();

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

        const line = area.size * share[sensitivity];
        const level =
            (restless ? countOutside(moved, area, restless) : moved.length) / line;
        if (level > 1 || shift > MOTION.light.newLightPart) {
            lastChange = { atMs, from: before };
            sinceChange = [frame];
        }
        const isMove = moved.length > line;
        return {
            fired: level > 1 && isInRow(atMs, isSparse),
            firedAnywhere: isMove && isInRowAnywhere(atMs, isSparse),
            isMove,
            level,
            moved
        };
    };
};
