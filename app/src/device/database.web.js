import { indexedDb } from "./indexedDb";

/** The browser's twin of `openCollection` in database.js. */
export const openCollection = (collection, sortKeyOf, groupOf = () => "") => {
    const keys = (group, from, before) =>
        IDBKeyRange.bound(
            [collection, group, from],
            [collection, group, before],
            false,
            true
        );
    const index = async () =>
        (await indexedDb()).transaction("records").store.index("inGroups");

    return {
        get: async (id) =>
            (await (await indexedDb()).get("records", [collection, id]))?.value ?? null,
        put: async (value) => {
            const row = {
                collection,
                id: value.id,
                group: groupOf(value),
                sortKey: sortKeyOf(value),
                value
            };
            await (await indexedDb()).put("records", row);
        },
        remove: async (id) => (await indexedDb()).delete("records", [collection, id]),
        range: async ({
            group = "",
            from = "",
            before = "~",
            limit = Infinity,
            descending
        } = {}) => {
            if (from >= before) return [];
            const direction = descending ? "prev" : "next";
            const records = [];
            let cursor = await (
                await index()
            ).openCursor(keys(group, from, before), direction);
            while (cursor && records.push(cursor.value.value) < limit) {
                cursor = await cursor.continue();
            }
            return records;
        },
        count: async ({ group = "", from = "", before = "~" } = {}) =>
            from < before ? (await index()).count(keys(group, from, before)) : 0
    };
};
