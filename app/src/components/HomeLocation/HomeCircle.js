import { StyleSheet, View } from "react-native";

import { colors } from "@/theme";

import { metresPerPoint, pointOf } from "./viewport";

const SMALLEST = 10;

/** The saved home and its radius, to scale once it is large enough to see. */
const HomeCircle = ({ home, view }) => {
    const [translateX, translateY] = pointOf(home, view);
    const toScale = (2 * home.radiusM) / metresPerPoint({ ...home, zoom: view.zoom });
    const size = Math.max(SMALLEST, toScale);
    return (
        <View
            role="img"
            aria-label="Home"
            style={[
                styles.circle,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 2,
                    transform: [{ translateX }, { translateY }]
                }
            ]}
        />
    );
};

const styles = StyleSheet.create({
    circle: {
        position: "absolute",
        borderWidth: 2,
        borderColor: colors.text,
        backgroundColor: colors.control
    }
});

export default HomeCircle;
