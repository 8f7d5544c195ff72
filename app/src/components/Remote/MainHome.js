import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import LinkRow from "@/components/Common/LinkRow";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import ReadyLink from "@/components/Ready/ReadyLink";
import { useSideways } from "@/hooks/useSideways";
import { selectPaired } from "@/state/connectionSlice";
import { space } from "@/theme";

import ConnectionWarning from "./ConnectionWarning";
import LatestEvents from "./LatestEvents";
import OfflineBadge from "./OfflineBadge";
import SubPhonePanel from "./SubPhonePanel";

/** The main phone's first screen. */
const MainHome = () => {
    const paired = useSelector(selectPaired);
    // What a lost or stolen sub phone sent stays in reach after it is unpaired.
    const everPaired = useSelector((state) => state.connection.everPaired);
    const { list, unread } = useSelector((state) => state.notices);

    const sideways = useSideways();
    const column = sideways ? styles.half : styles.columns;

    const actions = (
        <>
            <OfflineBadge />
            <IconButton
                icon={Settings}
                label="Settings"
                onPress={() => router.navigate("/settings")}
            />
        </>
    );
    return (
        <Screen title="Home" onBack={null} actions={actions}>
            <ConnectionWarning />
            <View style={[styles.columns, sideways && styles.row]}>
                <View style={column}>
                    {paired ? (
                        <SubPhonePanel />
                    ) : (
                        <Placeholder
                            title="No sub phone yet"
                            hint="Pair with the phone that stays at home, to arm it and see what it detects."
                        >
                            <Button
                                label="Pair with the sub phone"
                                kind="primary"
                                onPress={() => router.navigate("/pairing")}
                            />
                        </Placeholder>
                    )}
                </View>
                {everPaired && (
                    <View style={sideways && styles.half}>
                        <Section title="What happened">
                            <LatestEvents />
                            <LinkRow
                                label="Notices"
                                hint={
                                    unread
                                        ? `${unread} new: ${list[0].title}`
                                        : "Nothing new"
                                }
                                href="/notices"
                            />
                        </Section>
                    </View>
                )}
            </View>
            {paired && <ReadyLink />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    columns: { flexGrow: 1, gap: space.lg },
    row: { flexDirection: "row", alignItems: "flex-start" },
    half: { flex: 1 }
});

export default MainHome;
