import { waitAfter } from "@/capture/backOff";
import { AWAY, SECOND } from "@/config";
import { appState, isInBackground } from "@/device/appState";
import { onStateChange } from "@/state/listeners";
import { sensorsChanged } from "@/state/sensorsSlice";

import { resumeUnasked } from "./arming";

const DELAYS = AWAY.resumeDelaysSec;

const selectDelaySec = ({ monitor }) => waitAfter(monitor.briefLaunches, DELAYS);

const selectIsDue = ({ monitor }) => monitor.state === "paused" && !monitor.staysPaused;

/** Whether the app has closed so often that it waits longer before it resumes. */
export const selectIsBackingOff = (state) => selectDelaySec(state) > DELAYS[0];

/** Counts down whenever the app is open and paused, then resumes. Returns the way to stop. */
export const resumeAutomatically = (store) => {
    const show = (fields) => store.dispatch(sensorsChanged(fields));
    let timer = null;

    const tick = () => {
        const leftSec = store.getState().sensors.resumingInSec - 1;
        show({ resumingInSec: leftSec > 0 ? leftSec : selectDelaySec(store.getState()) });
        if (leftSec <= 0)
            store
                .dispatch(resumeUnasked())
                .catch((error) => show({ resumeFault: error.message }));
    };

    const follow = () => {
        const counts = selectIsDue(store.getState()) && !isInBackground();
        if (counts === (timer !== null)) return;
        clearInterval(timer);
        timer = counts ? setInterval(tick, SECOND) : null;
        show({
            resumingInSec: counts ? selectDelaySec(store.getState()) : null,
            resumeFault: null
        });
    };

    const stops = [
        appState.subscribe(follow),
        onStateChange(selectIsDue, follow),
        () => clearInterval(timer)
    ];
    follow();
    return () => stops.forEach((stop) => stop());
};
