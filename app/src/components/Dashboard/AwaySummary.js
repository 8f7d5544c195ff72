import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import { RETENTION } from "@/config";
import { eventCountQuery, peopleCountQuery } from "@/events/localEvents";
import { lastAwayDismissed } from "@/state/monitorSlice";
import { space } from "@/theme";
import { countEvents, formatSpan } from "@/utils/eventText";

const describeCounts = (events, people) => {
    if (events === 0) return "No events";
    return `${countEvents(events)}, ${people === 0 ? "none" : people} with a person`;
};

/** What happened between arming and disarming, in place of the cards until it is put away. */
const AwaySummary = ({ away: { from, until } }) => {
    const unwatchedMs = useSelector((state) => state.monitor.unwatchedMs);
    const dispatch = useDispatch();
    const { data: events } = useQuery(eventCountQuery(from, until));
    const { data: people } = useQuery(peopleCountQuery(from, until));
    const awayMs = Date.parse(until) - Date.parse(from);

    const dismiss = () => dispatch(lastAwayDismissed());
    const openEvents = () => {
        dismiss();
        router.navigate("/events");
    };

    return (
        <ScrollView
            role="status"
            testID="away-summary"
            style={styles.summary}
            contentContainerStyle={styles.content}
        >
            <Label size="title">{`Watched for ${formatSpan(awayMs - unwatchedMs)}`}</Label>
            {events !== undefined && people !== undefined && (
                <Label size="heading">
                    {describeCounts(events, people) +
                        (awayMs > RETENTION.lifetimeMs ? " in the last 7 days" : "")}
                </Label>
            )}
            {unwatchedMs > 0 && (
                <Label tone="warning">{`Not watching for ${formatSpan(unwatchedMs)}`}</Label>
            )}
            <View style={styles.buttons}>
                <Button kind="primary" label="See what happened" onPress={openEvents} />
                <Button label="Close" onPress={dismiss} />
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    summary: { flex: 1 },
    content: { gap: space.sm },
    buttons: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.sm,
        marginTop: space.sm
    }
});

export default AwaySummary;
