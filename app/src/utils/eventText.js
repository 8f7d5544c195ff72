import { TRIGGER_NAMES } from "home-camera-server/wording";
import moment from "moment";

import { DAY, HOUR, MINUTE, SECOND } from "@/config";

import { dayOf, formatTime } from "./time";

/** The words for an event's `label`. */
export const LABELS = { person: "Person", pet: "Pet" };

/** "Today", "Yesterday" or "Monday 4 January". */
export const formatDay = (time, now) => {
    if (dayOf(time) === dayOf(now)) return "Today";
    if (dayOf(time) === dayOf(moment(now).subtract(1, "day"))) return "Yesterday";
    return moment(time).format("dddd D MMMM");
};

/** "20:03" for a time today, and otherwise "Mon 4 Jan, 20:03". */
export const formatMoment = (time, now) =>
    dayOf(time) === dayOf(now)
        ? formatTime(time)
        : `${moment(time).format("ddd D MMM")}, ${formatTime(time)}`;

/** "0:04:09", or "2 d 3:04:09". It is never negative, though the clock be set back. */
export const formatElapsed = (ms) => {
    const whole = Math.max(0, Math.round(ms / SECOND)) * SECOND;
    const time = moment.utc(whole).format("H:mm:ss");
    return whole < DAY ? time : `${Math.floor(whole / DAY)} d ${time}`;
};

/** "Expires in 6 d 23 h", "Expires in 3 h 20 min" or "Expires in 5 min". */
export const formatExpiry = ({ expiresAt }, now) =>
    `Expires in ${formatSpan(Math.max(MINUTE, Date.parse(expiresAt) - now))}`;

/** "Person · motion and sound", "Pet · motion", "Sound", or "Motion · not checked". */
export const describeEvent = ({ label, checked, trigger }) => {
    if (label) return `${LABELS[label]} · ${TRIGGER_NAMES[trigger].toLowerCase()}`;
    return checked ? TRIGGER_NAMES[trigger] : `${TRIGGER_NAMES[trigger]} · not checked`;
};

/** "1 event" or "31 events". */
export const countEvents = (count) => `${count} event${count === 1 ? "" : "s"}`;

/** "Pet, 03:26–04:09, 31 events", for a run that is newest first and may have `more` to load. */
export const describeRun = ({ events, more }) => {
    const who = events.some(({ label }) => label === "pet") ? LABELS.pet : "No person";
    const span = `${formatTime(events.at(-1).detectedAt)}–${formatTime(events[0].detectedAt)}`;
    return `${who}, ${span}, ${events.length}${more ? "+" : ""} events`;
};

/** "45 s", "12 min", "3 h 20 min" or "13 d 4 h". */
export const formatSpan = (ms) => {
    if (ms < MINUTE) return `${Math.max(0, Math.round(ms / SECOND))} s`;
    const days = Math.floor(ms / DAY);
    const hours = Math.floor((ms % DAY) / HOUR);
    const minutes = Math.floor((ms % HOUR) / MINUTE);
    if (days) return `${days} d ${hours} h`;
    return hours ? `${hours} h ${minutes} min` : `${minutes} min`;
};

const GAP_REASONS = {
    background: "The app was closed or hidden, or the phone was locked or off.",
    noSensor: "Neither the camera nor the microphone could detect anything.",
    noStorage: "The sub phone cannot store events. It holds a few in memory.",
    offline:
        "It may have lost power or its connection. If it is still watching, its events will follow."
};

/** The `{ title, body }` for a stretch in which the armed phone was not watching. */
export const describeGap = ({ from, until, reason }) => {
    const what = reason === "offline" ? "Sub phone offline" : "Not watching";
    const when = until
        ? `for ${formatSpan(Date.parse(until) - Date.parse(from))} from ${formatTime(from)}`
        : `since ${formatTime(from)}`;
    return { title: `${what} ${when}`, body: GAP_REASONS[reason] };
};
