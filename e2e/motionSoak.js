import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";

import { chromium } from "@playwright/test";

import { findChromium } from "../scripts/lib/setup.js";
import { QUIET_ARGS, expect, test } from "./support/fixtures.js";
import { median, processMemoryReader } from "./support/memory.js";
import { banner, button } from "./support/page.js";
import { storedEvents } from "./support/storage.js";
import { IGNORING_TIME_CODE, timedRoom } from "./support/timedRoom.js";

const MINUTES = Number(process.env.MOTION_MINUTES ?? 20);

// An attached debugger holds about 48 kB for every video that a page has loaded, which looks
// like a leak. So this browser runs by itself, and Playwright lets go of it while it is measured.
const launchAlone = async (profile) => {
    const args = [
        ...QUIET_ARGS,
        "--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE 127.0.0.1",
        "--headless=new",
        "--no-sandbox",
        "--disable-dev-shm-usage",
        "--remote-debugging-port=0",
        `--user-data-dir=${profile}`,
        "about:blank"
    ];
    const child = spawn(findChromium(), args, { stdio: ["ignore", "ignore", "pipe"] });
    for await (const line of createInterface(child.stderr)) {
        const [endpoint] = line.match(/ws:\S+/) ?? [];
        if (endpoint) return { child, endpoint };
    }
    throw new Error("Chromium did not start.");
};

const attach = async (endpoint) => {
    const browser = await chromium.connectOverCDP(endpoint);
    return { browser, page: browser.contexts()[0].pages()[0] };
};

const armInConstantMotion = async (page, link) => {
    await timedRoom(640, 360)(page);
    await page.addInitScript((settings) => {
        for (const [name, value] of Object.entries({
            profile: { role: "sub" },
            settings
        }))
            localStorage.setItem(`state/${name}`, JSON.stringify({ version: 1, value }));
    }, IGNORING_TIME_CODE);
    await page.goto(link);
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
};

test(`memory stays flat through ${MINUTES} minutes of constant motion`, async ({
    server
}, testInfo) => {
    const { child, endpoint } = await launchAlone(testInfo.outputPath("profile"));
    child.stderr.resume();
    try {
        const { browser, page } = await attach(endpoint);
        await armInConstantMotion(page, server.link);
        const readMemory = await processMemoryReader(browser);
        await browser.close();

        const readings = [];
        while (readings.length < MINUTES * 12)
            readings.push(await sleep(5000).then(readMemory));
        // The first quarter warms the page up.
        const quarter = readings.length >> 2;
        const [early, middle, late] = [1, 2, 3].map((n) =>
            median(readings.slice(n * quarter, (n + 1) * quarter))
        );
        const events = await storedEvents((await attach(endpoint)).page);
        console.table({
            Events: events.length,
            "Second quarter, MB": early,
            "Third quarter, MB": middle,
            "Last quarter, MB": late
        });

        expect(events.length).toBeGreaterThan(MINUTES * 1.8);
        expect(late).toBeLessThanOrEqual(early * 1.1);
    } finally {
        child.kill();
        await once(child, "exit");
    }
});
