import { store } from "@/state";
import { linkChanged, linkReset, selectPaired } from "@/state/linkSlice";
import { settingsChanged } from "@/state/settingsSlice";

let clockOffsetMs = 0;

/** The stored link to the server, as it is now. */
export const currentLink = () => store.getState().link;

/** Changes some fields of the stored link. */
export const changeLink = (fields) => store.dispatch(linkChanged(fields));

/** Whether this phone has this role, by its own choice and on the server. */
export const actsAs = (role) =>
    store.getState().profile.role === role && currentLink().role === role;

/** Whether events may leave this phone. */
export const isSending = () => {
    const state = store.getState();
    return actsAs("sub") && selectPaired(state) && state.settings.syncToMain;
};

/** The owner agreed to sending and auto switching for one pairing only. */
export const withdrawConsent = () =>
    store.dispatch(settingsChanged({ syncToMain: false, autoSwitch: false }));

/** Signs out on this phone. `prompt` tells the owner why, if they didn't ask for it. */
export const dropLink = (prompt = null) => {
    store.dispatch(linkReset({ address: currentLink().address, prompt }));
    withdrawConsent();
};

/** Notes how far this phone's clock is from the server's. */
export const setServerTime = (time) => {
    clockOffsetMs = Date.parse(time) - Date.now();
};

/** A time of this phone's, in ms, as the server's clock had it. */
export const onServerClock = (ms = Date.now()) => ms + clockOffsetMs;
