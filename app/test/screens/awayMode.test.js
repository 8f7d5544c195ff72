import { screen, within } from "@testing-library/react-native";

import { HOUR, MINUTE, SECOND } from "@/config";

import { phone, room } from "../support/phone/index.js";
import { relaunchApp, renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const BOTH = "Monitoring – motion and sound";

const banner = () => within(screen.getByTestId("banner"));
const isAwake = () => require("expo-keep-awake").isScreenKeptAwake();
const armBy = (app, changedBy) =>
    app.perform(() => app.store.dispatch(require("@/away/arming").arm(changedBy)));

const armedApp = async (options) => {
    const app = await renderApp({ role: "sub", ...options });
    await armBy(app, "manual");
    await phone.advance(8 * SECOND);
    return app;
};

test("arming from afar opens away mode, which says it is starting until it is ready", async () => {
    const app = await renderApp({ role: "sub" });
    await app.open("/settings");
    await armBy(app, "remote");

    expect(app.pathname()).toBe("/away");
    expect(banner().getByText("Starting…")).toBeOnTheScreen();
    await phone.advance(8 * SECOND);
    expect(banner().getByText(BOTH)).toBeOnTheScreen();
    expect(banner().getByText("0:00:08 · 0 events today")).toBeOnTheScreen();
});

test("the camera and the banner stay through every screen, and the banner leads back", async () => {
    const app = await armedApp();
    const [session] = phone.settings.process.cameraSessions;

    await app.press("Settings");
    await app.press("Try it");
    expect(screen.getByText("Armed: events are kept")).toBeOnTheScreen();
    await app.setAppState("inactive");
    await app.setAppState("active");
    room.wave();
    await phone.advance(8 * SECOND);
    expect(banner().getByText(/1 event today/)).toBeOnTheScreen();

    await app.press(/Monitoring/, "link");
    expect(app.pathname()).toBe("/away");
    expect([...phone.settings.process.cameraSessions]).toEqual([session]);
});

test("disarming asks first, then returns to the dashboard", async () => {
    const app = await armedApp();
    await app.press("Disarm");
    await app.press("Cancel");
    expect(banner().getByText(BOTH)).toBeOnTheScreen();

    await app.press("Disarm");
    await app.press("Stop monitoring");
    expect(app.pathname()).toBe("/");
    expect(screen.queryByTestId("banner")).toBeNull();
});

test.each([
    ["camera", "Monitoring – sound only", "Camera not allowed"],
    ["microphone", "Monitoring – motion only", "Microphone not allowed"]
])(
    "a denied %s leaves the other sensor, and offers Settings",
    async (name, title, note) => {
        const app = await armedApp({
            device: {
                permissions: {
                    camera: "granted",
                    microphone: "granted",
                    [name]: "denied"
                }
            }
        });
        expect(banner().getByText(title)).toBeOnTheScreen();
        expect(banner().getByText(note)).toBeOnTheScreen();

        const openSettings = jest.spyOn(require("react-native").Linking, "openSettings");
        openSettings.mockResolvedValue();
        await app.press("Open system settings");
        expect(openSettings).toHaveBeenCalled();

        room.wave();
        room.clap();
        await phone.advance(15 * SECOND);
        const { events } = await app.archive.page();
        expect(events.map(({ trigger }) => trigger)).toEqual([
            name === "camera" ? "sound" : "motion"
        ]);
    }
);

test("with both sensors denied, arming is refused and system settings are offered", async () => {
    const permissions = { camera: "denied", microphone: "denied" };
    const app = await renderApp({ role: "sub", device: { permissions } });
    await app.press("Arm away mode");
    expect(app.store.getState().monitor.state).toBe("idle");
    expect(screen.getByText(/both are denied/)).toBeOnTheScreen();
    expect(screen.getByText("Open system settings")).toBeOnTheScreen();
});

test("the dashboard says when this phone has lost its server", async () => {
    const app = await renderApp({ role: "sub" });
    expect(screen.queryByText("Sign in again")).toBeNull();
    await app.perform(() =>
        require("@/sync/client/connection").dropConnection("This phone was unpaired.")
    );
    await app.press("Sign in again");
    expect(app.pathname()).toBe("/pairing");
});

test("a call takes sound off the banner until the microphone is back", async () => {
    await armedApp();
    phone.microphone.setOnCall(true);
    await phone.advance(5 * SECOND);
    expect(banner().getByText("Monitoring – motion only")).toBeOnTheScreen();
    expect(banner().getByText("Microphone stopped")).toBeOnTheScreen();

    phone.microphone.setOnCall(false);
    await phone.advance(10 * SECOND);
    expect(banner().getByText(BOTH)).toBeOnTheScreen();
});

test("a clip opened while armed leaves the microphone alone until it is played", async () => {
    const app = await armedApp();
    const event = eventFrom(HOUR);
    await app.perform(() => storeEvents([event]));
    await app.open(`/events/${event.id}`);
    const isDown = () => app.store.getState().sensors.sound === "down";

    await phone.advance(5 * SECOND, isDown);
    expect(banner().getByText(BOTH)).toBeOnTheScreen();

    await app.press("Play clip");
    expect(screen.getByLabelText("Clip").props.player.playing).toBe(true);
    await phone.advance(5 * SECOND, isDown);
    expect(banner().getByText("Microphone stopped")).toBeOnTheScreen();
    await phone.advance(10 * SECOND);
    expect(banner().getByText(BOTH)).toBeOnTheScreen();
});

test("a relaunch while armed comes back paused, and says since when", async () => {
    await armedApp();
    phone.kill();
    phone.suspend(20 * HOUR);
    const app = await relaunchApp();

    expect(app.pathname()).toBe("/away");
    expect(banner().getByText(/^Since Wed 6 Jan, 0?9:00/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
});

test("Time to leave counts down without claiming to monitor, and can be cancelled", async () => {
    const app = await armedApp({ settings: { leaveDelaySec: 30, keepAwake: false } });
    expect(banner().getByText("Not monitoring yet")).toBeOnTheScreen();
    expect(banner().getByText("Away mode starts in 22 s")).toBeOnTheScreen();
    expect(isAwake()).toBe(true);

    await app.press("Cancel");
    expect(app.pathname()).toBe("/");
    expect(isAwake()).toBe(false);

    await armBy(app, "manual");
    await phone.advance(38 * SECOND);
    expect(banner().getByText(BOTH)).toBeOnTheScreen();
    expect(isAwake()).toBe(true);
});

test("when idle, only the sub phone stays awake, and by its setting", async () => {
    await renderApp({ role: "main" });
    expect(isAwake()).toBe(false);

    const app = await renderApp({ role: "sub", url: "/settings" });
    expect(isAwake()).toBe(true);
    await app.press("Keep the screen on", "switch");
    expect(isAwake()).toBe(false);
    expect(screen.getByText(/cannot be armed from afar/)).toBeOnTheScreen();
});

test("lost power and a low battery are shown, but not while charging", async () => {
    const app = await armedApp();
    const { BatteryState, setBattery } = require("expo-battery");
    const warningAt = async (level, state) => {
        await app.perform(() => setBattery({ level, state }));
        return screen.queryByText(/Not on power|Low battery/)?.props.children;
    };

    expect(await warningAt(0.1, BatteryState.CHARGING)).toBeUndefined();
    expect(await warningAt(0.2, BatteryState.UNPLUGGED)).toMatch("Not on power (20%).");
    expect(await warningAt(0.19, BatteryState.UNPLUGGED)).toMatch("Low battery (19%)");
    expect(await warningAt(-1, BatteryState.UNPLUGGED)).toMatch("Not on power.");
});

test("short space is shown, and so is why the event has no clip", async () => {
    const app = await armedApp({ device: { freeBytes: 20e6 } });
    room.wave();
    await phone.advance(15 * SECOND);
    expect(screen.getByText(/Storage is almost full/)).toBeOnTheScreen();

    await app.press("Events");
    await app.press(/^Person · motion, /);
    expect(screen.getByText(/No clip: .* short of storage/)).toBeOnTheScreen();
});

test("a failed write is shown", async () => {
    await armedApp();
    jest.spyOn(require("@/device/files").files, "write").mockRejectedValue(
        new Error("The disk refused.")
    );
    room.wave();
    await phone.advance(15 * SECOND);
    expect(screen.getByText(/not stored whole\. The disk refused\./)).toBeOnTheScreen();
});

test("today's count follows midnight and a clock that is set back", async () => {
    const app = await armedApp();
    await app.perform(() =>
        storeEvents([eventFrom(MINUTE), eventFrom(HOUR), eventFrom(10 * HOUR)])
    );
    expect(banner().getByText(/2 events today/)).toBeOnTheScreen();

    phone.setWallClock(new Date(2027, 0, 6, 23, 59, 59));
    await phone.advance(3 * SECOND);
    expect(banner().getByText(/0 events today/)).toBeOnTheScreen();

    phone.setWallClock(new Date(2027, 0, 5, 23, 30));
    await phone.advance(2 * SECOND);
    expect(banner().getByText("0:00:00 · 1 event today")).toBeOnTheScreen();
});

test("Try it shows the level, keeps nothing and never passes for monitoring", async () => {
    const app = await renderApp({ role: "sub", url: "/try" });
    await phone.advance(8 * SECOND);
    room.wave({ forMs: 4 * SECOND });
    const isOver = () => screen.queryByText("Over the line") !== null;
    await phone.advance(8 * SECOND, isOver);

    expect(isOver()).toBe(true);
    expect(screen.getByText("Not monitoring. Nothing is kept.")).toBeOnTheScreen();
    expect(screen.queryByTestId("banner")).toBeNull();

    await phone.advance(10 * SECOND);
    await app.press("Back");
    await phone.advance(5 * SECOND);
    expect(phone.held()).toMatchObject({ cameras: 0, microphones: 0 });
    expect(await app.archive.count()).toBe(0);
    expect(phone.files()).toEqual([]);
});
