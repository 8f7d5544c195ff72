import { shallowEqual } from "react-redux";

import { store } from "@/state";

import { deleteHere } from "./eventRemoval";
import { selectSensors, stateReport } from "./stateReport";

/** Applies one answer of `GET /state` on the sub phone. */
export const applyOnSub = async ({ state, changes }) => {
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
