import { Image } from "expo-image";
import Activity from "lucide-react-native/icons/activity";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";

import { useMedia } from "@/hooks/useMedia";
import { RADIUS, colors } from "@/theme";
import { coverOf } from "@/utils/eventPhotos";

/** An event's best photo, whole whichever way the phone stood. */
const Cover = ({ event, style = styles.thumbnail }) => {
    const photo = coverOf(event);
    const { uri, error } = useMedia(event, photo);
    return (
        <View style={[styles.frame, style]}>
            {/* No cache: a copy there would outlive the event. */}
            {uri && (
                <Image
                    source={uri}
                    cachePolicy="none"
                    contentFit="contain"
                    style={StyleSheet.absoluteFill}
                />
            )}
            {error && <ImageOff size={20} color={colors.muted} />}
            {!photo && <Activity size={20} color={colors.muted} />}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS / 2,
        backgroundColor: colors.raised
    },
    thumbnail: { width: 96, height: 72 }
});

export default Cover;
