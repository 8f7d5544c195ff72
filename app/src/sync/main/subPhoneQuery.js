import { skipToken } from "@tanstack/react-query";

import { PERSISTED, queryClient } from "@/utils/queryClient";

/** The sub phone's last known state and its `receivedAt`, or null. The poll writes it. */
export const SUB_PHONE_QUERY = {
    ...PERSISTED,
    queryKey: ["subPhone"],
    queryFn: skipToken
};

queryClient.setQueryDefaults(SUB_PHONE_QUERY.queryKey, PERSISTED);
