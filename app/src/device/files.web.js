import { STORAGE } from "@/config";

import { transact } from "./indexedDb";
import { quota, total } from "./quota";

const PROBE = "probe";
const BATCH = 100;

let hasPassedProbe = false;

const typeOf = (name) => (name.endsWith(".jpg") ? "image/jpeg" : "video/mp4");

// "0" is the character after "/", so this is every name below the folder.
const inside = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

const read = (work) => transact("files", "readonly", ({ store }) => work(store));

/** Runs `work(files, sizes)` on those stores. It resolves to the bytes that it added. */
const change = async (work, stores = ["files", "sizes"]) => {
    const inStores = (transaction) =>
        work(...stores.map((name) => transaction.objectStore(name)));
    try {
        quota.add(await transact(stores, "readwrite", inStores));
    } catch (error) {
        if (error.code === "noSpace") await quota.noteRefusal();
        throw error;
    }
};

/** The browser's twin of `files` in files.js. */
export const files = {
    // Bytes, not a Blob: Safari refuses Blobs in private windows.
    write: (name, bytes) =>
        change(async (contents, sizes) => {
            const [, before = 0] = await Promise.all([
                contents.put(bytes.slice(), name),
                sizes.get(name),
                sizes.put(bytes.length, name)
            ]);
            return bytes.length - before;
        }),

    read: async (name) => {
        const bytes = await read((store) => store.get(name));
        if (!bytes) throw new Error("The file is no longer on this phone.");
        return bytes;
    },

    // In batches, each starting past the last one's folder: a key at a time is slow, and all
    // the keys below "media" are too many.
    list: async (folder) => {
        const entries = new Set();
        const entryOf = (key) => key.slice(folder.length + 1).split("/")[0];
        let keys = await read((store) => store.getAllKeys(inside(folder), BATCH));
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
            keys = await read((store) => store.getAllKeys(rest, BATCH));
        }
        return [...entries];
    },

    remove: (name) =>
        change(async (contents, sizes) => {
            const ranges = [name, inside(name)];
            const freed = await Promise.all(ranges.map((range) => sizes.getAll(range)));
            await Promise.all(
                ranges.flatMap((range) => [contents.delete(range), sizes.delete(range)])
            );
            return -total(freed.flat());
        }),

    open: async (name) => {
        const blob = new Blob([await files.read(name)], { type: typeOf(name) });
        const uri = URL.createObjectURL(blob);
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    freeBytes: quota.freeBytes,

    // It takes every store, so that a write that hangs in any of them is noticed.
    probe: async () => {
        const isInDoubt =
            !hasPassedProbe ||
            (quota.isTight() && (await quota.freeBytes()) < STORAGE.photosBytes);
        const bytes = new Uint8Array(isInDoubt ? STORAGE.photosBytes : 1);
        await change(
            async (contents) => {
                await Promise.all([contents.put(bytes, PROBE), contents.delete(PROBE)]);
                return 0;
            },
            ["files", "sizes", "records"]
        );
        hasPassedProbe = true;
    },

    protect: async () => (await navigator.storage?.persist?.()) ?? false
};
