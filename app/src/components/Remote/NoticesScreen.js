import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import { MINUTE } from "@/config";
import { useNow } from "@/hooks/useNow";
import { noticesCleared, noticesRead } from "@/state/noticesSlice";
import { colors, space } from "@/theme";
import { formatMoment } from "@/utils/eventText";

const NoticesScreen = () => {
    const dispatch = useDispatch();
    const list = useSelector((state) => state.notices.list);
    const now = useNow(MINUTE);

    useEffect(() => {
        dispatch(noticesRead());
    }, [list, dispatch]);

    if (list.length === 0) {
        return (
            <Screen title="Notices">
                <Placeholder
                    title="No notices yet."
                    hint="Changes of mode, new detections and failed commands are listed here."
                />
            </Screen>
        );
    }

    const clear = <Button label="Clear" onPress={() => dispatch(noticesCleared())} />;
    return (
        <Screen title="Notices" actions={clear}>
            <View role="list">
                {list.map(({ id, title, body, at }) => (
                    <View key={id} role="listitem" style={styles.notice}>
                        <Label size="small" tone="muted">
                            {formatMoment(at, now)}
                        </Label>
                        <Label>{title}</Label>
                        {Boolean(body) && (
                            <Label size="small" tone="muted">
                                {body}
                            </Label>
                        )}
                    </View>
                ))}
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    notice: {
        paddingVertical: space.md,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.line
    }
});

export default NoticesScreen;
