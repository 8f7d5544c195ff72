/** What only the phones say about the server, commands and events. */
import { describeNotice } from "home-camera-server/wording";

const GOALS = {
    arm: "Away mode did not start.",
    disarm: "Away mode did not stop.",
    requestVideo: "The video was not sent."
};

const COMMAND_NAMES = { arm: "Arm", disarm: "Disarm", requestVideo: "Video request" };

/** The `{ title, body }` for a command that is waiting for the sub phone. */
export const describePending = ({ type }) => ({
    title: `${COMMAND_NAMES[type]} command is pending`,
    body: "The sub phone has not answered yet. The command fails after 10 minutes."
});

/** The `{ title, body }` for a command whose answer was lost. */
export const describeUnconfirmed = ({ type }) => ({
    title: `${COMMAND_NAMES[type]} command is not confirmed`,
    body: "It may or may not have reached the server. This phone keeps asking."
});

/** The `{ title, body }` for such a command, once it is known whether it `hasArrived`. */
export const describeArrival = ({ type }, hasArrived) =>
    hasArrived
        ? {
              title: `${COMMAND_NAMES[type]} command was sent`,
              body: "It did reach the server."
          }
        : { title: `${COMMAND_NAMES[type]} command was not sent`, body: GOALS[type] };

/** The `{ title, body }` for an unpairing whose answer was lost, once the result is known. */
export const describeUnpairing = (isStillPaired) =>
    isStillPaired
        ? {
              title: "The phones are still paired",
              body: "Unpair did not reach the server. Try again."
          }
        : { title: "The phones are unpaired", body: "Unpair did reach the server." };

/** The `{ title, body }` for a failed command. */
export const describeFailure = ({ type, failure, detail }) =>
    failure === "expired"
        ? { title: "Sub phone didn't respond", body: GOALS[type] }
        : { title: `${COMMAND_NAMES[type]} failed`, body: detail ?? GOALS[type] };

/** The `{ title, body }` for one or more new events. */
export const describeDetections = (events) => ({
    title:
        events.length === 1
            ? describeNotice({ ...events[0], type: "detection" }).title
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
