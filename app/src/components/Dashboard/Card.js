import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import { space } from "@/theme";

/** One of the rotating cards. `message` stands in for missing data, and `note` explains. */
const Card = ({ title, message, note, children }) => (
    <View role="region" aria-label={title} style={styles.card}>
        <Label size="small" tone="muted" style={styles.title}>
            {title}
        </Label>
        {message ? <Label size="title">{message}</Label> : children}
        {Boolean(note) && (
            <Label size="small" tone="muted">
                {note}
            </Label>
        )}
    </View>
);

const styles = StyleSheet.create({
    card: { gap: space.md },
    title: { textTransform: "uppercase", letterSpacing: 1.5 }
});

export default Card;
