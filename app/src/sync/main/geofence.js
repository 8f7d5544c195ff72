import pLimit from "p-limit";

import { LOCATION, SECOND } from "@/config";
import { geofence, locationPermission } from "@/device/location";
import { raiseNotification } from "@/device/notifications";
import { restoreState, saveState, store } from "@/state";
import { selectActsAs, selectPaired } from "@/state/connectionSlice";
import { presenceForgotten, presenceSeen } from "@/state/presenceSlice";
import { settingsChanged } from "@/state/settingsSlice";
import { meansOffline } from "@/sync/client/errors";
import { notifier } from "@/sync/client/notifier";

import { postCommand } from "./commands";

const CROSSINGS = {
    exit: { type: "arm", title: "You left home", verb: "start", done: "started" },
    enter: { type: "disarm", title: "You are back home", verb: "stop", done: "stopped" }
};

const serially = pLimit(1);

/** The home's `{ latitude, longitude, radiusM }` while auto switching is on, or else null. */
export const selectActiveHome = (state) => {
    const { autoSwitch, latitude, longitude, radiusM } = state.settings;
    const isOn =
        autoSwitch &&
        latitude !== null &&
        selectActsAs(state, "main") &&
        selectPaired(state);
    return isOn ? { latitude, longitude, radiusM } : null;
};

const activeHome = () => selectActiveHome(store.getState());

// Leaving counts at the edge and returning at a smaller circle, so jitter crosses only one.
const circlesAround = ({ latitude, longitude, radiusM }) =>
    [
        { identifier: "edge", radius: radiusM },
        { identifier: "core", radius: Math.max(radiusM - 100, radiusM * 0.6) }
    ].map((circle) => ({ ...circle, latitude, longitude }));

// Between the circles the owner keeps their last state, so a report from there gives null.
const kindOf = ({ identifier, inside }, last) => {
    if (identifier === "core") return inside ? "enter" : null;
    if (!inside) return "exit";
    return last ? null : "enter";
};

const describeSent = (verb, isListening) =>
    isListening
        ? `The sub phone was told to ${verb} away mode.`
        : `The sub phone is not answering, so the command to ${verb} away mode is pending.`;

const sendCrossing = async ({ id, kind }, isRetry) => {
    const { type, title, verb, done } = CROSSINGS[kind];
    // With no answer, the command may still have arrived.
    const doubt = {
        title: `Away mode may not have ${done}`,
        body: "The server did not answer. Open Home Camera to check."
    };
    // The command matters more than this safeguard, and goes without it if need be.
    const callOff = isRetry
        ? null
        : await raiseNotification(doubt, LOCATION.failureNoticeDelayMs / SECOND).catch(
              () => null
          );
    try {
        const command = { id, type, changedBy: "geofence" };
        const { isListening } = await store.dispatch(postCommand(command));
        await notifier.notify(title, describeSent(verb, isListening), {
            id: `${id} sent`
        });
    } catch (error) {
        const refusal = { title: `Away mode did not ${verb}`, body: error.message };
        const failure = meansOffline(error) ? doubt : refusal;
        await notifier.notify(failure.title, failure.body, { id: `${id} unsent` });
    }
    await callOff?.();
    await saveState();
};

const handleReport = async (report) => {
    await restoreState();
    if (!activeHome()) return geofence.stop();
    const { last } = store.getState().presence;
    const kind = kindOf(report, last);
    if (!kind) return;

    const isChange = kind !== last?.kind;
    if (isChange) {
        store.dispatch(presenceSeen(kind));
        await saveState();
    }
    const { presence } = store.getState();
    if (presence.unsent) await sendCrossing(presence.last, !isChange);
};

/** Acts on one report of the system's geofence. It needs no screen. */
export const onGeofenceReport = (report) => serially(handleReport, report);

const forgetPresence = async () => {
    await geofence.stop();
    store.dispatch(presenceForgotten());
    await saveState();
};

const turnOff = (reason) => {
    store.dispatch(settingsChanged({ autoSwitch: false }));
    return notifier.notify("Auto switching was turned off", reason);
};

const register = async () => {
    if (!activeHome()) return forgetPresence();
    if ((await locationPermission()) === "granted") {
        return geofence
            .start(circlesAround(activeHome()))
            .catch(({ message }) => turnOff(message));
    }
    await turnOff("It needs location access set to Always, with Precise Location on.");
};

/**
 * Starts or stops the fence to match the settings and the permission. iOS answers each start
 * with where the phone is now, and that report retries an unsent command if it is still true.
 */
export const keepGeofence = () => serially(register);

/** For a new home or radius, whose first report is no crossing. */
export const resetGeofence = () => serially(() => forgetPresence().then(register));
