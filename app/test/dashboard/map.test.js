import fc from "fast-check";

import {
    ZOOM,
    dragged,
    magnified,
    metresPerPoint,
    pointOf
} from "@/components/HomeLocation/viewport";

const between = (min, max) => fc.double({ min, max, noNaN: true });

test("the place under a finger stays under it, even across the date line", () => {
    const view = fc.record({
        latitude: between(-70, 70),
        longitude: fc.oneof(between(-180, 180), fc.constant(179.999)),
        zoom: between(3, ZOOM.max)
    });
    fc.assert(
        fc.property(view, between(-200, 200), between(-200, 200), (before, dx, dy) => {
            const after = dragged(before, dx, dy);
            expect(pointOf(before, after)).toEqual([
                expect.closeTo(dx),
                expect.closeTo(dy)
            ]);
            expect(Math.abs(after.longitude)).toBeLessThanOrEqual(180);
        })
    );
});

test("the map stops at the poles and at its zoom limits", () => {
    const view = { latitude: 0, longitude: 0, zoom: 2 };
    expect(dragged(view, 0, 5000).latitude).toBe(85);
    expect(magnified(view, 1e-9).zoom).toBe(ZOOM.min);
    expect(magnified(view, 1e9).zoom).toBe(ZOOM.max);
});

test("a minute of latitude is drawn a nautical mile long", () => {
    const view = { latitude: 60, longitude: 25, zoom: 13 };
    const [, y] = pointOf({ ...view, latitude: 60 + 1 / 60 }, view);
    expect(-y * metresPerPoint(view)).toBeCloseTo(1855, -1);
});
