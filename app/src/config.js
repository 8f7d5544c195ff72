/** Every number that sets the app's behaviour. Times are in milliseconds. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Analysed frames: 64×48 gray, or 48×64 when the phone stands upright. */
export const FRAME = { long: 64, short: 48, intervalMs: 200, cellSize: 8 };

export const RETENTION = { lifetimeMs: 7 * DAY, purgeEveryMs: HOUR };

export const EVENTS = { pageSize: 30 };

export const AWAY = { leaveDelaysSec: [0, 30, 60], lowBattery: 0.2 };

export const DASHBOARD = {
    pauseMs: 30 * SECOND,
    fadeMs: SECOND,
    shiftEveryMs: 3 * MINUTE,
    shiftPoints: 6,
    calendarEveryMs: 5 * MINUTE,
    weatherEveryMs: 15 * MINUTE,
    weatherRetryMs: MINUTE,
    weatherStaleMs: HOUR,
    headlinesEveryMs: 30 * MINUTE,
    feedMaxBytes: 5_000_000
};

export const TASKS = { titleMaxLength: 120 };

export const SYNC = {
    timeoutMs: 10 * SECOND,
    heartbeatEveryMs: MINUTE,
    pollEveryMs: 15 * SECOND,
    firstRetryMs: MINUTE,
    longestRetryMs: HOUR
};
