import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { colors, space } from "@/theme";

/** An icon, a label with its hint, and a control at the right. */
const IconRow = ({ icon: Icon, label, size, hint, children }) => (
    <View style={styles.row}>
        <Icon size={24} strokeWidth={1.5} color={colors.text} />
        <View style={styles.text}>
            <Label size={size}>{label}</Label>
            <Label size="small" tone="muted">
                {hint}
            </Label>
        </View>
        {children}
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
