import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import { roleChosen } from "@/state/profileSlice";
import { COLUMN_WIDTH, space } from "@/theme";

import AccessStep from "./AccessStep";
import NoticeStep from "./NoticeStep";
import RoleStep from "./RoleStep";

/** The role is stored last, so no screen can be reached before the notice is acknowledged. */
const Setup = ({ onTry }) => {
    const dispatch = useDispatch();
    const [role, setRole] = useState(null);
    const [acknowledged, setAcknowledged] = useState(false);

    if (!role) return <RoleStep onChoose={setRole} />;
    if (!acknowledged) {
        return (
            <NoticeStep
                onBack={() => setRole(null)}
                onDone={() => setAcknowledged(true)}
            />
        );
    }

    const finish = () => dispatch(roleChosen(role));
    const finishAndTry = () => {
        finish();
        onTry();
    };
    return (
        <View style={styles.page}>
            <AccessStep
                role={role}
                onBack={() => setAcknowledged(false)}
                onDone={finish}
            />
            {role === "sub" && (
                <SafeAreaView edges={["bottom", "left", "right"]}>
                    <View style={styles.offer}>
                        <Button
                            label="Finish, and place the phone with Try it"
                            onPress={finishAndTry}
                        />
                    </View>
                </SafeAreaView>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1 },
    offer: {
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        alignSelf: "center",
        paddingHorizontal: space.lg,
        paddingBottom: space.md
    }
});

export default Setup;
