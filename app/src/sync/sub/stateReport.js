import { selectMotionStatus } from "@/away/monitoringStatus";
import { store } from "@/state";
import { api } from "@/sync/client/api";
import { actsAs } from "@/sync/client/connection";
import { createReporter } from "@/sync/client/reporter";

/** Each sensor's status for the server. A camera that runs but is blind counts as down. */
export const selectSensors = (state) => {
    const { motion, sound } = state.sensors;
    return { motion: selectMotionStatus(state) === motion ? motion : "down", sound };
};

/** The sub phone's MonitorState and sensors. */
export const stateReport = createReporter(
    () => {
        if (!actsAs("sub")) return null;
        const { state, changedAt, changedBy } = store.getState().monitor;
        return { state, changedAt, changedBy, sensors: selectSensors(store.getState()) };
    },
    (body, options) => {
        const sentAt = new Date().toISOString();
        const changedAt = body.changedAt ?? sentAt;
        return api.put("/state", { ...body, changedAt, sentAt }, options);
    }
);
