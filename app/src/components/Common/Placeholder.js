import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import Label from "./Label";

/** Fills a screen that has nothing to show, and says what to do next. */
const Placeholder = ({ title, hint, children }) => (
    <View style={styles.placeholder}>
        <Label size="heading" style={styles.centred}>
            {title}
        </Label>
        {Boolean(hint) && (
            <Label tone="muted" style={styles.centred}>
                {hint}
            </Label>
        )}
        {children}
    </View>
);

const styles = StyleSheet.create({
    placeholder: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
        padding: space.lg
    },
    centred: { textAlign: "center" }
});

export default Placeholder;
