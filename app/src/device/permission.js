/**
 * Makes a `permission({ ask })` from an Expo module's pair of calls. It resolves to
 * "granted", "denied" or "undetermined", and shows the system's question only if `ask` is set.
 */
export const permissionFrom =
    (check, request) =>
    async ({ ask = false } = {}) =>
        (await (ask ? request() : check())).status;
