import { phone } from "../../support/phone/index.js";
import { atSaveStep, isSaveStep } from "../support/app.js";

const BOTH = ["motion", "sound"];
const ORIENTATIONS = ["portrait", "landscapeLeft"];

/** More than the steps of the longest save. */
export const SAVE_STEPS = 60;

/** Sets something, and puts it back after `ms`. */
const lasting = async (run, ms, set, unset) => {
    set();
    await run.wait(ms);
    unset();
};

const setting = (run, ms, holder, name, value) => {
    const before = holder[name];
    return lasting(
        run,
        ms,
        () => (holder[name] = value),
        () => (holder[name] = before)
    );
};

const failing = async (run, ms, isHit, message) => {
    const stop = phone.observe((name, detail) => {
        if (isHit(name, detail)) throw new Error(message);
    });
    await run.wait(ms);
    stop();
};

const withheld = (run, sensor, set) =>
    lasting(
        run,
        run.between(1000, 12_000),
        () => set(true),
        () => {
            set(false);
            run.ledger.excuse([sensor]);
        }
    );

/**
 * What can go wrong. `strike(run)` resolves when the cause has gone. `blinds` names the sensors
 * that may miss a trigger meanwhile. `atTrigger` faults wait for the save, `endsWatch` ones stop
 * away mode, and `costs` is the part of an event that may be missing.
 */
export const FAULTS = {
    "recording never ends": {
        blinds: ["motion"],
        costs: "footage",
        strike: phone.camera.hang
    },
    "frozen picture": {
        blinds: ["motion"],
        costs: "footage",
        strike: phone.camera.freeze
    },
    "recording fails": { blinds: ["motion"], strike: phone.camera.failNext },
    "truncated segment": {
        blinds: ["motion"],
        strike: () => phone.camera.damageNext("truncated")
    },
    "holed segment": {
        blinds: ["motion"],
        strike: () => phone.camera.damageNext("holed")
    },
    "camera withheld": {
        blinds: ["motion"],
        costs: "footage",
        strike: (run) => withheld(run, "motion", phone.camera.setTaken)
    },
    "frames unreadable": {
        blinds: ["motion"],
        strike: (run) =>
            failing(
                run,
                run.between(100, 3000),
                (name) => name === "video.decode",
                "Cannot Decode"
            )
    },
    "decode hangs": {
        blinds: ["motion"],
        strike: () => (phone.settings.hungDecodes = 1)
    },
    "slow analysis": {
        strike: (run) =>
            setting(
                run,
                12_000,
                phone.settings.latency,
                "video.frame",
                run.between(250, 400)
            )
    },
    "long gaps": {
        strike: (run) => setting(run, 12_000, phone.settings.latency, "camera.start", 470)
    },
    "phone turned": {
        blinds: ["motion"],
        strike: () => {
            const { orientation } = phone.settings;
            phone.settings.orientation = ORIENTATIONS.find(
                (each) => each !== orientation
            );
        }
    },
    call: {
        blinds: ["sound"],
        strike: (run) => withheld(run, "sound", phone.microphone.setOnCall)
    },
    "audio session taken": { blinds: ["sound"], strike: phone.microphone.takeSession },
    "microphone gives zeros": { blinds: ["sound"], strike: phone.microphone.mute },
    "media services reset": { blinds: BOTH, strike: phone.resetMediaServices },
    "model hangs": { strike: phone.model.hang },
    "model dies": { strike: phone.model.terminate },
    "model cannot load": {
        strike: (run) => {
            phone.model.terminate();
            return setting(run, 12_000, phone.settings, "modelBroken", true);
        }
    },
    "clock set": {
        strike: (run) =>
            phone.setWallClock(Date.now() + run.between(-3_600_000, 3_600_000))
    },
    "short of space": {
        costs: "clip",
        strike: (run) => setting(run, 12_000, phone.settings, "freeBytes", 100e6)
    },
    "disk full": {
        blinds: ["motion"],
        costs: "footage",
        strike: async (run) => {
            await setting(run, run.between(500, 6000), phone.settings, "freeBytes", 0);
            run.ledger.excuse(["motion"]);
        }
    },
    "writes fail": {
        strike: (run) =>
            failing(run, run.between(100, 4000), isSaveStep, "Input/output error")
    },
    backgrounded: {
        endsWatch: true,
        blinds: BOTH,
        strike: async (run) => {
            await run.app.setAppState("background");
            await run.wait(run.between(0, 3000));
            phone.suspend(run.between(1000, 20_000));
            await run.app.setAppState("active");
            await run.resume();
        }
    },
    disarmed: {
        endsWatch: true,
        blinds: BOTH,
        strike: async (run) => {
            await run.app.disarm();
            await run.wait(run.between(0, 3000));
            await run.resume();
        }
    },
    killed: {
        endsWatch: true,
        blinds: BOTH,
        costs: "footage",
        strike: async (run) => {
            await run.relaunch();
            await run.resume();
        }
    },
    "killed in a save": {
        endsWatch: true,
        atTrigger: true,
        blinds: BOTH,
        costs: "footage",
        strike: async (run) => {
            const step = run.nextKillStep();
            const stop = atSaveStep(step, phone.kill);
            await run.wait(12_000);
            stop();
            if (!phone.settings.process.alive) run.ledger.noteKill(step);

            // Half the time it is killed again, while it finishes what the first kill left.
            if (run.between(0, 1)) {
                const stopAgain = atSaveStep(run.between(1, 12), phone.kill);
                await run.relaunch();
                await run.wait(500);
                stopAgain();
            }
            await run.relaunch();
            await run.resume();
        }
    }
};
