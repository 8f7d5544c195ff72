import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Label from "@/components/Common/Label";
import { useSideways } from "@/hooks/useSideways";
import { space } from "@/theme";
import { formatDay, formatExpiry } from "@/utils/eventText";
import { formatTime } from "@/utils/time";

import ClipArea from "./ClipArea";
import PhotoArea from "./PhotoArea";

// Of the window's height, so that the buttons under a tall picture stay in view.
const TALLEST = 0.5;

const EventDetail = ({ event, now }) => {
    const sideways = useSideways();
    const { height } = useWindowDimensions();
    // Photos and clip share a shape, which is known once the first photo has loaded.
    const [aspectRatio, setAspectRatio] = useState(16 / 9);
    const shape = { width: "100%", aspectRatio, maxHeight: height * TALLEST };
    const area = [styles.area, sideways && styles.half];

    return (
        <View style={styles.detail}>
            <View style={styles.facts}>
                <Label>
                    {`${formatDay(event.detectedAt, now)}, ${formatTime(event.detectedAt)}`}
                </Label>
                <Label size="small" tone="muted">
                    {formatExpiry(event, now)}
                </Label>
            </View>
            <View style={[styles.areas, sideways && styles.row]}>
                <View style={area}>
                    <PhotoArea event={event} shape={shape} onAspect={setAspectRatio} />
                </View>
                <View style={area}>
                    <ClipArea event={event} shape={shape} />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    detail: { gap: space.md },
    facts: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: space.md
    },
    areas: { gap: space.lg },
    row: { flexDirection: "row" },
    area: { gap: space.sm },
    half: { flex: 1 }
});

export default EventDetail;
