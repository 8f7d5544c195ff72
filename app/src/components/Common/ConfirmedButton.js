import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import Button from "@/components/Common/Button";
import Confirm from "@/components/Common/Confirm";
import { showError } from "@/utils/showError";

/** A button that asks its `question` before it runs `action`. `failure` titles an error. */
const ConfirmedAction = ({ label, question, action, failure }) => {
    const [asking, setAsking] = useState(false);
    const { mutate, isPending } = useMutation({
        mutationFn: () => action(),
        onError: showError(failure)
    });
    const confirm = () => {
        setAsking(false);
        mutate();
    };

    return (
        <>
            <Button
                label={label}
                kind="danger"
                busy={isPending}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Confirm
                    {...question}
                    kind="danger"
                    onConfirm={confirm}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default ConfirmedAction;
