import { MAIN_PHONES_SETTINGS } from "home-camera-server/contract";

import { store } from "@/state";
import { SHARED_SETTINGS } from "@/state/connectionSlice";

import { actsAs, changeConnection, currentConnection } from "./client/connection";
import { repeatDeletes } from "./client/deletes";
import { stopUploads } from "./sub/uploads";

// A phone's copy of the other's settings may be older than the backup. Both resend sending, so
// that an "off" which either has heard of holds.
const isResent = (name) =>
    name === "syncToMain" || MAIN_PHONES_SETTINGS.includes(name) === actsAs("main");

/** Gives a server that was restored from a backup, in this `run`, what this phone had told it. */
export const makeUpForRestore = async ({ run }) => {
    if (currentConnection().restoredRun === run) return;
    if (actsAs("main")) await repeatDeletes();
    else stopUploads();

    const { settings, connection } = store.getState();
    const resent = SHARED_SETTINGS.filter(isResent).map((name) => [name, settings[name]]);
    changeConnection({
        restoredRun: run,
        unsentSettings: { ...connection.unsentSettings, ...Object.fromEntries(resent) }
    });
};
