// The whole iPhone app, screens and all, as a main phone against a real server on loopback.
import { spawnServer } from "home-camera-server/testing";

import { signInOtherPhone } from "../sync/support/otherPhone.js";
import { network } from "./network.js";
import { outsideAct, settle } from "./phone/clock.js";
import { phone } from "./phone/index.js";
import { renderApp } from "./renderApp.js";
import { resetServices, services } from "./services.js";

const QUIET_TURNS = 4;
const RENDER_MS = 50;

let server = null;

const quiet = async () => {
    for (let turns = 0; turns < QUIET_TURNS; turns++) {
        await settle();
        if (network.busy.size > 0) turns = -1;
    }
};

/** Lets `ms` pass on the phone, and waits for the server's answers and for the screen. */
export const pass = async (ms = 0) => {
    await outsideAct(quiet);
    for (const stepMs of [ms, RENDER_MS, RENDER_MS, RENDER_MS]) {
        await outsideAct(async () => {
            jest.advanceTimersByTime(stepMs);
            await quiet();
        });
    }
};

/**
 * Opens a main phone that is paired with `sub`, a phone played by plain calls. Resolves to what
 * `renderApp` gives, with `server` and `sub`. `changes` go to the iPhone's `services`.
 */
export const renderPairedApp = async (changes) => {
    jest.useRealTimers();
    const now = Date.now();
    server = await spawnServer();
    Object.assign(resetServices(), changes);
    Object.assign(network, { log: [], shape: () => null });
    const app = await renderApp({
        role: "main",
        prepare: () => {
            phone.setWallClock(now);
            require("@/sync/main/geofenceTask");
        }
    });

    const sub = await signInOtherPhone(server, "sub");
    const { code } = await sub.call("POST /pairing/codes");
    await outsideAct(() =>
        require("@/sync/client/session").connect(server.url, code.replace("-", ""))
    );
    await pass();

    const answered =
        (action) =>
        async (...args) => {
            await action(...args);
            await pass();
        };
    const actions = ["perform", "open", "press", "setAppState"].map((name) => [
        name,
        answered(app[name])
    ]);
    return { ...app, ...Object.fromEntries(actions), server, sub };
};

afterEach(async () => {
    await server?.stop();
    server = null;
    services.runningTasks.clear();
    network.busy.clear();
});
