import { Redirect, router, useIsFocused } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import IconButton from "@/components/Common/IconButton";
import ConnectionWarning from "@/components/Remote/ConnectionWarning";
import { space } from "@/theme";

import AwayPicture from "./AwayPicture";
import BrowserWarnings from "./BrowserWarnings";
import DisarmButton from "./DisarmButton";
import Meters from "./Meters";
import ModelWarning from "./ModelWarning";
import PowerWarning from "./PowerWarning";
import RestlessNote from "./RestlessNote";
import SensorWarnings from "./SensorWarnings";
import Stage from "./Stage";
import StayPausedButton from "./StayPausedButton";
import StorageWarnings from "./StorageWarnings";

/** Nothing here is white or large: the screen's glow would light the room. */
const AwayScreen = () => {
    const phase = useSelector(selectPhase);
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
            <StayPausedButton />
            <PowerWarning />
            <StorageWarnings />
            {sensing && <SensorWarnings />}
            <ModelWarning />
            {sensing && <RestlessNote />}
            <ConnectionWarning />
            <BrowserWarnings />
        </Stage>
    );
};

const styles = StyleSheet.create({
    footer: { flexDirection: "row", gap: space.sm },
    disarm: { flex: 1 }
});

export default AwayScreen;
