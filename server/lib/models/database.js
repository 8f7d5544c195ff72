import Database from "better-sqlite3";

import { StartError } from "../errors.js";
import { MIGRATIONS } from "./migrations.js";

/**
 * Opens SQLite and brings it to the current format. Calls are synchronous, so no other
 * request can slip between a check and its write.
 */
export const openDatabase = (path) => {
    const sqlite = new Database(path);
    const version = sqlite.pragma("user_version", { simple: true });
    if (version > MIGRATIONS.length) {
        sqlite.close();
        throw new StartError(`${path} was written by a newer release of this server.`);
    }
    sqlite.pragma("journal_mode = WAL");
    // An acknowledged write must outlive a power cut, and a deleted row must be gone.
    sqlite.pragma("synchronous = FULL");
    sqlite.pragma("secure_delete = ON");

    const transact = sqlite.transaction((work) => work());
    transact(() => {
        MIGRATIONS.slice(version).forEach((step) => sqlite.exec(step));
        sqlite.pragma(`user_version = ${MIGRATIONS.length}`);
    });

    const statements = new Map();
    const prepared = (sql) =>
        statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql);

    return {
        get: (sql, ...values) => prepared(sql).get(...values),
        all: (sql, ...values) => prepared(sql).all(...values),
        run: (sql, ...values) => prepared(sql).run(...values),
        transact,
        close: () => sqlite.close()
    };
};
