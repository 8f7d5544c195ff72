import * as SecureStore from "expo-secure-store";

// The geofence runs while the phone is locked, and a backup must not clone this phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Text kept in the keychain. A key has only letters, digits, ".", "-" and "_". */
export const secrets = {
    get: (key) => SecureStore.getItemAsync(key, OPTIONS),
    set: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS)
};
