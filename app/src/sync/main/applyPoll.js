import { applyEventChanges } from "@/events/remoteEvents";
import { store } from "@/state";
import { commandSeen } from "@/state/connectionSlice";
import { queryClient } from "@/utils/queryClient";

import { announce } from "./announce";
import { SUB_PHONE_QUERY } from "./subPhoneQuery";

/** Applies one answer of `GET /state` on the main phone. */
export const applyOnMain = async (answer) => {
    const { state, changes } = answer;
    const known = state && { ...state, receivedAt: Date.now() };
    queryClient.setQueryData(SUB_PHONE_QUERY.queryKey, known);
    for (const command of changes.commands) {
        if (command.type !== "requestVideo") store.dispatch(commandSeen(command));
    }
    await applyEventChanges(changes);
    await announce(answer);
};
