import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import ListChecks from "lucide-react-native/icons/list-checks";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { arm } from "@/away/arming";
import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import OfflineBadge from "@/components/Remote/OfflineBadge";
import { space } from "@/theme";
import { showError } from "@/utils/showError";

const LINKS = [
    { icon: ListChecks, label: "Tasks", href: "/tasks" },
    { icon: Images, label: "Events", href: "/events" },
    { icon: Settings, label: "Settings", href: "/settings" }
];

/** `withBadge` makes room in the row for the offline badge. */
const Toolbar = ({ withBadge }) => {
    const dispatch = useDispatch();
    const start = () =>
        dispatch(arm("manual")).catch(showError("Away mode did not start"));

    return (
        <View style={styles.toolbar}>
            <Button
                icon={Shield}
                label="Arm away mode"
                onPress={start}
                style={styles.arm}
            />
            {withBadge && <OfflineBadge />}
            {LINKS.map(({ href, ...link }) => (
                <IconButton
                    key={href}
                    {...link}
                    repeats={false}
                    onPress={() => router.navigate(href)}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    toolbar: { flexDirection: "row", alignItems: "center", marginRight: -space.sm },
    arm: { flexShrink: 1, marginRight: "auto" }
});

export default memo(Toolbar);
