import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import Field from "@/components/Common/Field";
import IconButton from "@/components/Common/IconButton";
import { space } from "@/theme";
import { readTitle } from "@/utils/taskText";

import DueField from "./DueField";
import { drafts } from "./drafts";

const BLANK = { title: "", due: null };

/** Edits `task`, or adds one task after another when there is none. */
const TaskForm = ({ task, onSave, onCancel, onDelete }) => {
    const id = task?.id ?? "new";
    const [draft, setDraft] = useState(drafts.get(id) ?? task ?? BLANK);
    const [resumed] = useState(drafts.has(id));
    const [error, setError] = useState();

    const change = (fields) => {
        drafts.set(id, { ...draft, ...fields });
        setDraft(drafts.get(id));
        setError();
    };
    const save = () => {
        const { title, error } = readTitle(draft.title);
        setError(error);
        if (error) return;
        drafts.delete(id);
        setDraft(BLANK);
        onSave({ title, due: draft.due });
    };

    return (
        <View style={styles.form}>
            <Field
                label={task ? "Title" : "New task"}
                value={draft.title}
                error={error}
                autoFocus={Boolean(task) && !resumed}
                returnKeyType="done"
                onChangeText={(title) => change({ title })}
                onSubmitEditing={save}
            />
            <View style={styles.controls}>
                <DueField due={draft.due} onChange={(due) => change({ due })} />
                <View style={styles.buttons}>
                    {task && (
                        <>
                            <IconButton
                                icon={Trash}
                                label="Delete"
                                repeats={false}
                                onPress={onDelete}
                            />
                            <Button label="Cancel" onPress={onCancel} />
                        </>
                    )}
                    <Button label={task ? "Save" : "Add"} kind="primary" onPress={save} />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    form: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
    controls: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
    buttons: { flexDirection: "row", gap: space.sm, marginLeft: "auto" }
});

export default TaskForm;
