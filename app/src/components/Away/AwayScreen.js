import { Redirect, router, useIsFocused } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import IconButton from "@/components/Common/IconButton";
import Label from "@/components/Common/Label";
import ConnectionWarning from "@/components/Remote/ConnectionWarning";
import { space } from "@/theme";

import AwayPicture from "./AwayPicture";
import DisarmButton from "./DisarmButton";
import Meters from "./Meters";
import ModelWarning from "./ModelWarning";
import PowerWarning from "./PowerWarning";
import RestlessNote from "./RestlessNote";
import ScreenAwakeWarning from "./ScreenAwakeWarning";
import SensorWarnings from "./SensorWarnings";
import Stage from "./Stage";
import StorageWarnings from "./StorageWarnings";

/** Nothing here is white or large: the screen's glow would light the room. */
const AwayScreen = () => {
    const phase = useSelector(selectPhase);
    const evictable = useSelector((state) => state.sensors.evictable);
    // The meters redraw ten times a second, which is wasted under another screen.
    const sensing = useIsFocused() && phase === "armed";
    if (phase === "idle") return <Redirect href="/" />;

    const footer = (
        <View style={styles.footer}>
            <DisarmButton leaving={phase === "leaving"} style={styles.disarm} />
            <IconButton
                icon={Images}
                label="Events"
                onPress={() => router.navigate("/events")}
            />
            <IconButton
                icon={Settings}
                label="Settings"
                onPress={() => router.navigate("/settings")}
            />
        </View>
    );

    return (
        <Stage picture={<AwayPicture phase={phase} />} footer={footer}>
            {sensing && <Meters />}
            <PowerWarning />
            <StorageWarnings />
            {sensing && <SensorWarnings />}
            <ModelWarning />
            {sensing && <RestlessNote />}
            <ScreenAwakeWarning />
            <ConnectionWarning />
            {evictable && (
                <Label size="small" tone="muted">
                    This browser may clear stored events when space is short. Add the app
                    to the Home Screen to keep them.
                </Label>
            )}
        </Stage>
    );
};

const styles = StyleSheet.create({
    footer: { flexDirection: "row", gap: space.sm },
    disarm: { flex: 1 }
});

export default AwayScreen;
