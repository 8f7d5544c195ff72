import { useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { RETENTION } from "@/config";

const KEPT_BY_CARDS = ["weather", "headlines"];

/**
 * Drops readings and headlines that are over 7 days old. The query cache does not: its limits
 * start again at each failed refresh and each launch.
 */
export const useForgetOldData = (now) => {
    const queries = useQueryClient();
    const isRestoring = useIsRestoring();

    useEffect(() => {
        if (isRestoring) return;
        const predicate = ({ queryKey: [name], state: { data, dataUpdatedAt } }) =>
            KEPT_BY_CARDS.includes(name) &&
            data !== undefined &&
            now - dataUpdatedAt > RETENTION.lifetimeMs;
        for (const query of queries.getQueryCache().findAll({ predicate })) {
            query.setState({ data: undefined });
        }
    }, [queries, isRestoring, now]);
};
