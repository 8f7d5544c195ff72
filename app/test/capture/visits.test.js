import fc from "fast-check";

import { REVIEW } from "@/config";

import { armHome, cat, curtain, person, swaying } from "./home";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] }));

const isWithin =
    ([from, to]) =>
    (time) =>
        time >= from && time < to;

const eventsAfter = async (seconds, scene, modelState = "up") => {
    const home = armHome(scene);
    home.model.setState(modelState);
    await home.runUntil(seconds);
    return { home, events: await home.events() };
};

describe("later photos", () => {
    test("someone who comes 10 s after a bang is pictured, named and made the cover", async () => {
        const visit = [15, 19];
        const { home, events } = await eventsAfter(40, {
            bangs: [5],
            actors: [person(visit)]
        });

        expect(events).toMatchObject([
            { trigger: "both", label: "person", checked: true, review: null }
        ]);
        const [{ photoTimes, laterTimes, laterPhotos, coverTime, at }] = events;
        expect(photoTimes.slice(0, 3)).toEqual(
            [0, 0.5, 1].map((sec) => expect.closeTo(at + sec))
        );
        expect(laterTimes.length).toBeGreaterThan(0);
        expect([coverTime, ...laterTimes].every(isWithin(visit))).toBe(true);
        expect(laterPhotos.map(({ offsetMs }) => at + offsetMs / 1000)).toEqual(
            laterTimes.map((time) => expect.closeTo(time))
        );
        expect(home.fileCount()).toBe(photoTimes.length + 1);
    });

    test.each(["up", "down", "hung"])(
        "a visit of one second beside a pacing cat is pictured whenever it falls, with the model %s",
        (state) =>
            fc.assert(
                fc.asyncProperty(fc.integer({ min: 90, max: 450 }), async (tenths) => {
                    const visit = [tenths / 10, tenths / 10 + 1];
                    const { events } = await eventsAfter(
                        visit[1] + 9,
                        { actors: [cat([2, 99]), person(visit)] },
                        state
                    );
                    const isInClip = events.some(
                        ({ at }) => visit[0] > at && visit[0] < at + 5
                    );
                    const times = events.flatMap(({ photoTimes }) => photoTimes);
                    expect(
                        times.some(isWithin(visit)) || (isInClip && state !== "up")
                    ).toBe(true);
                    if (state === "up")
                        expect(events.some(({ label }) => label === "person")).toBe(true);
                }),
                { numRuns: 8 }
            )
    );

    test("a small person displaces larger things that moved", async () => {
        const boxes = [8, 12, 16].map((at, n) => ({
            ...person([at + 3, at + 5], {
                left: 14 * n,
                width: 9,
                height: 30,
                gray: 250 - 100 * n,
                speed: 4
            }),
            label: null
        }));
        const visit = [27, 29];
        const actors = [
            ...boxes,
            person(visit, { left: 52, width: 3, height: 9, speed: 4 })
        ];
        const { events } = await eventsAfter(40, { bangs: [5], actors });
        expect(events[0].laterTimes).toHaveLength(3);
        expect(isWithin(visit)(events[0].coverTime)).toBe(true);
    });

    test("inside the clip, only a person whom the three photos miss gets one", async () => {
        const visit = [7.5, 9.5];
        const missed = await eventsAfter(40, { bangs: [5], actors: [person(visit)] });
        expect(missed.events[0].laterTimes.some(isWithin(visit))).toBe(true);

        const shown = await eventsAfter(40, { actors: [person([5, 9])] });
        expect(shown.events).toMatchObject([{ label: "person", laterPhotos: [] }]);
        const pet = await eventsAfter(40, { bangs: [5], actors: [cat(visit)] });
        expect(pet.events).toMatchObject([{ label: "pet", laterPhotos: [] }]);
    });
});

