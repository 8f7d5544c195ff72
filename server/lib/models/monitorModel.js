import { randomUUID } from "node:crypto";

import { OFFLINE_AFTER_MS } from "../contract.js";
import { clockSkew, toIso } from "../time.js";

/**
 * A sub phone's `monitor` column: its last `report`, the mode last `logged`, and whether
 * the report's change of mode has yet to be logged.
 */
const monitorOf = (sub) => {
    if (sub.monitor) return JSON.parse(sub.monitor);
    const idle = { state: "idle", changedAt: sub.lastSeenAt, changedBy: null };
    const sensors = { motion: "off", sound: "off" };
    return { report: { ...idle, sensors }, logged: idle, unlogged: false };
};

/** The state to show. It is "armed" only while something is really watching. */
const judge = (sub, { state, sensors }, now) => {
    const paused = (reason) => ({ state: "paused", reason });
    if (now - sub.lastSeenAt > OFFLINE_AFTER_MS)
        return { state: "offline", reason: null };
    if (state === "idle") return { state, reason: null };
    if (state === "paused" || !sub.appForeground) return paused("background");

    const statuses = Object.values(sensors);
    if (statuses.includes("on")) return { state, reason: null };
    return paused(statuses.includes("starting") ? "starting" : "noSensor");
};

/** The MonitorState of an account's sub phone, and its history. */
export const monitorModel = ({ db, now }, { devices, changes }) => {
    const save = (sub, monitor) =>
        db.run(
            "UPDATE devices SET monitor = ? WHERE id = ?",
            JSON.stringify(monitor),
            sub.id
        );

    const causeOf = (state, sub, { report, unlogged }) => {
        if (state === "offline") {
            return { changedAt: sub.lastSeenAt + OFFLINE_AFTER_MS, changedBy: null };
        }
        return unlogged
            ? { changedAt: report.changedAt, changedBy: report.changedBy }
            : { changedAt: now(), changedBy: null };
    };

    /** Logs the shown state if it has changed, whether by a report or by time passing. */
    const settle = (accountId) => {
        const sub = devices.withRole(accountId, "sub");
        if (!sub) return;
        const monitor = monitorOf(sub);
        const { state, reason } = judge(sub, monitor.report, now());
        if (reason === "starting") return;

        const previousState = monitor.logged.state;
        if (state === previousState) {
            if (monitor.unlogged) save(sub, { ...monitor, unlogged: false });
            return;
        }
        const cause = causeOf(state, sub, monitor);
        save(sub, { ...monitor, logged: { state, ...cause }, unlogged: false });
        changes.log(accountId, "mode", randomUUID(), {
            state,
            previousState,
            reason,
            changedAt: toIso(cause.changedAt),
            changedBy: cause.changedBy
        });
    };

    return {
        settle,

        report: (sub, { state, sensors, changedAt, changedBy, sentAt }) => {
            const monitor = monitorOf(sub);
            const isNewMode = state !== monitor.report.state;
            const at = changedAt ? changedAt + clockSkew(sentAt, now()) : now();
            const cause = isNewMode && { changedAt: Math.min(at, now()), changedBy };
            save(sub, {
                ...monitor,
                report: { ...monitor.report, state, sensors, ...cause },
                unlogged: monitor.unlogged || isNewMode
            });
            // Only a phone in the foreground can arm, whatever its last heartbeat said.
            const appForeground = state === "armed" || sub.appForeground;
            devices.markSeen({ ...sub, appForeground });
            settle(sub.accountId);
        },

        current: (accountId) => {
            const sub = devices.withRole(accountId, "sub");
            if (!sub) return null;
            const monitor = monitorOf(sub);
            const { report, logged } = monitor;
            const { state, reason } = judge(sub, report, now());
            const { changedAt, changedBy } =
                state === logged.state ? logged : causeOf(state, sub, monitor);
            return {
                subDeviceId: sub.id,
                state,
                reason,
                reportedState: report.state,
                changedAt: toIso(changedAt),
                changedBy,
                sensors: report.sensors,
                appForeground: Boolean(sub.appForeground),
                lastSeenAt: toIso(sub.lastSeenAt)
            };
        }
    };
};
