import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Warning from "@/components/Common/Warning";
import { MINUTE } from "@/config";
import { summaryQuery } from "@/events/remoteEvents";
import { useNow } from "@/hooks/useNow";
import { selectIsOffUnsent } from "@/state/connectionSlice";
import { countEvents, formatSpan } from "@/utils/eventText";
import { eventHref } from "@/utils/navigation";

import FeaturedEvent from "./FeaturedEvent";

const describeNews = ({ newCount, newPeopleCount }) => {
    if (newCount === 0) return "Nothing new";
    return newPeopleCount > 0
        ? `${newCount} new, ${newPeopleCount} with a person`
        : `${newCount} new`;
};

/** Home's view of the events: the one that matters most, how many are new, and what is about to go. */
const LatestEvents = () => {
    const seen = useSelector((state) => state.seen);
    const sending = useSelector((state) => state.settings.syncToMain);
    const isOffUnsent = useSelector(selectIsOffUnsent);
    const now = useNow(MINUTE);
    const { data: summary } = useQuery({
        ...summaryQuery(seen.until),
        placeholderData: keepPreviousData
    });

    const unseen =
        summary?.expiringPeople.filter(
            ({ id, expiresAt }) => !(id in seen.people) && Date.parse(expiresAt) > now
        ) ?? [];
    const hints = [
        summary ? describeNews(summary) : "Photos and clips of the last 7 days",
        isOffUnsent && "The server has not heard yet that sending is off",
        !sending && !isOffUnsent && "Sending is off, so new events stay on the sub phone"
    ];

    return (
        <>
            {unseen.length > 0 && (
                <Warning
                    action={{
                        label: "Look now",
                        onPress: () => router.navigate(eventHref(unseen[0].id, "people"))
                    }}
                >
                    {`You have not seen ${countEvents(unseen.length)} with a person, and ${unseen.length === 1 ? "it" : "the first"} expires in ${formatSpan(Date.parse(unseen[0].expiresAt) - now)}.`}
                </Warning>
            )}
            {summary?.featured && <FeaturedEvent event={summary.featured} now={now} />}
            <LinkRow
                label="Events"
                hint={hints.filter(Boolean).join(". ")}
                href="/events"
            />
        </>
    );
};

export default LatestEvents;
