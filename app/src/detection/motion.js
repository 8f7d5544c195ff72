import { FRAME } from "../config.js";
import { MOTION } from "./tuning.js";

/** Finds movement. `push` takes `{ atMs, pixels, width, height }`. */
export const createMotionDetector = (initial) => {
    let settings = initial;
    let previous = null;
    let run = 0;

    return {
        push(frame) {
            const { pixels, width, height } = frame;
            const upright = height > width;
            const ready = previous?.width === width;
            const ignored = settings.ignoredCells[upright ? "upright" : "sideways"];
            const columns = width / FRAME.cellSize;
            const moved = new Set();
            let changed = 0;
            for (let i = 0; ready && i < pixels.length; i++) {
                if (Math.abs(pixels[i] - previous.pixels[i]) <= MOTION.step) continue;
                const cell =
                    Math.floor(i / width / FRAME.cellSize) * columns +
                    Math.floor((i % width) / FRAME.cellSize);
                if (ignored.includes(cell)) continue;
                changed++;
                moved.add(cell);
            }
            previous = frame;
            const motionScore = changed / pixels.length;
            const level = motionScore / MOTION.share[settings.sensitivity];
            run = level > 1 ? run + 1 : 0;
            const fired = run >= MOTION.framesInRow;
            const movedCells = [...moved];
            return {
                ready,
                fired,
                motionScore,
                level,
                view: "clear",
                movedCells,
                upright
            };
        },
        configure(next) {
            settings = next;
        }
    };
};
