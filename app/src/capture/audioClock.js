import { AUDIO, SECOND } from "../config.js";

/**
 * Dates a microphone's buffers on the monotonic clock. Counting samples is steady but drifts;
 * arrival times are true but often late. So it counts, and keeps moving the count to the least
 * late of the recent arrivals. Returns `(buffer, arrivedAtMs) => the first sample's time`.
 */
export const createAudioClock = () => {
    let nextMs = Infinity;
    let window = null;

    return ({ samples, sampleRate }, arrivedAtMs) => {
        const lengthMs = (samples.length * SECOND) / sampleRate;
        const latestStartMs = arrivedAtMs - lengthMs;
        let atMs = Math.min(nextMs, latestStartMs);

        // A window opens on an arrival, so the burst after a stall is always seen whole.
        window ??= { openedAtMs: arrivedAtMs, leastLagMs: Infinity };
        window.leastLagMs = Math.min(window.leastLagMs, latestStartMs - atMs);
        if (arrivedAtMs - window.openedAtMs >= AUDIO.reanchorEveryMs) {
            atMs += window.leastLagMs;
            window = null;
        }
        nextMs = atMs + lengthMs;
        return atMs;
    };
};
