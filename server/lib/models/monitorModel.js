import { OFFLINE_AFTER_MS } from "../contract.js";
import { toIso } from "../time.js";
import { trackTroubles } from "./troubleTracker.js";

/**
 * A sub phone's `monitor` column: its last `report`, the mode last `logged`, and whether
 * the report's change of mode has yet to be logged. `troubles` are those of troubleTracker.js.
 * `phoneChangedAt` is the report's time by the phone's own clock, and `clockAgreed` says whether
 * that clock matched ours.
 */
const monitorOf = (sub) => {
    if (sub.monitor) return JSON.parse(sub.monitor);
    const idle = { state: "idle", changedAt: sub.lastSeenAt, changedBy: null };
    const sensors = { motion: "off", sound: "off" };
    return { report: { ...idle, sensors }, logged: idle, unlogged: false };
};

/** The state to show. It is "armed" only while something is really watching. */
const judge = (sub, { state, sensors, isStoring }, now) => {
    const paused = (reason) => ({ state: "paused", reason });
    if (now - sub.lastSeenAt > OFFLINE_AFTER_MS)
        return { state: "offline", reason: null };
    if (state === "idle") return { state, reason: null };
    if (state === "paused" || !sub.appForeground) return paused("background");

    if (isStoring === false) return paused("noStorage");

    const statuses = Object.values(sensors);
    if (statuses.includes("on")) return { state, reason: null };
    return paused(statuses.includes("starting") ? "starting" : "noSensor");
};

/** The MonitorState of an account's sub phone, and its history. */
export const monitorModel = ({ db, now }, { clock, devices, notices }) => {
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

    const logMode = (sub, monitor, { state, reason }, cause) => {
        notices.raiseMode(sub.accountId, {
            state,
            previousState: monitor.logged.state,
            reason,
            ...cause
        });
        return { ...monitor, logged: { state, ...cause }, unlogged: false };
    };

    const settleMode = (sub, monitor) => {
        const shown = judge(sub, monitor.report, now());
        if (shown.reason === "starting") return monitor;
        if (shown.state === monitor.logged.state) return { ...monitor, unlogged: false };
        return logMode(sub, monitor, shown, causeOf(shown.state, sub, monitor));
    };

    const settleTroubles = (sub, monitor) => {
        const tracked = trackTroubles(monitor.troubles ?? {}, monitor.report, now());
        tracked.notices.forEach((notice) => notices.raise(sub.accountId, notice));
        return { ...monitor, troubles: tracked.troubles };
    };

    /** Tells of whatever has changed, whether by a report or by time passing. */
    const settle = (accountId) => {
        const sub = devices.withRole(accountId, "sub");
        if (!sub) return;
        const monitor = settleTroubles(sub, settleMode(sub, monitorOf(sub)));
        if (JSON.stringify(monitor) !== sub.monitor) save(sub, monitor);
    };

    /** Logs a change of mode that was over before the phone could report it. */
    const logMissed = (sub, monitor, { state, ...cause }) => {
        const reported = { ...monitor, report: { ...monitor.report, state, ...cause } };
        const reason = state === "paused" ? "background" : null;
        return state === monitor.logged.state
            ? reported
            : logMode(sub, reported, { state, reason }, cause);
    };

    return {
        settle,

        report: (
            sub,
            { state, sensors, isStoring, troubles, changedAt, changedBy, earlier, sentAt }
        ) => {
            const skew = clock.skew(sub, sentAt);
            const onOurClock = (at) => Math.min(now(), at + skew);
            const before = monitorOf(sub);
            // A report whose answer was lost comes again, with the changes that it held.
            const heardCount =
                1 +
                [...earlier, { changedAt }].findIndex(
                    (each) => each.changedAt === before.phoneChangedAt
                );
            const monitor = earlier.slice(heardCount).reduce(
                (soFar, mode) =>
                    logMissed(sub, soFar, {
                        ...mode,
                        changedAt: onOurClock(mode.changedAt)
                    }),
                before
            );

            const isNewMode = state !== monitor.report.state;
            const cause = isNewMode && {
                changedAt: changedAt ? onOurClock(changedAt) : now(),
                changedBy
            };
            save(sub, {
                ...monitor,
                report: {
                    ...monitor.report,
                    state,
                    sensors,
                    isStoring,
                    troubles,
                    ...cause
                },
                unlogged: monitor.unlogged || isNewMode,
                phoneChangedAt: changedAt,
                clockAgreed: sentAt !== undefined && skew === 0,
                awaySince:
                    isNewMode && monitor.report.state === "idle"
                        ? cause.changedAt
                        : monitor.awaySince
            });
            // Only a phone in the foreground can arm, whatever its last heartbeat said.
            const appForeground = state === "armed" || sub.appForeground;
            devices.markSeen({ ...sub, appForeground });
            settle(sub.accountId);
        },

        /** When the sub phone was last armed from idle. */
        awaySince: (sub) => monitorOf(sub).awaySince ?? 0,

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
                isStoring: report.isStoring ?? true,
                troubles: report.troubles ?? [],
                appForeground: Boolean(sub.appForeground),
                lastSeenAt: toIso(sub.lastSeenAt)
            };
        }
    };
};
