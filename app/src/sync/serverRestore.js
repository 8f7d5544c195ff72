import { store } from "@/state";
import { SHARED_SETTINGS } from "@/state/connectionSlice";

import { actsAs, changeConnection } from "./client/connection";
import { repeatDeletes } from "./client/deletes";
import { stopUploads } from "./sub/uploads";

/** Gives a server that was restored from a backup, in this `run`, what this phone had told it. */
export const makeUpForRestore = async (run) => {
    const { settings } = store.getState();
    const unsentSettings = Object.fromEntries(
        SHARED_SETTINGS.map((name) => [name, settings[name]])
    );
    changeConnection({ restoredRun: run, unsentSettings });
    if (actsAs("main")) await repeatDeletes();
    else stopUploads();
};
