import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import { MINUTE } from "@/config";
import { useNow } from "@/hooks/useNow";
import { selectTasks, taskAdded } from "@/state/tasksSlice";
import { space } from "@/theme";
import { dayOf } from "@/utils/time";

import TaskForm from "./TaskForm";
import TaskRow from "./TaskRow";

const Tasks = () => {
    const dispatch = useDispatch();
    const tasks = useSelector(selectTasks);
    const today = dayOf(useNow(MINUTE));

    return (
        <Screen title="Tasks" scroll={false}>
            <FlatList
                data={tasks}
                renderItem={({ item }) => <TaskRow task={item} today={today} />}
                windowSize={5}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <TaskForm onSave={(fields) => dispatch(taskAdded(fields))} />
                }
                ListEmptyComponent={
                    <Placeholder
                        title="No tasks yet"
                        hint="Tasks that you add here show on the dashboard."
                    />
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    list: { flexGrow: 1, paddingBottom: space.xl }
});

export default Tasks;
