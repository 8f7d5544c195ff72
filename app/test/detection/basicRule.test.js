import fc from "fast-check";

import { createArea } from "@/detection/area";
import { createBasicRule } from "@/detection/basicRule";

import { NOTHING_IGNORED, firings, readingsOf } from "./readings";
import { film, room, timesOf, withShape, withWalker } from "./scenes";

const SIZE = 64 * 48;
const GROUND = 100;

const frameOf = (pixels, n) => ({ atMs: n * 200, pixels, width: 64, height: 48 });

/** A flat frame whose first `count` pixels from `from` are brighter by `step`. */
const strip = (from, count, step) =>
    new Uint8Array(SIZE).fill(GROUND).fill(GROUND + step, from, from + count);

/** A strip that grows by `count` pixels on each of `changes` frames. */
const growing = (count, { step = 60, changes = 3 } = {}) =>
    Array.from({ length: changes + 1 }, (_, n) => frameOf(strip(0, n * count, step), n));

/** Whether the rule alone fires on each frame after the first. */
const verdicts = ([first, ...rest], sensitivity) => {
    const judge = createBasicRule(first);
    const area = createArea(first, NOTHING_IGNORED);
    return rest.map(
        (frame) => judge(frame, area, { sensitivity, isSparse: false }).fired
    );
};

describe.each([
    ["high", 0.02],
    ["med", 0.05],
    ["low", 0.1]
])("at %s the share must exceed %d", (sensitivity, share) => {
    const under = Math.floor(share * SIZE);

    test("one pixel over fires on the third frame", () => {
        expect(verdicts(growing(under + 1), sensitivity)).toEqual([false, false, true]);
    });

    test("one pixel under does not", () => {
        expect(verdicts(growing(under, { changes: 8 }), sensitivity)).not.toContain(true);
    });

    test.each([26, -26])("a step of %d counts", (step) => {
        expect(verdicts(growing(under + 1, { step }), sensitivity)).toContain(true);
    });

    test.each([25, -25])("a step of %d does not", (step) => {
        expect(verdicts(growing(under + 1, { step }), sensitivity)).not.toContain(true);
    });

    test("a block that comes and goes in one place fires", () => {
        const frames = [0, 1, 0, 1].map((on, n) =>
            frameOf(strip(640, on * (under + 1), 26), n)
        );
        expect(verdicts(frames, sensitivity)).toEqual([false, false, true]);
    });
});

test("a still frame starts the count again, and every later frame of a row fires", () => {
    const frames = [0, 1, 2, 2, 3, 4, 5, 6, 6].map((k, n) =>
        frameOf(strip(0, k * 320, 60), n)
    );
    expect(firings(frames, "low")).toEqual([1200, 1400]);
});

test.each(["high", "med", "low"])("at %s a box must move three times", (sensitivity) => {
    const moving = (moves) =>
        withShape(
            () => GROUND,
            (t) => ({
                left: 2 + 8 * Math.min(Math.max(Math.round(5 * t) - 10, 0), moves),
                top: 10,
                width: 20,
                height: 24,
                gray: 200
            })
        );
    expect(firings(film(moving(2), timesOf(6)), sensitivity)).toEqual([]);
    expect(firings(film(moving(3), timesOf(6)), sensitivity)).toEqual([2600]);
});

test("the meter reads 1 on the trigger line", () => {
    expect(readingsOf(growing(307), "low")[1].level).toBeCloseTo(1, 2);
    expect(readingsOf(growing(154), "low")[1].level).toBeCloseTo(0.5, 2);
});

test("motionScore is the rule's score whatever the frames and the sensitivity", () => {
    const pixels = fc
        .uint8Array({ minLength: 1, maxLength: 97, size: "max" })
        .map((tile) => new Uint8Array(SIZE).map((_, i) => tile[i % tile.length]));
    const frames = fc.array(pixels, { minLength: 2, maxLength: 5 });
    fc.assert(
        fc.property(frames, fc.constantFrom("low", "med", "high"), (all, sensitivity) => {
            const readings = readingsOf(all.map(frameOf), sensitivity);
            for (let n = 1; n < all.length; n++) {
                const changed = all[n].filter(
                    (gray, i) => Math.abs(gray - all[n - 1][i]) > 25
                );
                expect(readings[n].motionScore).toBe(changed.length / SIZE);
                expect(Number.isFinite(readings[n].level)).toBe(true);
            }
        })
    );
});

test("in steady light, whatever the plain rule catches fires on the same frame", () => {
    const mover = fc.record({
        speed: fc.integer({ min: 10, max: 80 }),
        width: fc.integer({ min: 10, max: 60 }),
        height: fc.integer({ min: 20, max: 60 }),
        blur: fc.integer({ min: 1, max: 6 }),
        gray: fc.integer({ min: 0, max: 255 })
    });
    const ground = fc.oneof(
        fc.nat(99).map(room),
        fc.constant(() => GROUND)
    );
    let caught = 0;
    fc.assert(
        fc.property(ground, mover, (scene, shape) => {
            const entering = withWalker(scene, {
                ...shape,
                from: 0,
                top: 0,
                left: -shape.width
            });
            const readings = readingsOf(film(entering, timesOf(2)), "low");
            const isOver = (n) => readings[n]?.motionScore > 0.1;
            const first = readings.findIndex((_, n) => [n - 2, n - 1, n].every(isOver));
            expect(readings.findIndex(({ fired }) => fired)).toBe(first);
            if (first >= 0) caught++;
        })
    );
    expect(caught).toBeGreaterThan(10);
});
