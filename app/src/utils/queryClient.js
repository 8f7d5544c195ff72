import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, focusManager } from "@tanstack/react-query";

import { RETENTION } from "@/config";
import { appState } from "@/device/appState";

focusManager.setEventListener((setFocused) =>
    appState.subscribe((state) => setFocused(state === "active"))
);

// Requests are tried whatever the system says of the network: the server may be on this one.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: "always", retry: false },
        mutations: { networkMode: "always" }
    }
});

/** Spread into a query's options to keep its last good answer across restarts. */
export const PERSISTED = { meta: { kept: true }, gcTime: RETENTION.lifetimeMs };

export const persistOptions = {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "queries" }),
    buster: "1",
    maxAge: RETENTION.lifetimeMs,
    dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
            Boolean(meta?.kept) && state.data !== undefined,
        shouldDehydrateMutation: () => false
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED.gcTime } } }
};
