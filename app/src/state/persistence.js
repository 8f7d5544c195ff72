import AsyncStorage from "@react-native-async-storage/async-storage";

import { showError } from "@/utils/showError";

const FORMAT_VERSION = 1;

// The slices whose key in format version 1 is not their name.
const STORED_NAMES = { connection: "link" };

const keyOf = (name) => `state/${STORED_NAMES[name] ?? name}`;

/** Reads the stored slices. It rejects rather than let defaults overwrite what it can't read. */
export const readSlices = async (names) => {
    const slices = {};
    for (const name of names) {
        const text = await AsyncStorage.getItem(keyOf(name));
        if (text === null) continue;
        const { version, value } = JSON.parse(text);
        if (version > FORMAT_VERSION) {
            throw new Error("The stored data is from a newer version. Update the app.");
        }
        slices[name] = value;
    }
    return slices;
};

/**
 * Returns `save()`, which writes the slices that changed and resolves to whether they are stored.
 * A failed write is shown, and tried again by the next call.
 */
export const createSaver = (names, getState) => {
    const stored = {};
    const writeChanges = async () => {
        const state = getState();
        for (const name of names.filter((each) => state[each] !== stored[each])) {
            const text = JSON.stringify({ version: FORMAT_VERSION, value: state[name] });
            await AsyncStorage.setItem(keyOf(name), text);
            stored[name] = state[name];
        }
    };
    const tell = (error) => {
        showError("Your changes are not saved")(error);
        return false;
    };
    let queue = Promise.resolve();
    return () => (queue = queue.then(writeChanges).then(() => true, tell));
};
