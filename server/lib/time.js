/** Stored milliseconds as they go on the wire. */
export const toIso = (ms) => new Date(ms).toISOString();
