import { createSlice } from "@reduxjs/toolkit";

import { AWAY } from "@/config";

import { gapClosed } from "./gapsSlice";
import { roleChosen } from "./profileSlice";

const stamped = (changedBy) => ({ payload: { changedBy, at: new Date().toISOString() } });

const enter = (monitor, state, { changedBy, at }) => {
    monitor.state = state;
    monitor.changedAt = at;
    monitor.isLeaving = false;
    monitor.staysPaused = false;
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
    lastAway: null,
    // Whether "Time to leave" is counting down.
    isLeaving: false,
    // Whether the owner has stopped a paused phone from resuming by itself.
    staysPaused: false,
    // When it last resumed by itself, and how many launches in a row have ended soon after that.
    resumedAt: null,
    briefLaunches: 0
};

/**
 * The sub phone's MonitorState. `armedAt` is the last arming or resuming that was asked for, and `awaySince` the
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
                if (monitor.state === "idle") {
                    monitor.awaySince = payload.at;
                    monitor.unwatchedMs = 0;
                }
                monitor.lastAway = null;
                enter(monitor, "armed", payload);
                monitor.resumedAt = null;
                monitor.briefLaunches = 0;
                monitor.armedAt = payload.at;
                monitor.watchedUntil = payload.at;
            }
        },
        resumed: {
            prepare: () => stamped(null),
            reducer: (monitor, { payload }) => {
                enter(monitor, "armed", payload);
                monitor.resumedAt = payload.at;
                monitor.watchedUntil = payload.at;
            }
        },
        leavingChanged: (monitor, { payload: isLeaving }) => {
            monitor.isLeaving = isLeaving;
        },
        heldPaused: (monitor) => {
            monitor.staysPaused = true;
        },
        relaunched: (monitor) => {
            // Release 1.0.0 stored only `armedAt`.
            monitor.awaySince ??= monitor.armedAt;
            const lastedMs =
                Date.parse(monitor.watchedUntil) - Date.parse(monitor.resumedAt);
            monitor.briefLaunches =
                lastedMs < AWAY.steadyMs ? monitor.briefLaunches + 1 : 0;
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
                    from: monitor.awaySince,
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

export const {
    armed,
    resumed,
    leavingChanged,
    heldPaused,
    relaunched,
    paused,
    disarmed,
    lastAwayDismissed,
    watched
} = monitorSlice.actions;
