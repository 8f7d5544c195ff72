import { retryFailedLoads } from "@/events/failedLoads";
import { store } from "@/state";
import { selectPaired } from "@/state/connectionSlice";
import { coalesce } from "@/sync/client/coalesce";
import { actsAs, currentConnection } from "@/sync/client/connection";
import { deletes } from "@/sync/client/deletes";
import { showSyncError } from "@/sync/client/errors";
import { acceptInvitation } from "@/sync/client/session";
import { pushSettings } from "@/sync/client/settings";
import { tellUntoldServers } from "@/sync/client/untoldServers";
import { keepGeofence } from "@/sync/main/geofence";
import { runCommands } from "@/sync/sub/runCommands";
import { stateReport } from "@/sync/sub/stateReport";
import { hurryUploads, sendUploads } from "@/sync/sub/uploads";

import { heartbeat } from "./client/heartbeat";
import { settleLostAnswers } from "./lostAnswers";
import { poll } from "./poll";
import { sendJournal } from "./sub/journal";
import { eraseHidden } from "./sub/ownDeletes";

let lastCycleFailed = false;

const exchange = async () => {
    // The state goes first, or a heartbeat would revive the "armed" of a killed process.
    await stateReport.send();
    await heartbeat.send();
    await pushSettings();
    const beforePoll = currentConnection();
    await poll();
    retryFailedLoads();
    await settleLostAnswers(beforePoll);
    if (actsAs("sub") && selectPaired(store.getState())) await runCommands();
    await sendJournal();
};

const catchUp = async () => {
    await deletes.hurry();
    if (store.getState().presence.unsent) await keepGeofence();
    if (lastCycleFailed) await hurryUploads();
};

/** One cycle of reports, polls and commands. It never rejects, and does not wait for uploads. */
export const syncNow = coalesce(async () => {
    tellUntoldServers();
    await acceptInvitation();
    if (store.getState().profile.role === "sub") eraseHidden().catch(showSyncError);
    if (!currentConnection().id) return;
    try {
        await exchange();
        await catchUp();
        lastCycleFailed = false;
    } catch (error) {
        lastCycleFailed = true;
        showSyncError(error);
    }
    deletes.drain().catch(showSyncError);
    sendUploads();
});
