import EyeOff from "lucide-react-native/icons/eye-off";
import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { colors, space } from "@/theme";
import { describeGap } from "@/utils/eventText";

const GapRow = ({ gap }) => {
    const { title, body } = describeGap(gap);
    return (
        <View style={styles.row}>
            <EyeOff size={20} color={colors.warning} />
            <View style={styles.text}>
                <Label tone="warning">{title}</Label>
                <Label size="small" tone="muted">
                    {body}
                </Label>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        gap: space.md,
        paddingVertical: space.md,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.line
    },
    text: { flex: 1 }
});

export default GapRow;
