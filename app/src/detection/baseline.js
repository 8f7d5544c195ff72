import { SOUND } from "../config.js";

const BINS_PER_DB = 10;
const BINS = -SOUND.silenceDb * BINS_PER_DB + 1;
const CAPACITY = SOUND.baselineMs / SOUND.windowMs;

/**
 * The rolling median of the sound level, to 0.1 dB. It keeps a histogram and walks the
 * median along it, so a reading costs a few steps and no memory.
 */
export const createBaseline = () => {
    const counts = new Uint16Array(BINS);
    const bins = new Uint16Array(CAPACITY);
    const times = new Float64Array(CAPACITY);
    let oldest = 0;
    let size = 0;
    let median = 0;
    let belowMedian = 0;

    const count = (bin, change) => {
        counts[bin] += change;
        size += change;
        if (bin < median) belowMedian += change;
    };

    const add = (atMs, levelDb) => {
        while (
            size === CAPACITY ||
            (size > 0 && times[oldest] <= atMs - SOUND.baselineMs)
        ) {
            count(bins[oldest], -1);
            oldest = (oldest + 1) % CAPACITY;
        }
        const slot = (oldest + size) % CAPACITY;
        const bin = Math.round((levelDb - SOUND.silenceDb) * BINS_PER_DB);
        bins[slot] = Math.min(Math.max(bin, 0), BINS - 1);
        times[slot] = atMs;
        count(bins[slot], 1);

        const middle = size >> 1;
        while (belowMedian > middle) belowMedian -= counts[--median];
        while (belowMedian + counts[median] <= middle) belowMedian += counts[median++];
    };

    return {
        add,
        isLearnt: () => size * SOUND.windowMs >= SOUND.learnMs,
        medianDb: () => SOUND.silenceDb + median / BINS_PER_DB
    };
};
