import { router, usePathname } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import Label from "@/components/Common/Label";
import { PRESSED, TOUCH, colors, space } from "@/theme";

const EDGES = ["top", "left", "right"];

/** The strip above every screen. A tap on it leads back to away mode. */
const Banner = ({ tone, title, action, children }) => {
    const elsewhere = usePathname() !== "/away";
    return (
        <SafeAreaView
            edges={EDGES}
            style={[styles.banner, { borderColor: colors[tone] }]}
        >
            <View style={styles.row}>
                <Pressable
                    testID="banner"
                    role={elsewhere ? "link" : undefined}
                    onPress={elsewhere ? () => router.dismissTo("/away") : undefined}
                    style={({ pressed }) => [
                        styles.text,
                        pressed && elsewhere && PRESSED
                    ]}
                >
                    <Label role="status" size="heading" tone={tone}>
                        {title}
                    </Label>
                    {children}
                </Pressable>
                {action}
            </View>
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({
    banner: { backgroundColor: colors.black, borderBottomWidth: 2 },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm
    },
    text: { flex: 1, minHeight: TOUCH, justifyContent: "center" }
});

export default Banner;
