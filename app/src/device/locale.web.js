// In a browser expo-localization asks for the hour cycle without an hour, and gets none.
const { hour12 } = new Intl.DateTimeFormat([], { hour: "numeric" }).resolvedOptions();

/** Whether the browser's language writes 24-hour time. */
export const uses24HourClock = () => !hour12;

export { useLocales } from "expo-localization";
