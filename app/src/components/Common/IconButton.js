import { StyleSheet } from "react-native";

import { colors } from "@/theme";

import Touchable from "./Touchable";

/** Most step or zoom, so quick taps all count unless `repeats` is false. */
const IconButton = ({ icon: Icon, busy, disabled, repeats = true, style, ...props }) => (
    <Touchable
        repeats={repeats}
        disabled={disabled || busy}
        style={[styles.button, style]}
        {...props}
    >
        <Icon size={24} color={colors.text} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center" }
});

export default IconButton;
