import { expect, test } from "./support/fixtures.js";
import { median, memoryOf } from "./support/memory.js";
import { button } from "./support/page.js";
import { storedEvents, storedNames } from "./support/storage.js";
import { expectWholeClip, provoke } from "./support/timedEvents.js";
import { IGNORING_TIME_CODE, timedRoom } from "./support/timedRoom.js";

const DURATION_MS = 20 * 60_000;
// Past the cooldown, and no multiple of a segment, so the triggers fall at every phase of one.
const EVERY_MS = 32_250;

const range = (values, digits = 0) =>
    `${Math.min(...values).toFixed(digits)} to ${Math.max(...values).toFixed(digits)}`;

test("the browser build stays armed for 20 minutes with flat memory", async ({
    openPhone
}, testInfo) => {
    const page = await openPhone({
        role: "sub",
        settings: IGNORING_TIME_CODE,
        prepare: timedRoom(1280, 720)
    });
    await button(page, "Arm away mode").click();
    await expect(page.getByTestId("banner")).toContainText("motion and sound");

    const startMs = Date.now() + 6000;
    const runs = [];
    for (let index = 0; index * EVERY_MS <= DURATION_MS; index++) {
        const act = index % 3 === 2 ? "clap" : "wave";
        const run = await provoke(
            page,
            act,
            startMs + index * EVERY_MS,
            testInfo.outputPath("media")
        );
        expectWholeClip(run);
        runs.push({ ...run, act, memory: await memoryOf(page) });
    }
    await button(page, "Disarm").click();
    await button(page, "Stop monitoring").click();

    const photoErrors = runs.flatMap((run) => run.photoErrorsMs);
    const lateness = (name) =>
        range(runs.filter(({ act }) => act === name).map(({ lateMs }) => lateMs));
    // The first events warm the page up.
    const [early, late] = [runs.slice(5, 12), runs.slice(-7)].map((some) => ({
        heap: median(some.map(({ memory }) => memory.heap)),
        process: median(some.map(({ memory }) => memory.process))
    }));
    const events = await storedEvents(page);
    console.table({
        "Triggers expected": runs.length,
        "Events kept": events.length,
        "Photo error, ms": range(photoErrors),
        "Wave to t0, ms": lateness("wave"),
        "Clap to t0, ms": lateness("clap"),
        "Pre-roll, s": range(
            runs.map(({ clip }) => -clip.firstFrameSec),
            2
        ),
        "Clip length, s": range(
            runs.map(({ clip }) => clip.durationSec),
            2
        ),
        "Heap early and late, MB": `${early.heap.toFixed(1)}, ${late.heap.toFixed(1)}`,
        "Process early and late, MB": `${early.process.toFixed(0)}, ${late.process.toFixed(0)}`
    });

    expect(events).toHaveLength(runs.length);
    expect(await storedNames(page)).toHaveLength(
        events.reduce((sum, { laterPhotos }) => sum + 4 + laterPhotos.length, 0)
    );
    expect(Math.max(...photoErrors.map(Math.abs))).toBeLessThanOrEqual(100);
    expect(late.heap).toBeLessThanOrEqual(early.heap * 1.1);
    expect(late.process).toBeLessThanOrEqual(early.process * 1.2);
});
