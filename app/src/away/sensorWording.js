/** Everything that the screens say about the camera's and the microphone's status. */

// For each status: the meter's word, the banner's trouble line, and what the owner can do.
const shared = (device) => ({
    on: {},
    off: { meter: "Off" },
    starting: { meter: "Starting…" },
    denied: { meter: "Not allowed", trouble: `${device} not allowed` },
    down: {
        meter: "Restarting…",
        trouble: `${device} stopped`,
        advice: `Restarting the ${device.toLowerCase()}.`
    }
});

/** `SENSOR_WORDING[sensor][status]` is `{ meter, trouble, advice }`, each if there is one. */
export const SENSOR_WORDING = {
    motion: {
        ...shared("Camera"),
        covered: {
            meter: "Covered",
            trouble: "Lens covered",
            advice: "Something is in front of the lens. Move it, or turn the phone to the room."
        },
        dark: {
            meter: "Too dark",
            trouble: "Too dark to see",
            advice: "The room is too dark for the camera. Leave a lamp on."
        },
        ignored: {
            meter: "All ignored",
            trouble: "Every area is ignored",
            advice: "The whole picture is ignored, so no motion counts. Change that in Try it."
        }
    },
    sound: shared("Microphone")
};

/** "motion and sound", "motion only" or "sound only" for these statuses; null if neither is on. */
export const describeDetecting = (statuses) => {
    const names = Object.keys(SENSOR_WORDING).filter((name) => statuses[name] === "on");
    if (names.length === 0) return null;
    return names.length === 1 ? `${names[0]} only` : names.join(" and ");
};
