import Choice from "@/components/Common/Choice";
import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import SwitchRow from "@/components/Common/SwitchRow";
import AccessWarning from "@/components/Setup/AccessWarning";
import { SENSOR_ACCESS } from "@/components/Setup/access";
import { AWAY } from "@/config";
import { brightness } from "@/device/brightness";
import { usePermissions } from "@/hooks/usePermissions";
import { useSetting } from "@/hooks/useSetting";

import SensitivityChoices from "./SensitivityChoices";

const DELAYS = AWAY.leaveDelaysSec.map((value) => ({
    value,
    label: value ? `${value} s` : "Off"
}));

const LIGHT_HINT = `When something is detected in the dark, the screen goes white for the photos and the clip.${
    brightness.isAdjustable
        ? ""
        : " A browser cannot raise the brightness, so leave it high."
}`;

const DetectionSection = () => {
    const [statuses] = usePermissions(SENSOR_ACCESS);
    const [delay, setDelay] = useSetting("leaveDelaySec");
    const [lightInDark, setLightInDark] = useSetting("lightInDark");
    return (
        <Section title="Detection">
            <AccessWarning
                refused={SENSOR_ACCESS.filter(({ name }) => statuses[name] === "denied")}
            />
            <SensitivityChoices />
            <SwitchRow
                label="Light a dark room"
                hint={LIGHT_HINT}
                value={lightInDark}
                onChange={setLightInDark}
            />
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
