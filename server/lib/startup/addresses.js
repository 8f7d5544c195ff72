import { networkInterfaces } from "node:os";

const WILDCARDS = ["0.0.0.0", "::"];

// Home routers first; containers and VPNs tend to take the later ranges.
const LIKELY = [/^192\.168\./, /^10\./, /^172\./, /^/];
const rank = (address) => LIKELY.findIndex((pattern) => pattern.test(address));

/** The address by which this computer reaches a server that listens on `host`. */
export const localAddress = (host) => (WILDCARDS.includes(host) ? "127.0.0.1" : host);

/** The addresses by which phones may reach it, the likeliest first. Never empty. */
export const lanAddresses = (host, interfaces = networkInterfaces()) => {
    const found = Object.values(interfaces)
        .flat()
        .filter(({ family, internal }) => family === "IPv4" && !internal)
        .map(({ address }) => address)
        .sort((a, b) => rank(a) - rank(b));
    return WILDCARDS.includes(host) && found.length > 0 ? found : [localAddress(host)];
};

/** Whether only this computer can use the address. */
export const isLoopback = (address) => /^(127\.|localhost$|\[?::1\]?$)/.test(address);
