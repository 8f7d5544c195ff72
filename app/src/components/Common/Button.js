import { ActivityIndicator, StyleSheet } from "react-native";

import { TOUCH, colors, space } from "@/theme";

import Label from "./Label";
import Touchable from "./Touchable";

const TONES = { primary: "ground", plain: "text", danger: "danger" };

/** `kind` is "primary" for a screen's main action, "plain" or "danger". */
const Button = ({
    label,
    icon: Icon,
    kind = "plain",
    busy,
    disabled,
    style,
    ...props
}) => {
    const color = colors[TONES[kind]];
    return (
        <Touchable
            label={label}
            disabled={disabled || busy}
            style={[styles.button, kind === "primary" && styles.primary, style]}
            {...props}
        >
            {busy ? (
                <ActivityIndicator color={color} />
            ) : (
                Icon && <Icon size={18} color={color} />
            )}
            <Label tone={TONES[kind]} style={styles.label}>
                {label}
            </Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: TOUCH / 2,
        backgroundColor: colors.control
    },
    primary: { backgroundColor: colors.text },
    label: { flexShrink: 1, textAlign: "center" }
});

export default Button;
