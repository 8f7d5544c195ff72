import { store } from "@/state";
import { SHARED_SETTINGS, isSameSetting, settingsSent } from "@/state/connectionSlice";
import { settingsChanged } from "@/state/settingsSlice";
import { showError } from "@/utils/showError";

import { api } from "./api";
import { changeConnection, currentConnection } from "./connection";
import { notifier } from "./notifier";

/** Notes when sending was switched, if it was on this phone. Call it at each change. */
export const noteSendingChange = () => {
    const isOwn = "syncToMain" in currentConnection().unsentSettings;
    changeConnection({ sendingChosenAt: isOwn ? Date.now() : null });
};

// The server lets no "on" beat a newer "off". Of unknown age, an "on" counts as old and an
// "off" as new.
const withAge = (fields) => {
    if (!("syncToMain" in fields)) return fields;
    const now = Date.now();
    const chosenAt = currentConnection().sendingChosenAt ?? (fields.syncToMain ? 0 : now);
    return { ...fields, sendingChosenAgoMs: Math.max(0, now - chosenAt) };
};

const send = async (fields) => {
    try {
        const { data } = await api.put("/settings", withAge(fields));
        if (fields.syncToMain && !data.settings.syncToMain) {
            await notifier.notify(
                "Sending stays off",
                "It was turned off on the other phone. Turn it on again if you want it."
            );
        }
    } catch (error) {
        if (error.code !== "invalid") throw error;
        // One refused value must not hold back the rest, now or for ever.
        const entries = Object.entries(fields);
        if (entries.length === 1) showError("A setting was not shared")(error);
        else for (const entry of entries) await send(Object.fromEntries([entry]));
    }
    store.dispatch(settingsSent(fields));
};

/** Sends the shared settings that were changed on this phone, and no others. */
export const pushSettings = async () => {
    const { unsentSettings } = currentConnection();
    if (Object.keys(unsentSettings).length > 0) await send(unsentSettings);
};

/** Takes the server's value of each shared setting that has no unsent change here. */
export const takeSettings = (onServer) => {
    const { settings, connection } = store.getState();
    const changed = SHARED_SETTINGS.filter(
        (name) =>
            name in onServer &&
            !(name in connection.unsentSettings) &&
            !isSameSetting(settings[name], onServer[name])
    );
    if (changed.length === 0) return;
    const fields = Object.fromEntries(changed.map((name) => [name, onServer[name]]));
    store.dispatch({ ...settingsChanged(fields), meta: { fromServer: true } });
};
