import { v4 as uuid } from "uuid";

import { EVENTS, SYNC } from "@/config";
import { api } from "@/sync/client/api";
import { actsAs, onServerClock } from "@/sync/client/connection";
import { deleteOnServer, recallDeletes, wasDeletedHere } from "@/sync/client/deletes";
import { PERSISTED, queryClient } from "@/utils/queryClient";

import {
    findListedEvent,
    listedEvents,
    patchEventList,
    refreshDerived
} from "./eventQueries";
import { mediaCache } from "./mediaCache";
import { REMOTE_KEYS as keys } from "./queryKeys";

const MOST_PATCHED = 5;
const GONE = ["notFound", "deleted", "expired"];

// An answer that was on its way during a delete must not bring the event back.
const deletedOnServer = new Set();

const isGone = ({ id, expiresMs }) =>
    wasDeletedHere(id) ||
    deletedOnServer.has(id) ||
    expiresMs <= onServerClock() ||
    !actsAs("main");

const isLive = ({ id, expiresAt }) => !isGone({ id, expiresMs: Date.parse(expiresAt) });

const filterOf = (view) => (view === "people" ? { only: view } : {});

const asShown = (event) => ({ ...event, clip: event.clip?.url ? event.clip : null });

/** Drops every deleted or expired event from the main phone's lists and files. */
export const purgeRemoteEvents = async () => {
    await recallDeletes();
    queryClient.setQueriesData({ queryKey: keys.lists }, (list) => {
        if (!list?.pages.some(({ events }) => !events.every(isLive))) return undefined;
        const pages = list.pages.map((page) => ({
            ...page,
            events: page.events.filter(isLive)
        }));
        return { ...list, pages };
    });
    for (const [key, event] of queryClient.getQueriesData({ queryKey: keys.events })) {
        if (event && !isLive(event)) queryClient.setQueryData(key, null);
    }
    queryClient.setQueriesData({ queryKey: keys.summaries }, (summary) =>
        summary?.featured && !isLive(summary.featured)
            ? { ...summary, featured: null }
            : undefined
    );
    await mediaCache.purge(isGone);
};

/** Asks again for whatever is on the screen. */
export const refreshRemoteEvents = () => {
    queryClient.invalidateQueries({ queryKey: keys.all });
};

/** Brings the main phone's lists in line with the `changes` of one poll. */
export const applyEventChanges = async ({ events, commands, modes, deletedEventIds }) => {
    if (modes.length > 0) queryClient.invalidateQueries({ queryKey: keys.gaps });
    if (events.length + deletedEventIds.length > 0) refreshDerived(keys);
    deletedEventIds.forEach((id) => deletedOnServer.add(id));
    if (deletedEventIds.length > 0) await purgeRemoteEvents();
    // A backlog is left to paging, or it would all pile up in the loaded list.
    if (events.length > MOST_PATCHED)
        queryClient.invalidateQueries({ queryKey: keys.lists });
    else events.forEach((event) => patchEventList(keys, asShown(event), isLive(event)));

    const ids = [
        ...events.map(({ id }) => id),
        ...commands.map(({ eventId }) => eventId)
    ];
    for (const id of new Set(ids.filter(Boolean))) {
        queryClient.invalidateQueries({ queryKey: keys.event(id) });
    }
};

/** Asks the sub phone for an event's clip. The event's `videoRequest` follows it. */
export const requestVideo = async (event) => {
    const body = { id: uuid(), type: "requestVideo", eventId: event.id };
    const { command } = (await api.post("/commands", body)).data;
    await queryClient.cancelQueries({ queryKey: keys.event(event.id) });
    queryClient.setQueryData(keys.event(event.id), { ...event, videoRequest: command });
    queryClient.invalidateQueries({ queryKey: keys.event(event.id) });
};

/** The main phone's event source: what the sub phone has sent to the server. */
export const remoteEvents = {
    keys,
    queryOptions: { ...PERSISTED, refetchOnReconnect: "always" },

    page: async ({ cursor, view } = {}) => {
        await recallDeletes();
        const params = {
            limit: EVENTS.pageSize,
            before: cursor ?? undefined,
            ...filterOf(view)
        };
        const { events, next } = (await api.get("/events", { params })).data;
        return { events: events.filter(isLive).map(asShown), next };
    },

    get: async (id) => {
        await recallDeletes();
        let event;
        try {
            const { data } = await api.get(`/events/${encodeURIComponent(id)}`);
            event = asShown(data.event);
        } catch (error) {
            if ([...GONE, "invalid"].includes(error.code)) return null;
            event = queryClient.getQueryData(keys.event(id)) ?? findListedEvent(keys, id);
            if (!event) throw error;
        }
        return isLive(event) ? event : null;
    },

    neighbours: async ({ id }, view) => {
        try {
            const { data } = await api.get(`/events/${id}/neighbours`, {
                params: filterOf(view)
            });
            return { previous: data.previous, next: data.next };
        } catch (error) {
            const ids = listedEvents(keys, view).map((event) => event.id);
            const index = ids.indexOf(id);
            if (index < 0) throw error;
            return { previous: ids[index + 1] ?? null, next: ids[index - 1] ?? null };
        }
    },

    remove: async (event) => {
        await deleteOnServer(event);
        await purgeRemoteEvents();
    },

    readMedia: mediaCache.read,

    openMedia: async (event, asset) => {
        const media = await mediaCache.open(event, asset);
        // It was deleted while its file was on the way.
        if (!isLive(event)) await mediaCache.purge(isGone);
        return media;
    }
};

/** The query for what Home shows: `{ featured, newCount, newPeopleCount, expiringPeople }`. */
export const summaryQuery = (since) => ({
    ...remoteEvents.queryOptions,
    queryKey: keys.summary(since),
    queryFn: async () => {
        await recallDeletes();
        const { data } = await api.get("/summary", {
            params: { since: since ?? undefined }
        });
        const { featured, expiringPeople } = data;
        return {
            ...data,
            featured: featured && isLive(featured) ? asShown(featured) : null,
            expiringPeople: expiringPeople.filter(isLive)
        };
    },
    // Each look at Events gives a new key, and only the last is worth keeping.
    gcTime: EVENTS.summaryEveryMs,
    refetchInterval: EVENTS.summaryEveryMs
});

/** The query for the ended stretches in which the armed sub phone was not watching. */
export const GAPS_QUERY = {
    ...remoteEvents.queryOptions,
    queryKey: keys.gaps,
    queryFn: async () => (await api.get("/gaps")).data.gaps,
    refetchInterval: SYNC.heartbeatEveryMs
};
