import { archive } from "@/state/archive";

import { api } from "./api";
import { showSyncError } from "./errors";
import { currentLink } from "./link";
import { createQueue } from "./queue";

const deletedOnServer = new Set();

/** Deletes that the server has yet to hear of. They go out whether or not sending is on. */
export const deletes = createQueue({
    name: "deletes",
    isOpen: () => currentLink().id !== null,
    work: ({ id }, signal) => api.delete(`/events/${id}`, { signal })
});

/** Resolves once the delete is stored. The server hears of it as soon as it can. */
export const deleteOnServer = async (event) => {
    if (deletedOnServer.has(event.id)) return;
    await deletes.add(event);
    deletes.drain().catch(showSyncError);
};

/** Removes from the sub phone an event that the server says was deleted. */
export const deleteHere = async (id) => {
    deletedOnServer.add(id);
    await archive.remove(id).finally(() => deletedOnServer.delete(id));
};
