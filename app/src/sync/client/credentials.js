import pLimit from "p-limit";
import { v5 as namedUuid, v4 as uuid } from "uuid";

import { secrets } from "@/device/secrets";
import { store } from "@/state";

const FORMAT_VERSION = 1;

const known = new Map();
const serially = pLimit(1);

// The keychain outlives the app, so the install's id keeps a new install apart.
const keyOf = (address) => `server.${namedUuid(address, store.getState().profile.id)}`;

const keep = async (address, credentials) => {
    await secrets.set(keyOf(address), JSON.stringify(credentials));
    known.set(address, credentials);
};

const load = async (address) => {
    if (known.has(address)) return;
    const text = await secrets.get(keyOf(address));
    if (text) return known.set(address, JSON.parse(text));
    const identity = { deviceId: uuid(), secret: uuid() + uuid(), token: null };
    await keep(address, { version: FORMAT_VERSION, ...identity });
};

/**
 * This phone's `{ deviceId, secret, token }` for one address. Each address has its own, so
 * no server ever sees another's. A new secret is stored before it is first sent.
 */
export const credentialsFor = async (address) => {
    await serially(load, address);
    return known.get(address);
};

/** Stores the token that the server at `address` gave. */
export const keepToken = (address, token) =>
    serially(() => keep(address, { ...known.get(address), token }));

/** Gives `to` the credentials of `from`. Only for an address that proved to be the same server. */
export const shareCredentials = async (from, to) => {
    const credentials = await credentialsFor(from);
    await serially(keep, to, credentials);
};
