import { dropTimers, outsideAct, settle } from "./clock.js";
import { endProcess, newProcess, removeContainer, system } from "./system.js";

// These hold none of the app's state, so each launch is spared loading them again.
const KEPT_LIBRARIES = [
    "@reduxjs/toolkit",
    "jpeg-js",
    "jpeg-js/lib/decoder",
    "mediabunny",
    "moment",
    "react",
    "react-native",
    "react-test-renderer",
    "react/jsx-runtime",
    "uuid"
];

const asyncStorage = () => require("@react-native-async-storage/async-storage");

let preferences = {};

const connectAppState = () => {
    const { AppState } = require("react-native");
    AppState.currentState = system.appState;
    AppState.addEventListener = (type, listener) => {
        const { appStateListeners } = system.process;
        if (type === "change") appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    };
};

const enterAppState = (state) => {
    if (state === system.appState) return;
    system.appState = state;
    connectAppState();
    const { alive, appStateListeners, audioStreams, cameraSessions } = system.process;
    if (!alive) return;
    if (state === "background") {
        cameraSessions.forEach((session) => session.interrupt());
        audioStreams.forEach((stream) => stream.cut());
    }
    [...appStateListeners].forEach((listener) => listener(state));
};

/** "active", "inactive" or "background". iOS passes through "inactive" on its way out. */
export const setAppState = (state) => {
    connectAppState();
    if (state === "background" && system.appState === "active") enterAppState("inactive");
    enterAppState(state);
};

/** Kills the app on the spot, even inside a native call. Its files stay as they are. */
export const kill = () => {
    if (!system.process.alive) return;
    preferences = { ...asyncStorage().__INTERNAL_MOCK_STORAGE__ };
    endProcess();
};

/** Kills the app and starts a new process. `require` the app's modules again after this. */
export const relaunch = () =>
    outsideAct(async () => {
        kill();
        await settle();
        dropTimers();

        for (const name of KEPT_LIBRARIES) {
            const library = require(name);
            jest.doMock(name, () => library);
        }
        jest.resetModules();
        system.process = newProcess();
        system.appState = "active";
        connectAppState();
        asyncStorage().__INTERNAL_MOCK_STORAGE__ = preferences;
    });

/** Like `relaunch`, but with every file and preference gone. */
export const reinstall = () => {
    kill();
    preferences = {};
    removeContainer();
    return relaunch();
};

connectAppState();
