import { screen } from "@testing-library/react-native";

import { HOUR, LOCK, SECOND } from "@/config";

import { phone, room } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const ID = "11111111-1111-4111-8111-111111111111";
const SWITCH = "Lock with Face ID";

const faceId = () => require("expo-local-authentication").faceId;
const isLocked = () => screen.queryByText(/^(Events|Settings) are locked$/) !== null;
const showsEvent = () =>
    screen.queryAllByText(/Expires in/, { includeHiddenElements: true }).length > 0;

const lockedApp = (url, owner) =>
    renderApp({
        role: "sub",
        settings: { lockEvents: true },
        url,
        prepare: () => {
            Object.assign(faceId(), owner);
            return storeEvents([eventFrom(HOUR, { id: ID })]);
        }
    });

test.each(["/events", `/events/${ID}`])("a link to %s waits for Face ID", async (url) => {
    const app = await lockedApp(url, { error: "user_cancel" });
    expect([isLocked(), showsEvent()]).toEqual([true, false]);
    expect(faceId().prompts).toHaveLength(1);

    faceId().error = "authentication_failed";
    await app.press("Unlock");
    expect(screen.getByText("Still locked")).toBeOnTheScreen();
    expect(showsEvent()).toBe(false);

    faceId().error = null;
    await app.press("Unlock");
    expect([isLocked(), showsEvent()]).toEqual([false, true]);
});

test("pairing, which can send the photos to another phone, is locked too", async () => {
    await lockedApp("/pairing", { error: "user_cancel" });
    expect(isLocked()).toBe(true);
});

test("one check opens the list and its events, until the app goes to the background", async () => {
    const app = await lockedApp("/events");
    await app.press(/^Motion, /);
    expect(faceId().prompts).toHaveLength(1);

    await app.setAppState("inactive");
    expect(screen.getByTestId("cover")).toBeOnTheScreen();
    await app.setAppState("active");
    expect(screen.queryByTestId("cover")).toBeNull();
    expect(showsEvent()).toBe(true);

    faceId().error = "user_cancel";
    await app.setAppState("background");
    await app.setAppState("active");
    expect([isLocked(), showsEvent()]).toEqual([true, false]);
    expect(faceId().prompts).toHaveLength(2);
});

test("leaving Events locks it again", async () => {
    const app = await lockedApp("/");
    await app.open("/events");
    expect(showsEvent()).toBe(true);

    faceId().error = "user_cancel";
    await app.press("Back");
    await app.open("/events");
    expect([isLocked(), showsEvent()]).toEqual([true, false]);
});

test("a check that passes after Events was left opens nothing", async () => {
    const app = await lockedApp("/");
    await app.perform(() => app.store.dispatch(require("@/state/lockSlice").unlocked()));
    faceId().error = "user_cancel";
    await app.open("/events");

    expect(isLocked()).toBe(true);
});

test("switching the lock off takes Face ID", async () => {
    const app = await lockedApp("/settings", { error: "user_cancel" });
    await app.press(SWITCH, "switch");
    expect(app.store.getState().settings.lockEvents).toBe(true);

    faceId().error = null;
    await app.press(SWITCH, "switch");
    expect(app.store.getState().settings.lockEvents).toBe(false);
});

test("a phone with no passcode says so, and does not shut its owner out", async () => {
    const app = await lockedApp("/settings", { level: 0 });
    expect(screen.getByRole("switch", { name: SWITCH })).toBeDisabled();
    expect(screen.getByText(/on a phone with a passcode/)).toBeOnTheScreen();

    await app.open("/events");
    expect(showsEvent()).toBe(true);
});

test("a photo opened full screen is behind the lock too", async () => {
    await lockedApp(`/events/photo?id=${ID}&index=0`, { error: "user_cancel" });
    expect([isLocked(), screen.queryByLabelText("Close")]).toEqual([true, null]);
});

describe("while away mode is on", () => {
    const armedApp = async () => {
        const app = await lockedApp("/", { error: "user_cancel" });
        await app.press("Arm away mode");
        return app;
    };
    const modeOf = (app) => app.store.getState().monitor.state;

    test("Disarm takes Face ID in place of the question, and watching goes on behind it", async () => {
        const app = await armedApp();
        await app.press("Disarm");
        await app.setAppState("inactive");
        await phone.advance(4 * SECOND);
        room.clap();
        await phone.advance(2 * SECOND);
        await app.setAppState("active");
        expect([modeOf(app), (await app.archive.page()).events.length]).toEqual([
            "armed",
            2
        ]);

        faceId().error = null;
        await app.press("Disarm");
        expect(modeOf(app)).toBe("idle");
    });

    test("so does Siri's Stop away mode", async () => {
        const app = await armedApp();
        const stop = async () => {
            await app.open(
                `/shortcut?command=disarm&secret=${app.store.getState().profile.shortcutSecret}`
            );
            await phone.advance(SECOND);
        };
        await stop();
        expect([modeOf(app), faceId().prompts]).toEqual(["armed", ["Disarm away mode"]]);
        faceId().error = null;
        await stop();
        expect(modeOf(app)).toBe("idle");
    });

    test.each(["/settings", "/try", "/shortcuts", "/phone-test"])(
        "%s is locked",
        async (href) => {
            await (await armedApp()).open(href);
            expect(isLocked()).toBe(true);
        }
    );

    test("a screen that the owner unlocked and left shuts again", async () => {
        const app = await armedApp();
        await app.setAppState("background");
        await app.setAppState("active");
        faceId().error = null;
        // Or resuming by itself would leave Events first.
        await app.press("Stay paused");
        await app.open("/events");
        expect(showsEvent()).toBe(true);

        faceId().error = "user_cancel";
        await app.perform(() => jest.advanceTimersByTime(LOCK.idleMs));
        expect([isLocked(), showsEvent()]).toEqual([true, false]);
    });
});

test("setup offers the lock on the sub phone", async () => {
    const app = await renderApp();
    await app.press("Sub phone");
    await app.press("I will tell them");
    await app.press(SWITCH, "switch");
    expect(app.store.getState().settings.lockEvents).toBe(true);
});
