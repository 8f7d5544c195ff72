import { createBootClock } from "../bootClock.js";
import { COMMAND_LIFETIME_MS } from "../contract.js";
import { createExpiryClock, isSameTime } from "../expiryClock.js";
import { TICK_MS } from "../limits.js";

/** Keeps times, time-outs and expiry true when the computer's clock is wrong or jumps. */
export const clockModel = (system) => {
    const { db, monotonic } = system;
    const { now, check } = createBootClock(system);
    // It goes by the system's clock, so that no phone's time can erase anything.
    const expiryNow = createExpiryClock(system);
    // A clock that starts behind the last thing stored was set back while the server was off.
    const { latest } = db.get(
        `SELECT max(at) AS latest FROM (
            SELECT lastSeenAt AS at FROM devices
            UNION ALL SELECT expiresAt - :lifetimeMs FROM commands WHERE status = 'pending')`,
        { lifetimeMs: COMMAND_LIFETIME_MS }
    );
    let offset = Math.max(now(), latest) - monotonic();

    const moveTimeOuts = (byMs) => {
        db.run("UPDATE devices SET lastSeenAt = lastSeenAt + ?", byMs);
        db.run(
            "UPDATE commands SET expiresAt = expiresAt + ? WHERE status = 'pending'",
            byMs
        );
        db.run("UPDATE pairingCodes SET expiresAt = expiresAt + ?", byMs);
        db.run(
            "UPDATE accounts SET mainOffAt = mainOffAt + ?, subOffAt = subOffAt + ?",
            byMs,
            byMs
        );
    };

    /** Hears `sentAt`, a sub phone's time. It counts if its clock agreed at its last report. */
    const hear = (sub, sentAt) => {
        if (sentAt === undefined || !JSON.parse(sub.monitor)?.clockAgreed) return;
        const gainedMs = check(sentAt);
        // Or a phone that has just been heard would look as if it had been silent that long.
        if (gainedMs > 0)
            db.run(
                "UPDATE devices SET lastSeenAt = lastSeenAt + ? WHERE id = ?",
                gainedMs,
                sub.id
            );
    };

    return {
        now,
        expiryNow,
        hear,

        /** If the clock has been set back, moves the running time-outs back with it. */
        follow: () => {
            expiryNow();
            const current = now() - monotonic();
            if (current < offset - TICK_MS)
                db.transact(() => moveTimeOuts(Math.round(current - offset)));
            offset = current;
        },

        /** What to add to a sub phone's times to get the server's. */
        skew: (sub, sentAt) => {
            hear(sub, sentAt);
            const agrees = (time) => isSameTime(time, sentAt);
            return sentAt === undefined || [now(), expiryNow()].some(agrees)
                ? 0
                : now() - sentAt;
        }
    };
};
