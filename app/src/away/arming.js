import { SECOND } from "@/config";
import { isInBackground } from "@/device/appState";
import { camera } from "@/device/camera";
import { microphone } from "@/device/microphone";
import {
    armed,
    disarmed,
    heldPaused,
    leavingChanged,
    paused,
    resumed
} from "@/state/monitorSlice";
import { sensorsChanged } from "@/state/sensorsSlice";

// Someone is at this phone, and can read why it does not arm.
const ASKED_HERE = ["manual", "siri"];

let countdown = null;
// Numbers each arm and disarm, so that one still waiting for a permission yields to a later one.
let requests = 0;

/** Asks for both sensors, one question at a time. Resolves to whether either may be used. */
export const maySense = async ({ ask }) => {
    const answers = [
        await camera.permission({ ask }),
        await microphone.permission({ ask })
    ];
    return answers.some((answer) => answer !== "denied");
};

const requireSensing = async (options) => {
    if (!(await maySense(options))) {
        const message =
            "Away mode needs the camera or the microphone, and both are denied.";
        throw Object.assign(new Error(message), { denied: true });
    }
    if (isInBackground()) throw new Error("Away mode starts only while the app is open.");
};

const endCountdown = (dispatch) => {
    clearInterval(countdown);
    countdown = null;
    dispatch(leavingChanged(false));
    dispatch(sensorsChanged({ leavingInSec: null }));
};

const takeEffect = (dispatch, changedBy) => {
    dispatch(armed(changedBy));
    endCountdown(dispatch);
};

const countDown = (dispatch, seconds) => {
    let leavingInSec = seconds;
    dispatch(leavingChanged(true));
    dispatch(sensorsChanged({ leavingInSec }));
    countdown = setInterval(() => {
        if (--leavingInSec > 0) dispatch(sensorsChanged({ leavingInSec }));
        else takeEffect(dispatch, "manual");
    }, SECOND);
};

/**
 * Arms this phone, or resumes it. A manual arm from idle first counts down "Time to leave".
 * Rejects, with the reason, if the phone cannot watch.
 */
export const arm = (changedBy) => async (dispatch, getState) => {
    const request = ++requests;
    const isManual = changedBy === "manual";
    // Nobody may be there to answer a question, unless the owner has just tapped.
    await requireSensing({ ask: isManual }).catch((error) => {
        if (!error.denied || !ASKED_HERE.includes(changedBy)) throw error;
        dispatch(sensorsChanged({ armRefusal: error.message }));
        throw Object.assign(error, { isShown: true });
    });
    dispatch(sensorsChanged({ armRefusal: null }));

    const { monitor, settings } = getState();
    if (request !== requests || monitor.state === "armed") return;
    if (!isManual || monitor.state === "paused" || settings.leaveDelaySec === 0) {
        takeEffect(dispatch, changedBy);
    } else if (countdown === null) {
        countDown(dispatch, settings.leaveDelaySec);
    }
};

/** Resumes a paused phone that nobody has asked to. Rejects, with the reason, if it cannot watch. */
export const resumeUnasked = () => async (dispatch, getState) => {
    await requireSensing({ ask: false });
    const { state, staysPaused } = getState().monitor;
    if (state === "paused" && !staysPaused) dispatch(resumed());
    dispatch(sensorsChanged({ armRefusal: null }));
};

/** Disarms this phone, or cancels the countdown. */
export const disarm = (changedBy) => (dispatch, getState) => {
    requests++;
    if (getState().monitor.state !== "idle") dispatch(disarmed(changedBy));
    endCountdown(dispatch);
};

/** Pauses an armed phone. One that was counting down is paused too, so that it offers Resume. */
export const pause = () => (dispatch, getState) => {
    if (countdown !== null) takeEffect(dispatch, "manual");
    if (getState().monitor.state === "armed") dispatch(paused());
};

/** Keeps the phone paused until someone resumes it, even if it resumed while the lock was asking. */
export const holdPaused = () => (dispatch, getState) => {
    dispatch(pause());
    if (getState().monitor.state === "paused") dispatch(heldPaused());
};
