import { StyleSheet, Text } from "react-native";

import { FONT, colors, type } from "@/theme";

/** All of the app's text. `size` is a key of the type scale and `tone` of the palette. */
const Label = ({ size = "body", tone = "text", style, ...props }) => (
    <Text
        maxFontSizeMultiplier={1.6}
        style={[styles.text, type[size], { color: colors[tone] }, style]}
        {...props}
    />
);

const styles = StyleSheet.create({
    text: { fontFamily: FONT }
});

export default Label;
