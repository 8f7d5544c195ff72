import { setImmediate } from "node:timers";

const MORNING = new Date(2027, 0, 6, 9);
const UPTIME_MS = 1_000_000;

let skippedMs = 0;

/** Lets every promise and React render that is ready run. No simulated time passes. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Starts fake timers. As on a phone, `performance.now()` counts from boot. */
export const startClock = () => {
    jest.useFakeTimers({
        now: MORNING,
        doNotFake: [
            "nextTick",
            "queueMicrotask",
            "setImmediate",
            "clearImmediate",
            "hrtime"
        ]
    });
    const ticked = performance.now.bind(performance);
    skippedMs = UPTIME_MS;
    performance.now = () => ticked() + skippedMs;
};

/** Runs `work` with React rendering by itself, as it does on a phone, not inside `act`. */
export const outsideAct = async (work) => {
    const before = globalThis.IS_REACT_ACT_ENVIRONMENT;
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    try {
        await work();
        await settle();
    } finally {
        globalThis.IS_REACT_ACT_ENVIRONMENT = before;
    }
};

/**
 * Lets `ms` pass, one timer at a time, or less if `until()` comes true. Jest's own
 * asynchronous advance waits a real millisecond for each timer.
 */
export const advance = (ms, until = () => false) =>
    outsideAct(async () => {
        const { clock } = setTimeout;
        let arrived = false;
        const arrival = setTimeout(() => (arrived = true), Math.round(ms));
        await settle();
        while (!arrived && !until()) {
            // A test that has timed out would wait here for ever, and hang the whole run.
            if (setTimeout.clock !== clock) throw new Error("The test has ended.");
            jest.advanceTimersToNextTimer();
            await settle();
        }
        clearTimeout(arrival);
    });

/** The owner or the network sets the date and time. The monotonic clock goes on. */
export const setWallClock = (time) => jest.setSystemTime(time);

/** `ms` pass with no JavaScript running, as they do while iOS has the app suspended. */
export const suspend = (ms) => {
    skippedMs += ms;
    setWallClock(Date.now() + ms);
};

/** Drops every timer. Jest winds its clocks back as it does so, and they must go on. */
export const dropTimers = () => {
    if (!setTimeout.clock) return;
    const [time, uptimeMs] = [Date.now(), performance.now()];
    jest.clearAllTimers();
    setWallClock(time);
    skippedMs += uptimeMs - performance.now();
};
