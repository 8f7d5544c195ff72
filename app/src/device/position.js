import * as Location from "expo-location";

import { LOCATION } from "@/config";

/** Resolves to this phone's `{ latitude, longitude }`, after asking for access if need be. */
export const currentPosition = async () => {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== "granted") {
        throw new Error("Location access is off. Allow it in the system settings.");
    }
    const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Only a browser reads these. Without them it answers from any earlier day.
        maximumAge: 0,
        timeout: LOCATION.positionTimeoutMs
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
};
