import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import { useSideways } from "@/hooks/useSideways";
import { space } from "@/theme";
import { allPhotosOf, laterPhotosOf } from "@/utils/eventPhotos";
import { describeEvent, formatDay, formatExpiry } from "@/utils/eventText";
import { formatSecond } from "@/utils/time";

import ClipArea from "./ClipArea";
import MediaBox from "./MediaBox";
import Neighbours from "./Neighbours";
import PhotoArea from "./PhotoArea";
import SaveButton from "./SaveButton";
import { useClipStatus } from "./useClipStatus";

// Of the window's height, so that the buttons under a tall picture stay in view.
const TALLEST = 0.5;

const NO_PHOTOS = {
    pending: "The photos are being stored…",
    noCamera: "No photos: the camera was not running."
};

const EventDetail = ({ event, now }) => {
    const sideways = useSideways();
    const clipStatus = useClipStatus(event);
    const { height } = useWindowDimensions();
    // Photos and clip share a shape, which is known once the first photo has loaded.
    const [aspectRatio, setAspectRatio] = useState(16 / 9);
    const shape = { width: "100%", aspectRatio, maxHeight: height * TALLEST };
    const area = [styles.area, sideways && styles.half];
    const assets = [...allPhotosOf(event), event.clip].filter(Boolean);
    const laterPhotos = laterPhotosOf(event);

    // A later photo can be displaced while it is on show, so a new set starts afresh.
    const later = laterPhotos.length > 0 && (
        <View key={laterPhotos.map(({ index }) => index).join()} style={area}>
            <PhotoArea
                event={event}
                photos={laterPhotos}
                name="Later photo"
                shape={shape}
                onAspect={setAspectRatio}
            />
        </View>
    );
    const isCoverLater = laterPhotos.some(({ index }) => index === event.cover);

    return (
        <View style={styles.detail}>
            <Row
                label={`${formatDay(event.detectedAt, now)}, ${formatSecond(event.detectedAt)}`}
                hint={`${describeEvent(event)}. ${formatExpiry(event, now)}`}
            >
                <Neighbours event={event} />
            </Row>
            <View style={[styles.areas, sideways && styles.row]}>
                {isCoverLater && later}
                <View style={area}>
                    {event.photos.length > 0 ? (
                        <PhotoArea
                            event={event}
                            photos={event.photos}
                            name="Photo"
                            shape={shape}
                            onAspect={setAspectRatio}
                        />
                    ) : (
                        <MediaBox
                            message={
                                NO_PHOTOS[clipStatus] ?? "This event has no photos here."
                            }
                        />
                    )}
                </View>
                {!isCoverLater && later}
                <View style={area}>
                    <ClipArea event={{ ...event, clipStatus }} shape={shape} />
                </View>
            </View>
            {assets.length > 0 && (
                <SaveButton
                    kind="primary"
                    label="Save everything"
                    event={event}
                    assets={assets}
                />
            )}
            {assets.length > 0 && !event.clip && event.clipStatus === "kept" && (
                <Label size="small" tone="muted">
                    The clip is still on the sub phone. Request the video first to save it
                    too.
                </Label>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    detail: { gap: space.md },
    areas: { gap: space.lg },
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: 0
    },
    area: { gap: space.sm },
    half: { width: "48.5%" }
});

export default EventDetail;
