import Clock from "lucide-react-native/icons/clock";
import Eye from "lucide-react-native/icons/eye";
import MicOff from "lucide-react-native/icons/mic-off";
import { View } from "react-native";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";

import IconRow from "./IconRow";
import Step from "./Step";

const FACTS = [
    {
        icon: Eye,
        label: "Housemates and guests can be filmed",
        hint: "In away mode the sub phone's camera and microphone are on, and its screen says so."
    },
    {
        icon: MicOff,
        label: "Sound is never recorded",
        hint: "Only its loudness is measured. Clips are silent."
    },
    {
        icon: Clock,
        label: "Only detected moments are kept",
        hint: "They stay on your own phones and server, and go after 7 days."
    }
];

const NoticeStep = ({ onBack, onDone }) => (
    <Step
        title="Privacy"
        onBack={onBack}
        buttons={<Button kind="primary" label="I will tell them" onPress={onDone} />}
    >
        <Label role="heading" size="title">
            Tell people in the space that detection is active.
        </Label>
        <View>
            {FACTS.map((fact) => (
                <IconRow key={fact.label} {...fact} />
            ))}
        </View>
    </Step>
);

export default NoticeStep;
