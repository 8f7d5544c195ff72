import { spawnSync } from "node:child_process";
import { BlockList, isIPv4 } from "node:net";
import { hostname, networkInterfaces } from "node:os";

// Home routers first; containers and VPNs tend to take the later ranges.
const LIKELY = [/^192\.168\./, /^10\./, /^172\./, /^/];
const rank = (address) => LIKELY.findIndex((pattern) => pattern.test(address));

/** Whether a server that listens on `host` answers at every address of this computer. */
export const isWildcard = (host) => ["0.0.0.0", "::"].includes(host);

/** The address by which this computer reaches a server that listens on `host`. */
export const localAddress = (host) => (isWildcard(host) ? "127.0.0.1" : host);

/** The addresses by which phones may reach it, the likeliest first. Never empty. */
export const lanAddresses = (host, interfaces = networkInterfaces()) => {
    const found = Object.values(interfaces)
        .flat()
        .filter(({ family, internal }) => family === "IPv4" && !internal)
        .map(({ address }) => address)
        .sort((a, b) => rank(a) - rank(b));
    return isWildcard(host) && found.length > 0 ? found : [localAddress(host)];
};

/** Whether only this computer can use the address. */
export const isLoopback = (address) => /^(127\.|localhost$|\[?::1\]?$)/.test(address);

/** The addresses that no public site can have: home networks, VPNs and this computer. */
export const PRIVATE_RANGES = [
    "10.0.0.0/8",
    "100.64.0.0/10",
    "127.0.0.0/8",
    "169.254.0.0/16",
    "172.16.0.0/12",
    "192.168.0.0/16"
];

const privateAddresses = new BlockList();
for (const [first, bits] of PRIVATE_RANGES.map((range) => range.split("/"))) {
    privateAddresses.addSubnet(first, Number(bits));
}

/** Whether this is an address in PRIVATE_RANGES. A name is not. */
export const isPrivate = (address) => isIPv4(address) && privateAddresses.check(address);

// A Mac's host name may come from the router, and differ from the one that it answers to.
const computerName = () =>
    (process.platform === "darwin" &&
        spawnSync("/usr/sbin/scutil", ["--get", "LocalHostName"]).stdout?.toString()) ||
    hostname();

/** The `.local` name that this computer's system answers to, or null if it can have none. */
export const localName = (name = computerName()) => {
    const [label] = name.trim().toLowerCase().split(".");
    const isUsable = /^[a-z\d]([a-z\d-]*[a-z\d])?$/.test(label) && label !== "localhost";
    return isUsable ? `${label}.local` : null;
};

/** This computer's `name`, and the `addresses` of a server that listens on `host`. */
export const whereabouts = (host) => ({
    name: localName(),
    addresses: lanAddresses(host)
});
