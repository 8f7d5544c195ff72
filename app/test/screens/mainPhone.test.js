import { fireEvent, screen, within } from "@testing-library/react-native";

import { EVENTS, SYNC } from "@/config";

import { network } from "../support/network.js";
import { pass, renderPairedApp } from "../support/pairedApp.js";
import { phone } from "../support/phone/index.js";
import { services } from "../support/services.js";
import { newEvent } from "../sync/support/otherPhone.js";

const POLL = SYNC.pollEveryMs;

const shows = (text) => screen.queryAllByText(text).length > 0;
const shape = (how) => (network.shape = () => how);

const failNativeCall = (name, message) =>
    phone.observe((called) => {
        if (called === name) throw new Error(message);
    });

test.each([
    [{ state: "paused" }, /closed or hidden/],
    [{ sensors: { motion: "down", sound: "denied" } }, /Neither the camera/],
    [{ isStoring: false }, /cannot store events/]
])("Events says why a sub phone with %j is not watching", async (fault, reason) => {
    const app = await renderPairedApp();
    const sensors = { motion: "on", sound: "on" };
    await app.sub.call("PUT /state", { state: "armed", sensors, ...fault });
    await pass(POLL);
    await app.open("/events");
    const row = screen.getByText(/^Not watching since/).parent.parent.parent;
    expect(within(row).getByText(reason)).toBeOnTheScreen();
});

describe("when the server comes back", () => {
    test("the list of events loads by itself", async () => {
        const app = await renderPairedApp();
        await app.sub.detect();
        await app.server.kill();
        await app.open("/events");
        expect(shows("Events did not load")).toBe(true);

        await app.server.restart();
        await pass(POLL);
        expect([shows("Events did not load"), shows(/Expires in/)]).toEqual([
            false,
            true
        ]);
    });

    test("so does a page of older events", async () => {
        const app = await renderPairedApp();
        for (let n = 0; n <= EVENTS.pageSize; n++)
            await app.sub.call("POST /events", newEvent(n * 1000));
        await app.open("/events");
        shape("down");
        await app.perform(() => fireEvent(screen.getByTestId("events"), "endReached"));
        expect(shows(/Older events did not load/)).toBe(true);

        shape(null);
        await pass(POLL);
        expect(shows(/older events/i)).toBe(false);
    });

    test("so do an event and its photo", async () => {
        const app = await renderPairedApp();
        const { id } = await app.sub.detect();
        shape("down");
        await app.open(`/events/${id}`);
        expect(shows("The event did not load")).toBe(true);

        network.shape = ({ line }) => (line.includes("photos") ? "down" : null);
        await pass(POLL);
        const layout = { width: 320, height: 180 };
        await app.perform(() =>
            fireEvent(screen.getByTestId("photos"), "layout", { nativeEvent: { layout } })
        );
        expect(shows(/cannot be reached/)).toBe(true);

        shape(null);
        await pass(POLL);
        expect(shows(/cannot be reached/)).toBe(false);
        expect(screen.getByLabelText("Photo 1 of 1")).toBeOnTheScreen();
    });
});

test("an off that has not reached the server says so, until it has", async () => {
    const app = await renderPairedApp();
    await app.open("/settings");
    await app.press("Send records to main phone", "switch");
    shape("down");
    await app.press("Send records to main phone", "switch");
    expect(shows(/sub phone may still be sending/)).toBe(true);

    shape(null);
    await pass(POLL);
    expect(shows(/sub phone may still be sending/)).toBe(false);
    expect((await app.sub.settings()).syncToMain).toBe(false);
});

test("Arm with a lost answer is not called unsent", async () => {
    const app = await renderPairedApp();
    shape("loseAnswer");
    await app.press("Arm");
    expect(
        ["The result is not known yet", "Arm command is not confirmed", /not sent/].map(
            shows
        )
    ).toEqual([true, true, false]);

    shape(null);
    await pass(SYNC.quickPollEveryMs);
    expect(screen.getByTestId("command")).toHaveTextContent(/Arm command is pending/);
});

test("an event of a sub phone whose camera is denied promises no photos", async () => {
    const app = await renderPairedApp();
    const event = { ...newEvent(), trigger: "sound" };
    await app.sub.report("armed", "manual", { motion: "denied", sound: "on" });
    await app.sub.call("POST /events", event);
    await pass(POLL);
    await app.open(`/events/${event.id}`);
    expect([/^No photos/, "Request video"].map(shows)).toEqual([true, false]);
});

