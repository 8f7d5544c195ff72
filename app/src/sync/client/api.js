import axios from "axios";

import { SYNC } from "@/config";
import { store } from "@/state";

import {
    changeConnection,
    currentConnection,
    dropConnection,
    setServerTime
} from "./connection";
import { credentialsFor, keepToken } from "./credentials";
import { meansOffline, readable, syncError } from "./errors";

const OPTIONS = {
    timeout: SYNC.timeoutMs,
    // A path in an answer can never take the token to another host.
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true }
};

const NAMES = { main: "Main phone", sub: "Sub phone" };
const SIGNED_OUT_BY = {
    unpaired: "This phone was unpaired.",
    notAdmitted: "The server no longer knows this phone."
};

/** How a phone in this role introduces itself to the server. */
export const introduction = (role) => ({ role, name: NAMES[role] });

// A Wi-Fi sign-in page, or another program at the address, also answers "200 OK".
const checkAnswer = (response) => {
    const { status, data, config } = response;
    if (status === 204 || config.responseType) return response;
    if (!data?.serverTime) throw syncError("wrongServer");
    setServerTime(data.serverTime);
    return response;
};

/** A request to any address, apart from the connection and its token. */
export const requestAt = (address, config) =>
    axios
        .request({ ...OPTIONS, ...config, baseURL: address })
        .then(checkAnswer, (error) => Promise.reject(readable(error)));

/** Posts to a route that needs no token, at any address. */
export const postUnsigned = (address, url, data) =>
    requestAt(address, { method: "post", url, data });

/** Whether an error says that the server has no place for this phone any more. */
export const meansSignedOut = ({ code }) => code in SIGNED_OUT_BY;

/** Sends this phone's secret to a sign-in route and stores the token. Gives `{ id, role }`. */
export const requestToken = async (address, path, fields) => {
    const { deviceId, secret } = await credentialsFor(address);
    const role = store.getState().profile.role ?? currentConnection().role;
    const body = { deviceId, secret, ...introduction(role), ...fields };
    const { data } = await postUnsigned(address, path, body);
    await keepToken(address, data.token);
    const profile = data.devices.find(({ id }) => id === deviceId);
    return { id: data.accountId, role: profile.role };
};

let renewal = null;

/** Signs in again with the secret alone. Requests that fail together share one attempt. */
export const renewToken = () => {
    const { id, address } = currentConnection();
    return (renewal ??= requestToken(address, "/auth/session")
        .catch((error) => {
            const reason = SIGNED_OUT_BY[error.code];
            if (reason && currentConnection().id === id) dropConnection(reason);
            throw error;
        })
        .finally(() => (renewal = null)));
};

/**
 * The owner's server. Errors have a `code` and a readable `message`. A 401 gets one silent
 * sign-in, and then the owner is asked.
 */
export const api = axios.create(OPTIONS);

api.interceptors.request.use(async (config) => {
    const { id, address } = currentConnection();
    if (!id) throw syncError("signedOut");
    const { token } = await credentialsFor(address);
    config.headers.setAuthorization(`Bearer ${token}`);
    return Object.assign(config, { baseURL: address, connectionId: id, token });
});

// An answer to an earlier connection says nothing about the present one.
const checkConnection = ({ connectionId }) => {
    if (connectionId !== currentConnection().id) throw syncError("signedOut");
};

const retrySignedIn = async (config) => {
    const { token } = await credentialsFor(config.baseURL);
    if (token === config.token) await renewToken();
    checkConnection(config);
    return api.request({ ...config, retried: true });
};

const onAnswer = (response) => {
    checkConnection(response.config);
    checkAnswer(response);
    changeConnection({ offline: false, prompt: null });
    return response;
};

const onRefusal = (failure) => {
    const { config } = failure;
    if (config) checkConnection(config);
    const error = readable(failure);
    if (error.code !== "unauthorized" || config.retried || currentConnection().prompt)
        throw error;
    return retrySignedIn(config);
};

const noteFailure = (error) => {
    if (!currentConnection().id) throw error;
    if (meansOffline(error)) changeConnection({ offline: true });
    if (error.code === "unauthorized") {
        changeConnection({
            offline: false,
            prompt: "The server refused this phone's sign-in."
        });
    }
    throw error;
};

api.interceptors.response.use(onAnswer, onRefusal);
api.interceptors.response.use(null, noteFailure);
