import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import Touchable from "@/components/Common/Touchable";
import { colors, space } from "@/theme";

import Cover from "./Cover";

/** A row of the Events list: the `event`'s cover, two lines of text, and `children` at the right. */
const ListRow = ({ event, title, hint, children, ...props }) => (
    <Touchable style={styles.row} {...props}>
        <Cover event={event} />
        <View style={styles.text}>
            <Label>{title}</Label>
            <Label size="small" tone="muted">
                {hint}
            </Label>
        </View>
        {children}
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.line
    },
    text: { flex: 1 }
});

export default ListRow;
