import { readFileSync } from "node:fs";

import { unzipSync } from "fflate";

import { expect, test } from "./support/fixtures.js";
import { banner, button, rows } from "./support/page.js";
import { pairPhones, syncNow, syncUntil } from "./support/pairing.js";
import { seedEvents, storedEvents } from "./support/storage.js";

const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

const pets = (count) =>
    Array.from({ length: count }, (_, n) => ({ ageMs: (n + 1) * 1000, label: "pet" }));

const openPair = async (openPhone) => {
    const [sub, main] = await Promise.all([
        openPhone({ role: "sub" }),
        openPhone({ role: "main" })
    ]);
    await pairPhones(sub, main, { sending: true });
    return [sub, main];
};

test("Home leads to the one person, warns before he expires unseen, and sets the sensitivity", async ({
    openPhone
}) => {
    const [sub, main] = await openPair(openPhone);
    await seedEvents(sub, [
        ...pets(8),
        { ageMs: WEEK - 200 * MINUTE, label: "person", upright: true }
    ]);
    await sub.reload();

    await syncUntil(main, main.getByText("9 new, 1 with a person"));
    const warning = main.getByText(
        /not seen 1 event with a person, and it expires in 3 h/
    );
    await expect(warning).toBeVisible();
    const featured = main.getByRole("button", { name: /^Latest: Person · motion/ });
    await syncUntil(main, featured.locator("img"));
    await expect(featured.locator("img")).toHaveCSS("object-fit", "contain");
    await featured.click();
    await expect(main.getByRole("heading", { name: "Person" })).toBeVisible();
    await button(main, "Back").click();
    await expect(warning).toBeHidden();

    await button(main, "Events").click();
    await expect(main.getByRole("button", { name: /^Pet, .*, 8 events$/ })).toBeVisible();
    await main.getByRole("radio", { name: "People" }).click();
    await expect(rows(main)).toHaveAccessibleName(/^Person · motion/);
    await button(main, "Back").click();
    await expect(button(main, "Events")).toContainText("Nothing new");

    await button(main, "Settings").click();
    await main
        .getByRole("radiogroup", { name: "Motion sensitivity" })
        .getByRole("radio", { name: "Low" })
        .click();
    await button(sub, "Settings").click();
    await syncUntil(sub, sub.getByText(/For homes with pets/));
});

test("a notice opens its event, and the main phone lists the time that the sub phone missed", async ({
    openPhone
}) => {
    const [sub, main] = await openPair(openPhone);
    await button(sub, "Arm away mode").click();
    await expect(banner(sub)).toContainText("Monitoring");
    await sub.goto(new URL("/manifest.json", sub.url()).href);
    await button(main, "Events").click();
    await syncUntil(main, main.getByText(/^Not watching since/));

    await main.waitForTimeout(5000);
    await sub.goBack();
    await button(sub, "Resume").click();
    await expect(banner(sub)).toContainText("Monitoring");
    await button(main, "Back").click();
    await expect(async () => {
        await button(main, "Events").click();
        await expect(main.getByText(/^Not watching for \d+ s from/))
            .toBeVisible({ timeout: 2000 })
            .finally(() => button(main, "Back").click());
    }).toPass();

    await seedEvents(sub, [{ ageMs: 0, label: "pet" }]);
    await sub.reload();
    await syncNow(main);
    await button(main, "Notices").click();
    const notice = button(main, "Motion detected at home").first();
    await syncUntil(main, notice);
    await notice.click();
    await expect(main).toHaveURL(/events\/[\da-f-]{36}/);
});

test("a photo zooms full screen under the banner, and Save everything is one download", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub", timezoneId: "Asia/Tokyo" });
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toContainText("events today");
    const [id] = await seedEvents(page, [{ ageMs: MINUTE, label: "person" }]);
    await page.goto(new URL(`/events/${id}`, page.url()).href);

    await button(page, "Photo full screen").click();
    const photo = page.getByAltText("Full-screen photo");
    const widthOf = async () => (await photo.boundingBox()).width;
    await expect.poll(widthOf).toBe(page.viewportSize().width);
    await photo.dblclick({ delay: 30 });
    await expect.poll(widthOf).toBeGreaterThan(2 * page.viewportSize().width);
    await banner(page).click({ trial: true });
    await button(page, "Close").click();

    const downloading = page.waitForEvent("download");
    await button(page, "Save everything").click();
    const files = unzipSync(readFileSync(await (await downloading).path()));
    expect(Object.keys(files)).toEqual(
        [1, 2, 3].map((n) =>
            expect.stringMatching(`^home-camera-[\\d-]+\\+0900-${n}\\.jpg$`)
        )
    );
    for (const bytes of Object.values(files))
        expect(Buffer.from(bytes).includes("+09:00")).toBe(true);
});

test("IndexedDB of format 1 opens whole", async ({ openPhone, server }) => {
    const page = await openPhone({ role: "sub", link: `${server.url}/manifest.json` });
    // As release 1.0.0 left it, with more events than the migration reads at one go.
    const count = 1200;
    await page.evaluate(async (count) => {
        const request = indexedDB.open("home-camera", 1);
        request.onupgradeneeded = () => {
            const records = request.result.createObjectStore("records", {
                keyPath: ["collection", "id"]
            });
            records.createIndex("inOrder", ["collection", "sortKey"]);
            request.result.createObjectStore("files");
            for (let n = 0; n < count; n++) {
                const [id, detectedAt] = [
                    `e${n}`,
                    new Date(Date.now() - n * 1000).toISOString()
                ];
                const value = {
                    id,
                    detectedAt,
                    expiresAt: "2999-01-01T00:00:00.000Z",
                    trigger: "sound",
                    syncState: "local",
                    photos: [],
                    clip: null,
                    clipStatus: "noCamera"
                };
                records.put({
                    collection: "events",
                    id,
                    sortKey: `${detectedAt} ${id}`,
                    value
                });
            }
        };
        await new Promise((resolve) => (request.onsuccess = resolve));
        request.result.close();
    }, count);

    await page.goto(`${server.url}/events/e${count - 1}?view=people`);
    await button(page, "Next event").click();
    await expect(page).toHaveURL(new RegExp(`/events/e${count - 2}`));
    await page.goto(`${server.url}/events`);
    await expect(rows(page).first()).toHaveAccessibleName(/^Sound · not checked/);
    expect(await storedEvents(page)).toHaveLength(count);
});
