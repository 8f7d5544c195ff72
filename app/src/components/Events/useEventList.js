import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";

import { EVENTS } from "@/config";
import { trimEventList } from "@/events/eventQueries";
import { useEventSource } from "@/hooks/useEventSource";
import { useGaps } from "@/hooks/useGaps";
import { seenUntil } from "@/state/seenSlice";
import { sectionsOf } from "@/utils/eventRows";

/**
 * One view of the Events list: its `query`, its `sections`, `toggleRun(run)`, and
 * `loadOlder(pageCount)`. Showing it counts as a look at the events.
 */
export const useEventList = (view, now) => {
    const dispatch = useDispatch();
    const store = useStore();
    const source = useEventSource();
    const gaps = useGaps();
    const [lastLook] = useState(() => store.getState().seen.until);
    const [openedIds, setOpenedIds] = useState([]);
    const query = useInfiniteQuery({
        ...source.queryOptions,
        queryKey: source.keys.list(view),
        queryFn: ({ pageParam }) => source.page({ cursor: pageParam, view }),
        initialPageParam: null,
        getNextPageParam: ({ next }) => next
    });
    useEffect(() => () => trimEventList(source.keys), [source]);

    const { data, hasNextPage: hasMore, fetchNextPage } = query;
    const events = useMemo(
        () => data?.pages.flatMap((page) => page.events) ?? [],
        [data]
    );
    const sections = useMemo(
        () =>
            data
                ? sectionsOf({
                      events,
                      gaps,
                      seenUntil: lastLook,
                      openedIds,
                      hasMore,
                      now
                  })
                : [],
        [data, events, gaps, lastLook, openedIds, hasMore, now]
    );

    const newestAt = view === "all" && events[0]?.detectedAt;
    useEffect(() => {
        if (newestAt) dispatch(seenUntil(newestAt));
    }, [newestAt, dispatch]);

    // A page that folds into one row does not reach the end of the screen anew, so it is followed up here.
    const rowCount = sections.reduce((sum, section) => sum + section.data.length, 0);
    const isShort =
        rowCount < EVENTS.rowsToFill && data?.pages.length < EVENTS.pagesAtOnce;
    const mayLoad = hasMore && !query.isFetching && !query.isError;
    // So is a page that failed, once the list loads again.
    const owesPage = useRef(false);
    const { isFetchNextPageError } = query;
    useEffect(() => {
        owesPage.current ||= isFetchNextPageError;
        if (!mayLoad || !(isShort || owesPage.current)) return;
        owesPage.current = false;
        fetchNextPage();
    }, [isShort, mayLoad, isFetchNextPageError, data, fetchNextPage]);

    return {
        query,
        sections,

        toggleRun: ({ events: run, isOpen }) =>
            setOpenedIds(
                isOpen
                    ? openedIds.filter((id) => !run.some((event) => event.id === id))
                    : [...openedIds, run[0].id]
            ),

        loadOlder: async (pageCount) => {
            let goesOn = hasMore;
            for (let page = 0; page < pageCount && goesOn; page++) {
                const result = await fetchNextPage({ cancelRefetch: false });
                goesOn = result.hasNextPage && !result.isError;
            }
        }
    };
};
