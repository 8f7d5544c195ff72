import AsyncStorage from "@react-native-async-storage/async-storage";
import { getBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import pLimit from "p-limit";

// iOS keeps a brightness after the app has gone, so the owner's is stored to outlast a kill.
const KEY = "brightnessToRestore";

const serially = pLimit(1);
let usual = null;

const raise = async () => {
    usual ??= await getBrightnessAsync();
    // The room is lit even if storage is failing.
    await AsyncStorage.setItem(KEY, String(usual)).finally(() => setBrightnessAsync(1));
};

const restore = async () => {
    const level = usual ?? (await AsyncStorage.getItem(KEY));
    if (level === null) return;
    await setBrightnessAsync(Number(level));
    usual = null;
    await AsyncStorage.removeItem(KEY);
};

/** The screen's brightness. `restore` also undoes a `raise` of an earlier launch. */
export const brightness = {
    isAdjustable: true,
    raise: () => serially(raise),
    restore: () => serially(restore)
};
