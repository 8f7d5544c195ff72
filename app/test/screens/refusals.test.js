import { screen } from "@testing-library/react-native";

import { DAY, MINUTE, SECOND } from "@/config";

import { phone, room } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const BOTH_DENIED = { camera: "denied", microphone: "denied" };

test("a refused Arm is explained until the owner has allowed a sensor", async () => {
    const app = await renderApp({
        role: "sub",
        device: { permissions: { ...BOTH_DENIED } }
    });
    await app.press("Arm away mode");
    await phone.advance(MINUTE);
    expect(screen.getByText(/both are denied/)).toBeOnTheScreen();

    phone.settings.permissions.microphone = "granted";
    await app.press("Try again");
    expect(screen.queryByText(/both are denied/)).toBeNull();
    expect(app.store.getState().monitor.state).toBe("armed");
});

test("a refused Resume is explained until the owner closes it", async () => {
    const app = await renderApp({ role: "sub" });
    await app.press("Arm away mode");
    await app.setAppState("background");
    Object.assign(phone.settings.permissions, BOTH_DENIED);
    await app.setAppState("active");
    await app.press("Resume");
    await phone.advance(MINUTE);
    expect(screen.getByText("Away mode did not start")).toBeOnTheScreen();

    await app.press("Cancel");
    expect(screen.queryByText("Away mode did not start")).toBeNull();
});

test("a sound event with the camera denied says at once that it has no pictures", async () => {
    const permissions = { camera: "denied", microphone: "granted" };
    const app = await renderApp({ role: "sub", device: { permissions } });
    await app.press("Arm away mode");
    await phone.advance(10 * SECOND);
    room.clap();
    await phone.advance(SECOND);
    const [event] = (await app.archive.page()).events;
    await app.open(`/events/${event.id}`);
    expect(screen.getByText(/^No photos/)).toBeOnTheScreen();
    expect(screen.getByText(/^No clip/)).toBeOnTheScreen();
});

test.each([
    ["sub", "full", 1],
    ["main", "ok", 0]
])(
    "with little space, a %s phone finds it %s, and its old events expire",
    async (role, space, warnings) => {
        const app = await renderApp({
            role,
            url: "/events",
            device: { freeBytes: 1e6 },
            prepare: () => storeEvents([eventFrom(8 * DAY)])
        });
        expect(app.store.getState().sensors.space).toBe(space);
        expect(screen.queryAllByText(/Storage is almost full/)).toHaveLength(warnings);
        expect(phone.files()).toEqual([]);
    }
);
