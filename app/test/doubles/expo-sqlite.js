// Real SQLite, in the file where expo-sqlite keeps it: Documents/SQLite/NAME.
import { mkdirSync } from "node:fs";

import Sqlite from "better-sqlite3";

import {
    announce,
    containerPath,
    nativeCallAsync,
    ownProcess,
    system
} from "../support/phone/system.js";

const PAGE_BYTES = 4096;

const bound = (params) =>
    params.flat().map((value) => (typeof value === "boolean" ? Number(value) : value));

// Rows and errors come from outside Jest's sandbox, where they are no Object and no Error.
const inSandbox = (work) => {
    try {
        return work();
    } catch (error) {
        throw new Error(`Error code ${error.code}: ${error.message}`);
    }
};

export const openDatabaseAsync = (name) =>
    nativeCallAsync("sqlite.open", name, () => {
        mkdirSync(containerPath("Documents/SQLite"), { recursive: true });
        const db = new Sqlite(containerPath("Documents/SQLite", name));
        // A killed process loses no committed write, so tests need not wait for the disk.
        db.pragma("synchronous = OFF");
        ownProcess.onExit.add(() => db.close());

        const statements = new Map();
        const prepared = (sql) =>
            statements.get(sql) ?? statements.set(sql, db.prepare(sql)).get(sql);
        const rows = (sql, params) =>
            nativeCallAsync("sqlite.read", { sql, params: params.flat() }, () => {
                const found = inSandbox(() => prepared(sql).all(bound(params)));
                announce("storage.listed", found.length);
                return Array.from(found, (row) => ({ ...row }));
            });

        const execAsync = (sql) =>
            nativeCallAsync("sqlite.exec", { sql }, () => {
                inSandbox(() => db.exec(sql));
            });

        return {
            execAsync,
            withTransactionAsync: async (task) => {
                try {
                    await execAsync("BEGIN");
                    await task();
                    await execAsync("COMMIT");
                } catch (error) {
                    await execAsync("ROLLBACK");
                    throw error;
                }
            },
            runAsync: (sql, ...params) =>
                nativeCallAsync("sqlite.write", { sql, params: params.flat() }, () => {
                    if (system.freeBytes < PAGE_BYTES && !sql.startsWith("DELETE")) {
                        throw new Error("Error code 13: database or disk is full");
                    }
                    // The row's page and those of its two indexes.
                    system.bytesWritten.other += 3 * PAGE_BYTES;
                    const result = inSandbox(() => prepared(sql).run(bound(params)));
                    return {
                        changes: result.changes,
                        lastInsertRowId: result.lastInsertRowid
                    };
                }),
            getAllAsync: (sql, ...params) => rows(sql, params),
            getFirstAsync: async (sql, ...params) => (await rows(sql, params))[0] ?? null
        };
    });
