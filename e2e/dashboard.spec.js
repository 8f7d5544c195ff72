import { card, clockAt, feedOf, stopClock, stored, test } from "./support/dashboard.js";
import { SIDEWAYS, expect } from "./support/fixtures.js";
import { button } from "./support/page.js";

const NOON = "2027-01-06T12:00:00Z";
const DAY_MS = 24 * 60 * 60 * 1000;

test("the clock is right after midnight and when the clocks go forward", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        locale: "en-US",
        timezoneId: "America/Los_Angeles",
        viewport: SIDEWAYS,
        prepare: clockAt("2027-03-13T23:55-08:00")
    });
    const clock = page.getByRole("timer");
    await expect(page.getByText("Saturday 13 March")).toBeVisible();
    await page.clock.pauseAt("2027-03-13T23:59:59-08:00");
    await expect(clock).toHaveText("11:59PM");
    await page.clock.runFor(1000);
    await expect(clock).toHaveText("12:00AM");
    await expect(page.getByText("Sunday 14 March")).toBeVisible();

    const place = await page.getByText("Sunday 14 March").boundingBox();
    await page.clock.fastForward("01:59:00");
    await expect(clock).toHaveText("1:59AM");
    await page.clock.fastForward("01:00");
    await expect(clock).toHaveText("3:00AM");
    expect(await page.getByText("Sunday 14 March").boundingBox()).not.toEqual(place);
});

test("cards turn every 10 s with their empty messages, and a tap holds them for 30 s", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        settings: { calendarInBrowser: true },
        prepare: clockAt(NOON)
    });
    const shown = page.getByRole("region");
    const pass = async (seconds) => {
        // Half a second at a time, so that React keeps up with the timers.
        for (let step = 0; step < 2 * seconds; step++) await page.clock.runFor(500);
    };
    await expect(shown).toBeVisible();
    await stopClock(page);
    await expect(async () => {
        await pass(0.5);
        await expect(shown).toContainText("No calendar in a browser", { timeout: 1 });
    }).toPass({ intervals: [0] });

    await pass(8);
    await expect(shown).toContainText("No calendar in a browser");
    await pass(4);
    await expect(shown).toContainText("Nothing to do");

    await page.getByRole("timer").tap();
    await expect(page.getByLabel("Cards paused")).toBeVisible();
    await pass(29);
    await expect(shown).toContainText("Nothing to do");
    await pass(13);
    await expect(shown).toContainText("No headlines");
    await pass(10);
    await expect(shown).toContainText("Weather unavailable – retrying");
});

test("the turn of the minute does not hold back a card of 60 s", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        settings: { rotateSec: 60 },
        prepare: clockAt("2027-01-06T12:00:30Z")
    });
    await expect(card(page, "Weather")).toBeVisible();
    await page.clock.fastForward(31_000);
    await expect(page.getByRole("timer")).toHaveText(/1$/);
    await page.clock.fastForward(29_000);
    await expect(card(page, "To-dos")).toBeVisible();
});

test("a covered dashboard neither turns nor reads its feed", async ({
    openPhone,
    site
}) => {
    site.answer("/feed", feedOf("Morning"));
    const page = await openPhone({
        role: "sub",
        settings: {
            cards: ["tasks", "headlines"],
            feedUrl: `${site.origin}/feed`,
            rotateSec: 60
        },
        prepare: clockAt(NOON)
    });
    await expect(page.getByText("Morning").first()).toBeAttached();
    await button(page, "Tasks").click();
    site.answer("/feed", feedOf("Evening"));
    await page.clock.fastForward("03:00:00");
    await page.clock.runFor(5000);
    expect(site.requests).toEqual(["/feed"]);

    await button(page, "Back").click();
    await expect(card(page, "To-dos")).toBeVisible();
    await expect(page.getByText("Evening").first()).toBeAttached();
});

test("each feed failure is named, and the last headlines stay", async ({
    openPhone,
    site
}) => {
    site.answer("/feed", feedOf("Ferry is back"));
    site.answer("/page", "<!doctype html><html><body>News</body></html>");
    site.answer("/huge", feedOf("a".repeat(5_000_000)));
    site.answer("/broken", "", { status: 503 });
    const page = await openPhone({
        role: "sub",
        settings: { cards: ["headlines"] },
        prepare: clockAt(NOON)
    });
    const field = page.getByLabel("Headline feed URL");
    const enter = async (text) => {
        await field.fill(text);
        await field.press("Enter");
    };

    await button(page, "Settings").click();
    await enter(`  ${site.origin.replace("http://", "")}/feed `);
    await expect(page.getByText("Latest: Ferry is back")).toBeVisible();
    await expect(field).toHaveValue(`${site.origin}/feed`);

    for (const [path, cause] of Object.entries({
        "/page": "a web page, not a feed",
        "/missing": "no feed at that address (404)",
        "/huge": "over 5 MB",
        "/broken": "error 503"
    })) {
        await enter(site.origin + path);
        await expect(page.getByText(cause)).toBeVisible();
    }
    await button(page, "Back").click();
    await expect(card(page, "Headlines")).toContainText("Ferry is back");

    site.answer("/feed", "", { status: 404 });
    await page.clock.fastForward("31:00");
    await expect(card(page, "Headlines")).toContainText(/Ferry is back.*\(404\)/);
    await page.reload();
    await expect(card(page, "Headlines")).toContainText("Ferry is back");

    await button(page, "Settings").click();
    await enter("");
    await expect.poll(async () => (await stored(page, "settings")).feedUrl).toBeNull();
});

