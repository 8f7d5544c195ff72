import { useSelector } from "react-redux";

import ConfirmedButton from "@/components/Common/ConfirmedButton";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import { selectRole } from "@/state/profileSlice";
import { unpair } from "@/sync/client/session";

import SendingRow from "./SendingRow";

const PairedSection = () => {
    const other = useSelector(selectRole) === "sub" ? "main phone" : "sub phone";
    return (
        <Section title="Pairing">
            <Label size="heading">{`Paired with the ${other}`}</Label>
            <SendingRow />
            <ConfirmedButton
                label="Unpair"
                kind="danger"
                question={{
                    kind: "danger",
                    title: `Unpair the ${other}?`,
                    message:
                        "It is signed out, and needs a new code to come back. Sending and auto switching turn off. Events already sent stay until they expire.",
                    confirmLabel: `Unpair the ${other}`
                }}
                action={unpair}
                failure="The phones are still paired"
            />
        </Section>
    );
};

export default PairedSection;
