import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import Confirm from "@/components/Common/Confirm";
import IconButton from "@/components/Common/IconButton";
import { useEventSource } from "@/hooks/useEventSource";
import { showError } from "@/utils/showError";

const DeleteButton = ({ event }) => {
    const source = useEventSource();
    const [asking, setAsking] = useState(false);
    const { mutate, isPending } = useMutation({
        mutationFn: () => source.remove(event),
        onSuccess: () => router.dismissTo("/events"),
        onError: showError("The event is not deleted")
    });

    const remove = () => {
        setAsking(false);
        mutate();
    };

    return (
        <>
            <IconButton
                icon={Trash}
                label="Delete"
                disabled={isPending}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Confirm
                    kind="danger"
                    title="Delete this event?"
                    message="Its photos and clip go for good. Copies that you saved stay."
                    confirmLabel="Delete event"
                    onConfirm={remove}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default DeleteButton;
