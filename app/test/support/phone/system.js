import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** A phone in good order, upright in a still and quiet room. Times are in milliseconds. */
export const factorySettings = () => ({
    freeBytes: 20e9,
    /** "granted", "denied" or "undetermined", and what the owner says when asked. */
    permissions: { camera: "granted", microphone: "granted" },
    answers: { camera: "granted", microphone: "granted" },
    /** "portrait", "portraitUpsideDown", "landscapeLeft" or "landscapeRight". */
    orientation: "portrait",
    /** False under rotation lock or on a reclined stand, where only the accelerometer knows it. */
    reportsOrientation: true,
    /** The gray of a cover over the lens, from 0 to 255, or null. */
    coverGray: null,
    /** How long an asynchronous native call takes, by the call's name. */
    latency: {
        "camera.ready": 300,
        // These two make the gap between segments.
        "camera.start": 170,
        "camera.finish": 30,
        "audio.start": 50,
        "audio.buffer": 10,
        // How long a video player takes to switch the audio session.
        "audio.switch": 70,
        "video.load": 30,
        "video.swap": 5,
        // For each picture of a batch.
        "video.frame": 20,
        "model.page": 300,
        "model.load": 700,
        "model.find": 500
    },
    /**
     * Whether native calls wait for each other as on a phone. A test that turns it on must let
     * time pass while it awaits one.
     */
    sharesQueue: false,
    /** How much faster than the phone's clock the microphone's runs, in parts per million. */
    audioDriftPpm: 0,
    /** What the microphone multiplies the room's sound by. */
    audioScale: 1,
    /** When off, scenes change on 200 ms steps, so few files differ and ffmpeg is spared. */
    timeCode: true,
    /** Each is given `(name, detail)` before a native call acts, and may throw. */
    observers: new Set(),

    /** What the model takes a waving hand for: "person", "pet" or null. */
    visitor: "person",
    /** While true, the model answers with an error. */
    modelBroken: false,
    brightness: 0.4,

    appState: "active",
    onCall: false,
    playsMusic: false,
    sessionSwitchEndsMs: -Infinity,
    /** How many of the next batches of pictures never come. */
    hungDecodes: 0,
    /** What a real phone would have written to flash: its recordings, and all else. */
    bytesWritten: { video: 0, other: 0 },
    cameraTaken: false,
    /** What befalls the next recordings, in order: "fail", "truncated" or "holed". */
    recordingFaults: [],
    /** Every recording made while the time code is on. */
    recordings: [],
    waves: [],
    claps: []
});

/** One run of the app, with the native things that end with it. */
export const newProcess = () => ({
    alive: true,
    sharedQueue: null,
    onExit: new Set(),
    appStateListeners: new Set(),
    cameraSessions: new Set(),
    audioStreams: new Set(),
    imageReferences: new Set(),
    webViews: new Set()
});

/**
 * The part of the simulated iPhone that outlives the app's JavaScript. It hangs on the
 * global object, so that it also outlives `jest.resetModules()`.
 */
export const system = (globalThis[Symbol.for("simulated iPhone")] ??= {
    ...factorySettings(),
    container: null,
    process: newProcess(),
    memos: {}
});

/** The run of the app that loaded this module. Once it is killed, it can change nothing. */
export const ownProcess = system.process;

/** A path in the app's container: a temporary folder, made when first needed. */
export const containerPath = (...names) => {
    if (!system.container) {
        system.container = mkdtempSync(join(tmpdir(), "iphone-"));
        mkdirSync(join(system.container, "Documents"));
        mkdirSync(join(system.container, "Library/Caches"), { recursive: true });
    }
    return join(system.container, ...names);
};

/** Ends the running process, as the system does: it closes what the process held open. */
export const endProcess = () => {
    system.process.alive = false;
    system.process.onExit.forEach((close) => close());
    system.process.onExit.clear();
};

/** Removes every file of the app. */
export const removeContainer = () => {
    if (system.container) rmSync(system.container, { recursive: true, force: true });
    system.container = null;
};

/** Runs a synchronous native call, unless the process has been killed. */
export const nativeCall = (name, detail, work) => {
    if (ownProcess.alive) system.observers.forEach((observe) => observe(name, detail));
    return ownProcess.alive ? work() : undefined;
};

/** A promise that never settles. */
export const never = () => new Promise(() => {});

/** Resolves after `ms`, or with no timer if there is none to wait. */
export const pause = (ms) => ms && new Promise((resolve) => setTimeout(resolve, ms));

// Every module's plain async functions share one serial queue: AsyncFunctionDefinition.swift.
const ON_SHARED_QUEUE = new Set([
    "audio.start",
    "file.copy",
    "file.move",
    "file.read",
    "image.save",
    "permission.get"
]);

const inTurn = (run) => {
    const result = ownProcess.sharedQueue?.then(run) ?? run();
    ownProcess.sharedQueue = result.then(
        () => {},
        () => {}
    );
    return result;
};

/** Runs an asynchronous native call after its latency. A killed process hears no answer. */
export const nativeCallAsync = async (name, detail, work) => {
    const run = async () => {
        await pause(system.latency[name]);
        return nativeCall(name, detail, work);
    };
    try {
        const waits = system.sharesQueue && ON_SHARED_QUEUE.has(name);
        return await (waits ? inTurn(run) : run());
    } finally {
        if (!ownProcess.alive) await never();
    }
};

/** Runs `work` later on the native side, unless the process has been killed by then. */
export const nativeTimer = (delayMs, work) =>
    setTimeout(() => ownProcess.alive && work(), delayMs);

/** Tells the observers of something that the hardware did. */
export const announce = (name, detail) => nativeCall(name, detail, () => {});

/** The get and request calls of an Expo permission. iOS asks the owner only once. */
export const permissionCalls = (name) => {
    const read = () => {
        const status = system.permissions[name];
        const canAskAgain = status !== "denied";
        return { status, granted: status === "granted", canAskAgain, expires: "never" };
    };
    const get = () => nativeCallAsync("permission.get", name, read);
    const request = () => {
        if (system.permissions[name] === "undetermined") {
            system.permissions[name] = system.answers[name];
        }
        return get();
    };
    return { get, request };
};
