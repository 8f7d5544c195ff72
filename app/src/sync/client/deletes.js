import { api } from "./api";
import { currentConnection } from "./connection";
import { showSyncError } from "./errors";
import { createJobQueue } from "./jobQueue";

/** Deletes that the server has yet to hear of. They go out whether or not sending is on. */
export const deletes = createJobQueue({
    name: "deletes",
    isOpen: () => currentConnection().id !== null,
    work: ({ id }, signal) => api.delete(`/events/${id}`, { signal })
});

/** Resolves once the delete is stored. The server hears of it as soon as it can. */
export const deleteOnServer = async (event) => {
    await deletes.add(event);
    deletes.drain().catch(showSyncError);
};
