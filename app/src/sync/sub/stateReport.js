import { selectIsStoring, selectMotionStatus } from "@/away/monitoringStatus";
import { selectTroubles } from "@/away/troubles";
import { store } from "@/state";
import { modesReported } from "@/state/connectionSlice";
import { api } from "@/sync/client/api";
import { actsAs, currentConnection } from "@/sync/client/connection";
import { createReporter } from "@/sync/client/reporter";

/** What the server should know of the sub phone now. A camera that runs but is blind is "down". */
export const selectReport = (state) => {
    const { motion, sound } = state.sensors;
    return {
        mode: state.monitor.state,
        motion: selectMotionStatus(state) === motion ? motion : "down",
        sound,
        isStoring: selectIsStoring(state),
        troubles: selectTroubles(state).join()
    };
};

/** The sub phone's MonitorState, sensors and troubles, with any changes of mode that were missed. */
export const stateReport = createReporter(
    () => {
        if (!actsAs("sub")) return null;
        const { state, changedAt, changedBy, resumedAt } = store.getState().monitor;
        const { motion, sound, isStoring } = selectReport(store.getState());
        const troubles = selectTroubles(store.getState());
        return {
            state,
            changedAt,
            changedBy: resumedAt && resumedAt === changedAt ? null : changedBy,
            sensors: { motion, sound },
            isStoring,
            troubles
        };
    },
    async (body, options) => {
        const sentAt = new Date().toISOString();
        const changedAt = body.changedAt ?? sentAt;
        const modes = currentConnection().unreportedModes;
        const earlier = modes.filter((mode) => mode.changedAt !== changedAt);
        await api.put("/state", { ...body, changedAt, earlier, sentAt }, options);
        store.dispatch(modesReported(modes.map((mode) => mode.changedAt)));
    }
);
