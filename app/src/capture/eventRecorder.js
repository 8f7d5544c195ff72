import pTimeout from "p-timeout";

import { CAPTURE, RETENTION, STORAGE } from "../config.js";
import { createEventReviewer } from "./eventReviewer.js";
import { createEventWriter } from "./eventWriter.js";
import { createPendingSegments } from "./pendingSegments.js";
import { UNREVIEWED } from "./review.js";

const spaceFor = (freeBytes) => {
    if (freeBytes < STORAGE.fullBytes) return "full";
    return freeBytes < STORAGE.lowBytes ? "low" : "ok";
};

/**
 * Turns triggers into stored events, and finishes those that a kill left. `wallTimeOf(atMs)`
 * dates a moment of the monotonic clock, and `still(bytes, timeMs)` reads a JPEG out of a
 * recording. `model` is a runner from modelRunner.js. `onHealth` gets `{ space }` or `{ failure }`.
 */
export const createEventRecorder = ({
    archive,
    openCollection,
    files,
    still,
    model,
    newId,
    subDeviceId,
    wallTimeOf,
    onHealth
}) => {
    const pendingSegments = createPendingSegments({ openCollection, files });
    const writingIds = new Set();
    let latestFailure = null;
    // A failure that lost part of an event stays on screen, even after later events are stored.
    let lastingFailure = null;

    const onFailure = (error) => {
        latestFailure = error.message;
        onHealth({ failure: latestFailure });
    };

    const onOutcome = (isWhole) => {
        if (!isWhole) lastingFailure = latestFailure;
        onHealth({ failure: lastingFailure });
    };

    const checkSpace = async () => {
        const space = spaceFor(await files.freeBytes());
        onHealth({ space });
        return space;
    };

    const reviewer = createEventReviewer({
        archive,
        openCollection,
        files,
        model,
        onFailure
    });

    const readStill = ({ bytes, timeMs }) =>
        pTimeout(still(bytes, timeMs), {
            milliseconds: CAPTURE.photoTimeoutMs,
            message: "A photo could not be read from the recording."
        });

    const startWriter = (start) => {
        writingIds.add(start.event.id);
        return createEventWriter(start, {
            archive,
            pendingSegments,
            reviewer,
            readStill,
            newId,
            hasRoomForClips: async () => (await checkSpace()) !== "full",
            onFailure,
            onOutcome,
            onFinished: () => writingIds.delete(start.event.id)
        });
    };

    const recoverOne = async (id) => {
        if (writingIds.has(id)) return;
        const event = await archive.get(id);
        if (!event) return pendingSegments.close(id);
        await startWriter({
            event,
            segments: await pendingSegments.segmentsOf(id),
            stored: true
        }).finish();
    };

    return {
        model,
        readStill,
        checkSpace,
        reviewed: reviewer.idle,
        stop: reviewer.stop,

        /** Stops showing the last failure. */
        clearFailure: () => {
            lastingFailure = null;
            onHealth({ failure: null });
        },

        /** Starts the event of `{ kind, atMs }` and its score. Returns its writer. */
        begin: ({ kind, atMs: t0, ...score }) => {
            const detectedAt = wallTimeOf(t0);
            const event = {
                id: newId(),
                subDeviceId,
                detectedAt: new Date(detectedAt).toISOString(),
                utcOffsetMin: 0 - new Date(detectedAt).getTimezoneOffset(),
                trigger: kind,
                motionScore: 0,
                soundDbAboveBaseline: 0,
                ...score,
                expiresAt: new Date(detectedAt + RETENTION.lifetimeMs).toISOString(),
                syncState: "local",
                photos: [],
                clip: null,
                clipStatus: "pending",
                ...UNREVIEWED
            };
            const writer = startWriter({ event });
            reviewer.begin(event);
            const fromT0 = ({ atMs, motionScore, ...rest }) => ({
                ...rest,
                offsetMs: Math.round(atMs - t0)
            });
            return {
                ...writer,
                t0,
                add: (segments) => writer.add(segments.map(fromT0)),
                addShot: (moment, jpeg) => writer.addShot({ ...fromT0(moment), jpeg }),
                describePhoto: (index, moment) =>
                    writer.addShot({ ...fromT0(moment), index }),
                setElapsed: (elapsedMs) => reviewer.setElapsed(event.id, elapsedMs),
                endShots: () => reviewer.setElapsed(event.id, Infinity)
            };
        },

        /** Finishes every event that was left unfinished or unchecked. */
        recover: async () => {
            for (const id of await pendingSegments.ids())
                await recoverOne(id).catch(onFailure);
            await reviewer.recover();
        }
    };
};
