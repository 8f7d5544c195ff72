import { readdirSync } from "node:fs";

import { killPage } from "./support/faults.js";
import { expect, test } from "./support/fixtures.js";
import { makeAudio, makeVideo } from "./support/media.js";
import { button, rows } from "./support/page.js";
import { openPairing, pairPhones, syncNow, syncUntil } from "./support/pairing.js";
import { clipIsKept, seedEvents, storedNames } from "./support/storage.js";

const MINUTE = 60_000;

const path = (name) => test.info().outputPath(name);
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

const openPair = async (openPhone, { sending, waves, main: mainOptions }) => {
    const room = waves && {
        video: makeVideo(path("room.y4m"), { seconds: 70, waves }),
        audio: makeAudio(path("room.wav"), { seconds: 70 })
    };
    const [sub, main] = await Promise.all([
        openPhone({ role: "sub", ...room }),
        openPhone({ role: "main", ...mainOptions })
    ]);
    await pairPhones(sub, main, { sending });
    return { sub, main };
};

const mediaOn = (server) =>
    readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).filter(
        (entry) => entry.isFile() && entry.parentPath !== server.dataDir
    );

test("Acceptance 7: photos reach the main phone, and Request video leads to playback", async ({
    openPhone,
    server
}) => {
    const { sub, main } = await openPair(openPhone, { sending: true, waves: [[6, 9]] });
    await button(main, "Events").click();
    await expect(main.getByText("No detections yet.")).toBeVisible();
    await button(sub, "Arm away mode").click();

    await syncUntil(main, rows(main).locator("img"));
    await rows(main).click();
    await clipIsKept(sub);
    await syncUntil(main, main.getByRole("tab", { name: "Show photo 3" }));
    await expect(main.getByRole("img", { name: /^Photo \d of 3/ })).toBeVisible();
    expect(mediaOn(server)).toHaveLength(3);

    await button(main, "Request video").click();
    await expect(main.getByText("Requested…")).toBeVisible();
    await syncNow(sub);
    const video = main.locator("video");
    await video.evaluate((element) => element.play());
    await expect.poll(() => video.evaluate((v) => v.currentTime)).toBeGreaterThan(0.5);
    expect(await video.evaluate((element) => element.duration)).toBeGreaterThan(8);

    await button(main, "Delete").click();
    await button(main, "Delete event").click();
    await expect(main.getByText("No detections yet.")).toBeVisible();
    await expect.poll(() => mediaOn(server)).toEqual([]);
    await syncNow(sub);
    await expect.poll(() => storedNames(sub)).toEqual([]);
    expect(await storedNames(main)).toEqual([]);
});

test("Acceptance 8: with sending off the main phone's list stays empty", async ({
    openPhone,
    server
}) => {
    const { sub, main } = await openPair(openPhone, { sending: false, waves: [[3, 6]] });
    const sent = [];
    sub.on("request", (request) => sent.push(new URL(request.url()).pathname));
    await button(sub, "Arm away mode").click();
    await clipIsKept(sub);
    await Promise.all([sub.waitForResponse(/commands/), syncNow(sub)]);

    await syncUntil(main, heading(main, "Armed"));
    await button(main, "Events").click();
    await expect(main.getByText("No detections yet.")).toBeVisible();
    expect(sent.filter((pathname) => pathname.startsWith("/events"))).toEqual([]);
    expect(mediaOn(server)).toEqual([]);
});

// app/test/sync/geofence.test.js has the first half: from the crossing to this command.
test("Acceptance 9: the geofence's command arms the sub phone and notifies the main phone", async ({
    openPhone,
    server
}) => {
    const { sub, main } = await openPair(openPhone, { sending: false, waves: [] });
    const [poll] = await Promise.all([main.waitForRequest(/\/state/), syncNow(main)]);
    await main.request.post(`${server.url}/commands`, {
        headers: { authorization: poll.headers().authorization },
        data: { id: crypto.randomUUID(), type: "arm", changedBy: "geofence" },
        failOnStatusCode: true
    });

    await syncNow(sub);
    await expect(sub.getByTestId("banner")).toContainText(
        "Monitoring – motion and sound"
    );
    await syncUntil(main, heading(main, "Armed"));
    await button(main, "Notices").click();
    // A trouble is told before or after it, depending on how long the sensors take to start.
    await expect(main.getByRole("listitem").filter({ hasText: "Away mode" })).toHaveText([
        /Away mode started at the sub phoneBy auto switching\./
    ]);

    await button(main, "Back").click();
    await button(main, "Disarm").click();
    await syncUntil(sub, button(sub, "Arm away mode"));
    await expect(heading(main, "Idle")).toBeVisible();

    await button(main, "Settings").click();
    await expect(main.getByRole("switch", { name: "Auto switching" })).toBeDisabled();
    await expect(main.getByText(/A browser cannot tell when you leave/)).toBeVisible();
});

