import { FRAME, MOTION } from "../config.js";
import { quantileOf } from "./quantile.js";

const { cellSize } = FRAME;
/** A patch is two cells wide and is read at every third pixel. */
const STRIDE = 3;
const LEAST_SAMPLES = 4;
const samples = new Array(Math.ceil((2 * cellSize) / STRIDE) ** 2).fill(0);

/**
 * The light's change around each corner of each cell, as `gains` (0.5 is half as bright
 * again), with the `brightness` there. A median is taken so that a person has no say in it.
 */
const fitCorners = (before, after, { width, height, watched }) => {
    const { whiteAbove, blackOffset } = MOTION.light;
    const gains = [];
    const brightness = [];
    for (let y = 0; y <= height; y += cellSize) {
        const top = Math.max(y - cellSize, 0) * width;
        const bottom = Math.min(y + cellSize, height) * width;
        for (let x = 0; x <= width; x += cellSize) {
            const left = Math.max(x - cellSize, 0);
            const right = Math.min(x + cellSize, width);
            let count = 0;
            let total = 0;
            for (let row = top; row < bottom; row += STRIDE * width) {
                for (let i = row + left, end = row + right; i < end; i += STRIDE) {
                    const was = before[i];
                    const is = after[i];
                    if (was > whiteAbove || is > whiteAbove || watched[i] === 0) continue;
                    total += was;
                    samples[count++] = (is - was) / (was + blackOffset);
                }
            }
            gains.push(count < LEAST_SAMPLES ? null : quantileOf(samples, count, 0.5));
            brightness.push(count && total / count);
        }
    }
    const known = gains.filter((gain) => gain !== null);
    const usual = quantileOf(known, known.length, 0.5);
    return {
        gains: gains.map((gain) => gain ?? usual),
        brightness,
        shift: quantileOf(known.map(Math.abs), known.length, MOTION.light.shiftRank)
    };
};

/**
 * Lamps and exposure scale a whole neighbourhood alike, and a person does not. This fits a
 * smooth change of light between two frames, and returns as `unexplained` those of the
 * `changed` pixels that went further than the light by more than their cell's step. `shift`
 * is the size of the light's change over most of the frame.
 */
export const setLightAside = (before, after, area, { changed, steps }) => {
    const { blackOffset, slack } = MOTION.light;
    const { width, cells, cellOf } = area;
    const { gains, brightness, shift } = fitCorners(before, after, area);
    const columns = width / cellSize;
    const reach = 1 + slack;
    const leeway = slack * shift;
    const total = changed.length;
    const unexplained = new Uint16Array(total);
    let count = 0;
    let n = 0;

    // `changed` is in the order of the cells.
    for (const { index, origin } of cells) {
        const top = index + Math.floor(index / columns);
        const bottom = top + columns + 1;
        const corner = gains[top];
        const across = (gains[top + 1] - corner) / cellSize;
        const down = (gains[bottom] - corner) / cellSize;
        const twist =
            ((gains[bottom + 1] - gains[bottom]) / cellSize - across) / cellSize;
        const around =
            (brightness[top] +
                brightness[top + 1] +
                brightness[bottom] +
                brightness[bottom + 1]) /
            4;
        const step = steps[index];
        for (; n < total && cellOf[changed[n]] === index; n++) {
            const i = changed[n];
            const y = ((i - origin) / width) | 0;
            const x = i - origin - y * width;
            const was = before[i];
            let change = after[i] - was;
            let gain = corner + across * x + (down + twist * x) * y;
            if (change < 0) {
                change = -change;
                gain = -gain;
            }
            // Glare adds the same to every pixel, so a dark one may follow its neighbours.
            const lit =
                gain > 0 ? gain * ((was > around ? was : around) + blackOffset) : 0;
            if (change > step + reach * lit + leeway * (was + blackOffset)) {
                unexplained[count++] = i;
            }
        }
    }
    return { unexplained: unexplained.subarray(0, count), shift };
};
