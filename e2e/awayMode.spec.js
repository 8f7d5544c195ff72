import { readFileSync } from "node:fs";

import { drag } from "./support/dashboard.js";
import { setHidden } from "./support/faults.js";
import { SIDEWAYS, expect, test } from "./support/fixtures.js";
import { makeAudio, makeVideo, probe } from "./support/media.js";
import { banner, button, rows } from "./support/page.js";
import {
    EVENT_WAIT,
    clipIsKept,
    seedEvents,
    storedEvents,
    storedFile,
    storedNames
} from "./support/storage.js";

const BOTH = "Monitoring – motion and sound";
const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

const path = (name) => test.info().outputPath(name);

const inRoom = (
    openPhone,
    { claps, waves, light, upright, seconds = 70, ...options } = {}
) =>
    openPhone({
        role: "sub",
        video: makeVideo(path("room.y4m"), { seconds, waves, light, upright }),
        audio: makeAudio(path("room.wav"), { seconds, claps }),
        ...options
    });

const arm = async (page, title = BOTH) => {
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toContainText(title);
};

const disarm = async (page) => {
    await button(page, "Disarm").click();
    await button(page, "Stop monitoring").click();
    await expect(button(page, "Arm away mode")).toBeVisible();
};

const streamsOf = (bytes) =>
    probe(path("probed"), bytes).streams.map((stream) => stream.codec_name);

const withOneEvent = async (openPhone, options) => {
    const page = await openPhone({ role: "sub", ...options });
    await button(page, "Events").click();
    await expect(page.getByText("No detections yet.")).toBeVisible();
    await seedEvents(page, [MINUTE]);
    await page.reload();
    await rows(page).click();
    return page;
};

test("one armed run passes acceptance checks 3 to 6", async ({ openPhone }) => {
    const page = await inRoom(openPhone, {
        waves: [
            [9, 11],
            [22, 25]
        ],
        claps: [43]
    });
    await arm(page);

    await test.step("Acceptance 3: a wave makes one event with three photos and a silent clip", async () => {
        await clipIsKept(page);
        await expect(banner(page)).toContainText("1 event today");
        expect(await storedEvents(page)).toMatchObject([
            { trigger: "motion", photos: [{}, {}, {}] }
        ]);
    });

    await test.step("Acceptance 4: motion twice within 30 s makes exactly one event", async () => {
        // The second wave is seen, and passes.
        await expect(page.getByText("Over the line")).toBeVisible(EVENT_WAIT);
        await expect(banner(page)).toContainText(/0:00:3\d/, EVENT_WAIT);
        await button(page, "Events").click();
        await expect(rows(page)).toHaveCount(1);
        expect(await storedEvents(page)).toHaveLength(1);
    });

    await test.step("Acceptance 5: a clap makes a sound event, and no stored file holds audio", async () => {
        await clipIsKept(page, 1);
        await expect(rows(page).first()).toHaveAccessibleName(/^Sound[, ]/);
        const streams = [];
        for (const name of await storedNames(page)) {
            streams.push(streamsOf(await storedFile(page, name)).join());
        }
        const [{ laterPhotos }] = await storedEvents(page);
        expect(laterPhotos.length, "The second wave is pictured").toBeGreaterThan(0);
        expect(streams.sort()).toEqual([
            ...Array(2).fill("h264"),
            ...Array(6 + laterPhotos.length).fill("mjpeg")
        ]);
        await button(page, "Back").click();
    });

    await test.step("Acceptance 6: after another app, away mode is paused and offers Resume", async () => {
        await setHidden(page, true);
        await setHidden(page, false);
        await expect(banner(page)).toContainText(
            /Paused – not watching.*Since \d\d:\d\d/
        );

        await button(page, "Resume").click();
        await expect(banner(page)).toContainText(BOTH);

        await page.reload();
        await expect(button(page, "Resume")).toBeVisible();
        await disarm(page);
    });

    await test.step("Acceptance 3: its photos show, and its clip plays for 10 s", async () => {
        await button(page, "Events").click();
        await page.getByRole("button", { name: /^Motion[, ]/ }).click();
        await expect(page.locator("img[alt^='Photo']")).toHaveCount(3);
        const video = page.locator("video[src]");
        await expect
            .poll(() => video.evaluate((v) => v.currentTime))
            .toBeGreaterThan(0.5);

        const download = page.waitForEvent("download");
        await button(page, "Save clip").click();
        const clip = probe(path("clip.mp4"), readFileSync(await (await download).path()));
        expect(clip.streams.map((stream) => stream.codec_name)).toEqual(["h264"]);
        expect(Math.abs(clip.format.duration - 10)).toBeLessThanOrEqual(1.5);
    });
});

test("Acceptance 10: an event from 7 days and 1 minute ago is gone at launch", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub" });
    await button(page, "Events").click();
    await expect(page.getByText("No detections yet.")).toBeVisible();
    const [, recent] = await seedEvents(page, [WEEK + MINUTE, WEEK - 10 * MINUTE]);
    expect(await storedNames(page)).toHaveLength(6);

    await page.reload();
    await expect(rows(page)).toHaveCount(1);
    await expect
        .poll(() => storedNames(page))
        .toEqual(Array(3).fill(expect.stringContaining(recent)));
    expect((await storedEvents(page)).map(({ id }) => id)).toEqual([recent]);
});

