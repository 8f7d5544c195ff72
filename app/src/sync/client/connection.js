import { store } from "@/state";
import {
    connectionChanged,
    connectionReset,
    selectActsAs,
    selectSending
} from "@/state/connectionSlice";
import { settingsChanged } from "@/state/settingsSlice";

let clockOffsetMs = 0;

/** The stored connection to the server, as it is now. */
export const currentConnection = () => store.getState().connection;

/** Changes some fields of the stored connection. */
export const changeConnection = (fields) => store.dispatch(connectionChanged(fields));

/** Whether this phone now has this role, by its own choice and on the server. */
export const actsAs = (role) => selectActsAs(store.getState(), role);

/** Whether events may leave this phone now. */
export const isSending = () => selectSending(store.getState());

/** The owner agreed to sending and auto switching for one pairing only. */
export const withdrawConsent = () =>
    store.dispatch(settingsChanged({ syncToMain: false, autoSwitch: false }));

/** Signs out on this phone. `prompt` tells the owner why, if they didn't ask for it. */
export const dropConnection = (prompt = null) => {
    store.dispatch(connectionReset({ address: currentConnection().address, prompt }));
    withdrawConsent();
};

/** Notes how far this phone's clock is from the server's. */
export const setServerTime = (time) => {
    clockOffsetMs = Date.parse(time) - Date.now();
};

/** A time of this phone's, in ms, as the server's clock had it. */
export const onServerClock = (ms = Date.now()) => ms + clockOffsetMs;
