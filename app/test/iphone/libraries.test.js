// What the Expo libraries' own behaviour could cost the app.
import { phone, room } from "../support/phone/index.js";
import { armedApp, installApp, untilNextSegment } from "./support/app.js";
import {
    expectBetween,
    expectPlayableClip,
    expectTidy,
    expectWholeEvent,
    onlyEvent,
    photosOf
} from "./support/expectations.js";

const callsOf = (wanted) => {
    const calls = [];
    phone.observe((name, detail) => name === wanted && calls.push(detail));
    return calls;
};

const expectTidyOnceDisarmed = async (app) => {
    await app.disarm();
    await phone.advance(20_000);
    await expectTidy(app);
};

test("a watch with no events writes at most 1.2 times the video's own bytes", async () => {
    const app = await armedApp({ timeCode: false });
    const written = (phone.settings.bytesWritten = { video: 0, other: 0 });
    await phone.advance(120_000);

    expect(await app.events()).toEqual([]);
    expectBetween((written.video + written.other) / written.video, 1, 1.2);
});

test("each segment is decoded in one batch, and reading never cuts the microphone", async () => {
    const app = await installApp();
    const [starts, recordings, batches] = [
        "audio.start",
        "camera.recorded",
        "video.decode"
    ].map(callsOf);
    await app.arm();
    await phone.advance(10_000);
    expect(batches.map(({ times }) => times.length)).toEqual(recordings.map(() => 10));

    room.wave();
    await phone.advance(12_000);
    expectWholeEvent(await onlyEvent(app));
    expect(starts).toHaveLength(1);
});

describe("a decode that hangs", () => {
    test("once does not hold up an event's photos or clip", async () => {
        const app = await armedApp();
        phone.settings.hungDecodes = 1;
        await untilNextSegment();
        room.clap({ inMs: 500 });
        await phone.advance(2700);
        expect((await onlyEvent(app)).photos).toHaveLength(3);

        await phone.advance(12_000);
        expectWholeEvent(await onlyEvent(app));
        expect(app.sensors().motion).toBe("on");
        await expectTidyOnceDisarmed(app);
    });

    test("every time is shown, and stops neither saving nor recovery", async () => {
        const app = await armedApp();
        phone.settings.hungDecodes = Infinity;
        phone.microphone.takeSession();
        await phone.advance(8000);
        expect(app.sensors()).toMatchObject({ motion: "down", sound: "on" });

        room.clap();
        await phone.advance(15_000);
        expectPlayableClip(await onlyEvent(app));

        phone.settings.hungDecodes = 0;
        await phone.advance(40_000);
        expect(app.sensors().motion).toBe("on");
        expect((await onlyEvent(app)).photos).toHaveLength(3);
        await expectTidyOnceDisarmed(app);
    });
});

test("pictures that come after their time limit are released", async () => {
    const app = await armedApp();
    phone.settings.latency["video.frame"] = 1500;
    await phone.advance(8000);
    await expectTidyOnceDisarmed(app);
});

test("during a call the microphone is tried less and less often", async () => {
    const app = await armedApp();
    const starts = callsOf("audio.start");
    phone.microphone.setOnCall(true);
    await phone.advance(60_000);
    expectBetween(starts.length, 10, 15);

    phone.microphone.setOnCall(false);
    await phone.advance(10_000);
    phone.microphone.takeSession();
    await phone.advance(4500);
    expect(app.sensors().sound).toBe("on");
});

test("photos are upright under rotation lock", async () => {
    const app = await armedApp({
        orientation: "landscapeLeft",
        reportsOrientation: false
    });
    room.clap();
    await phone.advance(9000);

    expect(photosOf(await onlyEvent(app))).toMatchObject(
        Array(3).fill({ width: 256, height: 144 })
    );
});
