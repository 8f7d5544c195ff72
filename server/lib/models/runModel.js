import { randomUUID } from "node:crypto";

import { RUNS_REMEMBERED } from "../limits.js";
import { lastChange } from "./changeModel.js";

/**
 * The starts of the server. A phone names the run that it last heard from, and a database that
 * has forgotten that run, or its later changes, was restored from a backup.
 */
export const runModel = ({ db }) => {
    const id = randomUUID();
    const startCursor = lastChange(db);

    return {
        id,
        startCursor,

        begin: () => {
            const { lastInsertRowid } = db.run(
                "INSERT INTO runs VALUES (NULL, ?, ?)",
                id,
                startCursor
            );
            db.deleteSome("runs", "seq", lastInsertRowid - RUNS_REMEMBERED);
        },

        /** Has every phone treat the data as restored. */
        forgetEarlier: () => db.run("DELETE FROM runs WHERE id != ?", id),

        /** Whether some of what a phone heard in `runId`, up to `cursor`, has been lost. */
        hasLost: (runId, cursor) => {
            if (!runId || runId === id) return false;
            const next = db.get(
                "SELECT lastChange FROM runs WHERE seq > (SELECT seq FROM runs WHERE id = ?) ORDER BY seq",
                runId
            );
            return !next || next.lastChange < cursor;
        }
    };
};
