import { sortKeyOf } from "@/capture/archive";
import { files } from "@/device/files";

import { archive } from "./archive";
import { queryClient } from "./queryClient";

const KEY = "localEvents";

/** The sub phone's own events, as the Events screens read them. */
export const localEvents = {
    key: KEY,
    // Changes are written into what is loaded, and nothing stays loaded once it is unused.
    queryOptions: { staleTime: Infinity, gcTime: 0 },
    page: ({ cursor }) => archive.page({ cursor }),
    get: (id) => archive.get(id),
    remove: (event) => archive.remove(event.id),
    openMedia: (event, asset) => files.open(asset.localUri)
};

/** The query for the number of events from one ISO time up to another. */
export const eventCountQuery = (from, before) => ({
    ...localEvents.queryOptions,
    queryKey: [KEY, "count", from, before],
    queryFn: () => archive.count(from, before)
});

const newestFirst = (a, b) => (sortKeyOf(a) < sortKeyOf(b) ? 1 : -1);

// A page holds everything down to its `next`. An event below the last one comes with its page.
const withChange = (list, event, kept) => {
    const sortKey = sortKeyOf(event);
    const page = list.pages.find(({ next }) => next === null || sortKey >= next);
    if (!page) return undefined;
    const others = page.events.filter(({ id }) => id !== event.id);
    const events = kept ? [...others, event].sort(newestFirst) : others;
    const pages = list.pages.map((each) => (each === page ? { ...page, events } : each));
    return { ...list, pages };
};

// A read that is under way would overwrite the change, so it is let finish first.
const afterReads = (queryKey, act) =>
    queryClient
        .getQueryCache()
        .findAll({ queryKey })
        .forEach(async (query) => {
            await Promise.allSettled([query.promise]);
            act(query);
        });

const patch = (queryKey, change) =>
    afterReads(queryKey, ({ state }) => {
        if (state.data !== undefined) queryClient.setQueryData(queryKey, change);
    });

archive.subscribe(({ type, event }) => {
    const kept = type === "added" || type === "updated";
    patch([KEY, "list"], (list) => withChange(list, event, kept));
    patch([KEY, "event", event.id], () => (kept ? event : null));
    if (type === "added" || type === "removed") {
        afterReads([KEY, "count"], ({ queryKey }) =>
            queryClient.invalidateQueries({ queryKey })
        );
    }
});
