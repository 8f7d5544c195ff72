/**
 * What an event shows: its later photos, cover and label. Until that is settled, the event's
 * `review` holds its `shots`: the three photos and the other pictures worth keeping, each
 * `{ index, offsetMs, weight, blocks, upright, isDim }`. A shot also has a `photo` unless it is
 * one of the three, `isLit` if it was taken for the screen's light, and the model's `finding`
 * once it has one. The functions here return the fields of the event that change.
 */
import { LATER_PHOTOS } from "home-camera-server/contract";

import { CAPTURE, REVIEW } from "../config.js";

/** The fields of an event that has no shot yet. */
export const UNREVIEWED = {
    label: null,
    checked: false,
    cover: null,
    laterPhotos: [],
    revision: 0,
    review: { shots: [], runs: 0, nextIndex: LATER_PHOTOS.indexes.min }
};

const personScoreOf = ({ finding }) => (finding?.label === "person" ? finding.score : 0);

const bestFirst = (a, b) =>
    personScoreOf(b) - personScoreOf(a) ||
    a.isDim - b.isDim ||
    b.weight - a.weight ||
    a.index - b.index;

/** The shots that the model has yet to look at, the most promising first. */
export const waitingShots = (shots) =>
    shots.filter(({ finding, blocks }) => !finding && blocks.length > 0).sort(bestFirst);

const laterShotsOf = (shots) => {
    const three = shots.filter(({ photo }) => !photo);
    const personScore = Math.max(0, ...three.map(personScoreOf));
    const addsToThree = (shot) =>
        shot.offsetMs > CAPTURE.postRollMs ||
        personScoreOf(shot) > personScore ||
        (shot.isLit && three.every(({ isDim }) => isDim));
    return shots
        .filter((shot) => shot.photo && addsToThree(shot))
        .sort(bestFirst)
        .slice(0, LATER_PHOTOS.most);
};

/** Adds a new `revision` to the fields if they change anything that the main phone is shown. */
const revised = (event, fields) => {
    const shown = ({ label, checked, cover, laterPhotos }) =>
        [label, checked, cover, laterPhotos.map(({ index }) => index)].join(" ");
    const isSame = shown({ ...event, ...fields }) === shown(event);
    return { ...fields, revision: event.revision + (isSame ? 0 : 1) };
};

const withReview = (event, review) => {
    const { shots } = review;
    const later = laterShotsOf(shots);
    const waiting = waitingShots(shots.filter(({ photo }) => photo)).slice(
        0,
        REVIEW.mostWaiting
    );
    const shown = shots.filter((shot) => !shot.photo || later.includes(shot));
    const labels = [event.label, ...shots.map(({ finding }) => finding?.label)];
    const label = ["person", "pet"].find((each) => labels.includes(each)) ?? null;
    // A photo that is sent gets its `cloudAssetId` in `laterPhotos`, not in its shot.
    const photoOf = ({ index, photo }) =>
        event.laterPhotos.find((each) => each.index === index) ?? photo;

    return revised(event, {
        label,
        checked: label === "person",
        cover: shown.sort(bestFirst)[0]?.index ?? null,
        laterPhotos: later.sort((a, b) => a.offsetMs - b.offsetMs).map(photoOf),
        review: { ...review, shots: [...new Set([...shown, ...waiting])] }
    });
};

/** Adds a shot, unless its index is taken or the review is over. Shots it displaces are dropped. */
export const withShot = (event, shot) => {
    if (!event.review || event.review.shots.some(({ index }) => index === shot.index))
        return {};
    const { shots, runs, nextIndex } = event.review;
    return withReview(event, {
        ...event.review,
        shots: [...shots, shot],
        runs: runs + (shot.finding ? 1 : 0),
        nextIndex: Math.max(nextIndex, shot.index + 1)
    });
};

/** Notes what the model found in a shot. */
export const withFinding = (event, index, finding) =>
    withReview(event, {
        ...event.review,
        shots: event.review.shots.map((shot) =>
            shot.index === index ? { ...shot, finding } : shot
        ),
        runs: event.review.runs + 1,
        hasUnreadable: event.review.hasUnreadable || Boolean(finding.isUnreadable)
    });

/**
 * Ends the review. An event that is too dark, or has a damaged shot, stays unchecked. While space
 * is short, one that surely shows nobody gives up its clip.
 */
export const withReviewEnded = (event) => {
    const { shots, hasUnreadable, clipNeedsPerson } = event.review;
    const couldSee = !hasUnreadable && shots.some(({ isDim }) => !isDim);
    const isPerson = event.label === "person";
    return revised(event, {
        checked: isPerson || couldSee,
        review: null,
        ...(clipNeedsPerson &&
            couldSee &&
            !isPerson && { clip: null, clipStatus: "noSpace" })
    });
};

/** How many times the model may have run for an event by `elapsedMs` into its cooldown. */
export const runsAllowed = (elapsedMs, runMs = 0) => {
    const { firstRuns, mostRuns, runTimeMs } = REVIEW;
    const most = Math.max(firstRuns, Math.min(mostRuns, runTimeMs / runMs));
    return Math.floor(
        firstRuns + (most - firstRuns) * Math.min(1, elapsedMs / CAPTURE.cooldownMs)
    );
};
