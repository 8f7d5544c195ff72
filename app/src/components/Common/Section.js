import { StyleSheet, View } from "react-native";

import { colors, space } from "@/theme";

import Label from "./Label";

const Section = ({ title, children }) => (
    <View style={styles.section}>
        <Label role="heading" size="small" tone="muted" style={styles.title}>
            {title}
        </Label>
        {children}
    </View>
);

const styles = StyleSheet.create({
    section: {
        gap: space.md,
        paddingTop: space.md,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.line
    },
    title: { textTransform: "uppercase", letterSpacing: 1 }
});

export default Section;
