import { accountModel } from "./accountModel.js";
import { changeModel } from "./changeModel.js";
import { commandModel } from "./commandModel.js";
import { deviceModel } from "./deviceModel.js";
import { eventListModel } from "./eventListModel.js";
import { eventModel } from "./eventModel.js";
import { gapModel } from "./gapModel.js";
import { mediaModel } from "./mediaModel.js";
import { monitorModel } from "./monitorModel.js";
import { weatherModel } from "./weatherModel.js";

/** Every model, over one `{ db, files, now, config }`. */
export const createModels = (base) => {
    const accounts = accountModel(base);
    const devices = deviceModel(base);
    const changes = changeModel(base);
    const media = mediaModel(base);
    const commands = commandModel(base, { changes });
    const events = eventModel(base, { changes, commands, media });
    const gaps = gapModel(base);

    return {
        accounts,
        devices,
        changes,
        media,
        commands,
        events,
        eventLists: eventListModel(base, { events }),
        gaps,
        monitor: monitorModel(base, { devices, changes }),
        weather: weatherModel(base),

        /** Deletes every row and file that has expired. */
        purge: async () => {
            const expiring = [events, gaps, commands, changes, devices, accounts];
            base.db.transact(() => expiring.forEach((model) => model.purge()));
            await media.removeDiscarded();
        }
    };
};
