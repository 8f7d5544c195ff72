import { fireEvent, screen } from "@testing-library/react-native";

import { HOUR, SECOND } from "@/config";

import { phone } from "../support/phone/index.js";
import { relaunchApp, renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const monitorOf = (app) => app.store.getState().monitor;
const secretOf = (app) => app.store.getState().profile.shortcutSecret;
const linkOf = (app, command) => `/shortcut?command=${command}&secret=${secretOf(app)}`;

const follow = async (app, link) => {
    await app.open(link);
    await phone.advance(SECOND);
};

test("the cards turn on the iPhone, and hold when tapped", async () => {
    const app = await renderApp({ role: "sub" });
    const layout = { width: 320, height: 400 };
    await app.perform(() =>
        fireEvent(screen.getByTestId("deck"), "layout", { nativeEvent: { layout } })
    );
    expect(screen.getByText("No weather source")).toBeOnTheScreen();
    await phone.advance(11 * SECOND);
    expect(screen.getByText("No calendar access")).toBeOnTheScreen();

    await app.perform(() => fireEvent.press(screen.getByRole("timer")));
    await phone.advance(29 * SECOND);
    expect(screen.getByText("No calendar access")).toBeOnTheScreen();
    await phone.advance(2 * SECOND);
    await phone.advance(11 * SECOND);
    expect(screen.getByText("Nothing to do")).toBeOnTheScreen();
});

describe("Siri links", () => {
    test("work from a cold start", async () => {
        let app = await renderApp({ role: "sub", settings: { leaveDelaySec: 60 } });
        app = await relaunchApp({ url: linkOf(app, "arm") });
        await phone.advance(5 * SECOND);
        expect(monitorOf(app)).toMatchObject({ state: "armed", changedBy: "siri" });
        expect(screen.getByText("Monitoring – motion and sound")).toBeOnTheScreen();
        expect(app.pathname()).toBe("/away");

        app = await relaunchApp({ url: linkOf(app, "disarm") });
        await phone.advance(SECOND);
        expect(monitorOf(app)).toMatchObject({ state: "idle", changedBy: "siri" });
        expect(app.pathname()).toBe("/");
    });

    test("wait for the app to be active, and run once", async () => {
        const app = await renderApp({ role: "sub" });
        await app.setAppState("background");
        await follow(app, linkOf(app, "arm"));
        expect(monitorOf(app).state).toBe("idle");

        await app.setAppState("active");
        await phone.advance(SECOND);
        expect(monitorOf(app)).toMatchObject({ state: "armed", changedBy: "siri" });
        await follow(app, linkOf(app, "arm"));
        expect(app.pathname()).toBe("/away");

        await follow(app, linkOf(app, "disarm"));
        await app.setAppState("inactive");
        await app.setAppState("active");
        expect(monitorOf(app).state).toBe("idle");
        expect(app.pathname()).toBe("/");
    });

    test("change nothing unless they are this install's", async () => {
        const app = await renderApp({ role: "sub" });
        await app.press("Arm away mode");
        for (const query of [
            "command=disarm",
            "command=disarm&secret=guess",
            `command=toString&secret=${secretOf(app)}`
        ]) {
            await follow(app, `/shortcut?${query}`);
            expect(
                screen.getByText("This link is not from this phone")
            ).toBeOnTheScreen();
            expect(monitorOf(app)).toMatchObject({ state: "armed", changedBy: "manual" });
        }
    });
});

test("events and tasks outlive a change of role and a restart", async () => {
    let app = await renderApp({ role: "sub" });
    const event = eventFrom(HOUR);
    await app.perform(() => storeEvents([event]));
    await app.press("Tasks");
    await app.perform(() =>
        fireEvent.changeText(screen.getByLabelText("New task"), "Water plants")
    );
    await app.press("Add");

    for (const role of ["Main phone", "Sub phone"]) {
        await app.open("/settings");
        for (const name of [
            "Change role",
            "Run setup",
            role,
            "I will tell them",
            "Finish setup"
        ]) {
            await app.press(name);
        }
        app = await relaunchApp();
    }

    await app.press("Tasks");
    expect(screen.getByRole("checkbox", { name: "Water plants" })).toBeOnTheScreen();
    await app.open("/events");
    expect(screen.getByRole("button", { name: /^Motion, / })).toBeOnTheScreen();
    expect(phone.files()).toHaveLength(4);
});
