import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures.js";
import { button } from "./support/page.js";
import { storedEvents, storedNames } from "./support/storage.js";
import { expectWholeClip, provoke } from "./support/timedEvents.js";
import { IGNORING_TIME_CODE, timedRoom } from "./support/timedRoom.js";

const DURATION_MS = 20 * 60_000;
// Past the cooldown, and no multiple of a segment, so the triggers fall at every phase of one.
const EVERY_MS = 32_250;
const MB = 1e6;

const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];
const range = (values, digits = 0) =>
    `${Math.min(...values).toFixed(digits)} to ${Math.max(...values).toFixed(digits)}`;

/** The page's heap after a collection, and on Linux all that its process holds, in MB. */
const memoryOf = async (page) => {
    const session = await page.context().newCDPSession(page);
    await session.send("HeapProfiler.collectGarbage");
    const { usedSize } = await session.send("Runtime.getHeapUsage");
    await session.detach();
    if (process.platform !== "linux") return { heap: usedSize / MB, process: 0 };

    const browser = await page.context().browser().newBrowserCDPSession();
    const { processInfo } = await browser.send("SystemInfo.getProcessInfo");
    await browser.detach();
    const sizes = processInfo
        .filter(({ type }) => type === "renderer")
        .map(
            ({ id }) =>
                readFileSync(`/proc/${id}/status`, "utf8").match(/RssAnon:\s+(\d+)/)[1] *
                1024
        );
    return { heap: usedSize / MB, process: Math.max(...sizes) / MB };
};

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
