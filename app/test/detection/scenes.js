/**
 * Generated pictures and sounds. A scene is `(x, y, seconds) => gray`, and a sound is
 * `(seconds) => dBFS`, the level of a noise.
 */
import { FRAME, SECOND } from "../../src/config.js";

// Looking up a global for each pixel is slow inside Jest.
const { ceil, exp, floor, imul, max, min, round } = Math;

/** A seeded source of numbers from 0 to 1. */
const seeded = (seed) => {
    let state = seed + 1;
    return () => {
        state = (imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
};

const within = (value) => min(max(value, 0), 1);

/** Rises from 0 to 1 over `seconds`, starting at `from`. */
export const ramp = (t, from, seconds) => within((t - from) / seconds);

/** How much of a pixel a rectangle covers. Its edges blur over `blur` pixels. */
export const cover = (x, y, { left, top, width, height, blur = 1 }) =>
    within(min(x + 0.5 - left, left + width - x - 0.5) / blur + 0.5) *
    within(min(y + 0.5 - top, top + height - y - 0.5) / blur + 0.5);

/** A pool of light: 1 at its centre and fading outwards. */
export const pool = (x, y, centreX, centreY, radius) =>
    exp(-((x - centreX) ** 2 + (y - centreY) ** 2) / (2 * radius ** 2));

/** A still scene of a wall and furniture, different for each seed. */
export const room = (seed = 0) => {
    const random = seeded(seed);
    const { long } = FRAME;
    const grays = new Float64Array(long * long).map(
        (_, i) => 150 - (i % long) / 2 + 12 * random()
    );
    for (let piece = 0; piece < 14; piece++) {
        const [left, top] = [random() * 56, random() * 56];
        const shape = { left, top, width: 3 + random() * 14, height: 3 + random() * 14 };
        const gray = 70 + random() * 130;
        grays.forEach((under, i) => {
            grays[i] += (gray - under) * cover(i % long, floor(i / long), shape);
        });
    }
    return (x, y) => grays[y * long + x];
};

/** Puts a flat shape in front of a scene. `shapeAt(seconds)` gives it and its `gray`. */
export const withShape = (scene, shapeAt) => (x, y, t) => {
    const shape = shapeAt(t);
    const behind = scene(x, y, t);
    return shape ? behind + (shape.gray - behind) * cover(x, y, shape) : behind;
};

/** Adds someone who stands at `left` until `from`, then walks at `speed` pixels a second. */
export const withWalker = (scene, { from = 3, speed = 12, left = -8, ...shape } = {}) =>
    withShape(scene, (t) => ({
        left: left + speed * max(t - from, 0),
        top: 12,
        width: 7,
        height: 24,
        gray: 40,
        ...shape
    }));

/** Multiplies a scene by `gain(x, y, seconds)`. */
export const lit = (scene, gain) => (x, y, t) => scene(x, y, t) * gain(x, y, t);

/** Frame times: `everyMs` apart, in 2 s segments with `gapMs` between them. */
export const timesOf = (seconds, { everyMs = FRAME.intervalMs, gapMs = 0 } = {}) => {
    const times = [];
    for (let start = 0; start < seconds * SECOND; start += 2 * SECOND + gapMs) {
        for (let ms = 0; ms < 2 * SECOND; ms += everyMs) times.push(start + ms);
    }
    return times.filter((atMs) => atMs < seconds * SECOND);
};

/** Films a scene at the given times, with sensor `noise` of that standard deviation. */
export const film = (scene, times, { noise = 1, upright = false, seed = 0 } = {}) => {
    const random = seeded(seed);
    const [width, height] = upright
        ? [FRAME.short, FRAME.long]
        : [FRAME.long, FRAME.short];
    return times.map((atMs) => {
        const grays = new Uint8ClampedArray(width * height);
        for (let i = 0; i < grays.length; i++) {
            const grain = 2 * noise * (random() + random() + random() - 1.5);
            grays[i] = scene(i % width, (i / width) | 0, atMs / SECOND) + grain;
        }
        return { atMs, pixels: new Uint8Array(grays.buffer), width, height };
    });
};

/** Records a sound into buffers of `size` samples. Its level is read every millisecond. */
export const record = (
    sound,
    seconds,
    { sampleRate = 8000, size = 800, seed = 0 } = {}
) => {
    const random = seeded(seed);
    const samples = new Float32Array(round(seconds * sampleRate));
    for (let ms = 0, i = 0; i < samples.length; ms++) {
        const amplitude = 10 ** (sound(ms / SECOND) / 20);
        const end = min(((ms + 1) * sampleRate) / SECOND, samples.length);
        // Full swings of random sign have exactly the level asked for.
        for (; i < end; i++) samples[i] = random() < 0.5 ? amplitude : -amplitude;
    }
    return Array.from({ length: ceil(samples.length / size) }, (_, n) => ({
        atMs: (n * size * SECOND) / sampleRate,
        samples: samples.subarray(n * size, (n + 1) * size),
        sampleRate
    }));
};
