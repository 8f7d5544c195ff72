import { useAgenda } from "@/hooks/useAgenda";
import { dayOf, formatTime } from "@/utils/time";

import Card from "./Card";
import Entry, { ENTRY_HEIGHT } from "./Entry";
import { moreThan, rowsThatFit } from "./rows";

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
    if (!events?.length) {
        const note = events === null && "No calendar is connected. See Settings.";
        return <Card title="Today" message="No events today" note={note} />;
    }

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
