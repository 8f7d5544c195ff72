import { StyleSheet } from "react-native";

import Meters from "@/components/Away/Meters";
import PreviewSlot from "@/components/Away/PreviewSlot";
import Stage from "@/components/Away/Stage";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { space } from "@/theme";

const PROMPTS = {
    settle: "Keep still and quiet",
    wave: "Wave at the camera",
    clap: "Clap once, loudly",
    check: "Checking the clip…"
};

/** The camera's picture during the test, with what the owner should do at this `step`. */
const RunningTest = ({ step, onStop }) => {
    useScreenAwake(true);
    return (
        <Stage
            header={
                <Label role="alert" size="title" style={styles.prompt}>
                    {PROMPTS[step]}
                </Label>
            }
            picture={<PreviewSlot mode="trial" />}
            footer={<Button label="Stop the test" onPress={onStop} />}
        >
            <Meters />
        </Stage>
    );
};

const styles = StyleSheet.create({
    prompt: { paddingTop: space.lg, paddingHorizontal: space.lg, textAlign: "center" }
});

export default RunningTest;
