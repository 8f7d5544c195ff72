import { eventBody, eventsQuery, idParams } from "../schemas.js";

/** Storing, listing and deleting events. */
export const eventController = ({ events }) => ({
    save: ({ device, body }) => {
        const posted = eventBody.parse(body);
        events.save(device, posted);
        return { event: events.find(device.accountId, posted.id) };
    },

    list: ({ device, query }) => events.page(device.accountId, eventsQuery.parse(query)),

    read: ({ device, params }) => ({
        event: events.require(device.accountId, idParams.parse(params).id)
    }),

    remove: ({ device, params }) => {
        events.remove(device.accountId, idParams.parse(params).id);
    }
});
