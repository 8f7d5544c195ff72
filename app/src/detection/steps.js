import { FRAME, MOTION } from "../config.js";
import { quantileOf } from "./quantile.js";

const { cellSize } = FRAME;
const PAIRS = cellSize ** 2 / 4;

/**
 * A cell's brightness and noise, from half of its pixels. Noise is how unlike two pixels
 * half a cell apart have changed, which a change of light hardly touches.
 */
const readCell = (before, after, origin, width) => {
    const apart = (cellSize / 2) * width;
    let total = 0;
    let noise = 0;
    for (let row = 0; row < cellSize / 2; row++) {
        const start = origin + row * width + (row % 2);
        for (let i = start, end = start + cellSize; i < end; i += 2) {
            const upper = after[i];
            const lower = after[i + apart];
            const unlike = upper - before[i] - lower + before[i + apart];
            total += upper + lower;
            noise += unlike < 0 ? -unlike : unlike;
        }
    }
    return { brightness: total / (2 * PAIRS), noise: noise / PAIRS };
};

/**
 * Returns a function that gives the subtle rule's step for each cell: lower where the picture
 * is dim, but always clear of the camera's noise, which it learns as it goes.
 */
export const createStepGauge = () => {
    let usualNoise = 0;
    let framesSeen = 0;

    return (before, after, { width, cells }, contrast) => {
        const { usualRank, suddenRank, frames, blackBelow } = MOTION.noise;
        const readings = cells.map(({ origin }) =>
            readCell(before, after, origin, width)
        );
        const noises = readings
            .filter(
                ({ brightness }) =>
                    brightness >= blackBelow && brightness <= MOTION.light.whiteAbove
            )
            .map(({ noise }) => noise);
        framesSeen = Math.min(framesSeen + 1, frames);
        usualNoise +=
            (quantileOf(noises, noises.length, usualRank) - usualNoise) / framesSeen;
        const noise = Math.max(usualNoise, quantileOf(noises, noises.length, suddenRank));
        const least = Math.max(MOTION.subtle.leastStep, MOTION.subtle.timesNoise * noise);

        const overall =
            readings.reduce((sum, cell) => sum + cell.brightness, 0) / cells.length;
        const steps = [];
        cells.forEach(({ index }, n) => {
            steps[index] = Math.max(
                least,
                (contrast * (readings[n].brightness + overall)) / 2
            );
        });
        return steps;
    };
};
