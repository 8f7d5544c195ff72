import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import { dayOf } from "@/utils/time";

import DayPicker from "./DayPicker";

const DueField = ({ due, onChange }) =>
    due ? (
        <View style={styles.field}>
            <DayPicker label="Due date" day={due} onChange={onChange} />
            <IconButton
                icon={X}
                label="Remove due date"
                repeats={false}
                onPress={() => onChange(null)}
            />
        </View>
    ) : (
        <Button
            icon={CalendarPlus}
            label="Set due date"
            onPress={() => onChange(dayOf(Date.now()))}
        />
    );

const styles = StyleSheet.create({
    field: { flexDirection: "row", alignItems: "center" }
});

export default DueField;
