import { once } from "node:events";
import { createServer } from "node:http";

import { test as base } from "./fixtures.js";

/**
 * `site` is another web site, on loopback. `site.answer(path, body, { status, headers })` sets
 * what it serves, and `site.requests` lists the paths asked for, and `site.titles` the alerts.
 * The real server takes its weather from /weather there, and may fetch feeds from it.
 */
export const test = base.extend({
    // Playwright needs the pattern even where it is empty.
    // eslint-disable-next-line no-empty-pattern
    site: async ({}, use) => {
        const answers = new Map();
        const requests = [];
        const titles = [];
        const readable = { "Access-Control-Allow-Origin": "*" };
        const server = createServer(({ url, headers: { title } }, response) => {
            if (title) titles.push(title);
            requests.push(url);
            const {
                body,
                status = 200,
                headers = readable
            } = answers.get(url) ?? { status: 404 };
            response.writeHead(status, headers).end(body);
        }).listen(0, "127.0.0.1");
        await once(server, "listening");
        await use({
            origin: `http://127.0.0.1:${server.address().port}`,
            answer: (path, body, options) => answers.set(path, { body, ...options }),
            requests,
            titles
        });
        server.close().closeAllConnections();
    },

    serverEnv: ({ site }, use) =>
        use({
            WEATHER_URL: `${site.origin}/weather`,
            WEATHER_TEMP_PATH: "temp",
            WEATHER_CODE_PATH: "code",
            FEED_ALLOWED_IPS: "127.0.0.1"
        })
});

/** A `prepare` that starts the page's clock at `time`, and lets the test move it. */
export const clockAt = (time) => (page) => page.clock.install({ time });

/** Stops a clock that `clockAt` started. */
export const stopClock = async (page) =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);

/** The dashboard card with this title, while it is the one shown. */
export const card = (page, name) => page.getByRole("region", { name, exact: true });

/**
 * Drags across the middle of `target`. The steps are dated a frame apart, so that the page sees the
 * same speed however slowly a busy machine delivers them.
 */
export const drag = async (target, dx, dy) => {
    const STEPS = 12;
    const { x, y, width, height } = await target.boundingBox();
    const session = await target.page().context().newCDPSession(target.page());
    const startSec = Date.now() / 1000 - STEPS / 60;
    const send = (type, step) =>
        session.send("Input.dispatchMouseEvent", {
            type,
            x: x + width / 2 + dx * (step / STEPS - 0.5),
            y: y + height / 2 + dy * (step / STEPS - 0.5),
            timestamp: startSec + step / 60,
            button: "left",
            buttons: type === "mouseReleased" ? 0 : 1,
            clickCount: 1
        });
    await send("mousePressed", 0);
    for (let step = 1; step <= STEPS; step++) await send("mouseMoved", step);
    await send("mouseReleased", STEPS);
    await session.detach();
};

/** A slice of the app's state, as it is stored. */
export const stored = (page, name) =>
    page.evaluate((key) => JSON.parse(localStorage.getItem(key)).value, `state/${name}`);

/** An RSS feed with one item. */
export const feedOf = (title) =>
    `<rss version="2.0"><channel><title>News</title><item><title>${title}</title></item></channel></rss>`;

/** Taps the middle of `target` twice, with the page's clock stopped so that it is a double tap. */
export const doubleTap = async (target) => {
    const page = target.page();
    await target.tap({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    await stopClock(page);
    for (const stray of [0, 5]) {
        await page.touchscreen.tap(x + width / 2 + stray, y + height / 2);
        await page.clock.runFor(150);
    }
    await page.clock.resume();
};
