import { Pressable, StyleSheet } from "react-native";

import { DISABLED, PRESSED, TOUCH } from "@/theme";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
const Touchable = ({
    label,
    role = "button",
    disabled,
    disabledStyle = DISABLED,
    style,
    ...props
}) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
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
