import { randomUUID } from "node:crypto";

import { CODE_LENGTH } from "../contract.js";
import { ApiError } from "../errors.js";
import { CLOCK_TOLERANCE_MS } from "../expiryClock.js";
import { PAIRING_CODE_LIFETIME_MS } from "../limits.js";
import { hashCode, makeCode } from "../secrets.js";
import { toIso } from "../time.js";

const OFF_COLUMNS = { main: ["mainOffAt", "subOffAt"], sub: ["subOffAt", "mainOffAt"] };

// A password stands before the host's "@", and a key in the query.
const mayHoldSecret = (url) =>
    /^([^/]*\/\/)?[^/]*@|\?.*(key|token|secret|pass|auth)/i.test(url ?? "");

/** Accounts, with their shared settings and their one pairing code. */
export const accountModel = ({ db, now }) => {
    const settings = (id) =>
        JSON.parse(db.get("SELECT settings FROM accounts WHERE id = ?", id).settings);

    return {
        create: () => {
            const id = randomUUID();
            db.run("INSERT INTO accounts (id) VALUES (?)", id);
            return id;
        },

        /** Everything that the account holds goes with it. */
        remove: (id) => db.run("DELETE FROM accounts WHERE id = ?", id),

        settings,

        mergeSettings: (id, fields) => {
            const before = settings(id);
            const merged = { ...before, ...fields };
            if (mayHoldSecret(merged.feedUrl)) delete merged.feedUrl;
            if (merged.syncToMain && !before.syncToMain)
                db.run("UPDATE accounts SET sendingSince = ? WHERE id = ?", now(), id);
            const sql = "UPDATE accounts SET settings = ? WHERE id = ?";
            db.run(sql, JSON.stringify(merged), id);
            return merged;
        },

        /**
         * Notes that a phone turned sending on or off `agoMs` ago, and returns whether that stands.
         * An "off" always does, and an "on" unless the other phone's "off" is newer.
         */
        chooseSending: ({ accountId, role }, isOn, agoMs) => {
            const at = now() - agoMs;
            const [own, other] = OFF_COLUMNS[role];
            if (isOn) {
                const sql = `SELECT 1 FROM accounts WHERE id = ? AND ${other} > ?`;
                return !db.get(sql, accountId, at);
            }
            db.run(`UPDATE accounts SET ${own} = ? WHERE id = ?`, at, accountId);
            return true;
        },

        /** The main phone may have turned sending off since the sub phone last polled. */
        requireSending: (id) => {
            if (settings(id).syncToMain === false)
                throw new ApiError("sendingOff", "Sending records is turned off.");
        },

        ids: () => db.all("SELECT id FROM accounts").map(({ id }) => id),

        /** Whether an event is news, rather than one that was stored before sending was turned on. */
        isNews: (id, detectedAt) =>
            detectedAt + CLOCK_TOLERANCE_MS >=
            db.get("SELECT sendingSince FROM accounts WHERE id = ?", id).sendingSince,

        issueCode: (id) => {
            const code = makeCode(CODE_LENGTH.pairing);
            const expiresAt = now() + PAIRING_CODE_LIFETIME_MS;
            const sql = "REPLACE INTO pairingCodes VALUES (?, ?, ?, NULL)";
            db.run(sql, id, hashCode(code), expiresAt);
            return { code, expiresAt: toIso(expiresAt) };
        },

        findCode: (typed) =>
            db.get(
                "SELECT * FROM pairingCodes WHERE hash = ? AND expiresAt > ?",
                hashCode(typed),
                now()
            ),

        useCode: (id, deviceId) =>
            db.run(
                "UPDATE pairingCodes SET usedBy = ? WHERE accountId = ?",
                deviceId,
                id
            ),

        revokeCode: (id) => db.run("DELETE FROM pairingCodes WHERE accountId = ?", id),

        purge: (at) => db.deleteSome("pairingCodes", "expiresAt", at)
    };
};
