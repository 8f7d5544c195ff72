import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { v4 as uuid } from "uuid";

import { saveState } from "@/state";

import { changeConnection, currentConnection } from "./connection";
import { credentialsFor, shareCredentials } from "./credentials";
import { syncError } from "./errors";
import { greet } from "./greeting";

// The server holds the hash of the phone's secret, and no other server does.
const proofOf = (secret, challenge) => {
    const key = bytesToHex(sha256(utf8ToBytes(secret)));
    return bytesToHex(hmac(sha256, utf8ToBytes(key), utf8ToBytes(challenge)));
};

/**
 * Carries on with the same server at another address, keeping the pairing and all that waits to
 * be sent. The old address need not answer. Nothing changes unless the new one proves itself.
 */
export const moveTo = async (address) => {
    const { id, address: former } = currentConnection();
    const { deviceId, secret } = await credentialsFor(former);
    const challenge = uuid();
    const { proof } = await greet(address, { deviceId, challenge });
    if (proof !== proofOf(secret, challenge)) {
        throw syncError(
            "wrongServer",
            "That server does not know this phone. If it is yours, update it. To change to another server, disconnect first."
        );
    }
    await shareCredentials(former, address);
    if (currentConnection().id !== id) throw syncError("signedOut");
    changeConnection({ address, offline: false });
    await saveState();
};
