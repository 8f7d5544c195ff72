import { openDatabaseAsync } from "expo-sqlite";

const FORMAT_VERSION = 1;

const SCHEMA = `
    BEGIN;
    CREATE TABLE records (
        collection TEXT NOT NULL,
        id TEXT NOT NULL,
        sortKey TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (collection, id)
    );
    CREATE INDEX recordsInOrder ON records (collection, sortKey);
    PRAGMA user_version = ${FORMAT_VERSION};
    COMMIT;
`;

const IN_RANGE = "FROM records WHERE collection = ? AND sortKey >= ? AND sortKey < ?";
const BY_ID = "FROM records WHERE collection = ? AND id = ?";

let opening;

const connect = async () => {
    const db = await openDatabaseAsync("records.db");
    const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
    if (version > FORMAT_VERSION) {
        throw new Error("The stored events are from a newer version. Update the app.");
    }
    await db.execAsync("PRAGMA journal_mode = WAL");
    if (version === 0) await db.execAsync(SCHEMA);
    return db;
};

const database = () =>
    (opening ??= connect().catch((error) => {
        opening = undefined;
        throw error;
    }));

/**
 * A durable set of JSON records, each found by its `id` and ordered by `sortKeyOf(record)`,
 * an ASCII string. Ranges include `from` and stop short of `before`.
 */
export const openCollection = (name, sortKeyOf) => ({
    get: async (id) => {
        const db = await database();
        const row = await db.getFirstAsync(`SELECT value ${BY_ID}`, [name, id]);
        return row ? JSON.parse(row.value) : null;
    },
    put: async (record) => {
        const db = await database();
        const row = [name, record.id, sortKeyOf(record), JSON.stringify(record)];
        await db.runAsync("INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?)", row);
    },
    remove: async (id) => {
        const db = await database();
        await db.runAsync(`DELETE ${BY_ID}`, [name, id]);
    },
    range: async ({ from = "", before = "~", limit = -1, descending = false } = {}) => {
        const db = await database();
        const order = descending ? "DESC" : "ASC";
        const rows = await db.getAllAsync(
            `SELECT value ${IN_RANGE} ORDER BY sortKey ${order} LIMIT ?`,
            [name, from, before, limit]
        );
        return rows.map((row) => JSON.parse(row.value));
    },
    count: async ({ from = "", before = "~" } = {}) => {
        const db = await database();
        const query = `SELECT COUNT(*) AS total ${IN_RANGE}`;
        return (await db.getFirstAsync(query, [name, from, before])).total;
    }
});
