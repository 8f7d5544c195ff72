import { HAS_CALENDAR } from "@/device/calendar";
import { useAgenda } from "@/hooks/useAgenda";
import { dayOf, formatTime } from "@/utils/time";

import Card from "./Card";
import Entry, { ENTRY_HEIGHT } from "./Entry";
import { moreThan, rowsThatFit } from "./rows";

const UNREADABLE = HAS_CALENDAR
    ? { message: "No calendar access", note: "Allow it in Settings." }
    : { message: "No calendar in a browser", note: "The iPhone app can read it." };

const timeOf = ({ allDay, startsAt, endsAt }, today) => {
    if (allDay) return "All day";
    if (dayOf(startsAt) === today) return formatTime(startsAt);
    return dayOf(endsAt) === today ? `Until ${formatTime(endsAt)}` : "All day";
};

const CalendarCard = ({ inView, now, height }) => {
    const today = dayOf(now);
    const { events, error } = useAgenda(inView, today);

    if (error)
        return <Card title="Today" message="Calendar unavailable" note={error.message} />;
    if (events === undefined) return <Card title="Today" message="Loading…" />;
    if (events === null) return <Card title="Today" {...UNREADABLE} />;
    if (events.length === 0) return <Card title="Today" message="No events today" />;

    const rows = rowsThatFit(height, ENTRY_HEIGHT);
    const isOver = ({ endsAt }) => Date.parse(endsAt) < now;
    const listed =
        events.length > rows ? events.filter((event) => !isOver(event)) : events;
    return (
        <Card
            title="Today"
            message={listed.length === 0 && "No more events today"}
            note={moreThan(rows, listed)}
        >
            {listed.slice(0, rows).map((event, index) => (
                <Entry
                    key={index}
                    title={event.title}
                    when={timeOf(event, today)}
                    tone={isOver(event) ? "muted" : "text"}
                />
            ))}
        </Card>
    );
};

export default CalendarCard;
