import Crosshair from "lucide-react-native/icons/crosshair";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { Suspense, lazy, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import { RADIUS, colors, space } from "@/theme";
import { showError } from "@/utils/showError";

import HomeCircle from "./HomeCircle";
import { ZOOM, dragged, formatPlace, magnified, pointOf } from "./viewport";

// In a browser this is a download, and the coordinates are still of use without it.
const Countries = lazy(() =>
    import("./Countries").catch((error) => {
        showError("The map did not load")(error);
        return { default: () => null };
    })
);

const PIN = 28;

/** Pans and zooms under a fixed crosshair. `setView` is a state setter. */
const WorldMap = ({ view, setView, home }) => {
    const [reach, setReach] = useState(0);
    // While a finger is down the last drawing is only moved and scaled, which costs little.
    const [held, setHeld] = useState(null);
    const drawn = held ?? view;
    const [translateX, translateY] = pointOf(drawn, view);
    const scale = 2 ** (view.zoom - drawn.zoom);

    const gesture = Gesture.Simultaneous(
        Gesture.Pan()
            .runOnJS(true)
            .minDistance(0)
            .averageTouches(true)
            .onBegin(() => setHeld(view))
            .onChange(({ changeX, changeY }) =>
                setView((now) => dragged(now, changeX, changeY))
            )
            .onFinalize(() => setHeld(null)),
        Gesture.Pinch()
            .runOnJS(true)
            .onChange(({ scaleChange }) => setView((now) => magnified(now, scaleChange)))
    );

    return (
        <View
            onLayout={({ nativeEvent: { layout } }) =>
                setReach(Math.round(0.75 * Math.max(layout.width, layout.height)))
            }
            style={styles.map}
        >
            <GestureDetector gesture={gesture}>
                <View testID="map" collapsable={false} style={styles.surface}>
                    <View
                        style={{ transform: [{ translateX }, { translateY }, { scale }] }}
                    >
                        <Suspense>
                            {reach > 0 && <Countries view={drawn} reach={reach} />}
                        </Suspense>
                    </View>
                    {home && <HomeCircle home={home} view={view} />}
                    <View style={styles.pin}>
                        <Crosshair size={PIN} strokeWidth={1.5} color={colors.white} />
                    </View>
                </View>
            </GestureDetector>
            <Label size="small" style={styles.place}>
                {formatPlace(view)}
            </Label>
            <View style={styles.zoom}>
                <IconButton
                    icon={Plus}
                    label="Zoom in"
                    disabled={view.zoom >= ZOOM.max}
                    onPress={() => setView(magnified(view, 2))}
                />
                <IconButton
                    icon={Minus}
                    label="Zoom out"
                    disabled={view.zoom <= ZOOM.min}
                    onPress={() => setView(magnified(view, 0.5))}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    map: {
        flex: 1,
        overflow: "hidden",
        borderRadius: RADIUS,
        backgroundColor: colors.raised
    },
    surface: { flex: 1, alignItems: "center", justifyContent: "center" },
    pin: { position: "absolute" },
    place: {
        position: "absolute",
        left: space.md,
        bottom: space.sm,
        pointerEvents: "none"
    },
    zoom: {
        position: "absolute",
        top: space.sm,
        right: space.sm,
        borderRadius: RADIUS,
        backgroundColor: colors.scrim
    }
});

export default WorldMap;
