import { v4 as uuid } from "uuid";

import { commandSeen, selectPaired } from "@/state/connectionSlice";
import { presenceSettled } from "@/state/presenceSlice";
import { api } from "@/sync/client/api";
import { changeConnection } from "@/sync/client/connection";
import { meansOffline, syncError, unconfirmedError } from "@/sync/client/errors";

import { announcePending } from "./announce";

/**
 * A thunk that posts `{ id, type, changedBy }`, and resolves to the `command` and whether
 * the sub phone `isListening`. Posting the same id again makes no second command.
 */
export const postCommand = (body) => async (dispatch, getState) => {
    if (!selectPaired(getState())) {
        throw syncError("noSubPhone", "Pair this phone with a sub phone first.");
    }
    const { data } = await api.post("/commands", body);
    dispatch(commandSeen(data.command));
    changeConnection({ unconfirmedCommand: null });
    // This command replaces any older one that the geofence failed to send.
    dispatch(presenceSettled());
    const { state, appForeground } = data.state;
    return { command: data.command, isListening: appForeground && state !== "offline" };
};

/** A thunk that sends "arm" or "disarm" from the main phone, and resolves to the command. */
export const issueCommand = (type, changedBy) => async (dispatch) => {
    const id = uuid();
    const { command, isListening } = await dispatch(
        postCommand({ id, type, changedBy })
    ).catch((error) => {
        if (!meansOffline(error)) throw error;
        changeConnection({
            unconfirmedCommand: { id, type, at: new Date().toISOString() }
        });
        throw unconfirmedError(error);
    });
    if (!isListening) await announcePending(command);
    return command;
};

/** Has the sub phone forget its PIN, at its next poll. */
export const resetSubPhonePin = () => api.post("/pin/reset");
