import { appendFileSync, cpSync } from "node:fs";

import { readConfig } from "home-camera-server";
import { startStandIn } from "home-camera-server/stand-in";

import { allowLostConnections, stallStorage } from "./support/faults.js";
import { expect, test } from "./support/fixtures.js";
import { banner, button } from "./support/page.js";
import { EVENT_WAIT, clipIsKept, storedEvents, storedNames } from "./support/storage.js";
import { BOTH, armed, openRoom } from "./support/subPhone.js";

const NOT_STORING = "Armed, but cannot store events";

const act = (page, name) => page.evaluate((each) => window.room[each](), name);

const isKeptOffline = (page) =>
    page.waitForFunction(() => navigator.serviceWorker.controller);

test("a reload with the server down starts the whole app, resumes, and carries the cooldown on", async ({
    openPhone,
    server
}) => {
    const page = await openRoom(openPhone, { serviceWorkers: "allow" });
    await isKeptOffline(page);
    await server.kill();
    await page.reload();
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toContainText(BOTH);
    await act(page, "clap");
    await expect
        .poll(() => storedNames(page), { intervals: [100] })
        .toContainEqual(expect.stringMatching(/^work\//));
    await page.reload();

    await expect(banner(page)).toContainText(/Resumes in \d+ s/);
    await expect(banner(page)).toContainText(BOTH, EVENT_WAIT);
    await act(page, "wave");
    await expect(banner(page)).toContainText(/0:00:[1-5]\d/);
    // Only the model's word makes an event checked.
    await expect
        .poll(() => storedEvents(page), EVENT_WAIT)
        .toMatchObject([{ trigger: "both", checked: true, review: null }]);
    expect((await storedEvents(page))[0].laterPhotos).not.toEqual([]);
    const kept = await page.evaluate(async () =>
        (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => url)
    );
    expect(kept).toContainEqual(expect.stringMatching(/\/parse-.*\.js/));
});

test("a new version waits for the phone to be idle", async ({ openPhone }, testInfo) => {
    const webDir = testInfo.outputPath("web");
    cpSync("server/web", webDir, { recursive: true });
    const server = await startStandIn({ ...readConfig({ PORT: "0" }), webDir });
    try {
        const page = await armed(openPhone, {
            serviceWorkers: "allow",
            link: server.urls.local
        });
        await isKeptOffline(page);
        let loads = 0;
        page.on("load", () => loads++);
        appendFileSync(`${webDir}/service-worker.js`, "// A later release.");
        const isWaiting = () =>
            page.evaluate(async () =>
                Boolean((await navigator.serviceWorker.ready).waiting)
            );
        await page.evaluate(
            async () => void (await (await navigator.serviceWorker.ready).update())
        );
        await expect.poll(isWaiting).toBe(true);

        await button(page, "Disarm").click();
        expect(loads).toBe(0);
        await button(page, "Stop monitoring").click();
        // Chromium switches once the old worker has stopped, which it may put off for minutes.
        const session = await page.context().newCDPSession(page);
        await session.send("ServiceWorker.enable");
        await expect
            .poll(
                () =>
                    loads ||
                    session.send("ServiceWorker.stopAllWorkers").then(() => loads)
            )
            .toBe(1);
        await expect(button(page, "Arm away mode")).toBeVisible();
        expect(await isWaiting()).toBe(false);
    } finally {
        await server.stop();
    }
});

test("while a write hangs the banner and the server say so, and the event is stored afterwards", async ({
    openPhone
}) => {
    const page = await armed(openPhone);
    const serverSays = (expected) =>
        page.waitForResponse(
            async (response) =>
                response.request().method() === "PUT" &&
                response.url().endsWith("/state") &&
                (await response.json()).state.reason === expected
        );
    const told = serverSays("noStorage");
    const stalled = stallStorage(page, 20_000);
    await act(page, "wave");

    await expect(banner(page)).toContainText(NOT_STORING);
    await expect(page.getByText("Waiting in memory: 1 event.")).toBeVisible();
    await told;
    await Promise.all([stalled, serverSays(null)]);
    await clipIsKept(page);
    expect((await storedEvents(page))[0].photos).toHaveLength(3);
    await expect(banner(page)).toContainText(BOTH);
});

test("a connection that is lost without a word is opened again", async ({
    openPhone
}) => {
    const page = await armed(openPhone, { prepare: allowLostConnections });
    await page.evaluate(() => window.loseConnections());
    await act(page, "clap");
    await clipIsKept(page);
    await expect(banner(page)).toContainText(BOTH);
});

const withoutEstimate = (page) =>
    page.addInitScript(() => delete StorageManager.prototype.estimate);

test("a quota that the browser does not state is learnt, and the event keeps its photos", async ({
    openPhone
}) => {
    const prepare = async (page) => {
        await withoutEstimate(page);
        // Room for the photos of this small room, but not for its footage.
        await page.addInitScript(() => {
            const { put } = IDBObjectStore.prototype;
            IDBObjectStore.prototype.put = function (value, key) {
                if (/\.(mov|mp4)$/.test(key))
                    throw new DOMException("", "QuotaExceededError");
                return put.call(this, value, key);
            };
        });
    };
    const page = await armed(openPhone, { prepare });
    await act(page, "clap");
    await expect
        .poll(() => storedEvents(page), EVENT_WAIT)
        .toMatchObject([{ clipStatus: "noSpace", photos: [{}, {}, {}] }]);
    await expect(page.getByText("Storage is almost full")).toBeVisible();
});

test("with no estimate, the app counts its own bytes towards Safari's question", async ({
    openPhone
}) => {
    const page = await armed(openPhone, { prepare: withoutEstimate });
    await expect(page.getByText(/^Storage is/)).toBeHidden();
    await page.evaluate(
        () =>
            new Promise((resolve) => {
                indexedDB.open("home-camera").onsuccess = ({ target }) => {
                    target.result
                        .transaction("sizes", "readwrite")
                        .objectStore("sizes")
                        .put(900e6, "other/week.mp4").onsuccess = resolve;
                };
            })
    );
    await page.reload();
    await expect(page.getByText("Storage is almost full")).toBeVisible();
});

test("a camera that repeats one lit picture is owned up to and restarted", async ({
    openPhone
}) => {
    const page = await armed(openPhone);
    const frozenAt = await page.evaluate(() => (window.room.frozenAt = Date.now()));
    await expect(banner(page)).toContainText("Camera stopped");
    await expect
        .poll(() => page.evaluate(() => window.room.openedAt))
        .toBeGreaterThan(frozenAt);
    await page.evaluate(() => (window.room.frozenAt = null));
    await expect(banner(page)).toContainText(BOTH);
});

/** A Safari that has no Permissions API or lasting grant. It counts its `questions`, and leaves them open while `isUnanswered`. */
const forgetfulSafari = (page) =>
    page.addInitScript(() => {
        delete Navigator.prototype.permissions;
        const { mediaDevices } = navigator;
        const { getUserMedia } = mediaDevices;
        mediaDevices.enumerateDevices = async () => [{ kind: "videoinput", label: "" }];
        window.questions = 0;
        mediaDevices.getUserMedia = (constraints) => {
            if (constraints.video) window.questions++;
            return window.isUnanswered
                ? new Promise(() => {})
                : getUserMedia(constraints);
        };
    });

test("every arm asks within the tap, and the owner is told how to make the grant last", async ({
    openPhone
}) => {
    const page = await openRoom(openPhone, {
        prepare: forgetfulSafari,
        settings: { leaveDelaySec: 30 }
    });
    for (let arms = 0; arms < 2; arms++) {
        await page.evaluate(() => (window.questions = 0));
        await button(page, "Arm away mode").click();
        await expect(page.getByText("set Camera and Microphone to Allow")).toBeVisible();
        expect(await page.evaluate(() => window.questions)).toBeGreaterThan(0);
        await button(page, "Cancel").click();
    }
});

test("a question that nobody answers is not asked again", async ({ openPhone }) => {
    const page = await armed(openPhone, { prepare: forgetfulSafari });
    await page.evaluate(() => {
        Object.assign(window, { isUnanswered: true, questions: 0 });
        window.room.camera.getTracks()[0].dispatchEvent(new Event("ended"));
    });
    // Long enough for the watchdog to give up on two openings.
    await page.waitForTimeout(16_000);
    expect(await page.evaluate(() => window.questions)).toBe(1);
});

for (const [version, warnings] of [
    ["16_4", 1],
    ["18_3", 1],
    ["18_4", 0]
]) {
    test(`a Home Screen app on iOS ${version} gives ${warnings} warning about Auto-Lock`, async ({
        openPhone
    }) => {
        const page = await armed(openPhone, {
            userAgent: `Mozilla/5.0 (iPhone; CPU iPhone OS ${version} like Mac OS X) AppleWebKit/605.1.15`,
            prepare: (each) =>
                each.addInitScript(() => {
                    navigator.standalone = true;
                    WakeLock.prototype.request = async () => ({
                        released: false,
                        release: () => {}
                    });
                })
        });
        await expect(page.getByText("Set Auto-Lock to Never")).toHaveCount(warnings);
    });
}

test("a photo read that times out lets go of its video", async ({ openPhone }) => {
    const page = await armed(openPhone);
    await page.evaluate(() => {
        window.neverLoaded = [];
        const { addEventListener } = HTMLVideoElement.prototype;
        HTMLVideoElement.prototype.addEventListener = function (type, ...rest) {
            if (type === "loadedmetadata" && window.neverLoaded.length === 0)
                window.neverLoaded.push(this, this.src);
            else addEventListener.call(this, type, ...rest);
        };
    });
    await act(page, "clap");
    await clipIsKept(page);
    const left = await page.evaluate(async () => {
        const [video, url] = window.neverLoaded;
        return {
            src: video.src,
            isReadable: await fetch(url).then(
                () => true,
                () => false
            )
        };
    });
    expect(left).toEqual({ src: "", isReadable: false });
});
