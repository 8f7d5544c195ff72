import { isDeepStrictEqual } from "node:util";

import { CronJob } from "cron";

import { createApp } from "./app.js";
import { startBackgroundWork } from "./background.js";
import { isDiskFull } from "./errors.js";
import { openDiskStorage } from "./models/diskStorage.js";
import { createModels } from "./models/index.js";
import { createSetupCode } from "./secrets.js";
import { listen } from "./startup/listen.js";

export { readConfig } from "./startup/config.js";

/**
 * Starts the server.
 * @param config from `readConfig`
 * @param [parts.now] the clock, in milliseconds
 * @param [parts.monotonic] a clock that never jumps; by default `parts.now`, if that is given
 * @param [parts.hasJustBooted] whether the computer has just started, so its clock may be behind
 * @param [parts.storage] `{ db, files, location }`; by default those in DATA_DIR
 * @param [parts.beforeApi] middleware that API calls meet first
 * @param [parts.onNewSetupCode] gets the server when an unpairing has replaced its code
 * @param [parts.onMoved] gets the server when its addresses or its authority have changed
 */
export const startServer = async (config, parts = {}) => {
    const { now = () => Date.now(), beforeApi = [], onNewSetupCode, onMoved } = parts;
    const { monotonic = parts.now ?? (() => performance.now()), hasJustBooted } = parts;
    const storage = parts.storage ?? openDiskStorage(config.dataDir);
    const base = { ...storage, now, monotonic, hasJustBooted, config };
    const models = createModels(base);
    const setupCode = createSetupCode(() => onNewSetupCode?.(server));

    let listeners;
    try {
        const authority = () => listeners?.describe().authority;
        const context = { ...base, ...models, setupCode, authority };
        listeners = await listen(createApp(context, beforeApi), config);
    } catch (error) {
        storage.db.close();
        throw error;
    }

    const stopping = new AbortController();
    const purge = async () => {
        await models.purge(stopping.signal);
        storage.fillReserve?.();
    };
    const followAddress = async () => {
        const before = listeners.describe();
        await listeners.refresh();
        if (!isDeepStrictEqual(before, listeners.describe())) onMoved?.(server);
    };
    const chores = CronJob.from({
        cronTime: "* * * * *",
        onTick: () => followAddress().catch(console.error).then(purge),
        errorHandler: console.error,
        waitForCompletion: true,
        start: true
    });
    const stopBackgroundWork = startBackgroundWork(models);
    const server = {
        get urls() {
            return listeners.describe().urls;
        },
        describe: listeners.describe,
        followAddress,
        location: storage.location,
        setupCode: setupCode.current,
        purge,
        stop: async () => {
            stopping.abort();
            await Promise.all([chores.stop(), stopBackgroundWork(), listeners.close()]);
            storage.db.close();
        }
    };

    // Only now: had the port been busy, another server could be writing these files.
    try {
        models.runs.begin();
        if (await models.media.reconcile()) models.runs.forgetEarlier();
        await purge();
    } catch (error) {
        if (!isDiskFull(error)) throw error;
        console.error("The disk is full, so nothing new can be stored. Free some space.");
    }
    return server;
};
