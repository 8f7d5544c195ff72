import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { RADIUS, colors } from "@/theme";

import IconButton from "./IconButton";
import Label from "./Label";
import Row from "./Row";

/** A number that moves by `step` inside `range`, which is `{ min, max }`. */
const Stepper = ({ label, hint, value, unit, range: { min, max }, step, onChange }) => (
    <Row label={label} hint={hint}>
        <View style={styles.stepper}>
            <IconButton
                icon={Minus}
                label={`${label}: less`}
                disabled={value <= min}
                onPress={() => onChange(Math.max(min, value - step))}
            />
            <Label aria-live="polite" style={styles.value}>{`${value} ${unit}`}</Label>
            <IconButton
                icon={Plus}
                label={`${label}: more`}
                disabled={value >= max}
                onPress={() => onChange(Math.min(max, value + step))}
            />
        </View>
    </Row>
);

const styles = StyleSheet.create({
    stepper: {
        flexDirection: "row",
        alignItems: "center",
        borderRadius: RADIUS,
        backgroundColor: colors.control
    },
    value: { minWidth: 56, textAlign: "center" }
});

export default Stepper;
