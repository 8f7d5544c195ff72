import pLimit from "p-limit";

import { CAPTURE } from "../config.js";
import { createMotionDetector } from "../detection/motion.js";
import { createSoundDetector } from "../detection/sound.js";
import { createAnalysis } from "./analysis.js";
import { createCooldown } from "./cooldown.js";
import { durationOf } from "./footage.js";

const motionOptions = ({ motionSens, ignoredCells }) => ({
    sensitivity: motionSens,
    ignoredCells
});
const soundOptions = ({ soundSens }) => ({ sensitivity: soundSens });

/**
 * Segments, frames and sound in; events out. Every time is on one monotonic clock, and is the
 * sample's own, however late it arrives. Without a `keeper` it only measures. The `observer`
 * may have `onSegment(segment)`, `onMotion(reading, frame)`, `onSound(reading, buffer)` and
 * `onError(error)`, which hears of footage that could not be read.
 */
export const createEngine = ({ settings, keeper, observer = {} }) => {
    const motion = createMotionDetector(motionOptions(settings));
    const sound = createSoundDetector(soundOptions(settings));
    const onError = (error) => observer.onError?.(error);
    const inOrder = pLimit(1);
    // Events still collecting their post-roll, and the work of those that have it.
    const collecting = new Set();
    let storing = Promise.resolve();
    let ring = [];

    const finish = (evidence) => {
        collecting.delete(evidence);
        storing = Promise.all([storing, evidence.finish()]).then(() => {});
    };

    const finishThoseBy = (atMs) =>
        collecting.forEach((evidence) => {
            if (evidence.t0 + CAPTURE.postRollMs <= atMs) finish(evidence);
        });

    const supply = (evidence, segments) => {
        evidence.add(segments);
        const newest = segments.at(-1);
        if (newest) finishThoseBy(newest.atMs + newest.durationMs);
    };

    const fire = createCooldown((trigger) => {
        const evidence = keeper.begin(trigger);
        collecting.add(evidence);
        supply(evidence, ring);
        return evidence;
    });

    const addFrame = (frame) => {
        const reading = motion.push(frame);
        const { fired, motionScore } = reading;
        if (fired && keeper) fire({ kind: "motion", atMs: frame.atMs, motionScore });
        observer.onMotion?.(reading, frame);
    };

    const analysis = createAnalysis({ onFrame: addFrame, onError });

    const takeSegment = async ({ bytes, startedAtMs, endedAtMs, frames }) => {
        const durationMs = await durationOf(bytes).catch((error) => {
            frames?.discard();
            throw error;
        });
        const segment = {
            atMs: startedAtMs ?? endedAtMs - durationMs,
            durationMs,
            bytes
        };
        if (frames) analysis.add({ atMs: segment.atMs, durationMs, frames });
        // Counted back from the segment being analysed, so that late motion has its pre-roll.
        ring = [...ring, segment].slice(-CAPTURE.ringSegments - analysis.backlog());
        collecting.forEach((evidence) => supply(evidence, [segment]));
        observer.onSegment?.(segment);
    };

    return {
        /**
         * Takes a finished recording: its `bytes`, `startedAtMs` or `endedAtMs`, and `frames`
         * if they are to be read from it (see analysis.js).
         */
        addSegment: (segment) => inOrder(takeSegment, segment).catch(onError),

        /** Takes a live frame: `{ atMs, pixels, width, height }`. */
        addFrame,

        /** Measures `{ atMs, samples, sampleRate }` and keeps none of it. */
        addSound: (buffer) => {
            const reading = sound.push(buffer);
            if (keeper)
                reading.triggers.forEach((each) => fire({ kind: "sound", ...each }));
            observer.onSound?.(reading, buffer);
        },

        /** Stops waiting for footage that should have come by `nowMs`. */
        tick: (nowMs) => finishThoseBy(nowMs - CAPTURE.footageWaitMs),

        configure: (next) => {
            motion.configure(motionOptions(next));
            sound.configure(soundOptions(next));
        },

        /** Resolves when the events that have their post-roll are stored. */
        stored: () => storing,

        /** Keeps what there is, then looks through the backlog: someone may be in it. */
        stop: async () => {
            await inOrder(() => finishThoseBy(Infinity));
            await analysis.drained();
            finishThoseBy(Infinity);
            await storing;
        }
    };
};
