import * as Notifications from "expo-notifications";

import { permissionFrom } from "./permission";

/** Resolves to "granted", "denied" or "undetermined". */
export const notificationPermission = permissionFrom(
    Notifications.getPermissionsAsync,
    Notifications.requestPermissionsAsync
);

/**
 * Raises a local notification, now or in `afterSec`, even if the app is suspended by then.
 * iOS shows none over the open app. Resolves to the way to call it off.
 */
export const raiseNotification = async ({ title, body }, afterSec) => {
    if ((await notificationPermission()) !== "granted") return async () => {};
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    const id = await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: afterSec ? { type, seconds: afterSec } : null
    });
    return () => Notifications.cancelScheduledNotificationAsync(id);
};
