import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

// From each hour on: the zenith, the middle sky and the horizon.
const SKIES = [
    [0, ["#03050d", "#0a1330", "#1d2c57"]],
    [5, ["#0f1636", "#35305a", "#b0685f"]],
    [8, ["#0a2446", "#144468", "#4a86a0"]],
    [17, ["#12153a", "#472c58", "#c26a4a"]],
    [20, ["#060a1e", "#161c48", "#43397a"]],
    [22, ["#03050d", "#0a1330", "#1d2c57"]]
];
const SKY_STOPS = [0, 0.5, 0.86];

// Far to near, in a box of 200 × 100 that is stretched over the foot of the screen.
const HILLS = [
    "M0 44C22 34 38 46 62 38S104 12 132 14S176 30 200 20V100H0Z",
    "M0 52C26 60 48 56 76 48S120 30 148 33S184 40 200 36V100H0Z",
    "M0 72C30 62 56 64 88 70S160 54 200 58V100H0Z"
];
// The cards' side is shaded, so that secondary text keeps its contrast over the horizon.
const SHADE = ["rgba(0, 0, 0, 0.45)", "rgba(0, 0, 0, 0.32)", "transparent"];
const FOOT = ["transparent", colors.black];

/** The backdrop: a sky that follows the time of day, over hills that fade to black. */
const Sky = ({ hour }) => (
    <View aria-hidden style={StyleSheet.absoluteFill}>
        <LinearGradient
            colors={SKIES.findLast(([from]) => hour >= from)[1]}
            locations={SKY_STOPS}
            style={StyleSheet.absoluteFill}
        />
        <LinearGradient
            colors={SHADE}
            locations={[0, 0.55, 1]}
            start={[0, 0]}
            end={[1, 0]}
            style={StyleSheet.absoluteFill}
        />
        <View style={styles.land}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 200 100"
                preserveAspectRatio="none"
            >
                {HILLS.map((hill) => (
                    <Path key={hill} d={hill} fill={colors.ground} opacity={0.5} />
                ))}
            </Svg>
            <LinearGradient
                colors={FOOT}
                locations={[0.35, 1]}
                style={StyleSheet.absoluteFill}
            />
        </View>
    </View>
);

const styles = StyleSheet.create({
    land: { position: "absolute", left: 0, right: 0, bottom: 0, height: "46%" }
});

export default memo(Sky);
