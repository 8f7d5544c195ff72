import { indexedDb } from "./indexedDb";

/** The browser's twin of `openCollection` in database.js. */
export const openCollection = (collection, sortKeyOf) => {
    const keys = (from = "", before = "~") =>
        IDBKeyRange.bound([collection, from], [collection, before], false, true);
    const index = async () =>
        (await indexedDb()).transaction("records").store.index("inOrder");

    return {
        get: async (id) =>
            (await (await indexedDb()).get("records", [collection, id]))?.value ?? null,
        put: async (value) => {
            const row = { collection, id: value.id, sortKey: sortKeyOf(value), value };
            await (await indexedDb()).put("records", row);
        },
        remove: async (id) => (await indexedDb()).delete("records", [collection, id]),
        range: async ({ from = "", before = "~", limit = Infinity, descending } = {}) => {
            if (from >= before) return [];
            const direction = descending ? "prev" : "next";
            const records = [];
            let cursor = await (await index()).openCursor(keys(from, before), direction);
            while (cursor && records.push(cursor.value.value) < limit) {
                cursor = await cursor.continue();
            }
            return records;
        },
        count: async ({ from = "", before = "~" } = {}) =>
            from < before ? (await index()).count(keys(from, before)) : 0
    };
};
