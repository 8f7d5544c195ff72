/** expo-calendar as CalendarNextModule.swift behaves: dates cross as UTC strings. */

export const EntityTypes = { EVENT: "event", REMINDER: "reminder" };
export const ReminderStatus = { INCOMPLETE: "incomplete" };

const empty = () => ({
    access: { event: "undetermined", reminder: "undetermined" },
    // What the owner taps when asked.
    answer: "granted",
    // `{ title, startDate, endDate, allDay, status }`, with Dates. EventKit runs an all-day
    // event from local midnight to 23:59:59.
    events: [],
    // `{ title, dueDate, completed }`
    reminders: []
});

/** The phone's Calendar and Reminders. */
export const eventStore = { ...empty(), reset: () => Object.assign(eventStore, empty()) };

const permission = (entity) => async () => {
    const status = eventStore.access[entity];
    return { status, granted: status === "granted", canAskAgain: status !== "denied" };
};

const request = (entity) => () => {
    if (eventStore.access[entity] === "undetermined") {
        eventStore.access[entity] = eventStore.answer;
    }
    return permission(entity)();
};

const guard = (entity) => {
    if (eventStore.access[entity] !== "granted") {
        throw new Error(`${entity} permission is required to do this operation.`);
    }
};

export const getCalendarPermissions = permission("event");
export const getRemindersPermissions = permission("reminder");
export const requestCalendarPermissions = request("event");
export const requestRemindersPermissions = request("reminder");

const listReminders = async (from, to, status) => {
    guard("reminder");
    const isWanted = ({ completed, dueDate }) =>
        !completed && dueDate >= from && dueDate <= to;
    // Without a status, the dates are ignored.
    return eventStore.reminders
        .filter((reminder) => !status || isWanted(reminder))
        .map((reminder) => ({ ...reminder, dueDate: reminder.dueDate?.toISOString() }));
};

export const getCalendars = async (entity) => {
    (entity ? [entity] : ["event", "reminder"]).forEach(guard);
    return [{ id: entity, listReminders }];
};

export const listEvents = async (calendars, from, to) => {
    guard("event");
    return eventStore.events
        .filter(({ startDate, endDate }) => startDate <= to && endDate >= from)
        .sort((a, b) => a.startDate - b.startDate)
        .map((event) => ({
            allDay: false,
            status: "none",
            ...event,
            startDate: event.startDate.toISOString(),
            endDate: event.endDate.toISOString()
        }));
};
