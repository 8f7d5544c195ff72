import { onlineManager } from "@tanstack/react-query";

import { RETENTION, SYNC } from "@/config";
import { appState } from "@/device/appState";
import { onNotificationOpened } from "@/device/notifications";
import { onSetupLink } from "@/device/setupLink";
import { purgeRemoteEvents, refreshRemoteEvents } from "@/events/remoteEvents";
import { selectSending } from "@/state/connectionSlice";
import { onStateChange } from "@/state/listeners";
import { openScreen } from "@/utils/navigation";
import { showError } from "@/utils/showError";

import { codeInLink, readCode } from "./client/address";
import { changeConnection, currentConnection } from "./client/connection";
import { purgePastDeletes } from "./client/deletes";
import { showSyncError } from "./client/errors";
import { heartbeat } from "./client/heartbeat";
import { notifier } from "./client/notifier";
import { noteSendingChange } from "./client/settings";
import { describeTrouble } from "./client/wording";
import { keepGeofence, resetGeofence, selectActiveHome } from "./main/geofence";
import { sendJournal } from "./sub/journal";
import { guardDeletes } from "./sub/ownDeletes";
import { selectReport, stateReport } from "./sub/stateReport";
import { followArchive, stopUploads } from "./sub/uploads";
import { syncNow } from "./syncCycle";

const POLLS_PER_HEARTBEAT = SYNC.heartbeatEveryMs / SYNC.pollEveryMs;

const showGeofenceError = showError("Auto switching failed");

const purge = () =>
    purgeRemoteEvents()
        .then(purgePastDeletes)
        .catch(showError("Expired events were not removed"));

const keepInvitation = (link) => {
    const invitation = {
        address: new URL(link).origin,
        code: readCode(codeInLink(link))
    };
    changeConnection({ invitation });
    syncNow();
};

// To react-query, "online" means that the owner's server answers, whatever the system says.
onlineManager.setEventListener(() => undefined);
const reportOnline = () => onlineManager.setOnline(!currentConnection().offline);

const onAppState = (state) => {
    if (state === "background") {
        // Not a whole cycle: iOS is about to suspend the app.
        heartbeat.send().catch(showSyncError);
    } else if (state === "active") {
        syncNow();
        purge();
        keepGeofence().catch(showGeofenceError);
    }
};

/** Keeps this phone in step with the owner's server, if it has one. Returns the way to stop. */
export const startSync = () => {
    let polls = 0;
    const tick = () => {
        if (++polls % POLLS_PER_HEARTBEAT === 0) heartbeat.renew();
        syncNow();
    };
    const timers = [
        setInterval(tick, SYNC.pollEveryMs),
        setInterval(purge, RETENTION.purgeEveryMs)
    ];

    const stops = [
        appState.subscribe(onAppState),
        followArchive(),
        guardDeletes(),
        onStateChange(({ settings }) => settings.syncToMain, noteSendingChange),
        onStateChange(({ connection }) => connection.offline, reportOnline),
        onStateChange(
            ({ connection, profile }) => [connection.id, connection.role, profile.role],
            () => {
                syncNow();
                purge().then(refreshRemoteEvents);
            }
        ),
        onStateChange(selectReport, () => stateReport.send().catch(showSyncError)),
        onStateChange(
            ({ connection }) => connection.unsentSettings,
            (unsent) => Object.keys(unsent).length > 0 && syncNow()
        ),
        onStateChange(
            (state) => selectSending(state) && state.connection.id,
            stopUploads
        ),
        onStateChange(selectActiveHome, () => resetGeofence().catch(showGeofenceError)),
        onStateChange(describeTrouble, (trouble) => {
            if (trouble) notifier.notify(trouble.title, trouble.body);
        }),
        onStateChange(
            ({ connection }) => connection.journal,
            () => sendJournal().catch(showSyncError)
        ),
        onNotificationOpened(openScreen),
        onSetupLink(keepInvitation)
    ];
    reportOnline();
    onAppState("active");

    return () => {
        timers.forEach(clearInterval);
        stops.forEach((stop) => stop());
    };
};
