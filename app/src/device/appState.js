import { AppState } from "react-native";

/** Whether the app is "active", "inactive" or in the "background". */
export const appState = {
    get: () => AppState.currentState,

    /** Calls `listener(state)` at each change. Returns the way to stop. */
    subscribe: (listener) => {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
    }
};

/** Face ID and Siri make the app "inactive", and the sensors keep running through that. */
export const isInBackground = () => appState.get() === "background";
