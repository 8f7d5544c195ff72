/** A browser has no way to the phone's calendar or reminders. */

export const calendarPermission = async () => "unavailable";

export const calendarEvents = async () => null;

export const openReminders = async () => [];
