import { StyleSheet, TextInput, View } from "react-native";

import { FONT, RADIUS, TOUCH, colors, space, type } from "@/theme";

import Label from "./Label";

/** A labelled text input, with its error or else its hint below it. */
const Field = ({ label, hint, error, style, ...props }) => (
    <View style={[styles.field, style]}>
        <Label>{label}</Label>
        <TextInput
            aria-label={label}
            keyboardAppearance="dark"
            placeholderTextColor={colors.muted}
            style={styles.input}
            {...props}
        />
        {Boolean(error || hint) && (
            <Label
                role={error ? "alert" : undefined}
                size="small"
                tone={error ? "danger" : "muted"}
            >
                {error || hint}
            </Label>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: space.xs },
    input: {
        minHeight: TOUCH,
        paddingHorizontal: space.md,
        borderRadius: RADIUS,
        backgroundColor: colors.control,
        color: colors.text,
        fontFamily: FONT,
        fontSize: type.body.fontSize
    }
});

export default Field;
