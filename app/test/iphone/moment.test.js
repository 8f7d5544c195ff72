import { phone, room } from "../support/phone/index.js";
import { armedApp, installApp, t0Of, untilNextSegment } from "./support/app.js";
import {
    expectBetween,
    expectClipInRealTime,
    expectPhotosOnTime,
    expectPlayableClip,
    expectWholeEvent,
    onlyEvent,
    photosOf
} from "./support/expectations.js";

const QUICK = { "camera.start": 80, "camera.finish": 20 };
// Half a second between segments, and the last frame of each is read 2.4 s after its end.
const SLOW = { "camera.start": 450, "camera.finish": 50, "video.frame": 225 };

describe.each([
    ["short gaps", QUICK, [0, 400, 900, 1300, 1700, 2050]],
    ["long gaps and late frames", SLOW, [0, 300, 700, 1100, 1500, 1900, 2300]]
])("with %s", (_, latency, phases) => {
    test.each(phases)(
        "a clap %i ms into a segment is caught at its moment",
        async (inMs) => {
            const app = await armedApp({ latency });
            await untilNextSegment();
            const clapAtMs = room.clap({ inMs });
            await phone.advance(12_000);

            const event = await onlyEvent(app);
            expect(event.trigger).toBe("sound");
            expect(Math.abs(t0Of(event) - clapAtMs)).toBeLessThanOrEqual(50);
            expectWholeEvent(event, clapAtMs);
        }
    );

    test.each(phases)(
        "a wave %i ms into a segment is caught at its moment",
        async (inMs) => {
            const app = await armedApp({ latency });
            await untilNextSegment();
            const waveAtMs = room.wave({ inMs, forMs: 3000 });
            await phone.advance(14_000);

            const event = await onlyEvent(app);
            expect(event.trigger).toBe("motion");
            // Three frames in a row, perhaps with a gap among them.
            expectBetween(t0Of(event) - waveAtMs, 0, 1200);
            expectWholeEvent(event);
            expect(photosOf(event).map(({ hand }) => hand)).toEqual([true, true, true]);
        }
    );
});

test("the camera records silent, unmirrored 720p from the front", async () => {
    const requests = [];
    const app = await installApp();
    phone.observe((name, detail) => name === "camera.record" && requests.push(detail));
    await app.arm();
    await phone.advance(1000);

    expect(requests[0]).toMatchObject({
        options: { maxDuration: 2, codec: "avc1" },
        props: { facing: "front", mute: true, videoQuality: "720p" }
    });
    expect(requests[0].props.mirror).toBeFalsy();
});

test("a still and quiet room gives no event, and both sensors stay on", async () => {
    const app = await armedApp();
    const seen = new Set();
    app.store.subscribe(() => seen.add(`${app.sensors().motion} ${app.sensors().sound}`));
    await phone.advance(90_000);

    expect(await app.events()).toEqual([]);
    expect([...seen]).toEqual(["on on"]);
});

test("a trigger just after arming has a shorter pre-roll, and says so", async () => {
    const app = await installApp();
    await app.arm();
    await phone.advance(10_000, () => app.sensors().sound === "on");
    const clapAtMs = room.clap({ inMs: 100 });
    await phone.advance(9000);

    const event = await onlyEvent(app);
    const recordedMs = clapAtMs - phone.settings.recordings[0].startMs;
    expect(recordedMs).toBeLessThan(4000);
    expect(Math.abs(event.clip.preRollSec * 1000 - recordedMs)).toBeLessThanOrEqual(100);
    expectPhotosOnTime(event, clapAtMs);
    expectClipInRealTime(event, clapAtMs);
});

test.each([
    ["before", 0, 1500],
    ["after", 1500, 0]
])(
    "motion %s a clap, though found later, makes one event of both",
    async (_, waveInMs, clapInMs) => {
        const app = await armedApp({ latency: SLOW });
        await untilNextSegment();
        room.wave({ inMs: 300 + waveInMs, forMs: 3000 });
        const clapAtMs = room.clap({ inMs: 300 + clapInMs });
        await phone.advance(15_000);

        const event = await onlyEvent(app);
        expect(event.trigger).toBe("both");
        expect(event.motionScore).toBeGreaterThan(0.05);
        expect(event.soundDbAboveBaseline).toBeGreaterThan(20);
        expectWholeEvent(event, clapAtMs);
    }
);

test("a second trigger makes a second event only after the cooldown", async () => {
    const app = await armedApp();
    const [first, , third] = [0, 29_000, 32_000].map((inMs) => room.clap({ inMs }));
    await phone.advance(42_000);

    const offsets = (await app.events()).map(
        (event, i) => t0Of(event) - [first, third][i]
    );
    expect(offsets).toHaveLength(2);
    offsets.forEach((offsetMs) => expectBetween(offsetMs, -50, 50));
});

test.each([
    ["landscapeLeft", 256],
    ["portraitUpsideDown", 144]
])(
    "a phone standing in %s gives upright photos and clips",
    async (orientation, width) => {
        const app = await armedApp({ orientation });
        room.clap();
        await phone.advance(9000);

        const event = await onlyEvent(app);
        expectWholeEvent(event);
        expect(photosOf(event)[0].width).toBe(width);
    }
);

test("a phone turned mid-event gives a playable clip, and goes on watching", async () => {
    const app = await armedApp();
    room.clap();
    await phone.advance(1500);
    phone.settings.orientation = "landscapeLeft";
    await phone.advance(9000);

    const event = await onlyEvent(app);
    expectPhotosOnTime(event);
    expectBetween(expectPlayableClip(event).durationMs, 9000, 11_000);
    expect(app.sensors()).toMatchObject({ motion: "on", upright: false });
});

// A crystal that is 20 parts in a million out drifts as far in a day and a half.
test.each([20_000, -20_000])("a microphone %i ppm out moves no photo", async (ppm) => {
    const app = await armedApp({ audioDriftPpm: ppm });
    await phone.advance(130_000);
    const clapAtMs = room.clap();
    await phone.advance(9000);

    expectWholeEvent(await onlyEvent(app), clapAtMs);
});

test.each([-3_600_000, 3_600_000])(
    "setting the clock by %i ms changes neither the cooldown nor the count",
    async (byMs) => {
        const app = await armedApp();
        room.clap();
        await phone.advance(2000);
        phone.setWallClock(Date.now() + byMs);
        room.clap({ inMs: 10_000 });
        await phone.advance(30_000);
        expectPlayableClip(await onlyEvent(app));

        const clapTime = Date.now();
        room.clap();
        await phone.advance(9000);
        const times = (await app.events()).map(({ detectedAt }) =>
            Date.parse(detectedAt)
        );
        expect(times.filter((time) => Math.abs(time - clapTime) <= 50)).toHaveLength(1);
        const midnight = (days) => new Date(2027, 0, 6 + days).toISOString();
        expect(await app.archive.count(midnight(0), midnight(1))).toBe(2);
    }
);
