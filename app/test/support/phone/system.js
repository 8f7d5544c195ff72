import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/**
 * The part of the simulated iPhone that outlives the app's JavaScript. It hangs on the
 * global object, so that it also outlives `jest.resetModules()`.
 */
export const system = (globalThis[Symbol.for("simulated iPhone")] ??= {
    container: null,
    process: { alive: true, onExit: new Set() },
    freeBytes: 20e9,
    /** Milliseconds that an asynchronous native call takes, by the call's name. */
    latency: {},
    /** Each is given `(name, detail)` before a native call acts, and may throw. */
    observers: new Set()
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

/** Runs an asynchronous native call after its latency. A killed process hears no answer. */
export const nativeCallAsync = async (name, detail, work) => {
    const latency = system.latency[name];
    await (latency && new Promise((resolve) => setTimeout(resolve, latency)));
    try {
        return await nativeCall(name, detail, work);
    } finally {
        if (!ownProcess.alive) await never();
    }
};
