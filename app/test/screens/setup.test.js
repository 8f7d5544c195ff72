import { screen } from "@testing-library/react-native";

import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";

const NOTICE = "Tell people in the space that detection is active.";

const reachPermissions = async (app, choice) => {
    await app.press(choice);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    await app.press("I will tell them");
};

test("the sub phone asks for its sensors, and has its role only at the end", async () => {
    const permissions = { camera: "undetermined", microphone: "undetermined" };
    const app = await renderApp({ device: { permissions } });
    await reachPermissions(app, "Sub phone");
    expect(screen.getByText("Calendar and reminders")).toBeOnTheScreen();

    await app.press("Allow access");
    expect(phone.settings.permissions).toEqual({
        camera: "granted",
        microphone: "granted"
    });
    expect(app.store.getState().profile.role).toBeNull();

    await app.press("Finish setup");
    expect(app.store.getState().profile.role).toBe("sub");
});

test("a refusal is explained, and noticed when it is undone in Settings", async () => {
    const app = await renderApp({
        device: { permissions: { camera: "denied", microphone: "granted" } }
    });
    await reachPermissions(app, "Sub phone");
    expect(screen.getByText(/^Without the camera/)).toBeOnTheScreen();
    expect(
        screen.getByRole("button", { name: "Open system settings" })
    ).toBeOnTheScreen();

    await app.setAppState("background");
    phone.settings.permissions.camera = "granted";
    await app.setAppState("active");
    expect(screen.queryByText(/^Without the camera/)).toBeNull();
});

test("the main phone asks for location and notifications, and not for the camera", async () => {
    const app = await renderApp();
    await reachPermissions(app, "Main phone");
    expect(screen.getByText("Location")).toBeOnTheScreen();
    expect(screen.getByText("Notifications")).toBeOnTheScreen();
    expect(screen.queryByText("Camera")).toBeNull();

    await app.press("Finish setup");
    expect(app.store.getState().profile.role).toBe("main");
});

test.each([
    [undefined, ["/events", "/settings", "/away", "/try", "/pairing", "/shortcut"]],
    ["main", ["/away", "/try", "/tasks", "/phone-test"]],
    ["sub", ["/notices", "/away"]]
])("with the role %s, links to %j stay on the first screen", async (role, urls) => {
    const app = await renderApp({ role, url: urls[0] });
    expect(app.pathname()).toBe("/");
    for (const url of urls) {
        await app.open(url);
        expect(app.pathname()).toBe("/");
    }
});

test("a link to nowhere has a way out", async () => {
    const app = await renderApp({ role: "sub", url: "/nowhere" });
    await app.press("Go to the first screen");
    expect(app.pathname()).toBe("/");
});
