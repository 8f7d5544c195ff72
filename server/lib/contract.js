/** The limits and names that the server and the phones must agree on. */

const MINUTE_MS = 60_000;

export const ROLES = ["main", "sub"];
export const SENSITIVITIES = ["low", "med", "high"];
export const CARDS = ["weather", "calendar", "tasks", "headlines"];
export const TRIGGERS = ["motion", "sound", "both"];
export const LABELS = ["person", "pet"];
export const GAP_REASONS = ["background", "noSensor"];
export const CHANGED_BY = ["manual", "geofence", "siri", "remote"];

/** What can be wrong at the sub phone, each with the part that it is of. */
export const TROUBLES = {
    covered: "camera",
    dark: "camera",
    ignored: "camera",
    cameraStopped: "camera",
    cameraDenied: "camera",
    microphoneStopped: "microphone",
    microphoneDenied: "microphone",
    unplugged: "power",
    lowBattery: "power",
    storageLow: "space",
    storageFull: "space",
    storageFailing: "storing",
    modelSlow: "model",
    modelDown: "model",
    screenMayLock: "screen",
    grantMayLapse: "access",
    serverFull: "server"
};

export const RADIUS_M = { min: 100, max: 1000 };
export const ROTATE_SEC = { min: 5, max: 60 };
export const FEED_URL_MAX_LENGTH = 2000;

/** An event's three photos have the indexes 0 to 2, and its later photos any of these. */
export const LATER_PHOTOS = { most: 3, indexes: { min: 3, max: 999 } };

export const JOURNAL_BATCH = 50;
export const COMMAND_DETAIL_MAX_LENGTH = 200;

/** Characters in each code, not counting its dashes. */
export const CODE_LENGTH = { pairing: 8, setup: 12 };

export const RETENTION_MS = 7 * 24 * 60 * MINUTE_MS;
export const OFFLINE_AFTER_MS = 5 * MINUTE_MS;
export const COMMAND_LIFETIME_MS = 10 * MINUTE_MS;

/** Whether an event shows a person or was not checked for one. The People view lists these. */
export const mayShowPerson = ({ label, checked }) => label === "person" || !checked;

/** HomeSettings on a new install. */
export const DEFAULT_HOME_SETTINGS = {
    latitude: null,
    longitude: null,
    radiusM: 200,
    autoSwitch: false,
    syncToMain: false,
    fetchPeopleClips: false,
    motionSens: "med",
    soundSens: "med",
    keepAwake: true,
    rotateSec: 10,
    cards: CARDS,
    feedUrl: null,
    lockEvents: false
};

/** The shared settings in which the main phone's choice counts. */
export const MAIN_PHONES_SETTINGS = ["autoSwitch", "radiusM", "fetchPeopleClips"];
