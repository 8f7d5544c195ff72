import { getCalendars } from "expo-localization";

/** Whether the phone is set to 24-hour time. */
export const uses24HourClock = () => getCalendars()[0].uses24hourClock;

export { useLocales } from "expo-localization";
