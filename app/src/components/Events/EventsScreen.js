import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { ActivityIndicator, SectionList, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import StorageWarnings from "@/components/Away/StorageWarnings";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import Warning from "@/components/Common/Warning";
import OfflineBadge from "@/components/Remote/OfflineBadge";
import { MINUTE } from "@/config";
import { trimEventList } from "@/events/eventQueries";
import { useEventSource } from "@/hooks/useEventSource";
import { useNow } from "@/hooks/useNow";
import { selectPaired } from "@/state/connectionSlice";
import { selectRole } from "@/state/profileSlice";
import { colors, space } from "@/theme";
import { groupByDay } from "@/utils/eventText";

import EventRow from "./EventRow";

const EMPTY_HINTS = {
    sub: "What away mode detects is kept here for 7 days.",
    main: "Events appear here once the phones are paired and sending records is on in Settings."
};

const renderDay = ({ section }) => (
    <Label role="heading" tone="muted" style={styles.day}>
        {section.title}
    </Label>
);

const EventsScreen = () => {
    const source = useEventSource();
    const role = useSelector(selectRole);
    const paired = useSelector(selectPaired);
    const now = useNow(MINUTE);
    const list = useInfiniteQuery({
        ...source.queryOptions,
        queryKey: source.keys.list,
        queryFn: ({ pageParam }) => source.page({ cursor: pageParam }),
        initialPageParam: null,
        getNextPageParam: ({ next }) => next
    });
    useEffect(() => () => trimEventList(source.keys), [source]);

    const pages = list.data?.pages;
    const days = useMemo(
        () => groupByDay(pages?.flatMap(({ events }) => events) ?? [], now),
        [pages, now]
    );
    const loadMore = () =>
        list.hasNextPage && list.fetchNextPage({ cancelRefetch: false });

    let empty = <Placeholder title="No detections yet." hint={EMPTY_HINTS[role]} />;
    const awaitsPairing = role === "main" && !paired;
    if (!pages && !awaitsPairing) {
        empty = list.isError ? (
            <Placeholder title="Events did not load" hint={list.error.message}>
                <Button label="Try again" onPress={() => list.refetch()} />
            </Placeholder>
        ) : (
            <ActivityIndicator color={colors.muted} style={styles.grow} />
        );
    }

    const footer = list.isFetchNextPageError ? (
        <Warning action={{ label: "Try again", onPress: loadMore }}>
            {`Older events did not load. ${list.error.message}`}
        </Warning>
    ) : (
        list.hasNextPage && <ActivityIndicator color={colors.muted} />
    );

    return (
        <Screen title="Events" actions={<OfflineBadge />} scroll={false}>
            <SectionList
                testID="events"
                sections={days}
                renderItem={({ item }) => <EventRow event={item} now={now} />}
                renderSectionHeader={renderDay}
                stickySectionHeadersEnabled
                windowSize={5}
                onEndReached={loadMore}
                onEndReachedThreshold={2}
                ListHeaderComponent={
                    <View style={styles.warnings}>
                        <StorageWarnings />
                    </View>
                }
                ListEmptyComponent={empty}
                ListFooterComponent={<View style={styles.footer}>{footer}</View>}
                contentContainerStyle={styles.grow}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
    warnings: { gap: space.sm },
    day: { paddingVertical: space.sm, backgroundColor: colors.ground },
    footer: { paddingVertical: space.lg }
});

export default EventsScreen;
