import { setImmediate as nextTurn } from "node:timers/promises";

import { isDiskFull } from "../errors.js";
import { accountModel } from "./accountModel.js";
import { alertModel } from "./alertModel.js";
import { changeModel } from "./changeModel.js";
import { clockModel } from "./clockModel.js";
import { commandModel } from "./commandModel.js";
import { deviceModel } from "./deviceModel.js";
import { eventListModel } from "./eventListModel.js";
import { eventModel } from "./eventModel.js";
import { gapModel } from "./gapModel.js";
import { mediaModel } from "./mediaModel.js";
import { monitorModel } from "./monitorModel.js";
import { noticeModel } from "./noticeModel.js";
import { runModel } from "./runModel.js";
import { weatherModel } from "./weatherModel.js";

/** Every model, over one `{ db, files, now, monotonic, hasJustBooted, config }`. */
export const createModels = (system) => {
    const clock = clockModel(system);
    const base = { ...system, now: clock.now };
    const accounts = accountModel(base);
    const devices = deviceModel(base);
    const changes = changeModel(base);
    const media = mediaModel(base);
    const commands = commandModel(base, { changes });
    const events = eventModel(base, { accounts, changes, clock, commands, media });
    const gaps = gapModel(base);
    const alerts = alertModel(base);
    const notices = noticeModel(base, { changes, alerts });
    const monitor = monitorModel(base, { clock, devices, notices });

    return {
        clock,
        now: clock.now,
        runs: runModel(base),
        accounts,
        devices,
        changes,
        media,
        commands,
        events,
        eventLists: eventListModel({ ...base, now: clock.expiryNow }, { events }),
        gaps,
        alerts,
        notices,
        monitor,
        weather: weatherModel(base),

        /** Applies an account's time-outs: commands that have expired, and a silent sub phone. */
        settle: (accountId) => {
            try {
                clock.follow();
                base.db.transact(() => {
                    commands.expire(accountId);
                    monitor.settle(accountId);
                });
            } catch (error) {
                // Reading must go on. The next call applies them.
                if (!isDiskFull(error)) throw error;
            }
        },

        /** Deletes every row and file that has expired, in batches that let requests through. */
        purge: async (signal) => {
            for (const model of [
                events,
                gaps,
                alerts,
                commands,
                changes,
                devices,
                accounts
            ]) {
                let hasMore = true;
                while (hasMore && !signal?.aborted) {
                    hasMore = model.purge(clock.expiryNow());
                    await media.removeDiscarded();
                    await nextTurn();
                }
            }
        }
    };
};