describe("the label", () => {
    const poster = (shape) =>
        swaying("person", [0, 99], { reach: 0, gray: 40, ...shape });

    test.each([
        ["across the room", { left: 5, top: 5, width: 10, height: 25 }],
        ["that the cat walks past", { left: 46, top: 18, width: 12, height: 26 }]
    ])("a poster %s names no event", async (_, shape) => {
        const { events } = await eventsAfter(36, {
            actors: [poster(shape), cat([2, 20])]
        });
        expect(events).toMatchObject([{ label: "pet", checked: true }]);
    });

    test("someone in an ignored area names no event", async () => {
        const sideways = Array.from({ length: 48 }, (_, cell) => cell).filter(
            (cell) => cell % 8 < 4
        );
        const television = swaying("person", [0, 99], {
            left: 12,
            reach: 5,
            top: 8,
            width: 8,
            height: 20,
            gray: 30
        });
        const { events } = await eventsAfter(36, {
            actors: [television, cat([2, 20])],
            ignoredCells: { sideways, upright: [] }
        });
        expect(events).toMatchObject([{ label: "pet" }]);
    });

    test("the model does not run while nothing moves", async () => {
        const { home, events } = await eventsAfter(45, { bangs: [5] });
        expect(events).toMatchObject([
            { label: null, checked: true, laterPhotos: [], review: null }
        ]);
        expect(home.model.looks).toEqual([]);
    });

    test("it runs at most 15 times for an event, and less on a slow phone", async () => {
        const crowd = Array.from({ length: 29 }, (_, n) =>
            person([2 + n, 3 + n], { left: (n * 23) % 50, gray: (n * 97) % 250 })
        );
        const runsAt = async (runTimeMs) => {
            const home = armHome({ actors: crowd });
            home.model.runTimeMs = runTimeMs;
            await home.runUntil(40);
            expect(await home.events()).toHaveLength(1);
            return home.model.looks.length;
        };
        expect(await runsAt(0)).toBe(REVIEW.mostRuns);
        expect(await runsAt(2000)).toBe(6);
    });

    test.each([
        ["comes back", (home) => home.model.setState("up")],
        [
            "is there at the next launch",
            (home) => Object.assign(home.model, { state: "up" }) && home.relaunch()
        ]
    ])(
        "an event is unchecked while the model is down, and checked when it %s",
        async (_, bringBack) => {
            const visit = [7, 9];
            const { home, events } = await eventsAfter(
                45,
                { bangs: [5], actors: [person(visit)] },
                "down"
            );
            expect(events).toMatchObject([
                { label: null, checked: false, clipStatus: "kept", photos: [{}, {}, {}] }
            ]);

            await bringBack(home);
            const [event] = await home.events();
            expect(event).toMatchObject({ label: "person", checked: true, review: null });
            expect(isWithin(visit)(event.coverTime)).toBe(true);
            expect(home.fileCount()).toBe(event.photoTimes.length + 1);
        }
    );

    test("a hung model changes no event's time, photos or clip, and does not hold up stopping", async () => {
        const scene = { actors: [cat([2, 40]), person([33, 36])] };
        const keptOf = ({ events }) =>
            events.map(({ at, photos, clip }) => [at, photos.length, clip.durationSec]);
        const hung = await eventsAfter(45, scene, "hung");
        expect(keptOf(hung)).toEqual(keptOf(await eventsAfter(45, scene)));
        await hung.home.stop();
    });
});

describe("restless areas", () => {
    const lateEvents = ({ events }) => events.filter(({ at }) => at > 70);

    test("a curtain stops making events, and makes one again after a long rest", async () => {
        const late = lateEvents(
            await eventsAfter(262, { actors: [curtain([2, 120]), curtain([255, 262])] })
        );
        expect(late.map(({ at }) => Math.floor(at / 5) * 5)).toEqual([255]);
    });

    const inside = { left: 47, top: 4, width: 5, height: 18, speed: 3 };
    test.each([
        ["crosses the room", person([100, 104]), "up"],
        ["stays inside the area", person([100, 104], inside), "up"],
        ["is in it for one second", person([100, 101], inside), "up"],
        ["stays inside it while the model is down", person([100, 104], inside), "down"]
    ])("someone who %s is pictured", async (_, visitor, state) => {
        const late = lateEvents(
            await eventsAfter(112, { actors: [curtain([2, 200]), visitor] }, state)
        );
        expect(late.flatMap(({ photoTimes }) => photoTimes).some(visitor.shapeAt)).toBe(
            true
        );
    });

    test("someone who lingers until they are learnt keeps making events", async () => {
        const sitter = swaying("person", [2, 200], {
            left: 20,
            reach: 2,
            top: 12,
            width: 8,
            height: 20,
            gray: 30
        });
        const late = lateEvents(await eventsAfter(150, { actors: [sitter] }));
        expect(late.length).toBeGreaterThanOrEqual(2);
        expect(late.every(({ label }) => label === "person")).toBe(true);
    });
});

