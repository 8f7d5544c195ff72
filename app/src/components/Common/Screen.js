import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { ScrollView, StyleSheet, View } from "react-native";

import { COLUMN_WIDTH, colors, space } from "@/theme";
import { goBack } from "@/utils/navigation";

import IconButton from "./IconButton";
import Label from "./Label";
import ScreenArea from "./ScreenArea";

/**
 * A titled page in one column. `onBack={null}` hides the way back, `actions` go beside the
 * title, and `scroll={false}` is for a page with a list of its own.
 */
const Screen = ({ title, onBack = goBack, actions, scroll = true, children }) => (
    <ScreenArea style={styles.screen}>
        <View style={[styles.column, styles.header]}>
            {onBack && (
                <IconButton
                    icon={ChevronLeft}
                    label="Back"
                    repeats={false}
                    onPress={() => onBack()}
                    style={styles.back}
                />
            )}
            <Label role="heading" size="title" numberOfLines={1} style={styles.fill}>
                {title}
            </Label>
            {actions}
        </View>
        {scroll ? (
            <ScrollView
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.content]}
            >
                {children}
            </ScrollView>
        ) : (
            <View style={[styles.column, styles.fill]}>{children}</View>
        )}
    </ScreenArea>
);

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.ground },
    column: {
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        alignSelf: "center",
        paddingHorizontal: space.lg
    },
    header: { minHeight: 56, flexDirection: "row", alignItems: "center" },
    back: { marginLeft: -space.md },
    content: { flexGrow: 1, gap: space.lg, paddingBottom: space.xl },
    fill: { flex: 1 }
});

export default Screen;
