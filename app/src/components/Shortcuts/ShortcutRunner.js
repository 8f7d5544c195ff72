import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import { appState } from "@/device/appState";
import { goBack } from "@/utils/navigation";

import { FOREIGN_LINK, isOwnLink } from "./links";
import { runShortcut } from "./runShortcut";

/** Where a Shortcuts link lands. It leaves, and runs the link's command once. */
const ShortcutRunner = () => {
    const dispatch = useDispatch();
    const { command, secret } = useLocalSearchParams();
    const isOwn = useSelector(({ profile }) =>
        isOwnLink({ command, secret }, profile.shortcutSecret)
    );

    useEffect(() => {
        if (!isOwn) return;
        let isLeaving = false;
        // iOS hands over the link before the app is active, when the camera cannot yet start.
        const runIfActive = () => {
            if (appState.get() !== "active") return;
            stop();
            isLeaving = true;
            goBack();
        };
        const unsubscribe = appState.subscribe(runIfActive);
        // On a cold start, the navigator and away mode are ready only after this effect.
        const timer = setTimeout(runIfActive);
        const stop = () => {
            unsubscribe();
            clearTimeout(timer);
        };
        return () => {
            stop();
            // Only once this screen has gone, or leaving it would race with opening away mode's.
            if (isLeaving) dispatch(runShortcut(command));
        };
    }, [isOwn, command, dispatch]);

    if (isOwn) return null;
    return (
        <Screen title="Siri and Shortcuts">
            <Placeholder {...FOREIGN_LINK} />
        </Screen>
    );
};

export default ShortcutRunner;
