import { archive } from "@/events/archive";

const deletedOnServer = new Set();

/** Removes from the sub phone an event that the server says was deleted. */
export const deleteHere = async (id) => {
    deletedOnServer.add(id);
    await archive.remove(id).finally(() => deletedOnServer.delete(id));
};

/** Whether an event is being removed on the server's word. */
export const isDeletedOnServer = ({ id }) => deletedOnServer.has(id);
