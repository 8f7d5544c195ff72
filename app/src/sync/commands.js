import { v4 as uuid } from "uuid";

import { commandSeen, selectPaired } from "@/state/linkSlice";
import { presenceSettled } from "@/state/presenceSlice";

import { announcePending } from "./announce";
import { api } from "./api";
import { linkError } from "./errors";

/**
 * A thunk that sends "arm" or "disarm" from the main phone. Sending the same `id` again makes
 * no second command. Resolves to `{ command, reachable }`, and says so if the sub phone isn't.
 */
export const issueCommand =
    (type, changedBy, id = uuid()) =>
    async (dispatch, getState) => {
        if (!selectPaired(getState())) {
            throw linkError("noSubPhone", "Pair this phone with a sub phone first.");
        }
        const { command, state } = (await api.post("/commands", { id, type, changedBy }))
            .data;
        dispatch(commandSeen(command));
        // This is now the owner's last word, whatever the geofence failed to send.
        dispatch(presenceSettled());

        const reachable = state.state !== "offline" && state.reason !== "background";
        if (!reachable && command.status === "pending") await announcePending(command);
        return { command, reachable };
    };
