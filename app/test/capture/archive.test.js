import { clipName, createArchive, photoName } from "@/capture/archive";
import { openCollection } from "@/device/database";
import { files } from "@/device/files";

const WEEK_MS = 7 * 24 * 3600_000;
const START = Date.parse("2027-01-06T08:00:00Z");
const BYTES = new Uint8Array([1, 2, 3]);

let now;
let archive;

const eventAt = (id, time) => ({
    id,
    detectedAt: new Date(time).toISOString(),
    expiresAt: new Date(time + WEEK_MS).toISOString(),
    photos: [],
    clip: null
});

const addPhoto = (event) => {
    const name = photoName(event, 0);
    return archive.update(event.id, () => ({ photos: [{ localUri: name }] }), {
        name,
        bytes: BYTES
    });
};

beforeEach(async () => {
    archive = createArchive({ openCollection, files, now: () => now });
    now = Infinity;
    await archive.purge();
    now = START;
});

test("pages run newest first and miss nothing, even among equal times", async () => {
    const ids = Array.from({ length: 70 }, (_, i) => `e${String(i).padStart(2, "0")}`);
    for (const [i, id] of ids.entries()) await archive.add(eventAt(id, START + (i >> 2)));

    const pages = [await archive.page()];
    while (pages.at(-1).next)
        pages.push(await archive.page({ cursor: pages.at(-1).next }));

    expect(pages.map(({ events }) => events.length)).toEqual([30, 30, 10]);
    expect(pages.flatMap(({ events }) => events.map(({ id }) => id))).toEqual(
        ids.reverse()
    );
});

test("an event is hidden at the moment it expires, and the purge takes its files", async () => {
    const [old, young] = [eventAt("old", START), eventAt("young", START + 1)];
    for (const event of [old, young]) await archive.add(event).then(addPhoto);

    now = START + WEEK_MS;
    expect(await archive.get("old")).toBeNull();
    expect((await archive.page()).events.map(({ id }) => id)).toEqual(["young"]);

    await archive.purge();
    expect(await archive.count()).toBe(1);
    expect(await files.list("media/2027-01-06T08")).toEqual(["young-0.jpg"]);
});

test("the purge removes files that no event names", async () => {
    const event = await archive.add(eventAt("kept", START)).then(addPhoto);
    await files.write(clipName(event), BYTES);
    await files.write(photoName(eventAt("lost", START - 3600_000), 1), BYTES);

    await archive.purge();
    expect(await files.list("media")).toEqual(["2027-01-06T08"]);
    expect(await files.list("media/2027-01-06T08")).toEqual(["kept-0.jpg"]);
});

test("an event deleted mid-capture does not come back, and leaves no file", async () => {
    const event = await archive.add(eventAt("gone", START));
    const heard = [];
    archive.subscribe(({ type }) => heard.push(type));

    const [, , late] = await Promise.all([
        addPhoto(event),
        archive.remove("gone"),
        addPhoto(event)
    ]);

    expect(late).toBeNull();
    expect(heard).toEqual(["updated", "removed"]);
    expect(await files.list("media/2027-01-06T08")).toEqual([]);
});
