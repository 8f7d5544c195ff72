import { randomUUID } from "node:crypto";

import {
    eventBody,
    eventsQuery,
    filterQuery,
    idParams,
    summaryQuery
} from "../schemas.js";

/** Storing, listing and deleting events. */
export const eventController = (context) => {
    const { accounts, devices, commands, events, eventLists, monitor, notices } = context;

    const tellOf = (sub, event, isFirst) => {
        const { id, label, trigger } = event;
        const detectedAt = Date.parse(event.detectedAt);
        if (!accounts.isNews(sub.accountId, detectedAt)) return;
        if (label === "person") {
            notices.raise(sub.accountId, {
                id: `person ${id}`,
                type: "person",
                eventId: id,
                at: detectedAt
            });
        } else if (isFirst) {
            notices.alertOfDetection(
                sub.accountId,
                { id, trigger, detectedAt },
                monitor.awaySince(sub)
            );
        }
    };

    const fetchClipIfWanted = (accountId, { id, label, clipStatus, videoRequest }) => {
        const mayHaveClip = ["pending", "kept"].includes(clipStatus);
        if (
            label === "person" &&
            mayHaveClip &&
            !videoRequest &&
            accounts.settings(accountId).fetchPeopleClips
        ) {
            commands.add(accountId, {
                id: randomUUID(),
                type: "requestVideo",
                eventId: id,
                changedBy: "remote"
            });
        }
    };

    return {
        save: ({ device, body }) => {
            const { accountId } = device;
            const posted = eventBody.parse(body);
            accounts.requireSending(accountId);
            const { isFirst } = events.save(device, posted);
            const event = events.find(accountId, posted.id);
            if (!posted.isRepeat) tellOf(device, event, isFirst);
            fetchClipIfWanted(accountId, event);
            return { event: events.find(accountId, posted.id) };
        },

        list: ({ device, query }) =>
            eventLists.page(device.accountId, eventsQuery.parse(query)),

        summarise: ({ device, query }) =>
            eventLists.summary(device.accountId, summaryQuery.parse(query).since),

        neighbours: ({ device: { accountId }, params, query }) => {
            const event = events.require(accountId, idParams.parse(params).id);
            return eventLists.neighbours(accountId, event, filterQuery.parse(query).only);
        },

        read: ({ device, params }) => ({
            event: events.require(device.accountId, idParams.parse(params).id)
        }),

        /** While there is a main phone, a delete by the sub phone removes nothing and is told. */
        remove: ({ device: { accountId, role }, params }) => {
            const { id } = idParams.parse(params);
            if (role === "sub" && devices.withRole(accountId, "main")) {
                notices.raise(accountId, {
                    id: `deleted ${id}`,
                    type: "deleted",
                    eventId: id
                });
            } else if (role === "main" || events.find(accountId, id)) {
                // A lone sub phone leaves no tombstone for other events, which pairing again would carry over.
                events.remove(accountId, id);
            }
        }
    };
};
