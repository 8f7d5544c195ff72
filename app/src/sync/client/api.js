import axios from "axios";

import { SYNC } from "@/config";
import { store } from "@/state";

import { credentialsFor, keepToken } from "./credentials";
import { linkError, meansOffline, readable } from "./errors";
import { changeLink, currentLink, dropLink, setServerTime } from "./link";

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
    if (!data?.serverTime) throw linkError("wrongServer");
    setServerTime(data.serverTime);
    return response;
};

/** Sends this phone's secret to a sign-in route and stores the token. Gives `{ id, role }`. */
export const requestToken = async (address, path, fields) => {
    const { deviceId, secret } = await credentialsFor(address);
    const role = store.getState().profile.role ?? currentLink().role;
    const body = { deviceId, secret, ...introduction(role), ...fields };
    const { data } = await axios
        .post(path, body, { ...OPTIONS, baseURL: address })
        .then(checkAnswer, (error) => Promise.reject(readable(error)));
    await keepToken(address, data.token);
    const profile = data.devices.find(({ id }) => id === deviceId);
    return { id: data.accountId, role: profile.role };
};

let renewal = null;

/** Signs in again with the secret alone. Requests that fail together share one attempt. */
export const renewToken = () => {
    const { id, address } = currentLink();
    return (renewal ??= requestToken(address, "/auth/session")
        .catch((error) => {
            const reason = SIGNED_OUT_BY[error.code];
            if (reason && currentLink().id === id) dropLink(reason);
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
    const { id, address } = currentLink();
    if (!id) throw linkError("signedOut");
    const { token } = await credentialsFor(address);
    config.headers.setAuthorization(`Bearer ${token}`);
    return Object.assign(config, { baseURL: address, linkId: id, token });
});

// An answer to an earlier link says nothing about the present one.
const checkLink = ({ linkId }) => {
    if (linkId !== currentLink().id) throw linkError("signedOut");
};

const retrySignedIn = async (config) => {
    const { token } = await credentialsFor(config.baseURL);
    if (token === config.token) await renewToken();
    checkLink(config);
    return api.request({ ...config, retried: true });
};

const onAnswer = (response) => {
    checkLink(response.config);
    checkAnswer(response);
    changeLink({ offline: false, prompt: null });
    return response;
};

const onRefusal = (failure) => {
    const { config } = failure;
    if (config) checkLink(config);
    const error = readable(failure);
    if (error.code !== "unauthorized" || config.retried || currentLink().prompt)
        throw error;
    return retrySignedIn(config);
};

const noteFailure = (error) => {
    if (!currentLink().id) throw error;
    if (meansOffline(error)) changeLink({ offline: true });
    if (error.code === "unauthorized") {
        changeLink({
            offline: false,
            prompt: "The server refused this phone's sign-in."
        });
    }
    throw error;
};

api.interceptors.response.use(onAnswer, onRefusal);
api.interceptors.response.use(null, noteFailure);
