import { CAPTURE, REVIEW } from "../config.js";
import { boxAround } from "../detection/blocks.js";
import { findMover } from "../detection/figures.js";

/**
 * Shows the model movement that has raised no event, one moment at a time and in memory only.
 * It calls `onSuspect(moment, picture)` if there is a person, with `{ jpeg, finding }`, and with
 * no picture if the model could not tell while a tentative trigger held. `handOver(moment)` says
 * whether an event has taken the moment since, and `readStill(footage)` gives its JPEG.
 */
export const createProbe = ({ ring, model, readStill, handOver, onSuspect }) => {
    // The moment being looked at, and the weightiest of those offered since.
    let current = null;
    let waiting = null;
    let nextAtMs = -Infinity;
    let tentativeAtMs = -Infinity;
    let looking = null;

    const isTentative = ({ atMs }) => tentativeAtMs >= atMs - REVIEW.tentativeSpanMs;

    const conclude = (moment, picture) => {
        const isPerson = picture?.finding.label === "person";
        if (isPerson || (!picture && isTentative(moment))) onSuspect(moment, picture);
    };

    const examine = async (moment, footage) => {
        const jpeg = footage && (await readStill(footage));
        const figures = jpeg && (await model.find(jpeg, boxAround(moment)));
        return figures && { jpeg, finding: findMover(figures, moment) };
    };

    const look = async (moment, footage) => {
        const picture = await examine(moment, footage).catch(() => null);
        if (current !== moment) return;
        conclude(moment, picture);
        current = null;
    };

    /** Starts on the waiting moment, if it is time. `atMs` is that of the newest frame. */
    const advance = (atMs) => {
        if (waiting && handOver(waiting)) waiting = null;
        if (!waiting || current || atMs < nextAtMs) return;
        const moment = (current = waiting);
        waiting = null;
        nextAtMs = atMs + REVIEW.probeEveryMs;
        ring.whenRecorded(moment.atMs, (footage) => {
            if (current === moment) looking = look(moment, footage);
        });
    };

    return {
        advance,

        offer: (moment) => {
            const deservesLook =
                isTentative(moment) || moment.weight >= REVIEW.leastWeightAlone;
            if (deservesLook && !model.isDown() && !(waiting?.weight > moment.weight))
                waiting = moment;
        },

        /** Notes a tentative trigger. Returns whether it is the first after a pause. */
        noteTentative: (atMs) => {
            const isFirst = !isTentative({ atMs });
            tentativeAtMs = atMs;
            return isFirst;
        },

        /** From when the footage must be kept, for an event to have its whole pre-roll. */
        keepFromMs: () => ((current ?? waiting)?.atMs ?? Infinity) - CAPTURE.preRollMs,

        /** Resolves when the model has answered, if it has been asked. */
        idle: () => looking,

        /** Stops waiting for the model, as if it could not tell. */
        abandon: () => {
            const moments = [current, waiting].filter(Boolean);
            current = waiting = null;
            moments.forEach((moment) => conclude(moment, null));
        }
    };
};
