import { useSelector } from "react-redux";

import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import LockRow from "@/components/Lock/LockRow";
import ReadyLink from "@/components/Ready/ReadyLink";
import AlertsSection from "@/components/Remote/AlertsSection";
import ServerSection from "@/components/Remote/ServerSection";
import { selectRole } from "@/state/profileSlice";

import DashboardSection from "./DashboardSection";
import DetectionSection from "./DetectionSection";
import HomeSection from "./HomeSection";
import PhoneSection from "./PhoneSection";
import SubPhoneSection from "./SubPhoneSection";

const Settings = () => {
    const role = useSelector(selectRole);
    return (
        <Screen title="Settings">
            <ReadyLink />
            {role === "sub" && <DetectionSection />}
            {role === "sub" && <DashboardSection />}
            {role === "main" && <SubPhoneSection />}
            {role === "main" && <HomeSection />}
            <Section title="Lock">
                <LockRow role={role} />
            </Section>
            <ServerSection />
            <AlertsSection />
            <PhoneSection />
        </Screen>
    );
};

export default Settings;
