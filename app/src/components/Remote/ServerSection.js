import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import { selectPaired, selectSignedIn } from "@/state/connectionSlice";

import ConnectionWarning from "./ConnectionWarning";
import SendingRow from "./SendingRow";

const ServerSection = () => {
    const signedIn = useSelector(selectSignedIn);
    const paired = useSelector(selectPaired);
    const address = useSelector((state) => state.connection.address);
    const hint = signedIn
        ? `${paired ? "Paired" : "Not paired"}, on ${address}`
        : "Not connected. Your own server brings the weather and links a second phone.";

    return (
        <Section title="Server">
            <ConnectionWarning />
            <LinkRow label="Server and pairing" hint={hint} href="/pairing" />
            {signedIn && (
                <LinkRow
                    label="Move to another address"
                    hint="For the same server. The phones stay paired."
                    href="/server-address"
                />
            )}
            {paired && <SendingRow />}
        </Section>
    );
};

export default ServerSection;
