import { useLocalSearchParams } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ResumableZoom, fitContainer } from "react-native-zoom-toolkit";

import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import Placeholder from "@/components/Common/Placeholder";
import ScreenArea from "@/components/Common/ScreenArea";
import { useEvent } from "@/hooks/useEvent";
import { RADIUS, colors, space } from "@/theme";
import { allPhotosOf, takenAt } from "@/utils/eventPhotos";
import { goBack } from "@/utils/navigation";
import { formatSecond } from "@/utils/time";

import Photo from "./Photo";

const MOST_ZOOM = 5;

/** One photo, to pinch or double-tap. As a screen, it stays under the banner and behind the lock. */
const PhotoScreen = () => {
    const { id, index } = useLocalSearchParams();
    const { data: event, isPending } = useEvent(id);
    const [size, setSize] = useState(null);
    const [aspect, setAspect] = useState(16 / 9);
    const photo =
        event && allPhotosOf(event).find((each) => each.index === Number(index));

    return (
        <View
            style={styles.screen}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
            {photo && size?.width > 0 && (
                <ResumableZoom maxScale={MOST_ZOOM} extendGestures>
                    <View style={fitContainer(aspect, size)}>
                        <Photo
                            event={event}
                            photo={photo}
                            label="Full-screen photo"
                            onAspect={setAspect}
                        />
                    </View>
                </ResumableZoom>
            )}
            {!photo && !isPending && <Placeholder title="This photo is gone" />}
            <ScreenArea style={styles.overlay}>
                <IconButton
                    icon={X}
                    label="Close"
                    onPress={goBack}
                    style={styles.backed}
                />
                {photo && (
                    <Label size="small" style={[styles.backed, styles.time]}>
                        {formatSecond(takenAt(event, photo))}
                    </Label>
                )}
            </ScreenArea>
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: "hidden", backgroundColor: colors.black },
    overlay: {
        position: "absolute",
        left: 0,
        top: 0,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        padding: space.sm
    },
    backed: { borderRadius: RADIUS, backgroundColor: colors.scrim },
    time: { padding: space.sm }
});

export default PhotoScreen;
