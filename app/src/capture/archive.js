import { mayShowPerson } from "home-camera-server/contract";
import pLimit from "p-limit";

import { EVENTS } from "../config.js";

const MEDIA = "media";

// Media is filed by the hour, so that no folder is too long to list at one go.
const hourOf = (time) => time.slice(0, "2027-01-06T08".length);

/** An event's place in time. Paging resumes from it. */
export const sortKeyOf = ({ detectedAt, id }) => `${detectedAt} ${id}`;

// The store keeps an order for each group, so that a few people are found among many pets.
const GROUPS = { person: "person", unchecked: "", other: "other", hidden: "hidden" };
const ALL = Object.values(GROUPS);
const VIEWS = {
    all: [GROUPS.person, GROUPS.unchecked, GROUPS.other],
    people: [GROUPS.person, GROUPS.unchecked],
    hidden: [GROUPS.hidden]
};

const groupOf = (event) => {
    if (event.isHidden) return GROUPS.hidden;
    if (event.label === "person") return GROUPS.person;
    return mayShowPerson(event) ? GROUPS.unchecked : GROUPS.other;
};

/** The file name of an event's photo or later photo. */
export const photoName = ({ id, detectedAt }, index) =>
    `${MEDIA}/${hourOf(detectedAt)}/${id}-${index}.jpg`;

/** The file name of an event's clip. */
export const clipName = ({ id, detectedAt }) =>
    `${MEDIA}/${hourOf(detectedAt)}/${id}.mp4`;

/** The names of all of an event's files, the shots that wait for the model included. */
export const fileNamesOf = ({ photos, laterPhotos = [], review, clip }) => {
    const shots = review?.shots.map(({ photo }) => photo) ?? [];
    const assets = [...photos, ...laterPhotos, ...shots, clip].filter(Boolean);
    return [...new Set(assets.map(({ localUri }) => localUri))];
};

/**
 * The stored DetectionEvents and their media. Changes run one at a time, so a deleted event
 * cannot come back. A file is written before the record names it and removed after, so a kill
 * leaves at worst an orphan for `purge`. An event is hidden by `now`, and erased by `expiryNow`.
 */
