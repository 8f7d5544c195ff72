import { RETENTION, STORAGE } from "../config.js";
import { createEventWriter } from "./eventWriter.js";
import { createPendingSegments } from "./pendingSegments.js";

const spaceFor = (freeBytes) => {
    if (freeBytes < STORAGE.fullBytes) return "full";
    return freeBytes < STORAGE.lowBytes ? "low" : "ok";
};

/**
 * Turns triggers into stored events, and finishes those that a kill left. `wallTimeOf(atMs)`
 * dates a moment of the monotonic clock, and `still(name, timeMs)` reads a JPEG out of a stored
 * recording. `onHealth` gets `{ space }` or `{ failure }`.
 */
export const createEventRecorder = ({
    archive,
    openCollection,
    files,
    still,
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

    const startWriter = (start) => {
        writingIds.add(start.event.id);
        return createEventWriter(start, {
            archive,
            pendingSegments,
            still,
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
        checkSpace,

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
                trigger: kind,
                motionScore: 0,
                soundDbAboveBaseline: 0,
                ...score,
                expiresAt: new Date(detectedAt + RETENTION.lifetimeMs).toISOString(),
                syncState: "local",
                photos: [],
                clip: null,
                clipStatus: "pending"
            };
            const writer = startWriter({ event });
            const fromT0 = ({ atMs, ...rest }) => ({
                ...rest,
                offsetMs: Math.round(atMs - t0)
            });
            return {
                ...writer,
                t0,
                add: (segments) => writer.add(segments.map(fromT0))
            };
        },

        /** Finishes every event that was left unfinished. */
        recover: async () => {
            for (const id of await pendingSegments.ids())
                await recoverOne(id).catch(onFailure);
        }
    };
};
