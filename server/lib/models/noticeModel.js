import { randomUUID } from "node:crypto";

import { ALERTS, DAY_MS } from "../limits.js";
import { toIso } from "../time.js";
import { describeMode, describeNotice } from "../wording.js";

/** An idle phone that goes silent, or comes back, is no reason to disturb the owner. */
const isIdleComingOrGoing = ({ state, previousState, changedBy }) =>
    state === "offline"
        ? previousState === "idle"
        : state === "idle" && previousState === "offline" && !changedBy;

/** Tells the owner of things: in the log that the main phone polls, and by an alert. */
export const noticeModel = ({ db, now }, { changes, alerts }) => {
    const alert = (accountId, { at, ...notice }) =>
        alerts.add(accountId, { ...describeNotice(notice), type: notice.type, at });

    /** Whether no other event lies within the quiet spell of this one, on either side. */
    const followsQuiet = (accountId, { id, detectedAt }, armedAt) => {
        const told = alerts.countSince(
            accountId,
            "detection",
            Math.max(armedAt, detectedAt - DAY_MS)
        );
        const quietMs = ALERTS.quietMs * 2 ** told;
        return !db.get(
            "SELECT 1 FROM events WHERE accountId = ? AND id != ? AND detectedAt BETWEEN ? AND ?",
            [accountId, id, Math.max(armedAt, detectedAt - quietMs), detectedAt + quietMs]
        );
    };

    return {
        /** Raises a notice of wording.js. One with an `id` is raised only once. */
        raise: (accountId, { id = randomUUID(), at = now(), ...notice }) => {
            if (changes.has(accountId, "notice", id)) return;
            changes.log(accountId, "notice", id, { ...notice, at: toIso(at) });
            alert(accountId, { ...notice, at });
        },

        raiseMode: (accountId, mode) => {
            changes.log(accountId, "mode", randomUUID(), {
                ...mode,
                changedAt: toIso(mode.changedAt)
            });
            if (isIdleComingOrGoing(mode)) return;
            const type = mode.state === "offline" ? "offline" : "mode";
            alerts.add(accountId, { ...describeMode(mode), type, at: mode.changedAt });
        },

        /** Alerts of a new event with no known person, if it ends a quiet spell since `armedAt`. */
        alertOfDetection: (accountId, event, armedAt) => {
            if (followsQuiet(accountId, event, Math.min(armedAt, event.detectedAt))) {
                alert(accountId, {
                    type: "detection",
                    trigger: event.trigger,
                    at: event.detectedAt
                });
            }
        }
    };
};
