import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { describeTrouble } from "@/sync/client/wording";
import { colors, space } from "@/theme";

const selectText = (state) =>
    describeTrouble(state)?.title ?? (state.connection.offline ? "Offline" : null);

/** Says in a word that the server is out of use, and leads to the reason. */
const OfflineBadge = () => {
    const text = useSelector(selectText);
    if (!text) return null;
    return (
        <Touchable
            label={text}
            onPress={() => router.navigate("/pairing")}
            style={styles.badge}
        >
            <CloudOff size={16} color={colors.warning} />
            <Label size="small" tone="warning">
                {text}
            </Label>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm
    }
});

export default OfflineBadge;
