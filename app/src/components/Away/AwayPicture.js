import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import Placeholder from "@/components/Common/Placeholder";

import PreviewSlot from "./PreviewSlot";

/** The dimmed preview, or the reason that there is none. */
const AwayPicture = ({ phase }) => {
    const leavingInSec = useSelector((state) => state.sensors.leavingInSec);
    const denied = useSelector((state) => state.sensors.motion === "denied");

    if (phase === "leaving") {
        return (
            <View style={styles.centre}>
                <Label tone="muted" size="heading">
                    Time to leave
                </Label>
                <Label role="timer" style={styles.seconds}>
                    {leavingInSec}
                </Label>
            </View>
        );
    }
    if (phase === "paused") {
        return (
            <Placeholder
                title="Nothing is being detected"
                hint="The camera and microphone stop whenever the app is closed or hidden, or the phone locks."
            />
        );
    }
    return denied ? <Placeholder title="No picture" /> : <PreviewSlot mode="dimmed" />;
};

const styles = StyleSheet.create({
    centre: { flex: 1, alignItems: "center", justifyContent: "center" },
    seconds: { fontSize: 120, lineHeight: 140 }
});

export default AwayPicture;
