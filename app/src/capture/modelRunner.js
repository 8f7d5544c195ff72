import pLimit from "p-limit";
import pTimeout from "p-timeout";

import { MODEL } from "../config.js";
import { waitAfter } from "./backOff.js";

/**
 * Keeps the model running in its own thread, and replaces one that hangs or dies.
 * `open({ onAnswer, onFault })` starts a thread and returns `{ send(request), close() }`;
 * app/model/answer.js has the requests and answers. The status is "off", "loading", "ready",
 * "slow" or "down".
 */
export const createModelRunner = ({ open, now }) => {
    const serially = pLimit(1);
    const listeners = new Set();
    let status = "off";
    let thread = null;
    let pending = null;
    let failures = 0;
    let restartTimer;
    let measures = { loadMs: null, runMs: 0, memoryBytes: null, fault: null };

    const setStatus = (next) => {
        if (next === status) return;
        status = next;
        listeners.forEach((listener) => listener(status));
    };

    const closeThread = (error) => {
        clearTimeout(restartTimer);
        thread?.close();
        thread = null;
        pending?.reject(error);
    };

    const fail = (error) => {
        if (!thread) return;
        closeThread(error);
        measures = { ...measures, fault: error.message };
        restartTimer = setTimeout(start, waitAfter(failures++, MODEL.restartDelaysMs));
        setStatus("down");
    };

    /** Resolves to the thread's answer, with the time that it took as `tookMs`. */
    const ask = async (request, milliseconds) => {
        const startedAtMs = now();
        const answer = new Promise((resolve, reject) => (pending = { resolve, reject }));
        thread.send(request);
        try {
            const fields = await pTimeout(answer, {
                milliseconds,
                message: "It stopped responding."
            });
            if (fields.error) throw new Error(fields.error);
            return { ...fields, tookMs: now() - startedAtMs };
        } catch (error) {
            fail(error);
            throw error;
        }
    };

    const load = async () => {
        if (thread) return;
        const opened = open({
            onAnswer: (answer) => thread === opened && pending.resolve(answer),
            onFault: (error) => thread === opened && fail(error)
        });
        thread = opened;
        // A model that is down stays so until it has loaded, so that nothing waits for it.
        if (status !== "down") setStatus("loading");
        const { tookMs } = await ask({ type: "load" }, MODEL.loadTimeoutMs);
        measures = { ...measures, loadMs: tookMs, fault: null };
        setStatus("ready");
    };

    // A failure has been reported through the status.
    const start = () => serially(load).catch(() => {});

    const run = async (jpeg, around) => {
        if (status === "down") throw new Error(measures.fault);
        await load();
        const answer = await ask({ type: "find", jpeg, around }, MODEL.runTimeoutMs);
        failures = 0;
        measures = { ...measures, runMs: answer.tookMs, memoryBytes: answer.memoryBytes };
        setStatus(answer.tookMs > MODEL.slowRunMs ? "slow" : "ready");
        return answer.figures;
    };

    return {
        /** Loads the model ahead of its first use. */
        start,

        /**
         * `find(jpeg, around)` resolves to the figures near a box, as app/model/figureFinder.js
         * gives them. Rejects if the model is down or goes down.
         */
        find: (...picture) =>
            status === "down" ? run(...picture) : serially(run, ...picture),

        isDown: () => status === "down",

        /** How long the last run took. */
        runMs: () => measures.runMs,

        /** `{ loadMs, runMs, memoryBytes, fault }`, as last measured. */
        measures: () => measures,

        /** Calls `listener(status)` at each change. Returns the way to stop. */
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        stop: () => {
            closeThread(new Error("The model was stopped."));
            setStatus("off");
        }
    };
};
