import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import Dialog from "@/components/Common/Dialog";
import { choosePin } from "@/lock/pin";

import PinField from "./PinField";

const NewPinDialog = ({ onClose }) => {
    const [pin, setPin] = useState("");
    const [repeated, setRepeated] = useState("");
    const { mutate, error, isPending } = useMutation({
        mutationFn: () => choosePin(pin, repeated),
        onSuccess: onClose
    });
    const submit = () => !isPending && mutate();

    return (
        <Dialog
            title="Choose a PIN"
            confirmLabel="Turn the lock on"
            busy={isPending}
            onConfirm={submit}
            onCancel={onClose}
        >
            <PinField autoFocus label="New PIN" value={pin} onChangeText={setPin} />
            <PinField
                label="The same again"
                value={repeated}
                error={error?.message}
                onChangeText={setRepeated}
                onSubmitEditing={submit}
            />
        </Dialog>
    );
};

export default NewPinDialog;
