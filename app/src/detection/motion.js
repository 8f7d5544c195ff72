import { MOTION } from "../config.js";
import { cellsHolding, createArea } from "./area.js";
import { createBasicRule } from "./basicRule.js";
import { createSubtleRule } from "./subtleRule.js";
import { createViewJudge } from "./view.js";

const NOT_COMPARED = { score: 0, fired: false, level: 0, moved: [] };

/**
 * Finds people and ignores lights. `push` takes a gray frame, `{ atMs, pixels, width,
 * height }`, and keeps its pixels for two seconds. In its result `fired` is true on every
 * frame on which a rule holds, `motionScore` is the basic rule's score, and `level` is 1 on
 * the trigger line. `configure` takes the same settings and keeps what has been learnt.
 */
export const createMotionDetector = (initialSettings) => {
    const viewOf = createViewJudge();
    let settings = initialSettings;
    let area = null;
    let last = null;
    let lastGapMs = 0;
    let rules = [];

    const judge = (frame) => {
        const gapMs = frame.width === last?.width ? frame.atMs - last.atMs : Infinity;
        // Someone can cross the room between sparse frames. One gap does not make them so.
        const isSparse = Math.min(gapMs, lastGapMs) > MOTION.sparseMs;
        lastGapMs = gapMs;
        if (gapMs <= MOTION.restartGapMs) {
            const { sensitivity } = settings;
            return rules.map((rule) => rule(frame, area, { sensitivity, isSparse }));
        }
        rules = [createBasicRule(frame), createSubtleRule(frame)];
        return [NOT_COMPARED, NOT_COMPARED];
    };

    return {
        push(frame) {
            if (frame.width !== area?.width)
                area = createArea(frame, settings.ignoredCells);
            const [basic, subtle] = judge(frame);
            const ready = last !== null;
            last = frame;
            return {
                ready,
                fired: basic.fired || subtle.fired,
                motionScore: basic.score,
                level: Math.max(basic.level, subtle.level),
                view: viewOf(frame),
                movedCells: cellsHolding([basic.moved, subtle.moved], area),
                upright: area.upright
            };
        },
        configure(nextSettings) {
            settings = nextSettings;
            area = null;
        }
    };
};
