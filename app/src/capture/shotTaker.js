import pLimit from "p-limit";

import { CAPTURE, FRAME, MOMENTS } from "../config.js";
import { createMomentPicker } from "../detection/moments.js";
import { createProbe } from "./probe.js";

const LAST_PHOTO_MS = CAPTURE.photoOffsetsMs.at(-1);

const isAmongThree = (offsetMs) =>
    offsetMs > -FRAME.intervalMs && offsetMs < LAST_PHOTO_MS + FRAME.intervalMs;

/**
 * Follows all movement, so that nobody goes unpictured. A telling moment inside an event's
 * cooldown becomes one of that event's shots (see review.js). One outside goes to the probe,
 * and `fire(trigger)` makes an event of it if need be.
 */
export const createShotTaker = ({ ring, recorder, fire, onError }) => {
    const { model, readStill } = recorder;
    const serially = pLimit(1);
    // The writers of the events that still take shots, and those whose three photos have none.
    const open = new Set();
    const undescribed = new Set();
    let taking = Promise.resolve();

    const enqueue = (work) => (taking = serially(work).catch(onError));

    const ownerOf = ({ atMs }) =>
        [...open].find(
            ({ t0 }) => atMs >= t0 - CAPTURE.preRollMs && atMs < t0 + CAPTURE.cooldownMs
        );

    const handOver = (moment) => {
        const writer = ownerOf(moment);
        if (writer && !isAmongThree(moment.atMs - writer.t0)) {
            ring.whenRecorded(moment.atMs, (footage) => {
                if (footage)
                    enqueue(async () => writer.addShot(moment, await readStill(footage)));
            });
        }
        return Boolean(writer);
    };

    const onSuspect = (moment, picture) => {
        const { atMs, motionScore } = moment;
        const writer = fire({ kind: "motion", atMs, motionScore });
        if (!picture) return;
        const shot = { ...moment, finding: picture.finding };
        enqueue(() =>
            atMs === writer.t0
                ? writer.describePhoto(0, shot)
                : writer.addShot(shot, picture.jpeg)
        );
    };

    const probe = createProbe({ ring, model, readStill, handOver, onSuspect });
    const picker = createMomentPicker(
        (moment) => handOver(moment) || probe.offer(moment)
    );

    const describePhotos = (writer) => {
        undescribed.delete(writer);
        CAPTURE.photoOffsetsMs.forEach((offsetMs, index) => {
            const moment = picker.momentAt(writer.t0 + offsetMs);
            if (moment) enqueue(() => writer.describePhoto(index, moment));
        });
    };

    /** Does what is due once the frames up to `atMs` have been read, or will never be. */
    const advance = (atMs) => {
        for (const writer of open) {
            const elapsedMs = atMs - writer.t0;
            if (undescribed.has(writer) && elapsedMs >= LAST_PHOTO_MS + MOMENTS.spanMs)
                describePhotos(writer);
            if (elapsedMs < CAPTURE.cooldownMs + MOMENTS.windowMs) {
                writer.setElapsed(elapsedMs);
            } else {
                open.delete(writer);
                ring.whenRecorded(writer.t0 + CAPTURE.cooldownMs, () =>
                    enqueue(writer.endShots)
                );
            }
        }
    };

    const idle = async () => {
        await probe.idle();
        await taking;
    };

    return {
        keepFromMs: probe.keepFromMs,

        /** Starts taking shots for a new event. */
        follow: (writer) => {
            open.add(writer);
            undescribed.add(writer);
        },

        /** Takes each frame, with its reading from the motion detector. */
        addFrame: ({ atMs, isFirstLit }, reading) => {
            const beginsTentative = reading.tentative && probe.noteTentative(atMs);
            // What moves after a clip ends, or as a tentative trigger begins, gets its own picture.
            const endsClip = ({ t0 }) =>
                picker.lastAtMs() <= t0 + CAPTURE.postRollMs &&
                atMs > t0 + CAPTURE.postRollMs;
            if (beginsTentative || [...open].some(endsClip)) picker.flush();
            picker.push(atMs, reading);
            if (isFirstLit) handOver({ ...picker.momentAt(atMs), isLit: true });
            probe.advance(atMs);
            advance(atMs);
        },

        /** Stops waiting for frames from before `atMs`. */
        giveUpBefore: (atMs) => {
            if (picker.lastAtMs() >= atMs) return;
            picker.flush();
            probe.advance(atMs);
            advance(atMs);
        },

        /** Resolves when the shots that can be taken so far are stored. */
        idle,

        /** Takes the last shots. Unless it `waitsForModel`, what is still undecided is kept. */
        stop: async ({ waitsForModel }) => {
            picker.flush();
            if (waitsForModel) {
                ring.giveUpBefore(Infinity);
                await probe.idle();
                probe.advance(Infinity);
                ring.giveUpBefore(Infinity);
                await probe.idle();
            }
            probe.abandon();
            advance(Infinity);
            ring.giveUpBefore(Infinity);
            await taking;
        }
    };
};
