import { ApiError } from "../errors.js";
import {
    eventBody,
    eventsQuery,
    filterQuery,
    idParams,
    summaryQuery
} from "../schemas.js";

/** Storing, listing and deleting events. */
export const eventController = ({ accounts, events, eventLists }) => ({
    save: ({ device, body }) => {
        const posted = eventBody.parse(body);
        // The main phone may have turned it off since the sub phone last polled.
        if (accounts.settings(device.accountId).syncToMain === false) {
            throw new ApiError("sendingOff", "Sending records is turned off.");
        }
        events.save(device, posted);
        return { event: events.find(device.accountId, posted.id) };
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

    remove: ({ device, params }) => {
        events.remove(device.accountId, idParams.parse(params).id);
    }
});
