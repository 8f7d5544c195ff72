import pLimit from "p-limit";

import { CAPTURE } from "../config.js";
import { isInClip } from "./clip.js";
import {
    discardSegments,
    duePhotoIndexes,
    storeClip,
    storePhoto,
    storeRecord,
    storeSegment,
    storeShot
} from "./eventSteps.js";

/** What is known of an event, and which of it is on disk. */
const createDraft = ({ event, segments = [], stored = false }) => ({
    event,
    segments,
    // "collecting" footage, then "finishing", and "lastTry" once the retries are spent.
    stage: "collecting",
    storedEvent: stored ? event : null,
    storedSegments: new Set(segments),
    photoIndexes: new Set(event.photos.map(({ index }) => index)),
    isClipSettled: event.clipStatus !== "pending"
});

/** Runs one step. Resolves to whether it succeeded, and reports its failure. */
const attempt = (step, draft, ports, item) =>
    step(draft, ports, item).then(
        () => true,
        (error) => {
            ports.onFailure(error);
            return false;
        }
    );

/** Stores every part that is due and still missing. Resolves to whether all of them were. */
const storeDueParts = async (draft, ports) => {
    const results = [await attempt(storeRecord, draft, ports)];
    if (!draft.storedEvent) return false;
    for (const segment of draft.segments.filter(
        (each) => !draft.storedSegments.has(each)
    )) {
        results.push(await attempt(storeSegment, draft, ports, segment));
    }
    for (const index of duePhotoIndexes(draft)) {
        results.push(await attempt(storePhoto, draft, ports, index));
    }
    if (draft.stage !== "collecting")
        results.push(await attempt(storeClip, draft, ports));
    return results.every(Boolean);
};

/** One try at finishing the event. Resolves to whether it is stored whole. */
const finishEvent = async (draft, ports, isLastTry) => {
    draft.stage = isLastTry ? "lastTry" : "finishing";
    const isWhole = await storeDueParts(draft, ports);
    if (!isWhole && !isLastTry) return false;
    const isCleared = await attempt(discardSegments, draft, ports);
    if (isCleared || isLastTry) ports.onFinished();
    return isWhole && isCleared;
};

/**
 * Stores one event as its parts come to exist: the record, the segments around it, each photo,
 * then the clip. `start` is `{ event }`, or `{ event, segments, stored: true }` for one that an
 * earlier launch left on disk. eventRecorder.js supplies the `ports`.
 */
export const createEventWriter = (start, ports) => {
    const draft = createDraft(start);
    const serially = pLimit(1);

    /** Runs `work(isLastTry)` until it resolves to true, or the retries are spent. */
    const withRetries = (work, [delayMs, ...later] = CAPTURE.retryDelaysMs) =>
        serially(async () => {
            const isLastTry = delayMs === undefined;
            const isDone = await work(isLastTry);
            if (isDone || isLastTry) ports.onOutcome(isDone);
            else setTimeout(() => withRetries(work, later), delayMs);
        });

    return {
        /** Stores a shot (see eventSteps.js). Resolves after the first try. */
        addShot: (shot) =>
            serially(async () => {
                const store = () => attempt(storeShot, draft, ports, shot);
                if (!(await store()))
                    setTimeout(() => withRetries(store), CAPTURE.retryDelaysMs[0]);
            }),

        /** Takes more segments (`{ offsetMs, durationMs, bytes }`) and keeps those it needs. */
        add: (segments) => {
            draft.segments = [...draft.segments, ...segments.filter(isInClip)];
            serially(storeDueParts, draft, ports);
        },

        /** Notes a trigger in the cooldown. Only the first of the other kind changes anything. */
        merge: ({ kind, atMs, ...score }) => {
            if (["both", kind].includes(draft.event.trigger)) return;
            draft.event = { ...draft.event, ...score, trigger: "both" };
            withRetries(() => attempt(storeRecord, draft, ports));
        },

        /** Stores the clip from the footage so far. Resolves after the first try. */
        finish: () => withRetries((isLastTry) => finishEvent(draft, ports, isLastTry))
    };
};
