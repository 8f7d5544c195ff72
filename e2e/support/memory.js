import { readFileSync } from "node:fs";

const MB = 1e6;

/** The page's heap after a collection, and on Linux all that its process holds, in MB. */
export const memoryOf = async (page) => {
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

/** The median `{ heap, process }` of some readings of `memoryOf`. */
export const medianMemory = (readings) => {
    const median = (name) =>
        readings.map((each) => each[name]).sort((a, b) => a - b)[readings.length >> 1];
    return { heap: median("heap"), process: median("process") };
};
