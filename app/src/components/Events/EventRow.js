import { Image } from "expo-image";
import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import ImageOff from "lucide-react-native/icons/image-off";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { useMedia } from "@/hooks/useMedia";
import { RADIUS, colors, space } from "@/theme";
import { coverOf } from "@/utils/eventPhotos";
import { TRIGGERS, formatExpiry } from "@/utils/eventText";
import { formatTime } from "@/utils/time";

const EventRow = ({ event, now }) => {
    const photo = coverOf(event);
    const { uri, error } = useMedia(event, photo);
    const trigger = TRIGGERS[event.trigger];
    const time = formatTime(event.detectedAt);
    const expiry = formatExpiry(event, now);

    return (
        <Touchable
            label={`${trigger}, ${time}, ${expiry}`}
            onPress={() => router.navigate(`/events/${encodeURIComponent(event.id)}`)}
            style={styles.row}
        >
            <View style={styles.thumbnail}>
                {/* No cache: a copy there would outlive the event. */}
                {uri && <Image source={uri} cachePolicy="none" style={styles.image} />}
                {error && <ImageOff size={20} color={colors.muted} />}
                {!photo && <Activity size={20} color={colors.muted} />}
            </View>
            <View style={styles.text}>
                <Label>{trigger}</Label>
                <Label size="small" tone="muted">
                    {expiry}
                </Label>
            </View>
            <Label>{time}</Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.line
    },
    thumbnail: {
        width: 88,
        height: 62,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS / 2,
        backgroundColor: colors.raised
    },
    image: { width: "100%", height: "100%" },
    text: { flex: 1 }
});

export default memo(EventRow);
