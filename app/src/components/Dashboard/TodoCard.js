import { useSelector } from "react-redux";

import { useAgenda } from "@/hooks/useAgenda";
import { selectTasks } from "@/state/tasksSlice";
import { formatDue } from "@/utils/taskText";
import { dayOf } from "@/utils/time";

import Card from "./Card";
import Entry, { ENTRY_HEIGHT } from "./Entry";
import { moreThan, rowsThatFit } from "./rows";

/** Tasks that are due by today, then today's reminders, then the other open tasks. */
const TodoCard = ({ inView, now, height }) => {
    const today = dayOf(now);
    const { reminders = [] } = useAgenda(inView, today);
    const open = useSelector(selectTasks).filter(({ done }) => !done);
    const isDue = ({ due }) => due !== null && due <= today;
    const todos = [
        ...open.filter(isDue),
        ...reminders.map(({ title }) => ({ title, due: today })),
        ...open.filter((task) => !isDue(task))
    ];
    const rows = rowsThatFit(height, ENTRY_HEIGHT);

    return (
        <Card
            title="To-dos"
            message={todos.length === 0 && "Nothing to do"}
            note={moreThan(rows, todos)}
        >
            {todos.slice(0, rows).map(({ title, due }, index) => (
                <Entry
                    key={index}
                    title={title}
                    when={due && formatDue(due, today)}
                    whenTone={due < today ? "warning" : "muted"}
                />
            ))}
        </Card>
    );
};

export default TodoCard;
