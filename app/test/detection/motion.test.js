import fc from "fast-check";

import { createMotionDetector } from "@/detection/motion";

import { NOTHING_IGNORED, firings, readingsOf } from "./readings";
import {
    cover,
    film,
    lit,
    pool,
    ramp,
    room,
    timesOf,
    withShape,
    withWalker
} from "./scenes";

// Looking up a global for each pixel is slow inside Jest.
const { abs, floor, sin } = Math;

const ROOM = room();
const flat = () => 110;
const onAndOff = (t, perSecond) => floor(t * perSecond + 0.01) % 2;
const hunting = (x, y, t) => 0.9 + 0.25 * sin(5 * t);

/** What a lamp in the corner adds, with the sharp shadow of a cupboard. */
const lamp = (x, y) =>
    (0.4 + pool(x, y, 10, 10, 25)) *
    (1 - 0.7 * cover(x, y, { left: 20, top: 25, width: 15, height: 30 }));
const switchedOn = (x, y, t) =>
    0.5 * (1 + 1.5 * lamp(x, y) * ramp(t, 3.1, 0.15)) * (1 - 0.4 * ramp(t, 3.3, 1.2));
const sunPatch = (x, y) =>
    cover(x + y / 3, y, { left: 25, top: 20, width: 20, height: 18 });

const waving = (scene, { swing, ...shape }) =>
    withShape(scene, (t) => t > 3 && { ...shape, left: shape.left + swing * sin(9 * t) });
const HAND = { left: 26, top: 14, width: 9, height: 13, gray: 210, swing: 9 };
const HAND_AT_LENS = {
    left: 15,
    top: -20,
    width: 34,
    height: 90,
    blur: 10,
    gray: 45,
    swing: 22
};

/** In every scene the movement starts at 3 s. */
const PEOPLE = {
    "walks by": withWalker(ROOM),
    "creeps at under a pixel a second": withWalker(ROOM, { left: 10, speed: 0.7 }),
    "is far away": withWalker(ROOM, { left: 10, speed: 4, width: 2.5, height: 8 }),
    "is dimly lit": lit(withWalker(ROOM), () => 0.12),
    "is in the dark corner of a bright room": lit(withWalker(ROOM, { speed: 8 }), (x) =>
        x < 30 ? 0.12 : 1.3
    ),
    "runs past": withWalker(ROOM, {
        left: -18,
        speed: 60,
        width: 16,
        height: 40,
        blur: 3
    }),
    "switches on the light": lit(withWalker(ROOM), switchedOn),
    "walks while the exposure swings": lit(withWalker(ROOM), hunting),
    "fills the frame": withWalker(ROOM, {
        left: -205,
        top: -20,
        width: 200,
        height: 90,
        speed: 60,
        blur: 6
    }),
    "waves a hand": waving(ROOM, HAND),
    "waves a hand before a blank wall": waving(flat, HAND),
    "waves a hand at the lens": waving(ROOM, HAND_AT_LENS),
    "waves a hand at the lens, before a blank wall": waving(flat, HAND_AT_LENS)
};

const LIGHTS = {
    "a lamp comes on and the exposure follows": lit(ROOM, switchedOn),
    "a lamp fades up": lit(
        ROOM,
        (x, y, t) => 0.4 * (1 + 1.5 * lamp(x, y) * ramp(t, 3, 2))
    ),
    "a lamp flickers": lit(
        ROOM,
        (x, y, t) => 0.5 * (1 + pool(x, y, 10, 10, 30) * onAndOff(t, 5))
    ),
    "the only light goes off and on": lit(
        ROOM,
        (x, y, t) => 1 - ramp(t, 2, 0.7) + ramp(t, 5, 0.5)
    ),
    "the exposure swings": lit(ROOM, hunting),
    "the exposure burns the picture out": lit(ROOM, (x, y, t) => 1.4 + 0.6 * sin(3 * t)),
    "the white balance settles": lit(
        ROOM,
        (x, y, t) =>
            1 +
            0.2 *
                ramp(t, 3, 1) *
                (cover(x, y, { left: 5, top: 5, width: 14, height: 20 }) - sunPatch(x, y))
    ),
    "the day breaks": lit(ROOM, (x, y, t) => 0.1 + ramp(t, 0, 8) * (1 - x / 100)),
    "clouds pass over a sun patch": lit(
        ROOM,
        (x, y, t) => 0.7 + 0.25 * sunPatch(x, y) * (1 + sin(1.2 * t))
    ),
    "a sun patch creeps along": lit(
        ROOM,
        (x, y, t) => 0.7 + 0.4 * sunPatch(x - t / 10, y)
    ),
    "the phone's screen glows in the dark": (x, y, t) =>
        0.15 * ROOM(x, y) + 30 * pool(x, y, 32, 40, 18) * onAndOff(t, 1),
    "a television lights the room": lit(
        ROOM,
        (x, y, t) => 0.3 * (1 + lamp(x, y) * abs(sin(12.9 * floor(1.7 * t))))
    ),
    "a router's light blinks": (x, y, t) =>
        0.2 * ROOM(x, y) + 200 * pool(x, y, 20, 20, 1.2) * onAndOff(t, 2)
};

