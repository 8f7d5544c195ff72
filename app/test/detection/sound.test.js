import fc from "fast-check";

import { createBaseline } from "@/detection/baseline";
import { createSoundDetector } from "@/detection/sound";

import { record } from "./scenes";

const ROOM_DB = -55;
const SILENCE = -Infinity;

const listen = (buffers, sensitivity = "med") => {
    const detector = createSoundDetector({ sensitivity });
    return buffers.map((buffer) => detector.push(buffer));
};
const triggersOf = (...args) => listen(...args).flatMap(({ triggers }) => triggers);
const secondsOf = (...args) =>
    triggersOf(...args).map(({ atMs }) => Math.round(atMs / 100) / 10);

/** A room with bursts in it, each `[from, seconds, dB above the room]`. */
const roomWith =
    (bursts, roomDb = ROOM_DB) =>
    (t) =>
        roomDb +
        (bursts.find(([from, seconds]) => t >= from && t < from + seconds)?.[2] ?? 0);
const clapAt = (from) => [from, 0.02, 40];

describe.each([
    ["high", 15],
    ["med", 20],
    ["low", 25]
])("at %s the line is +%d dB", (sensitivity, line) => {
    const heard = (seconds, db) =>
        triggersOf(record(roomWith([[5, seconds, db]]), 8), sensitivity);

    test("just over it triggers once, and just under it does not", () => {
        expect(heard(2, line + 0.3)).toHaveLength(1);
        expect(heard(2, line - 0.3)).toEqual([]);
    });

    test("for 300 ms", () => {
        expect(heard(0.33, line + 0.5)).toHaveLength(1);
        expect(heard(0.28, line + 0.5)).toEqual([]);
    });

    test("the meter reads 1 on it", () => {
        const { level, dbAboveBaseline } = listen(
            record(roomWith([[5, 2, line]]), 6),
            sensitivity
        ).at(-1);
        expect(level).toBeCloseTo(1, 1);
        expect(dbAboveBaseline).toBeCloseTo(line, 0);
    });
});

test.each([-80, -55, -42])(
    "one clap triggers in a room at %d dBFS, dated from its start",
    (roomDb) => {
        const [trigger, ...others] = triggersOf(record(roomWith([clapAt(5)], roomDb), 7));
        expect(trigger.atMs).toBe(5000);
        // 20 ms of the 50 ms window are 4 dB less.
        expect(trigger.soundDbAboveBaseline).toBeCloseTo(36, 0);
        expect(others).toEqual([]);
    }
);

test("separate claps each trigger", () => {
    expect(secondsOf(record(roomWith([4, 5, 7.5].map(clapAt)), 9))).toEqual([4, 5, 7.5]);
});

test("a ticking clock does not trigger", () => {
    expect(
        triggersOf(record((t) => ROOM_DB + (t > 5 && t % 1 < 0.02 ? 28 : 0), 20))
    ).toEqual([]);
});

test("a low thud triggers", () => {
    const buffers = record(() => ROOM_DB, 6);
    buffers[40].samples.forEach((_, i, samples) => {
        samples[i] += 0.1 * Math.sin((2 * Math.PI * 20 * i) / 8000);
    });
    expect(secondsOf(buffers)).toEqual([4]);
});

test("a microphone's constant offset hides nothing", () => {
    const buffers = record(roomWith([clapAt(4)]), 6).map((buffer) => ({
        ...buffer,
        samples: buffer.samples.map((sample) => sample + 0.1)
    }));
    expect(secondsOf(buffers)).toEqual([4]);
});

describe("the baseline", () => {
    test("is the median of the last 60 s", () => {
        const readings = listen(record(roomWith([[70, 40, 30]]), 102));
        expect(readings[990].dbAboveBaseline).toBeCloseTo(30, 0);
        expect(readings[1010].dbAboveBaseline).toBeCloseTo(0, 0);
    });

    test("lets an appliance trigger once, and then hears a clap over it", () => {
        const appliance = (t) => ROOM_DB + (t < 65 ? 0 : 21 + 2 * Math.sin(3 * t));
        const sound = (t) => appliance(t) + (t >= 110 && t < 110.05 ? 33 : 0);
        expect(secondsOf(record(sound, 112))).toEqual([65, 110]);
    });

    test("agrees with a sorted list", () => {
        const levels = fc.array(fc.integer({ min: -90, max: 0 }), {
            minLength: 1,
            maxLength: 200,
            size: "max"
        });
        fc.assert(
            fc.property(levels, (all) => {
                const baseline = createBaseline();
                all.forEach((db, n) => baseline.add(n * 1000, db));
                const recent = all.slice(-60).sort((a, b) => a - b);
                expect(baseline.medianDb()).toBeCloseTo(recent[recent.length >> 1]);
            })
        );
    });
});

