import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribe = (onChange) => {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
};

/** "active", "inactive" or "background". */
export const useAppState = () =>
    useSyncExternalStore(subscribe, () => AppState.currentState);
