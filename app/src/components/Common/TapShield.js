import { useEffect, useSyncExternalStore } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { createSignal } from "@/device/signal";

const DOUBLE_TAP_MS = 400;
// How far the second tap of a double tap may stray from the first.
const REACH = 28;

const lastTap = createSignal(null);

/** Covers the place of a press for a moment. A key press has no place, and is left alone. */
export const shieldTap = (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX || pageY) lastTap.set({ left: pageX - REACH, top: pageY - REACH });
};

/** Takes the second tap of a double tap, which would hit whatever the first one brought there. */
const TapShield = () => {
    const place = useSyncExternalStore(lastTap.subscribe, lastTap.get);

    useEffect(() => {
        if (!place) return undefined;
        const timer = setTimeout(() => lastTap.set(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [place]);

    if (!place) return null;
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            <Pressable tabIndex={-1} style={[styles.shield, place]} />
        </View>
    );
};

const styles = StyleSheet.create({
    layer: { overflow: "hidden", pointerEvents: "box-none" },
    shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH, outlineWidth: 0 }
});

export default TapShield;
