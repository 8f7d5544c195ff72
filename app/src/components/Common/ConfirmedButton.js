import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { showError } from "@/utils/showError";

import Button from "./Button";
import Dialog from "./Dialog";

/**
 * A button that asks its `question` (the props of Dialog) before it runs `action`. `failure`
 * titles an error. `control` is the kind of button, and takes the remaining props.
 */
const ConfirmedButton = ({
    control: Control = Button,
    question,
    action,
    failure,
    ...props
}) => {
    const [asking, setAsking] = useState(false);
    const { mutate, isPending } = useMutation({
        mutationFn: async () => action(),
        onError: showError(failure)
    });
    const confirm = () => {
        setAsking(false);
        mutate();
    };

    return (
        <>
            <Control {...props} busy={isPending} onPress={() => setAsking(true)} />
            {asking && !props.disabled && (
                <Dialog
                    {...question}
                    onConfirm={confirm}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default ConfirmedButton;
