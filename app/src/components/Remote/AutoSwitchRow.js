import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import SwitchRow from "@/components/Common/SwitchRow";
import Warning from "@/components/Common/Warning";
import { AUTO_SWITCH_ACCESS } from "@/components/Setup/access";
import { usePermissions } from "@/hooks/usePermissions";
import { useSetting } from "@/hooks/useSetting";
import { selectPaired } from "@/state/connectionSlice";
import { isHomeAddress } from "@/utils/homeAddress";
import { OPEN_SETTINGS } from "@/utils/showError";

const [LOCATION, NOTIFICATIONS] = AUTO_SWITCH_ACCESS;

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
    const address = useSelector((state) => state.connection.address);
    const [statuses, ask] = usePermissions(AUTO_SWITCH_ACCESS);

    const turnOn = async () => {
        if ((await ask(LOCATION)) !== "granted") return;
        await ask(NOTIFICATIONS);
        setOn(true);
    };

    const obstacle = obstacleOf({ location: statuses.Location, paired, hasHome });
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
            {!obstacle && statuses.Location === "denied" && (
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
            {isActive && statuses.Notifications === "denied" && (
                <Warning action={OPEN_SETTINGS}>
                    Notifications are off, so you will not hear if away mode fails to
                    start.
                </Warning>
            )}
        </>
    );
};

export default AutoSwitchRow;
