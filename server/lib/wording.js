/** What the owner is told: in the app's notices, and in the server's alerts. */

/** The words for an event's `trigger`. */
export const TRIGGER_NAMES = {
    motion: "Motion",
    sound: "Sound",
    both: "Motion and sound"
};

const CAUSES = {
    manual: "By hand, on the sub phone.",
    geofence: "By auto switching.",
    siri: "By Siri or a shortcut.",
    remote: "From the main phone."
};

/** Why a paused sub phone is not watching. */
export const PAUSE_REASONS = {
    background: "The app left the sub phone's screen, so nothing is being watched.",
    noSensor: "Neither the camera nor the microphone can detect anything now.",
    noStorage:
        "The sub phone cannot store events. It holds a few in memory and keeps trying.",
    starting: "The camera and microphone are starting."
};

/** The `{ title, body }` for a change of mode. */
export const describeMode = ({ state, previousState, reason, changedBy }) => {
    if (state === "offline") {
        return previousState === "armed"
            ? {
                  title: "The armed sub phone went offline",
                  body: "It may have lost power or its connection."
              }
            : { title: "The sub phone went offline", body: "It was not watching." };
    }
    if (state === "paused") {
        return {
            title: "Away mode paused at the sub phone",
            body: PAUSE_REASONS[reason]
        };
    }
    if (previousState === "offline" && !changedBy) {
        const body = `Away mode is ${state === "armed" ? "on" : "off"}.`;
        return { title: "The sub phone is back online", body };
    }
    if (previousState === "paused" && state === "armed" && !changedBy)
        return { title: "Away mode is watching again", body: "It recovered by itself." };
    const verb = state === "armed" ? "started" : "stopped";
    return { title: `Away mode ${verb} at the sub phone`, body: CAUSES[changedBy] ?? "" };
};

const CAMERA_BACK = "The camera sees again";
const MICROPHONE_BACK = "The microphone hears again";
const POWER_BACK = "The sub phone is on power again";
const ROOM_AGAIN = "The sub phone has room again";
const MODEL_BACK = "People are told from pets again";
const NO_MOTION = "Motion is not detected.";
const NO_SOUND = "Sound is not detected.";

// For each of the contract's TROUBLES: its title, what it costs, and the title of its all-clear.
const TROUBLE_TEXTS = {
    covered: ["The camera is covered", NO_MOTION, CAMERA_BACK],
    dark: ["It is too dark for the camera", NO_MOTION, CAMERA_BACK],
    ignored: ["Every area of the picture is ignored", NO_MOTION, CAMERA_BACK],
    cameraStopped: [
        "The camera has stopped",
        `${NO_MOTION} It is being restarted.`,
        CAMERA_BACK
    ],
    cameraDenied: ["The camera is not allowed", NO_MOTION, CAMERA_BACK],
    microphoneStopped: [
        "The microphone has stopped",
        `${NO_SOUND} It is being restarted.`,
        MICROPHONE_BACK
    ],
    microphoneDenied: ["The microphone is not allowed", NO_SOUND, MICROPHONE_BACK],
    unplugged: ["The sub phone lost power", "It is running on its battery.", POWER_BACK],
    lowBattery: [
        "The sub phone's battery is low",
        "It is not charging, and detection stops when it runs out.",
        POWER_BACK
    ],
    storageLow: [
        "The sub phone is short of storage",
        "Clips with no person are the first to stop being kept.",
        ROOM_AGAIN
    ],
    storageFull: [
        "The sub phone's storage is almost full",
        "Events keep their photos, but no clip.",
        ROOM_AGAIN
    ],
    storageFailing: [
        "The sub phone failed to store an event",
        "Photos or clips may be missing.",
        "The sub phone is storing events again"
    ],
    modelSlow: [
        "The sub phone is slow to tell people from pets",
        "It checks fewer pictures.",
        MODEL_BACK
    ],
    modelDown: [
        "The sub phone cannot tell people from pets",
        "Events are kept, and are checked once it can.",
        MODEL_BACK
    ],
    screenMayLock: [
        "The sub phone's screen may lock",
        "A locked phone detects nothing. Its Auto-Lock must be set to Never.",
        "The sub phone's screen stays on again"
    ],
    grantMayLapse: [
        "The sub phone's browser may ask for the camera again",
        "With nobody there to answer, a reload would end the watch. Set Camera and Microphone to Allow in its settings for the site.",
        "The sub phone's browser keeps its camera access"
    ],
    serverFull: [
        "The server's storage is full",
        "Events stay on the sub phone until there is room.",
        "The server has room again"
    ]
};

/** The `{ title, body }` for one of the contract's TROUBLES. */
export const describeSubPhoneTrouble = (code) => {
    const [title, body] = TROUBLE_TEXTS[code];
    return { title, body };
};

const SEE_PHOTOS = "Open Home Camera to see the photos.";

const NOTICES = {
    person: () => ["A person was seen at home", SEE_PHOTOS],
    detection: ({ trigger }) => [
        `${TRIGGER_NAMES[trigger]} detected at home`,
        SEE_PHOTOS
    ],
    trouble: ({ code }) => TROUBLE_TEXTS[code],
    allClear: ({ code }) => [TROUBLE_TEXTS[code][2], ""],
    deleted: () => [
        "An event was deleted on the sub phone",
        "The main phone keeps what was sent."
    ],
    sendingOff: ({ by }) => [
        `Sending was turned off on the ${by} phone`,
        "New events stay on the sub phone. Those already sent are kept."
    ],
    subLeft: ({ wasArmed }) => [
        `The ${wasArmed ? "armed " : ""}sub phone disconnected`,
        "Nothing more will be heard from it. The events that it sent are kept."
    ],
    mainRemoved: () => [
        "The main phone was unpaired",
        "The sub phone removed it with the server's setup code."
    ],
    unlockFailed: () => ["Someone failed to unlock the sub phone", "The lock held."],
    pinReset: ({ by }) => [
        "The sub phone's PIN was reset",
        by === "main" ? "From the main phone." : "With the server's setup code."
    ],
    test: () => ["Home Camera alerts work", "This is the test that you asked for."]
};

/** The `{ title, body }` for a notice of the server's, or null for a type from a later release. */
export const describeNotice = (notice) => {
    const [title, body] = NOTICES[notice.type]?.(notice) ?? [];
    return title ? { title, body } : null;
};
