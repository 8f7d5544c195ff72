import { skipToken } from "@tanstack/react-query";
import { shallowEqual } from "react-redux";

import { saveState, store } from "@/state";
import { commandSeen } from "@/state/linkSlice";
import { KEPT, queryClient } from "@/state/queryClient";

import { announce } from "./announce";
import { api } from "./api";
import { credentialsFor } from "./credentials";
import { deleteHere } from "./deletes";
import { actsAs, changeLink, currentLink } from "./link";
import { applyEventChanges } from "./remoteEvents";
import { selectSensors, stateReport } from "./report";
import { setPartner } from "./session";
import { takeSettings } from "./settings";

/** The sub phone's last known state and its `receivedAt`, or null. The poll writes it. */
export const SUB_PHONE_QUERY = { ...KEPT, queryKey: ["subPhone"], queryFn: skipToken };

queryClient.setQueryDefaults(SUB_PHONE_QUERY.queryKey, KEPT);

const applyOnMain = async (answer) => {
    const { state, changes } = answer;
    const known = state && { ...state, receivedAt: Date.now() };
    queryClient.setQueryData(SUB_PHONE_QUERY.queryKey, known);
    for (const command of changes.commands) {
        if (command.type !== "requestVideo") store.dispatch(commandSeen(command));
    }
    await applyEventChanges(changes);
    await announce(answer);
};

const applyOnSub = async ({ state, changes }) => {
    for (const id of changes.deletedEventIds) await deleteHere(id);
    // A report that timed out can still arrive, after a later one.
    const isCurrent =
        state.reportedState === store.getState().monitor.state &&
        shallowEqual(state.sensors, selectSensors(store.getState()));
    if (!isCurrent) {
        stateReport.renew();
        await stateReport.send();
    }
};

/** Asks the server what has changed, and applies it. */
export const poll = async () => {
    const { address, cursor } = currentLink();
    const { deviceId } = await credentialsFor(address);
    const { data } = await api.get("/state", { params: { cursor } });

    // The account is another if this phone was paired and the answer was lost.
    changeLink({ id: data.accountId });
    setPartner(data.devices.find(({ id }) => id !== deviceId)?.id ?? null);
    takeSettings(data.settings);
    if (actsAs("main")) await applyOnMain(data);
    if (actsAs("sub")) await applyOnSub(data);

    // What the changes caused is stored before the cursor moves past them.
    await saveState();
    if (currentLink().id !== data.accountId) return;
    changeLink({ cursor: data.cursor });
    if (data.more) await poll();
};
