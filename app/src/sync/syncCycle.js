import { store } from "@/state";
import { selectPaired } from "@/state/linkSlice";

import { coalesce } from "./coalesce";
import { deletes } from "./deletes";
import { showSyncError } from "./errors";
import { keepGeofence } from "./geofence";
import { actsAs, currentLink } from "./link";
import { obeyCommands } from "./obey";
import { poll } from "./poll";
import { refreshRemoteEvents } from "./remoteEvents";
import { heartbeat, stateReport } from "./report";
import { acceptInvitation } from "./session";
import { pushSettings } from "./settings";
import { hurryUploads, sendUploads } from "./uploads";

let lastRoundFailed = false;

const exchange = async () => {
    // The state goes first, or a heartbeat would revive the "armed" of a killed process.
    await stateReport.send();
    await heartbeat.send();
    await pushSettings();
    await poll();
    if (actsAs("sub") && selectPaired(store.getState())) await obeyCommands();
};

const catchUp = async () => {
    await deletes.hurry();
    if (store.getState().presence.unsent) await keepGeofence();
    if (!lastRoundFailed) return;
    await hurryUploads();
    refreshRemoteEvents();
};

/** One round with the server. It never rejects, and does not wait for uploads. */
export const syncNow = coalesce(async () => {
    await acceptInvitation();
    if (!currentLink().id) return;
    try {
        await exchange();
        await catchUp();
        lastRoundFailed = false;
    } catch (error) {
        lastRoundFailed = true;
        showSyncError(error);
    }
    deletes.drain().catch(showSyncError);
    sendUploads();
});
