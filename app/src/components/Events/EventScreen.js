import { useLocalSearchParams } from "expo-router";
import { TRIGGER_NAMES } from "home-camera-server/wording";
import { useEffect } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import OfflineBadge from "@/components/Remote/OfflineBadge";
import { MINUTE } from "@/config";
import { useEvent } from "@/hooks/useEvent";
import { useNow } from "@/hooks/useNow";
import { eventsSeen } from "@/state/seenSlice";
import { colors } from "@/theme";
import { LABELS } from "@/utils/eventText";

import DeleteButton from "./DeleteButton";
import EventDetail from "./EventDetail";

const EventScreen = () => {
    const { id } = useLocalSearchParams();
    const dispatch = useDispatch();
    const now = useNow(MINUTE);
    const { data: event, error, refetch } = useEvent(id);

    useEffect(() => {
        if (event) dispatch(eventsSeen([event]));
    }, [event, dispatch]);

    if (event && Date.parse(event.expiresAt) > now) {
        const actions = (
            <>
                <OfflineBadge />
                <DeleteButton event={event} />
            </>
        );
        return (
            <Screen
                title={LABELS[event.label] ?? TRIGGER_NAMES[event.trigger]}
                actions={actions}
            >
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
