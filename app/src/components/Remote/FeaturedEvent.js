import { router } from "expo-router";
import { StyleSheet } from "react-native";

import Row from "@/components/Common/Row";
import Touchable from "@/components/Common/Touchable";
import Cover from "@/components/Events/Cover";
import { useLockIsOn } from "@/hooks/useCanLock";
import { describeEvent, formatMoment } from "@/utils/eventText";
import { eventHref } from "@/utils/navigation";

/** The newest person, or else the newest event. Home is not locked, so the lock hides the photo. */
const FeaturedEvent = ({ event, now }) => {
    const isLocked = useLockIsOn();
    const title = describeEvent(event);
    const time = formatMoment(event.detectedAt, now);
    const view = event.label === "person" ? "people" : "all";

    return (
        <Touchable
            label={`Latest: ${title}, ${time}`}
            onPress={() => router.navigate(eventHref(event.id, view))}
        >
            <Row label={title} hint={time}>
                {!isLocked && <Cover event={event} style={styles.cover} />}
            </Row>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    cover: { width: "52%", aspectRatio: 4 / 3 }
});

export default FeaturedEvent;
