import { describeDetecting } from "@/away/sensorWording";
import { DAY, SYNC } from "@/config";
import { PAUSE_REASONS, describeFailure, describePending } from "@/sync/client/wording";

const NAMES = { idle: "Idle", armed: "Armed", paused: "Paused", offline: "Offline" };
const GOALS = { arm: "armed", disarm: "idle" };

const describeState = ({ state, reason, sensors }) => {
    const title = reason === "starting" ? "Starting…" : NAMES[state];
    if (state === "armed") {
        return {
            title,
            body: `Monitoring ${describeDetecting(sensors)}.`,
            tone: "monitoring"
        };
    }
    if (state === "idle") return { title, body: "Away mode is off.", tone: "text" };
    const body = PAUSE_REASONS[reason] ?? "It may have lost power or its connection.";
    return { title, body, tone: "warning" };
};

/** The `{ title, body, tone }` for the sub phone. An old answer is never shown as the state. */
export const describeSubPhone = (known, { offline, prompt }, now) => {
    const isCut = offline || Boolean(prompt);
    if (known && !isCut && Math.abs(now - known.receivedAt) < SYNC.stateFreshMs) {
        return describeState(known);
    }
    return {
        title: isCut ? "Unknown" : "Checking…",
        body: known ? `It was ${known.state} at the last check.` : "No news of it yet.",
        tone: "muted"
    };
};

/** The `{ title, body, tone }` for the last arm or disarm, or null if it no longer matters. */
export const describeCommand = (command, known, now) => {
    if (!command || now - Date.parse(command.issuedAt) > DAY) return null;
    if (command.status === "pending")
        return { ...describePending(command), tone: "warning" };
    const isMoot =
        command.failure === "superseded" || known?.state === GOALS[command.type];
    if (command.status === "done" || isMoot) return null;
    return { ...describeFailure(command), tone: "danger" };
};
