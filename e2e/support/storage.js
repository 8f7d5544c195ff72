/** The browser's stored events and files, read and written behind the app's back. */
import { expect } from "@playwright/test";

/** Long enough for an event to be detected and stored. */
export const EVENT_WAIT = { timeout: 45_000 };

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const openDatabase = async (page) => {
    // Opening it before the app has would make an empty one.
    await expect
        .poll(() =>
            page.evaluate(async () =>
                (await indexedDB.databases()).some(({ name }) => name === "home-camera")
            )
        )
        .toBe(true);
    return page.evaluateHandle(
        () =>
            new Promise((resolve, reject) => {
                const request = indexedDB.open("home-camera");
                request.onsuccess = () => resolve(request.result);
                request.onerror = () => reject(request.error);
            })
    );
};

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
 * Stores an event with three small drawn photos for each entry, and returns their ids. An entry is
 * an age in ms, or `{ ageMs, upright, ...fields }`. The app must have opened its database, and
 * sees them after a reload.
 */
export const seedEvents = async (page, entries) =>
    (await openDatabase(page)).evaluate(
        async (db, { entries, lifetimeMs }) => {
            const drawn = {};
            const draw = async (label, upright) => {
                const [width, height] = upright ? [180, 320] : [320, 180];
                const canvas = new OffscreenCanvas(width, height);
                const pen = canvas.getContext("2d");
                const box = (color, x, y, across, down) => {
                    pen.fillStyle = color;
                    pen.fillRect(x * width, y * height, across * width, down * height);
                };
                box("#9a9484", 0, 0, 1, 1);
                box("#6b5a48", 0, 0.75, 1, 0.25);
                box("#c9dbe8", 0.65, 0.15, 0.25, 0.35);
                if (label === "pet") box("#d98a3d", 0.55, 0.72, 0.18, 0.12);
                if (label === "person") {
                    box("#d9b08c", 0.28, 0.04, 0.1, 0.15);
                    box("#26303d", 0.23, 0.2, 0.2, 0.72);
                }
                return new Uint8Array(
                    await (
                        await canvas.convertToBlob({ type: "image/jpeg" })
                    ).arrayBuffer()
                );
            };
            for (const { label, upright } of entries)
                drawn[[label, upright]] ??= await draw(label, upright);

            const transaction = db.transaction(["records", "files"], "readwrite");
            const ids = entries.map(({ ageMs, upright, ...fields }) => {
                const id = crypto.randomUUID();
                const detectedAt = new Date(Date.now() - ageMs).toISOString();
                const photos = [0, 1, 2].map((index) => {
                    const localUri = `media/${detectedAt.slice(0, 13)}/${id}-${index}.jpg`;
                    transaction
                        .objectStore("files")
                        .put(drawn[[fields.label, upright]], localUri);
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
                    clipStatus: "noSpace",
                    checked: Boolean(fields.label),
                    ...fields
                };
                const group = { person: "person", pet: "other" }[fields.label] ?? "";
                const sortKey = `${detectedAt} ${id}`;
                transaction
                    .objectStore("records")
                    .put({ collection: "events", id, group, sortKey, value });
                return id;
            });
            await new Promise((resolve, reject) => {
                transaction.oncomplete = resolve;
                transaction.onabort = () => reject(transaction.error);
            });
            return ids;
        },
        {
            entries: entries.map((entry) =>
                entry.ageMs === undefined ? { ageMs: entry } : entry
            ),
            lifetimeMs: WEEK_MS
        }
    );

/** Waits until the page's first stored event, or the one at `index`, has its clip. */
export const clipIsKept = (page, index = 0) =>
    expect
        .poll(async () => (await storedEvents(page))[index]?.clipStatus, EVENT_WAIT)
        .toBe("kept");
