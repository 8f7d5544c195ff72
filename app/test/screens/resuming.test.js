import { screen, within } from "@testing-library/react-native";

import { DAY, MINUTE, SECOND } from "@/config";

import { phone, room } from "../support/phone/index.js";
import { relaunchApp, renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const BOTH = "Monitoring – motion and sound";

const says = (text) => within(screen.getByTestId("banner")).getByText(text);

const armedApp = async (options) => {
    const app = await renderApp({ role: "sub", ...options });
    await app.press("Arm away mode");
    await phone.advance(8 * SECOND);
    return app;
};

const glanceAway = async (app) => {
    await app.setAppState("background");
    await phone.advance(300);
    await app.setAppState("active");
};

test("after a glance at another app it resumes, and the elapsed time carries on", async () => {
    const app = await armedApp();
    await glanceAway(app);
    expect(says("Resumes in 10 s")).toBeOnTheScreen();
    await phone.advance(18 * SECOND);
    expect(says(BOTH)).toBeOnTheScreen();
    expect(says(/^0:00:2\d/)).toBeOnTheScreen();
});

test("Stay paused stops the countdown, over a restart too, until someone resumes", async () => {
    let app = await armedApp();
    await glanceAway(app);
    await app.press("Stay paused");
    app = await relaunchApp();
    await phone.advance(40 * SECOND);
    expect(says("Paused – not watching")).toBeOnTheScreen();

    await app.press("Resume");
    await glanceAway(app);
    expect(says("Resumes in 10 s")).toBeOnTheScreen();
});

test("a crash loop backs off and says so, and a steady minute ends that", async () => {
    await armedApp();
    for (let crashes = 0; crashes < 3; crashes++) {
        await relaunchApp();
        expect(says("Resumes in 10 s")).toBeOnTheScreen();
        await phone.advance(12 * SECOND);
    }
    await relaunchApp();
    expect(says("The app keeps closing, so it resumes in 30 s")).toBeOnTheScreen();
    await phone.advance(30 * SECOND + MINUTE + 15 * SECOND);
    await relaunchApp();
    expect(says("Resumes in 10 s")).toBeOnTheScreen();
});

test("a kill during Time to leave keeps the arming", async () => {
    await armedApp({ settings: { leaveDelaySec: 60 } });
    await relaunchApp();
    await phone.advance(18 * SECOND);
    expect(says(BOTH)).toBeOnTheScreen();
});

test("the cooldown carries on over a kill, and movement in it is still pictured", async () => {
    await armedApp();
    room.clap();
    await phone.advance(2 * SECOND);
    const app = await relaunchApp();
    await phone.advance(17 * SECOND);
    room.wave();
    await phone.advance(12 * SECOND);

    const { events } = await app.archive.page();
    expect(events).toMatchObject([{ trigger: "both" }]);
    expect(events[0].laterPhotos).not.toEqual([]);
});

test("a clock that jumps 8 days ahead and back erases nothing, but a jump that lasts a day does", async () => {
    const app = await renderApp({ role: "sub" });
    await storeEvents([eventFrom(MINUTE)]);
    const countAfterJump = async (waitMs) => {
        phone.setWallClock(Date.now() + 8 * DAY);
        await app.archive.purge();
        phone.suspend(waitMs);
        await app.archive.purge();
        phone.setWallClock(Date.now() - 8 * DAY);
        return (await app.archive.page()).events.length;
    };
    expect(await countAfterJump(MINUTE)).toBe(1);
    expect(await countAfterJump(DAY)).toBe(0);
});
