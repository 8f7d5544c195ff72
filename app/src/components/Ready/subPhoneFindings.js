/** What the sub phone can tell of itself. */
import { powerTroubleOf } from "@/away/troubles";
import { OPEN_SETTINGS } from "@/utils/showError";

import { GO, fine, problem, unknown } from "./findings";

const BLIND = {
    dark: "The camera sees only darkness. Uncover it, or leave a lamp on.",
    covered: "The camera's view is blocked. Clear it, and face the screen to the room.",
    ignored: "Every area of the picture is ignored. Clear some.",
    down: "The camera has stopped. Close other apps that use it, or restart the phone."
};

const power = ({ sensors: { battery } }) => {
    if (powerTroubleOf(battery))
        return problem("Power", "Not on power. Plug this phone in.");
    return battery.level === null
        ? unknown(
              "Power",
              "The app is not told about power here. Look for the charging sign."
          )
        : fine("Power", "Plugged in.");
};

const screen = ({ screenMayLock }) =>
    screenMayLock
        ? problem(
              "Screen",
              "It may lock, and a locked phone detects nothing. In the iPhone's Settings, set Display & Brightness › Auto-Lock to Never. The app cannot see that setting, so this note will stay."
          )
        : fine("Screen", "It stays on while armed.");

const access = ({ sensors }) => {
    const topic = "Camera and microphone";
    const statuses = [sensors.motion, sensors.sound];
    const allow = "In the browser's Website Settings, set both to Allow, then reload.";
    if (statuses.includes("denied")) {
        const which = sensors.motion === "denied" ? "camera" : "microphone";
        const remedy = OPEN_SETTINGS ? "Allow it in the system's settings." : allow;
        return problem(topic, `The ${which} is not allowed. ${remedy}`, OPEN_SETTINGS);
    }
    if (sensors.grantMayLapse)
        return problem(topic, `The browser may ask again when nobody is home. ${allow}`);
    if (sensors.sound === "down")
        return problem(
            topic,
            "The microphone has stopped. End any call, or restart the phone."
        );
    return statuses.every((status) => status === "on")
        ? fine(topic, "Both are allowed and running.")
        : unknown(topic, "They are not both running yet.");
};

const view = ({ motion, hasLooked }) => {
    if (BLIND[motion]) return problem("View", BLIND[motion], GO.trial);
    if (motion !== "on") return unknown("View", "The camera is not running.");
    return hasLooked
        ? fine("View", "The camera sees the room now. At night it needs a lamp.")
        : unknown("View", "Looking, for a few seconds…");
};

const storage = ({ sensors }) => {
    const fault = sensors.storageFault ?? sensors.failure;
    if (fault)
        return problem(
            "Storage",
            "Storing has failed. Free some space, and restart the app."
        );
    if (sensors.space !== "ok")
        return problem(
            "Storage",
            "Space is short, so clips may not be kept. Delete events, or other things on this phone.",
            GO.events
        );
    return sensors.evictable
        ? unknown(
              "Storage",
              "There is room, but the browser may clear events if the phone fills up. Keep some space free."
          )
        : fine("Storage", "There is room for events.");
};

const restart = ({ sensors }) =>
    sensors.needsServerToStart &&
    problem(
        "Starting without the server",
        "This browser keeps no copy of the app. Trust the server's certificate, and do not use a private tab."
    );

const lock = ({ lockIsOn }) =>
    lockIsOn
        ? fine("Lock", "Only you can disarm this phone or open its events.")
        : problem(
              "Lock",
              "Anyone can disarm this phone and delete its events. Turn on the lock.",
              GO.settings
          );

/** The findings for `{ sensors, motion, hasLooked, screenMayLock, lockIsOn }`. */
export const subPhoneFindings = (facts) =>
    [power, screen, access, view, storage, restart, lock]
        .map((check) => check(facts))
        .filter(Boolean);
