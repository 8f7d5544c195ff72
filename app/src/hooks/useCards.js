import { CARDS } from "home-camera-server/contract";

import { HAS_CALENDAR } from "@/device/calendar";

import { useSetting } from "./useSetting";

/**
 * The dashboard's cards in order, and `choose(card, on)`. Where there is no calendar, its card
 * is off until it is turned on there. That is a setting of its own because `cards` is shared,
 * and a browser's default must not reach an iPhone.
 */
export const useCards = () => {
    const [chosen, setChosen] = useSetting("cards");
    const [isCalendarForced, forceCalendar] = useSetting("calendarInBrowser");
    const isOffered = (card) => card !== "calendar" || HAS_CALENDAR || isCalendarForced;

    const choose = (card, on) => {
        if (card === "calendar" && !HAS_CALENDAR) forceCalendar(on);
        setChosen(CARDS.filter((each) => (each === card ? on : chosen.includes(each))));
    };
    return [CARDS.filter((card) => chosen.includes(card) && isOffered(card)), choose];
};
