import { files } from "@/device/files";
import { deletes } from "@/sync/deletes";

import { archive } from "./archive";
import { afterReads, patchEventList } from "./eventQueries";
import { queryClient } from "./queryClient";

const KEY = "localEvents";

/** The sub phone's own events, as the Events screens read them. */
export const localEvents = {
    key: KEY,
    // Changes are written into what is loaded, and nothing stays loaded once it is unused.
    queryOptions: { staleTime: Infinity, gcTime: 0 },
    page: ({ cursor }) => archive.page({ cursor }),
    get: (id) => archive.get(id),
    remove: async (event) => {
        // Stored first: after a kill, the server's answer to it removes the event here too.
        if (event.offered) await deletes.add(event);
        await archive.remove(event.id);
    },
    openMedia: (event, asset) => files.open(asset.localUri)
};

/** The query for the number of events from one ISO time up to another. */
export const eventCountQuery = (from, before) => ({
    ...localEvents.queryOptions,
    queryKey: [KEY, "count", from, before],
    queryFn: () => archive.count(from, before)
});

archive.subscribe(({ type, event }) => {
    const kept = type === "added" || type === "updated";
    patchEventList(KEY, event, kept);
    afterReads([KEY, "event", event.id], ({ queryKey }) =>
        queryClient.setQueryData(queryKey, kept ? event : null)
    );
    if (type === "added" || type === "removed") {
        afterReads([KEY, "count"], ({ queryKey }) =>
            queryClient.invalidateQueries({ queryKey })
        );
    }
});
