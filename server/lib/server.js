import { CronJob } from "cron";

import { createApp } from "./app.js";
import { startBackgroundWork } from "./background.js";
import { isDiskFull } from "./errors.js";
import { openDiskStorage } from "./models/diskStorage.js";
import { createModels } from "./models/index.js";
import { createSetupCode } from "./secrets.js";
import { loadTls } from "./startup/certificate.js";
import { listen } from "./startup/listen.js";

export { readConfig } from "./startup/config.js";

/**
 * Starts the server.
 * @param config from `readConfig`
 * @param [parts.now] the clock, in milliseconds
 * @param [parts.monotonic] a clock that never jumps; by default `parts.now`, if that is given
 * @param [parts.storage] `{ db, files, location }`; by default those in DATA_DIR
 * @param [parts.beforeApi] middleware that API calls meet first
 * @param [parts.onNewSetupCode] gets the server when an unpairing has replaced its code
 */
export const startServer = async (config, parts = {}) => {
    const { now = () => Date.now(), beforeApi = [], onNewSetupCode } = parts;
    const { monotonic = parts.now ?? (() => performance.now()) } = parts;
    const storage = parts.storage ?? openDiskStorage(config.dataDir);
    const base = { ...storage, now, monotonic, config };
    const models = createModels(base);
    const setupCode = createSetupCode(() => onNewSetupCode?.(server));

    let listeners;
    try {
        const tls = await loadTls(config);
        const context = { ...base, ...models, setupCode, authority: tls?.authority };
        listeners = await listen(createApp(context, beforeApi), config, tls);
    } catch (error) {
        storage.db.close();
        throw error;
    }

    const stopping = new AbortController();
    const purge = async () => {
        await models.purge(stopping.signal);
        storage.fillReserve?.();
    };
    const purges = CronJob.from({
        cronTime: "* * * * *",
        onTick: purge,
        errorHandler: console.error,
        waitForCompletion: true,
        start: true
    });
    const stopBackgroundWork = startBackgroundWork(models);
    const server = {
        urls: listeners.urls,
        location: storage.location,
        setupCode: setupCode.current,
        purge,
        stop: async () => {
            stopping.abort();
            await Promise.all([purges.stop(), stopBackgroundWork(), listeners.close()]);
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
