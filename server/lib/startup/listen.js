import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import { isIPv6 } from "node:net";

import { StartError } from "../errors.js";
import { MINUTE_MS } from "../limits.js";
import { isLoopback, lanAddresses, localAddress } from "./addresses.js";
import { covers } from "./certificate.js";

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

/**
 * Listens on PORT, and with `--lan` on HTTPS_PORT too. Of the `urls`, `local` is for this
 * computer; `app`, `safari` and `certificate` are for phones on the home network.
 */
export const listen = async (app, { host, port, httpsPort, lan }, tls) => {
    const secure = () => https.createServer({ cert: tls.cert, key: tls.key }, app);
    const first = await bind(
        tls && !lan ? secure() : http.createServer(app),
        host,
        port,
        "PORT"
    );
    if (!lan) {
        const address = localAddress(host);
        const name = tls && !isLoopback(host) ? nameOnCertificate(tls, address) : address;
        return { urls: { local: urlOf(first, name) }, close: () => close(first) };
    }

    const second = await bind(secure(), host, httpsPort, "HTTPS_PORT").catch(
        async (error) => {
            await close(first);
            throw error;
        }
    );
    const [address] = lanAddresses(host);
    return {
        urls: {
            local: urlOf(first, localAddress(host)),
            app: urlOf(first, address),
            safari: urlOf(second, nameOnCertificate(tls, address)),
            certificate: tls.authority && `${urlOf(first, address)}/certificate.crt`
        },
        close: () => Promise.all([first, second].map(close))
    };
};
