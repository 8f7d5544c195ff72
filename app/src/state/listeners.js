import { createListenerMiddleware } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

export const listeners = createListenerMiddleware();

/**
 * Calls `effect(value)` whenever `select(state)` gives a value that is not shallowly equal to
 * the one before. Returns the way to stop.
 */
export const onStateChange = (select, effect) =>
    listeners.startListening({
        predicate: (action, state, previous) =>
            !shallowEqual(select(state), select(previous)),
        effect: (action, { getState }) => effect(select(getState()))
    });
