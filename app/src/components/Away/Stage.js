import { ScrollView, StyleSheet, View } from "react-native";

import ScreenArea from "@/components/Common/ScreenArea";
import { useSideways } from "@/hooks/useSideways";
import { colors, space } from "@/theme";

/**
 * A `picture` above a scrolling panel, or beside it when the phone is sideways. The panel is
 * as tall as it needs, up to a share of the screen. `compact` gives the picture more width.
 */
const Stage = ({ header, picture, footer, compact, children }) => {
    const sideways = useSideways();
    const beside = [styles.beside, compact && styles.narrow];
    return (
        <ScreenArea style={styles.screen}>
            {header}
            <View style={[styles.stage, sideways && styles.row]}>
                <View style={styles.picture}>{picture}</View>
                <View style={[styles.panel, sideways ? beside : styles.below]}>
                    <ScrollView contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                    {footer}
                </View>
            </View>
        </ScreenArea>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.black },
    stage: {
        flex: 1,
        gap: space.lg,
        paddingHorizontal: space.lg,
        paddingVertical: space.md
    },
    row: { flexDirection: "row" },
    picture: { flex: 1 },
    panel: { gap: space.md },
    below: { maxHeight: "58%" },
    beside: { width: "46%" },
    narrow: { width: "28%" },
    content: { gap: space.md }
});

export default Stage;
