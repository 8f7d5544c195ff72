import { archive } from "@/events/archive";
import { deleteOnServer } from "@/sync/client/deletes";

const deletedOnServer = new Set();

/** Removes from the sub phone an event that the server says was deleted. */
export const deleteHere = async (id) => {
    deletedOnServer.add(id);
    await archive.remove(id).finally(() => deletedOnServer.delete(id));
};

/**
 * Passes on to the server each delete made on this phone. It is queued before the event is
 * erased, so that a kill between the two loses no delete. Returns the way to stop.
 */
export const forwardDeletes = () =>
    archive.beforeRemove(async (event) => {
        if (event.offered && !deletedOnServer.has(event.id)) await deleteOnServer(event);
    });
