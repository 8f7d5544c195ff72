import { CLOCK_TOLERANCE_MS } from "./limits.js";

/** Stored milliseconds as they go on the wire. */
export const toIso = (ms) => new Date(ms).toISOString();

/** What to add to a phone's times to get the server's. Network delay is not skew. */
export const clockSkew = (sentAt, now) =>
    sentAt === undefined || Math.abs(now - sentAt) <= CLOCK_TOLERANCE_MS
        ? 0
        : now - sentAt;
