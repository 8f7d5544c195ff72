import { useQuery } from "@tanstack/react-query";

import { DASHBOARD } from "@/config";
import { downloadHeadlines } from "@/utils/feed/download";
import { PERSISTED } from "@/utils/queryClient";

import { useSetting } from "./useSetting";

/** The query for the feed at `url`. Its last good list outlives failures and restarts. */
export const headlinesQuery = (url) => ({
    ...PERSISTED,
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
            state.error ? DASHBOARD.headlinesRetryMs : DASHBOARD.headlinesEveryMs
    });
    return { url, headlines: data, error };
};
