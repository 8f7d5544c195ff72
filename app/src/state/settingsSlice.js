import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_HOME_SETTINGS } from "home-camera-server/contract";

/** HomeSettings, and the settings that belong to where this phone stands. */
export const settingsSlice = createSlice({
    name: "settings",
    initialState: {
        ...DEFAULT_HOME_SETTINGS,
        leaveDelaySec: 0,
        lightInDark: true,
        calendarInBrowser: false,
        ignoredCells: { sideways: [], upright: [] }
    },
    reducers: {
        settingsChanged: (settings, { payload }) => ({ ...settings, ...payload })
    }
});

export const { settingsChanged } = settingsSlice.actions;
