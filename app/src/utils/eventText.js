import moment from "moment";

import { DAY, HOUR, MINUTE, SECOND } from "@/config";

import { dayOf, formatTime } from "./time";

/** The words for an event's `trigger`. */
export const TRIGGERS = { motion: "Motion", sound: "Sound", both: "Motion and sound" };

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
export const formatExpiry = ({ expiresAt }, now) => {
    const left = Math.max(MINUTE, Date.parse(expiresAt) - now);
    const days = Math.floor(left / DAY);
    const hours = Math.floor((left % DAY) / HOUR);
    const minutes = Math.floor((left % HOUR) / MINUTE);
    if (days) return `Expires in ${days} d ${hours} h`;
    return hours ? `Expires in ${hours} h ${minutes} min` : `Expires in ${minutes} min`;
};

/**
 * Sections `{ key, title, data }` for events that are newest first, less those that have
 * expired. ISO times are compared as text, so thousands of rows cost next to nothing.
 */
export const groupByDay = (events, now) => {
    const nowIso = new Date(now).toISOString();
    const days = [];
    for (const event of events) {
        if (event.expiresAt <= nowIso) continue;
        if (days.length === 0 || event.detectedAt < days.at(-1).key) {
            const key = moment(event.detectedAt).startOf("day").toISOString();
            days.push({ key, title: formatDay(event.detectedAt, now), data: [] });
        }
        days.at(-1).data.push(event);
    }
    return days;
};
