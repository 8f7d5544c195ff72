import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import { selectPaired, selectSignedIn } from "@/state/linkSlice";

import LinkWarning from "./LinkWarning";
import SendingRow from "./SendingRow";

const ServerSection = () => {
    const signedIn = useSelector(selectSignedIn);
    const paired = useSelector(selectPaired);
    const address = useSelector((state) => state.link.address);
    const hint = signedIn
        ? `${paired ? "Paired" : "Not paired"}, on ${address}`
        : "Not connected. Your own server brings the weather and links a second phone.";

    return (
        <Section title="Server">
            <LinkWarning />
            <LinkRow label="Server and pairing" hint={hint} href="/pairing" />
            {paired && <SendingRow />}
        </Section>
    );
};

export default ServerSection;
