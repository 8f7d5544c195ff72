import { system } from "./system.js";

const HISS = 0.002;
const CLAP = { peak: 0.8, decayMs: 40, lastsMs: 300 };
const FORGET_AFTER_MS = 60_000;

let seed = 1;
const NOISE = Float32Array.from({ length: 1 << 16 }, () => {
    seed = (seed * 48271) % 0x7fffffff;
    return seed / 0x40000000 - 1;
});
const ROOM_TONE = NOISE.map((sample) => sample * HISS);

const recent = (list) =>
    list.filter(({ toMs }) => toMs > performance.now() - FORGET_AFTER_MS);

/** Someone waves at the camera. Returns when the wave starts, on the monotonic clock. */
export const wave = ({ inMs = 0, forMs = 2000 } = {}) => {
    const fromMs = performance.now() + inMs;
    system.waves = [...recent(system.waves), { fromMs, toMs: fromMs + forMs }];
    return fromMs;
};

/** Someone claps once, loudly. Returns when, on the monotonic clock. */
export const clap = ({ inMs = 0 } = {}) => {
    const fromMs = performance.now() + inMs;
    system.claps = [...recent(system.claps), { fromMs, toMs: fromMs + CLAP.lastsMs }];
    return fromMs;
};

/** Whether a hand is in view at a moment. */
export const showsHand = (atMs) =>
    system.waves.some(({ fromMs, toMs }) => atMs >= fromMs && atMs < toMs);

/** `count` samples of the room's sound over a span: a hiss near -59 dBFS, and any claps. */
export const listen = (startMs, endMs, count) => {
    const offset = Math.floor(startMs * 7) % (ROOM_TONE.length - count);
    const samples = ROOM_TONE.slice(offset, offset + count);
    for (const { fromMs, toMs } of system.claps) {
        if (fromMs >= endMs || toMs <= startMs) continue;
        for (let i = 0; i < count; i++) {
            const ageMs = startMs + ((endMs - startMs) * i) / count - fromMs;
            if (ageMs < 0) continue;
            samples[i] += NOISE[offset + i] * CLAP.peak * Math.exp(-ageMs / CLAP.decayMs);
        }
    }
    return samples;
};
