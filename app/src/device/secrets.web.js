import AsyncStorage from "@react-native-async-storage/async-storage";

/** The browser's twin of `secrets`. It has no keychain, only this site's own storage. */
export const secrets = {
    get: (key) => AsyncStorage.getItem(`secrets/${key}`),
    set: (key, text) => AsyncStorage.setItem(`secrets/${key}`, text)
};
