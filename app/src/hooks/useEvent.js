import { useQuery } from "@tanstack/react-query";

import { findListedEvent } from "@/events/eventQueries";

import { useEventSource } from "./useEventSource";

/** The query of one event, whose `data` is null once the event is gone. */
export const useEvent = (id) => {
    const source = useEventSource();
    return useQuery({
        ...source.queryOptions,
        queryKey: source.keys.event(id),
        queryFn: () => source.get(id),
        // The list's copy shows at once, and is all there is when the server is out of reach.
        initialData: () => findListedEvent(source.keys, id),
        refetchOnMount: "always"
    });
};
