import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";

import ConfirmedButton from "@/components/Common/ConfirmedButton";
import IconButton from "@/components/Common/IconButton";
import { useEventSource } from "@/hooks/useEventSource";
import { useEventView } from "@/hooks/useEventView";

const QUESTION = {
    kind: "danger",
    title: "Delete this event?",
    message: "Its photos and clip go for good. Copies that you saved stay.",
    confirmLabel: "Delete event"
};

const DeleteButton = ({ event }) => {
    const source = useEventSource();
    const view = useEventView();
    const remove = async () => {
        await source.remove(event);
        router.dismissTo({ pathname: "/events", params: { view } });
    };

    return (
        <ConfirmedButton
            control={IconButton}
            icon={Trash}
            label="Delete"
            question={QUESTION}
            action={remove}
            failure="The event is not deleted"
        />
    );
};

export default DeleteButton;
