import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";

import { SYNC } from "@/config";
import { selectSignedIn } from "@/state/connectionSlice";
import { api } from "@/sync/client/api";

/** The query for how the server's alerts stand: `{ channel, lastFailure, waiting }`. */
export const useAlerts = () =>
    useQuery({
        queryKey: ["alerts"],
        queryFn: async () => (await api.get("/alerts")).data,
        enabled: useSelector(selectSignedIn),
        refetchInterval: SYNC.pollEveryMs,
        gcTime: 0
    });
