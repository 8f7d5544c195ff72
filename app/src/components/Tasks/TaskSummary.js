import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import BouncyCheckbox from "react-native-bouncy-checkbox";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { TOUCH, colors, space } from "@/theme";
import { formatDue } from "@/utils/taskText";

const SWIPE_POINTS = 2 * TOUCH;

const renderDelete = () => (
    <View aria-hidden style={styles.delete}>
        <Label tone="ground">Delete</Label>
    </View>
);

const TaskSummary = ({
    task: { title, due, done },
    today,
    onToggle,
    onEdit,
    onDelete
}) => {
    // In a browser, the end of a swipe also counts as a click on the row.
    const [swiping, setSwiping] = useState(false);
    const unlessSwiping = (onPress) => (swiping ? undefined : onPress);

    return (
        <Swipeable
            onSwipeableOpenStartDrag={() => setSwiping(true)}
            onSwipeableClose={() => setSwiping(false)}
            renderRightActions={renderDelete}
            rightThreshold={SWIPE_POINTS}
            onSwipeableOpen={onDelete}
            childrenContainerStyle={styles.row}
        >
            <BouncyCheckbox
                role="checkbox"
                aria-label={title}
                aria-checked={done}
                isChecked={done}
                TouchableComponent={Touchable}
                useBuiltInState={false}
                disableText
                fillColor={colors.muted}
                iconComponent={done && <Check size={16} color={colors.ground} />}
                onPress={unlessSwiping(onToggle)}
                style={styles.checkbox}
            />
            <Touchable
                label={`Edit ${title}`}
                onPress={unlessSwiping(onEdit)}
                style={styles.text}
            >
                <Label tone={done ? "muted" : "text"} style={done && styles.done}>
                    {title}
                </Label>
                {due && (
                    <Label size="small" tone={!done && due < today ? "warning" : "muted"}>
                        {formatDue(due, today)}
                    </Label>
                )}
            </Touchable>
        </Swipeable>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", backgroundColor: colors.ground },
    checkbox: { width: TOUCH },
    text: {
        flex: 1,
        minHeight: TOUCH + space.md,
        justifyContent: "center",
        paddingVertical: space.sm
    },
    done: { textDecorationLine: "line-through" },
    delete: {
        flex: 1,
        alignItems: "flex-end",
        justifyContent: "center",
        paddingRight: space.lg,
        backgroundColor: colors.danger
    }
});

export default TaskSummary;
