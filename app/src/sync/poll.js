import { saveState } from "@/state";

import { api } from "./client/api";
import { actsAs, changeConnection, currentConnection } from "./client/connection";
import { credentialsFor } from "./client/credentials";
import { setPartner } from "./client/session";
import { takeSettings } from "./client/settings";
import { applyOnMain } from "./main/applyPoll";
import { makeUpForRestore } from "./serverRestore";
import { applyOnSub } from "./sub/applyPoll";

/** Asks the server what has changed, and applies it. */
export const poll = async () => {
    const { address, cursor, run } = currentConnection();
    const { deviceId } = await credentialsFor(address);
    const { data } = await api.get("/state", {
        params: { cursor, run: run ?? undefined }
    });

    // The id differs if this phone joined a pairing and never received the answer.
    changeConnection({ id: data.accountId });
    setPartner(data.devices.find(({ id }) => id !== deviceId)?.id ?? null);
    if (data.wasRestored) await makeUpForRestore(data);
    takeSettings(data.settings);
    if (actsAs("main")) await applyOnMain(data);
    if (actsAs("sub")) await applyOnSub(data);

    // What the changes caused is stored before the cursor moves past them.
    const isSaved = await saveState();
    if (!isSaved || currentConnection().id !== data.accountId) return;
    changeConnection({ cursor: data.cursor, run: data.run });
    if (data.more) await poll();
};
