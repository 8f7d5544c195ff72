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

/**
 * Measures a sensor session for "Test this phone". `observer` goes to the session, `footage()` is
 * what a trigger midway would have joined, and `lines()` says what was measured.
 */
export const createPhoneReport = (now) => {
    const startedAtMs = now();
    const segments = [];
    const frames = [];
    const levels = [];
    const faults = new Set();
    const states = { motion: "never ready", sound: "never ready" };
    let sampleRate = null;

    const analysisLine = () => {
        if (frames.length < 2) return "no frames";
        const perSecond =
            ((frames.length - 1) * SECOND) / (frames.at(-1).atMs - frames[0].atMs);
        const wanted = SECOND / FRAME.intervalMs;
        return `${perSecond.toFixed(1)} frames a second of ${wanted} wanted`;
    };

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
            onMotion: (_, { atMs }) => frames.push({ atMs, lateMs: now() - atMs }),
            onSound: (_, buffer) => {
                levels.push(dbfsOf(buffer.samples));
                ({ sampleRate } = buffer);
            },
            onStatus: (sensor, status, reason) => {
                if (status === "denied") states[sensor] = "permission denied";
                if (status === "down") faults.add(`${sensor} restarted: ${reason}`);
                if (status === "on" && !states[sensor].startsWith("ready")) {
                    states[sensor] = `ready after ${ms(now() - startedAtMs)}`;
                }
            },
            onError: (error) => faults.add(error.message)
        },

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
                `Motion: ${states.motion}`,
                `Sound: ${states.sound}`,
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
                `Microphone: ${microphoneLine()}`,
                `Faults: ${[...faults].join("; ") || "none"}`
            ];
        }
    };
};
