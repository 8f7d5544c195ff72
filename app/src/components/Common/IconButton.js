import { StyleSheet } from "react-native";

import { colors } from "@/theme";

import Touchable from "./Touchable";

const IconButton = ({ icon: Icon, busy, disabled, style, ...props }) => (
    <Touchable disabled={disabled || busy} style={[styles.button, style]} {...props}>
        <Icon size={24} color={colors.text} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center" }
});

export default IconButton;
