import moment from "moment";

import { TASKS } from "@/config";

// Spaces, joiners and direction marks: part of a title, but no title by themselves.
const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

/** A typed or pasted title as `{ title }`, or `{ error }` for the owner. */
export const readTitle = (typed) => {
    const title = typed.normalize().replace(/\s+/g, " ").trim();
    if (INVISIBLE.test(title)) return { error: "Type a title." };
    const { length } = [...title];
    return length > TASKS.titleMaxLength
        ? { error: `Use at most ${TASKS.titleMaxLength} characters. This has ${length}.` }
        : { title };
};

/** A due day as seen from `today`: "Today", "Tomorrow", "9 Jan" or "9 Jan 2028". */
export const formatDue = (due, today) => {
    const date = due.slice(0, 4) === today.slice(0, 4) ? "D MMM" : "D MMM YYYY";
    return moment(due).calendar(today, {
        lastDay: "[Yesterday]",
        sameDay: "[Today]",
        nextDay: "[Tomorrow]",
        lastWeek: date,
        nextWeek: date,
        sameElse: date
    });
};
