import { Pressable, StyleSheet } from "react-native";

import { DISABLED, PRESSED, TOUCH } from "@/theme";

import { shieldTap } from "./TapShield";

/**
 * Anything that can be tapped: large enough for a thumb, and dimmed while pressed. A double tap
 * counts as one, unless the control `repeats`.
 */
const Touchable = ({
    label,
    role = "button",
    disabled,
    disabledStyle = DISABLED,
    repeats,
    onPress,
    style,
    ...props
}) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
        onPress={(event) => {
            if (!repeats) shieldTap(event);
            return onPress?.(event);
        }}
        style={({ pressed }) => [
            styles.target,
            style,
            pressed && PRESSED,
            disabled && disabledStyle
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: TOUCH, minHeight: TOUCH }
});

export default Touchable;
