import { useFocusEffect } from "expo-router";
import { createContext, use, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

/** Holds the way to tell SensorHost where the preview belongs. */
export const SlotContext = createContext(null);

/**
 * The place over which SensorHost floats the camera's preview while this screen is in front.
 * `mode` is "dimmed", "trial" or "editing". It must not be inside anything that scrolls.
 */
const PreviewSlot = ({ mode }) => {
    const setSlot = use(SlotContext);
    const view = useRef(null);
    const [rect, setRect] = useState(null);
    const window = useWindowDimensions();

    const measure = () =>
        view.current?.measureInWindow((x, y, width, height) =>
            setRect({ x, y, width, height })
        );
    // A wider window can move the slot without resizing it, which is no layout event.
    useEffect(measure, [window]);

    useFocusEffect(
        useCallback(() => {
            if (!rect?.width) return undefined;
            const slot = { ...rect, mode };
            setSlot(slot);
            return () => setSlot((current) => (current === slot ? null : current));
        }, [rect, mode, setSlot])
    );

    return <View ref={view} collapsable={false} onLayout={measure} style={styles.slot} />;
};

const styles = StyleSheet.create({
    slot: { flex: 1 }
});

export default PreviewSlot;