describe.each([
    ["five frames a second", {}, {}],
    ["an upright phone, with gaps between segments", { gapMs: 500 }, { upright: true }],
    ["a frame every 400 ms", { everyMs: 400, gapMs: 300 }, {}],
    ["a frame every 667 ms", { everyMs: 667, gapMs: 300 }, {}]
])("%s", (_, timing, camera) => {
    const filmed = (scene) => film(scene, timesOf(8, timing), camera);

    test.each(Object.keys(PEOPLE))("fires when someone %s", (name) => {
        expect(firings(filmed(PEOPLE[name]))[0]).toBeGreaterThan(3000);
    });

    test.each(Object.keys(LIGHTS))("does not fire when %s", (name) => {
        expect(firings(filmed(LIGHTS[name]))).toEqual([]);
    });
});

describe("sensor noise", () => {
    test.each([
        [1, 3],
        [1, 6],
        [0.03, 3]
    ])("does not fire, with the light at %d and noise of %d", (gain, noise) => {
        const frames = film(
            lit(ROOM, () => gain),
            timesOf(15),
            { noise }
        );
        expect(firings(frames, "high")).toEqual([]);
    });

    test("does not fire when it rises as the light goes", () => {
        const times = timesOf(10);
        const frames = [
            ...film(ROOM, times.slice(0, 20), { noise: 0.5 }),
            ...film(
                lit(ROOM, () => 0.15),
                times.slice(20),
                { noise: 4 }
            )
        ];
        expect(firings(frames)).toEqual([]);
    });
});

describe("sensitivity", () => {
    const pet = film(withWalker(ROOM, { top: 36, width: 9, height: 6 }), timesOf(8));

    test("low lets a pet by, and medium does not", () => {
        expect(firings(pet, "low")).toEqual([]);
        expect(firings(pet, "med")).not.toEqual([]);
    });

    test("high sees a smaller mover than medium", () => {
        const speck = withWalker(flat, { left: 10, speed: 5, width: 2, height: 2 });
        expect(firings(film(speck, timesOf(8)), "med")).toEqual([]);
        expect(firings(film(speck, timesOf(8)), "high")).not.toEqual([]);
    });

    test.each(["fills the frame", "waves a hand at the lens"])(
        "low fires when someone %s",
        (name) => {
            expect(firings(film(PEOPLE[name], timesOf(6)), "low")).not.toEqual([]);
        }
    );

    test("a change takes effect at once, without starting again", () => {
        const detector = createMotionDetector({
            sensitivity: "low",
            ignoredCells: NOTHING_IGNORED
        });
        pet.slice(0, 22).forEach((frame) => detector.push(frame));
        detector.configure({ sensitivity: "med", ignoredCells: NOTHING_IGNORED });
        const readings = pet.slice(22, 25).map((frame) => detector.push(frame));
        expect(readings.every(({ ready, level }) => ready && level > 1)).toBe(true);
        expect(readings.at(-1).fired).toBe(true);
    });
});

describe("breaks in the frames", () => {
    test("it is ready from the second frame", () => {
        expect(readingsOf(film(ROOM, [0, 200, 400])).map(({ ready }) => ready)).toEqual([
            false,
            true,
            true
        ]);
    });

    test("one gap does not lower the three changes to two", () => {
        const twoMoves = withShape(ROOM, (t) => ({
            left: t < 2 ? 0 : t < 2.6 ? 20 : 40,
            top: 9,
            width: 16,
            height: 30,
            gray: 20
        }));
        expect(firings(film(twoMoves, timesOf(5, { gapMs: 500 })))).toEqual([]);
        expect(firings(film(twoMoves, timesOf(5, { everyMs: 667 })))).toEqual([2667]);
    });

    test("a restart in other light does not fire, and someone is seen straight after it", () => {
        const times = timesOf(12).filter((atMs) => atMs < 2000 || atMs >= 8000);
        expect(firings(film(lit(ROOM, switchedOn), times))).toEqual([]);
        expect(firings(film(withWalker(ROOM, { from: 7 }), times))[0]).toBe(8600);
    });

    test("frames that turn upright do not fire, and someone is seen straight after", () => {
        const times = timesOf(6);
        const turning = (scene) => [
            ...film(scene, times.slice(0, 15)),
            ...film(scene, times.slice(15), { upright: true })
        ];
        const readings = readingsOf(turning(ROOM));
        expect(readings.some(({ fired }) => fired)).toBe(false);
        expect(readings[14]).toMatchObject({ upright: false });
        expect(readings[15]).toMatchObject({ upright: true, ready: true });
        expect(firings(turning(withWalker(ROOM, { left: 5 })))[0]).toBe(3600);
    });
});

