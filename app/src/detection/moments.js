import { MOMENTS } from "../config.js";
import { withNeighbours } from "./blocks.js";

const weightOf = (movement) =>
    movement ? Math.round(movement.novel + MOMENTS.usualPart * movement.size) : 0;

/** Whether a frame's movement adds enough to the `last` chosen one to be worth a picture. */
const isWorthPicturing = ({ atMs, movement, upright }, last) => {
    const leftPart = last ? 1 - (atMs - last.atMs) / MOMENTS.routineMs : 0;
    if (leftPart <= 0) return true;
    if (movement.novel < MOMENTS.leastNovel) return false;
    if (weightOf(movement) >= MOMENTS.gainNeeded * leftPart * last.weight) return true;
    const isNearLast = withNeighbours(last.blocks, upright);
    return movement.blocks.filter((block) => !isNearLast[block]).length > 1;
};

/**
 * Chooses, by the size and place of what moves, the moments that are worth a picture, and gives
 * each to `onMoment`. A moment is `{ atMs, weight, blocks, upright, isDim, motionScore }`, where
 * `blocks` are those that moved around that time.
 */
export const createMomentPicker = (onMoment) => {
    const history = [];
    let window = null;
    let last = null;

    const momentAt = (atMs) => {
        const near = history
            .filter((frame) => Math.abs(frame.atMs - atMs) <= MOMENTS.spanMs)
            .sort((a, b) => Math.abs(a.atMs - atMs) - Math.abs(b.atMs - atMs));
        if (near.length === 0) return null;
        const [{ movement, upright, isDim, motionScore }] = near;
        const blocks = near.flatMap((frame) =>
            frame.upright === upright ? (frame.movement?.blocks ?? []) : []
        );
        const weight = weightOf(movement);
        return {
            atMs,
            weight,
            blocks: [...new Set(blocks)],
            upright,
            isDim,
            motionScore
        };
    };

    const closeWindow = () => {
        const best = window?.best;
        window = null;
        if (!best || !isWorthPicturing(best, last)) return;
        last = momentAt(best.atMs);
        onMoment(last);
    };

    return {
        /** Takes each frame's reading from the motion detector. */
        push: (atMs, { movement, upright, isDim, motionScore }) => {
            const frame = { atMs, movement, upright, isDim, motionScore };
            history.push(frame);
            while (atMs - history[0].atMs > MOMENTS.historyMs) history.shift();
            if (window && atMs - window.startMs >= MOMENTS.windowMs) closeWindow();
            if (!movement) return;
            window ??= { startMs: atMs, best: frame };
            if (weightOf(movement) > weightOf(window.best.movement)) window.best = frame;
        },

        /** The time of the newest frame. */
        lastAtMs: () => history.at(-1)?.atMs ?? -Infinity,

        /** Chooses from the frames so far. The next movement is worth a picture whatever it is. */
        flush: () => {
            closeWindow();
            last = null;
        },

        /** The moment at any recent time, or null if no frame was read near it. */
        momentAt
    };
};
