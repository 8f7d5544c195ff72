import { openDB } from "idb";
import pTimeout from "p-timeout";

import { storageError } from "@/capture/storageErrors";
import { STORAGE } from "@/config";

const REWRITE_BATCH = 500;
// Reading every file of format 1 to measure it could take minutes. These are on the high side.
const ASSUMED_BYTES = { photo: 150_000, other: 2_000_000 };

// Step N takes the database from format N - 1 to N. A released step is never edited.
const MIGRATIONS = [
    (db) => {
        db.createObjectStore("records", { keyPath: ["collection", "id"] }).createIndex(
            "inOrder",
            ["collection", "sortKey"]
        );
        db.createObjectStore("files");
    },

    async (db, transaction) => {
        const records = transaction.objectStore("records");
        records.deleteIndex("inOrder");
        records.createIndex("inGroups", ["collection", "group", "sortKey"]);
        let rows = await records.getAll(null, REWRITE_BATCH);
        while (rows.length > 0) {
            await Promise.all(rows.map((row) => records.put({ ...row, group: "" })));
            const { collection, id } = rows.at(-1);
            rows = await records.getAll(
                IDBKeyRange.lowerBound([collection, id], true),
                REWRITE_BATCH
            );
        }

        const sizes = db.createObjectStore("sizes");
        for (const name of await transaction.objectStore("files").getAllKeys())
            sizes.put(
                name.endsWith(".jpg") ? ASSUMED_BYTES.photo : ASSUMED_BYTES.other,
                name
            );
    }
];

// Aborting leaves the old format whole, and rejects the opening.
const upgrade = async (db, oldVersion, newVersion, transaction) => {
    transaction.done.catch(() => {});
    try {
        for (const step of MIGRATIONS.slice(oldVersion)) await step(db, transaction);
    } catch {
        if (!transaction.error) transaction.abort();
    }
};

// What Safari throws once it has lost the connection, at times with no "close" event.
const CONNECTION_LOST = [
    "InvalidStateError",
    "UnknownError",
    "AbortError",
    "TimeoutError"
];

let opening;
let isUpgrading = false;

const forget = () => {
    opening = undefined;
};

const connect = () =>
    (opening ??= openDB("home-camera", MIGRATIONS.length, {
        upgrade: (...args) => {
            isUpgrading = true;
            return upgrade(...args);
        },
        terminated: forget
    }).finally(() => (isUpgrading = false)));

const runOnce = async (stores, mode, work) => {
    const connection = connect();
    let transaction;
    let isLate = false;
    const run = async () => {
        const db = await connection;
        if (isLate) return;
        transaction = db.transaction(stores, mode);
        const [result] = await Promise.all([
            (async () => work(transaction))(),
            transaction.done
        ]);
        return result;
    };
    const running = run();
    try {
        return await pTimeout(running, {
            milliseconds: STORAGE.timeoutMs,
            fallback: () =>
                isUpgrading
                    ? running
                    : Promise.reject(new DOMException("", "TimeoutError"))
        });
    } catch (failure) {
        isLate = true;
        const error = transaction?.error ?? failure;
        // A write that has been given up must not land later, over a newer one.
        await Promise.resolve()
            .then(() => transaction?.abort())
            .catch(() => {});
        if (error.name === "QuotaExceededError") throw storageError("noSpace");
        if (opening === connection) forget();
        connection.then(
            (db) => db.close(),
            () => {}
        );
        throw error;
    }
};

/**
 * Runs `work(transaction)` on the browser's one database, and resolves to its result once that is
 * committed. A lost connection is opened again, and a transaction that hangs is aborted.
 */
export const transact = async (stores, mode, work, mayRetry = true) => {
    try {
        return await runOnce(stores, mode, work);
    } catch (error) {
        if (!CONNECTION_LOST.includes(error.name)) throw error;
        if (mayRetry && error.name !== "TimeoutError")
            return transact(stores, mode, work, false);
        throw storageError("storageUnavailable");
    }
};
