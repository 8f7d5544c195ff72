import { useLocalSearchParams } from "expo-router";

/** Which events this screen is about, by its address: "all" or "people". */
export const useEventView = () =>
    useLocalSearchParams().view === "people" ? "people" : "all";
