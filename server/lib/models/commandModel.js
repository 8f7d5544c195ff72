import { COMMAND_LIFETIME_MS, RETENTION_MS } from "../contract.js";
import { PAGE } from "../limits.js";
import { toIso } from "../time.js";

const toCommand = ({ accountId, issuedAt, expiresAt, ...fields }) => ({
    ...fields,
    issuedAt: toIso(issuedAt),
    expiresAt: toIso(expiresAt)
});

/** What the main phone asks of the sub phone. Order and expiry go by the server's clock. */
export const commandModel = ({ db, now }, { changes }) => {
    const one = (sql, ...values) => {
        const row = db.get(sql, ...values);
        return row ? toCommand(row) : null;
    };

    /** Closes each pending command that passes `test`, which sees the stored row. */
    const close = (accountId, test, { status, failure = null, detail = null }) => {
        const sql = "SELECT * FROM commands WHERE accountId = ? AND status = 'pending'";
        for (const { seq, id } of db.all(sql, accountId).filter(test)) {
            db.run(
                "UPDATE commands SET status = ?, failure = ?, detail = ? WHERE seq = ?",
                status,
                failure,
                detail,
                seq
            );
            changes.log(accountId, "command", id);
        }
    };

    const fail = (accountId, failure, test) =>
        close(accountId, test, { status: "failed", failure });

    return {
        close,

        fail,

        expire: (accountId) =>
            fail(accountId, "expired", ({ expiresAt }) => expiresAt <= now()),

        add: (accountId, { id, type, eventId = null, changedBy }) => {
            const issuedAt = now();
            db.run(
                `INSERT INTO commands
                    (accountId, id, type, eventId, changedBy, issuedAt, expiresAt, status)
                 VALUES (?, ?, ?, ?, ?, ?, ?, 'pending')`,
                [accountId, id, type, eventId, changedBy],
                [issuedAt, issuedAt + COMMAND_LIFETIME_MS]
            );
            changes.log(accountId, "command", id);
        },

        find: (accountId, id) =>
            one("SELECT * FROM commands WHERE accountId = ? AND id = ?", accountId, id),

        videoRequest: (accountId, eventId) =>
            one(
                `SELECT * FROM commands WHERE accountId = ? AND eventId = ?
                 ORDER BY seq DESC LIMIT 1`,
                accountId,
                eventId
            ),

        list: (accountId, status = null) =>
            db
                .all(
                    `SELECT * FROM commands
                     WHERE accountId = ? AND status = coalesce(?, status)
                     ORDER BY seq DESC LIMIT ?`,
                    accountId,
                    status,
                    PAGE.commands
                )
                .reverse()
                .map(toCommand),

        purge: (at) => db.deleteSome("commands", "issuedAt", at - RETENTION_MS)
    };
};
