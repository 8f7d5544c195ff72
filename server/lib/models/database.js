import Database from "better-sqlite3";

import { StartError, isDiskFull } from "../errors.js";
import { PURGE_BATCH } from "../limits.js";
import { MIGRATIONS } from "./migrations.js";

/**
 * Opens SQLite and brings it to the current format. Calls are synchronous, so no other
 * request can slip between a check and its write. On a full disk, a call is tried again for as
 * long as `makeRoom()` returns true.
 */
export const openDatabase = (path, makeRoom = () => false) => {
    const sqlite = new Database(path);

    const withRoom = (work) => {
        // SQLite may have undone the enclosing transaction, so only all of it can be tried again.
        if (sqlite.inTransaction) return work();
        for (;;) {
            try {
                return work();
            } catch (error) {
                if (!isDiskFull(error) || !makeRoom()) throw error;
            }
        }
    };

    const version = withRoom(() => sqlite.pragma("user_version", { simple: true }));
    if (version > MIGRATIONS.length) {
        sqlite.close();
        throw new StartError(`${path} was written by a newer release of this server.`);
    }
    sqlite.pragma("journal_mode = WAL");
    // An acknowledged write must outlive a power cut, and a deleted row must be gone.
    sqlite.pragma("synchronous = FULL");
    sqlite.pragma("secure_delete = ON");

    // A short log is reused in place, and so needs no new room on the disk.
    sqlite.pragma("wal_autocheckpoint = 200");

    const transaction = sqlite.transaction((work) => work());
    const transact = (work) => withRoom(() => transaction(work));
    MIGRATIONS.slice(version).forEach((step, index) =>
        transact(() => {
            sqlite.exec(step);
            sqlite.pragma(`user_version = ${version + index + 1}`);
        })
    );

    const statements = new Map();
    const prepared = (sql) =>
        statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql);

    const run = (sql, ...values) => withRoom(() => prepared(sql).run(...values));

    return {
        get: (sql, ...values) => prepared(sql).get(...values),
        all: (sql, ...values) => prepared(sql).all(...values),
        run,
        /** Deletes a batch of the rows whose `column` is at most `most`. Returns whether more may be left. */
        deleteSome: (table, column, most) =>
            run(
                `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} WHERE ${column} <= ? LIMIT ?)`,
                most,
                PURGE_BATCH
            ).changes === PURGE_BATCH,
        transact,
        close: () => sqlite.close()
    };
};
