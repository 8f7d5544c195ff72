import { AppState } from "react-native";
import { shallowEqual } from "react-redux";

import { RETENTION, SYNC } from "@/config";
import { watchSetupLink } from "@/device/setupLink";
import { store } from "@/state";
import { showError } from "@/utils/showError";

import { codeInLink, readCode } from "./address";
import { showSyncError } from "./errors";
import { activeHome, keepGeofence, resetGeofence } from "./geofence";
import { changeLink, currentLink, isSending } from "./link";
import { notifier } from "./notifier";
import { purgeRemoteEvents, refreshRemoteEvents } from "./remoteEvents";
import { heartbeat, selectSensors, stateReport } from "./report";
import { syncNow } from "./round";
import { followArchive, stopUploads } from "./uploads";
import { describeTrouble } from "./wording";

const POLLS_PER_HEARTBEAT = SYNC.heartbeatEveryMs / SYNC.pollEveryMs;

const showGeofenceError = showError("Auto switching failed");

/** Calls `onChange` whenever what `read(state)` gives is no longer shallowly equal. */
const watch = (read, onChange) => {
    let last = read(store.getState());
    return store.subscribe(() => {
        const next = read(store.getState());
        if (shallowEqual(next, last)) return;
        last = next;
        onChange(next);
    });
};

const purge = () =>
    purgeRemoteEvents().catch(showError("Expired events were not removed"));

const keepInvitation = (link) => {
    const invitation = {
        address: new URL(link).origin,
        code: readCode(codeInLink(link))
    };
    changeLink({ invitation });
    syncNow();
};

const onAppState = (appState) => {
    if (appState === "background") {
        // Not a whole round: iOS is about to suspend the app.
        heartbeat.send().catch(showSyncError);
    } else if (appState === "active") {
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
    const appState = AppState.addEventListener("change", onAppState);

    const stops = [
        followArchive(),
        watch(
            ({ link, profile }) => [link.id, link.role, profile.role],
            () => {
                syncNow();
                purge().then(refreshRemoteEvents);
            }
        ),
        watch(
            (state) => ({ mode: state.monitor.state, ...selectSensors(state) }),
            () => stateReport.send().catch(showSyncError)
        ),
        watch(
            ({ link }) => link.unsentSettings,
            (unsent) => Object.keys(unsent).length > 0 && syncNow()
        ),
        watch(() => isSending() && currentLink().id, stopUploads),
        watch(activeHome, () => resetGeofence().catch(showGeofenceError)),
        watch(describeTrouble, (trouble) => {
            if (trouble) notifier.notify(trouble.title, trouble.body);
        }),
        watchSetupLink(keepInvitation)
    ];
    onAppState("active");

    return () => {
        timers.forEach(clearInterval);
        appState.remove();
        stops.forEach((stop) => stop());
    };
};
