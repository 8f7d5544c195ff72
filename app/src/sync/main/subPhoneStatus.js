import { PAUSE_REASONS, describeSubPhoneTrouble } from "home-camera-server/wording";

import { describeDetecting } from "@/away/sensorWording";
import { DAY, SYNC } from "@/config";
import { isCutOff } from "@/state/connectionSlice";
import {
    describeFailure,
    describePending,
    describeUnconfirmed
} from "@/sync/client/wording";

const NAMES = { idle: "Idle", armed: "Armed", paused: "Paused", offline: "Offline" };
const GOALS = { arm: "armed", disarm: "idle" };

const describeState = ({ state, reason, sensors, troubles: codes = [] }) => {
    const title = reason === "starting" ? "Starting…" : NAMES[state];
    const troubles = state === "offline" ? [] : codes.map(describeSubPhoneTrouble);
    if (state === "armed") {
        return {
            title,
            body: `Monitoring ${describeDetecting(sensors)}.`,
            troubles,
            tone: troubles.length > 0 ? "warning" : "monitoring"
        };
    }
    if (state === "idle")
        return { title, body: "Away mode is off.", troubles, tone: "text" };
    const body = PAUSE_REASONS[reason] ?? "It may have lost power or its connection.";
    return { title, body, troubles, tone: "warning" };
};

/** Whether the sub phone's `known` state may be shown as its present one. */
export const isFresh = (known, connection, now) =>
    Boolean(known) &&
    !isCutOff(connection) &&
    Math.abs(now - known.receivedAt) < SYNC.stateFreshMs;

/** The sub phone's `{ title, body, troubles, tone }`. An old answer is never shown as the state. */
export const describeSubPhone = (known, connection, now) => {
    if (isFresh(known, connection, now)) return describeState(known);
    return {
        title: isCutOff(connection) ? "Unknown" : "Checking…",
        body: known ? `It was ${known.state} at the last check.` : "No news of it yet.",
        troubles: [],
        tone: "muted"
    };
};

/** Whether the sub phone, by its `state` or its changes of `modes`, has since done what a command asked. */
export const isGoalReached = ({ type, issuedAt }, state, modes) =>
    state?.state === GOALS[type] ||
    modes.some((mode) => mode.state === GOALS[type] && mode.changedAt > issuedAt);

/** The `{ title, body, tone }` for the connection's last arm or disarm, or null if it no longer matters. */
export const describeCommand = ({ command, unconfirmedCommand }, now) => {
    if (unconfirmedCommand)
        return { ...describeUnconfirmed(unconfirmedCommand), tone: "warning" };
    if (!command || now - Date.parse(command.issuedAt) > DAY) return null;
    if (command.status === "pending")
        return { ...describePending(command), tone: "warning" };
    if (command.status === "done" || command.failure === "superseded") return null;
    return { ...describeFailure(command), tone: "danger" };
};
