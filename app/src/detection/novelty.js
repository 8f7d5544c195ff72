import { MOTION, SECOND } from "../config.js";

const { margin, lagMs, narrowPerSec } = MOTION.novelty;

/**
 * Tells a newcomer from what has been moving all along. It keeps the range of gray that each
 * pixel has shown lately: a curtain or a pacing cat stays inside those ranges, and so does the
 * room that shows again when someone leaves. Returns `countNovel(frame, movedPixels)`, to be
 * called for every frame.
 */
export const createNoveltyGauge = (first) => {
    const low = first.pixels.slice();
    const high = first.pixels.slice();
    const waiting = [];
    let narrowedAtMs = first.atMs;

    const widen = (pixels, moved) => {
        for (let n = moved.length - 1; n >= 0; n--) {
            const i = moved[n];
            const gray = pixels[i];
            if (gray < low[i]) low[i] = gray;
            else if (gray > high[i]) high[i] = gray;
        }
    };

    const narrowTowards = (pixels) => {
        const step = narrowPerSec;
        for (let i = pixels.length - 1; i >= 0; i--) {
            const gray = pixels[i];
            const from = low[i] + step;
            const to = high[i] - step;
            low[i] = gray < from ? gray : from;
            high[i] = gray > to ? gray : to;
        }
    };

    return ({ atMs, pixels }, moved) => {
        waiting.push({ atMs, pixels, moved });
        while (atMs - waiting[0].atMs >= lagMs) {
            const old = waiting.shift();
            widen(old.pixels, old.moved);
            if (old.atMs - narrowedAtMs >= SECOND) {
                narrowTowards(old.pixels);
                narrowedAtMs = old.atMs;
            }
        }

        let novel = 0;
        const reach = margin;
        for (let n = moved.length - 1; n >= 0; n--) {
            const i = moved[n];
            if (pixels[i] < low[i] - reach || pixels[i] > high[i] + reach) novel++;
        }
        return novel;
    };
};
