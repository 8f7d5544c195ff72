import { card, clockAt, feedOf, stored, test } from "./support/dashboard.js";
import { expect } from "./support/fixtures.js";
import { button } from "./support/page.js";

const NO_CORS = { headers: {} };

const feedField = (page) => page.getByLabel("Headline feed URL");

const enter = async (page, text) => {
    await feedField(page).fill(text);
    await feedField(page).press("Enter");
};

const savedFeed = async (page) => (await stored(page, "settings")).feedUrl;

const openHeadlines = (openPhone, feedUrl, options) =>
    openPhone({ role: "sub", settings: { cards: ["headlines"], feedUrl }, ...options });

// As Safari before 16.4 does.
const refuseLookBehind = (page) =>
    page.addInitScript(() => {
        globalThis.RegExp = new Proxy(RegExp, {
            construct: (target, args) => {
                if (/\(\?<[=!]/.test(args[0])) throw new SyntaxError("Look-behind");
                return new target(...args);
            }
        });
    });

test("a site with no CORS header is read through the server, on iOS 15 too", async ({
    openPhone,
    site
}) => {
    site.answer("/feed", Buffer.from(feedOf("Ver\xe3o"), "latin1"), {
        headers: { "Content-Type": "text/xml; charset=ISO-8859-1" }
    });
    site.answer("/page", "<!doctype html><html><body>News</body></html>", NO_CORS);
    site.answer("/gone", "", { status: 404, ...NO_CORS });
    const page = await openHeadlines(openPhone, `${site.origin}/feed`, {
        prepare: refuseLookBehind
    });
    await expect(card(page, "Headlines")).toHaveText("HeadlinesVerão");

    await button(page, "Settings").click();
    await enter(page, `${site.origin}/page`);
    await expect(page.getByText("a web page, not a feed")).toBeVisible();
    await enter(page, `${site.origin}/gone`);
    await expect(page.getByText("no feed at that address (404)")).toBeVisible();

    await page.route("**/feed", (route) => route.abort());
    await enter(page, `${site.origin}/page`);
    await expect(page.getByText("Your server did not fetch the feed")).toBeVisible();
});

test("with no server, only a site that allows browsers is read", async ({
    openPhone,
    server,
    site
}) => {
    site.answer("/open", feedOf("Ferry is back"));
    site.answer("/closed", feedOf("Hidden"), NO_CORS);
    const page = await openHeadlines(openPhone, `${site.origin}/open`, {
        link: new URL(server.link).origin
    });
    await expect(card(page, "Headlines")).toContainText("Ferry is back");
    await button(page, "Settings").click();
    await enter(page, `${site.origin}/closed`);
    await expect(page.getByText("does not let browsers read it")).toBeVisible();
});

test("leaving Settings saves a good address, and tells of a wrong one", async ({
    openPhone,
    site
}) => {
    site.answer("/feed", feedOf("Ferry is back"));
    const page = await openHeadlines(openPhone, null);
    const leaveWith = async (text) => {
        await button(page, "Settings").click();
        await feedField(page).fill(text);
        await button(page, "Back").click();
    };
    await leaveWith(`${site.origin}/feed`);
    await expect(card(page, "Headlines")).toContainText("Ferry is back");

    for (const [text, reason] of [
        ["192.168.1.999/feed", "That is not a web address"],
        [`${site.origin}/missing`, "(404)"]
    ]) {
        await leaveWith(text);
        await expect(feedField(page)).toBeHidden();
        await expect(page.getByText("The feed was not saved")).toBeVisible();
        await expect(page.getByText(reason)).toBeVisible();
    }
    expect(await savedFeed(page)).toBe(`${site.origin}/feed`);
});

test("a slow feed does not replace one that was saved after it", async ({
    openPhone,
    site
}) => {
    site.answer("/slow", feedOf("Tortoise"));
    site.answer("/quick", feedOf("Hare"));
    const held = [];
    const page = await openHeadlines(openPhone, null, {
        prepare: (page) => page.route("**/slow", (route) => held.push(route))
    });
    await button(page, "Settings").click();
    await enter(page, `${site.origin}/slow`);
    await expect.poll(() => held.length).toBe(1);
    await enter(page, `${site.origin}/quick`);
    await expect(page.getByText("Latest: Hare")).toBeVisible();

    await held[0].continue();
    await expect
        .poll(() => page.evaluate(() => localStorage.queries))
        .toContain("Tortoise");
    expect(await savedFeed(page)).toBe(`${site.origin}/quick`);
});

test("a feed with no titles costs neither the saved feed nor its headlines", async ({
    openPhone,
    site
}) => {
    site.answer("/feed", feedOf("Ferry is back"));
    site.answer("/untitled", feedOf(""));
    const page = await openHeadlines(openPhone, `${site.origin}/feed`, {
        prepare: clockAt("2027-01-06T12:00:00Z")
    });
    await expect(card(page, "Headlines")).toContainText("Ferry is back");
    site.answer("/feed", feedOf(""));
    await page.clock.fastForward("31:00");
    await expect(card(page, "Headlines")).toContainText(
        /Ferry is back.*no items with a title/
    );

    await button(page, "Settings").click();
    await enter(page, `${site.origin}/untitled`);
    await expect(button(page, "Save feed")).toBeEnabled();
    await expect(page.getByRole("alert").filter({ hasText: "feed" })).toHaveText(
        "The feed has no items with a title."
    );
    expect(await savedFeed(page)).toBe(`${site.origin}/feed`);
});