export const createArchive = ({ openCollection, files, now, expiryNow = now }) => {
    const events = openCollection("events", sortKeyOf, groupOf);
    const listeners = new Set();
    const removalHooks = new Set();
    const serially = pLimit(1);
    // Hours that have not changed since they were searched for orphans. A week has 80,000
    // files, which is too many to list every hour beside a running camera.
    const searched = new Set();

    const rangeIn = async (groups, range) => {
        const found = await Promise.all(
            groups.map((group) => events.range({ ...range, group }))
        );
        // An event that changes its group meanwhile may be found twice.
        const byKey = new Map(found.flat().map((event) => [sortKeyOf(event), event]));
        const keys = [...byKey.keys()].sort();
        if (range.descending) keys.reverse();
        return keys.slice(0, range.limit).map((key) => byKey.get(key));
    };

    const countIn = async (groups, range) => {
        const counts = await Promise.all(
            groups.map((group) => events.count({ ...range, group }))
        );
        return counts.reduce((sum, count) => sum + count);
    };

    const announce = (type, event) =>
        listeners.forEach((listener) => listener({ type, event }));

    const save = async (type, event) => {
        await events.put(event);
        announce(type, event);
        return event;
    };

    const erase = async (type, event) => {
        searched.delete(hourOf(event.detectedAt));
        await events.remove(event.id);
        announce(type, event);
        for (const name of fileNamesOf(event)) await files.remove(name);
    };

    const isLive = (event) => Date.parse(event.expiresAt) > now();

    const eraseSomeExpired = async () => {
        const oldest = await rangeIn(ALL, { limit: EVENTS.pageSize });
        const expired = oldest.filter(
            ({ expiresAt }) => Date.parse(expiresAt) <= expiryNow()
        );
        for (const event of expired) await erase("expired", event);
        return expired.length === EVENTS.pageSize;
    };

    const removeOrphans = async (hour) => {
        if (searched.has(hour)) return;
        const folder = `${MEDIA}/${hour}`;
        const owners = await rangeIn(ALL, { from: hour, before: `${hour}~` });
        const owned = new Set(owners.flatMap(fileNamesOf));
        if (owned.size === 0) return files.remove(folder);
        for (const entry of await files.list(folder)) {
            if (!owned.has(`${folder}/${entry}`))
                await files.remove(`${folder}/${entry}`);
        }
        searched.add(hour);
    };

    return {
        /** The unexpired event with this id, or null. */
        get: async (id) => {
            const event = await events.get(id);
            return event && isLive(event) ? event : null;
        },

        /**
         * `{ events, next }`, newest first. Pass `next` as `cursor` until it is null. The `view` is
         * "all", "people" for those that may show a person, or "hidden".
         */
        page: async ({ cursor, view = "all", limit = EVENTS.pageSize } = {}) => {
            const found = await rangeIn(VIEWS[view], {
                before: cursor ?? undefined,
                limit,
                descending: true
            });
            const live = found.filter(isLive);
            return {
                events: live,
                next: live.length === limit ? sortKeyOf(live.at(-1)) : null
            };
        },

        /** How many events were detected from one ISO time up to another. */
        count: (from, before) => countIn(VIEWS.all, { from, before }),

        /** How many of those show a person. */
        countPeople: (from, before) => countIn([GROUPS.person], { from, before }),

        /** The ids of the view's events just before and just after this one, or null. */
        neighbours: async (event, view = "all") => {
            const key = sortKeyOf(event);
            const [previous] = await rangeIn(VIEWS[view], {
                before: key,
                limit: 1,
                descending: true
            });
            const [next] = await rangeIn(VIEWS[view], { from: `${key}!`, limit: 1 });
            return {
                previous: previous && isLive(previous) ? previous.id : null,
                next: next?.id ?? null
            };
        },

        add: (event) => serially(() => save("added", event)),

        /**
         * Merges in the fields that `change(event)` returns, after writing `file`
         * (`{ name, bytes }`) if one is given, and removes the files that the event no longer
         * names. Resolves to null if the event is gone.
         */
        update: (id, change, file) =>
            serially(async () => {
                const event = await events.get(id);
                if (!event) return null;
                if (file) {
                    searched.delete(hourOf(event.detectedAt));
                    await files.write(file.name, file.bytes);
                }
                const updated = await save("updated", { ...event, ...change(event) });
                const kept = fileNamesOf(updated);
                for (const name of [
                    ...fileNamesOf(event),
                    ...(file ? [file.name] : [])
                ]) {
                    if (kept.includes(name)) continue;
                    searched.delete(hourOf(event.detectedAt));
                    await files.remove(name);
                }
                return updated;
            }),

        remove: (id) =>
            serially(async () => {
                const event = await events.get(id);
                if (!event) return;
                const holds = await Promise.all(
                    [...removalHooks].map((hook) => hook(event))
                );
                if (!holds.includes(true)) await erase("removed", event);
                else if (!event.isHidden)
                    await save("updated", { ...event, isHidden: true });
            }),

        /**
         * Has `remove` ask `hook(event)` first. If that resolves to true, the event is only marked
         * `isHidden`, until a later `remove`. Returns the way to stop.
         */
        beforeRemove: (hook) => {
            removalHooks.add(hook);
            return () => removalHooks.delete(hook);
        },

        /** Deletes expired events and files that no event names, in batches between other changes. */
        purge: async () => {
            while (await serially(eraseSomeExpired));
            for (const hour of await files.list(MEDIA))
                await serially(removeOrphans, hour);
        },

        /**
         * Calls `listener({ type, event })` after each change, where `type` is "added",
         * "updated", "removed" or "expired". Returns the way to stop.
         */
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };
};
