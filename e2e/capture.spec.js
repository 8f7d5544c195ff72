import { expect, test } from "./support/fixtures.js";
import { banner, button } from "./support/page.js";
import { storedEvents, storedNames } from "./support/storage.js";
import { BOTH, armed, openRoom } from "./support/subPhone.js";
import { expectWholeClip, provoke } from "./support/timedEvents.js";

/** Has each recording draw nothing the first time, as it now and then does on a busy phone. */
const missFirstFrames = (page) =>
    page.evaluate(() => {
        const { prototype } = CanvasRenderingContext2D;
        const { drawImage } = prototype;
        const tried = new WeakSet();
        prototype.drawImage = function (video, ...rest) {
            if (!video.src || tried.has(video)) drawImage.call(this, video, ...rest);
            tried.add(video);
        };
    });

// Segments start every 2 s from the camera's opening. `npm run soak` tries every phase.
for (const [act, trigger, afterMs] of [
    ["wave", "motion", 6300],
    ["clap", "sound", 7700]
]) {
    test(`a ${act}'s photos and clip show the right moments, unmirrored`, async ({
        openPhone
    }, testInfo) => {
        const page = await armed(openPhone);
        await missFirstFrames(page);
        const atMs = (await page.evaluate(() => window.room.openedAt)) + afterMs;
        const measured = await provoke(page, act, atMs, testInfo.outputPath("media"));

        expect(measured.event.trigger).toBe(trigger);
        expect(measured.photoErrorsMs).toHaveLength(3);
        for (const error of measured.photoErrorsMs)
            expect(Math.abs(error)).toBeLessThanOrEqual(100);
        expectWholeClip(measured);
    });
}

test("an event cut off by a reload is finished at the next launch", async ({
    openPhone
}) => {
    const page = await armed(openPhone);
    await page.evaluate(() => window.room.clap());
    await expect
        .poll(() => storedNames(page), { intervals: [100] })
        .toContainEqual(expect.stringMatching(/^work\//));
    await page.reload();

    await expect(button(page, "Resume")).toBeVisible();
    await expect
        .poll(() => storedEvents(page))
        .toMatchObject([{ clipStatus: "kept", photos: [{}, {}, {}] }]);
    await expect.poll(() => storedNames(page)).toHaveLength(4);
});

for (const [sensor, left] of [
    ["camera", "Monitoring – sound"],
    ["microphone", "Monitoring – motion"]
]) {
    test(`a ${sensor} that stops without a word is owned up to, then restarted`, async ({
        openPhone
    }) => {
        const page = await armed(openPhone);
        await page.evaluate((name) => window.room[name].getTracks()[0].stop(), sensor);

        const title = banner(page).getByRole("status");
        await expect
            .poll(() => title.textContent(), { intervals: [100] })
            .toMatch(new RegExp(`^${left}(?! and)`));
        await expect(title).toHaveText(BOTH);
    });
}

test("a second tab waits for the first, and leaves it watching", async ({
    openPhone
}) => {
    const first = await armed(openPhone);
    const second = await first.context().newPage();
    await second.goto(first.url());
    await expect(second.getByText("It is open in another tab")).toBeVisible();
    await expect(banner(first)).toContainText(BOTH);

    await first.close();
    await expect(button(second, "Resume")).toBeVisible();
});

test("Test this phone reports a real capture in text to copy, and keeps nothing", async ({
    openPhone
}) => {
    const permissions = ["camera", "microphone", "clipboard-read", "clipboard-write"];
    const page = await openRoom(openPhone, { permissions });
    await button(page, "Settings").click();
    await button(page, "Test this phone").click();
    await button(page, "Start the test").click();
    await expect(page.getByText("Wave at the camera")).toBeVisible({ timeout: 20_000 });
    const preview = await page.locator("video").boundingBox();
    expect(preview.width).toBeGreaterThan(100);
    await button(page, "Copy the report").click({ timeout: 40_000 });

    const report = await page.evaluate(() => navigator.clipboard.readText());
    expect(report).toMatch(/^This phone is (ready|not ready yet)\./);
    expect(report).toMatch(/Brightness: mean \d+ of 255/);
    expect(report).toMatch(/Gaps: mean \d+ ms/);
    expect(report).toMatch(/Analysis: \d\.\d frames a second of 5/);
    expect(report).toMatch(/Microphone: mean -\d\d dBFS/);
    expect(report).toMatch(/Clip: plays; 10\.0 s/);
    expect(report).toMatch(/Model: \d+ ms a picture, \d+ MB/);
    expect(await storedNames(page)).toEqual([]);
});
