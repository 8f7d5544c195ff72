import { test as base, chromium, expect } from "@playwright/test";
import { spawnServer } from "home-camera-server/testing";

import { findChromium } from "../../scripts/lib/setup.js";

export const UPRIGHT = { width: 375, height: 667 };
export const SIDEWAYS = { width: 667, height: 375 };

const launch = ({ video, audio }) =>
    chromium.launch({
        executablePath: findChromium(),
        args: [
            "--disable-background-networking",
            "--disable-component-update",
            "--use-fake-device-for-media-stream",
            "--autoplay-policy=no-user-gesture-required",
            ...(video ? [`--use-file-for-fake-video-capture=${video}`] : []),
            ...(audio ? [`--use-file-for-fake-audio-capture=${audio}`] : [])
        ]
    });

/**
 * `server` is the real server with an empty data folder, and the `serverEnv` option.
 * `openPhone({ video, audio, role, settings, link, prepare, ...contextOptions })` opens the app
 * in a browser of its own, with files as camera and microphone. `role` and `settings` skip
 * setup, and `prepare(page)` runs before the first load. A page error, or a request to another
 * host, fails the test.
 */
export const test = base.extend({
    serverEnv: [{}, { option: true }],

    server: async ({ serverEnv }, use) => {
        const server = await spawnServer({ env: serverEnv });
        await use(server);
        await server.stop();
    },

    openPhone: async ({ server }, use) => {
        const browsers = [];
        const faults = [];
        await use(
            async ({ video, audio, role, settings, link, prepare, ...options } = {}) => {
                const browser = await launch({ video, audio });
                browsers.push(browser);
                const context = await browser.newContext({
                    viewport: UPRIGHT,
                    hasTouch: true,
                    locale: "en-GB",
                    permissions: ["camera", "microphone"],
                    ...options
                });
                context.on("request", (request) => {
                    const { protocol, hostname } = new URL(request.url());
                    if (protocol.startsWith("http") && hostname !== "127.0.0.1") {
                        faults.push(`Request to another host: ${request.url()}`);
                    }
                });
                const page = await context.newPage();
                page.on("pageerror", (error) => faults.push(error.stack));
                await page.addInitScript(
                    (slices) => {
                        for (const [name, value] of Object.entries(slices)) {
                            if (!value || localStorage.getItem(`state/${name}`)) continue;
                            localStorage.setItem(
                                `state/${name}`,
                                JSON.stringify({ version: 1, value })
                            );
                        }
                    },
                    { profile: role && { role }, settings }
                );
                await prepare?.(page);
                await page.goto(link ?? server.link);
                return page;
            }
        );
        await Promise.all(browsers.map((browser) => browser.close()));
        expect(faults).toEqual([]);
    }
});

export { expect };
