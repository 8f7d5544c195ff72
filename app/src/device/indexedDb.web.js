import { openDB } from "idb";

const REWRITE_BATCH = 500;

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

let opening;

const forget = () => {
    opening = undefined;
};

/** The browser's one database. It reopens after Safari drops the connection. */
export const indexedDb = () =>
    (opening ??= openDB("home-camera", MIGRATIONS.length, {
        upgrade,
        terminated: forget
    }).catch((error) => {
        forget();
        throw error;
    }));
