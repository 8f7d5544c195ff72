import { StyleSheet, View } from "react-native";

import { RADIUS, colors, space } from "@/theme";

import Label from "./Label";
import Touchable from "./Touchable";

/** A switch between a few `options`, each `{ value, label }`. With `fill` they share its width. */
const Segments = ({ label, options, value, fill, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
            <Touchable
                key={option.value}
                role="radio"
                label={option.label}
                aria-checked={option.value === value}
                onPress={() => onChange(option.value)}
                style={[
                    styles.option,
                    fill ? styles.fill : styles.padded,
                    option.value === value && styles.chosen
                ]}
            >
                <Label tone={option.value === value ? "ground" : "text"}>
                    {option.label}
                </Label>
            </Touchable>
        ))}
    </View>
);

const styles = StyleSheet.create({
    options: {
        flexDirection: "row",
        borderRadius: RADIUS,
        backgroundColor: colors.control
    },
    option: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS },
    fill: { flex: 1 },
    padded: { paddingHorizontal: space.md },
    chosen: { backgroundColor: colors.text }
});

export default Segments;
