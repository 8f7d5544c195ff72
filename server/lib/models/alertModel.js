import { RETENTION_MS } from "../contract.js";
import { ApiError } from "../errors.js";
import { ALERTS } from "../limits.js";
import { toIso } from "../time.js";
import { describeNotice } from "../wording.js";
import { openAlertChannel } from "./alertChannel.js";

// On ntfy's scale, where 3 is the usual and 5 the most urgent.
const USUAL_PRIORITY = 3;
const PRIORITIES = {
    person: 5,
    deleted: 5,
    subLeft: 5,
    mainRemoved: 5,
    unlockFailed: 5,
    offline: 4,
    trouble: 4,
    sendingOff: 4,
    pinReset: 4
};

const clock = new Intl.DateTimeFormat("en-GB", {
    dateStyle: "medium",
    timeStyle: "long"
});

/** Alerts that wait in the database until the owner's receiver has taken them. */
export const alertModel = ({ db, now, config: { notify } }) => {
    const channel = notify && openAlertChannel(notify);
    let lastFailure = null;

    const deliver = async ({ title, body, priority, at }) => {
        try {
            await channel.send({
                title,
                priority,
                text: `${body}\n${clock.format(at)}`.trim()
            });
            lastFailure = null;
        } catch (error) {
            if (error.message !== lastFailure?.message)
                console.error(`An alert was not sent. ${error.message}`);
            lastFailure = { message: error.message, at: toIso(now()) };
            throw new ApiError("alertFailed", error.message);
        }
    };

    const hurryWaiting = () =>
        db.run("UPDATE alerts SET dueAt = 0 WHERE dueAt > 0 AND failures > 0");

    const attempt = async (alert) => {
        const wasFailing = lastFailure !== null;
        const isSent = await deliver(alert).then(
            () => true,
            () => false
        );
        const waitMs = Math.min(
            ALERTS.firstRetryMs * 2 ** alert.failures,
            ALERTS.longestRetryMs
        );
        db.run(
            "UPDATE alerts SET dueAt = ?, failures = ? WHERE seq = ?",
            isSent ? null : now() + waitMs,
            alert.failures + Number(!isSent),
            alert.seq
        );
        if (isSent && wasFailing) hurryWaiting();
    };

    return {
        /** Queues `{ type, title, body, at }`, if the owner has named a receiver. */
        add: (accountId, { type, title, body, at }) =>
            channel &&
            db.run(
                "INSERT INTO alerts (accountId, type, title, body, priority, at, dueAt) VALUES (?, ?, ?, ?, ?, ?, 0)",
                [accountId, type, title, body, PRIORITIES[type] ?? USUAL_PRIORITY, at]
            ),

        countSince: (accountId, type, since) =>
            db.get(
                "SELECT count(*) AS count FROM alerts WHERE accountId = ? AND type = ? AND at >= ?",
                accountId,
                type,
                since
            ).count,

        /** Sends the next alert that is due, the most urgent first. Resolves to whether there was one. */
        sendNext: async () => {
            // A wait longer than the longest means that the clock was set back.
            const alert =
                channel &&
                db.get(
                    `SELECT * FROM alerts WHERE dueAt IS NOT NULL AND (dueAt <= ? OR dueAt > ?)
                     ORDER BY priority = 5 DESC, seq LIMIT 1`,
                    now(),
                    now() + ALERTS.longestRetryMs
                );
            if (alert) await attempt(alert);
            return Boolean(alert);
        },

        sendTest: async () => {
            if (!channel)
                throw new ApiError(
                    "alertsNotSet",
                    "No alerts are set up. Put NOTIFY_URL in the server's .env, then restart it."
                );
            await deliver({
                ...describeNotice({ type: "test" }),
                priority: USUAL_PRIORITY,
                at: now()
            });
            hurryWaiting();
        },

        status: (accountId) => ({
            channel: channel?.kind ?? null,
            lastFailure,
            waiting: db.get(
                "SELECT count(*) AS count FROM alerts WHERE dueAt IS NOT NULL AND accountId = ?",
                accountId
            ).count
        }),

        purge: (at) => db.deleteSome("alerts", "at", at - RETENTION_MS)
    };
};
