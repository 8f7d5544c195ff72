import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { CameraPreview } from "@/device/camera";
import { useSideways } from "@/hooks/useSideways";
import { RADIUS, colors } from "@/theme";

import CellGrid from "./CellGrid";

const WIDE = 16 / 9;

// The camera stops if its view goes or has no size, so it is shrunk to a covered corner.
const TUCKED = { left: 0, top: 0, width: 2, height: 2 };

const fitInside = (slot, aspect) => {
    const width = Math.min(slot.width, slot.height * aspect);
    const height = width / aspect;
    const left = slot.x + (slot.width - width) / 2;
    return { left, top: slot.y + (slot.height - height) / 2, width, height };
};

/** The app's one camera preview, with its dimming and cells, over `slot` or out of sight. */
const FloatingPreview = ({ slot }) => {
    const sideways = useSideways();
    const upright = useSelector((state) => state.sensors.upright);
    const tall = upright ?? !sideways;

    return (
        <View
            collapsable={false}
            pointerEvents={slot?.mode === "editing" ? "auto" : "none"}
            style={[
                styles.frame,
                slot ? fitInside(slot, tall ? 1 / WIDE : WIDE) : TUCKED
            ]}
        >
            <CameraPreview style={StyleSheet.absoluteFill} />
            <View style={[StyleSheet.absoluteFill, styles[slot?.mode ?? "tucked"]]} />
            {slot && upright !== null && <CellGrid mode={slot.mode} />}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        position: "absolute",
        overflow: "hidden",
        borderRadius: RADIUS,
        backgroundColor: colors.raised
    },
    dimmed: { backgroundColor: colors.scrim },
    tucked: { backgroundColor: colors.ground }
});

export default FloatingPreview;
