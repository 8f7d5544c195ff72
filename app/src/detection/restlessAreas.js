import { MOTION } from "../config.js";
import { BLOCK_COUNT, withNeighbours } from "./blocks.js";

const { slotMs, slots, learnMs, forgetMs } = MOTION.restless;

const NONE = { blocks: [], marks: null };

/**
 * Learns where something keeps moving, such as a curtain, and forgets it once it stops.
 * `current()` gives the restless `blocks`, with `marks` holding 1 for each, or null if none.
 */
export const createRestlessAreas = (upright) => {
    // For each block that has moved lately: `{ firstAtMs, lastAtMs, slotCount }`.
    const histories = new Map();
    let areas = NONE;
    let slot = null;

    const rebuild = (atMs) => {
        const learnt = [];
        histories.forEach(({ firstAtMs, lastAtMs, slotCount }, block) => {
            if (atMs - lastAtMs > forgetMs) histories.delete(block);
            else if (slotCount >= slots && lastAtMs - firstAtMs >= learnMs)
                learnt.push(block);
        });
        if (learnt.length === 0) return NONE;
        const marks = withNeighbours(learnt, upright);
        const all = Array.from({ length: BLOCK_COUNT }, (_, block) => block);
        return { blocks: all.filter((block) => marks[block]), marks };
    };

    return {
        current: () => areas,

        /** Notes the blocks that moved in a frame. Call it for every frame. */
        note: (atMs, movedBlocks) => {
            const slotNow = Math.floor(atMs / slotMs);
            if (slotNow !== slot) areas = rebuild(atMs);
            slot = slotNow;
            for (const block of movedBlocks) {
                const history = histories.get(block);
                if (!history) {
                    histories.set(block, {
                        firstAtMs: atMs,
                        lastAtMs: atMs,
                        slotCount: 1
                    });
                    continue;
                }
                if (Math.floor(history.lastAtMs / slotMs) !== slot) history.slotCount++;
                history.lastAtMs = atMs;
            }
        }
    };
};
