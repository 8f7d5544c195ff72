import { StyleSheet, View } from "react-native";

import { RADIUS, colors, space } from "@/theme";

import Label from "./Label";
import Row from "./Row";
import Touchable from "./Touchable";

/** One of a few `options`, each `{ value, label }`. */
const Choice = ({ label, hint, options, value, onChange }) => (
    <View>
        <Row label={label} hint={hint} />
        <View role="radiogroup" aria-label={label} style={styles.options}>
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    role="radio"
                    label={option.label}
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={[styles.option, option.value === value && styles.chosen]}
                >
                    <Label tone={option.value === value ? "ground" : "text"}>
                        {option.label}
                    </Label>
                </Touchable>
            ))}
        </View>
    </View>
);

const styles = StyleSheet.create({
    options: {
        flexDirection: "row",
        marginTop: space.xs,
        borderRadius: RADIUS,
        backgroundColor: colors.control
    },
    option: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS
    },
    chosen: { backgroundColor: colors.text }
});

export default Choice;
