import { openCollection } from "@/device/database";

import { api } from "./api";
import { actsAs, currentConnection, onServerClock } from "./connection";
import { showSyncError } from "./errors";
import { createJobQueue } from "./jobQueue";

/** Deletes that the server has yet to hear of. They go out whether or not sending is on. */
export const deletes = createJobQueue({
    name: "deletes",
    isOpen: () => currentConnection().id !== null,
    work: ({ id }, signal) => api.delete(`/events/${id}`, { signal })
});

// Kept until the events would have expired, since a restored server has forgotten them.
const pastDeletes = openCollection("pastDeletes", ({ expiresAt }) => expiresAt);

const deletedIds = new Set();
let hasRecalled = false;

/** Reads the deletes of earlier launches, which `wasDeletedHere` needs. Later calls cost nothing. */
export const recallDeletes = async () => {
    if (hasRecalled) return;
    for (const id of (await deletes.jobs()).keys()) deletedIds.add(id);
    for (const { id } of await pastDeletes.range()) deletedIds.add(id);
    hasRecalled = true;
};

/** Whether this phone has deleted the event, whether or not the server has heard. */
export const wasDeletedHere = (id) => deletedIds.has(id);

/** Queues every past delete again. */
export const repeatDeletes = async () => {
    for (const event of await pastDeletes.range()) await deletes.add(event);
};

/** Forgets the deletes of events that have expired. */
export const purgePastDeletes = async () => {
    const before = new Date(onServerClock()).toISOString();
    for (const { id } of await pastDeletes.range({ before }))
        await pastDeletes.remove(id);
};

/** Resolves once the delete is stored. The server hears of it as soon as it can. */
export const deleteOnServer = async (event) => {
    const { id, detectedAt, expiresAt } = event;
    if (actsAs("main")) await pastDeletes.put({ id, detectedAt, expiresAt });
    await deletes.add(event);
    deletedIds.add(id);
    deletes.drain().catch(showSyncError);
};