test("Acceptance 12: a sub phone that is off shows offline, and its command fails", async ({
    openPhone,
    server
}) => {
    const prepare = (page) => page.clock.install();
    const { sub, main } = await openPair(openPhone, {
        sending: false,
        main: { prepare }
    });
    const pass = async (ms) => {
        await server.advanceClock(ms);
        await main.clock.fastForward(ms);
    };
    await expect(heading(main, "Idle")).toBeVisible();
    await killPage(sub);

    await pass(5 * MINUTE + 1000);
    await expect(heading(main, "Offline")).toBeVisible();
    await button(main, "Arm").click();
    const progress = main.getByTestId("command");
    await expect(progress).toContainText("Arm command is pending");

    await Promise.all([main.waitForResponse(/\/state/), pass(8 * MINUTE)]);
    await expect(progress).toContainText("Arm command is pending");
    await pass(2 * MINUTE);
    await expect(progress).toContainText("Sub phone didn't respond");
});

test("with the server away, the main phone shows its cached events and no state", async ({
    openPhone
}) => {
    const { sub, main } = await openPair(openPhone, { sending: true });
    await seedEvents(sub, [MINUTE, 2 * MINUTE]);
    await sub.reload();
    await button(main, "Events").click();
    await syncUntil(main, rows(main).nth(1).locator("img"));
    await syncUntil(main, rows(main).nth(0).locator("img"));
    // The list is saved up to a second after it shows.
    await main.waitForFunction(() =>
        JSON.parse(localStorage.getItem("queries")).clientState.queries.some(
            ({ state }) =>
                JSON.stringify(state.data.pages)?.match(/photos\/0/g)?.length === 2
        )
    );

    await main.route("**/*", (route) =>
        route.request().resourceType() === "xhr" ? route.abort() : route.continue()
    );
    await main.reload();
    await expect(button(main, "Offline")).toBeVisible();
    await expect(rows(main).locator("img")).toHaveCount(2);
    await button(main, "Back").click();
    await expect(heading(main, "Unknown")).toBeVisible();
});

test("the printed link signs in after setup, and leaves the address bar", async ({
    openPhone,
    server
}) => {
    const page = await openPhone();
    await expect(button(page, "Main phone")).toBeVisible();
    expect(page.url()).toBe(`${server.url}/`);
    await page.reload();

    for (const name of ["Main phone", "I will tell them", "Finish setup"]) {
        await button(page, name).click();
    }
    await expect(button(page, "Arm")).toBeHidden();
    await button(page, "Pair with the sub phone").click();
    await expect(button(page, "Show a pairing code")).toBeVisible();
});

test("a typed code signs in, and after a disconnect so does a link pasted into the tab", async ({
    openPhone,
    server
}) => {
    const page = await openPhone({ role: "sub", link: server.url });
    await openPairing(page);
    await expect(page.getByLabel("Server address")).toHaveValue(server.url);
    const code = page.getByLabel("Code", { exact: true });
    await code.fill("2222-3333-4444");
    await button(page, "Connect").click();
    await expect(page.getByText(/That is not the setup code/)).toBeVisible();

    await code.fill(` ${server.setupCode.toLowerCase().replaceAll("-", " ")} `);
    await code.press("Enter");
    await button(page, "Disconnect").click();
    await button(page, "Disconnect this phone").click();
    await expect(button(page, "Connect")).toBeVisible();

    await page.goto(`${server.url}/pairing#setup=${server.setupCode}`);
    await expect(button(page, "Show a pairing code")).toBeVisible();
    expect(page.url()).not.toContain("setup");
});
