import { screen } from "@testing-library/react-native";

import { reportedFindings } from "@/components/Ready/reportedFindings";
import { serverFindings } from "@/components/Ready/serverFindings";
import { HOUR, SECOND } from "@/config";

import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";

const statusesOf = (findings) =>
    Object.fromEntries(findings.map(({ topic, status }) => [topic, status]));
const expectShown = (...findings) =>
    findings.forEach((id) => expect(screen.getByTestId(id)).toBeOnTheScreen());

test("the sub phone's setup can end in Try it", async () => {
    const app = await renderApp();
    for (const name of [
        "Sub phone",
        "I will tell them",
        "Finish, and place the phone with Try it"
    ])
        await app.press(name);
    expect(app.pathname()).toBe("/try");
    await app.press("Back");
    expect(screen.getByRole("button", { name: "Arm away mode" })).toBeOnTheScreen();
});

test("the sub phone looks before it vouches for its view, and stops when left", async () => {
    const app = await renderApp({ role: "sub", url: "/settings" });
    await app.press("Ready to leave?");
    expectShown("unknown: View", "problem: Lock", "problem: Sending", "problem: Alerts");
    await phone.advance(12 * SECOND);
    expectShown(
        "fine: View",
        "fine: Camera and microphone",
        "fine: Screen",
        "fine: Storage"
    );

    const { sensorsChanged } = require("@/state/sensorsSlice");
    const battery = { level: 0.8, unplugged: true };
    await app.perform(() =>
        app.store.dispatch(sensorsChanged({ battery, space: "low" }))
    );
    expectShown("problem: Power", "problem: Storage");

    await app.press("Back");
    expect(app.store.getState().sensors.motion).toBe("off");
});

test("a refused camera is a problem with a remedy, and leaves the view unknown", async () => {
    const device = { permissions: { camera: "denied", microphone: "granted" } };
    await renderApp({ role: "sub", url: "/ready", device });
    await phone.advance(5 * SECOND);
    expectShown("problem: Camera and microphone", "unknown: View");
    expect(
        screen.getByRole("button", { name: "Open system settings" })
    ).toBeOnTheScreen();
});

test.each(["/ready", "/server-address"])("%s is closed before setup", async (url) => {
    expect((await renderApp({ url })).pathname()).toBe("/");
});

describe("on the main phone", () => {
    const armed = {
        state: "armed",
        reason: null,
        sensors: { motion: "on", sound: "on" },
        troubles: [],
        receivedAt: 0
    };
    const judge = (known, now = 0) =>
        statusesOf(reportedFindings({ ...armed, ...known }, {}, now));

    test("what the sub phone never reports is not known", () => {
        expect(judge({})).toEqual({
            Power: "unknown",
            Screen: "fine",
            "Camera and microphone": "fine",
            View: "fine",
            Storage: "fine",
            Lock: "unknown"
        });
    });

    test.each([
        ["unplugged", "Power"],
        ["screenMayLock", "Screen"],
        ["cameraDenied", "Camera and microphone"],
        ["grantMayLapse", "Camera and microphone"],
        ["dark", "View"],
        ["storageFull", "Storage"]
    ])("%s is a problem of %s alone", (code, topic) => {
        const problems = Object.entries(judge({ troubles: [code] })).filter(
            ([, status]) => status === "problem"
        );
        expect(problems).toEqual([[topic, "problem"]]);
    });

    test("an idle, offline or long unheard sub phone is never in order", () => {
        const only = (status) => ({ "Sub phone": status, Lock: "unknown" });
        expect(judge({ state: "idle" })).toEqual(only("unknown"));
        expect(judge({}, HOUR)).toEqual(only("unknown"));
        expect(judge({ state: "offline" })).toEqual(only("problem"));
    });

    test.each([
        [{}, {}, {}],
        [{ address: "https://study.local:5443" }, {}, { "Server address": "problem" }],
        [{ offline: true }, {}, { Sending: "problem", Alerts: "unknown" }],
        [{}, { syncToMain: false }, { Sending: "problem" }],
        [{}, { alerts: { channel: null } }, { Alerts: "problem" }],
        [
            {},
            { alerts: { channel: "mail", lastFailure: { message: "No." } } },
            { Alerts: "problem" }
        ]
    ])("a connection with %j and %j shows %j", (connection, facts, expected) => {
        const findings = serverFindings({
            role: "main",
            connection: {
                id: "account",
                partnerId: "sub",
                address: "https://camera.example.org",
                ...connection
            },
            syncToMain: true,
            alerts: { channel: "http", lastFailure: null },
            ...facts
        });
        expect(statusesOf(findings)).toEqual({
            Sending: "fine",
            Alerts: "fine",
            "Server address": "fine",
            ...expected
        });
    });
});
