import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import AutoSwitchRow from "@/components/Remote/AutoSwitchRow";
import { AUTO_SWITCH_ACCESS } from "@/components/Setup/access";
import { usePermissions } from "@/hooks/usePermissions";

const HomeSection = () => {
    const { latitude, radiusM } = useSelector((state) => state.settings);
    const [{ Location: access }] = usePermissions(AUTO_SWITCH_ACCESS);
    // A browser cannot use a home, but one that was set there can still be removed.
    const isOffered = latitude !== null || ![undefined, "unavailable"].includes(access);
    return (
        <Section title="Home">
            {isOffered && (
                <LinkRow
                    label="Home location"
                    hint={
                        latitude === null
                            ? "Not set"
                            : `Set, with a radius of ${radiusM} m`
                    }
                    href="/home-location"
                />
            )}
            <AutoSwitchRow />
        </Section>
    );
};

export default HomeSection;
