import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_HOME_SETTINGS } from "home-camera-server/contract";

import { settingsChanged } from "./settingsSlice";

// The home's position never leaves the phone, and no phone can undo another's lock.
const PRIVATE_SETTINGS = ["latitude", "longitude", "lockEvents"];

/** The names of the settings that both phones hold. */
export const SHARED_SETTINGS = Object.keys(DEFAULT_HOME_SETTINGS).filter(
    (name) => !PRIVATE_SETTINGS.includes(name)
);

/** Whether two values of a setting are equal. */
export const isSameSetting = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const initialState = {
    // The account's id, or null while signed out.
    id: null,
    address: null,
    // The role that the server knows, which lags behind a change.
    role: null,
    partnerId: null,
    everPaired: false,
    // `{ address, code }` from the server's link, until it has been used.
    invitation: null,
    // Why the owner must sign in again, or null.
    prompt: null,
    offline: false,
    quotaFull: false,
    cursor: "0",
    unsentSettings: {},
    // The main phone's newest arm or disarm, and the newest detection it has announced.
    command: null,
    announcedUntil: "",
    // The sub phone's `{ id, outcome }` of the last arm or disarm that it ran.
    obeyed: null
};

/** This phone's link to the owner's server. */
export const linkSlice = createSlice({
    name: "link",
    initialState,
    reducers: {
        linkReset: (link, { payload }) => ({ ...initialState, ...payload }),
        linkChanged: (link, { payload }) => {
            Object.assign(link, payload);
        },
        settingsSent: ({ unsentSettings }, { payload }) => {
            for (const [name, value] of Object.entries(payload)) {
                if (isSameSetting(unsentSettings[name], value))
                    delete unsentSettings[name];
            }
        },
        commandSeen: (link, { payload: command }) => {
            const known = link.command;
            const isLate =
                known?.id === command.id
                    ? known.status !== "pending"
                    : known?.issuedAt > command.issuedAt;
            if (!isLate) link.command = command;
        }
    },
    extraReducers: (builder) =>
        builder.addCase(settingsChanged, (link, { payload, meta }) => {
            if (!link.id || meta?.fromServer) return;
            for (const name of SHARED_SETTINGS.filter((each) => each in payload)) {
                link.unsentSettings[name] = payload[name];
            }
        }),
    selectors: {
        selectSignedIn: (link) => link.id !== null,
        selectPaired: (link) => link.partnerId !== null
    }
});

export const { linkReset, linkChanged, settingsSent, commandSeen } = linkSlice.actions;
export const { selectSignedIn, selectPaired } = linkSlice.selectors;
