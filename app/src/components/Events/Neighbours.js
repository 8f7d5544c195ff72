import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";

import IconButton from "@/components/Common/IconButton";
import { useEventSource } from "@/hooks/useEventSource";
import { useEventView } from "@/hooks/useEventView";

/** Buttons that step to the event before and the one after, in the list that was showing. */
const Neighbours = ({ event }) => {
    const source = useEventSource();
    const view = useEventView();
    const { data: ids } = useQuery({
        queryKey: source.keys.neighbours(event.id, view),
        queryFn: () => source.neighbours(event, view),
        refetchOnReconnect: true,
        gcTime: 0
    });
    const stepTo = (id) => ({ disabled: !id, onPress: () => router.setParams({ id }) });

    return (
        <>
            <IconButton
                icon={ArrowLeft}
                label="Previous event"
                {...stepTo(ids?.previous)}
            />
            <IconButton icon={ArrowRight} label="Next event" {...stepTo(ids?.next)} />
        </>
    );
};

export default Neighbours;
