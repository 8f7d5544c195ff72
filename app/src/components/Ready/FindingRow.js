import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import { colors, space } from "@/theme";

const LOOKS = {
    problem: { Icon: TriangleAlert, tone: "warning" },
    unknown: { Icon: CircleQuestionMark, tone: "text" },
    fine: { Icon: Check, tone: "text" }
};

const FindingRow = ({ topic, status, text, action }) => {
    const { Icon, tone } = LOOKS[status];
    return (
        <View testID={`${status}: ${topic}`} style={styles.row}>
            <Icon size={22} color={colors[tone]} />
            <View style={styles.text}>
                <Label tone={tone}>{topic}</Label>
                <Label size="small" tone="muted">
                    {text}
                </Label>
                {action && (
                    <Button
                        label={action.label}
                        onPress={action.onPress ?? (() => router.navigate(action.href))}
                        style={styles.action}
                    />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.md },
    text: { flex: 1 },
    action: { alignSelf: "flex-start", marginTop: space.sm }
});

export default FindingRow;
