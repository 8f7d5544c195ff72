import { X509Certificate, randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { isIP } from "node:net";
import { join } from "node:path";
import { createSecureContext } from "node:tls";

import { StartError } from "../errors.js";
import { DAY_MS } from "../limits.js";
import { lanAddresses } from "./addresses.js";

// iOS refuses a certificate that lasts over 825 days, or that lacks serverAuth or a SAN.
const LIFETIME_MS = 820 * DAY_MS;
const RENEW_BEFORE_MS = 30 * DAY_MS;

const toAltName = (name) =>
    isIP(name) ? { type: 7, ip: name } : { type: 2, value: name };

/**
 * iOS can be told to trust only an authority, so one is made to sign this certificate.
 * Its key is then dropped: a phone that trusts it cannot be fooled about any other site.
 */
const makeCertificate = async (names) => {
    const { generate } = await import("selfsigned");
    const notBeforeDate = new Date(Date.now() - DAY_MS);
    const issue = (commonName, extensions, ca) =>
        generate([{ name: "commonName", value: commonName }], {
            keyType: "ec",
            algorithm: "sha256",
            notBeforeDate,
            notAfterDate: new Date(notBeforeDate.getTime() + LIFETIME_MS),
            extensions,
            ca
        });

    const authority = await issue(`Home Camera ${randomUUID().slice(0, 8)}`, [
        { name: "basicConstraints", cA: true, critical: true },
        { name: "keyUsage", keyCertSign: true, critical: true }
    ]);
    const server = await issue(
        "Home Camera server",
        [
            { name: "basicConstraints", cA: false, critical: true },
            { name: "keyUsage", digitalSignature: true, critical: true },
            { name: "extKeyUsage", serverAuth: true },
            { name: "subjectAltName", altNames: [...new Set(names)].map(toAltName) }
        ],
        { key: authority.private, cert: authority.cert }
    );
    return { key: server.private, cert: server.cert, authority: authority.cert };
};

/** Whether a PEM certificate is valid for this address or name. */
export const covers = (cert, name) =>
    Boolean(new X509Certificate(cert)[isIP(name) ? "checkIP" : "checkHost"](name));

/** The certificate kept in `dataDir`, made anew near its end or for a new first address. */
export const keptCertificate = async (dataDir, addresses, now = Date.now()) => {
    const path = join(dataDir, "certificate.json");
    if (existsSync(path)) {
        const kept = JSON.parse(readFileSync(path, "utf8"));
        const leftMs = Date.parse(new X509Certificate(kept.cert).validTo) - now;
        if (leftMs > RENEW_BEFORE_MS && covers(kept.cert, addresses[0])) return kept;
    }
    const made = await makeCertificate([...addresses, "localhost", "127.0.0.1"]);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${path}.new`, JSON.stringify({ version: 1, ...made }), {
        mode: 0o600,
        flush: true
    });
    renameSync(`${path}.new`, path);
    return made;
};

const ownersCertificate = (paths) => {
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

/** `{ cert, key, authority? }` for https, or null if the server speaks only http. */
export const loadTls = async ({ tlsFiles, lan, dataDir, host }) => {
    if (tlsFiles) return ownersCertificate(tlsFiles);
    return lan ? keptCertificate(dataDir, lanAddresses(host)) : null;
};
