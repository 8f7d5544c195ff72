/** Safari gives a page notifications only through a push service. */
export const notificationPermission = async () => "unavailable";

export const raiseNotification = async () => async () => {};

export const onNotificationOpened = () => () => {};
