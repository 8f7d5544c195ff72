import Copy from "lucide-react-native/icons/copy";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { toast } from "sonner-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import Warning from "@/components/Common/Warning";
import { copyText } from "@/device/clipboard";
import { showError } from "@/utils/showError";

import { PHRASES, linkFor } from "./links";

const STEPS = [
    "Copy one of the links above.",
    "Open the Shortcuts app on this phone and tap +.",
    "Add the action “Open URLs” and paste the link into it.",
    "Name the shortcut “Start away mode” or “Stop away mode”.",
    "Do the same for the other link, then say either name to Siri."
];

const ShortcutSteps = () => {
    const secret = useSelector((state) => state.profile.shortcutSecret);
    const copy = (command) =>
        copyText(linkFor(command, secret)).then(
            () => toast.success(`Copied “${PHRASES[command]}”`),
            showError("The link was not copied")
        );

    return (
        <Screen title="Siri and Shortcuts">
            <Section title="Links">
                {Object.entries(PHRASES).map(([command, phrase]) => (
                    <Row key={command} label={phrase}>
                        <Button
                            icon={Copy}
                            label="Copy link"
                            aria-label={`Copy link: ${phrase}`}
                            onPress={() => copy(command)}
                        />
                    </Row>
                ))}
                <Label size="small" tone="muted">
                    The links hold a secret and work only on this phone. Do not share
                    them.
                </Label>
                {Platform.OS === "web" && (
                    <Warning>
                        Shortcuts opens these links in the browser. They cannot reach a
                        copy of the app that was added to the Home Screen.
                    </Warning>
                )}
            </Section>
            <Section title="Steps">
                {STEPS.map((step, index) => (
                    <Label key={step}>{`${index + 1}. ${step}`}</Label>
                ))}
            </Section>
        </Screen>
    );
};

export default ShortcutSteps;
