import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { arm, disarm } from "@/away/arming";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import { appState } from "@/device/appState";
import { mayDisarm } from "@/lock/askOwner";
import { issueCommand } from "@/sync/main/commands";
import { goBack } from "@/utils/navigation";
import { showError } from "@/utils/showError";

import { PHRASES, isOwnLink } from "./links";

const run = (command) => async (dispatch, getState) => {
    if (getState().profile.role !== "sub") return dispatch(issueCommand(command, "siri"));
    if (command === "arm") return dispatch(arm("siri"));
    // Siri obeys anyone in the room.
    return (await mayDisarm()) && dispatch(disarm("siri"));
};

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
            if (isLeaving)
                dispatch(run(command)).catch(showError(`“${PHRASES[command]}” failed`));
        };
    }, [isOwn, command, dispatch]);

    if (isOwn) return null;
    return (
        <Screen title="Siri and Shortcuts">
            <Placeholder
                title="This link is not from this phone"
                hint="Nothing was changed. Copy the link again from Settings, under Siri and Shortcuts."
            />
        </Screen>
    );
};

export default ShortcutRunner;
