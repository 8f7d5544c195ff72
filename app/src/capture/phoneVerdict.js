import { PHONE_TEST } from "../config.js";

const RESTART = "Close other apps, restart the phone and test again.";
const COOL = "Let the phone cool, turn off Low Power Mode and test again.";

/** Each sensor's checks, as `[fails(facts), problem, remedy]`. An earlier one explains the later. */
const CHECKS = {
    camera: [
        [
            ({ isDenied }) => isDenied,
            "The camera is not allowed.",
            "Allow it in the phone's or the browser's settings."
        ],
        [({ quietMs }) => quietMs === Infinity, "The camera gave no picture.", RESTART],
        [
            ({ view }) => view === "dark",
            "The picture is black.",
            "Uncover the front camera, or turn on a light."
        ],
        [
            ({ view }) => view === "covered",
            "The picture shows nothing.",
            "Uncover and wipe the front camera, and point it at the room."
        ],
        [
            ({ wasRestarted, quietMs }) =>
                wasRestarted || quietMs > PHONE_TEST.quietMs.camera,
            "The picture froze or stopped during the test.",
            RESTART
        ],
        [({ hadErrors }) => hadErrors, "Some recordings could not be read.", RESTART],
        [
            ({ framesPerSecond }) => framesPerSecond < PHONE_TEST.leastFramesPerSecond,
            "The phone checks too few pictures, and may miss someone quick.",
            COOL
        ],
        [
            ({ hasFired }) => !hasFired,
            "No wave was seen.",
            "Test again and wave in view of the camera. If it is missed again, raise the motion sensitivity or ignore fewer areas."
        ]
    ],
    microphone: [
        [
            ({ isDenied }) => isDenied,
            "The microphone is not allowed.",
            "Allow it in the phone's or the browser's settings."
        ],
        [
            ({ quietMs }) => quietMs === Infinity,
            "The microphone gave no sound.",
            "End any call, disconnect headphones and test again."
        ],
        [
            ({ wasRestarted, quietMs }) =>
                wasRestarted || quietMs > PHONE_TEST.quietMs.microphone,
            "The microphone stopped during the test.",
            "End any call, disconnect headphones and test again."
        ],
        [
            ({ hasFired }) => !hasFired,
            "No clap was heard.",
            "Test again in a quiet room and clap near the phone. If it is missed again, raise the sound sensitivity."
        ]
    ],
    // With no recording there is nothing to try, and the camera's problem says so.
    clip: [[({ hasFailed }) => hasFailed, "The clip does not play.", RESTART]],
    model: [
        [
            ({ hasFailed }) => hasFailed,
            "People and pets cannot be told apart. Events are still kept.",
            RESTART
        ]
    ]
};

/**
 * Judges a test's `{ camera, microphone, clip, model }` facts. Returns a `headline`, and at most
 * one `{ problem, remedy }` for each in `problems`.
 */
export const judgePhone = (facts) => {
    const problems = Object.entries(CHECKS).flatMap(([part, checks]) => {
        const [, problem, remedy] = checks.find(([fails]) => fails(facts[part])) ?? [];
        return problem ? [{ problem, remedy }] : [];
    });
    const headline =
        problems.length === 0
            ? "This phone is ready. It saw the wave and heard the clap."
            : "This phone is not ready yet.";
    return { headline, problems };
};
