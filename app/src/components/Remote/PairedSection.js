import { useState } from "react";
import { useSelector } from "react-redux";

import ConfirmedButton from "@/components/Common/ConfirmedButton";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import Warning from "@/components/Common/Warning";
import { useQuickPolls } from "@/hooks/useQuickPolls";
import { selectRole } from "@/state/profileSlice";
import { readCode } from "@/sync/client/address";
import { unpair } from "@/sync/client/session";

import CodeField from "./CodeField";
import SendingRow from "./SendingRow";

const PairedSection = () => {
    const isSub = useSelector(selectRole) === "sub";
    const [typed, setTyped] = useState("");
    const isUnconfirmed = useSelector((state) => state.connection.isUnpairUnconfirmed);
    useQuickPolls(isUnconfirmed);
    const other = isSub ? "main phone" : "sub phone";
    const setupCode = isSub ? readCode(typed) : undefined;

    return (
        <Section title="Pairing">
            <Label size="heading">{`Paired with the ${other}`}</Label>
            {isUnconfirmed && (
                <Warning>
                    Unpair may or may not have reached the server. This phone keeps
                    asking.
                </Warning>
            )}
            <SendingRow />
            {isSub && (
                <CodeField
                    label="Setup code"
                    hint="To unpair a lost main phone, enter the code that the server printed."
                    value={typed}
                    onChangeText={setTyped}
                />
            )}
            <ConfirmedButton
                label="Unpair"
                kind="danger"
                disabled={setupCode === ""}
                question={{
                    kind: "danger",
                    title: `Unpair the ${other}?`,
                    message:
                        "It is signed out, and needs a new code to come back. Sending and auto switching turn off. Events already sent stay until they expire.",
                    confirmLabel: `Unpair the ${other}`
                }}
                action={() => unpair(setupCode)}
                failure="The phones are still paired"
            />
        </Section>
    );
};

export default PairedSection;