test("weather is in the phone's unit, and shows its age once the server is gone", async ({
    openPhone,
    site
}) => {
    site.answer("/weather", JSON.stringify({ temp: 21.6, code: 61 }));
    const page = await openPhone({
        role: "sub",
        locale: "en-US",
        settings: { cards: ["weather"] },
        prepare: clockAt(NOON)
    });
    await expect(card(page, "Weather")).toHaveText("Weather71°FRain");

    await page.route("**/weather", (route) => route.abort());
    await page.clock.fastForward("03:00:00");
    await expect(card(page, "Weather")).toContainText("71°FRainUpdated 3 hours ago");
    await expect(card(page, "Weather")).toContainText("Weather unavailable – retrying");

    await page.unrouteAll();
    await page.clock.fastForward("01:00");
    await expect(card(page, "Weather")).toHaveText("Weather71°FRain");
});

test("a code that is not WMO leaves the temperature", async ({ openPhone, site }) => {
    site.answer("/weather", JSON.stringify({ temp: 12, code: 800 }));
    const page = await openPhone({ role: "sub", settings: { cards: ["weather"] } });
    await expect(card(page, "Weather")).toHaveText("Weather12°COutside");
});

test("a reading and headlines go when they are 7 days old", async ({
    openPhone,
    site
}) => {
    site.answer("/weather", JSON.stringify({ temp: 12, code: 61 }));
    site.answer("/feed", feedOf("Ferry is back"));
    const page = await openPhone({
        role: "sub",
        settings: { cards: ["weather", "headlines"], feedUrl: `${site.origin}/feed` },
        prepare: clockAt(NOON)
    });
    const kept = () => page.evaluate(() => localStorage.queries ?? "");
    await expect.poll(kept).toMatch(/tempC.*Ferry|Ferry.*tempC/);
    await page.route(/weather$|feed$/, (route) => route.abort());

    await page.clock.fastForward(6 * DAY_MS);
    await expect(page.getByText("Updated 6 days ago").first()).toBeAttached();
    await expect(page.getByText("Ferry is back").first()).toBeAttached();
    await page.clock.fastForward(DAY_MS + 120_000);
    await expect(page.getByText(/12°|Ferry/)).toHaveCount(0);
    await expect.poll(kept).not.toMatch(/tempC|Ferry/);
});

for (const viewport of [
    { width: 667, height: 331 },
    { width: 568, height: 270 }
]) {
    test(`stale cards fit ${viewport.width}×${viewport.height} with the server gone`, async ({
        openPhone,
        site
    }) => {
        site.answer("/weather", JSON.stringify({ temp: -12, code: 57 }));
        site.answer(
            "/feed",
            feedOf("The ferry is back after a long winter in the dry dock")
        );
        const page = await openPhone({
            role: "sub",
            viewport,
            locale: "en-US",
            settings: { cards: ["weather", "headlines"], feedUrl: `${site.origin}/feed` },
            prepare: clockAt(NOON)
        });
        await expect(card(page, "Weather")).toContainText("Freezing drizzle");
        await expect(page.getByText("The ferry").first()).toBeAttached();
        await page.route("**/*", (route) => route.abort());
        await page.clock.fastForward("10:00:00");
        await expect(button(page, "Offline")).toBeInViewport({ ratio: 1 });

        for (const [name, ending] of [
            ["Weather", /Updated 10 hours ago.*retrying$/],
            ["Headlines", /dry dock.*the address\.$/]
        ]) {
            await expect(card(page, name)).toHaveText(ending, { timeout: 45_000 });
            await expect(card(page, name)).toBeInViewport({ ratio: 0.999 });
        }
        await expect(page.getByText(/January$/)).toBeInViewport({ ratio: 0.999 });
    });
}

test("the dashboard dims at night, and a tap brightens it for a while", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        timezoneId: "UTC",
        prepare: clockAt("2027-01-06T03:00:00Z")
    });
    const shade = page.getByTestId("night-shade");
    await expect(shade).toHaveCSS("opacity", "0.6");
    await page.getByTestId("deck").tap();
    await expect(shade).toHaveCSS("opacity", "0");
    await page.clock.fastForward(31_000);
    await expect(shade).toHaveCSS("opacity", "0.6");
    await page.clock.fastForward("03:00:00");
    await expect(shade).toHaveCSS("opacity", "0");
});

test.describe("with no weather source", () => {
    test.use({ serverEnv: { WEATHER_URL: "" } });

    test("the card says so, and Settings says what to set", async ({ openPhone }) => {
        const page = await openPhone({ role: "sub", settings: { cards: ["weather"] } });
        await expect(card(page, "Weather")).toContainText("No weather source");
        await button(page, "Settings").click();
        await expect(page.getByText(/WEATHER_URL/)).toBeVisible();
    });
});
