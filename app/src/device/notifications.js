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
export const raiseNotification = async ({ title, body, href }, afterSec) => {
    if ((await notificationPermission()) !== "granted") return async () => {};
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    const id = await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: href ? { href } : {} },
        trigger: afterSec ? { type, seconds: afterSec } : null
    });
    return () => Notifications.cancelScheduledNotificationAsync(id);
};

/** Calls `listener(href)` when the owner taps a notification that has one. Returns the way to stop. */
export const onNotificationOpened = (listener) => {
    const take = (response) => {
        const href = response?.notification.request.content.data?.href;
        if (!href) return;
        Notifications.clearLastNotificationResponse();
        listener(href);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    // The tap may be what launched the app.
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
};
