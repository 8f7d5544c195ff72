import { useSelector } from "react-redux";

import LinkRow from "@/components/Common/LinkRow";
import Section from "@/components/Common/Section";
import { selectPaired } from "@/state/connectionSlice";
import { selectRole } from "@/state/profileSlice";

import RoleRow from "./RoleRow";

const PhoneSection = () => {
    const role = useSelector(selectRole);
    const paired = useSelector(selectPaired);
    return (
        <Section title="This phone">
            {(role === "sub" || paired) && (
                <LinkRow
                    label="Siri and Shortcuts"
                    hint="Start and stop away mode by voice"
                    href="/shortcuts"
                />
            )}
            <RoleRow />
        </Section>
    );
};

export default PhoneSection;
