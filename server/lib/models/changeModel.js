import { RETENTION_MS } from "../contract.js";
import { PAGE, TOMBSTONE_LIFETIME_MS } from "../limits.js";

/** The place of the newest change, of any account. */
export const lastChange = (db) => db.get("SELECT seq FROM sqlite_sequence")?.seq ?? 0;

/**
 * The log that phones poll. Kinds are "mode", "notice", "command", "newEvent", "event" and
 * "deleted", which is also the tombstone. Logging a thing again moves it to the end.
 * One sequence serves all accounts, so a cursor stays good when a phone is paired.
 */
export const changeModel = ({ db, now }) => ({
    log: (accountId, kind, id, data) =>
        db.run(
            "REPLACE INTO changes VALUES (NULL, ?, ?, ?, ?, ?)",
            accountId,
            kind,
            id,
            data ? JSON.stringify(data) : null,
            now() + (kind === "deleted" ? TOMBSTONE_LIFETIME_MS : RETENTION_MS)
        ),

    since: (accountId, cursor) => {
        const head = lastChange(db);
        const rows = db.all(
            "SELECT * FROM changes WHERE accountId = ? AND seq > ? ORDER BY seq LIMIT ?",
            accountId,
            cursor ?? head,
            PAGE.changes
        );
        const more = rows.length === PAGE.changes;
        return { rows, more, cursor: String(more ? rows.at(-1).seq : head) };
    },

    has: (accountId, kind, id) =>
        db.get(
            "SELECT 1 FROM changes WHERE accountId = ? AND kind = ? AND id = ?",
            accountId,
            kind,
            id
        ) !== undefined,

    tombstones: (accountId) =>
        db
            .all(
                "SELECT id FROM changes WHERE accountId = ? AND kind = 'deleted'",
                accountId
            )
            .map(({ id }) => id),

    clear: (accountId) => db.run("DELETE FROM changes WHERE accountId = ?", accountId),

    purge: (at) => db.deleteSome("changes", "expiresAt", at)
});
