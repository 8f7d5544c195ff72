import { useSelector } from "react-redux";

import ConfirmedButton from "@/components/Common/ConfirmedButton";
import Row from "@/components/Common/Row";
import Section from "@/components/Common/Section";
import { disconnect } from "@/sync/client/session";

const QUESTION = {
    kind: "danger",
    title: "Disconnect from the server?",
    message:
        "This phone is unpaired, and needs a new code to come back. The other phone keeps the events that were sent. They go from the server when the last phone leaves.",
    confirmLabel: "Disconnect this phone"
};

const DisconnectSection = () => {
    const address = useSelector((state) => state.connection.address);
    return (
        <Section title="Server">
            <Row label={address} hint="To use another server, disconnect first." />
            <ConfirmedButton
                label="Disconnect"
                kind="danger"
                question={QUESTION}
                action={disconnect}
                failure="Disconnected, but the server has not heard yet"
            />
        </Section>
    );
};

export default DisconnectSection;
