import Choice from "@/components/Common/Choice";
import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import AccessWarning from "@/components/Setup/AccessWarning";
import { SENSOR_ACCESS } from "@/components/Setup/access";
import { AWAY } from "@/config";
import { usePermissions } from "@/hooks/usePermissions";
import { useSetting } from "@/hooks/useSetting";

import SensitivityChoices from "./SensitivityChoices";

const DELAYS = AWAY.leaveDelaysSec.map((value) => ({
    value,
    label: value ? `${value} s` : "Off"
}));

const DetectionSection = () => {
    const [statuses] = usePermissions(SENSOR_ACCESS);
    const [delay, setDelay] = useSetting("leaveDelaySec");
    return (
        <Section title="Detection">
            <AccessWarning
                refused={SENSOR_ACCESS.filter(({ name }) => statuses[name] === "denied")}
            />
            <SensitivityChoices />
            <Choice
                label="Time to leave"
                hint="Counts down when you arm this phone by hand."
                options={DELAYS}
                value={delay}
                onChange={setDelay}
            />
            <LinkRow
                label="Try it"
                hint="Place the phone, see what it notices and choose areas to ignore."
                href="/try"
            />
            <LinkRow
                label="Test this phone"
                hint="Runs a real capture and reports how well it went."
                href="/phone-test"
            />
        </Section>
    );
};

export default DetectionSection;
