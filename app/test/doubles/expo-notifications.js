// Follows src/{NotificationPermissions,scheduleNotificationAsync,NotificationsEmitter}.ts.
import { randomUUID } from "node:crypto";

import { nativeCallAsync } from "../support/phone/system.js";
import { permissionAnswer, services } from "../support/services.js";

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: "timeInterval" };

export const getPermissionsAsync = async () =>
    permissionAnswer(services.notificationAccess);

export const requestPermissionsAsync = () => {
    if (services.notificationAccess === "undetermined") {
        services.notificationAccess = services.notificationAnswer;
    }
    return getPermissionsAsync();
};

export const scheduleNotificationAsync = ({ content: { title, body, data }, trigger }) =>
    nativeCallAsync("notification.schedule", title, () => {
        if (trigger !== null && !trigger?.type) {
            throw new TypeError("The `trigger` object you provided is invalid.");
        }
        const id = randomUUID();
        if (services.notificationAccess === "granted") {
            services.notifications.push({
                id,
                title,
                body,
                data,
                afterSec: trigger?.seconds ?? 0
            });
        }
        return id;
    });

export const cancelScheduledNotificationAsync = (id) =>
    nativeCallAsync("notification.cancel", id, () => {
        services.notifications = services.notifications.filter(
            (notification) => notification.id !== id || notification.afterSec === 0
        );
    });

const responseListeners = new Set();

export const addNotificationResponseReceivedListener = (listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
};

export const getLastNotificationResponse = () => services.notificationResponse;

export const clearLastNotificationResponse = () => {
    services.notificationResponse = null;
};

/** For tests: the owner taps one of `services.notifications`. */
export const tapNotification = (content) => {
    const response = { notification: { request: { content } } };
    services.notificationResponse = response;
    responseListeners.forEach((listener) => listener(response));
};
