import { fileNamesOf } from "@/capture/archive";

import { outsideAct } from "../../support/phone/clock.js";
import { phone } from "../../support/phone/index.js";

/** Guesses at an iPhone 8. The writes take time, so that other work can come between them. */
const LATENCY = {
    "image.render": 3,
    "image.save": 4,
    "file.read": 1,
    "file.move": 2,
    "sqlite.write": 4
};

/** The errors that the app has shown as toasts since it was installed. */
export const toasts = [];

jest.doMock("sonner-native", () => ({
    toast: { error: (title, { description }) => toasts.push(`${title}: ${description}`) }
}));

// As on a phone, React renders by itself whenever the app changes something.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

/** Runs `work`, and lets time pass only if it has to wait for the native queue. */
const untilDone = (work) =>
    outsideAct(async () => {
        let isDone = false;
        const working = Promise.resolve(work()).finally(() => (isDone = true));
        await Promise.all([working, phone.advance(1000, () => isDone)]);
    });

const start = async () => {
    const { create } = require("react-test-renderer");
    const { CameraPreview } = require("@/device/camera");
    const { ModelHost } = require("@/device/modelThread");
    const { restoreState, store } = require("@/state");
    const { archive } = require("@/events/archive");
    const { arm, disarm } = require("@/away/arming");
    const { startAwayMode } = require("@/away/awayMode");

    await restoreState();
    await outsideAct(() =>
        create(
            <>
                <CameraPreview />
                <ModelHost />
            </>,
            { unstable_isConcurrent: true }
        )
    );

    const app = {
        store,
        archive,
        sensors: () => store.getState().sensors,
        monitor: () => store.getState().monitor,
        arm: () => untilDone(() => store.dispatch(arm("manual"))),
        disarm: () => outsideAct(() => store.dispatch(disarm("manual"))),
        setAppState: (state) => outsideAct(() => phone.setAppState(state)),
        /** Every stored event, oldest first. */
        events: async () => (await archive.page({ limit: 100_000 })).events.reverse()
    };
    return { app, startAwayMode: () => outsideAct(() => startAwayMode(store)) };
};

/**
 * Kills the app and opens it again, with away mode and no screens. `prepare(app)` runs before
 * away mode starts.
 */
export const relaunchApp = async (prepare) => {
    await phone.relaunch();
    const { app, startAwayMode } = await start();
    await prepare?.(app);
    await startAwayMode();
    return app;
};

/** Opens a fresh install on a phone with these settings. */
export const installApp = async ({ latency, ...settings } = {}, prepare) => {
    phone.kill();
    phone.switchOn({
        sharesQueue: true,
        ...settings,
        latency: { ...LATENCY, ...latency }
    });
    await phone.reinstall();
    toasts.length = 0;
    return relaunchApp(prepare);
};

/** A fresh install that has been armed for long enough to have a whole pre-roll. */
export const armedApp = async (settings) => {
    const app = await installApp(settings);
    await app.arm();
    await phone.advance(9000);
    return app;
};

/** Lets time pass until the camera hands over its next recording. */
export const untilNextSegment = async () => {
    let arrived = false;
    const stop = phone.observe((name) => (arrived ||= name === "camera.recorded"));
    await phone.advance(10_000, () => arrived);
    stop();
};

/** An event's trigger time on the monotonic clock, if the date has not been set since. */
export const t0Of = ({ detectedAt }) =>
    performance.now() - (Date.now() - Date.parse(detectedAt));

/** Whether a native call is one of those by which an event is stored. */
export const isSaveStep = (name, detail) =>
    name === "sqlite.write" ||
    (/^(file\.(write|move|delete)|directory\.create)$/.test(name) &&
        detail.includes("/Documents/"));

/** Calls `act()` in place of the `step`th call that stores something, counted from 1. */
export const atSaveStep = (step, act) => {
    let count = 0;
    return phone.observe((name, detail) => {
        if (isSaveStep(name, detail) && ++count === step) act();
    });
};

/** The files of an event, as `phone.files()` names them. */
export const filesOf = (event) => fileNamesOf(event).map((name) => `Documents/${name}`);

/** The files that belong to none of these events. */
export const strayFiles = (events) => {
    const owned = new Set(events.flatMap(filesOf));
    return phone.files().filter((name) => !owned.has(name));
};
