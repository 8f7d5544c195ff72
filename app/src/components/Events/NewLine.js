import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { colors, space } from "@/theme";

const NewLine = () => (
    <View style={styles.row}>
        <View style={styles.line} />
        <Label size="small">Above: new since you last looked</Label>
        <View style={styles.line} />
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingVertical: space.sm
    },
    line: { flex: 1, height: 2, backgroundColor: colors.text }
});

export default NewLine;
