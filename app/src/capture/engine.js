import pLimit from "p-limit";

import { CAPTURE } from "../config.js";
import { createMotionDetector } from "../detection/motion.js";
import { createSoundDetector } from "../detection/sound.js";
import { createCooldown } from "./cooldown.js";
import { durationOf } from "./footage.js";
import { createSegmentAnalysis } from "./segmentAnalysis.js";
import { createSegmentRing } from "./segmentRing.js";
import { createShotTaker } from "./shotTaker.js";

const motionOptions = ({ motionSens, ignoredCells }) => ({
    sensitivity: motionSens,
    ignoredCells
});
const soundOptions = ({ soundSens }) => ({ sensitivity: soundSens });

/**
 * Segments, frames and sound in; events out. Every time is on one monotonic clock, and is the
 * sample's own, however late it arrives. Without a `recorder` it only measures, and without a
 * `light` from screenLight.js it never lights the room. The `observer` may have
 * `onSegment(segment)`, `onMotion(reading, frame)`, `onSound(reading, buffer)` and
 * `onError(error)`, which hears of footage that could not be read.
 */
export const createEngine = ({ settings, recorder, light, observer = {} }) => {
    const motion = createMotionDetector(motionOptions(settings));
    const sound = createSoundDetector(soundOptions(settings));
    const onError = (error) => observer.onError?.(error);
    const serially = pLimit(1);
    // Events still collecting their post-roll, and the storing of those that have it.
    const collecting = new Set();
    let storing = Promise.resolve();
    const ring = createSegmentRing();
    let { lightInDark } = settings;
    let isDim = false;
    let isStopped = false;

    const finish = (writer) => {
        collecting.delete(writer);
        storing = Promise.all([storing, writer.finish()]).then(() => {});
    };

    const finishThoseBy = (atMs) =>
        collecting.forEach((writer) => {
            if (writer.t0 + CAPTURE.postRollMs <= atMs) finish(writer);
        });

    const supply = (writer, segments) => {
        writer.add(segments);
        const newest = segments.at(-1);
        if (newest) finishThoseBy(newest.atMs + newest.durationMs);
    };

    const { fire, carryOn } = createCooldown((trigger) => {
        const writer = recorder.begin(trigger);
        collecting.add(writer);
        supply(writer, ring.segments());
        shots.follow(writer);
        if (isDim && lightInDark) light?.shineFor(writer.t0);
        return writer;
    });

    const shots = recorder && createShotTaker({ ring, recorder, fire, onError });

    const record = (frame, reading) => {
        const { fired, tentative, motionScore } = reading;
        // Without the model's word, a tentative trigger could be a person.
        if (fired || (tentative && (isDim || recorder.model.isDown()))) {
            fire({ kind: "motion", atMs: frame.atMs, motionScore });
        }
        shots.addFrame(frame, reading);
    };

    const addFrame = (taken) => {
        const frame = light?.mark(taken) ?? taken;
        const reading = motion.push(frame);
        ({ isDim } = reading);
        if (recorder) record(frame, reading);
        observer.onMotion?.(reading, frame);
    };

    const analysis = createSegmentAnalysis({ onFrame: addFrame, onError });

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
        const count = CAPTURE.ringSegments + analysis.backlog();
        collecting.forEach((writer) => supply(writer, [segment]));
        ring.add(segment, { count, keepFromMs: shots?.keepFromMs() ?? Infinity });
        observer.onSegment?.(segment);
    };

    return {
        /**
         * Takes a finished recording: its `bytes`, `startedAtMs` or `endedAtMs`, and `frames`
         * if they are to be read from it (see segmentAnalysis.js).
         */
        addSegment: (segment) => serially(takeSegment, segment).catch(onError),

        /** Carries on the cooldown and the later photos of the event from before a pause. */
        resume: async () => {
            const writer = await recorder?.resume().catch(onError);
            if (!writer) return;
            if (isStopped) return writer.endShots();
            carryOn(writer.t0, writer);
            shots.follow(writer);
        },

        /** Takes a live frame: `{ atMs, pixels, width, height }`. */
        addFrame,

        /** Measures `{ atMs, samples, sampleRate }` and keeps none of it. */
        addSound: (buffer) => {
            const reading = sound.push(buffer);
            if (recorder)
                reading.triggers.forEach((each) => fire({ kind: "sound", ...each }));
            observer.onSound?.(reading, buffer);
        },

        /** Stops waiting for footage that should have come by `nowMs`. */
        tick: (nowMs) => {
            finishThoseBy(nowMs - CAPTURE.footageWaitMs);
            shots?.giveUpBefore(nowMs - CAPTURE.analysisWaitMs);
            ring.giveUpBefore(nowMs - CAPTURE.footageWaitMs);
        },

        configure: (next) => {
            ({ lightInDark } = next);
            motion.configure(motionOptions(next));
            sound.configure(soundOptions(next));
        },

        /** Resolves when the events that have their post-roll, and all shots, are stored. */
        stored: async () => {
            await shots?.idle();
            await storing;
        },

        /**
         * Finishes the open events, then analyses the waiting segments, which may show someone.
         * A phone has no time for `waitsForModel`, and keeps undecided movement as an event.
         */
        stop: async ({ waitsForModel = false } = {}) => {
            isStopped = true;
            await serially(() => finishThoseBy(Infinity));
            await analysis.drained();
            await shots?.stop({ waitsForModel });
            finishThoseBy(Infinity);
            await storing;
        }
    };
};
