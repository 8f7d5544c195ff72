import { readFileSync } from "node:fs";

const MB = 1e6;

/** On Linux, resolves to a function that gives all that the browser's largest page holds, in MB. */
export const processMemoryReader = async (browser) => {
    if (process.platform !== "linux") return () => 0;
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    await session.detach();
    const sizeOf = ({ id }) =>
        (readFileSync(`/proc/${id}/status`, "utf8").match(/RssAnon:\s+(\d+)/)[1] * 1024) /
        MB;
    const renderers = processInfo.filter(({ type }) => type === "renderer");
    const [largest] = renderers.sort((a, b) => sizeOf(b) - sizeOf(a));
    return () => sizeOf(largest);
};

/** The page's `heap` after a collection, and all that its `process` holds, in MB. */
export const memoryOf = async (page) => {
    const session = await page.context().newCDPSession(page);
    await session.send("HeapProfiler.collectGarbage");
    const { usedSize } = await session.send("Runtime.getHeapUsage");
    await session.detach();
    const read = await processMemoryReader(page.context().browser());
    return { heap: usedSize / MB, process: read() };
};

/** The middle one of some numbers. */
export const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];
