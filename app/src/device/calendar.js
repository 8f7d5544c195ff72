import {
    EntityTypes,
    ReminderStatus,
    getCalendarPermissions,
    getCalendars,
    getRemindersPermissions,
    listEvents,
    requestCalendarPermissions,
    requestRemindersPermissions
} from "expo-calendar";

const UNTITLED = "Untitled";
// As the Swift side spells it. The library's own EventStatus.CANCELED never matches.
const CANCELLED = "cancelled";

/** Whether this platform has a calendar that the app could read. */
export const HAS_CALENDAR = true;

/** "granted" when both Calendar and Reminders are allowed. Each works without the other. */
export const calendarPermission = async ({ ask } = {}) => {
    const statuses = [
        await (ask ? requestCalendarPermissions() : getCalendarPermissions()),
        await (ask ? requestRemindersPermissions() : getRemindersPermissions())
    ].map(({ status }) => status);
    return ["undetermined", "denied", "granted"].find((each) => statuses.includes(each));
};

/**
 * The events that touch the time between two Dates, earliest first, each
 * `{ title, allDay, startsAt, endsAt }`. Null when the calendar may not be read.
 */
export const calendarEvents = async (from, to) => {
    if (!(await getCalendarPermissions()).granted) return null;
    const events = await listEvents(await getCalendars(EntityTypes.EVENT), from, to);
    return events
        .filter(({ status }) => status !== CANCELLED)
        .map(({ title, allDay, startDate, endDate }) => ({
            title: title || UNTITLED,
            allDay,
            startsAt: startDate,
            endsAt: endDate
        }));
};

/** The unfinished reminders due between two Dates, each `{ title }`. */
export const openReminders = async (from, to) => {
    if (!(await getRemindersPermissions()).granted) return [];
    const lists = await getCalendars(EntityTypes.REMINDER);
    const reminders = await Promise.all(
        lists.map((list) => list.listReminders(from, to, ReminderStatus.INCOMPLETE))
    );
    return reminders.flat().map(({ title }) => ({ title: title || UNTITLED }));
};
