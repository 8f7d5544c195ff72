import { transact } from "./indexedDb";

const read = (work) => transact("records", "readonly", ({ store }) => work(store));
const write = (work) => transact("records", "readwrite", ({ store }) => work(store));

/** The browser's twin of `openCollection` in database.js. */
export const openCollection = (collection, sortKeyOf, groupOf = () => "") => {
    const keys = (group, from, before) =>
        IDBKeyRange.bound(
            [collection, group, from],
            [collection, group, before],
            false,
            true
        );
    return {
        get: async (id) =>
            (await read((store) => store.get([collection, id])))?.value ?? null,
        put: async (value) => {
            const row = {
                collection,
                id: value.id,
                group: groupOf(value),
                sortKey: sortKeyOf(value),
                value
            };
            await write((store) => store.put(row));
        },
        remove: (id) => write((store) => store.delete([collection, id])),
        range: async ({
            group = "",
            from = "",
            before = "~",
            limit = Infinity,
            descending
        } = {}) => {
            if (from >= before) return [];
            const direction = descending ? "prev" : "next";
            return read(async (store) => {
                const records = [];
                let cursor = await store
                    .index("inGroups")
                    .openCursor(keys(group, from, before), direction);
                while (cursor && records.push(cursor.value.value) < limit) {
                    cursor = await cursor.continue();
                }
                return records;
            });
        },
        count: async ({ group = "", from = "", before = "~" } = {}) =>
            from < before
                ? read((store) =>
                      store.index("inGroups").count(keys(group, from, before))
                  )
                : 0
    };
};
