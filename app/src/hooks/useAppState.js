import { useSyncExternalStore } from "react";

import { appState } from "@/device/appState";

/** "active", "inactive" or "background". */
export const useAppState = () => useSyncExternalStore(appState.subscribe, appState.get);
