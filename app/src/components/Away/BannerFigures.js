import { useQuery } from "@tanstack/react-query";
import moment from "moment";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import { SECOND } from "@/config";
import { eventCountQuery } from "@/events/localEvents";
import { useNow } from "@/hooks/useNow";
import { countEvents, formatElapsed, formatMoment } from "@/utils/eventText";

/** The time armed, or since when nothing has been watched, and today's count of events. */
const BannerFigures = () => {
    const { state, awaySince, watchedUntil } = useSelector(({ monitor }) => monitor);
    const now = useNow(SECOND);
    // Worked out at each tick, so the count follows midnight, the clock and the time zone.
    const midnight = moment(now).startOf("day");
    const { data: count } = useQuery(
        eventCountQuery(midnight.toISOString(), midnight.add(1, "day").toISOString())
    );

    const time =
        state === "armed"
            ? formatElapsed(now - Date.parse(awaySince))
            : `Since ${formatMoment(watchedUntil, now)}`;
    const today = count === undefined ? "" : ` · ${countEvents(count)} today`;

    return (
        <Label tone="muted" style={styles.figures}>
            {time + today}
        </Label>
    );
};

const styles = StyleSheet.create({
    figures: { fontVariant: ["tabular-nums"] }
});

export default BannerFigures;
