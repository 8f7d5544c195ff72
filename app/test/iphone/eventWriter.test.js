import { phone, room } from "../support/phone/index.js";
import {
    armedApp,
    atSaveStep,
    filesOf,
    isSaveStep,
    relaunchApp,
    t0Of,
    toasts,
    untilNextSegment
} from "./support/app.js";
import {
    expectBetween,
    expectClipInRealTime,
    expectPhotosOnTime,
    expectPlayableClip,
    expectTidy,
    expectWholeEvent,
    onlyEvent,
    photosOf
} from "./support/expectations.js";

afterEach(() => expect(toasts).toEqual([]));

test("the event is stored at once and its photos as they exist, before the clip", async () => {
    const app = await armedApp();
    await untilNextSegment();
    room.clap({ inMs: 500 });

    await phone.advance(1100);
    expect(await onlyEvent(app)).toMatchObject({ photos: [], clipStatus: "pending" });
    await phone.advance(1600);
    const event = await onlyEvent(app);
    expect(event.clip).toBeNull();
    expectPhotosOnTime(event);
});

describe("when analysis is slow", () => {
    test.each([400, 900])(
        "at %i ms a frame, it thins and still sees a person",
        async (ms) => {
            const app = await armedApp({ latency: { "video.frame": ms } });
            let mostWaiting = 0;
            let latestMs = 0;
            const endOf = new Map();
            phone.observe((name, detail) => {
                const waiting = phone.files("Library/Caches/Camera");
                mostWaiting = Math.max(mostWaiting, waiting.length);
                waiting.forEach(
                    (file) => endOf.has(file) || endOf.set(file, performance.now())
                );
                if (name !== "video.decode") return;
                const [, startMs] =
                    [...endOf].find(([file]) => detail.uri.endsWith(file)) ?? [];
                if (startMs)
                    latestMs = Math.max(
                        latestMs,
                        performance.now() - startMs - detail.times[0] * 1000
                    );
            });
            await phone.advance(30_000);
            room.wave({ forMs: 5000 });
            await phone.advance(25_000);

            // One being made, one being read, the backlog, and two that come during a batch.
            expect(mostWaiting).toBeLessThanOrEqual(6);
            expectBetween(latestMs, 4000, 12_000);
            expect(app.sensors().motion).toBe("on");
            expectWholeEvent(await onlyEvent(app));
        }
    );

    test("a person still in the backlog at disarming is not missed", async () => {
        const app = await armedApp({ latency: { "video.frame": 400 } });
        await untilNextSegment();
        room.wave({ inMs: 200 });
        await phone.advance(2300);
        expect(await app.events()).toEqual([]);
        await app.disarm();
        await phone.advance(20_000);

        const event = await onlyEvent(app);
        expect(photosOf(event)[0].hand).toBe(true);
        expectClipInRealTime(event);
        await expectTidy(app);
    });
});

describe.each([
    ["disarmed", "idle", (app) => app.disarm()],
    ["sent to the background", "paused", (app) => app.setAppState("background")]
])("an app %s mid-event", (_, state, leave) => {
    test.each([600, 1750, 1800, 3400])(
        "%i ms after the clap keeps it all",
        async (afterMs) => {
            const app = await armedApp();
            await untilNextSegment();
            const clapAtMs = room.clap({ inMs: 400 });
            await phone.advance(400 + afterMs);
            await leave(app);
            await phone.advance(3000);

            const event = await onlyEvent(app);
            expect(app.monitor().state).toBe(state);
            expectPhotosOnTime(event, clapAtMs);
            expectClipInRealTime(event, clapAtMs);
            const postRollMs = (event.clip.durationSec - event.clip.preRollSec) * 1000;
            expectBetween(postRollMs, afterMs - 150, afterMs + 100);
            await expectTidy(app);
        }
    );
});

test("an app suspended the moment it leaves dates its last recording truly", async () => {
    const app = await armedApp();
    await untilNextSegment();
    const waveAtMs = room.wave({ inMs: 200 });
    await phone.advance(1900);
    await app.setAppState("background");
    phone.suspend(600_000);
    await app.setAppState("active");
    await phone.advance(5000);

    const event = await onlyEvent(app);
    expectBetween(t0Of(event) - waveAtMs, 0, 1000);
    expectPhotosOnTime(event);
    expectBetween(event.clip.preRollSec, 4, 6);
    await expectTidy(app);
});

test("Face ID and Siri, which make the app inactive, do not pause it", async () => {
    const app = await armedApp();
    await app.setAppState("inactive");
    room.clap();
    await phone.advance(9000);

    expect(app.monitor().state).toBe("armed");
    expectWholeEvent(await onlyEvent(app));
});

describe("a kill", () => {
    const startEvent = async () => {
        const app = await armedApp();
        await untilNextSegment();
        room.clap({ inMs: 500 });
        return app;
    };

    test("at any step of a save loses nothing that was stored", async () => {
        await startEvent();
        let steps = 0;
        phone.observe((name, detail) => isSaveStep(name, detail) && steps++);
        await phone.advance(9000);
        expect(steps).toBeGreaterThan(20);

        for (let step = 1; step <= steps; step++) {
            const killed = await startEvent();
            let stored = null;
            let held = [];
            killed.archive.subscribe(({ event }) => (stored = event));
            atSaveStep(step, () => {
                held = phone
                    .files("Documents/work")
                    .filter((name) => name.endsWith(".mov"));
                phone.kill();
            });
            await phone.advance(9000, () => !phone.settings.process.alive);
            expect(phone.settings.process.alive).toBe(false);

            const app = await relaunchApp();
            await phone.advance(2000);
            await expectTidy(app);
            if (!stored) continue;

            const event = await onlyEvent(app);
            expect(event.id).toBe(stored.id);
            expect(event.photos).toEqual(expect.arrayContaining(stored.photos));
            expect(phone.files()).toEqual(expect.arrayContaining(filesOf(event)));
            expect(event.clipStatus).not.toBe("pending");
            if (held.length === 0 && !stored.clip) continue;
            expect(event.photos).toHaveLength(3);
            expectPlayableClip(event);
        }
    });

    test("during the recovery from a kill loses nothing either", async () => {
        await startEvent();
        await phone.advance(5000);
        for (let step = 1; step <= 4; step++) {
            let stop;
            await relaunchApp(() => (stop = atSaveStep(step, phone.kill)));
            await phone.advance(1000);
            expect(phone.settings.process.alive).toBe(false);
            stop();
        }
        const app = await relaunchApp();
        await phone.advance(2000);

        const event = await onlyEvent(app);
        expectPhotosOnTime(event);
        expectClipInRealTime(event);
        expect(event.clip.durationSec).toBeGreaterThan(8);
        await expectTidy(app);
    });
});

describe.each(["truncated", "holed"])("a %s segment", (damage) => {
    test.each([
        ["before the trigger", 5000],
        ["at the trigger", 2600],
        ["after the trigger", 400]
    ])("%s costs only itself", async (_, inMs) => {
        const app = await armedApp();
        await untilNextSegment();
        await phone.advance(10);
        phone.camera.damageNext(damage);
        room.clap({ inMs });
        await phone.advance(inMs + 9000);

        const event = await onlyEvent(app);
        const { frames } = expectClipInRealTime(event);
        expect(frames.length).toBeGreaterThan(6.5 * 30);
        expect(event.photos).toHaveLength(3);
        expect(app.sensors()).toMatchObject({ motion: "on", failure: null });
    });
});
