import pLimit from "p-limit";

import { CAPTURE, WAITING } from "../config.js";
import { isInClip } from "./clip.js";
import {
    discardSegments,
    duePhotoIndexes,
    freeSegmentSpace,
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
    // Whether storage has stopped working, and whether it has room for the segments.
    isBlocked: false,
    storesSegments: true,
    isClipSettled: event.clipStatus !== "pending"
});

/** Runs one step. Resolves to whether it succeeded, and reports its failure. */
const attempt = async (step, draft, ports, item) => {
    if (draft.isBlocked) return false;
    try {
        await step(draft, ports, item).catch(async (error) => {
            if (error.code !== "noSpace" || !draft.storesSegments) throw error;
            await freeSegmentSpace(draft, ports);
            await step(draft, ports, item);
        });
        return true;
    } catch (error) {
        draft.isBlocked = error.code === "storageUnavailable" || !draft.storedEvent;
        ports.onFailure(error);
        return false;
    }
};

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
    if (!isWhole && (!isLastTry || draft.isBlocked)) return false;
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
    // The jobs that wait for storage to work again, in order.
    let parked = [];

    const unpark = () => {
        draft.isBlocked = false;
        parked.splice(0).forEach(run);
    };

    const park = (job) => {
        const mostShots = ports.waitingRoom.hold(draft);
        if (mostShots === null) return ports.onOutcome(false);
        if (parked.length === 0) setTimeout(() => serially(unpark), WAITING.retryMs);
        parked.push(job);
        const spare = parked
            .filter(({ shot }) => shot?.jpeg)
            .sort((a, b) => b.shot.weight - a.shot.weight)
            .slice(mostShots);
        parked = parked.filter((each) => each === parked[0] || !spare.includes(each));
    };

    /**
     * Runs a job's `work(isLastTry)` until that resolves to true, or its `delaysMs` are spent. A try
     * that storage blocks does not count. One that `isPartial` says nothing of the event's outcome.
     */
    const run = (job) =>
        serially(async () => {
            const {
                work,
                isPartial,
                delaysMs: [delayMs, ...later] = CAPTURE.retryDelaysMs
            } = job;
            const isLastTry = delayMs === undefined;
            const isDone = !draft.isBlocked && (await work(isLastTry));
            if (draft.isBlocked) return park(job);
            if (serially.pendingCount === 0) ports.waitingRoom.release(draft);
            if (!isDone && !isLastTry)
                setTimeout(
                    () => run({ ...job, isPartial: false, delaysMs: later }),
                    delayMs
                );
            else if (!isPartial) ports.onOutcome(isDone);
        });

    const runOnce = (work) => run({ work, isPartial: true, delaysMs: [] });

    return {
        /** Stores a shot (see eventSteps.js). Resolves after the first try. */
        addShot: (shot) =>
            run({
                work: () => attempt(storeShot, draft, ports, shot),
                shot,
                isPartial: true
            }),

        /** Calls `work` once the shots so far have had their first try. */
        afterShots: runOnce,

        /** Takes more segments (`{ offsetMs, durationMs, bytes }`) and keeps those it needs. */
        add: (segments) => {
            draft.segments = [...draft.segments, ...segments.filter(isInClip)];
            runOnce(() => storeDueParts(draft, ports));
        },

        /** Notes a trigger in the cooldown. Only the first of the other kind changes anything. */
        merge: ({ kind, atMs, ...score }) => {
            if (["both", kind].includes(draft.event.trigger)) return;
            draft.event = { ...draft.event, ...score, trigger: "both" };
            run({ work: () => attempt(storeRecord, draft, ports) });
        },

        /** Stores the clip from the footage so far. Resolves after the first try. */
        finish: () => run({ work: (isLastTry) => finishEvent(draft, ports, isLastTry) })
    };
};
