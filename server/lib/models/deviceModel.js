import { randomBytes } from "node:crypto";

import { TOKENS } from "../limits.js";
import { hashSecret } from "../secrets.js";
import { toIso } from "../time.js";

const toProfile = ({ id, role, name, lastSeenAt, appForeground }) => ({
    id,
    role,
    name,
    lastSeenAt: toIso(lastSeenAt),
    appForeground: Boolean(appForeground)
});

/** Phones and their tokens. An unpaired phone keeps its row, with no account. */
export const deviceModel = ({ db, now }) => {
    const inAccount = (accountId) =>
        db.all("SELECT * FROM devices WHERE accountId = ? ORDER BY role", accountId);

    return {
        inAccount,

        profiles: (accountId) => inAccount(accountId).map(toProfile),

        find: (id) => db.get("SELECT * FROM devices WHERE id = ?", id),

        findByToken: (token) =>
            db.get(
                `SELECT devices.* FROM tokens JOIN devices ON id = deviceId
                 WHERE hash = ? AND expiresAt > ?`,
                hashSecret(token),
                now()
            ),

        withRole: (accountId, role) =>
            inAccount(accountId).find((device) => device.role === role),

        /** Puts a new or known phone into an account. */
        admit: (accountId, { deviceId, secret, role, name }) =>
            db.run(
                `INSERT INTO devices
                 VALUES (:deviceId, :accountId, :secretHash, :role, :name, :now, 1, NULL)
                 ON CONFLICT (id) DO UPDATE SET
                    accountId = :accountId, role = :role, name = :name,
                    monitor = iif(role = :role, monitor, NULL),
                    lastSeenAt = iif(accountId IS NULL, :now, lastSeenAt)`,
                {
                    deviceId,
                    accountId,
                    secretHash: hashSecret(secret),
                    role,
                    name,
                    now: now()
                }
            ),

        markSeen: ({ id, role, name, appForeground }) =>
            db.run(
                `UPDATE devices SET
                    role = :role, name = :name, appForeground = :appForeground,
                    lastSeenAt = :now, monitor = iif(role = :role, monitor, NULL)
                 WHERE id = :id`,
                { id, role, name, appForeground: Number(appForeground), now: now() }
            ),

        unpair: (id) => {
            db.run("DELETE FROM tokens WHERE deviceId = ?", id);
            db.run(
                "UPDATE devices SET accountId = NULL, monitor = NULL WHERE id = ?",
                id
            );
        },

        /** A few stay valid together, since the geofence task signs in beside the app. */
        issueToken: (deviceId) => {
            const token = randomBytes(32).toString("base64url");
            const sql = "INSERT INTO tokens VALUES (?, ?, ?)";
            db.run(sql, hashSecret(token), deviceId, now() + TOKENS.lifetimeMs);
            db.run(
                `DELETE FROM tokens WHERE rowid IN (
                    SELECT rowid FROM tokens WHERE deviceId = ?
                    ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
                deviceId,
                TOKENS.perDevice
            );
            return token;
        },

        purge: (at) => db.deleteSome("tokens", "expiresAt", at)
    };
};
