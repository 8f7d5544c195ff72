import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { useSelector } from "react-redux";

import { DASHBOARD } from "@/config";
import { store } from "@/state";
import { selectSignedIn } from "@/state/connectionSlice";
import { relayFeed } from "@/sync/client/feedRelay";
import { downloadHeadlines } from "@/utils/feed/download";
import { PERSISTED } from "@/utils/queryClient";

import { useSetting } from "./useSetting";

// Most sites do not let a browser read them. The iPhone app needs no help.
const selectRelay = (state) =>
    Platform.OS === "web" && selectSignedIn(state) ? relayFeed : null;

/** The query for the feed at `url`. Its last good list outlives failures and restarts. */
export const headlinesQuery = (url) => ({
    ...PERSISTED,
    queryKey: ["headlines", url],
    queryFn: ({ signal }) =>
        downloadHeadlines(url, { signal, relay: selectRelay(store.getState()) })
});

/** The owner's feed. It is read only while `inView`: leaving stops a download. */
export const useHeadlines = (inView) => {
    const [url] = useSetting("feedUrl");
    const relay = useSelector(selectRelay);

    const { data, error, refetch } = useQuery({
        ...headlinesQuery(url),
        enabled: Boolean(url),
        subscribed: inView,
        staleTime: DASHBOARD.headlinesEveryMs,
        refetchInterval: ({ state }) =>
            state.error ? DASHBOARD.headlinesRetryMs : DASHBOARD.headlinesEveryMs
    });

    // A read that failed for want of the server is tried again once that is connected.
    const retry = useEffectEvent(() => inView && refetch());
    const needsRelay = Boolean(relay && error?.wantedRelay);
    useEffect(() => {
        if (needsRelay) retry();
    }, [needsRelay]);

    return { url, headlines: data, error };
};
