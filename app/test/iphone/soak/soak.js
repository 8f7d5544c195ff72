import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { MODEL } from "@/config";

import { digest, memo } from "../../support/phone/ffmpeg.js";
import { phone, room } from "../../support/phone/index.js";
import { installApp, relaunchApp, toasts } from "../support/app.js";
import { FAULTS, SAVE_STEPS } from "./faults.js";
import { createLedger } from "./ledger.js";

const HOUR = 3_600_000;
const WAVE_MS = 4000;
const TRIGGER_AFTER_MS = 6000;
// An event's cooldown and its last retry are over by then.
const QUIET_MS = 42_000;
// A sensor must be back this long after a fault, and may lose what it had not yet analysed.
const RECOVERY_MS = 10_000;
const UNANALYSED_MS = 3000;
const SCENES = [["motion"], ["sound"], ["motion", "sound"]];

// The same few pictures come all day, and decoding each anew is a sixth of the run.
const decodeJpeg = require("jpeg-js/lib/decoder");
jest.doMock(
    "jpeg-js/lib/decoder",
    () => (bytes, options) =>
        memo("pixels", digest(bytes), () => decodeJpeg(bytes, options))
);

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

const heapBytes = () => {
    collectGarbage();
    return process.memoryUsage().heapUsed;
};

/** Whole numbers from `least` to `most`, by Park and Miller's generator. */
const seeded = (seed) => {
    let state = (seed % 0x7ffffffe) + 1;
    return (least, most) => {
        state = (state * 48271) % 0x7fffffff;
        return least + (state % (most - least + 1));
    };
};

/** Deals the names in random order, each once before any comes again. */
const dealer = (names, between) => {
    let deck = [];
    return () => {
        if (deck.length === 0) deck = [...names];
        return deck.splice(between(0, deck.length - 1), 1)[0];
    };
};

const startRun = async (seed) => {
    const between = seeded(seed);
    const app = await installApp({ timeCode: false, audioDriftPpm: 100 });
    const ledger = createLedger();
    ledger.follow(app);
    const run = {
        app,
        ledger,
        between,
        nextKillStep: dealer(
            Array.from({ length: SAVE_STEPS }, (_, index) => index + 1),
            between
        ),
        wait: (ms) => phone.advance(ms, () => !phone.settings.process.alive),
        relaunch: async () => (run.app = await relaunchApp(ledger.follow)),
        resume: async () => {
            await run.app.arm();
            ledger.excuse(["motion", "sound"]);
        }
    };
    return run;
};

/** One visitor, with a fault near them or none. Resolves to what was wrong, if anything. */
const playScene = async (run, fault, tally) => {
    const { between, ledger } = run;
    const sensors = SCENES[between(0, SCENES.length - 1)];
    const inMs = TRIGGER_AFTER_MS + between(0, 2200);
    const atMs = performance.now() + inMs;
    if (sensors.includes("motion")) room.wave({ inMs, forMs: WAVE_MS });
    if (sensors.includes("sound")) room.clap({ inMs });

    let able = sensors;
    if (fault) {
        await run.wait(inMs + (fault.atTrigger ? 0 : between(-TRIGGER_AFTER_MS, 10_000)));
        const isLate = performance.now() > atMs + WAVE_MS + UNANALYSED_MS;
        await fault.strike(run);
        const isEarly = performance.now() + RECOVERY_MS < atMs;
        if (!isLate && !isEarly)
            able = sensors.filter((each) => !fault.blinds?.includes(each));
    }
    const endMs = Math.max(
        atMs + QUIET_MS,
        performance.now() + RECOVERY_MS + TRIGGER_AFTER_MS
    );
    await run.wait(endMs - performance.now());

    const found = ledger.endScene();
    tally.triggers++;
    tally.expected += able.length > 0;
    tally.caught += able.length > 0 && found.length > 0;

    const { motion, sound } = run.app.sensors();
    if (motion !== "on" || sound !== "on")
        return `motion is ${motion} and sound is ${sound}`;
    if (found.length === 0) return able.length > 0 && "the trigger was missed";
    // A new watch has a new cooldown.
    if (found.length > (fault?.endsWatch ? 2 : 1)) return `${found.length} events`;

    const [{ id, t0 }] = found;
    const { trigger, photos, clip, clipStatus, label, review } = ledger.eventOf(id);
    if (able.length === 2 && trigger !== "both") return `only ${trigger} was noted`;
    if (fault) {
        if (fault.costs === "footage") return false;
        if (!clip && fault.costs !== "clip") return `the clip is ${clipStatus}`;
        return photos.length !== 3 && `${photos.length} photos`;
    }
    const [earliestMs, latestMs] = sensors.includes("sound") ? [-50, 50] : [0, 1200];
    if (t0 - atMs < earliestMs || t0 - atMs > latestMs)
        return `dated ${t0 - atMs} ms off`;
    if (sensors.includes("motion") && label !== "person" && !review)
        return `the label is ${label}`;
    const isWhole =
        photos.length === 3 &&
        clip?.preRollSec >= 4 &&
        Math.abs(clip.durationSec - 10) <= 1;
    return !isWhole && `${photos.length} photos and the clip ${JSON.stringify(clip)}`;
};

/** Disarms, lets all work end, and holds what is on the phone against the ledger. */
const finishRun = async (run) => {
    await run.app.disarm();
    await run.wait(QUIET_MS + MODEL.restartDelaysMs.at(-1));
    const events = await run.ledger.audit(run.app);
    const unfinished = events.filter(({ clipStatus }) => clipStatus === "pending").length;
    const unreviewed = events.filter(({ review }) => review?.shots.length > 0).length;
    const held = phone.held();
    return [
        unfinished > 0 && `${unfinished} events are unfinished`,
        unreviewed > 0 && `${unreviewed} events still wait for the model`,
        Object.values(held).some(Boolean) &&
            `Still held when idle: ${JSON.stringify(held)}`,
        ...toasts
    ].filter(Boolean);
};

/**
 * Arms a simulated iPhone and plays scenes until `hours` have passed and `faults` have struck.
 * An `unbroken` run is one watch in one process, with only the faults that it must ride out.
 * Resolves to the figures, with the heap's size for each hour.
 */
export const soak = async ({ seed, hours, faults, unbroken }) => {
    const run = await startRun(seed);
    const names = Object.keys(FAULTS);
    // Kills in a save are dealt more often, so that a full run reaches every step.
    const deal = dealer(
        unbroken
            ? names.filter((name) => !FAULTS[name].endsWatch)
            : [...names, ...Array(4).fill("killed in a save")],
        run.between
    );
    const tally = { hours: 0, faults: 0, triggers: 0, expected: 0, caught: 0 };
    const problems = [];
    const heap = [];

    await run.resume();
    await run.wait(TRIGGER_AFTER_MS);
    const startMs = performance.now();
    while (tally.hours < hours || tally.faults < faults) {
        const name = tally.faults / faults <= tally.hours / hours ? deal() : null;
        tally.faults += name !== null;
        const problem = await playScene(run, FAULTS[name], tally);
        if (problem)
            problems.push(`Scene ${tally.triggers}, ${name ?? "no fault"}: ${problem}`);
        tally.hours = (performance.now() - startMs) / HOUR;
        if (tally.hours >= heap.length + 1) heap.push(heapBytes());
    }
    problems.push(...(await finishRun(run)));
    return { ...tally, ...run.ledger.totals(), heap, problems };
};
