import { COMMAND_DETAIL_MAX_LENGTH } from "home-camera-server/contract";

import { arm, disarm } from "@/away/arming";
import { archive } from "@/events/archive";
import { saveState, store } from "@/state";
import { api } from "@/sync/client/api";
import {
    changeConnection,
    currentConnection,
    isSending,
    onServerClock
} from "@/sync/client/connection";

import { stateReport } from "./stateReport";
import { queueClip } from "./uploads";

const refusal = (reason) => ({
    status: "failed",
    detail: reason.slice(0, COMMAND_DETAIL_MAX_LENGTH)
});

const wasArmedHereSince = (time) => {
    const { state, armedAt, changedBy } = store.getState().monitor;
    return (
        state !== "idle" &&
        ["manual", "siri"].includes(changedBy) &&
        onServerClock(Date.parse(armedAt)) > Date.parse(time)
    );
};

const changeMode = async ({ type, changedBy, issuedAt }) => {
    // A disarm that was held up must not leave the home unwatched after the owner left again.
    if (type === "disarm" && wasArmedHereSince(issuedAt)) {
        return refusal("The sub phone was armed again after this command.");
    }
    try {
        await store.dispatch((type === "arm" ? arm : disarm)(changedBy));
        return { status: "done" };
    } catch (error) {
        return refusal(error.message);
    }
};

// The outcome is stored, so a command is not run again if the server missed its result.
const changeModeOnce = async (command) => {
    if (currentConnection().obeyed?.id !== command.id) {
        changeConnection({
            obeyed: { id: command.id, outcome: await changeMode(command) }
        });
        await saveState();
    }
    await stateReport.send();
    return currentConnection().obeyed.outcome;
};

// Null leaves the command pending: the clip's upload finishes it.
const offerClip = async ({ id, eventId }) => {
    if (!isSending()) return refusal("Sending is off on the sub phone.");
    const event = await archive.get(eventId);
    if (!event) return refusal("The event is no longer on the sub phone.");
    if (event.clip) await queueClip(event, id);
    else if (event.clipStatus !== "pending") return refusal("The event has no clip.");
    return null;
};

/** Fetches the sub phone's pending commands, and runs them. */
export const runCommands = async () => {
    const askedAt = Date.now();
    const { data } = await api.get("/commands", { params: { status: "pending" } });
    for (const command of data.commands) {
        // The app may have been suspended since the server gave the list.
        const leftMs = Date.parse(command.expiresAt) - Date.parse(data.serverTime);
        if (Date.now() - askedAt >= leftMs) continue;
        const run = command.type === "requestVideo" ? offerClip : changeModeOnce;
        const outcome = await run(command);
        if (outcome) await api.put(`/commands/${command.id}`, outcome);
    }
};
