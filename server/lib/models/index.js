import { accountModel } from "./accountModel.js";
import { alertModel } from "./alertModel.js";
import { changeModel } from "./changeModel.js";
import { commandModel } from "./commandModel.js";
import { deviceModel } from "./deviceModel.js";
import { eventListModel } from "./eventListModel.js";
import { eventModel } from "./eventModel.js";
import { gapModel } from "./gapModel.js";
import { mediaModel } from "./mediaModel.js";
import { monitorModel } from "./monitorModel.js";
import { noticeModel } from "./noticeModel.js";
import { weatherModel } from "./weatherModel.js";

/** Every model, over one `{ db, files, now, config }`. */
export const createModels = (base) => {
    const accounts = accountModel(base);
    const devices = deviceModel(base);
    const changes = changeModel(base);
    const media = mediaModel(base);
    const commands = commandModel(base, { changes });
    const events = eventModel(base, { accounts, changes, commands, media });
    const gaps = gapModel(base);
    const alerts = alertModel(base);
    const notices = noticeModel(base, { changes, alerts });
    const monitor = monitorModel(base, { devices, notices });

    return {
        accounts,
        devices,
        changes,
        media,
        commands,
        events,
        eventLists: eventListModel(base, { events }),
        gaps,
        alerts,
        notices,
        monitor,
        weather: weatherModel(base),

        /** Applies an account's time-outs: commands that have expired, and a silent sub phone. */
        settle: (accountId) =>
            base.db.transact(() => {
                commands.expire(accountId);
                monitor.settle(accountId);
            }),

        /** Deletes every row and file that has expired. */
        purge: async () => {
            const expiring = [events, gaps, alerts, commands, changes, devices, accounts];
            base.db.transact(() => expiring.forEach((model) => model.purge()));
            await media.removeDiscarded();
        }
    };
};
