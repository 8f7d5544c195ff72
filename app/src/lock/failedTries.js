import { LOCK } from "@/config";
import { store } from "@/state";
import { deedNoted, selectActsAs } from "@/state/connectionSlice";

let notedAtMs = -Infinity;

/** Has the main phone told that someone failed to pass the sub phone's lock. */
export const noteFailedTry = () => {
    if (
        !selectActsAs(store.getState(), "sub") ||
        performance.now() - notedAtMs < LOCK.noticeEveryMs
    )
        return;
    notedAtMs = performance.now();
    store.dispatch(deedNoted("unlockFailed"));
};
