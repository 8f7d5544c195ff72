/** Every number that sets the app's behaviour. Times are in milliseconds. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Analysed frames: 64×48 gray, or 48×64 when the phone stands upright. */
export const FRAME = { long: 64, short: 48, intervalMs: 200, cellSize: 8 };

/** What the camera records. `quality` is expo-camera's name for the size. */
export const VIDEO = {
    quality: "720p",
    width: 1280,
    height: 720,
    bitsPerSecond: 1_500_000,
    segmentMs: 2 * SECOND,
    photoQuality: 0.8
};

export const AUDIO = { sampleRate: 48_000, bufferMs: 100, reanchorEveryMs: 500 };

export const CAPTURE = {
    // Finished segments kept behind the one being analysed.
    ringSegments: 3,
    preRollMs: 5 * SECOND,
    postRollMs: 5 * SECOND,
    photoOffsetsMs: [0, 500, 1000],
    cooldownMs: 30 * SECOND,
    // A clip whose end falls in a gap this short shows its last frame until then.
    longestGapMs: 600,
    // How long after the post-roll an event waits for a camera that has stopped.
    footageWaitMs: 5 * SECOND,
    // The waits before trying again to finish an event that could not be stored whole.
    retryDelaysMs: [5 * SECOND, 30 * SECOND],
    // Segments that may wait for analysis. Each one waiting thins the frames further.
    longestBacklog: 2,
    // How long reading one picture from a segment may take.
    frameTimeoutMs: 2 * SECOND,
    photoTimeoutMs: 5 * SECOND
};

export const WATCHDOG = {
    tickMs: 250,
    // How long each sign of life may stay away before its sensor is restarted.
    quietMs: { segment: 4500, frame: 5 * SECOND, sound: 2 * SECOND },
    // Added to those for the first signs after a start.
    startGraceMs: 2 * SECOND,
    // A lit room's noise never repeats, so this long with only these few pictures is stuck.
    frozenMs: 3 * SECOND,
    frozenPictures: 3,
    retryMs: SECOND,
    closeTimeoutMs: 1500,
    // The longest that the microphone waits for the camera to take the audio session first.
    microphoneDelayMs: SECOND
};

export const STORAGE = { lowBytes: 500_000_000, fullBytes: 150_000_000 };

export const PHONE_TEST = { durationMs: 15 * SECOND };

export const RETENTION = { lifetimeMs: 7 * DAY, purgeEveryMs: HOUR };

export const EVENTS = { pageSize: 30 };

export const AWAY = {
    leaveDelaysSec: [0, 30, 60],
    lowBattery: 0.2,
    noteWatchingEveryMs: 10 * SECOND
};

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
