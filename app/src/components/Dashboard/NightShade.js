import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { DASHBOARD } from "@/config";
import { colors } from "@/theme";

const NIGHT = { fromHour: 22, untilHour: 6, opacity: 0.6 };
const FADE = { duration: DASHBOARD.fadeMs };

/** Dims the dashboard at night, unless it is `lifted`. Taps pass through it. */
const NightShade = ({ hour, lifted }) => {
    const isNight = hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
    const opacity = isNight && !lifted ? NIGHT.opacity : 0;
    const fading = useAnimatedStyle(() => ({ opacity: withTiming(opacity, FADE) }));
    return (
        <Animated.View
            testID="night-shade"
            pointerEvents="none"
            style={[StyleSheet.absoluteFill, styles.shade, fading]}
        />
    );
};

const styles = StyleSheet.create({
    shade: { backgroundColor: colors.black }
});

export default NightShade;
