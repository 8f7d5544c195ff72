import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_HOME_SETTINGS, JOURNAL_BATCH } from "home-camera-server/contract";
import { v4 as uuid } from "uuid";

import { SYNC } from "@/config";

import { gapClosed } from "./gapsSlice";
import { armed, disarmed, paused, resumed } from "./monitorSlice";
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
    // `{ address, code }` from the server's setup link, until it has been used.
    invitation: null,
    // Why the owner must sign in again, or null.
    prompt: null,
    offline: false,
    quotaFull: false,
    cursor: "0",
    // The server's run that gave the cursor, and the last one that began with data lost to a backup.
    run: null,
    restoredRun: null,
    unsentSettings: {},
    // When the owner switched sending on this phone, in ms, or null if the server's word did.
    sendingChosenAt: null,
    // The addresses of servers that have yet to hear that this phone disconnected.
    untoldServers: [],
    // Requests whose answer was lost: a command's `{ id, type, at }`, and an unpairing.
    unconfirmedCommand: null,
    isUnpairUnconfirmed: false,
    // The main phone's newest arm or disarm, and the newest detection it has announced.
    command: null,
    announcedUntil: "",
    // The sub phone's `{ id, outcome }` of the last arm or disarm that it ran.
    obeyed: null,
    // What the sub phone has yet to tell the server, each `{ id, type, … }`, oldest first.
    journal: [],
    // Its changes of mode that the server has not acknowledged, oldest first.
    unreportedModes: []
};

const addToJournal = (connection, entry) => {
    if (connection.id)
        connection.journal = [...connection.journal, entry].slice(
            -SYNC.mostJournalEntries
        );
};

const noteMode =
    (state) =>
    (connection, { payload: { at, changedBy } }) => {
        if (!connection.id) return;
        const modes = [
            ...connection.unreportedModes,
            { state, changedAt: at, changedBy }
        ];
        connection.unreportedModes = modes.slice(-JOURNAL_BATCH);
    };

/** This phone's connection to the owner's server. */
export const connectionSlice = createSlice({
    name: "connection",
    initialState,
    reducers: {
        connectionReset: ({ untoldServers }, { payload }) => ({
            ...initialState,
            untoldServers,
            ...payload
        }),
        connectionChanged: (connection, { payload }) => {
            Object.assign(connection, payload);
        },
        settingsSent: ({ unsentSettings }, { payload }) => {
            for (const [name, value] of Object.entries(payload)) {
                if (isSameSetting(unsentSettings[name], value))
                    delete unsentSettings[name];
            }
        },
        deedNoted: {
            prepare: (type) => ({
                payload: { id: uuid(), type, at: new Date().toISOString() }
            }),
            reducer: (connection, { payload }) => addToJournal(connection, payload)
        },
        modesReported: (connection, { payload: times }) => {
            if (connection.unreportedModes.length === 0) return;
            connection.unreportedModes = connection.unreportedModes.filter(
                ({ changedAt }) => !times.includes(changedAt)
            );
        },
        journalSent: (connection, { payload: ids }) => {
            connection.journal = connection.journal.filter(({ id }) => !ids.includes(id));
        },
        commandSeen: (connection, { payload: command }) => {
            const known = connection.command;
            // Either alone can mislead: a clock can go back, and `seq` restarts after a quiet week.
            const isOlder = known?.seq > command.seq && known.issuedAt > command.issuedAt;
            const isLate =
                known?.id === command.id ? known.status !== "pending" : isOlder;
            if (!isLate) connection.command = command;
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(gapClosed, (connection, { payload }) =>
                addToJournal(connection, { ...payload, type: "gap" })
            )
            .addCase(armed, noteMode("armed"))
            .addCase(resumed, noteMode("armed"))
            .addCase(paused, noteMode("paused"))
            .addCase(disarmed, noteMode("idle"))
            .addCase(settingsChanged, (connection, { payload, meta }) => {
                if (!connection.id || meta?.fromServer) return;
                for (const name of SHARED_SETTINGS.filter((each) => each in payload)) {
                    connection.unsentSettings[name] = payload[name];
                }
            }),
    selectors: {
        selectSignedIn: (connection) => connection.id !== null,
        selectPaired: (connection) => connection.partnerId !== null,
        selectIsOffUnsent: (connection) => connection.unsentSettings.syncToMain === false
    }
});

export const {
    connectionReset,
    connectionChanged,
    settingsSent,
    deedNoted,
    modesReported,
    journalSent,
    commandSeen
} = connectionSlice.actions;
export const { selectSignedIn, selectPaired, selectIsOffUnsent } =
    connectionSlice.selectors;

/** Whether this phone has this role, by its own choice and on the server. */
export const selectActsAs = ({ profile, connection }, role) =>
    profile.role === role && connection.role === role;

/** Whether events may leave this phone. */
export const selectSending = (state) =>
    selectActsAs(state, "sub") && selectPaired(state) && state.settings.syncToMain;

/** Whether the server is out of reach, or has refused this phone. */
export const isCutOff = ({ offline, prompt }) => offline || Boolean(prompt);
