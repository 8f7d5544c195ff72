import { STORAGE } from "@/config";

import { transact } from "./indexedDb";

// Records and the database's own pages add about this much to the files' bytes.
const OVERHEAD = 1.05;

let used = null;
// Where a write was last refused: `{ bytes, atMs }`.
let learnt = null;

/** The sum of a list of sizes. */
export const total = (sizes) => sizes.reduce((sum, size) => sum + size, 0);

const usedBytes = async () =>
    (used ??= total(await transact("sizes", "readonly", ({ store }) => store.getAll())));

/** How much the browser will still store. Safari before 17 cannot say, so the app counts. */
export const quota = {
    /** Notes that the stored files grew, or shrank, by this many bytes. */
    add: (bytes) => {
        if (used === null) return;
        used += bytes;
        if (learnt) learnt.bytes = Math.max(learnt.bytes, used);
    },

    noteRefusal: async () => {
        learnt = { bytes: await usedBytes(), atMs: performance.now() };
    },

    /** Whether a write has been refused lately. */
    isTight: () => performance.now() - learnt?.atMs < STORAGE.learntQuotaMs,

    freeBytes: async () => {
        const space = await navigator.storage?.estimate?.();
        const stated = space
            ? space.quota - space.usage
            : STORAGE.safariAsksAtBytes - (await usedBytes()) * OVERHEAD;
        return quota.isTight() ? Math.min(stated, learnt.bytes - used) : stated;
    }
};
