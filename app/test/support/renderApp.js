import { join } from "node:path";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Component } from "react";

import { outsideAct } from "./phone/clock.js";
import { phone } from "./phone/index.js";

jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default
);

const RENDER_MS = 50;
const COMPILE_TIMEOUT_MS = 600_000;

const routes = () =>
    require("expo-router/build/testing-library/context-stubs").requireContext(
        join(__dirname, "../../app")
    );

let mounted = null;
const crashes = [];

// Outside `act`, React would drop the whole tree without telling Jest why.
class CrashCatcher extends Component {
    state = { crashed: false };
    static getDerivedStateFromError = () => ({ crashed: true });
    componentDidCatch = (error) => crashes.push(error);
    render = () => (this.state.crashed ? null : this.props.children);
}

// The process dies first, so that unmounting tidies nothing that a kill would leave behind.
const endApp = () =>
    outsideAct(() => {
        phone.kill();
        mounted?.unmount();
        mounted = null;
    });

const launch = async ({ url = "/", slices = {}, prepare }) => {
    process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
    const storage = require("@react-native-async-storage/async-storage");
    for (const [name, value] of Object.entries(slices)) {
        await storage.setItem(`state/${name}`, JSON.stringify({ version: 1, value }));
    }
    await prepare?.();

    const { ExpoRoot, router } = require("expo-router");
    const routing = require("expo-router/build/global-state/router-store").store;
    mounted = render(
        <CrashCatcher>
            <ExpoRoot context={routes()} location={url} />
        </CrashCatcher>
    );
    await phone.advance(RENDER_MS);

    const perform = async (action) => {
        await outsideAct(action);
        await phone.advance(RENDER_MS);
    };

    return {
        store: require("@/state").store,
        archive: require("@/events/archive").archive,
        pathname: () => routing.getRouteInfo().pathname,

        /** Runs `action`, such as a dispatch, and lets the screen catch up. */
        perform,
        open: (href) => perform(() => router.navigate(href)),
        press: (name, role = "button") =>
            perform(() => fireEvent.press(screen.getByRole(role, { name }))),
        setAppState: (state) => perform(() => phone.setAppState(state))
    };
};

/**
 * Installs the whole app on a new simulated iPhone and opens it at `url`; query it with the
 * testing library's `screen`. `role` and `settings` skip setup, `device` goes to
 * `phone.switchOn`, and `prepare()` runs just before the first render. Each launch has its own
 * modules, so `require` the app's modules and the doubles after this, or inside `prepare`.
 */
export const renderApp = async ({ role, settings = {}, device, ...options } = {}) => {
    await endApp();
    phone.switchOn(device);
    await phone.reinstall();
    return launch({
        ...options,
        slices: { settings, ...(role && { profile: { role } }) }
    });
};

/** Kills the app and opens it again at `url`, with all that it had stored. */
export const relaunchApp = async (options = {}) => {
    await endApp();
    await phone.relaunch();
    return launch(options);
};

// With an empty cache, compiling the whole app can take longer than a test is allowed.
beforeAll(() => {
    const load = routes();
    load.keys().forEach((route) => load(route));
}, COMPILE_TIMEOUT_MS);

afterEach(async () => {
    await endApp();
    const [crash] = crashes.splice(0);
    if (crash) throw crash;
});
