import { LinearGradient } from "expo-linear-gradient";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import House from "lucide-react-native/icons/house";
import Smartphone from "lucide-react-native/icons/smartphone";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { COLUMN_WIDTH, colors, space } from "@/theme";

import IconRow from "./IconRow";

const DUSK = ["#27406b", "#16213a", colors.black];

const ROLES = [
    {
        role: "sub",
        icon: House,
        label: "Sub phone",
        hint: "Stays at home, on power. Choose this if you have only one phone."
    },
    {
        role: "main",
        icon: Smartphone,
        label: "Main phone",
        hint: "Goes with you. Arms the sub phone and shows what it caught."
    }
];

const RoleStep = ({ onChoose }) => (
    <LinearGradient colors={DUSK} style={styles.fill}>
        <SafeAreaView style={styles.fill}>
            <ScrollView contentContainerStyle={styles.column}>
                <View style={styles.welcome}>
                    <Label role="heading" size="display">
                        Home Camera
                    </Label>
                    <Label tone="muted">
                        A dashboard while you are in. While you are away, it keeps three
                        photos and a silent clip of anything that moves or makes a noise.
                    </Label>
                </View>
                <Label role="heading" tone="muted" style={styles.question}>
                    Which phone is this?
                </Label>
                {ROLES.map(({ role, ...row }) => (
                    <Touchable
                        key={role}
                        label={row.label}
                        onPress={() => onChoose(role)}
                    >
                        <IconRow {...row}>
                            <ChevronRight size={20} color={colors.muted} />
                        </IconRow>
                    </Touchable>
                ))}
            </ScrollView>
        </SafeAreaView>
    </LinearGradient>
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        flexGrow: 1,
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        alignSelf: "center",
        padding: space.lg
    },
    welcome: { flexGrow: 1, justifyContent: "center", gap: space.sm },
    question: { marginTop: space.lg, marginBottom: space.md }
});

export default RoleStep;
