import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useSelector } from "react-redux";

import ConfirmedButton from "@/components/Common/ConfirmedButton";
import IconButton from "@/components/Common/IconButton";
import { useEventSource } from "@/hooks/useEventSource";
import { useEventView } from "@/hooks/useEventView";
import { selectActsAs, selectPaired, selectSending } from "@/state/connectionSlice";

const QUESTION = {
    kind: "danger",
    title: "Delete this event?",
    message: "Its photos and clip go for good. Copies that you saved stay.",
    confirmLabel: "Delete event"
};

const KEPT_BY_MAIN = {
    ...QUESTION,
    title: "Delete this phone's copy?",
    message:
        "The main phone keeps its own, and is told of this. Photos that are waiting to be sent go out first."
};

const DeleteButton = ({ event }) => {
    const source = useEventSource();
    const isKeptByMain = useSelector(
        (state) =>
            selectActsAs(state, "sub") &&
            selectPaired(state) &&
            (Boolean(event.offered) || selectSending(state))
    );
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
            question={isKeptByMain ? KEPT_BY_MAIN : QUESTION}
            action={remove}
            failure="The event is not deleted"
        />
    );
};

export default DeleteButton;
