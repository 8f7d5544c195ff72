import { useQuery } from "@tanstack/react-query";

import { DASHBOARD } from "@/config";
import { KEPT } from "@/state/queryClient";
import { downloadHeadlines } from "@/utils/feed/download";

import { useSetting } from "./useSetting";

const RETRY_MS = DASHBOARD.headlinesEveryMs / 6;

/** The query for the feed at `url`. Its last good list outlives failures and restarts. */
export const headlinesQuery = (url) => ({
    ...KEPT,
    queryKey: ["headlines", url],
    queryFn: ({ signal }) => downloadHeadlines(url, signal)
});

/** The owner's feed. It is read only while `inView`: leaving stops a download. */
export const useHeadlines = (inView) => {
    const [url] = useSetting("feedUrl");

    const { data, error } = useQuery({
        ...headlinesQuery(url),
        enabled: Boolean(url),
        subscribed: inView,
        staleTime: DASHBOARD.headlinesEveryMs,
        refetchInterval: ({ state }) =>
            state.error ? RETRY_MS : DASHBOARD.headlinesEveryMs
    });
    return { url, headlines: data, error };
};
