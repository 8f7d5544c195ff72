import { JOURNAL_BATCH } from "home-camera-server/contract";

import { store } from "@/state";
import { journalSent } from "@/state/connectionSlice";
import { api } from "@/sync/client/api";
import { coalesce } from "@/sync/client/coalesce";
import { actsAs, currentConnection } from "@/sync/client/connection";

/** Tells the server what waits in the sub phone's journal. */
export const sendJournal = coalesce(async () => {
    while (actsAs("sub") && currentConnection().journal.length > 0) {
        const entries = currentConnection().journal.slice(0, JOURNAL_BATCH);
        await api.post("/journal", { entries, sentAt: new Date().toISOString() });
        store.dispatch(journalSent(entries.map(({ id }) => id)));
    }
});
