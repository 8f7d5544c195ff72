import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { space, type } from "@/theme";

export const ENTRY_HEIGHT = type.heading.lineHeight;

/** One line of a card: what it is, and when. */
const Entry = ({ title, when, tone, whenTone = "muted" }) => (
    <View style={styles.entry}>
        <Label size="heading" tone={tone} numberOfLines={1} style={styles.title}>
            {title}
        </Label>
        {when && (
            <Label size="small" tone={whenTone} style={styles.when}>
                {when}
            </Label>
        )}
    </View>
);

const styles = StyleSheet.create({
    entry: { flexDirection: "row", alignItems: "baseline", gap: space.md },
    title: { flexShrink: 1 },
    when: { flexShrink: 0 }
});

export default Entry;
