import { ActivityIndicator, StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { RADIUS, colors, space } from "@/theme";

/** The ground for a photo or clip, or for the `message` that stands in for one. */
const MediaBox = ({ busy, message, style, children, ...props }) => (
    <View style={[styles.box, style ?? styles.notice]} {...props}>
        {busy && <ActivityIndicator color={colors.muted} />}
        {Boolean(message) && (
            <Label size="small" tone="muted" style={styles.message}>
                {message}
            </Label>
        )}
        {children}
    </View>
);

const styles = StyleSheet.create({
    box: {
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
        overflow: "hidden",
        borderRadius: RADIUS,
        backgroundColor: colors.raised
    },
    notice: { minHeight: 140, padding: space.md },
    message: { paddingHorizontal: space.lg, textAlign: "center" }
});

export default MediaBox;
