/** A browser has no way to the phone's calendar or reminders. */

export const HAS_CALENDAR = false;

export const calendarPermission = async () => "unavailable";

export const calendarEvents = async () => null;

export const openReminders = async () => [];
