import { phone, room } from "../support/phone/index.js";
import { inspectPhoto, readPhoneFile } from "../support/phone/inspect.js";
import {
    armedApp,
    atSaveStep,
    filesOf,
    relaunchApp,
    strayFiles,
    t0Of,
    toasts
} from "./support/app.js";
import { expectTidy, expectWholeEvent, onlyEvent } from "./support/expectations.js";

/** A clap, and a wave 10 s after it. */
const visit = () => {
    room.clap();
    room.wave({ inMs: 10_000 });
};

const expectPersonOnCover = (event) => {
    expect(event).toMatchObject({ label: "person", checked: true, review: null });
    const { localUri, offsetMs } = event.laterPhotos.find(
        ({ index }) => index === event.cover
    );
    const atMs = t0Of(event) + offsetMs;
    const { hand, shotAtMs } = inspectPhoto(readPhoneFile(`Documents/${localUri}`), atMs);
    expect(hand).toBe(true);
    expect(Math.abs(shotAtMs - atMs)).toBeLessThanOrEqual(100);
};

test("a visitor in the cooldown is pictured and named, and purged with the event", async () => {
    const app = await armedApp();
    visit();
    await phone.advance(40_000);
    const event = await onlyEvent(app);
    expectWholeEvent(event);
    expectPersonOnCover(event);

    await app.disarm();
    await phone.advance(5000);
    await expectTidy(app);
    phone.suspend(Date.parse(event.expiresAt) - Date.now());
    await Promise.all([app.archive.purge(), phone.advance(1000)]);
    expect(phone.files()).toEqual([]);
});

test.each([
    ["hangs", phone.model.hang],
    ["is ended by the system", phone.model.terminate]
])(
    "a model that %s is owned up to and replaced, and then checks the event",
    async (_, strike) => {
        const app = await armedApp();
        visit();
        await phone.advance(12_000);
        strike();
        await phone.advance(20_000, () => app.sensors().model === "down");
        expect(app.sensors()).toMatchObject({ model: "down", motion: "on", sound: "on" });
        expect(await onlyEvent(app)).toMatchObject({
            checked: false,
            clipStatus: "kept"
        });

        await phone.advance(30_000);
        expect(app.sensors().model).toBe("ready");
        expectPersonOnCover(await onlyEvent(app));
        expect(toasts).toEqual([]);
    }
);

test("what a model that cannot load left unchecked is checked at the next launch", async () => {
    const first = await armedApp({ modelBroken: true });
    visit();
    await phone.advance(40_000);
    expect(await onlyEvent(first)).toMatchObject({
        label: null,
        checked: false,
        laterPhotos: expect.arrayContaining([expect.anything()])
    });

    phone.settings.modelBroken = false;
    const app = await relaunchApp();
    await phone.advance(10_000);
    expectPersonOnCover(await onlyEvent(app));
    await app.disarm();
    await phone.advance(5000);
    await expectTidy(app);
});

test("a slow model is shown as slow", async () => {
    const app = await armedApp({ latency: { "model.find": 3000 } });
    room.wave();
    await phone.advance(12_000);
    expect(app.sensors().model).toBe("slow");
});

test.each([1, 2, 3, 4, 5, 6])(
    "a kill at step %i of storing a later photo leaves every named file, and no other",
    async (step) => {
        await armedApp();
        visit();
        await phone.advance(11_000);
        const stop = atSaveStep(step, phone.kill);
        await phone.advance(9000, () => !phone.settings.process.alive);
        stop();
        expect(phone.settings.process.alive).toBe(false);

        const app = await relaunchApp();
        // The review stays open until the cooldown ends.
        await phone.advance(30_000);
        await app.disarm();
        await phone.advance(5000);
        const event = await onlyEvent(app);
        expect(event.review).toBeNull();
        expect(phone.files()).toEqual(expect.arrayContaining(filesOf(event)));
        expect(strayFiles([event])).toEqual([]);
        if (event.laterPhotos.length > 0) expectPersonOnCover(event);
    }
);

describe("the screen's brightness", () => {
    const lighting = async () => {
        const app = await armedApp();
        app.store.dispatch(
            require("@/state/sensorsSlice").sensorsChanged({ isLighting: true })
        );
        await phone.advance(100);
        expect(phone.settings.brightness).toBe(1);
        return app;
    };

    test.each([
        ["disarming", (app) => app.disarm()],
        ["leaving the app", (app) => app.setAppState("background")],
        ["a kill", () => relaunchApp()]
    ])("is put back after %s", async (_, end) => {
        await end(await lighting());
        await phone.advance(100);
        expect(phone.settings.brightness).toBe(0.4);
    });
});
