import { mayShowPerson } from "home-camera-server/contract";

import { sortKeyOf } from "@/capture/archive";
import { EVENTS } from "@/config";
import { queryClient } from "@/utils/queryClient";

import { viewOfListKey } from "./queryKeys";

const PAGES_KEPT = EVENTS.pagesAtOnce;

const newestFirst = (a, b) => (sortKeyOf(a) < sortKeyOf(b) ? 1 : -1);

// An event that is older than everything loaded will come with its own page.
const withChange = (list, event, kept) => {
    const page = list.pages.find(
        ({ events, next }) =>
            next === null ||
            (events.length > 0 && sortKeyOf(events.at(-1)) <= sortKeyOf(event))
    );
    if (!page) return undefined;
    const others = page.events.filter(({ id }) => id !== event.id);
    const events = kept ? [...others, event].sort(newestFirst) : others;
    const pages = list.pages.map((each) => (each === page ? { ...page, events } : each));
    return { ...list, pages };
};

/** The events of one of a source's views that are loaded, newest first. */
export const listedEvents = (keys, view) =>
    queryClient.getQueryData(keys.list(view))?.pages.flatMap(({ events }) => events) ??
    [];

/** The event with this id in a source's loaded lists, if it is there. */
export const findListedEvent = (keys, id) =>
    ["all", "people"]
        .flatMap((view) => listedEvents(keys, view))
        .find((event) => event.id === id);

/** Calls `act(query)` for each query under a key, after any read that would overwrite it. */
export const afterReads = (queryKey, act) =>
    queryClient
        .getQueryCache()
        .findAll({ queryKey })
        .forEach(async (query) => {
            await Promise.allSettled([query.promise]);
            act(query);
        });

/** Writes a new or changed event into a source's loaded lists, or takes out one not `kept`. */
export const patchEventList = (keys, event, kept) =>
    afterReads(keys.lists, ({ queryKey }) =>
        queryClient.setQueryData(
            queryKey,
            (list) =>
                list &&
                withChange(
                    list,
                    event,
                    kept && (viewOfListKey(queryKey) === "all" || mayShowPerson(event))
                )
        )
    );

/** Forgets all but a list's first pages, so that a long scroll is not read again on opening. */
export const trimEventList = (keys) =>
    afterReads(keys.lists, ({ queryKey }) =>
        queryClient.setQueryData(queryKey, (list) =>
            list?.pages.length > PAGES_KEPT
                ? {
                      pages: list.pages.slice(0, PAGES_KEPT),
                      pageParams: list.pageParams.slice(0, PAGES_KEPT)
                  }
                : undefined
        )
    );

/** Asks again for a source's counts, neighbours and summary. */
export const refreshDerived = (keys) =>
    afterReads(keys.derived, ({ queryKey }) =>
        queryClient.invalidateQueries({ queryKey })
    );
