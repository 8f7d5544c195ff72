import { AppState } from "react-native";

import { PARTING_REQUEST } from "@/device/network";
import { store } from "@/state";
import { selectMotionStatus } from "@/state/watchStatus";

import { api, introduction } from "./api";
import { coalesce } from "./coalesce";
import { credentialsFor } from "./credentials";
import { actsAs, changeLink, currentLink } from "./link";
import { disconnect } from "./session";

const isInForeground = () => AppState.currentState !== "background";

const requestOptions = () => (isInForeground() ? {} : PARTING_REQUEST);

/**
 * Keeps the server told of one thing. `send()` posts what `read()` gives unless the server has
 * it already, and `renew()` makes it go again regardless.
 */
const reporter = (read, post) => {
    let acknowledged = null;
    return {
        renew: () => {
            acknowledged = null;
        },
        send: coalesce(async () => {
            const body = currentLink().id && read();
            const key = JSON.stringify([currentLink().id, body]);
            if (!body || key === acknowledged) return;
            // If the answer is lost, the server may hold either.
            acknowledged = null;
            await post(body);
            acknowledged = key;
        })
    };
};

/** Each sensor's status for the server. A camera that runs but is blind counts as down. */
export const selectSensors = (state) => {
    const { motion, sound } = state.sensors;
    return { motion: selectMotionStatus(state) === motion ? motion : "down", sound };
};

/** The sub phone's MonitorState and sensors. */
export const stateReport = reporter(
    () => {
        if (!actsAs("sub")) return null;
        const { state, changedAt, changedBy } = store.getState().monitor;
        return { state, changedAt, changedBy, sensors: selectSensors(store.getState()) };
    },
    (body) => {
        const sentAt = new Date().toISOString();
        const changedAt = body.changedAt ?? sentAt;
        return api.put("/state", { ...body, changedAt, sentAt }, requestOptions());
    }
);

/** The heartbeat, which also tells the server of a change of role. */
export const heartbeat = reporter(
    () => ({
        ...introduction(store.getState().profile.role ?? currentLink().role),
        appForeground: isInForeground()
    }),
    async (body) => {
        const { deviceId } = await credentialsFor(currentLink().address);
        try {
            await api.put(`/devices/${deviceId}/heartbeat`, body, requestOptions());
            changeLink({ role: body.role });
        } catch (error) {
            if (error.code !== "roleTaken") throw error;
            await disconnect("This phone was unpaired, because its role changed.");
        }
    }
);
