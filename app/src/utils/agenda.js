import moment from "moment";

import { calendarEvents, openReminders } from "@/device/calendar";

/**
 * The `events` (null without access) and `reminders` of a local `day`, all-day events first.
 * The day is 23 or 25 hours long when the clocks change.
 */
export const readAgenda = async (day) => {
    const from = moment(day).toDate();
    const to = moment(day).endOf("day").toDate();
    const [events, reminders] = await Promise.all([
        calendarEvents(from, to),
        openReminders(from, to)
    ]);
    // An event that ended at midnight touches today, but belongs to yesterday.
    const today = events?.filter(
        ({ startsAt, endsAt }) => new Date(endsAt) > from || new Date(startsAt) >= from
    );
    return { events: today?.sort((a, b) => b.allDay - a.allDay) ?? null, reminders };
};
