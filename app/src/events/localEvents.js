import { files } from "@/device/files";
import { queryClient } from "@/utils/queryClient";

import { archive } from "./archive";
import { afterReads, patchEventList, refreshDerived } from "./eventQueries";
import { LOCAL_KEYS as keys } from "./queryKeys";

/** The sub phone's own events, as the Events screens read them. */
export const localEvents = {
    keys,
    // Changes are written into what is loaded, and nothing stays loaded once it is unused.
    queryOptions: { staleTime: Infinity, gcTime: 0 },
    page: (request) => archive.page(request),
    neighbours: archive.neighbours,
    get: async (id) => {
        const event = await archive.get(id);
        return event?.isHidden ? null : event;
    },
    remove: (event) => archive.remove(event.id),
    openMedia: (event, asset) => files.open(asset.localUri),
    readMedia: (event, asset) => files.read(asset.localUri)
};

/** The query for the number of events from one ISO time up to another. */
export const eventCountQuery = (from, before) => ({
    ...localEvents.queryOptions,
    queryKey: keys.count(from, before),
    queryFn: () => archive.count(from, before)
});

/** The same for those that show a person. */
export const peopleCountQuery = (from, before) => ({
    ...localEvents.queryOptions,
    queryKey: keys.peopleCount(from, before),
    queryFn: () => archive.countPeople(from, before)
});

archive.subscribe(({ type, event }) => {
    const kept = (type === "added" || type === "updated") && !event.isHidden;
    patchEventList(keys, event, kept);
    afterReads(keys.event(event.id), ({ queryKey }) =>
        queryClient.setQueryData(queryKey, kept ? event : null)
    );
    if (type !== "expired") refreshDerived(keys);
});
