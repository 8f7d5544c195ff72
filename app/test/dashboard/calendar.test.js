import { fireEvent, screen } from "@testing-library/react-native";

import { DASHBOARD, SECOND } from "@/config";

import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";

const ALLOW = "Allow Calendar and Reminders";

const eventStore = () => require("expo-calendar").eventStore;
const todayAt = (hour) => new Date(2027, 0, 6, hour);

const openDashboard = async (cards, calendar) => {
    const app = await renderApp({
        role: "sub",
        settings: { cards },
        prepare: () =>
            Object.assign(eventStore().reset(), {
                events: [
                    { title: "Dentist", startDate: todayAt(14), endDate: todayAt(15) }
                ],
                reminders: [{ title: "Take out bins", dueDate: todayAt(18) }],
                ...calendar
            })
    });
    const layout = { width: 320, height: 400 };
    await app.perform(() =>
        fireEvent(screen.getByTestId("deck"), "layout", { nativeEvent: { layout } })
    );
    return app;
};

const answerInSettings = async (app) => {
    await app.press("Settings");
    await app.press(ALLOW);
};

test("once allowed in Settings, the day's events and reminders are on their cards", async () => {
    const app = await openDashboard(["calendar", "tasks"]);
    expect(screen.getByText("No calendar access")).toBeOnTheScreen();
    expect(eventStore().access.event).toBe("undetermined");

    await answerInSettings(app);
    expect(screen.queryByRole("button", { name: ALLOW })).toBeNull();
    await app.press("Back");
    expect(screen.getByText("Dentist")).toBeOnTheScreen();
    await phone.advance(11 * SECOND);
    expect(screen.getByText("Take out bins")).toBeOnTheScreen();
});

test("a refusal is not shown as a free day, and can be undone in the system's settings", async () => {
    const app = await openDashboard(["calendar"], { answer: "denied" });
    await answerInSettings(app);
    expect(
        screen.getByRole("button", { name: "Open system settings" })
    ).toBeOnTheScreen();
    await app.press("Back");
    expect(screen.getByText("No calendar access")).toBeOnTheScreen();

    await app.setAppState("background");
    eventStore().access.event = "granted";
    await app.setAppState("active");
    expect(screen.getByText("Dentist")).toBeOnTheScreen();
});

test("a calendar that fails says why, and is read again", async () => {
    const failing = {
        filter: () => {
            throw new Error("The calendar database is busy.");
        }
    };
    await openDashboard(["calendar"], {
        access: { event: "granted", reminder: "granted" },
        events: failing
    });
    expect(screen.getByText("Calendar unavailable")).toBeOnTheScreen();
    expect(screen.getByText("The calendar database is busy.")).toBeOnTheScreen();

    eventStore().events = [];
    await phone.advance(DASHBOARD.calendarEveryMs + SECOND);
    expect(screen.getByText("No events today")).toBeOnTheScreen();
});
