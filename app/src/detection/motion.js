import { MOTION } from "../config.js";
import { cellsHolding, createArea } from "./area.js";
import { createBasicRule } from "./basicRule.js";
import { blocksHolding } from "./blocks.js";
import { createNoveltyGauge } from "./novelty.js";
import { createRestlessAreas } from "./restlessAreas.js";
import { createSubtleRule } from "./subtleRule.js";
import { createViewJudge } from "./view.js";

const NOT_COMPARED = {
    score: 0,
    fired: false,
    firedAnywhere: false,
    isMove: false,
    level: 0,
    moved: []
};

/** The pixels of a real movement in this frame: none for noise, specks or a change of light. */
const movingPixels = (basic, subtle) => {
    const pixels = subtle.isMove ? subtle.moved : [];
    return basic.fired && basic.moved.length > pixels.length ? basic.moved : pixels;
};

/**
 * Finds movement and ignores lights. `push` takes a gray frame, `{ atMs, pixels, width, height }`,
 * with `screenLight` "changing" or "on" while the screen lights the room, and keeps its pixels
 * for two seconds. `configure` takes the same settings and keeps what has been learnt.
 *
 * In the reading that `push` returns:
 * - `fired` is true on every frame on which a rule holds;
 * - `tentative` is true if the subtle rule holds but only a person would make it an event,
 *   which is at low sensitivity and in `restlessBlocks`;
 * - `motionScore` is the basic rule's score, and `level` is 1 on the trigger line;
 * - `movement` is null, or the `blocks` that moved, with its `size` and `novel` part in pixels.
 */
export const createMotionDetector = (initialSettings) => {
    const viewOf = createViewJudge();
    let settings = initialSettings;
    let area = null;
    let last = null;
    let lastGapMs = 0;
    let rules = [];
    let countNovel = null;
    let restlessAreas = null;

    const judge = (frame) => {
        const gapMs = frame.width === last?.width ? frame.atMs - last.atMs : Infinity;
        // Someone can cross the room between sparse frames. One gap does not make them so.
        const isSparse = Math.min(gapMs, lastGapMs) > MOTION.sparseMs;
        lastGapMs = gapMs;
        if (gapMs <= MOTION.restartGapMs && frame.screenLight !== "changing") {
            const { sensitivity } = settings;
            const restless = restlessAreas.current().marks;
            return rules.map((rule) =>
                rule(frame, area, { sensitivity, isSparse, restless })
            );
        }
        rules = [createBasicRule(frame), createSubtleRule(frame)];
        countNovel = createNoveltyGauge(frame);
        return [NOT_COMPARED, NOT_COMPARED];
    };

    const measureMovement = (frame, pixels) => {
        const novel = countNovel(frame, pixels);
        const blocks = pixels.length > 0 ? blocksHolding(pixels, area) : [];
        restlessAreas.note(frame.atMs, blocks);
        return pixels.length > 0 ? { blocks, size: pixels.length, novel } : null;
    };

    return {
        push(frame) {
            if (frame.width !== area?.width)
                area = createArea(frame, settings.ignoredCells);
            if (frame.width !== last?.width)
                restlessAreas = createRestlessAreas(area.upright);
            const [basic, subtle] = judge(frame);
            const isLow = settings.sensitivity === "low";
            const fired = basic.fired || (subtle.fired && !isLow);
            const ready = last !== null;
            last = frame;
            return {
                ready,
                fired,
                tentative: subtle.firedAnywhere && !fired,
                motionScore: basic.score,
                level: isLow ? basic.level : Math.max(basic.level, subtle.level),
                ...viewOf(frame),
                movement: measureMovement(frame, movingPixels(basic, subtle)),
                movedCells: cellsHolding([basic.moved, subtle.moved], area),
                restlessBlocks: restlessAreas.current().blocks,
                upright: area.upright
            };
        },
        configure(nextSettings) {
            settings = nextSettings;
            area = null;
        }
    };
};
