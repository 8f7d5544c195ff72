import { useMutation, useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import SwitchRow from "@/components/Common/SwitchRow";
import Warning from "@/components/Common/Warning";
import { locationPermission } from "@/device/location";
import { notificationPermission } from "@/device/notifications";
import { useAppState } from "@/hooks/useAppState";
import { useSetting } from "@/hooks/useSetting";
import { selectPaired } from "@/state/linkSlice";
import { isHomeAddress } from "@/sync/address";
import { OPEN_SETTINGS, showError } from "@/utils/showError";

const readAccess = async () => ({
    location: await locationPermission(),
    notifications: await notificationPermission()
});

const obstacleOf = ({ location, paired, hasHome }) => {
    if (location === "unavailable") {
        return "A browser cannot tell when you leave or return. This needs the iPhone app.";
    }
    if (!paired) return "Pair this phone with a sub phone first.";
    return hasHome ? null : "Set the home location first.";
};

const AutoSwitchRow = () => {
    const [isOn, setOn] = useSetting("autoSwitch");
    const paired = useSelector(selectPaired);
    const hasHome = useSelector((state) => state.settings.latitude !== null);
    const address = useSelector((state) => state.link.address);
    // Read again on return from the system's Settings.
    const queryKey = ["autoSwitchAccess", useAppState()];
    const { data: access, refetch } = useQuery({ queryKey, queryFn: readAccess });

    const { mutate: turnOn } = useMutation({
        mutationFn: async () => {
            if ((await locationPermission({ ask: true })) !== "granted") return;
            await notificationPermission({ ask: true });
            setOn(true);
        },
        onError: showError("Auto switching did not start"),
        onSettled: () => refetch()
    });

    const obstacle = obstacleOf({ location: access?.location, paired, hasHome });
    const isActive = isOn && !obstacle;
    return (
        <>
            <SwitchRow
                label="Auto switching"
                hint="Arms when you leave home, and disarms when you return."
                value={isActive}
                disabled={Boolean(obstacle)}
                onChange={(on) => (on ? turnOn() : setOn(false))}
            />
            {obstacle && (
                <Label size="small" tone="muted">
                    {obstacle}
                </Label>
            )}
            {!obstacle && access?.location === "denied" && (
                <Warning action={OPEN_SETTINGS}>
                    Auto switching is off, because it needs location access set to Always,
                    with Precise Location on.
                </Warning>
            )}
            {isActive && isHomeAddress(address) && (
                <Warning>
                    Your server has a home-network address, so this phone cannot reach it
                    once you have left, and away mode will not start. Use a VPN, or an
                    https address that works from outside.
                </Warning>
            )}
            {isActive && access?.notifications === "denied" && (
                <Warning action={OPEN_SETTINGS}>
                    Notifications are off, so you will not hear if away mode fails to
                    start.
                </Warning>
            )}
        </>
    );
};

export default AutoSwitchRow;
