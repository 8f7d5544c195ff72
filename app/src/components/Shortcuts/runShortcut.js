import { arm, disarm, maySense } from "@/away/arming";
import { isInBackground } from "@/device/appState";
import { mayDisarm } from "@/lock/askOwner";
import { armed, paused } from "@/state/monitorSlice";
import { issueCommand } from "@/sync/main/commands";
import { showError } from "@/utils/showError";

import { PHRASES } from "./links";

// A link's own tab hides the one that runs the app, which cannot watch until it is shown again.
const start = () => async (dispatch, getState) => {
    if (!isInBackground() || !(await maySense({ ask: false }))) {
        await dispatch(arm("siri"));
    } else if (getState().monitor.state === "idle") {
        dispatch(armed("siri"));
        dispatch(paused());
    }
};

const run = (command) => async (dispatch, getState) => {
    if (getState().profile.role !== "sub") return dispatch(issueCommand(command, "siri"));
    if (command === "arm") return dispatch(start());
    // Siri obeys anyone in the room.
    return (await mayDisarm()) && dispatch(disarm("siri"));
};

/** Runs a link's command here, or from a main phone sends it. A failure is shown. */
export const runShortcut = (command) => (dispatch) =>
    dispatch(run(command)).catch(showError(`“${PHRASES[command]}” failed`));
