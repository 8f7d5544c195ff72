/** Opens this app's page in the system's Settings. */
export { openSettings as openSystemSettings } from "expo-linking";
