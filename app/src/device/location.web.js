export { currentPosition } from "./position";

/** A browser cannot watch a place while its page is closed. */
export const locationPermission = async () => "unavailable";

/** Without the permission, nothing starts it. */
export const geofence = { define: () => {}, stop: async () => {} };
