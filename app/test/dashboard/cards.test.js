import { runInThisContext } from "node:vm";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { eventStore } from "expo-calendar";
import { region } from "expo-localization";
import { Provider } from "react-redux";

import CalendarCard from "@/components/Dashboard/CalendarCard";
import TodoCard from "@/components/Dashboard/TodoCard";
import CalendarAccess from "@/components/Settings/CalendarAccess";
import DayPicker from "@/components/Tasks/DayPicker";
import { calendarPermission } from "@/device/calendar";
import { store } from "@/state";
import { taskAdded } from "@/state/tasksSlice";

// Jest's process.env is a copy, and only the real one sets the time zone.
const { env } = runInThisContext("process");
const realZone = env.TZ;

const local = (time) => new Date(`2027-${time}`);
const timed = (title, from, to, more) => ({
    title,
    startDate: local(from),
    endDate: local(to),
    ...more
});
const allDay = (title, day) =>
    timed(title, `${day}T00:00`, `${day}T23:59:59`, { allDay: true });

const show = (element) => {
    const forgetful = { gcTime: Infinity };
    const client = new QueryClient({
        defaultOptions: { queries: forgetful, mutations: forgetful }
    });
    const wrapper = ({ children }) => (
        <Provider store={store}>
            <QueryClientProvider client={client}>{children}</QueryClientProvider>
        </Provider>
    );
    render(element, { wrapper });
};
const card = (Card, time, height = 400) => (
    <Card inView now={+local(time)} height={height} />
);
const lines = () => screen.getAllByText(/./).map(({ props }) => props.children);

beforeEach(() => {
    eventStore.reset().access = { event: "granted", reminder: "granted" };
    region.uses24hourClock = true;
});
afterEach(() => (realZone ? (env.TZ = realZone) : delete env.TZ));

describe.each([
    ["America/Los_Angeles", 8],
    ["Pacific/Auckland", -13]
])("in %s", (zone, hoursBehindUtc) => {
    beforeEach(() => {
        env.TZ = zone;
        expect(local("01-06T12:00").getTimezoneOffset()).toBe(hoursBehindUtc * 60);
    });

    test("all-day events fall on their day, and turn at midnight", async () => {
        eventStore.events = [
            allDay("Bins", "01-05"),
            allDay("Birthday", "01-06"),
            allDay("Trip", "01-07"),
            timed("Party", "01-05T21:00", "01-06T00:00")
        ];
        show(card(CalendarCard, "01-06T00:00"));
        await screen.findByText("Birthday");
        expect(lines()).toEqual(["Today", "Birthday", "All day"]);

        screen.rerender(card(CalendarCard, "01-06T23:59"));
        expect(lines()).toEqual(["Today", "Birthday", "All day"]);

        screen.rerender(card(CalendarCard, "01-07T00:00"));
        await screen.findByText("Trip");
        expect(lines()).toEqual(["Today", "Trip", "All day"]);
    });

    test("the iPhone's date picker gives the local day", () => {
        const onChange = jest.fn();
        render(<DayPicker label="Due date" day="2027-01-06" onChange={onChange} />);
        const picker = screen.getByLabelText("Due date");
        expect(picker.props.date).toBe(+local("01-06T00:00"));
        fireEvent(picker, "change", {
            nativeEvent: { timestamp: +local("01-09T00:00") }
        });
        expect(onChange).toHaveBeenCalledWith("2027-01-09");
    });
});

test.each([
    ["23", "03-14", "03-15"],
    ["25", "11-07", "11-08"]
])("a day of %s hours has its own events only", async (_hours, day, next) => {
    env.TZ = "America/Los_Angeles";
    eventStore.events = [
        timed("Late film", `${day}T23:30`, `${day}T23:50`),
        timed("Night bus", `${next}T00:10`, `${next}T00:40`)
    ];
    show(card(CalendarCard, `${day}T12:00`));
    await screen.findByText("Late film");
    expect(lines()).toEqual(["Today", "Late film", "23:30"]);
});

test("a full card drops what is over, and counts the rest", async () => {
    region.uses24hourClock = false;
    eventStore.events = [
        timed("Breakfast", "01-06T07:00", "01-06T08:00"),
        timed("Night shift", "01-05T22:00", "01-06T10:00"),
        timed("Called off", "01-06T11:00", "01-06T12:00", { status: "cancelled" }),
        timed("Dentist", "01-06T14:30", "01-06T15:00"),
        timed("Choir", "01-06T19:00", "01-06T20:00")
    ];
    show(card(CalendarCard, "01-06T09:00", 190));
    await screen.findByText("Dentist");
    expect(lines()).toEqual([
        "Today",
        "Night shift",
        "Until 10:00 AM",
        "Dentist",
        "2:30 PM",
        "1 more"
    ]);
});

test("today's reminders join the open tasks, even with the calendar denied", async () => {
    eventStore.access.event = "denied";
    eventStore.reminders = [
        { title: "Take out bins", dueDate: local("01-06T00:00") },
        { title: "Done already", dueDate: local("01-06T09:00"), completed: true },
        { title: "Tomorrow's", dueDate: local("01-07T00:00") },
        { title: "Undated" }
    ];
    store.dispatch(taskAdded({ title: "Someday", due: null }));
    store.dispatch(taskAdded({ title: "Late", due: "2027-01-05" }));
    store.dispatch(taskAdded({ title: "Finished", due: null, done: true }));
    show(card(TodoCard, "01-06T12:00"));
    await screen.findByText("Take out bins");
    expect(lines()).toEqual([
        "To-dos",
        "Late",
        "Yesterday",
        "Take out bins",
        "Today",
        "Someday"
    ]);
});

test("the calendar is optional: the card never asks, and Settings does", async () => {
    eventStore.reset();
    show(card(CalendarCard, "01-06T12:00"));
    await screen.findByText("No calendar access");
    expect(screen.queryByText("No events today")).toBeNull();
    expect(await calendarPermission()).toBe("undetermined");

    eventStore.answer = "denied";
    screen.rerender(<CalendarAccess />);
    fireEvent.press(await screen.findByLabelText("Allow Calendar and Reminders"));
    expect(await screen.findByLabelText("Open system settings")).toBeOnTheScreen();
});
