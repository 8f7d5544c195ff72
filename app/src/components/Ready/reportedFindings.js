/** What the main phone can tell of the sub phone, from what that last reported. */
import { TROUBLES } from "home-camera-server/contract";
import { describeSubPhoneTrouble } from "home-camera-server/wording";

import { isFresh } from "@/sync/main/subPhoneStatus";

import { fine, problem, unknown } from "./findings";

const SUB_PHONE = "Sub phone";
const ON_SUB_PHONE = "Open “Ready to leave?” on the sub phone.";

const isAbout =
    (...groups) =>
    (code) =>
        groups.includes(TROUBLES[code]);
const isAboutAccess = (code) =>
    code === "cameraDenied" || isAbout("access", "microphone")(code);

// `whenQuiet` is the finding for an armed phone that reports none of the topic's troubles.
const TOPICS = [
    {
        topic: "Power",
        matches: isAbout("power"),
        remedy: "Plug it in.",
        whenQuiet: (topic) =>
            unknown(
                topic,
                "No loss of power is reported, but Safari cannot tell. Look for the charging sign."
            )
    },
    {
        topic: "Screen",
        matches: isAbout("screen"),
        remedy: "In its Settings, set Display & Brightness › Auto-Lock to Never. The app cannot see that setting, so this note will stay.",
        whenQuiet: (topic) => fine(topic, "It stays on.")
    },
    {
        topic: "Camera and microphone",
        matches: isAboutAccess,
        remedy: `${ON_SUB_PHONE} It has the steps.`,
        whenQuiet: (topic, { motion, sound }) =>
            motion === "on" && sound === "on"
                ? fine(topic, "Both are allowed and running.")
                : unknown(topic, `They are not both running. ${ON_SUB_PHONE}`)
    },
    {
        topic: "View",
        matches: (code) => isAbout("camera")(code) && !isAboutAccess(code),
        remedy: "Clear its view, leave a lamp on, and check it with Try it.",
        whenQuiet: (topic, { motion }) =>
            motion === "on"
                ? fine(topic, "The camera sees the room now. At night it needs a lamp.")
                : unknown(topic, "The camera is not running.")
    },
    {
        topic: "Storage",
        matches: isAbout("space", "storing", "server"),
        remedy: "Delete events, or free some space there.",
        whenQuiet: (topic) => fine(topic, "There is room for events.")
    }
];

// A sub phone reports its troubles only while it is armed.
const whySilent = (known, connection, now) => {
    if (!isFresh(known, connection, now))
        return unknown(
            SUB_PHONE,
            "There is no fresh news of its power, screen, camera or storage."
        );
    if (known.state === "offline")
        return problem(
            SUB_PHONE,
            "It is offline. Check its power and Wi-Fi, and open the app on it."
        );
    if (known.reason === "background")
        return problem(SUB_PHONE, "The app has left its screen. Open it there again.");
    if (known.state === "idle" || known.reason === "starting")
        return unknown(
            SUB_PHONE,
            `It reports its power, screen, camera and storage only once it is armed. Arm it, or open “Ready to leave?” there.`
        );
    return null;
};

/** The findings for the sub phone's `known` state, as the poll stored it. */
export const reportedFindings = (known, connection, now) => {
    const lock = unknown(
        "Lock",
        `The sub phone does not report its lock. ${ON_SUB_PHONE}`
    );
    const silence = whySilent(known, connection, now);
    if (silence) return [silence, lock];

    const codes = [
        ...(known.troubles ?? []),
        ...(known.reason === "noStorage" ? ["storageFailing"] : [])
    ];
    const reported = TOPICS.map(({ topic, matches, remedy, whenQuiet }) => {
        const titles = [...new Set(codes)]
            .filter(matches)
            .map((code) => `${describeSubPhoneTrouble(code).title}.`);
        return titles.length > 0
            ? problem(topic, [...titles, remedy].join(" "))
            : whenQuiet(topic, known.sensors);
    });
    return [...reported, lock];
};
