import { screen } from "@testing-library/react-native";

import { SECOND } from "@/config";

import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";

// A link's scheme comes from app.json, which only a native build hands to the app.
jest.mock("expo-constants", () => ({
    ...jest.requireActual("expo-constants"),
    __esModule: true,
    default: { executionEnvironment: "bare", expoConfig: require("../../app.json").expo }
}));

const START = "Start away mode";
const STOP = "Stop away mode";

const modeOf = (app) => app.store.getState().monitor.state;

const copyLink = async (app, phrase) => {
    await app.press(`Copy link: ${phrase}`);
    expect(screen.getByText(`Copied “${phrase}”`)).toBeOnTheScreen();
    return require("expo-clipboard").clipboard.text;
};

const follow = async (app, link) => {
    expect(link).toMatch(/^homecamera:\/\/shortcut\?/);
    await app.open(link.replace("homecamera:/", ""));
    await phone.advance(SECOND);
};

const openShortcuts = (options) =>
    renderApp({ role: "sub", url: "/shortcuts", ...options });

test("the copied links start and stop away mode", async () => {
    const app = await openShortcuts();
    const [start, stop] = [await copyLink(app, START), await copyLink(app, STOP)];
    await follow(app, start);
    expect(app.store.getState().monitor).toMatchObject({
        state: "armed",
        changedBy: "siri"
    });
    await follow(app, stop);
    expect(modeOf(app)).toBe("idle");
});

test("with both sensors denied, Start says why it failed", async () => {
    const permissions = { camera: "denied", microphone: "denied" };
    const app = await openShortcuts({ device: { permissions } });
    await follow(app, await copyLink(app, START));
    expect(screen.getByText("Away mode did not start")).toBeOnTheScreen();
    expect(screen.getByText(/both are denied/)).toBeOnTheScreen();
    expect(modeOf(app)).toBe("idle");
});

test("on a main phone with no sub phone, Start fails and sends nothing", async () => {
    const app = await openShortcuts({ role: "main" });
    const secret = app.store.getState().profile.shortcutSecret;
    await follow(app, `homecamera://shortcut?command=arm&secret=${secret}`);
    expect(screen.getByText(`“${START}” failed`)).toBeOnTheScreen();
    expect(app.store.getState().connection.command).toBeNull();
});

test("a link that could not be copied says so", async () => {
    const app = await openShortcuts();
    Object.defineProperty(require("expo-clipboard").clipboard, "text", {
        set: () => {
            throw new Error("The pasteboard is not available.");
        }
    });
    await app.press(`Copy link: ${START}`);
    expect(screen.getByText("The link was not copied")).toBeOnTheScreen();
    expect(screen.getByText("The pasteboard is not available.")).toBeOnTheScreen();
});
