/** The server's own limits. Those that phones share are in contract.js. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MB = 1_000_000;

export const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;
// Long enough for a disk check and the wait for a network, before the server starts.
export const JUST_BOOTED_MS = 15 * MINUTE_MS;

export const TOKENS = { lifetimeMs: 30 * DAY_MS, perDevice: 10 };
export const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const WRONG_CODES = { limit: 10, windowMs: 10 * MINUTE_MS };

export const MAX_BYTES = { json: 16_000, photo: 5 * MB, clip: 25 * MB };
export const UPLOADS = { perPhone: 8, inAll: 32, stallMs: MINUTE_MS };
export const DISK = {
    // Uploads stop when no more than this is free.
    keptFreeBytes: 50 * MB,
    // A file of this size is given up, a step at a time, if something else fills the disk.
    reserveBytes: 8 * MB,
    reserveStepBytes: MB / 2
};
export const RUNS_REMEMBERED = 1000;
export const PURGE_BATCH = 40;
export const PAGE = {
    events: 30,
    mostEvents: 100,
    commands: 100,
    changes: 200,
    gaps: 200,
    expiring: 500
};

// The time-out is under the phones' 10 s, so that they hear the cause.
export const WEATHER = { freshMs: 10 * MINUTE_MS, timeoutMs: 8000, maxBytes: 2 * MB };

// How often time-outs are applied and alerts sent, with no phone asking.
export const TICK_MS = 1000;

export const TROUBLE_WAITS = {
    // A trouble, or its end, must last this long to be told. A restart of a sensor gets longer.
    tellMs: 3000,
    tellStoppedMs: 10_000,
    // One that returns within this time must stay away for as long before its next all-clear.
    relapseMs: 10 * MINUTE_MS
};

export const ALERTS = {
    timeoutMs: 8000,
    firstRetryMs: 5000,
    longestRetryMs: 5 * MINUTE_MS,
    // An event with no known person is told after this much quiet, which doubles with each such
    // alert of the last day.
    quietMs: 30 * MINUTE_MS
};
