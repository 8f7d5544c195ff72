import { CAPTURE, SCREEN_LIGHT } from "../config.js";

const { shortestMs, settleMs } = SCREEN_LIGHT;

/**
 * Lights a dark room with the screen, through `onLight(isOn)`, and remembers when, because the
 * frames of that time may be read seconds later.
 */
export const createScreenLight = ({ now, onLight }) => {
    let onAtMs = Infinity;
    let offAtMs = Infinity;
    let hasLitFrame = false;
    let timer = null;
    let isStopped = false;

    const turnOff = () => {
        if (timer === null) return;
        clearTimeout(timer);
        timer = null;
        offAtMs = now();
        onLight(false);
    };

    return {
        /** Turns it off for good. */
        stop: () => {
            isStopped = true;
            turnOff();
        },

        /** Shines until the clip of an event at `t0` ends. */
        shineFor: (t0) => {
            if (isStopped) return;
            clearTimeout(timer);
            [onAtMs, offAtMs, hasLitFrame] = [now(), Infinity, false];
            timer = setTimeout(
                turnOff,
                Math.max(shortestMs, t0 + CAPTURE.postRollMs - onAtMs)
            );
            onLight(true);
        },

        /**
         * Gives a frame its `screenLight`, "changing" or "on", if it was taken by this light, and
         * `isFirstLit` if it is the first with the light steady.
         */
        mark: (frame) => {
            const { atMs } = frame;
            if (atMs < onAtMs || atMs > offAtMs + settleMs) return frame;
            if (atMs < onAtMs + settleMs || atMs >= offAtMs)
                return { ...frame, screenLight: "changing" };
            const isFirstLit = !hasLitFrame;
            hasLitFrame = true;
            return { ...frame, screenLight: "on", isFirstLit };
        }
    };
};
