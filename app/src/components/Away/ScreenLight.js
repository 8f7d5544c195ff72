import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { colors } from "@/theme";

/** Turns everything under the banner white while the screen lights a dark room. Taps go through. */
const ScreenLight = () =>
    useSelector((state) => state.sensors.isLighting) && (
        <View testID="screen-light" style={styles.light} />
    );

const styles = StyleSheet.create({
    light: {
        ...StyleSheet.absoluteFill,
        backgroundColor: colors.white,
        pointerEvents: "none"
    }
});

export default ScreenLight;
