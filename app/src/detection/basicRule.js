import { FRAME, MOTION } from "../config.js";
import { changedPixels } from "./area.js";
import { setLightAside } from "./lightField.js";

const everywhere = (step) =>
    new Array((FRAME.long * FRAME.short) / FRAME.cellSize ** 2).fill(step);
const STEPS = everywhere(MOTION.step);
const LIGHT_STEPS = everywhere(MOTION.light.step);
/** Shares no factor with either width, so the pixels read are spread over all columns. */
const STRIDE = 5;

/**
 * A light that stays in its place can only scale the picture, or repeat its last change in
 * some measure. This finds the least-squares `gain` and `repeat` of the newest change.
 */
const fitFixedLight = (earlier, before, after, { size, watched }) => {
    const { whiteAbove } = MOTION.light;
    // Starting above zero keeps the fit solvable for a black or unchanging picture.
    let wasWas = 1;
    let lastLast = size / STRIDE;
    let wasLast = 0;
    let wasChange = 0;
    let lastChange = 0;
    for (let i = 0; i < size; i += STRIDE) {
        const was = before[i];
        const burntOut =
            was > whiteAbove || after[i] > whiteAbove || earlier[i] > whiteAbove;
        if (burntOut || watched[i] === 0) continue;
        const last = was - earlier[i];
        const change = after[i] - was;
        wasWas += was * was;
        lastLast += last * last;
        wasLast += was * last;
        wasChange += was * change;
        lastChange += last * change;
    }
    const determinant = wasWas * lastLast - wasLast * wasLast;
    return {
        gain: (wasChange * lastLast - lastChange * wasLast) / determinant,
        repeat: (lastChange * wasWas - wasChange * wasLast) / determinant
    };
};

/** Whether a change has the sharp outline of a thing, which a glow does not. */
const hasOutline = (before, after, area, { changed, line }) => {
    const { unexplained } = setLightAside(before, after, area, {
        changed,
        steps: LIGHT_STEPS
    });
    return unexplained.length > Math.min(line, changed.length * MOTION.light.sharpPart);
};

/** Whether light alone explains `changed`. More than `line` other pixels always count. */
const isLightAlone = (earlier, before, after, area, { changed, line }) => {
    const { step, whiteAbove, unexplainedPart } = MOTION.light;
    const { gain, repeat } = fitFixedLight(earlier, before, after, area);
    const total = changed.length;
    let allowed = Math.min(line, total * unexplainedPart);
    for (let n = 0; n < total; n++) {
        const i = changed[n];
        const was = before[i];
        const is = after[i];
        const error = is - was - gain * was - repeat * (was - earlier[i]);
        // A burnt-out pixel is brighter than it shows.
        const isOff =
            error > 0
                ? error > step && was <= whiteAbove
                : error < -step && is <= whiteAbove;
        if (isOff && --allowed < 0) return false;
    }
    // A flickering lamp undoes its last change, but so does a hand waved to and fro.
    return repeat >= 0 || !hasOutline(before, after, area, { changed, line });
};

/**
 * The basic rule: enough pixels differ from the last frame, three frames in a row. A frame
 * that light alone explains breaks the row. Returns the function that judges each frame.
 */
export const createBasicRule = (first) => {
    let earlier = first.pixels;
    let before = first.pixels;
    let inRow = 0;
    let wasOutlined = false;

    return ({ pixels }, area, { sensitivity, isSparse }) => {
        const share = MOTION.share[sensitivity];
        const changed = changedPixels(before, pixels, area, STEPS);
        const score = changed.length / area.size;
        const change = { changed, line: share * area.size };
        const isLight =
            score > share && isLightAlone(earlier, before, pixels, area, change);
        inRow = score > share && !isLight ? inRow + 1 : 0;

        // A lamp's first frame always counts, so a shorter row must also show an outline.
        const isOutlined =
            inRow > 0 &&
            inRow < MOTION.changesInRow &&
            hasOutline(before, pixels, area, change);
        const isShortRow = isSparse && (isOutlined || wasOutlined);
        wasOutlined = isOutlined;
        earlier = before;
        before = pixels;
        return {
            score,
            fired: inRow >= (isShortRow ? MOTION.sparseInRow : MOTION.changesInRow),
            level: isLight ? 0 : score / share,
            moved: isLight ? [] : changed
        };
    };
};
