import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import AutoSwitchRow from "@/components/Remote/AutoSwitchRow";

const HomeSection = () => {
    const { latitude, radiusM } = useSelector((state) => state.settings);
    return (
        <Section title="Home">
            <LinkRow
                label="Home location"
                hint={
                    latitude === null ? "Not set" : `Set, with a radius of ${radiusM} m`
                }
                href="/home-location"
            />
            <AutoSwitchRow />
        </Section>
    );
};

export default HomeSection;
