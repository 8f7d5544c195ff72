/** The address that served the app. Only a browser has one. */
export const ownAddress = null;

/** Calls `listener(link)` when the server's link opens the app, as only a browser's can. */
export const onSetupLink = () => () => {};
