import Choice from "@/components/Common/Choice";
import { useSetting } from "@/hooks/useSetting";

const LEVELS = [
    { value: "low", label: "Low" },
    { value: "med", label: "Medium" },
    { value: "high", label: "High" }
];
const MOTION_HINTS = {
    low: "People, and anything large and quick. For homes with pets.",
    med: "Anything that moves, also when slow or far away.",
    high: "The slightest movement."
};
const SOUND_HINTS = {
    low: "Only very loud sounds. For noisy homes.",
    med: "Loud sounds, such as a clap or a door.",
    high: "Quieter sounds too."
};

const SensitivityChoices = () => {
    const [motion, setMotion] = useSetting("motionSens");
    const [sound, setSound] = useSetting("soundSens");
    return (
        <>
            <Choice
                label="Motion sensitivity"
                hint={MOTION_HINTS[motion]}
                options={LEVELS}
                value={motion}
                onChange={setMotion}
            />
            <Choice
                label="Sound sensitivity"
                hint={SOUND_HINTS[sound]}
                options={LEVELS}
                value={sound}
                onChange={setSound}
            />
        </>
    );
};

export default SensitivityChoices;
