import pLimit from "p-limit";
import pTimeout from "p-timeout";

import { CAPTURE } from "../config.js";
import { clipName, photoName } from "./archive.js";
import { isInClip, joinClip } from "./clip.js";
import { readFootage } from "./footage.js";
import { nearestMoments } from "./nearest.js";

const endOf = ({ offsetMs, durationMs }) => offsetMs + durationMs;

const isDamaged = async ({ bytes }) => !(await readFootage(bytes).catch(() => null));

/**
 * Stores one event as its parts come to exist: the record, the segments around it (held on
 * disk, so that a later launch can finish it), each photo, then the clip. Every pass does
 * whatever is still missing, so a step that failed is simply tried again by the next.
 * `stored` says that the record and these `segments` are on disk already.
 */
export const createEvidence = ({ event, segments = [], stored = false }, ports) => {
    const { archive, desk, still, newId, hasRoomForClips } = ports;
    const { onFailure, onOutcome, onFinished } = ports;
    const { id } = event;
    const inTurn = pLimit(1);
    const held = new Set(segments);
    const photoIndexes = new Set(event.photos.map(({ index }) => index));
    let footage = segments;
    let record = event;
    let storedRecord = stored ? event : null;
    let hasClip = event.clipStatus !== "pending";

    const assetAt = (localUri) => ({
        id: newId(),
        eventId: id,
        localUri,
        cloudAssetId: null
    });

    const storeRecord = async () => {
        const latest = record;
        if (latest === storedRecord) return;
        const { trigger, motionScore, soundDbAboveBaseline } = latest;
        if (storedRecord) {
            await archive.update(id, () => ({
                trigger,
                motionScore,
                soundDbAboveBaseline
            }));
        } else {
            await desk.open(latest);
            await archive.add(latest);
        }
        storedRecord = latest;
    };

    const hold = async (segment) => {
        await desk.hold(id, segment);
        held.add(segment);
    };

    const storePhoto = async (index, { segment, timeMs }) => {
        const bytes = await pTimeout(still(desk.nameOf(id, segment), timeMs), {
            milliseconds: CAPTURE.photoTimeoutMs,
            message: "A photo could not be read from the recording."
        });
        const name = photoName(event, index);
        const photo = { ...assetAt(name), index };
        const withPhoto = ({ photos }) => ({
            photos: [...photos, photo].sort((a, b) => a.index - b.index)
        });
        await archive.update(id, withPhoto, { name, bytes });
        photoIndexes.add(index);
    };

    // The nearest frame gets every chance, unless its segment is damaged: a retry mends no file.
    const takePhoto = async (index, { isComplete, isLastChance }) => {
        const moments = nearestMoments(footage, CAPTURE.photoOffsetsMs[index]);
        for (const moment of moments) {
            try {
                return await storePhoto(index, moment);
            } catch (error) {
                const isHopeless =
                    isLastChance || (isComplete && (await isDamaged(moment.segment)));
                if (!isHopeless || moment === moments.at(-1)) throw error;
            }
        }
    };

    const settleClip = async (clipStatus, clip = null, file = undefined) => {
        await archive.update(id, () => ({ clipStatus, clip }), file);
        hasClip = true;
    };

    const storeClip = async () => {
        if (footage.length === 0) return settleClip("noCamera");
        if (!(await hasRoomForClips())) return settleClip("noSpace");
        const joined = await joinClip(footage);
        if (!joined) return settleClip("failed");
        const { bytes, ...measured } = joined;
        const name = clipName(event);
        await settleClip(
            "kept",
            { ...assetAt(name), ...measured, hasAudio: false },
            { name, bytes }
        );
    };

    const succeeds = (work) =>
        work.then(
            () => true,
            (error) => {
                onFailure(error);
                return false;
            }
        );

    /** Resolves to whether every step that is due succeeded. */
    const pass = async ({ isComplete = false, isLastChance = false } = {}) => {
        let isClean = true;
        const attempt = async (work) => {
            if (!(await succeeds(work))) isClean = false;
        };

        await attempt(storeRecord());
        if (!storedRecord) return false;
        for (const segment of footage)
            if (!held.has(segment)) await attempt(hold(segment));
        for (const [index, offsetMs] of CAPTURE.photoOffsetsMs.entries()) {
            const isDue =
                isComplete ||
                footage.some((segment) => held.has(segment) && endOf(segment) > offsetMs);
            if (isDue && !photoIndexes.has(index))
                await attempt(takePhoto(index, { isComplete, isLastChance }));
        }
        if (isComplete && !hasClip) await attempt(storeClip());
        return isClean;
    };

    const clearDesk = async () => {
        footage = [];
        held.clear();
        if (!hasClip) await settleClip("failed");
        await desk.close(id);
    };

    const complete = async (isLastChance) => {
        const isWhole = await pass({ isComplete: true, isLastChance });
        if (!isWhole && !isLastChance) return false;
        const isCleared = await succeeds(clearDesk());
        if (isCleared || isLastChance) onFinished();
        return isWhole && isCleared;
    };

    /** Runs `work(isLastChance)` until it resolves to true, or the retries are spent. */
    const keepTrying = (work, [delayMs, ...later] = CAPTURE.retryDelaysMs) =>
        inTurn(async () => {
            const isLastChance = delayMs === undefined;
            const isDone = await work(isLastChance);
            if (isDone || isLastChance) onOutcome(isDone);
            else setTimeout(() => keepTrying(work, later), delayMs);
        });

    return {
        /** Takes more segments (`{ offsetMs, durationMs, bytes }`) and keeps those it needs. */
        add: (more) => {
            footage = [...footage, ...more.filter(isInClip)];
            inTurn(pass);
        },

        /** Notes a trigger in the cooldown. Only the first of the other kind changes anything. */
        merge: ({ kind, atMs, ...score }) => {
            if (record.trigger === "both" || record.trigger === kind) return;
            record = { ...record, ...score, trigger: "both" };
            keepTrying(() => succeeds(storeRecord()));
        },

        /** Stores the clip from the footage so far. Resolves after the first try. */
        finish: () => keepTrying(complete)
    };
};
