import { router } from "expo-router";
import Maximize from "lucide-react-native/icons/maximize-2";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";

import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { RADIUS, colors, space } from "@/theme";
import { takenAt } from "@/utils/eventPhotos";
import { formatSecond } from "@/utils/time";

import MediaBox from "./MediaBox";
import Photo from "./Photo";
import SaveButton from "./SaveButton";

// An upward drag scrolls the page instead.
const sidewaysOnly = (gesture) => {
    gesture.activeOffsetX([-10, 10]);
    gesture.config.touchAction = "pan-y";
};

/**
 * Some of an event's `photos`, to swipe through, and the button that saves the one in view. It
 * opens on the cover. `name` is what each is called.
 */
const PhotoArea = ({ event, photos, name, shape, onAspect }) => {
    const carousel = useRef(null);
    const [size, setSize] = useState(null);
    const [first] = useState(
        Math.max(
            0,
            photos.findIndex(({ index }) => index === event.cover)
        )
    );
    const [shown, setShown] = useState(first);
    const labelOf = (index) => `${name} ${index + 1} of ${photos.length}`;

    const show = (index) => {
        setShown(index);
        carousel.current?.scrollTo({ index, animated: true });
    };

    const enlarge = () =>
        router.navigate({
            pathname: "/events/photo",
            params: { id: event.id, index: photos[shown].index }
        });

    return (
        <>
            <MediaBox
                testID="photos"
                style={shape}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            >
                {size?.width > 0 && (
                    <Carousel
                        ref={carousel}
                        data={photos}
                        defaultIndex={first}
                        loop={false}
                        onConfigurePanGesture={sidewaysOnly}
                        onSnapToItem={setShown}
                        style={{ width: size.width, height: size.height }}
                        renderItem={({ item, index }) => (
                            <Photo
                                event={event}
                                photo={item}
                                label={labelOf(index)}
                                onAspect={onAspect}
                            />
                        )}
                    />
                )}
                <IconButton
                    icon={Maximize}
                    label={`${name} full screen`}
                    onPress={enlarge}
                    style={styles.enlarge}
                />
            </MediaBox>
            <Label
                size="small"
                tone="muted"
            >{`${name} taken at ${formatSecond(takenAt(event, photos[shown]))}`}</Label>
            <View style={styles.controls}>
                <View role="tablist" style={styles.dots}>
                    {photos.map(({ id }, index) => (
                        <Touchable
                            key={id}
                            role="tab"
                            label={`Show ${name.toLowerCase()} ${index + 1}`}
                            aria-selected={index === shown}
                            onPress={() => show(index)}
                            style={styles.target}
                        >
                            <View style={[styles.dot, index === shown && styles.shown]} />
                        </Touchable>
                    ))}
                </View>
                <SaveButton
                    label="Save to Photos"
                    event={event}
                    assets={[photos[shown]]}
                />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    controls: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between"
    },
    enlarge: {
        position: "absolute",
        right: 0,
        bottom: 0,
        borderTopLeftRadius: RADIUS,
        backgroundColor: colors.scrim
    },
    dots: { flexDirection: "row", marginLeft: -space.md },
    target: { alignItems: "center", justifyContent: "center" },
    dot: {
        width: 8,
        height: 8,
        borderRadius: 4,
        backgroundColor: colors.muted,
        opacity: 0.6
    },
    shown: { width: 20, backgroundColor: colors.text, opacity: 1 }
});

export default PhotoArea;
