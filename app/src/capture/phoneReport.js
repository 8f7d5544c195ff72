import { CAPTURE, FRAME, SECOND, VIDEO } from "../config.js";

const ms = (value) => `${Math.round(value)} ms`;
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const spread = (values, unit) =>
    values.length === 0
        ? "none"
        : `mean ${unit(mean(values))}, from ${unit(Math.min(...values))} to ${unit(Math.max(...values))}`;

const dbfsOf = (samples) => {
    let sum = 0;
    for (let i = 0; i < samples.length; i++) sum += samples[i] * samples[i];
    return 10 * Math.log10(sum / samples.length);
};

const createSensorNotes = () => ({
    state: "never ready",
    isDenied: false,
    wasRestarted: false,
    sensedAtMs: -Infinity,
    firedAtMs: -Infinity
});

/**
 * Measures a sensor session for "Test this phone". `observer` goes to the session, `footage()` is
 * what a trigger midway would have joined, `lines()` says what was measured, and `facts()` is for
 * phoneVerdict.js.
 */
export const createPhoneReport = (now) => {
    const startedAtMs = now();
    const segments = [];
    const frames = [];
    const levels = [];
    const faults = new Set();
    const sensors = { motion: createSensorNotes(), sound: createSensorNotes() };
    let hadErrors = false;
    let sampleRate = null;

    const framesPerSecond = () =>
        frames.length < 2
            ? 0
            : ((frames.length - 1) * SECOND) / (frames.at(-1).atMs - frames[0].atMs);

    const analysisLine = () => {
        if (frames.length < 2) return "no frames";
        const wanted = SECOND / FRAME.intervalMs;
        return `${framesPerSecond().toFixed(1)} frames a second of ${wanted} wanted`;
    };

    // A camera may set its exposure anew for each segment, which would darken the first frames.
    const brightnessLine = () => {
        if (frames.length === 0) return "no frames";
        const starts = segments
            .map(({ atMs }) => frames.filter((frame) => frame.atMs >= atMs).slice(0, 2))
            .filter((first) => first.length > 0)
            .map((first) => first.map(({ gray }) => Math.round(gray)).join("/"));
        const overall = Math.round(mean(frames.map(({ gray }) => gray)));
        return `mean ${overall} of 255; each segment's first two frames ${starts.join(", ")}`;
    };

    const factsOf = ({ isDenied, wasRestarted, sensedAtMs, firedAtMs }, askedAtMs) => ({
        isDenied,
        wasRestarted,
        quietMs: now() - sensedAtMs,
        hasFired: firedAtMs >= askedAtMs
    });

    const microphoneLine = () => {
        if (sampleRate === null) return "no samples";
        const heard = levels.filter(Number.isFinite);
        const level =
            heard.length > 0 ? spread(heard, (db) => `${Math.round(db)} dBFS`) : "silent";
        return `${level}, at ${sampleRate} Hz`;
    };

    return {
        observer: {
            onSegment: (segment) => segments.push(segment),
            onMotion: ({ view, fired, tentative }, { atMs, pixels }) => {
                frames.push({ atMs, lateMs: now() - atMs, view, gray: mean(pixels) });
                sensors.motion.sensedAtMs = now();
                if (fired || tentative) sensors.motion.firedAtMs = atMs;
            },
            onSound: ({ silent, triggers }, buffer) => {
                levels.push(dbfsOf(buffer.samples));
                ({ sampleRate } = buffer);
                if (!silent) sensors.sound.sensedAtMs = now();
                if (triggers.length > 0) sensors.sound.firedAtMs = triggers.at(-1).atMs;
            },
            onStatus: (sensor, status, reason) => {
                const notes = sensors[sensor];
                notes.isDenied = status === "denied";
                if (notes.isDenied) notes.state = "permission denied";
                if (status === "down") {
                    notes.wasRestarted = true;
                    faults.add(`${sensor} restarted: ${reason}`);
                }
                if (status === "on" && !notes.state.startsWith("ready")) {
                    notes.state = `ready after ${ms(now() - startedAtMs)}`;
                }
            },
            onError: (error) => {
                hadErrors = true;
                faults.add(error.message);
            }
        },

        /** Only a wave and a clap from `askedAtMs.wave` and `askedAtMs.clap` on count. */
        facts: (askedAtMs) => ({
            camera: {
                ...factsOf(sensors.motion, askedAtMs.wave),
                view: frames.at(-1)?.view,
                framesPerSecond: framesPerSecond(),
                hadErrors
            },
            microphone: factsOf(sensors.sound, askedAtMs.clap)
        }),

        footage: () =>
            segments.map(({ atMs, ...segment }) => ({
                ...segment,
                offsetMs:
                    atMs - segments[0].atMs - CAPTURE.preRollMs - VIDEO.segmentMs / 2
            })),

        lines: () => {
            const gaps = segments.slice(1).map(({ atMs }, index) => {
                const before = segments[index];
                return Math.max(0, atMs - before.atMs - before.durationMs);
            });
            return [
                `Motion: ${sensors.motion.state}`,
                `Sound: ${sensors.sound.state}`,
                `Segments: ${segments.length}`,
                `Segment length: ${spread(
                    segments.map(({ durationMs }) => durationMs),
                    ms
                )}`,
                `Gaps: ${spread(gaps, ms)}`,
                `Analysis: ${analysisLine()}`,
                `Analysis delay: ${spread(
                    frames.map(({ lateMs }) => lateMs),
                    ms
                )}`,
                `Brightness: ${brightnessLine()}`,
                `Microphone: ${microphoneLine()}`,
                `Faults: ${[...faults].join("; ") || "none"}`
            ];
        }
    };
};
