import { createSlice } from "@reduxjs/toolkit";

import { roleChosen } from "./profileSlice";

const stamped = (changedBy) => ({ payload: { changedBy, at: new Date().toISOString() } });

const enter = (monitor, state, { changedBy, at }) => {
    monitor.state = state;
    monitor.changedAt = at;
    monitor.changedBy = changedBy ?? monitor.changedBy;
};

const initialState = {
    state: "idle",
    changedAt: null,
    changedBy: "manual",
    armedAt: null,
    watchedUntil: null
};

/**
 * The sub phone's MonitorState. `armedAt` starts the elapsed time. `watchedUntil` is the last
 * moment known to be watched, so a relaunch can say since when it was not.
 */
export const monitorSlice = createSlice({
    name: "monitor",
    initialState,
    reducers: {
        armed: {
            prepare: stamped,
            reducer: (monitor, { payload }) => {
                enter(monitor, "armed", payload);
                monitor.armedAt = payload.at;
                monitor.watchedUntil = payload.at;
            }
        },
        paused: {
            prepare: () => stamped(null),
            reducer: (monitor, { payload }) => enter(monitor, "paused", payload)
        },
        disarmed: {
            prepare: stamped,
            reducer: (monitor, { payload }) => enter(monitor, "idle", payload)
        },
        watched: {
            prepare: () => stamped(null),
            reducer: (monitor, { payload }) => {
                monitor.watchedUntil = payload.at;
            }
        }
    },
    extraReducers: (builder) =>
        builder.addCase(roleChosen, (monitor, { payload: role }) =>
            role === "sub" ? monitor : initialState
        )
});

export const { armed, paused, disarmed, watched } = monitorSlice.actions;
