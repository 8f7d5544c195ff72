/** The lock of a browser, which has no Face ID. Each error has words for the owner. */
import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { fromByteArray } from "base64-js";
import { v4 as uuid } from "uuid";

import { LOCK, SECOND } from "@/config";
import { ownAddress } from "@/device/setupLink";
import { saveState, store } from "@/state";
import { deedNoted, selectActsAs } from "@/state/connectionSlice";
import { pinChosen, pinPassed, pinRemoved, pinTried } from "@/state/pinSlice";
import { settingsChanged } from "@/state/settingsSlice";
import { readCode } from "@/sync/client/address";
import { postUnsigned } from "@/sync/client/api";
import { formatSpan } from "@/utils/eventText";

import { noteFailedTry } from "./failedTries";

const { min, max } = LOCK.pinDigits;

const hashOf = async (pin, salt) =>
    fromByteArray(await pbkdf2Async(sha256, pin, salt, { c: LOCK.hashRounds }));

const readPin = (typed) => {
    const pin = typed.normalize("NFKC").replace(/\s/g, "");
    if (!/^\d*$/.test(pin) || pin.length < min || pin.length > max)
        throw new Error(`A PIN is ${min} to ${max} digits.`);
    return pin;
};

/** How long the next try must still wait. Setting the clock back cannot make it longer. */
const waitLeftMs = () => {
    const { failures, triedAt } = store.getState().pin;
    if (failures < LOCK.freeTries) return 0;
    const waitMs = Math.min(
        LOCK.firstWaitMs * 2 ** (failures - LOCK.freeTries),
        LOCK.longestWaitMs
    );
    return waitMs - Math.abs(Date.now() - triedAt);
};

const describeWait = () => `Try again in ${formatSpan(Math.max(SECOND, waitLeftMs()))}.`;

/** Stores a new PIN, typed twice, and turns the lock on. */
export const choosePin = async (typed, repeated) => {
    const pin = readPin(typed);
    if (readPin(repeated) !== pin) throw new Error("The two PINs differ.");
    const salt = uuid();
    store.dispatch(pinChosen({ salt, hash: await hashOf(pin, salt), setAt: Date.now() }));
    store.dispatch(settingsChanged({ lockEvents: true }));
};

/** Forgets the PIN, and turns the lock off. */
export const removePin = () => {
    store.dispatch(settingsChanged({ lockEvents: false }));
    store.dispatch(pinRemoved());
};

/** Resolves if this is the PIN. */
export const checkPin = async (typed) => {
    const pin = readPin(typed);
    if (waitLeftMs() > 0) throw new Error(`Too many wrong PINs. ${describeWait()}`);
    // Counted before it is judged, so that a reload gains no try.
    store.dispatch(pinTried(Date.now()));
    await saveState();
    const { salt, hash } = store.getState().pin;
    if ((await hashOf(pin, salt)) === hash) return void store.dispatch(pinPassed());
    noteFailedTry();
    throw new Error(waitLeftMs() > 0 ? `Wrong PIN. ${describeWait()}` : "Wrong PIN.");
};

/** Removes a forgotten PIN, if the server takes this for its setup code. */
export const resetPin = async (typedCode) => {
    const state = store.getState();
    const address = state.connection.id ? state.connection.address : ownAddress;
    await postUnsigned(address, "/auth/setup-code", {
        setupCode: readCode(typedCode)
    }).catch((error) => {
        if (error.code === "badCode") noteFailedTry();
        throw error;
    });
    removePin();
    if (selectActsAs(state, "sub")) store.dispatch(deedNoted("pinReset"));
};
