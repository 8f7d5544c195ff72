import { USES_PIN, canCheckOwner, checkOwner } from "@/device/ownerCheck";
import { createSignal } from "@/device/signal";
import { store } from "@/state";

import { noteFailedTry } from "./failedTries";

/** The open PIN prompt, `{ title, answer(passed) }`, or null. */
export const pinPrompt = createSignal(null);

const askPin = (title) =>
    new Promise((resolve) => {
        pinPrompt.get()?.answer(false);
        const answer = (passed) => {
            pinPrompt.set(null);
            resolve(passed);
        };
        pinPrompt.set({ title, answer });
    });

const askPhone = async (title) => {
    const passed = await checkOwner(title).catch((error) => {
        noteFailedTry();
        throw error;
    });
    // A stranger whose face is refused can only cancel, which iOS reports like any other cancel.
    if (!passed && store.getState().monitor.state !== "idle") noteFailedTry();
    return passed;
};

/** Asks for Face ID, or in a browser for the PIN. Resolves to false when cancelled. */
export const askOwner = (title) => (USES_PIN ? askPin(title) : askPhone(title));

/** Whether the lock is on and able to ask. `canAsk` is what `canCheckOwner` gives. */
export const selectLockIsOn = ({ settings, pin }, canAsk) =>
    settings.lockEvents && (USES_PIN ? pin.hash !== null : canAsk !== false);

/** Resolves to whether away mode may be stopped here: the lock is off, or the owner passed it. */
export const mayDisarm = async (title = "Disarm away mode") => {
    const isGuarded =
        store.getState().monitor.state !== "idle" &&
        selectLockIsOn(store.getState(), await canCheckOwner());
    return !isGuarded || askOwner(title);
};