describe("the home and the geofence", () => {
    afterEach(() => delete services.fence);

    const withHome = async (changes) => {
        const app = await renderPairedApp(changes);
        await app.open("/settings");
        await app.press("Home location");
        await app.press("Use current position");
        return app;
    };
    const switchOn = async (changes) => {
        const app = await withHome(changes);
        await app.press("Back");
        await app.press("Auto switching", "switch");
        return app;
    };
    const leaveHome = async (app) => {
        await app.setAppState("background");
        services.position = { latitude: 52, longitude: -0.12 };
        await app.perform(() => require("expo-location").reportRegions());
    };
    const notified = () => services.notifications.map(({ title }) => title);

    test("the home is set with no toast over Radius, and removing it removes the fence", async () => {
        const app = await switchOn();
        expect(services.fence.regions[0]).toMatchObject({ latitude: 51.5, radius: 200 });
        expect(shows(/saved/)).toBe(false);

        await app.press("Home location");
        await app.press("Remove home");
        await app.press("Remove it");
        expect(app.store.getState().settings).toMatchObject({
            latitude: null,
            longitude: null,
            autoSwitch: false
        });
        expect(services.fence).toBeNull();
    });

    test.each([
        [{ locationAnswer: "denied" }, /Location access is off/],
        [{ position: null }, /Cannot obtain current location/]
    ])("with %j no home is set, and it says why", async (changes, reason) => {
        const app = await withHome(changes);
        expect([shows(reason), app.store.getState().settings.latitude]).toEqual([
            true,
            null
        ]);
    });

    test("leaving arms the sub phone and notifies", async () => {
        const app = await switchOn();
        await leaveHome(app);
        expect(await app.sub.commands()).toMatchObject([
            { type: "arm", changedBy: "geofence" }
        ]);
        expect(notified()).toEqual(["You left home"]);
    });

    test("leaving with no server notifies of the failure", async () => {
        const app = await switchOn();
        shape("down");
        await leaveHome(app);
        expect(notified()).toEqual(["Away mode may not have started"]);
    });

    test("leaving arms even if iOS fails to raise a notification", async () => {
        const app = await switchOn();
        failNativeCall("notification.schedule", "Notifications are not available.");
        await leaveHome(app);
        expect(await app.sub.commands()).toMatchObject([{ type: "arm" }]);
    });

    test("with Always refused there is no fence, and it says why", async () => {
        await switchOn({ locationAnswer: "whenInUse" });
        expect([shows(/needs location access set to Always/), services.fence]).toEqual([
            true,
            null
        ]);
    });

    test("a fence that iOS fails to start is reported, and the switch goes back off", async () => {
        const app = await withHome();
        Object.defineProperty(services, "fence", {
            get: () => null,
            set: () => {
                throw new Error("Monitoring is not available.");
            }
        });
        await app.press("Back");
        await app.press("Auto switching", "switch");
        expect(shows(/Monitoring is not available/)).toBe(true);
        expect(screen.getByRole("switch", { name: "Auto switching" })).not.toBeChecked();
    });

    test("with notifications refused it warns, and still arms", async () => {
        const app = await switchOn({ notificationAnswer: "denied" });
        expect(shows(/Notifications are off/)).toBe(true);
        await leaveHome(app);
        expect([notified(), (await app.sub.commands()).length]).toEqual([[], 1]);
    });
});

describe("a detection while the app is off the screen", () => {
    const detect = async (app) => {
        await app.setAppState("background");
        const event = await app.sub.detect();
        await pass(POLL);
        await app.setAppState("active");
        return event;
    };

    test("raises a notification, which opens the event", async () => {
        const app = await renderPairedApp({ notificationAccess: "granted" });
        const { id } = await detect(app);
        expect(services.notifications).toMatchObject([
            { title: "Motion detected at home" }
        ]);
        await app.perform(() =>
            require("expo-notifications").tapNotification(services.notifications[0])
        );
        expect(app.pathname()).toBe(`/events/${id}`);
    });

    test.each([
        ["are refused", "denied"],
        ["fail", "granted"]
    ])("is still in Notices when notifications %s", async (_, notificationAccess) => {
        const app = await renderPairedApp({ notificationAccess });
        failNativeCall("notification.schedule", "Notifications are not available.");
        await detect(app);
        await app.press("Notices");
        expect(services.notifications).toEqual([]);
        expect(
            screen.getByRole("button", { name: "Motion detected at home" })
        ).toBeOnTheScreen();
    });
});
