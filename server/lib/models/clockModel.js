import { COMMAND_LIFETIME_MS } from "../contract.js";
import { createExpiryClock } from "../expiryClock.js";
import { CLOCK_TOLERANCE_MS, TICK_MS } from "../limits.js";

/** Keeps time-outs and expiry true when the computer's clock jumps. */
export const clockModel = ({ db, now, monotonic }) => {
    const expiryNow = createExpiryClock({ now, monotonic });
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

    return {
        expiryNow,

        /** If the clock has been set back, moves the running time-outs back with it. */
        follow: () => {
            expiryNow();
            const current = now() - monotonic();
            if (current < offset - TICK_MS)
                db.transact(() => moveTimeOuts(Math.round(current - offset)));
            offset = current;
        },

        /** What to add to a phone's times to get the server's. Network delay is not skew. */
        skew: (sentAt) => {
            const agrees = (time) => Math.abs(time - sentAt) <= CLOCK_TOLERANCE_MS;
            return sentAt === undefined || [now(), expiryNow()].some(agrees)
                ? 0
                : now() - sentAt;
        }
    };
};
