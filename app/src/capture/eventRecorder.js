import pTimeout from "p-timeout";

import { CAPTURE, RETENTION, STORAGE } from "../config.js";
import { createEventReviewer } from "./eventReviewer.js";
import { createEventWriter } from "./eventWriter.js";
import { createPendingSegments } from "./pendingSegments.js";
import { UNREVIEWED } from "./review.js";
import { createWaitingRoom } from "./waitingRoom.js";

const spaceFor = (freeBytes) => {
    if (freeBytes < STORAGE.fullBytes) return "full";
    if (freeBytes < STORAGE.peopleOnlyBytes) return "peopleOnly";
    return freeBytes < STORAGE.lowBytes ? "low" : "ok";
};

/**
 * Turns triggers into stored events, and finishes those that a kill left. `wallTimeOf(atMs)`
 * dates a moment of the monotonic clock, and `still(bytes, timeMs)` reads a JPEG out of a
 * recording. `model` is a runner from modelRunner.js. `onHealth` gets `{ space }`, `{ failure }` or
 * `{ waitingCount }`. `cooldownLeftMs(event)` is how much of its cooldown a resumed watch would owe.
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
    cooldownLeftMs = () => 0,
    onHealth
}) => {
    const pendingSegments = createPendingSegments({ openCollection, files });
    const waitingRoom = createWaitingRoom((waitingCount) => onHealth({ waitingCount }));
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
        cooldownLeftMs,
        onFailure
    });

    const readStill = ({ bytes, timeMs }) =>
        pTimeout(still(bytes, timeMs), {
            milliseconds: CAPTURE.photoTimeoutMs,
            message: "A photo could not be read from the recording."
        });

    const startWriter = (start) =>
        createEventWriter(start, {
            archive,
            pendingSegments,
            reviewer,
            readStill,
            newId,
            checkSpace,
            waitingRoom,
            onFailure,
            onOutcome,
            onFinished: () => writingIds.delete(start.event.id)
        });

    /** A writer that takes times on the monotonic clock, where the event's trigger is at `t0`. */
    const writerAt = (t0, start) => {
        const { event } = start;
        const writer = startWriter(start);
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
            endShots: () =>
                writer.afterShots(() => reviewer.setElapsed(event.id, Infinity))
        };
    };

    const recoverOne = async (id) => {
        if (writingIds.has(id)) return;
        const event = await archive.get(id);
        if (!event) return pendingSegments.close(id);
        const segments = await pendingSegments.segmentsOf(id);
        writingIds.add(id);
        await startWriter({ event, segments, stored: true }).finish();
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
            writingIds.add(event.id);
            return writerAt(t0, { event });
        },

        /** Resolves to a writer of shots for the event whose cooldown a pause cut short, or null. */
        resume: async () => {
            const [event] = (await archive.page({ limit: 1 })).events;
            if (!event?.review || cooldownLeftMs(event) <= 0) return null;
            return writerAt(Date.parse(event.detectedAt) - wallTimeOf(0), {
                event,
                stored: true
            });
        },

        /** Finishes every event that was left unfinished or unchecked. */
        recover: async () => {
            for (const id of await pendingSegments.ids())
                await recoverOne(id).catch(onFailure);
            await reviewer.recover();
        }
    };
};
