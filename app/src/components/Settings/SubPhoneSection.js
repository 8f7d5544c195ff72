import { useSelector } from "react-redux";
import { toast } from "sonner-native";

import ConfirmedButton from "@/components/Common/ConfirmedButton";
import Section from "@/components/Common/Section";
import SwitchRow from "@/components/Common/SwitchRow";
import { useSetting } from "@/hooks/useSetting";
import { selectPaired } from "@/state/connectionSlice";
import { resetSubPhonePin } from "@/sync/main/commands";

import SensitivityChoices from "./SensitivityChoices";

const RESET_QUESTION = {
    title: "Reset the sub phone's PIN?",
    message:
        "Its lock turns off until you choose a new PIN there. A Face ID lock is not changed.",
    confirmLabel: "Reset the PIN"
};

const resetPin = async () => {
    await resetSubPhonePin();
    toast("The PIN goes when the sub phone next hears from the server");
};

/** What the main phone can change on the sub phone. */
const SubPhoneSection = () => {
    const paired = useSelector(selectPaired);
    const [fetchClips, setFetchClips] = useSetting("fetchPeopleClips");
    if (!paired) return null;

    return (
        <Section title="Sub phone">
            <SensitivityChoices />
            <SwitchRow
                label="Fetch clips of people at once"
                hint="The clip goes to your server unasked, so a stolen phone does not take it along. It needs sending to be on."
                value={fetchClips}
                onChange={setFetchClips}
            />
            <ConfirmedButton
                label="Reset its PIN"
                question={RESET_QUESTION}
                action={resetPin}
                failure="The PIN is not reset"
            />
        </Section>
    );
};

export default SubPhoneSection;
