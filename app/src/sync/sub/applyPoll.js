import { shallowEqual } from "react-redux";

import { removePin } from "@/lock/pin";
import { store } from "@/state";
import { onServerClock } from "@/sync/client/connection";

import { deleteHere } from "./serverDeletes";
import { selectReport, stateReport } from "./stateReport";

/** Applies one answer of `GET /state` on the sub phone. */
export const applyOnSub = async ({ state, changes }) => {
    for (const id of changes.deletedEventIds) await deleteHere(id);
    for (const { type, by, at } of changes.notices) {
        const { setAt } = store.getState().pin;
        // A new connection replays old notices, which must not undo a PIN set since.
        if (
            type === "pinReset" &&
            by === "main" &&
            setAt &&
            onServerClock(setAt) < Date.parse(at)
        )
            removePin();
    }
    // A report that timed out can still arrive, after a later one.
    const onServer = {
        mode: state.reportedState,
        ...state.sensors,
        isStoring: state.isStoring,
        troubles: state.troubles.join()
    };
    const isCurrent = shallowEqual(onServer, selectReport(store.getState()));
    if (!isCurrent) {
        stateReport.renew();
        await stateReport.send();
    }
};
