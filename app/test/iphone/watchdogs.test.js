import { phone, room } from "../support/phone/index.js";
import { armedApp, installApp, relaunchApp, untilNextSegment } from "./support/app.js";
import {
    expectBetween,
    expectPlayableClip,
    expectTidy,
    expectWholeEvent,
    onlyEvent
} from "./support/expectations.js";

const TRIGGERS = { motion: room.wave, sound: room.clap };
const OTHER = { motion: "sound", sound: "motion" };

const failAlways = (call) =>
    phone.observe((name) => {
        if (name === call) throw new Error("Cannot Decode");
    });

/** Collects each status that a sensor goes through from now on. */
const statusesOf = (app, sensor) => {
    const statuses = [app.sensors()[sensor]];
    app.store.subscribe(() => {
        const status = app.sensors()[sensor];
        if (status !== statuses.at(-1)) statuses.push(status);
    });
    return statuses;
};

const expectItDetects = async (app, sensor) => {
    await phone.advance(5000);
    await untilNextSegment();
    TRIGGERS[sensor]();
    await phone.advance(10_000);
    const event = await onlyEvent(app);
    expect(event.trigger).toBe(sensor);
    expectWholeEvent(event);
    await app.disarm();
    await phone.advance(3000);
    await expectTidy(app);
};

test("a room at -105 dBFS is not taken for a dead microphone, and a clap in it is heard", async () => {
    const app = await installApp();
    phone.settings.audioScale = 0.005;
    await app.arm();
    const statuses = statusesOf(app, "sound");
    await phone.advance(3000);
    expect(statuses).toEqual(["starting", "on"]);
    await expectItDetects(app, "sound");
});

describe.each([
    ["a recording that never ends", "motion", phone.camera.hang],
    ["a frozen picture", "motion", phone.camera.freeze],
    ["a recording that fails", "motion", phone.camera.failNext],
    ["a microphone cut by Siri or a video", "sound", phone.microphone.takeSession],
    ["a microphone that gives only zeros", "sound", phone.microphone.mute]
])("%s", (_, sensor, strike) => {
    test.each([10, 1900])(
        "%i ms into a segment is shown, and mended in 10 s",
        async (inMs) => {
            const app = await armedApp();
            await untilNextSegment();
            await phone.advance(inMs);
            const [struck, other] = [sensor, OTHER[sensor]].map((each) =>
                statusesOf(app, each)
            );
            strike();
            // A fault of the next recording begins when that does.
            if (strike === phone.camera.freeze) await untilNextSegment();
            await phone.advance(10_000);

            expect(struck).toEqual(["on", "down", "on"]);
            expect(other).toEqual(["on"]);
            await expectItDetects(app, sensor);
        }
    );
});

describe.each([
    ["a call", "sound", phone.microphone.setOnCall],
    ["the system's hold on the camera", "motion", phone.camera.setTaken]
])("%s", (_, sensor, setWithheld) => {
    test("is shown for as long as it lasts, and mended 10 s after", async () => {
        const app = await armedApp();
        const statuses = statusesOf(app, sensor);
        setWithheld(true);
        await phone.advance(5000);
        expect(statuses).toEqual(["on", "down"]);
        await phone.advance(60_000);
        expect(statuses).toEqual(["on", "down"]);

        setWithheld(false);
        await phone.advance(10_000);
        expect(statuses).toEqual(["on", "down", "on"]);
        await expectItDetects(app, sensor);
    });

    test("leaves the other sensor detecting", async () => {
        const app = await armedApp();
        setWithheld(true);
        await phone.advance(8000);
        TRIGGERS[OTHER[sensor]]();
        await phone.advance(12_000);

        expect(await onlyEvent(app)).toMatchObject({
            trigger: OTHER[sensor],
            clipStatus: sensor === "sound" ? "kept" : "noCamera"
        });
    });
});

test.each([3000, 5000, 6000])(
    "a camera that takes %i ms to open is not restarted before its first segment",
    async (ms) => {
        const app = await installApp({ latency: { "camera.ready": ms } });
        await app.arm();
        const statuses = statusesOf(app, "motion");
        await phone.advance(ms + 6000);
        expect(statuses).toEqual(["starting", "on"]);
        await expectItDetects(app, "motion");
    }
);

test("a reset of the media services is mended for both sensors in 10 s", async () => {
    const app = await armedApp();
    const statuses = ["motion", "sound"].map((sensor) => statusesOf(app, sensor));
    phone.resetMediaServices();
    await phone.advance(10_000);

    expect(statuses).toEqual(Array(2).fill(["on", "down", "on"]));
    await expectItDetects(app, "motion");
});

test.each(["video.load", "video.decode", "image.render", "image.save"])(
    "a camera whose %s call keeps failing is not called on",
    async (call) => {
        const app = await armedApp();
        const mend = failAlways(call);
        await phone.advance(7000);
        const statuses = statusesOf(app, "motion");
        await phone.advance(20_000);
        expect(statuses).toEqual(["down"]);

        mend();
        await phone.advance(10_000);
        await expectItDetects(app, "motion");
    }
);

test("a camera that hangs mid-event leaves the footage before it", async () => {
    const app = await armedApp();
    await untilNextSegment();
    room.clap({ inMs: 300 });
    await phone.advance(2500);
    phone.camera.hang();
    await phone.advance(12_000);

    const event = await onlyEvent(app);
    expect(event.photos).toHaveLength(3);
    expectBetween(expectPlayableClip(event).durationMs, 6500, 11_000);
});

test.each([
    ["camera", "motion", "sound"],
    ["microphone", "sound", "motion"]
])(
    "with the %s denied, the other sensor works alone",
    async (device, denied, working) => {
        const permissions = {
            camera: "granted",
            microphone: "granted",
            [device]: "denied"
        };
        const app = await armedApp({ permissions });
        expect(app.sensors()).toMatchObject({ [denied]: "denied", [working]: "on" });

        room.wave();
        room.clap();
        await phone.advance(12_000);
        expect((await onlyEvent(app)).trigger).toBe(working);
    }
);

test("no sensor is called on before it can detect", async () => {
    for (const sensor of ["motion", "sound"]) {
        const app = await installApp();
        await app.arm();
        await phone.advance(10_000, () => app.sensors()[sensor] === "on");
        expect(app.sensors()[sensor]).toBe("on");
        TRIGGERS[sensor]();
        await phone.advance(6000);
        expect((await onlyEvent(app)).trigger).toBe(sensor);
    }
});

test("a relaunch while armed is paused, and knows since when it did not watch", async () => {
    await armedApp();
    await phone.advance(45_000);
    const killedAt = Date.now();
    phone.kill();
    phone.suspend(3_600_000);
    const app = await relaunchApp();
    await phone.advance(1000);

    expect(app.monitor().state).toBe("paused");
    expectBetween(killedAt - Date.parse(app.monitor().watchedUntil), 0, 10_000);
    await expectTidy(app);

    await app.arm();
    await phone.advance(3000);
    await expectItDetects(app, "sound");
});

test.each([0, 100, 320, 400, 600])(
    "disarming %i ms after arming and arming again leaves one working watch",
    async (afterMs) => {
        const app = await installApp();
        await app.arm();
        await phone.advance(afterMs);
        await app.disarm();
        await app.arm();
        const statuses = ["motion", "sound"].map((sensor) => statusesOf(app, sensor));
        await phone.advance(8000);

        expect(statuses).toEqual(Array(2).fill(["starting", "on"]));
        expect(phone.held()).toMatchObject({ cameras: 1, microphones: 1 });
    }
);
