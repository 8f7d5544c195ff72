import { CODE_LENGTH, DEFAULT_HOME_SETTINGS } from "home-camera-server/contract";

import { saveState, store } from "@/state";
import { SHARED_SETTINGS, connectionReset, isSameSetting } from "@/state/connectionSlice";
import { showError } from "@/utils/showError";

import { api, renewToken, requestToken } from "./api";
import {
    changeConnection,
    currentConnection,
    dropConnection,
    withdrawConsent
} from "./connection";
import { credentialsFor } from "./credentials";
import { meansOffline, syncError, unconfirmedError } from "./errors";
import { noteUntold, tellOfDisconnect } from "./untoldServers";

// Each role always sends its own consent setting, so that a server cannot switch it on.
const CONSENT = { sub: "syncToMain", main: "autoSwitch" };

// Defaults stay unsent, so that they never overwrite the other phone's choices.
const chosenSettings = (role) => {
    const { settings } = store.getState();
    const isChosen = (name) =>
        name === CONSENT[role] ||
        !isSameSetting(settings[name], DEFAULT_HOME_SETTINGS[name]);
    return Object.fromEntries(
        SHARED_SETTINGS.filter(isChosen).map((name) => [name, settings[name]])
    );
};

const enter = async (address, path, fields) => {
    // Or the server would let this phone back in by its secret, whatever the code.
    await tellOfDisconnect(address);
    const { id, role } = await requestToken(address, path, fields);
    if (id === currentConnection().id && address === currentConnection().address) return;
    withdrawConsent();
    store.dispatch(
        connectionReset({ id, address, role, unsentSettings: chosenSettings(role) })
    );
    await saveState();
};

/** Pairs with the phone that shows `code`. */
export const join = (address, code) => enter(address, "/pairing/join", { code });

/** Signs in with the server's setup code, or with a pairing code, which also pairs. */
export const connect = async (address, code) => {
    const { pairing, setup } = CODE_LENGTH;
    if (code.length === pairing) return join(address, code);
    if (code.length === setup)
        return enter(address, "/auth/session", { setupCode: code });
    throw syncError(
        "badCode",
        `A pairing code has ${pairing} letters and digits, and the setup code has ${setup}. This has ${code.length}.`
    );
};

/** Uses the link that opened the app, once a role is chosen and the server answers. */
export const acceptInvitation = async () => {
    const { invitation, id, address } = currentConnection();
    if (!invitation || !store.getState().profile.role) return;
    try {
        if (!id || address === invitation.address) {
            await connect(invitation.address, invitation.code);
        }
    } catch (error) {
        if (meansOffline(error)) return;
        showError("The server's link did not work")(error);
    }
    changeConnection({ invitation: null });
};

/** The owner's answer to the prompt after a refused sign-in. */
export const signInAgain = async () => {
    await renewToken();
    changeConnection({ prompt: null });
};

/** Resolves to `{ code, lifetimeMs }`, for the other phone to enter. */
export const requestPairingCode = async () => {
    const { code, expiresAt, serverTime } = (await api.post("/pairing/codes")).data;
    return { code, lifetimeMs: Date.parse(expiresAt) - Date.parse(serverTime) };
};

/** Notes the id of the other phone, or null. */
export const setPartner = (partnerId) => {
    const { partnerId: previous, everPaired } = currentConnection();
    changeConnection({ partnerId, everPaired: everPaired || partnerId !== null });
    if (previous && previous !== partnerId) withdrawConsent();
};

/** Removes the other phone, which may be lost or stolen. The sub phone needs the `setupCode`. */
export const unpair = async (setupCode) => {
    try {
        await api.delete(`/devices/${currentConnection().partnerId}`, {
            headers: { "Setup-Code": setupCode }
        });
    } catch (error) {
        if (!meansOffline(error)) throw error;
        changeConnection({ isUnpairUnconfirmed: true });
        throw unconfirmedError(error);
    }
    changeConnection({ isUnpairUnconfirmed: false });
    setPartner(null);
};

/** Takes this phone off the server, and signs it out. A server that is out of reach is told later. */
export const disconnect = async (prompt) => {
    const { address } = currentConnection();
    const { deviceId } = await credentialsFor(address);
    try {
        await api.delete(`/devices/${deviceId}`);
    } catch (error) {
        noteUntold(address);
        throw error;
    } finally {
        dropConnection(prompt);
    }
};
