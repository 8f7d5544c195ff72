import { createWaitingRoom } from "@/capture/waitingRoom";
import { WAITING } from "@/config";

import { armHome, cat, person } from "./home";

jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });

test("three people who pass while storage is stalled for 90 s are all kept", async () => {
    const home = armHome({ actors: [10, 45, 80].map((at) => person([at, at + 3])) });
    await home.runUntil(5);
    home.disk.isStalled = true;
    await home.runUntil(95, ["The phone's storage is not responding."]);
    expect(await home.events()).toEqual([]);
    home.disk.isStalled = false;
    await home.runUntil(130);

    const whole = {
        label: "person",
        clipStatus: "kept",
        photos: [{}, {}, {}],
        review: null
    };
    expect(await home.events()).toMatchObject([whole, whole, whole]);
});

test("when space is short a pet's clip goes, and a person's stays", async () => {
    const home = armHome({ actors: [cat([8, 12]), person([45, 48])] });
    home.disk.freeBytes = 200e6;
    await home.runUntil(85);
    expect(await home.events()).toMatchObject([
        { label: "pet", clipStatus: "noSpace", clip: null, photos: [{}, {}, {}] },
        { label: "person", clipStatus: "kept" }
    ]);
});

test("the later an event joins the wait, the less of it stays in memory", () => {
    const room = createWaitingRoom(() => {});
    const held = Array.from({ length: WAITING.mostEvents + 1 }, () => {
        const segments = [-6000, -4000, -2000, 0, 2000, 4000].map((offsetMs) => ({
            offsetMs,
            durationMs: 2000
        }));
        const draft = { segments };
        return [room.hold(draft), draft.segments.length];
    });
    expect(held[WAITING.mostWhole - 1]).toEqual([WAITING.mostShots, 6]);
    expect(held[WAITING.mostWhole]).toEqual([WAITING.mostShots, 1]);
    expect(held[WAITING.mostWithPhotos]).toEqual([0, 0]);
    expect(held.at(-1)[0]).toBeNull();
});