describe("at low", () => {
    const low = (seconds, actors, state, more) =>
        eventsAfter(seconds, { motionSens: "low", actors, ...more }, state);

    test("a cat makes no event and leaves no file, and a person makes one with its whole pre-roll", async () => {
        const visit = [40, 43];
        const home = armHome({
            motionSens: "low",
            actors: [cat([2, 99]), person(visit)]
        });
        await home.runUntil(40);
        expect([await home.events(), home.fileCount()]).toEqual([[], 0]);

        await home.runUntil(50);
        const events = await home.events();
        expect(events).toMatchObject([
            { label: "person", clip: { preRollSec: 5, durationSec: 10 } }
        ]);
        expect(isWithin(visit)(events[0].photoTimes[0])).toBe(true);
    });

    test("a model that answers 9 s late costs no pre-roll", async () => {
        const home = armHome({ motionSens: "low", actors: [person([10, 13])] });
        const { find } = home.model;
        home.model.find = (jpeg) =>
            new Promise((answer) => setTimeout(() => answer(find(jpeg)), 9000));
        await home.runUntil(30);
        expect(await home.events()).toMatchObject([
            { label: "person", clip: { preRollSec: 5, durationSec: 10 } }
        ]);
    });

    test("the spec's rule needs no person", async () => {
        const door = swaying(null, [5, 8], {
            left: 20,
            reach: 25,
            top: 0,
            width: 20,
            height: 48,
            gray: 10
        });
        expect((await low(12, [door])).events).toHaveLength(1);
    });

    test("what the model cannot judge becomes an event", async () => {
        const actors = [cat([5, 15])];
        expect((await low(20, actors, "down")).events).toMatchObject([
            { checked: false }
        ]);
        expect(
            (await low(20, actors, "up", { light: 0.12, lightInDark: false })).events
        ).toHaveLength(1);

        const { home, events } = await low(12, actors, "hung");
        expect(events).toEqual([]);
        await home.stop();
        expect(await home.events()).toMatchObject([{ clip: { preRollSec: 5 } }]);
    });
});

describe("in a dark room", () => {
    const dark = { light: 0.03, bangs: [5] };

    test("the screen lights it until the clip ends, and the light is no motion", async () => {
        const { home, events } = await eventsAfter(70, dark);
        expect(home.lightings).toEqual([
            [expect.closeTo(5.2, 0), true],
            [expect.closeTo(10, 0), false]
        ]);
        expect(events).toMatchObject([{ trigger: "sound" }]);
        expect(isWithin([5.4, 10])(events[0].coverTime)).toBe(true);
        expect(home.model.looks).toEqual([]);
    });

    test("someone who walks in that light is named", async () => {
        const { events } = await eventsAfter(40, { ...dark, actors: [person([6, 10])] });
        expect(events).toMatchObject([{ trigger: "both", label: "person" }]);
    });

    test("with the setting off the screen stays dark, and the event is unchecked", async () => {
        const { home, events } = await eventsAfter(40, { ...dark, lightInDark: false });
        expect(home.lightings).toEqual([]);
        expect(events).toMatchObject([{ checked: false, review: null }]);
    });

    test("a lit room gets no light", async () => {
        expect((await eventsAfter(12, { bangs: [5] })).home.lightings).toEqual([]);
    });
});
