import { StyleSheet, View } from "react-native";

import { TOUCH, space } from "@/theme";

import Label from "./Label";

/** A label and its hint, with a control at the right. */
const Row = ({ label, hint, children }) => (
    <View style={styles.row}>
        <View style={styles.text}>
            <Label>{label}</Label>
            {Boolean(hint) && (
                <Label size="small" tone="muted">
                    {hint}
                </Label>
            )}
        </View>
        {children}
    </View>
);

const styles = StyleSheet.create({
    row: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.md },
    text: { flex: 1 }
});

export default Row;
