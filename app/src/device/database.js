import { openDatabaseAsync } from "expo-sqlite";

// Step N takes the database from format N - 1 to N. A released step is never edited.
const MIGRATIONS = [
    `CREATE TABLE records (
        collection TEXT NOT NULL,
        id TEXT NOT NULL,
        sortKey TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (collection, id)
    );
    CREATE INDEX recordsInOrder ON records (collection, sortKey);`,

    `ALTER TABLE records ADD groupName TEXT NOT NULL DEFAULT '';
    DROP INDEX recordsInOrder;
    CREATE INDEX recordsInGroups ON records (collection, groupName, sortKey);`
];

const IN_RANGE =
    "FROM records WHERE collection = ? AND groupName = ? AND sortKey >= ? AND sortKey < ?";
const BY_ID = "FROM records WHERE collection = ? AND id = ?";

let opening;

const connect = async () => {
    const db = await openDatabaseAsync("records.db");
    const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
    if (version > MIGRATIONS.length) {
        throw new Error("The stored events are from a newer version. Update the app.");
    }
    await db.execAsync("PRAGMA journal_mode = WAL");
    if (version < MIGRATIONS.length) {
        const steps = MIGRATIONS.slice(version).join("");
        await db.withTransactionAsync(() =>
            db.execAsync(`${steps} PRAGMA user_version = ${MIGRATIONS.length};`)
        );
    }
    return db;
};

const database = () =>
    (opening ??= connect().catch((error) => {
        opening = undefined;
        throw error;
    }));

/**
 * A durable set of JSON records, each found by its `id` and ordered by `sortKeyOf(record)`,
 * an ASCII string, within its `groupOf(record)`. A range lies in one `group`, includes `from` and
 * stops short of `before`. Records of format 1 are in the group "".
 */
export const openCollection = (name, sortKeyOf, groupOf = () => "") => ({
    get: async (id) => {
        const db = await database();
        const row = await db.getFirstAsync(`SELECT value ${BY_ID}`, [name, id]);
        return row ? JSON.parse(row.value) : null;
    },
    put: async (record) => {
        const db = await database();
        const row = [
            name,
            record.id,
            sortKeyOf(record),
            JSON.stringify(record),
            groupOf(record)
        ];
        await db.runAsync("INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?)", row);
    },
    remove: async (id) => {
        const db = await database();
        await db.runAsync(`DELETE ${BY_ID}`, [name, id]);
    },
    range: async ({
        group = "",
        from = "",
        before = "~",
        limit = -1,
        descending = false
    } = {}) => {
        const db = await database();
        const order = descending ? "DESC" : "ASC";
        const rows = await db.getAllAsync(
            `SELECT value ${IN_RANGE} ORDER BY sortKey ${order} LIMIT ?`,
            [name, group, from, before, limit]
        );
        return rows.map((row) => JSON.parse(row.value));
    },
    count: async ({ group = "", from = "", before = "~" } = {}) => {
        const db = await database();
        const query = `SELECT COUNT(*) AS total ${IN_RANGE}`;
        return (await db.getFirstAsync(query, [name, group, from, before])).total;
    }
});
