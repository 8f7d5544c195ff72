import { useEffect } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import { MINUTE } from "@/config";
import { useNow } from "@/hooks/useNow";
import { noticesCleared, noticesRead } from "@/state/noticesSlice";

import NoticeRow from "./NoticeRow";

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
                    hint="Changes of mode, detections, troubles and failed commands are listed here."
                />
            </Screen>
        );
    }

    const clear = <Button label="Clear" onPress={() => dispatch(noticesCleared())} />;
    return (
        <Screen title="Notices" actions={clear}>
            <View role="list">
                {list.map((notice) => (
                    <NoticeRow key={notice.id} notice={notice} now={now} />
                ))}
            </View>
        </Screen>
    );
};

export default NoticesScreen;
