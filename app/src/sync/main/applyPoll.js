import { applyEventChanges } from "@/events/remoteEvents";
import { store } from "@/state";
import { commandSeen } from "@/state/connectionSlice";
import { changeConnection, currentConnection } from "@/sync/client/connection";
import { queryClient } from "@/utils/queryClient";

import { announce } from "./announce";
import { SUB_PHONE_QUERY } from "./subPhoneQuery";
import { isGoalReached } from "./subPhoneStatus";

/** Applies one answer of `GET /state` on the main phone. */
export const applyOnMain = async (answer) => {
    const { state, changes } = answer;
    const known = state && { ...state, receivedAt: Date.now() };
    queryClient.setQueryData(SUB_PHONE_QUERY.queryKey, known);
    for (const command of changes.commands) {
        if (command.type !== "requestVideo") store.dispatch(commandSeen(command));
    }
    // Forgotten, or the failure would show again at the next change of mode.
    const { command } = currentConnection();
    if (command?.status === "failed" && isGoalReached(command, state, changes.modes)) {
        changeConnection({ command: null });
    }
    await applyEventChanges(changes);
    await announce(answer);
};
