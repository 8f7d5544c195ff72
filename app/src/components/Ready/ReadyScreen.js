import { Redirect } from "expo-router";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import { selectRole } from "@/state/profileSlice";

import FindingRow from "./FindingRow";
import { useMainPhoneFindings, useSubPhoneFindings } from "./useFindings";

const SECTIONS = { problem: "To put right", unknown: "Not known", fine: "In order" };

const verdictOf = (findings) => {
    const count = (wanted) => findings.filter(({ status }) => status === wanted).length;
    const things = (number) => `${number} ${number === 1 ? "thing" : "things"}`;
    if (count("problem") > 0) return `${things(count("problem"))} could spoil an absence`;
    if (count("unknown") > 0)
        return `Nothing found, and ${things(count("unknown"))} to check yourself`;
    return "Everything is in order";
};

const Checklist = ({ findings, note }) => (
    <Screen title="Ready to leave?">
        <Label role="status" size="heading">
            {verdictOf(findings)}
        </Label>
        {note && (
            <Label size="small" tone="muted">
                {note}
            </Label>
        )}
        {Object.entries(SECTIONS).map(([wanted, title]) => {
            const rows = findings.filter(({ status }) => status === wanted);
            return (
                rows.length > 0 && (
                    <Section key={wanted} title={title}>
                        {rows.map((finding) => (
                            <FindingRow key={finding.topic} {...finding} />
                        ))}
                    </Section>
                )
            );
        })}
    </Screen>
);

const OnSubPhone = () => (
    <Checklist
        findings={useSubPhoneFindings()}
        note="Stand the phone where it will stay. The camera and microphone are on for this check."
    />
);

const OnMainPhone = () => <Checklist findings={useMainPhoneFindings()} />;

/** "Ready to leave?": what would spoil an absence, each with its remedy. */
const ReadyScreen = () => {
    const role = useSelector(selectRole);
    if (!role) return <Redirect href="/" />;
    return role === "sub" ? <OnSubPhone /> : <OnMainPhone />;
};

export default ReadyScreen;
