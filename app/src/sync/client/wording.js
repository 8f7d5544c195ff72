/** What the phones say about the server, the sub phone's state, commands and events. */
import { TRIGGERS } from "@/utils/eventText";

const CAUSES = {
    manual: "By hand, on the sub phone.",
    geofence: "By auto switching.",
    siri: "By Siri or a shortcut.",
    remote: "From the main phone."
};

const GOALS = {
    arm: "Away mode did not start.",
    disarm: "Away mode did not stop.",
    requestVideo: "The video was not sent."
};

const COMMAND_NAMES = { arm: "Arm", disarm: "Disarm", requestVideo: "Video request" };

/** Why a paused sub phone is not watching. */
export const PAUSE_REASONS = {
    background: "The app left the sub phone's screen, so nothing is being watched.",
    noSensor: "Neither the camera nor the microphone can detect anything now.",
    starting: "The camera and microphone are starting."
};

/** The `{ title, body }` for a change of mode. */
export const describeMode = ({ state, previousState, reason, changedBy }) => {
    if (state === "offline") {
        return previousState === "armed"
            ? {
                  title: "The armed sub phone went offline",
                  body: "It may have lost power or its connection."
              }
            : { title: "The sub phone went offline", body: "It was not watching." };
    }
    if (state === "paused") {
        return {
            title: "Away mode paused at the sub phone",
            body: PAUSE_REASONS[reason]
        };
    }
    if (previousState === "offline" && !changedBy) {
        const body = `Away mode is ${state === "armed" ? "on" : "off"}.`;
        return { title: "The sub phone is back online", body };
    }
    const verb = state === "armed" ? "started" : "stopped";
    return { title: `Away mode ${verb} at the sub phone`, body: CAUSES[changedBy] ?? "" };
};

/** The `{ title, body }` for a command that is waiting for the sub phone. */
export const describePending = ({ type }) => ({
    title: `${COMMAND_NAMES[type]} command is pending`,
    body: "The sub phone has not answered yet. The command fails after 10 minutes."
});

/** The `{ title, body }` for a failed command. */
export const describeFailure = ({ type, failure, detail }) =>
    failure === "expired"
        ? { title: "Sub phone didn't respond", body: GOALS[type] }
        : { title: `${COMMAND_NAMES[type]} failed`, body: detail ?? GOALS[type] };

/** The `{ title, body }` for one or more new events. */
export const describeDetections = (events) => ({
    title:
        events.length === 1
            ? `${TRIGGERS[events[0].trigger]} detected at home`
            : `${events.length} new detections at home`,
    body: "Open it to see the photos."
});

/** The `{ title, body }` for what keeps this phone from using its server, or null. */
export const describeTrouble = ({ connection, profile, settings }) => {
    if (connection.prompt) {
        const loss =
            profile.role === "sub"
                ? "Events stay on this phone only."
                : "This phone cannot reach the sub phone.";
        return { title: "Sign in again", body: `${connection.prompt} ${loss}` };
    }
    if (!connection.quotaFull || !settings.syncToMain) return null;
    return {
        title: "Local only",
        body: "The server's storage is full, so events stay on this phone until there is room."
    };
};
