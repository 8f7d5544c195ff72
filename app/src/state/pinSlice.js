import { createSlice } from "@reduxjs/toolkit";

const initialState = { salt: null, hash: null, setAt: null, failures: 0, triedAt: 0 };

/** A browser's PIN, as a salted hash, and the wrong tries since it was last entered. */
export const pinSlice = createSlice({
    name: "pin",
    initialState,
    reducers: {
        pinChosen: (pin, { payload }) => ({ ...initialState, ...payload }),
        pinRemoved: () => initialState,
        pinTried: (pin, { payload: triedAt }) => ({
            ...pin,
            triedAt,
            failures: pin.failures + 1
        }),
        pinPassed: (pin) => ({ ...pin, failures: 0 })
    }
});

export const { pinChosen, pinRemoved, pinTried, pinPassed } = pinSlice.actions;
