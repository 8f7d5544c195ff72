import { StyleSheet, View } from "react-native";

import Label from "@/components/Common/Label";
import LinkRow from "@/components/Common/LinkRow";
import Row from "@/components/Common/Row";
import { colors, space } from "@/theme";
import { formatMoment } from "@/utils/eventText";

const NoticeRow = ({ notice: { title, body, at, href }, now }) => (
    <View role="listitem" style={styles.notice}>
        <Label size="small" tone="muted">
            {formatMoment(at, now)}
        </Label>
        {href ? (
            <LinkRow label={title} hint={body} href={href} />
        ) : (
            <Row label={title} hint={body} />
        )}
    </View>
);

const styles = StyleSheet.create({
    notice: {
        paddingVertical: space.md,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.line
    }
});

export default NoticeRow;
