import { meansOffline } from "@/sync/client/errors";
import { queryClient } from "@/utils/queryClient";

import { REMOTE_KEYS } from "./queryKeys";

const retries = new Set();

/** Whether a load failed for a reason that has passed once the server answers again. */
export const mayLoadLater = (error) =>
    Boolean(error) && (meansOffline(error) || error.code === "unauthorized");

/** Calls `retry()` each time that the server has answered a poll. Returns the way to stop. */
export const onServerAnswering = (retry) => {
    retries.add(retry);
    return () => retries.delete(retry);
};

/** Loads again whatever is on the screen and failed for want of the server. */
export const retryFailedLoads = () => {
    queryClient.refetchQueries(
        {
            queryKey: REMOTE_KEYS.all,
            type: "active",
            predicate: ({ state }) => mayLoadLater(state.error)
        },
        { cancelRefetch: false }
    );
    [...retries].forEach((retry) => retry());
};