test("Acceptance 11: Save to Photos hands over the photo in view, and a toast says so", async ({
    openPhone
}) => {
    const page = await withOneEvent(openPhone);
    await expect(page.getByAltText("Photo 1 of 3")).toBeVisible();
    await drag(page.getByTestId("photos"), -250, 0);
    await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(
        "Show photo 2"
    );

    const downloading = page.waitForEvent("download");
    await button(page, "Save to Photos").click();
    const download = await downloading;
    expect(download.suggestedFilename()).toMatch(/^home-camera-[\d-]+[+-]\d{4}-2\.jpg$/);
    expect(streamsOf(readFileSync(await download.path()))).toEqual(["mjpeg"]);
    await expect(page.getByText("Sent to this browser's downloads")).toBeVisible();
});

test("a share sheet gets the photo, and a cancelled one gives no toast", async ({
    openPhone
}) => {
    const prepare = (page) =>
        page.addInitScript(() => {
            globalThis.shared = [];
            navigator.canShare = () => true;
            navigator.share = async ({ files }) => {
                if (globalThis.shared.push(files[0].type) > 1) return;
                throw new DOMException("Share canceled", "AbortError");
            };
        });
    const page = await withOneEvent(openPhone, { prepare });
    const toast = page.getByText(/Sent to|Not saved/);

    await button(page, "Save to Photos").click();
    await expect.poll(() => page.evaluate("shared")).toEqual(["image/jpeg"]);
    await expect(toast).toHaveCount(0);
    await button(page, "Save to Photos").click();
    await expect(toast).toHaveText("Sent to the place you chose");
});

test("cells tapped in Try it are ignored, and shown, in away mode", async ({
    openPhone
}) => {
    const page = await inRoom(openPhone, {
        seconds: 10,
        waves: [[0, 10]],
        viewport: SIDEWAYS
    });
    await button(page, "Settings").click();
    await button(page, "Try it").click();
    await expect(page.getByTestId("moved").first()).toBeVisible();
    await expect(banner(page)).toHaveCount(0);

    // The hand is in the frame's left half, which the mirrored preview shows on the right.
    await button(page, "Ignore areas").click();
    for (const cell of await page.getByRole("checkbox", { name: /column [4-8]/ }).all()) {
        await cell.click();
    }
    await button(page, "Done").click();
    await expect(page.getByTestId("moved")).toHaveCount(0);
    await button(page, "Back").click();
    await button(page, "Back").click();

    await arm(page);
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(30);
    await expect(banner(page)).toContainText(/0:00:1\d · 0 events today/);
    expect(await storedNames(page)).toEqual([]);
});

test("the banner owns up to a dark room, a denied microphone and no wake lock", async ({
    openPhone
}) => {
    const page = await inRoom(openPhone, {
        seconds: 10,
        light: 0,
        permissions: ["camera"],
        prepare: (each) => each.addInitScript(() => delete Navigator.prototype.wakeLock)
    });
    await arm(page, "Armed, but not detecting");
    await expect(banner(page)).toContainText("Too dark to see · Microphone not allowed");
    await expect(page.getByText(/in this browser's settings/)).toBeVisible();
    await expect(page.getByText(/not keeping the screen on/)).toBeVisible();
});

test("with both sensors denied, arming is refused with the reason", async ({
    openPhone
}) => {
    const page = await openPhone({ role: "sub", permissions: [] });
    await button(page, "Arm away mode").click();
    await expect(page.getByText(/needs the camera or the microphone/)).toBeVisible();
    await expect(banner(page)).toHaveCount(0);
});

test("the wake lock is taken again after hiding, and a draining battery is shown", async ({
    openPhone
}) => {
    const prepare = (page) =>
        page.addInitScript(() => {
            globalThis.locks = [];
            navigator.wakeLock.request = async () => {
                const lock = { released: false, release: () => (lock.released = true) };
                globalThis.locks.push(lock);
                return lock;
            };
            globalThis.battery = Object.assign(new EventTarget(), {
                level: 0.15,
                charging: true
            });
            navigator.getBattery = async () => globalThis.battery;
        });
    const page = await openPhone({
        role: "sub",
        settings: { keepAwake: false },
        prepare
    });
    const isAwake = () => page.evaluate("locks.some((lock) => !lock.released)");
    await arm(page, "Monitoring");
    await expect(page.getByText(/not keeping the screen on|Low battery/)).toHaveCount(0);

    await page.evaluate(() => {
        globalThis.battery.charging = false;
        globalThis.battery.dispatchEvent(new Event("chargingchange"));
    });
    await expect(page.getByText("Low battery (15%) and not charging")).toBeVisible();

    await setHidden(page, true);
    await page.evaluate("locks.forEach((lock) => lock.release())");
    await setHidden(page, false);
    await expect.poll(isAwake).toBe(true);

    await disarm(page);
    await expect.poll(isAwake).toBe(false);
});
