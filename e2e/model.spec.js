import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { readSamplePhoto } from "../app/test/support/samplePhoto.js";
import { APP, ROOT } from "../scripts/lib/shell.js";
import { expect, test } from "./support/fixtures.js";
import { banner, button, rows } from "./support/page.js";
import { EVENT_WAIT, storedEvents } from "./support/storage.js";
import { IGNORING_TIME_CODE, timedRoom } from "./support/timedRoom.js";

const PHOTO = readSamplePhoto(ROOT).toString("base64");

const armedRoom = async (openPhone, prepare) => {
    const page = await openPhone({
        role: "sub",
        settings: IGNORING_TIME_CODE,
        prepare: async (each) => {
            await timedRoom(480, 270)(each);
            await prepare?.(each);
        }
    });
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toContainText("Monitoring – motion and sound");
    return page;
};

const firstEvent = (page) =>
    expect.poll(async () => (await storedEvents(page))[0], EVENT_WAIT);

test("the iPhone's page finds a person from file://, and fetches nothing", async ({
    sharedBrowser
}) => {
    const page = await sharedBrowser.newPage();
    const requests = [];
    page.on("request", (request) => requests.push(request.url()));
    // As ios/DomWebView.swift injects it.
    await page.addInitScript(() => {
        window.messages = [];
        window.ReactNativeWebView = {
            postMessage: (data) => window.messages.push(String(data))
        };
    });
    const nextMessage = async () =>
        (await page.waitForFunction(() => window.messages.shift())).jsonValue();
    const ask = async (request) => {
        await page.evaluate(`receive(${JSON.stringify(request)}); true;`);
        return JSON.parse(await nextMessage());
    };

    const url = pathToFileURL(join(APP, "model/dist/model.html")).href;
    await page.goto(url);
    expect(await nextMessage()).toBe("ready");
    expect(await ask({ type: "load" })).toEqual({});
    const { figures } = await ask({ type: "find", jpeg: PHOTO, around: [0, 0, 1, 1] });
    expect(figures.filter(({ score }) => score > 0.5)).toMatchObject([
        { label: "person" }
    ]);
    expect(await ask({ type: "find", jpeg: "AAAA" })).toMatchObject({ figures: null });
    expect(requests).toEqual([url]);
    await page.close();
});

test("with the server gone, a visitor after a clap is named and shown first", async ({
    openPhone,
    server
}) => {
    const page = await armedRoom(openPhone);
    // No service worker keeps a copy here, so the model must have arrived first.
    await page.waitForFunction(() =>
        performance.getEntries().some(({ name }) => name.endsWith("/model-worker.js"))
    );
    await server.kill();
    await page.evaluate(() => window.room.clap());
    await firstEvent(page).toMatchObject({ clipStatus: "kept", label: null });
    await page.evaluate((photo) => window.room.visit(photo), PHOTO);
    await firstEvent(page).toMatchObject({ label: "person", checked: true });

    await button(page, "Events").click();
    await rows(page).click();
    await expect(
        page.getByRole("img", { name: /photo \d of/i }).first()
    ).toHaveAccessibleName(/^Later photo/);
    await expect(page.getByText(/^Later photo taken at \d\d:\d\d:\d\d$/)).toBeVisible();
});

test("a model that cannot be fetched is owned up to, and checks the event once it can", async ({
    openPhone
}) => {
    const page = await armedRoom(openPhone, (each) =>
        each.route("**/model-worker.js", (route) => route.abort())
    );
    const warning = page.getByText(/Telling people from pets has stopped/);
    await expect(warning).toBeVisible();
    await page.evaluate((photo) => window.room.visit(photo), PHOTO);
    await firstEvent(page).toMatchObject({ photos: [{}, {}, {}], checked: false });

    await page.unrouteAll();
    await expect(warning).toBeHidden({ timeout: 75_000 });
    await firstEvent(page).toMatchObject({ label: "person", checked: true });
});

test("a clap in the dark turns the screen white under the banner, and the light is no motion", async ({
    openPhone
}) => {
    const page = await armedRoom(openPhone);
    await page.evaluate(() => (window.room.isDark = true));
    await expect(banner(page)).toContainText("Too dark to see");
    await page.evaluate(() => window.room.clap());

    const light = page.getByTestId("screen-light");
    const [top, lit] = [await banner(page).boundingBox(), await light.boundingBox()];
    expect(lit.y).toBeGreaterThanOrEqual(top.y + top.height);
    expect(lit.y + lit.height).toBe(page.viewportSize().height);
    await expect(light).toBeHidden();

    await expect(banner(page)).toContainText(/0:00:1[4-9]/);
    expect(await storedEvents(page)).toMatchObject([
        { trigger: "sound", clipStatus: "kept" }
    ]);
});
