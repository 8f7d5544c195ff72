import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import { phone, room } from "../support/phone/index.js";
import { probe, readPhoneFile } from "../support/phone/inspect.js";
import { containerPath } from "../support/phone/system.js";
import {
    armedApp,
    atSaveStep,
    filesOf,
    installApp,
    isSaveStep,
    relaunchApp,
    untilNextSegment
} from "./support/app.js";
import {
    expectPhotosOnTime,
    expectTidy,
    expectWholeEvent,
    onlyEvent
} from "./support/expectations.js";

const HOUR = 3_600_000;
const WEEK = 7 * 24 * HOUR;

const clapAndWait = async () => {
    await untilNextSegment();
    room.clap({ inMs: 500 });
    await phone.advance(9000);
};

const plant = (name) => {
    mkdirSync(dirname(containerPath(name)), { recursive: true });
    writeFileSync(containerPath(name), "left over");
};

const failWrite = () => {
    throw new Error("Input/output error");
};

describe("temporary files", () => {
    test("never exceed the work in hand, and no file holds sound", async () => {
        const app = await armedApp();
        const most = { "Library/Caches": 0, "Documents/work": 0 };
        const movies = new Map();
        const kinds = new Set();
        phone.observe((name) => {
            if (name === "audio.captured") return;
            for (const folder of Object.keys(most)) {
                most[folder] = Math.max(most[folder], phone.files(folder).length);
            }
            for (const file of phone.files()) {
                kinds.add(
                    file
                        .replace(/\.part$/, "")
                        .split(".")
                        .at(-1)
                );
                if (/\.(mov|mp4)$/.test(file)) movies.set(file, readPhoneFile(file));
            }
        });
        await clapAndWait();
        await app.disarm();
        await phone.advance(3000);

        // One recording being made and one being read, with a frame and a photo.
        expect(most["Library/Caches"]).toBeLessThanOrEqual(5);
        expect(most["Documents/work"]).toBeLessThanOrEqual(6);
        expect([...kinds].sort()).toEqual(["jpg", "mov", "mp4"]);
        const streams = [...movies.values()].flatMap((bytes) => probe(bytes).streams);
        expect(new Set(streams)).toEqual(new Set(["h264"]));
        await expectTidy(app);
    });

    test.each([
        ["disarming", async (app) => app.disarm().then(() => app)],
        ["a pause", async (app) => app.setAppState("background").then(() => app)],
        ["a relaunch", () => relaunchApp()]
    ])("are gone after %s, even from a camera that hangs", async (_, leave) => {
        const armed = await armedApp();
        await untilNextSegment();
        await phone.advance(300);
        phone.camera.hang();
        expect(phone.files("Library/Caches")).not.toEqual([]);

        const app = await leave(armed);
        await phone.advance(3000);
        await expectTidy(app);
    });
});

test("short of space it warns, then keeps photos alone, and deletes nothing", async () => {
    const app = await armedApp({ freeBytes: 400e6 });
    expect(app.sensors().space).toBe("low");
    await clapAndWait();
    const first = await onlyEvent(app);
    expectWholeEvent(first);

    phone.settings.freeBytes = 100e6;
    await phone.advance(25_000);
    await clapAndWait();
    const [kept, second] = await app.events();
    expect(app.sensors().space).toBe("full");
    expect(second).toMatchObject({ clip: null, clipStatus: "noSpace" });
    expectPhotosOnTime(second);
    expect(kept).toMatchObject({ id: first.id, photos: first.photos, clip: first.clip });
    expect(phone.files()).toEqual(expect.arrayContaining(filesOf(first)));
});

