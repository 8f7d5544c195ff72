import { RETENTION, STORAGE } from "../config.js";
import { createDesk } from "./desk.js";
import { createEvidence } from "./evidence.js";

const spaceFor = (freeBytes) => {
    if (freeBytes < STORAGE.fullBytes) return "full";
    return freeBytes < STORAGE.lowBytes ? "low" : "ok";
};

/**
 * Turns triggers into stored events, and finishes those that a kill left. `wallTimeOf(atMs)`
 * dates a moment of the monotonic clock, and `still(name, timeMs)` reads a JPEG out of a stored
 * recording. `onHealth` gets `{ space }` or `{ failure }`.
 */
export const createKeeper = ({
    archive,
    openCollection,
    files,
    still,
    newId,
    subDeviceId,
    wallTimeOf,
    onHealth
}) => {
    const desk = createDesk({ openCollection, files });
    const inHand = new Set();
    let latestFailure = null;
    // The owner is away, so a failure that cost evidence outlasts the events that follow it.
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

    const take = (work) => {
        inHand.add(work.event.id);
        return createEvidence(work, {
            archive,
            desk,
            still,
            newId,
            hasRoomForClips: async () => (await checkSpace()) !== "full",
            onFailure,
            onOutcome,
            onFinished: () => inHand.delete(work.event.id)
        });
    };

    const recoverOne = async (id) => {
        if (inHand.has(id)) return;
        const event = await archive.get(id);
        if (!event) return desk.close(id);
        await take({ event, segments: await desk.segmentsOf(id), stored: true }).finish();
    };

    return {
        checkSpace,

        /** Takes the last failure off show. */
        forgetFailure: () => {
            lastingFailure = null;
            onHealth({ failure: null });
        },

        /** Starts the event of `{ kind, atMs }` and its score. See evidence.js for the result. */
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
            const evidence = take({ event });
            const fromT0 = ({ atMs, ...rest }) => ({
                ...rest,
                offsetMs: Math.round(atMs - t0)
            });
            return {
                ...evidence,
                t0,
                add: (segments) => evidence.add(segments.map(fromT0))
            };
        },

        /** Finishes every event that was left unfinished. */
        recover: async () => {
            for (const id of await desk.ids()) await recoverOne(id).catch(onFailure);
        }
    };
};
