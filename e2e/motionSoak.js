import { expect, test } from "./support/fixtures.js";
import { medianMemory, memoryOf } from "./support/memory.js";
import { banner, button } from "./support/page.js";
import { storedEvents } from "./support/storage.js";
import { IGNORING_TIME_CODE, timedRoom } from "./support/timedRoom.js";

const MINUTES = Number(process.env.MOTION_MINUTES ?? 20);

test(`memory stays flat through ${MINUTES} minutes of constant motion`, async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        settings: IGNORING_TIME_CODE,
        prepare: timedRoom(640, 360)
    });
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toContainText("motion and sound");
    await page.evaluate(() => {
        setInterval(window.room.wave, 1000);
        // One photo read in five never answers, and so times out.
        let reads = 0;
        const { addEventListener } = HTMLVideoElement.prototype;
        HTMLVideoElement.prototype.addEventListener = function (type, ...rest) {
            if (type !== "loadedmetadata" || ++reads % 5)
                addEventListener.call(this, type, ...rest);
        };
    });

    const readings = [];
    while (readings.length < MINUTES * 2) {
        await page.waitForTimeout(30_000);
        readings.push(await memoryOf(page));
    }
    // The first quarter warms the page up.
    const quarter = readings.length >> 2;
    const [early, middle, late] = [1, 2, 3].map((n) =>
        medianMemory(readings.slice(n * quarter, (n + 1) * quarter))
    );
    console.table({
        "Second quarter, MB": early,
        "Third quarter, MB": middle,
        "Last quarter, MB": late
    });

    expect((await storedEvents(page)).length).toBeGreaterThan(MINUTES * 1.8);
    expect(late.heap).toBeLessThanOrEqual(early.heap * 1.1);
    expect(late.process).toBeLessThanOrEqual(early.process * 1.1);
});
