import { CAPTURE } from "../config.js";
import { boxAround } from "../detection/blocks.js";
import { findMover } from "../detection/figures.js";
import { runsAllowed, waitingShots, withFinding, withReviewEnded } from "./review.js";

const UNREADABLE = { label: null, score: 0, isUnreadable: true };

/**
 * Shows the model the shots that wait in stored events, newest event first, and ends each
 * review. It works from the archive alone, so capture never waits for it, and what a kill or a
 * failed model left is finished later. `model` is a runner from modelRunner.js. A review stays open
 * for `cooldownLeftMs(event)`, since a watch that resumes by then may add shots.
 */
export const createEventReviewer = ({
    archive,
    openCollection,
    files,
    model,
    cooldownLeftMs,
    onFailure
}) => {
    const stored = openCollection("unreviewed", ({ detectedAt }) => detectedAt);
    // By event id: `detectedAt`, `elapsedMs` (Infinity once the cooldown is over) and `isDue`.
    const reviews = new Map();
    let working = null;

    const findingIn = async (photo, shot) => {
        const jpeg = await files.read(photo.localUri).catch(() => null);
        const figures = jpeg && (await model.find(jpeg, boxAround(shot)));
        return figures ? findMover(figures, shot) : UNREADABLE;
    };

    const end = async (id, event) => {
        if (event?.review) await archive.update(id, withReviewEnded);
        await stored.remove(id);
        reviews.delete(id);
    };

    /** Does the next thing for one event. Its update of the archive makes the event due again. */
    const advance = async (id, review) => {
        const { elapsedMs } = review;
        const event = await archive.get(id);
        if (!event?.review) return elapsedMs === Infinity && end(id, event);

        const photoOf = (shot) =>
            shot.photo ?? event.photos.find(({ index }) => index === shot.index);
        const shot = waitingShots(event.review.shots).find(photoOf);
        if (!shot || event.review.runs >= runsAllowed(elapsedMs, model.runMs())) {
            const isOver = elapsedMs === Infinity && event.clipStatus !== "pending";
            if (!isOver) return;
            const leftMs = cooldownLeftMs(event);
            return leftMs > 0 ? wakeAfter(review, leftMs) : end(id, event);
        }
        const finding = await findingIn(photoOf(shot), shot).catch(() => null);
        review.awaitsModel = !finding;
        return (
            finding &&
            archive.update(id, (latest) => withFinding(latest, shot.index, finding))
        );
    };

    const nextDue = () => {
        let next = null;
        reviews.forEach((review) => {
            if (review.isDue && !(next?.detectedAt > review.detectedAt)) next = review;
        });
        return next;
    };

    const work = async () => {
        for (let review = nextDue(); review; review = nextDue()) {
            review.isDue = false;
            await advance(review.id, review).catch((error) => {
                onFailure(error);
                wakeAfter(review, CAPTURE.retryDelaysMs.at(-1));
            });
        }
        working = null;
    };

    const wake = (review) => {
        if (!review) return;
        review.isDue = true;
        working ??= Promise.resolve().then(work);
    };

    const wakeAfter = (review, delayMs) => {
        clearTimeout(review.timer);
        review.timer = setTimeout(() => wake(reviews.get(review.id)), delayMs);
    };

    const unsubscribes = [
        archive.subscribe(({ event }) => wake(reviews.get(event.id))),
        model.subscribe(() => {
            if (!model.isDown())
                reviews.forEach((review) => review.awaitsModel && wake(review));
        })
    ];

    return {
        /** Takes on a new or resumed event. It has no review to do until it is in the archive. */
        begin: ({ id, detectedAt }) =>
            reviews.set(
                id,
                Object.assign(reviews.get(id) ?? {}, { id, detectedAt, elapsedMs: 0 })
            ),

        /** Notes on disk, before its first shot, that an event has a review to finish. */
        remember: ({ id, detectedAt }) => stored.put({ id, detectedAt }),

        /** Notes how far into its cooldown an event is, or Infinity once it has every shot. */
        setElapsed: (id, elapsedMs) => {
            const review = reviews.get(id);
            if (!review) return;
            const allows = (ms) => runsAllowed(ms, model.runMs());
            if (elapsedMs === Infinity || allows(elapsedMs) > allows(review.elapsedMs))
                wake(review);
            review.elapsedMs = elapsedMs;
        },

        /** Takes on the events that an earlier launch left, and retries any that failed. */
        recover: async () => {
            for (const { id, detectedAt } of await stored.range()) {
                if (!reviews.has(id))
                    reviews.set(id, { id, detectedAt, elapsedMs: Infinity });
                wake(reviews.get(id));
            }
        },

        /** Resolves when there is nothing more to do for now. */
        idle: () => working,

        stop: () => {
            unsubscribes.forEach((unsubscribe) => unsubscribe());
            reviews.forEach(({ timer }) => clearTimeout(timer));
        }
    };
};
