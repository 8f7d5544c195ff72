import { X509Certificate } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { isIP } from "node:net";
import { join } from "node:path";
import { createSecureContext } from "node:tls";

import { StartError, isDiskFull } from "../errors.js";
import { DAY_MS } from "../limits.js";
import { isPrivate } from "./addresses.js";

const FORMAT_VERSION = 2;
const RENEW_BEFORE_MS = 30 * DAY_MS;

/** Where the self-made certificate is kept. */
export const certificatePath = (dataDir) => join(dataDir, "certificate.json");

/** Whether a PEM certificate is valid for this address or name. */
export const covers = (cert, name) =>
    Boolean(new X509Certificate(cert)[isIP(name) ? "checkIP" : "checkHost"](name));

/** A PEM certificate's SHA-256 fingerprint, spaced as an iPhone shows it. */
export const fingerprintOf = (cert) =>
    new X509Certificate(cert).fingerprint256.replaceAll(":", " ");

const read = (path) => {
    if (!existsSync(path)) return null;
    try {
        const kept = JSON.parse(readFileSync(path, "utf8"));
        createSecureContext({ cert: kept.cert, key: kept.key });
        return { ...kept, validity: new X509Certificate(kept.cert) };
    } catch (error) {
        throw new StartError(
            `${path} cannot be read (${error.code ?? error.name}). Restore it, or delete it and have the phones trust a new certificate.`
        );
    }
};

const write = (path, contents) => {
    mkdirSync(join(path, ".."), { recursive: true, mode: 0o700 });
    const text = JSON.stringify({ version: FORMAT_VERSION, ...contents });
    writeFileSync(`${path}.new`, text, { mode: 0o600, flush: true });
    renameSync(`${path}.new`, path);
};

const namesFor = (signer, addresses) => [
    ...new Set([...signer.names, ...addresses.filter(isPrivate), "127.0.0.1"])
];

// Format 1 has no signer, so its certificate cannot be renewed. Phones trust it, so it serves
// for as long as it can.
const stillServes = ({ cert, signer, validity }, addresses, now) => {
    if (Date.parse(validity.validTo) - now < RENEW_BEFORE_MS) return false;
    if (!signer) return covers(cert, addresses[0]);
    return (
        Date.parse(validity.validFrom) <= now &&
        namesFor(signer, addresses).every((name) => covers(cert, name))
    );
};

/**
 * The `{ cert, key, authority }` kept in `dataDir`. Near its end, or for a new address, the
 * certificate is signed anew under the same authority, so phones go on trusting it.
 */
export const keptCertificate = async (dataDir, { name, addresses }, now = Date.now()) => {
    const path = certificatePath(dataDir);
    const kept = read(path);
    if (kept && stillServes(kept, addresses, now)) return kept;

    const { makeAuthority, makeServerCertificate } = await import("./authority.js");
    const ownNames = [name, ...addresses, "localhost"].filter(
        (each) => each && !isPrivate(each)
    );
    const { authority, signer } = kept?.signer ? kept : await makeAuthority(ownNames);
    const server = await makeServerCertificate(signer, namesFor(signer, addresses), now);
    const made = { ...server, authority, signer };
    try {
        write(path, made);
    } catch (error) {
        // Only a new authority has to be stored: a kept one can sign again.
        if (!kept?.signer || !isDiskFull(error)) throw error;
    }
    return made;
};

/** The `{ cert, key }` in the files that TLS_CERT and TLS_KEY name. */
export const ownersCertificate = (paths) => {
    try {
        const tls = { cert: readFileSync(paths.cert), key: readFileSync(paths.key) };
        createSecureContext(tls);
        if (tls.cert.length === 0 || tls.key.length === 0)
            throw new Error("a file is empty");
        return tls;
    } catch (error) {
        throw new StartError(
            `TLS_CERT and TLS_KEY must be a matching pair of PEM files: ${error.message}`
        );
    }
};
