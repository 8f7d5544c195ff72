// Follows ios/SecureStoreModule.swift and src/SecureStore.ts.
import { nativeCallAsync } from "../support/phone/system.js";
import { services } from "../support/services.js";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;

const checkKey = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
};

const checkUnlocked = (accessible) => {
    if (services.locked && accessible === WHEN_UNLOCKED) {
        throw new Error("User interaction is not allowed.");
    }
};

export const getItemAsync = (key) =>
    nativeCallAsync("keychain.get", key, () => {
        checkKey(key);
        const item = services.keychain.get(key);
        checkUnlocked(item?.accessible);
        return item?.value ?? null;
    });

export const setItemAsync = (key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) =>
    nativeCallAsync("keychain.set", key, () => {
        checkKey(key);
        if (typeof value !== "string") throw new Error("Values must be strings.");
        // An update changes only the value.
        const accessible = services.keychain.get(key)?.accessible ?? keychainAccessible;
        checkUnlocked(accessible);
        services.keychain.set(key, { value, accessible });
    });
