/** The browser's stored events and files, read and written behind the app's back. */
import { expect } from "@playwright/test";

/** Long enough for an event to be detected and stored. */
export const EVENT_WAIT = { timeout: 45_000 };

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const openDatabase = (page) =>
    page.evaluateHandle(
        () =>
            new Promise((resolve, reject) => {
                const request = indexedDB.open("home-camera");
                request.onsuccess = () => resolve(request.result);
                request.onerror = () => reject(request.error);
            })
    );

const read = async (page, store, method, key) =>
    (await openDatabase(page)).evaluate(
        (db, query) =>
            new Promise((resolve) => {
                const objects = db.transaction(query.store).objectStore(query.store);
                const request = objects[query.method](query.key);
                request.onsuccess = () => resolve(request.result);
            }),
        { store, method, key }
    );

/** Every stored event, expired or not, oldest first. */
export const storedEvents = async (page) =>
    (await read(page, "records", "getAll"))
        .filter(({ collection }) => collection === "events")
        .sort((a, b) => a.sortKey.localeCompare(b.sortKey))
        .map(({ value }) => value);

/** The name of every stored file. */
export const storedNames = (page) => read(page, "files", "getAllKeys");

/** The bytes of one stored file. */
export const storedFile = async (page, name) =>
    Buffer.from(await read(page, "files", "get", name));

/**
 * Stores an event with three small photos for each age in `agesMs`, and returns their ids.
 * The app must have opened its database, and sees them after a reload.
 */
export const seedEvents = async (page, agesMs) =>
    (await openDatabase(page)).evaluate(
        async (db, { agesMs, lifetimeMs }) => {
            const canvas = new OffscreenCanvas(320, 180);
            const context = canvas.getContext("2d");
            context.fillStyle = "slategray";
            context.fillRect(0, 0, 320, 180);
            const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
            const bytes = new Uint8Array(await jpeg.arrayBuffer());

            const transaction = db.transaction(["records", "files"], "readwrite");
            const ids = agesMs.map((ageMs) => {
                const id = crypto.randomUUID();
                const detectedAt = new Date(Date.now() - ageMs).toISOString();
                const photos = [0, 1, 2].map((index) => {
                    const localUri = `media/${detectedAt.slice(0, 13)}/${id}-${index}.jpg`;
                    transaction.objectStore("files").put(bytes, localUri);
                    return { id: crypto.randomUUID(), eventId: id, index, localUri };
                });
                const value = {
                    id,
                    detectedAt,
                    expiresAt: new Date(
                        Date.parse(detectedAt) + lifetimeMs
                    ).toISOString(),
                    trigger: "motion",
                    syncState: "local",
                    photos,
                    clip: null,
                    clipStatus: "noSpace"
                };
                const sortKey = `${detectedAt} ${id}`;
                transaction
                    .objectStore("records")
                    .put({ collection: "events", id, sortKey, value });
                return id;
            });
            await new Promise((resolve, reject) => {
                transaction.oncomplete = resolve;
                transaction.onabort = () => reject(transaction.error);
            });
            return ids;
        },
        { agesMs, lifetimeMs: WEEK_MS }
    );

/** Waits until the page's first stored event, or the one at `index`, has its clip. */
export const clipIsKept = (page, index = 0) =>
    expect
        .poll(async () => (await storedEvents(page))[index]?.clipStatus, EVENT_WAIT)
        .toBe("kept");
