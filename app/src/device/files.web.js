import { indexedDb } from "./indexedDb";

const BATCH = 100;

const typeOf = (name) => (name.endsWith(".jpg") ? "image/jpeg" : "video/mp4");

// "0" is the character after "/", so this is every name below the folder.
const inside = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

/** The browser's twin of `files` in files.js. */
export const files = {
    // Bytes, not a Blob: Safari refuses Blobs in private windows.
    write: async (name, bytes) => {
        await (await indexedDb()).put("files", bytes.slice(), name);
    },

    read: async (name) => {
        const bytes = await (await indexedDb()).get("files", name);
        if (!bytes) throw new Error("The file is no longer on this phone.");
        return bytes;
    },

    // In batches, each starting past the last one's folder: a key at a time is slow, and all
    // the keys below "media" are too many.
    list: async (folder) => {
        const db = await indexedDb();
        const entries = new Set();
        const entryOf = (key) => key.slice(folder.length + 1).split("/")[0];
        let keys = await db.getAllKeys("files", inside(folder), BATCH);
        while (keys.length > 0) {
            keys.forEach((key) => entries.add(entryOf(key)));
            const last = keys.at(-1);
            const path = `${folder}/${entryOf(last)}`;
            const rest = IDBKeyRange.bound(
                path === last ? last : `${path}/\uffff`,
                `${folder}0`,
                true,
                true
            );
            keys = await db.getAllKeys("files", rest, BATCH);
        }
        return [...entries];
    },

    remove: async (name) => {
        const { store, done } = (await indexedDb()).transaction("files", "readwrite");
        await Promise.all([store.delete(name), store.delete(inside(name)), done]);
    },

    open: async (name) => {
        const blob = new Blob([await files.read(name)], { type: typeOf(name) });
        const uri = URL.createObjectURL(blob);
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    // Safari before 17 cannot tell.
    freeBytes: async () => {
        const space = await navigator.storage?.estimate?.();
        return space ? space.quota - space.usage : Infinity;
    },

    protect: async () => (await navigator.storage?.persist?.()) ?? false
};
