import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { ActivityIndicator, StyleSheet } from "react-native";

import Button from "@/components/Common/Button";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import OfflineBadge from "@/components/Remote/OfflineBadge";
import { MINUTE } from "@/config";
import { findListedEvent } from "@/events/eventQueries";
import { useEventSource } from "@/hooks/useEventSource";
import { useNow } from "@/hooks/useNow";
import { colors } from "@/theme";
import { TRIGGERS } from "@/utils/eventText";

import DeleteButton from "./DeleteButton";
import EventDetail from "./EventDetail";

const EventScreen = () => {
    const { id } = useLocalSearchParams();
    const source = useEventSource();
    const now = useNow(MINUTE);

    const {
        data: event,
        error,
        refetch
    } = useQuery({
        ...source.queryOptions,
        queryKey: source.keys.event(id),
        queryFn: () => source.get(id),
        // The list's copy shows at once, and is all there is when the server is out of reach.
        initialData: () => findListedEvent(source.keys, id),
        refetchOnMount: "always"
    });

    if (event && Date.parse(event.expiresAt) > now) {
        const actions = (
            <>
                <OfflineBadge />
                <DeleteButton event={event} />
            </>
        );
        return (
            <Screen title={TRIGGERS[event.trigger]} actions={actions}>
                <EventDetail key={id} event={event} now={now} />
            </Screen>
        );
    }

    let content = <ActivityIndicator color={colors.muted} style={styles.fill} />;
    if (event !== undefined) {
        content = (
            <Placeholder
                title="This event is gone"
                hint="It was deleted, or it expired."
            />
        );
    } else if (error) {
        content = (
            <Placeholder title="The event did not load" hint={error.message}>
                <Button label="Try again" onPress={() => refetch()} />
            </Placeholder>
        );
    }
    return (
        <Screen title="Event" actions={<OfflineBadge />}>
            {content}
        </Screen>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 }
});

export default EventScreen;
