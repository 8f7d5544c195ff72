import { card, drag, stored, test } from "./support/dashboard.js";
import { expect } from "./support/fixtures.js";
import { button } from "./support/page.js";

const CLIPBOARD = ["clipboard-read", "clipboard-write"];

const copyLink = async (page, phrase) => {
    await button(page, `Copy link: ${phrase}`).click();
    await expect(page.getByText(`Copied “${phrase}”`)).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
};

const setting = async (page, name) => (await stored(page, "settings"))[name];

test("the rotation stays in its range, and the card choice applies at once", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub" });
    await button(page, "Settings").click();
    await button(page, "Time for each card: less").click();
    await expect(button(page, "Time for each card: less")).toBeDisabled();
    for (let step = 0; step < 11; step++)
        await button(page, "Time for each card: more").click();
    await expect(button(page, "Time for each card: more")).toBeDisabled();
    await expect.poll(() => setting(page, "rotateSec")).toBe(60);

    await page.getByRole("switch", { name: "Weather" }).click();
    await button(page, "Back").click();
    await expect(card(page, "To-dos")).toBeVisible();
});

test("the calendar card is off in a browser until it is turned on", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub", settings: { cards: ["calendar"] } });
    await button(page, "Settings").click();
    const calendar = page.getByRole("switch", { name: "Today's events" });
    await expect(calendar).not.toBeChecked();
    await calendar.click();
    await button(page, "Back").click();
    await expect(card(page, "Today")).toContainText("No calendar in a browser");
});

test("a new role goes through setup, shows its own settings and loses no task", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub" });
    const becomes = async (role) => {
        await button(page, "Change role").click();
        await button(page, "Run setup").click();
        await button(page, role).click();
        await button(page, "I will tell them").click();
        await button(page, "Finish setup").click();
    };
    await button(page, "Tasks").click();
    await page.getByLabel("New task").fill("Water plants");
    await page.keyboard.press("Enter");
    await button(page, "Back").click();

    await button(page, "Settings").click();
    await expect(page.getByLabel("Headline feed URL")).toBeVisible();
    await expect(page.getByRole("switch", { name: "Auto switching" })).toBeHidden();
    await becomes("Main phone");

    await button(page, "Settings").click();
    await expect(page.getByRole("switch", { name: "Auto switching" })).toBeVisible();
    await expect(page.getByLabel("Headline feed URL")).toBeHidden();
    await expect(button(page, "Siri and Shortcuts")).toBeHidden();
    await becomes("Sub phone");

    await button(page, "Tasks").click();
    await expect(button(page, "Edit Water plants")).toBeVisible();
});

test("the copied links start and stop away mode from a cold start", async ({
    openPhone
}) => {
    const page = await openPhone({
        role: "sub",
        permissions: ["camera", "microphone", ...CLIPBOARD]
    });

    const monitor = () => stored(page, "monitor");
    await button(page, "Settings").click();
    await button(page, "Siri and Shortcuts").click();
    const start = await copyLink(page, "Start away mode");
    const stop = await copyLink(page, "Stop away mode");

    await page.goto(start);
    await expect(button(page, "Disarm")).toBeVisible();
    await expect.poll(monitor).toMatchObject({ state: "armed", changedBy: "siri" });

    await button(page, "Settings").click();
    await expect(button(page, "Change role")).toBeDisabled();

    await page.goto(stop.replace(/secret=./, "secret=x"));
    await expect(page.getByText("This link is not from this phone")).toBeVisible();
    expect((await monitor()).state).not.toBe("idle");

    await page.goto(stop);
    await expect(button(page, "Arm away mode")).toBeVisible();
    await expect.poll(monitor).toMatchObject({ state: "idle", changedBy: "siri" });
    expect(page.url()).not.toContain("secret");
});

test("a paired main phone keeps its role, and its links command the sub phone", async ({
    openPhone
}) => {
    const sub = await openPhone({ role: "sub" });
    const main = await openPhone({ role: "main", permissions: CLIPBOARD });
    for (const page of [sub, main]) {
        await button(page, "Settings").click();
        await button(page, "Server and pairing").click();
    }
    await button(sub, "Show a pairing code").click();
    await main
        .getByLabel("Pairing code", { exact: true })
        .fill(await sub.getByTestId("pairing-code").textContent());
    await button(main, "Pair").click();
    await expect(button(main, "Unpair")).toBeVisible();
    await button(main, "Back").click();
    await expect(button(main, "Change role")).toBeDisabled();
    await expect(main.getByText("Unpair the phones to change the role.")).toBeVisible();

    await button(main, "Siri and Shortcuts").click();
    await main.goto(await copyLink(main, "Start away mode"));
    await expect
        .poll(() => stored(sub, "monitor"), { timeout: 45_000 })
        .toMatchObject({ state: "armed", changedBy: "siri" });
});

test("the home is set by position or on a map that loads only when opened", async ({
    openPhone
}) => {
    const scripts = [];
    const page = await openPhone({
        role: "main",
        permissions: ["geolocation"],
        geolocation: { latitude: -33.8568, longitude: 151.2153 },
        prepare: (page) => page.on("request", (request) => scripts.push(request.url()))
    });
    await button(page, "Settings").click();
    expect(scripts.join()).not.toContain("Countries");
    // A browser does not offer this screen, but it is the only place where the map can be driven.
    await page.goto(new URL("/home-location", page.url()).href);
    await expect(page.getByTestId("land")).toHaveAttribute("d", /^M/);
    expect(scripts.join()).toContain("Countries");
    await expect(button(page, "Zoom in to set by map")).toBeDisabled();

    await button(page, "Use current position").click();
    await expect(page.getByText("Home is at 33.8568° S, 151.2153° E")).toBeVisible();

    const circle = page.getByRole("img", { name: "Home", exact: true });
    const { width } = await circle.boundingBox();
    await button(page, "Zoom in").click();
    for (let step = 0; step < 4; step++) await button(page, "Radius: more").click();
    await expect(page.getByText("400 m", { exact: true })).toBeVisible();
    expect((await circle.boundingBox()).width).toBeCloseTo(4 * width, 0);

    await drag(page.getByTestId("map"), -100, 100);
    expect(await setting(page, "longitude")).toBe(151.2153);
    await button(page, "Set home at the crosshair").click();
    await expect.poll(() => setting(page, "longitude")).toBeCloseTo(151.2194, 3);
    expect(await setting(page, "latitude")).toBeCloseTo(-33.8534, 3);
});
