import { WATCHDOG } from "../config.js";
import { waitAfter } from "./backOff.js";

/**
 * Keeps one sensor running and reports its real status. The sensor is "on" only while each of
 * its `signs` of life (keys of `WATCHDOG.quietMs`) keeps coming; otherwise it is restarted.
 * `open(onFault)` starts it and returns `{ close() }`, which must not hang.
 * `backOffMs` has the least waits before restarts in a row, the last of which is repeated.
 * `onStatus(status, reason)` hears of "starting", "on", "down" and "denied".
 */
export const createWatchdog = ({
    signs,
    permission,
    open,
    backOffMs = [0],
    now,
    onStatus
}) => {
    let status;
    let run = null;
    // When to start the sensor next; null while it runs, or is being started or closed.
    let startAtMs = null;
    let closing = Promise.resolve();
    let isStopped = false;
    let restartsInRow = 0;

    const report = (next, reason = null) => {
        if (next === "on") restartsInRow = 0;
        if (next !== status && !isStopped) onStatus((status = next), reason);
    };

    const close = () => {
        const { session } = run;
        run = null;
        // A sensor that fails to close is replaced all the same.
        closing = session.close().catch(() => {});
        return closing;
    };

    const restart = async (reason, delayMs) => {
        report("down", reason);
        const leastMs = waitAfter(restartsInRow++, backOffMs);
        if (run) await close();
        startAtMs = now() + Math.max(delayMs, leastMs);
    };

    const start = async () => {
        startAtMs = null;
        try {
            const isDenied = (await permission()) === "denied";
            if (isStopped) return;
            if (isDenied) {
                report("denied");
                startAtMs = now() + WATCHDOG.retryMs;
                return;
            }
            if (status === "denied") report("starting");
            const mine = { openedAtMs: now(), seenAtMs: {}, backlogAtMs: {} };
            mine.session = open((error) => {
                if (run === mine) restart(error.message, WATCHDOG.retryMs);
            });
            run = mine;
        } catch (error) {
            restart(error.message, WATCHDOG.retryMs);
        }
    };

    const firstDueFromMs = (sign) =>
        Math.max(
            run.openedAtMs + WATCHDOG.startGraceMs,
            run.beganAtMs ?? -Infinity,
            run.backlogAtMs[sign] ?? -Infinity
        );

    const isOverdue = (sign) =>
        now() - (run.seenAtMs[sign] ?? firstDueFromMs(sign)) > WATCHDOG.quietMs[sign];

    report("starting");

    return {
        start,

        /** Notes that the sensor has begun, so that a slow opening takes no time from its first signs. */
        begin: () => {
            if (run) run.beganAtMs ??= now();
        },

        /** Notes a sign of life in what was sensed up to `atMs`. `isReady` if it could fire. */
        beat: (sign, atMs, isReady = false) => {
            if (!run) return;
            // What the last run sensed proves nothing, but this run's signs wait behind it.
            if (atMs < run.openedAtMs) {
                run.backlogAtMs[sign] = now();
                return;
            }
            run.seenAtMs[sign] = now();
            if (isReady && signs.every((each) => each in run.seenAtMs)) report("on");
        },

        /** Restarts the sensor for a fault in what it sensed at `atMs`. */
        fail: (reason, atMs) => {
            if (run && atMs >= run.openedAtMs) restart(reason, 0);
        },

        tick: () => {
            if (run && signs.some(isOverdue)) restart("It stopped responding.", 0);
            else if (startAtMs !== null && now() >= startAtMs) start();
        },

        stop: () => {
            isStopped = true;
            return run ? close() : closing;
        }
    };
};
