import { useSelector } from "react-redux";

import Section from "@/components/Common/Section";
import { selectPaired } from "@/state/connectionSlice";

import SensitivityChoices from "./SensitivityChoices";

/** What the main phone can change on the sub phone. */
const SubPhoneSection = () =>
    useSelector(selectPaired) && (
        <Section title="Sub phone">
            <SensitivityChoices />
        </Section>
    );

export default SubPhoneSection;