describe("start-up, silence and drop-outs", () => {
    test("it is ready after 1.5 s of sound", () => {
        expect(listen(record(() => ROOM_DB, 3)).findIndex(({ ready }) => ready)).toBe(14);
    });

    test.each([
        ["digital silence", (t) => (t < 8 ? SILENCE : ROOM_DB)],
        ["dither", (t) => (t < 8 ? -96 : ROOM_DB)],
        ["a pop", (t) => (t < 0.1 ? -5 : ROOM_DB)],
        ["a fade in", (t) => ROOM_DB - 35 * Math.max(1 - t, 0)],
        [
            "a long mute that ends in a pop",
            (t) => (t > 3 && t < 10 ? SILENCE : t >= 10 && t < 10.1 ? -5 : ROOM_DB)
        ]
    ])("%s does not trigger, and a clap after it does", (_, start) => {
        const sound = (t) => (t >= 12 && t < 12.05 ? ROOM_DB + 35 : start(t));
        expect(secondsOf(record(sound, 13))).toEqual([12]);
    });

    test("digital silence is reported, and a very quiet room is not", () => {
        expect(listen(record(() => SILENCE, 3)).at(-1)).toMatchObject({
            silent: true,
            ready: false,
            level: 0
        });
        expect(listen(record(() => SILENCE, 1))[0].silent).toBe(true);
        expect(listen(record(() => -85, 3)).some(({ silent }) => silent)).toBe(false);
    });

    test("a dead microphone that clicks now and then is still reported", () => {
        const clicks = record((t) => (t % 0.5 > 0.47 ? -20 : SILENCE), 4);
        expect(
            listen(clicks)
                .slice(3)
                .filter(({ silent }) => !silent)
        ).toEqual([]);
    });

    describe("a hiccup of up to 200 ms, as on a busy phone,", () => {
        const hiccups = fc.record({
            from: fc.integer({ min: 470, max: 540 }).map((n) => n / 100),
            seconds: fc.integer({ min: 1, max: 20 }).map((n) => n / 100),
            isMissing: fc.boolean()
        });
        const heardWith = (bursts, { from, seconds, isMissing }) => {
            const isLost = (t) => t >= from - 1e-6 && t < from + seconds - 1e-6;
            const sound = (t) => (isLost(t) ? SILENCE : roomWith(bursts)(t));
            const buffers = record(sound, 7, { size: 80 });
            return secondsOf(
                buffers.filter(({ atMs }) => !(isMissing && isLost(atMs / 1000)))
            );
        };

        test("hides no clap beside it", () =>
            fc.assert(
                fc.property(hiccups, (hiccup) => {
                    fc.pre(hiccup.from > 5.015 || hiccup.from + hiccup.seconds < 5.005);
                    expect(heardWith([clapAt(5)], hiccup)).toEqual([5]);
                })
            ));

        test("makes no trigger of a tick", () =>
            fc.assert(
                fc.property(hiccups, (hiccup) => {
                    expect(heardWith([[5, 0.02, 28]], hiccup)).toEqual([]);
                })
            ));
    });

    test("two short sounds are not joined across a drop-out", () => {
        const buffers = record(roomWith([[4.8, 2.4, 22]]), 9);
        expect(
            triggersOf(buffers.filter(({ atMs }) => atMs < 5000 || atMs >= 7000))
        ).toEqual([]);
    });

    test("after a drop-out of minutes, rain that began meanwhile is the new usual", () => {
        const rain = record(() => ROOM_DB + 25, 5).map((buffer) => ({
            ...buffer,
            atMs: buffer.atMs + 200_000
        }));
        const readings = listen([...record(() => ROOM_DB, 10), ...rain]);
        expect(readings.flatMap(({ triggers }) => triggers)).toEqual([]);
        expect(readings.at(-1).ready).toBe(true);
    });

    test("samples that are not numbers do no lasting harm", () => {
        const buffers = record(roomWith([clapAt(5)]), 6);
        buffers[30].samples.fill(NaN, 0, 10).fill(Infinity, 400, 410);
        expect(secondsOf(buffers)).toEqual([5]);
    });

    test("a clock that is nudged loses nothing", () => {
        const buffers = record(roomWith([clapAt(5)]), 6);
        const nudged = buffers.map((buffer, n) => ({
            ...buffer,
            atMs: buffer.atMs + (n % 3) * 8
        }));
        expect(secondsOf(nudged)).toEqual([5]);
    });
});

test("a change of sensitivity takes effect at once and keeps the baseline", () => {
    const detector = createSoundDetector({ sensitivity: "low" });
    const buffers = record(
        roomWith([
            [3, 1, 18],
            [5, 1, 18]
        ]),
        6
    );
    const hear = (some) => some.flatMap((buffer) => detector.push(buffer).triggers);
    expect(hear(buffers.slice(0, 50))).toEqual([]);
    detector.configure({ sensitivity: "high" });
    expect(hear(buffers.slice(50))).toHaveLength(1);
});

test("any sample rate and buffer size give the same triggers", () => {
    const format = fc.record({
        sampleRate: fc.constantFrom(8000, 11025, 16000, 22050, 44100, 48000),
        size: fc.oneof(
            fc.integer({ min: 16, max: 512 }),
            fc.integer({ min: 513, max: 100_000 })
        ),
        seed: fc.nat(999)
    });
    const sound = roomWith([clapAt(2.5), [3.6, 0.02, 27], [4.2, 0.5, 23]]);
    fc.assert(
        fc.property(format, (options) => {
            expect(secondsOf(record(sound, 5, options))).toEqual([2.5, 4.2]);
        }),
        { numRuns: 25 }
    );
});
