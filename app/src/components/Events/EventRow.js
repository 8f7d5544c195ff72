import { router } from "expo-router";
import { memo } from "react";

import Label from "@/components/Common/Label";
import { describeEvent, formatExpiry } from "@/utils/eventText";
import { eventHref } from "@/utils/navigation";
import { formatTime } from "@/utils/time";

import ListRow from "./ListRow";

const EventRow = ({ event, view, now }) => {
    const title = describeEvent(event);
    const time = formatTime(event.detectedAt);
    const expiry = formatExpiry(event, now);

    return (
        <ListRow
            event={event}
            title={title}
            hint={expiry}
            label={`${title}, ${time}, ${expiry}`}
            onPress={() => router.navigate(eventHref(event.id, view))}
        >
            <Label>{time}</Label>
        </ListRow>
    );
};

export default memo(EventRow);
