import { indexedDb } from "./indexedDb";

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

    list: async (folder) => {
        const { store } = (await indexedDb()).transaction("files");
        const entries = [];
        let cursor = await store.openKeyCursor(inside(folder));
        while (cursor) {
            const [entry, below] = cursor.key.slice(folder.length + 1).split("/");
            entries.push(entry);
            cursor = await cursor.continue(below && `${folder}/${entry}0`);
        }
        return entries;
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
