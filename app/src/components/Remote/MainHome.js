import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import LinkRow from "@/components/Common/LinkRow";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import Section from "@/components/Common/Section";
import { selectPaired } from "@/state/connectionSlice";

import ConnectionWarning from "./ConnectionWarning";
import OfflineBadge from "./OfflineBadge";
import SubPhonePanel from "./SubPhonePanel";

/** The main phone's first screen. */
const MainHome = () => {
    const paired = useSelector(selectPaired);
    // What a lost or stolen sub phone sent stays in reach after it is unpaired.
    const everPaired = useSelector((state) => state.connection.everPaired);
    const sending = useSelector((state) => state.settings.syncToMain);
    const { list, unread } = useSelector((state) => state.notices);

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
            {everPaired && (
                <Section title="What happened">
                    <LinkRow
                        label="Events"
                        hint={
                            sending
                                ? "Photos and clips of the last 7 days"
                                : "Sending is off, so new events stay on the sub phone"
                        }
                        href="/events"
                    />
                    <LinkRow
                        label="Notices"
                        hint={unread ? `${unread} new: ${list[0].title}` : "Nothing new"}
                        href="/notices"
                    />
                </Section>
            )}
        </Screen>
    );
};

export default MainHome;