describe("ignored cells", () => {
    const screen = { left: 8, top: 8, width: 16, height: 16 };
    const television = (x, y, t) =>
        cover(x, y, screen) ? 128 + 120 * sin(x * y + 40 * t * t) : ROOM(x, y);
    const CELLS = { sideways: [9, 10, 17, 18], upright: [7, 8, 13, 14] };

    describe.each(["sideways", "upright"])("%s", (way) => {
        const filmed = (scene) => film(scene, timesOf(7), { upright: way === "upright" });

        test("a television fires, and its cells are the ones that moved", () => {
            expect(readingsOf(filmed(television))[9]).toMatchObject({
                fired: true,
                movedCells: CELLS[way]
            });
        });

        test("ignored, it adds nothing to any reading", () => {
            for (const reading of readingsOf(filmed(television), "high", CELLS)) {
                expect(reading).toMatchObject({
                    fired: false,
                    motionScore: 0,
                    level: 0,
                    movedCells: []
                });
            }
        });

        test("the other way's cells do not apply", () => {
            expect(
                firings(filmed(television), "med", { ...CELLS, [way]: [] })
            ).not.toEqual([]);
        });

        test("someone beside it is still seen", () => {
            const beside = withWalker(television, { left: 26, speed: 5 });
            expect(firings(filmed(beside), "med", CELLS)[0]).toBeGreaterThan(3000);
        });
    });

    test("ignoring every cell takes effect at once", () => {
        const detector = createMotionDetector({
            sensitivity: "med",
            ignoredCells: NOTHING_IGNORED
        });
        const [last, ...others] = film(television, timesOf(2)).reverse();
        expect(
            others
                .reverse()
                .map((frame) => detector.push(frame))
                .at(-1).fired
        ).toBe(true);
        detector.configure({
            sensitivity: "med",
            ignoredCells: { sideways: [...Array(48).keys()], upright: [] }
        });
        expect(detector.push(last)).toMatchObject({
            ready: true,
            fired: false,
            level: 0
        });
    });
});

describe("the view", () => {
    const views = (scene) => readingsOf(film(scene, timesOf(8))).map(({ view }) => view);
    const changesOf = (scene) =>
        views(scene).filter((view, n, all) => view !== all[n - 1]);

    test.each([
        ["a lit room", ROOM, "clear"],
        ["a dim room", lit(ROOM, () => 0.15), "clear"],
        ["a room at night", lit(ROOM, () => 0.03), "dark"],
        ["light through a cloth", (x, y) => 30 + 60 * pool(x, y, 20, 20, 25), "covered"]
    ])("is judged for %s", (_, scene, view) => {
        expect(views(scene).at(-1)).toBe(view);
    });

    test("follows the light going off and coming back", () => {
        const scene = lit(ROOM, (x, y, t) => (t > 1 && t < 5 ? 0 : 1));
        expect(changesOf(scene)).toEqual(["clear", "dark", "clear"]);
    });

    test("does not flicker", () => {
        expect(changesOf(lit(ROOM, (x, y, t) => onAndOff(t, 1)))).toEqual(["clear"]);
    });
});

describe("in any room, with frames missing", () => {
    const between = (least, most) =>
        fc.integer({ min: least * 100, max: most * 100 }).map((n) => n / 100);
    const filming = fc
        .record({
            seed: fc.nat(999),
            noise: between(0, 2),
            upright: fc.boolean(),
            gaps: fc.array(fc.constantFrom(180, 200, 200, 220, 400, 700), {
                minLength: 14,
                maxLength: 14
            })
        })
        .map(({ gaps, ...camera }) => ({
            ...camera,
            times: gaps.map((_, n) => gaps.slice(0, n).reduce((sum, gap) => sum + gap, 0))
        }));
    const light = fc.record({
        dim: between(0.3, 0.7),
        added: between(-0.25, 0.7),
        centre: fc.tuple(fc.nat(63), fc.nat(47)),
        radius: between(12, 60),
        seconds: between(0.05, 2),
        swing: between(0, 0.2)
    });
    const gainOf =
        ({ dim, added, centre, radius, seconds, swing }) =>
        (x, y, t) =>
            (dim + added * pool(x, y, ...centre, radius) * ramp(t, 0.7, seconds)) *
            (1 + swing * sin(4 * t));

    test("a lamp and the exposure never fire", () => {
        fc.assert(
            fc.property(filming, light, ({ times, ...camera }, lighting) => {
                const frames = film(
                    lit(room(camera.seed), gainOf(lighting)),
                    times,
                    camera
                );
                expect(firings(frames)).toEqual([]);
            })
        );
    });

    test("someone walking in that light always fires", () => {
        fc.assert(
            fc.property(
                filming,
                light,
                between(5, 15),
                ({ times, ...camera }, lighting, speed) => {
                    const walking = withWalker(room(camera.seed), {
                        from: 0.5,
                        left: 0,
                        speed
                    });
                    expect(
                        firings(film(lit(walking, gainOf(lighting)), times, camera))
                    ).not.toEqual([]);
                }
            )
        );
    });
});
