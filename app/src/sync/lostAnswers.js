import { store } from "@/state";
import { commandSeen, selectPaired } from "@/state/connectionSlice";
import { presenceSettled } from "@/state/presenceSlice";

import { api } from "./client/api";
import { changeConnection, currentConnection } from "./client/connection";
import { notifier } from "./client/notifier";
import { describeArrival, describeUnpairing } from "./client/wording";

const tell = ({ title, body }) => notifier.notify(title, body);

// It is never sent again: the owner may no longer want it by the time the server is back.
const settleCommand = async (unconfirmed) => {
    const { commands } = (await api.get("/commands")).data;
    if (currentConnection().unconfirmedCommand?.id !== unconfirmed.id) return;
    const command = commands.find(({ id }) => id === unconfirmed.id);
    if (command) {
        store.dispatch(commandSeen(command));
        // It replaces any older one that the geofence failed to send.
        if (store.getState().presence.last?.at <= unconfirmed.at)
            store.dispatch(presenceSettled());
    }
    changeConnection({ unconfirmedCommand: null });
    await tell(describeArrival(unconfirmed, Boolean(command)));
};

/**
 * Tells the owner what became of the requests whose answer was lost. Call it after a poll, with the
 * connection as it was before: a poll that began earlier than a request cannot know its result.
 */
export const settleLostAnswers = async ({ unconfirmedCommand, isUnpairUnconfirmed }) => {
    if (unconfirmedCommand) await settleCommand(unconfirmedCommand);
    if (!isUnpairUnconfirmed || !currentConnection().isUnpairUnconfirmed) return;
    changeConnection({ isUnpairUnconfirmed: false });
    await tell(describeUnpairing(selectPaired(store.getState())));
};
