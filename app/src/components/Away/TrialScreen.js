import { useFocusEffect } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { startTrial } from "@/away/awayMode";
import {
    selectIgnoredCells,
    selectOrientation,
    selectPhase
} from "@/away/monitoringStatus";
import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import Placeholder from "@/components/Common/Placeholder";
import SensitivityChoices from "@/components/Settings/SensitivityChoices";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useSetting } from "@/hooks/useSetting";
import { space } from "@/theme";
import { goBack } from "@/utils/navigation";

import Meters from "./Meters";
import PreviewSlot from "./PreviewSlot";
import RestlessNote from "./RestlessNote";
import SensorWarnings from "./SensorWarnings";
import Stage from "./Stage";

/** "Try it": the sensors run for the owner to watch, and nothing is kept. */
const TrialScreen = () => {
    const armed = useSelector(selectPhase) === "armed";
    const denied = useSelector((state) => state.sensors.motion === "denied");
    const hasPicture = useSelector((state) => state.sensors.upright !== null) && !denied;
    const orientation = useSelector(selectOrientation);
    const ignoredCount = useSelector(selectIgnoredCells).length;
    const [byOrientation, setByOrientation] = useSetting("ignoredCells");
    const [editing, setEditing] = useState(false);

    useFocusEffect(useCallback(() => startTrial(), []));
    useScreenAwake(true);

    const header = (
        <View style={styles.header}>
            <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
            <Label role="heading" size="title">
                Try it
            </Label>
            <Label size="small" tone="muted" style={styles.status}>
                {armed ? "Armed: events are kept" : "Not monitoring. Nothing is kept."}
            </Label>
        </View>
    );
    const picture = denied ? (
        <Placeholder title="No picture" />
    ) : (
        <PreviewSlot mode={editing ? "editing" : "trial"} />
    );

    if (editing) {
        const footer = (
            <View style={styles.buttons}>
                <Button
                    label="Clear"
                    disabled={ignoredCount === 0}
                    onPress={() =>
                        setByOrientation({ ...byOrientation, [orientation]: [] })
                    }
                    style={styles.button}
                />
                <Button
                    kind="primary"
                    label="Done"
                    onPress={() => setEditing(false)}
                    style={styles.button}
                />
            </View>
        );
        return (
            <Stage compact header={header} picture={picture} footer={footer}>
                <Label size="small" tone="muted">
                    {`Tap what moves by itself, such as a television or a curtain. These areas apply while the phone is ${orientation}.`}
                </Label>
            </Stage>
        );
    }

    return (
        <Stage header={header} picture={picture}>
            <Meters />
            <SensorWarnings />
            <RestlessNote />
            <Button
                icon={EyeOff}
                label={ignoredCount ? `Ignore areas (${ignoredCount})` : "Ignore areas"}
                disabled={!hasPicture}
                onPress={() => setEditing(true)}
            />
            <SensitivityChoices />
            <Label size="small" tone="muted">
                Walk past, or clap. What moves lights up, and a level that stays over its
                line makes an event. So does a person, even under the line. On an iPhone,
                motion shows about two seconds late.
            </Label>
        </Stage>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingTop: space.sm,
        paddingLeft: space.sm,
        paddingRight: space.lg
    },
    status: { flex: 1, marginLeft: space.md, textAlign: "right" },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 }
});

export default TrialScreen;
