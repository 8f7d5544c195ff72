import { test as base, chromium, expect } from "@playwright/test";
import { spawnServer } from "home-camera-server/testing";

import { findChromium } from "../../scripts/lib/setup.js";

export const UPRIGHT = { width: 375, height: 667 };
export const SIDEWAYS = { width: 667, height: 375 };

/** Chromium's flags for staying off the network, and for playing with no tap. */
export const QUIET_ARGS = [
    "--disable-background-networking",
    "--disable-component-update",
    "--autoplay-policy=no-user-gesture-required"
];

const launch = ({ video, audio } = {}) =>
    chromium.launch({
        executablePath: findChromium(),
        args: [
            ...QUIET_ARGS,
            "--use-fake-device-for-media-stream",
            ...(video ? [`--use-file-for-fake-video-capture=${video}`] : []),
            ...(audio ? [`--use-file-for-fake-audio-capture=${audio}`] : [])
        ]
    });

/**
 * `server` is the real server with an empty data folder, and the `serverEnv` option.
 * `openPhone({ video, audio, role, settings, link, prepare, ...contextOptions })` opens the app.
 * Files as camera and microphone take a browser of their own; other phones share one. `role` and `settings` skip
 * setup, and `prepare(page)` runs before the first load. A page error, or a request to another
 * host, fails the test.
 */
export const test = base.extend({
    serverEnv: [{}, { option: true }],

    sharedBrowser: [
        // Playwright needs the pattern even where it is empty.
        // eslint-disable-next-line no-empty-pattern
        async ({}, use) => {
            const browser = await launch();
            await use(browser);
            await browser.close();
        },
        { scope: "worker" }
    ],

    server: async ({ serverEnv }, use) => {
        const server = await spawnServer({ env: serverEnv });
        await use(server);
        await server.stop();
    },

    openPhone: async ({ server, sharedBrowser }, use) => {
        const toClose = [];
        const faults = [];
        await use(
            async ({ video, audio, role, settings, link, prepare, ...options } = {}) => {
                const ownBrowser = (video || audio) && (await launch({ video, audio }));
                const context = await (ownBrowser || sharedBrowser).newContext({
                    viewport: UPRIGHT,
                    hasTouch: true,
                    locale: "en-GB",
                    serviceWorkers: "block",
                    permissions: ["camera", "microphone"],
                    ...options
                });
                toClose.push(ownBrowser || context);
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
        await Promise.all(toClose.map((each) => each.close()));
        expect(faults).toEqual([]);
    }
});

export { expect };