describe("a failed write", () => {
    test("at any step of a save is shown, and made good", async () => {
        await armedApp();
        let steps = 0;
        phone.observe((name, detail) => isSaveStep(name, detail) && steps++);
        await clapAndWait();

        for (let step = 1; step <= steps; step++) {
            const app = await armedApp();
            const shown = new Set();
            app.store.subscribe(() => shown.add(app.sensors().failure));
            atSaveStep(step, failWrite);
            await clapAndWait();
            await app.disarm();
            await phone.advance(6000);

            expect([step, ...shown]).toContain("Input/output error");
            expect(app.sensors().failure).toBeNull();
            const event = await onlyEvent(app);
            expect(event).toMatchObject({ clipStatus: "kept", clip: { preRollSec: 5 } });
            expect(filesOf(event)).toHaveLength(4);
            await expectTidy(app);
        }
    });

    test("of the record keeps the event in memory, however long it takes", async () => {
        const app = await armedApp();
        const mend = phone.observe(
            (name, detail) => isSaveStep(name, detail) && failWrite()
        );
        await clapAndWait();
        await phone.advance(120_000);
        expect(await app.events()).toEqual([]);
        expect(app.sensors()).toMatchObject({
            waitingCount: 1,
            failure: "Input/output error"
        });

        mend();
        await phone.advance(6000);
        expect(filesOf(await onlyEvent(app))).toHaveLength(4);
        expect(app.sensors()).toMatchObject({ waitingCount: 0, failure: null });
    });

    test("that costs a clip stays on show until the phone is armed again", async () => {
        const app = await armedApp();
        const mend = phone.observe(
            (name, detail) =>
                name === "file.write" && detail.includes(".mp4") && failWrite()
        );
        await clapAndWait();
        await phone.advance(40_000);
        mend();
        await clapAndWait();

        const [first, second] = await app.events();
        expect(first.clipStatus).toBe("failed");
        expectWholeEvent(second);
        expect(app.sensors().failure).toBe("Input/output error");
        await app.disarm();
        await app.arm();
        expect(app.sensors().failure).toBeNull();
    });

    test("of a trigger's second kind is made good", async () => {
        const app = await armedApp();
        await clapAndWait();
        atSaveStep(1, failWrite);
        room.wave();
        await phone.advance(12_000);

        expect((await onlyEvent(app)).trigger).toBe("both");
        expect(app.sensors().failure).toBeNull();
    });

    test("on a disk with no room at all is shown, and the event waits for room", async () => {
        const app = await armedApp();
        await untilNextSegment();
        await phone.advance(10);
        phone.settings.freeBytes = 0;
        room.clap();
        await phone.advance(12_000);
        expect(app.sensors()).toMatchObject({
            motion: "down",
            failure: expect.any(String)
        });

        phone.settings.freeBytes = 20e9;
        await phone.advance(35_000);
        expect(filesOf(await onlyEvent(app))).toHaveLength(4);
        expect(app.sensors()).toMatchObject({ motion: "on", failure: null });
    });
});

describe("the purge", () => {
    const recordOne = async () => {
        const app = await armedApp();
        await clapAndWait();
        await app.disarm();
        await phone.advance(3000);
        return { app, event: await onlyEvent(app) };
    };

    test("at launch removes orphans and spares the events", async () => {
        const { event } = await recordOne();
        [
            `${filesOf(event)[0]}.part`,
            "Documents/media/2027-01-01T00/gone-0.jpg",
            "Documents/work/gone/0.mov",
            "Library/Caches/Camera/A.mov",
            "Library/Caches/VideoThumbnails/B.jpg",
            "Library/Caches/ImageManipulator/C.jpg"
        ].forEach(plant);
        await relaunchApp();
        await phone.advance(1000);

        expect(phone.files().sort()).toEqual(filesOf(event).sort());
    });

    test("at launch removes an event a minute past its week, with its files", async () => {
        const { event } = await recordOne();
        phone.setWallClock(Date.parse(event.detectedAt) + WEEK + 60_000);
        const app = await relaunchApp();
        await phone.advance(1000);

        expect(await app.archive.count()).toBe(0);
        expect(phone.files()).toEqual([]);
    });

    test("removes an event within the hour after its week, and not before", async () => {
        const { app, event } = await recordOne();
        phone.suspend(Date.parse(event.expiresAt) - 1.5 * HOUR - Date.now());
        await phone.advance(HOUR);
        expect(phone.files()).toHaveLength(4);
        await phone.advance(HOUR);

        expect(await app.archive.count()).toBe(0);
        expect(existsSync(dirname(containerPath(filesOf(event)[0])))).toBe(false);
    });
});

describe("with a full week stored", () => {
    const fillWeek = async (app) => {
        const { latency } = phone.settings;
        phone.settings.latency = {};
        for (let i = 1; i <= 20_000; i++) {
            const at = Date.now() - i * 29_000;
            const detectedAt = new Date(at).toISOString();
            const localUri = `media/${detectedAt.slice(0, 13)}/${i}-0.jpg`;
            const photos = i % 100 ? [] : [{ index: 0, localUri }];
            const expiresAt = new Date(at + WEEK).toISOString();
            await app.archive.add({
                id: `${i}`,
                detectedAt,
                expiresAt,
                photos,
                clip: null
            });
            if (photos.length > 0) plant(`Documents/${localUri}`);
        }
        phone.settings.latency = latency;
    };

    /** The storage calls that `work` makes, and the rows and names that they bring back. */
    const costOf = async (work) => {
        const cost = { calls: 0, entries: 0 };
        const stop = phone.observe((name, detail) => {
            if (isSaveStep(name, detail) || name === "sqlite.read") cost.calls++;
            if (name === "storage.listed") cost.entries += detail;
        });
        await work();
        stop();
        return cost;
    };

    const costs = async (app) => {
        await phone.advance(1000);
        const purge = await costOf(() => phone.advance(HOUR));
        await app.arm();
        await phone.advance(9000);
        return {
            purge,
            save: await costOf(clapAndWait),
            page: await costOf(() => app.archive.page())
        };
    };

    test("a save costs what the first did, and a page or a purge reads a page", async () => {
        const empty = await costs(await installApp());
        const full = await costs(await installApp({}, fillWeek));

        expect(full.save).toEqual(empty.save);
        // One read for each of the three groups.
        expect(full.page).toEqual({ calls: 3, entries: 30 });
        // A page of the oldest events, and the names of the week's hours.
        expect(full.purge.entries).toBeLessThanOrEqual(30 + 7 * 24);
    });
});
