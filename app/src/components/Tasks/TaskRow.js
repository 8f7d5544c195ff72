import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { toast } from "sonner-native";

import { taskAdded, taskChanged, taskDeleted } from "@/state/tasksSlice";
import { colors } from "@/theme";

import TaskForm from "./TaskForm";
import TaskSummary from "./TaskSummary";
import { drafts } from "./drafts";

/** A task in the list, which turns into its form when tapped. */
const TaskRow = ({ task, today }) => {
    const dispatch = useDispatch();
    const [editing, setEditing] = useState(drafts.has(task.id));

    const change = (fields) => dispatch(taskChanged({ id: task.id, ...fields }));
    const close = () => {
        drafts.delete(task.id);
        setEditing(false);
    };
    const remove = () => {
        close();
        dispatch(taskDeleted(task.id));
        const notice = toast("Task deleted", {
            action: {
                label: "Undo",
                onClick: () => {
                    toast.dismiss(notice);
                    dispatch(taskAdded(task));
                }
            }
        });
    };

    return (
        <View style={styles.row}>
            {editing ? (
                <TaskForm
                    task={task}
                    onSave={(fields) => {
                        change(fields);
                        close();
                    }}
                    onCancel={close}
                    onDelete={remove}
                />
            ) : (
                <TaskSummary
                    task={task}
                    today={today}
                    onToggle={() => change({ done: !task.done })}
                    onEdit={() => setEditing(true)}
                    onDelete={remove}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line }
});

export default memo(TaskRow);
