import { combineSlices, configureStore, createAction } from "@reduxjs/toolkit";

import { connectionSlice } from "./connectionSlice";
import { gapsSlice } from "./gapsSlice";
import { listeners } from "./listeners";
import { lockSlice } from "./lockSlice";
import { armed, monitorSlice, paused, relaunched } from "./monitorSlice";
import { noticesSlice } from "./noticesSlice";
import { createSaver, readSlices } from "./persistence";
import { pinSlice } from "./pinSlice";
import { presenceSlice } from "./presenceSlice";
import { profileSlice } from "./profileSlice";
import { seenSlice } from "./seenSlice";
import { sensorsSlice } from "./sensorsSlice";
import { settingsChanged, settingsSlice } from "./settingsSlice";
import { tasksSlice } from "./tasksSlice";

// Stored in this order, for a kill may come between two writes. The connection records which
// notices were given, so it follows them, and it holds unsent settings, so it precedes those.
const DURABLE = [
    monitorSlice,
    profileSlice,
    noticesSlice,
    connectionSlice,
    pinSlice,
    settingsSlice,
    tasksSlice,
    presenceSlice,
    gapsSlice,
    seenSlice
];
const durableNames = DURABLE.map(({ name }) => name);

const sliceReducer = combineSlices(...DURABLE, sensorsSlice, lockSlice);
const restored = createAction("restored");

// A field that was added after the data was stored keeps its default.
const overDefaults = (state, slices) => {
    const merged = Object.entries(slices).map(([name, slice]) => [
        name,
        { ...state[name], ...slice }
    ]);
    return { ...state, ...Object.fromEntries(merged) };
};

export const store = configureStore({
    reducer: (state, action) =>
        restored.match(action)
            ? overDefaults(state, action.payload)
            : sliceReducer(state, action),
    middleware: (defaults) => defaults().prepend(listeners.middleware)
});

/** Resolves to whether every change so far is stored. Changes are also saved without it. */
export const saveState = createSaver(durableNames, store.getState);

let restoring;

/** Loads the stored state, once. Nothing may read or change the store before it resolves. */
export const restoreState = () =>
    (restoring ??= readSlices(durableNames).then((slices) => {
        store.dispatch(restored(slices));
        // A kill may have come between storing the connection and storing the settings.
        store.dispatch(settingsChanged(store.getState().connection.unsentSettings));
        if (store.getState().monitor.isLeaving) store.dispatch(armed("manual"));
        if (store.getState().monitor.state !== "idle") store.dispatch(relaunched());
        // A new process is not watching, whatever the last one was doing.
        if (store.getState().monitor.state === "armed") store.dispatch(paused());
        store.subscribe(saveState);
        return saveState();
    }));
