import { StyleSheet, View } from "react-native";

import Row from "@/components/Common/Row";
import { colors, space } from "@/theme";

/** A Row with an icon before it. */
const IconRow = ({ icon: Icon, ...row }) => (
    <View style={styles.row}>
        <Icon size={24} strokeWidth={1.5} color={colors.text} />
        <View style={styles.text}>
            <Row {...row} />
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.md,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.line
    },
    text: { flex: 1 }
});

export default IconRow;
