import { useIsFocused } from "expo-router";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useEffect, useEffectEvent, useRef } from "react";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Placeholder from "@/components/Common/Placeholder";
import Screen from "@/components/Common/Screen";
import { USES_PIN } from "@/device/ownerCheck";
import { useAppState } from "@/hooks/useAppState";
import { askOwner } from "@/lock/askOwner";
import { unlocked } from "@/state/lockSlice";
import { showError } from "@/utils/showError";

const LockedScreen = ({ name }) => {
    const dispatch = useDispatch();
    const focused = useIsFocused();
    const active = useAppState() === "active";
    const asked = useRef(false);

    const unlock = () =>
        askOwner(`Unlock ${name.toLowerCase()}`).then(
            (passed) => passed && dispatch(unlocked()),
            showError("Still locked")
        );
    const unlockUnasked = useEffectEvent(unlock);

    // Once only: the prompt itself makes the app inactive, then active again.
    useEffect(() => {
        if (!focused || !active || asked.current) return;
        asked.current = true;
        unlockUnasked();
    }, [focused, active]);

    return (
        <Screen title="Locked">
            <Placeholder
                title={`${name} are locked`}
                hint={
                    USES_PIN
                        ? "Use the PIN."
                        : "Use Face ID, Touch ID or the phone's passcode."
                }
            >
                <Button kind="primary" icon={LockOpen} label="Unlock" onPress={unlock} />
            </Placeholder>
        </Screen>
    );
};

export default LockedScreen;
