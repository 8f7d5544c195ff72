import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import { isIPv6 } from "node:net";

import { StartError } from "../errors.js";
import { MINUTE_MS } from "../limits.js";
import { welcomeApp } from "../welcome/index.js";
import { isLoopback, isWildcard, localAddress, whereabouts } from "./addresses.js";
import {
    covers,
    fingerprintOf,
    keptCertificate,
    ownersCertificate
} from "./certificate.js";

// Longer than the phones' polls, so that each keeps one connection.
const KEEP_ALIVE_MS = 65_000;
const SLOWEST_UPLOAD_MS = 30 * MINUTE_MS;

const bind = async (server, host, port, setting) => {
    server.keepAliveTimeout = KEEP_ALIVE_MS;
    server.requestTimeout = SLOWEST_UPLOAD_MS;
    try {
        await once(server.listen(port, host), "listening");
        return server;
    } catch (error) {
        const causes = {
            EADDRINUSE: `Port ${port} is in use. Stop what uses it, or set ${setting} to another.`,
            EACCES: `Port ${port} needs more rights. Set ${setting} to 1024 or above.`
        };
        throw new StartError(
            causes[error.code] ??
                `HOST ${host} is not an address of this computer (${error.code}).`
        );
    }
};

const close = (server) => {
    server.close().closeAllConnections();
    return once(server, "close");
};

const urlOf = (server, address) => {
    const scheme = server instanceof https.Server ? "https" : "http";
    const host = isIPv6(address) ? `[${address}]` : address;
    return `${scheme}://${host}:${server.address().port}`;
};

/** An owner's certificate is for a name, and a link to the bare address would warn. */
const nameOnCertificate = ({ cert }, address) =>
    covers(cert, address)
        ? address
        : (new X509Certificate(cert).subjectAltName?.match(/DNS:([\w.-]+)/)?.[1] ??
          address);

const secureServer = ({ cert, key }, app) => https.createServer({ cert, key }, app);

const listenOnce = async (app, { host, port, tlsFiles }) => {
    const tls = tlsFiles && ownersCertificate(tlsFiles);
    const server = tls ? secureServer(tls, app) : http.createServer(app);
    await bind(server, host, port, "PORT");
    const address = localAddress(host);
    const name = tls && !isLoopback(host) ? nameOnCertificate(tls, address) : address;
    const urls = { local: urlOf(server, name) };
    return {
        describe: () => ({ urls }),
        refresh: async () => {},
        close: () => close(server)
    };
};

/** The name and the likeliest address, of those that the certificate is good for. */
const secureHosts = (tls, { name, addresses }) => {
    const isCovered = (host) => host && covers(tls.cert, host);
    const hosts = [name, addresses.find(isCovered)].filter(isCovered);
    return hosts.length > 0 ? hosts : [nameOnCertificate(tls, addresses[0])];
};

const listenOnLan = async (app, { host, port, httpsPort, tlsFiles, dataDir }) => {
    let place = whereabouts(host);
    let tls = tlsFiles
        ? ownersCertificate(tlsFiles)
        : await keptCertificate(dataDir, place);

    const describe = () => {
        const { addresses } = place;
        // The name may lead to an address on which a narrower HOST does not listen.
        const name = isWildcard(host) ? place.name : null;
        const phones = secureHosts(tls, { name, addresses }).map((each) =>
            urlOf(secure, each)
        );
        const own = localAddress(host);
        const { authority } = tls;
        return {
            urls: {
                local: isLoopback(own) ? urlOf(plain, own) : phones.at(-1),
                welcome: `${urlOf(plain, addresses[0])}/welcome`,
                phones
            },
            authority,
            fingerprint: authority && fingerprintOf(authority),
            uncovered: authority && name && !covers(tls.cert, name) && name
        };
    };

    const plain = http.createServer(welcomeApp(describe, app));
    const secure = secureServer(tls, app);
    // The welcome page names the https port, so that one is bound first.
    await bind(secure, host, httpsPort, "HTTPS_PORT");
    await bind(plain, host, port, "PORT").catch(async (error) => {
        await close(secure);
        throw error;
    });

    return {
        describe,
        refresh: async () => {
            place = whereabouts(host);
            // Without a signer, a new certificate would cost every phone its trust.
            if (!tls.signer) return;
            const next = await keptCertificate(dataDir, place);
            if (next.cert === tls.cert) return;
            secure.setSecureContext({ cert: next.cert, key: next.key });
            tls = next;
        },
        close: () => Promise.all([plain, secure].map(close))
    };
};

/**
 * Listens on PORT, and with `--lan` on HTTPS_PORT too. Of `describe().urls`, `local` is for this
 * computer, `welcome` is the page about the certificate, and `phones` lists the https addresses,
 * best first. `refresh()` follows a change of this computer's address.
 */
export const listen = (app, config) =>
    (config.lan ? listenOnLan : listenOnce)(app, config);
