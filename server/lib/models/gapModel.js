import { RETENTION_MS } from "../contract.js";
import { PAGE } from "../limits.js";
import { toIso } from "../time.js";

/** The stretches in which an armed sub phone was not watching, as it reported them afterwards. */
export const gapModel = ({ db }) => ({
    add: (accountId, { id, from, until, reason }) =>
        db.run(
            "REPLACE INTO gaps VALUES (?, ?, ?, ?, ?)",
            accountId,
            id,
            from,
            until,
            reason
        ),

    list: (accountId) =>
        db
            .all(
                "SELECT * FROM gaps WHERE accountId = ? ORDER BY fromAt DESC LIMIT ?",
                accountId,
                PAGE.gaps
            )
            .map(({ id, fromAt, untilAt, reason }) => ({
                id,
                from: toIso(fromAt),
                until: toIso(untilAt),
                reason
            })),

    purge: (at) => db.deleteSome("gaps", "untilAt", at - RETENTION_MS)
});
