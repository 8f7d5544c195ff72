const factorySettings = () => ({
    locked: false,
    keychain: new Map(),

    /** Each is `{ id, title, body, afterSec }`. One that was called off is removed. */
    notifications: [],
    /** The last tap on one, which iOS keeps for an app that it launches. */
    notificationResponse: null,
    /** "granted", "denied" or "undetermined", and what the owner says when asked. */
    notificationAccess: "undetermined",
    notificationAnswer: "granted",

    /** "always", "whenInUse", "denied" or "undetermined", and the most the owner will give. */
    locationAccess: "undetermined",
    locationAnswer: "always",
    preciseLocation: true,
    /** The process that asked for "always". Only that one knows of a refusal. */
    alwaysAskedBy: null,
    /** Null while the phone cannot tell where it is. */
    position: { latitude: 51.5, longitude: -0.12 },
    /** The registered `{ taskName, regions }`, which iOS keeps when the app is killed. */
    fence: null,
    runningTasks: new Set()
});

/** The simulated iPhone's keychain, notifications and location, which outlive the app. */
export const services = (globalThis[Symbol.for("iPhone services")] ??= factorySettings());

/** Puts them back as on a new phone. */
export const resetServices = () => Object.assign(services, factorySettings());

/** An Expo permission answer. */
export const permissionAnswer = (status, extra) => ({
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
    expires: "never",
    ...extra
});
