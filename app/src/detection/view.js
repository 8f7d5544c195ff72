import { MOTION } from "../config.js";

/** Both the spacing of the pixels read and the reach of the detail measured. */
const STRIDE = 3;

const judge = ({ pixels, width, height }) => {
    const { leastShare, litAbove, detailStep, detailPart, dimBelow } = MOTION.view;
    const down = STRIDE * width;
    let read = 0;
    let total = 0;
    let lit = 0;
    let detailed = 0;
    for (let y = STRIDE; y < height - STRIDE; y += STRIDE) {
        for (
            let i = y * width + STRIDE, end = (y + 1) * width - STRIDE;
            i < end;
            i += STRIDE
        ) {
            const gray = pixels[i];
            // Light through a cloth or a finger is a smooth slope, which this cancels.
            const around =
                pixels[i - STRIDE] +
                pixels[i + STRIDE] +
                pixels[i - down] +
                pixels[i + down];
            const detail = gray - around / 4;
            const least = detailStep + detailPart * gray;
            read++;
            total += gray;
            if (gray > litAbove) lit++;
            if (detail > least || detail < -least) detailed++;
        }
    }
    const isDim = total < dimBelow * read;
    if (lit < leastShare * read) return { seen: "dark", isDim: true };
    return { seen: detailed < leastShare * read ? "covered" : "clear", isDim };
};

/**
 * Returns a function that gives a frame's `{ view, isDim }`. The view is "clear", "dark" or
 * "covered", where a cover that lets no light through is "dark". It changes only once it has been
 * wrong for a while, and never by the screen's own light. `isDim` is of this frame alone.
 */
export const createViewJudge = () => {
    let view = "clear";
    let wrongSinceMs = null;

    return (frame) => {
        const { seen, isDim } = judge(frame);
        if (frame.screenLight) return { view, isDim };
        wrongSinceMs = seen === view ? null : (wrongSinceMs ?? frame.atMs);
        if (wrongSinceMs !== null && frame.atMs - wrongSinceMs >= MOTION.view.holdMs) {
            view = seen;
            wrongSinceMs = null;
        }
        return { view, isDim };
    };
};
