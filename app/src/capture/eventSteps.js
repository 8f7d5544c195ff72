/**
 * The steps that store an event. Each takes the `draft` and the `ports` of eventWriter.js, and
 * marks in the draft what it has stored, so that running it again does only what is missing.
 */
import { CAPTURE } from "../config.js";
import { clipName, photoName } from "./archive.js";
import { joinClip } from "./clip.js";
import { readFootage } from "./footage.js";
import { nearestMoments } from "./nearestMoments.js";
import { withShot } from "./review.js";

const isDamaged = async ({ bytes }) => !(await readFootage(bytes).catch(() => null));

const newAsset = ({ event }, { newId }, localUri) => ({
    id: newId(),
    eventId: event.id,
    localUri,
    cloudAssetId: null
});

/** Adds the event to the archive, or updates its trigger and scores. */
export const storeRecord = async (draft, { archive, pendingSegments }) => {
    const { event, storedEvent } = draft;
    if (event === storedEvent) return;
    if (storedEvent) {
        const { trigger, motionScore, soundDbAboveBaseline } = event;
        await archive.update(event.id, () => ({
            trigger,
            motionScore,
            soundDbAboveBaseline
        }));
    } else {
        await pendingSegments.open(event);
        await archive.add(event);
    }
    draft.storedEvent = event;
};

/** Writes a segment to disk, so that a later launch can finish the event from it. */
export const storeSegment = async (draft, { pendingSegments }, segment) => {
    if (draft.storesSegments) await pendingSegments.write(draft.event.id, segment);
    draft.storedSegments.add(segment);
};

/** Makes room for the photos, by keeping the event's segments in memory only. */
export const freeSegmentSpace = (draft, { pendingSegments }) => {
    draft.storesSegments = false;
    return pendingSegments.removeSegments(draft.event.id);
};

/** The photos that are not stored yet and can be read from the footage by now. */
export const duePhotoIndexes = ({ stage, storedSegments, photoIndexes }) => {
    const reachMs = Math.max(
        ...[...storedSegments].map(({ offsetMs, durationMs }) => offsetMs + durationMs)
    );
    return CAPTURE.photoOffsetsMs.flatMap((offsetMs, index) =>
        !photoIndexes.has(index) && (stage !== "collecting" || reachMs > offsetMs)
            ? [index]
            : []
    );
};

const storePhotoAt = async (draft, ports, index, { segment, timeMs }) => {
    const { archive, readStill } = ports;
    const { event } = draft;
    const bytes = await readStill({ bytes: segment.bytes, timeMs });
    const name = photoName(event, index);
    const photo = { ...newAsset(draft, ports, name), index };
    const withPhoto = ({ photos }) => ({
        photos: [...photos, photo].sort((a, b) => a.index - b.index)
    });
    await archive.update(event.id, withPhoto, { name, bytes });
    draft.photoIndexes.add(index);
};

/**
 * Stores one of the three photos, from the frame nearest its moment. It settles for another
 * segment's frame only on the last try, or if the nearest segment is damaged.
 */
export const storePhoto = async (draft, ports, index) => {
    const moments = nearestMoments(draft.segments, CAPTURE.photoOffsetsMs[index]);
    for (const moment of moments) {
        try {
            return await storePhotoAt(draft, ports, index, moment);
        } catch (error) {
            const settlesForNext =
                draft.stage === "lastTry" ||
                (draft.stage === "finishing" && (await isDamaged(moment.segment)));
            if (!settlesForNext || moment === moments.at(-1)) throw error;
        }
    }
};

/**
 * Adds a shot to the event's review: one of the three photos by its `index`, or else a new
 * picture with its `jpeg`.
 */
export const storeShot = async (draft, ports, { jpeg, ...shot }) => {
    const { archive, reviewer } = ports;
    await storeRecord(draft, ports);
    const event = await archive.get(draft.event.id);
    if (!event?.review) return;
    if (event.review.shots.length === 0) await reviewer.remember(event);
    const { offsetMs, index = event.review.nextIndex } = shot;
    const name = photoName(event, index);
    const photo = jpeg && { ...newAsset(draft, ports, name), index, offsetMs };
    const addShot = (latest) => withShot(latest, { ...shot, index, photo });
    await archive.update(event.id, addShot, jpeg && { name, bytes: jpeg });
};

const makeClip = async (draft, ports) => {
    if (draft.segments.length === 0)
        return { clipStatus: draft.isCutDown ? "failed" : "noCamera" };
    const space = await ports.checkSpace();
    if (space === "full") return { clipStatus: "noSpace" };
    const joined = await joinClip(draft.segments);
    if (!joined) return { clipStatus: "failed" };
    const { bytes, ...measured } = joined;
    const name = clipName(draft.event);
    const clip = { ...newAsset(draft, ports, name), ...measured, hasAudio: false };
    return {
        clipStatus: "kept",
        clip,
        file: { name, bytes },
        needsPerson: space === "peopleOnly"
    };
};

const settleClip = async (
    draft,
    { archive },
    { clipStatus, clip = null, file, needsPerson }
) => {
    const withClip = ({ review }) => ({
        clipStatus,
        clip,
        ...(needsPerson && review && { review: { ...review, clipNeedsPerson: true } })
    });
    await archive.update(draft.event.id, withClip, file);
    draft.isClipSettled = true;
};

/** Joins and stores the clip, or stores the reason that there is none. */
export const storeClip = async (draft, ports) => {
    if (!draft.isClipSettled)
        await settleClip(draft, ports, await makeClip(draft, ports));
};

/** Drops the event's segments. A clip that is still missing is marked as failed. */
export const discardSegments = async (draft, ports) => {
    draft.segments = [];
    draft.storedSegments.clear();
    if (!draft.isClipSettled) await settleClip(draft, ports, { clipStatus: "failed" });
    await ports.pendingSegments.close(draft.event.id);
};
