import { createSlice } from "@reduxjs/toolkit";

import { gapClosed } from "./gapsSlice";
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
    awaySince: null,
    watchedUntil: null,
    unwatchedMs: 0,
    lastAway: null
};

/**
 * The sub phone's MonitorState. `armedAt` is the last arming or resuming, and `awaySince` the
 * arming from idle, since when it has missed `unwatchedMs`. `watchedUntil` is the last moment known to be watched, so a relaunch can say
 * since when it was not. `lastAway` is the `{ from, until }` that the owner has yet to be told of.
 */
export const monitorSlice = createSlice({
    name: "monitor",
    initialState,
    reducers: {
        armed: {
            prepare: stamped,
            reducer: (monitor, { payload }) => {
                monitor.awaySince =
                    monitor.state === "idle"
                        ? payload.at
                        : (monitor.awaySince ?? monitor.armedAt);
                if (monitor.state === "idle") monitor.unwatchedMs = 0;
                monitor.lastAway = null;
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
            reducer: (monitor, { payload }) => {
                enter(monitor, "idle", payload);
                monitor.lastAway = {
                    from: monitor.awaySince ?? monitor.armedAt,
                    until: payload.at
                };
            }
        },
        lastAwayDismissed: (monitor) => {
            monitor.lastAway = null;
        },
        watched: {
            prepare: () => stamped(null),
            reducer: (monitor, { payload }) => {
                monitor.watchedUntil = payload.at;
            }
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(gapClosed, (monitor, { payload: { from, until } }) => {
                monitor.unwatchedMs += Date.parse(until) - Date.parse(from);
            })
            .addCase(roleChosen, (monitor, { payload: role }) =>
                role === "sub" ? monitor : initialState
            )
});

export const { armed, paused, disarmed, lastAwayDismissed, watched } =
    monitorSlice.actions;
