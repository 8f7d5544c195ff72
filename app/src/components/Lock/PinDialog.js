import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Dialog from "@/components/Common/Dialog";
import CodeField from "@/components/Remote/CodeField";
import { LOCK } from "@/config";
import { checkPin, resetPin } from "@/lock/pin";
import { selectRole } from "@/state/profileSlice";

import PinField from "./PinField";

const BY_CODE = "Enter the setup code that the server printed. The lock then turns off.";

/** Asks for the PIN, or for the setup code in its place, and calls `answer(passed)`. */
const PinDialog = ({ title, answer }) => {
    const isSub = useSelector(selectRole) === "sub";
    const hasPin = useSelector((state) => state.pin.hash !== null);
    const [isForgotten, setForgotten] = useState(false);
    const [typed, setTyped] = useState("");
    const { mutate, reset, error, isPending } = useMutation({
        mutationFn: () => (isForgotten ? resetPin(typed) : checkPin(typed)),
        onSuccess: () => answer(true),
        onError: () => isForgotten || setTyped("")
    });

    // Left open, it would dim the banner for good. A reset from the main phone closes it at once.
    useEffect(() => {
        const timer = setTimeout(
            () => answer(false),
            hasPin || isPending ? LOCK.idleMs : 0
        );
        return () => clearTimeout(timer);
    }, [answer, hasPin, isPending]);

    const submit = () => !isPending && mutate();
    const field = {
        autoFocus: true,
        value: typed,
        error: error?.message,
        onChangeText: setTyped,
        onSubmitEditing: submit
    };
    const forget = () => {
        reset();
        setTyped("");
        setForgotten(true);
    };

    return (
        <Dialog
            title={isForgotten ? "Reset the PIN" : title}
            message={
                isForgotten &&
                (isSub
                    ? `${BY_CODE} A paired main phone can also reset it, in Settings.`
                    : BY_CODE)
            }
            confirmLabel={isForgotten ? "Reset" : "Continue"}
            busy={isPending}
            onConfirm={submit}
            onCancel={() => answer(false)}
        >
            {isForgotten ? (
                <CodeField label="Setup code" {...field} />
            ) : (
                <>
                    <PinField label="PIN" {...field} />
                    <Button label="Forgot the PIN?" onPress={forget} />
                </>
            )}
        </Dialog>
    );
};

export default PinDialog;
