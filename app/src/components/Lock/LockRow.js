import { useState } from "react";

import SwitchRow from "@/components/Common/SwitchRow";
import { USES_PIN } from "@/device/ownerCheck";
import { useCanLock, useLockIsOn } from "@/hooks/useCanLock";
import { useSetting } from "@/hooks/useSetting";
import { askOwner } from "@/lock/askOwner";
import { removePin } from "@/lock/pin";
import { showError } from "@/utils/showError";

import NewPinDialog from "./NewPinDialog";

const GUARDS = {
    sub: "Guards events, and during away mode also Disarm and Settings, so that an intruder cannot stop it.",
    main: "Guards events and pairing."
};

/** The switch for this phone's lock. */
const LockRow = ({ role }) => {
    const [, setLockEvents] = useSetting("lockEvents");
    const canLock = useCanLock();
    const isOn = useLockIsOn();
    const [isChoosingPin, setChoosingPin] = useState(false);

    // Turning Face ID on asks too, which proves that the owner will be able to get back in.
    const change = async (on) => {
        if (USES_PIN && on) return setChoosingPin(true);
        if (!(await askOwner(`Turn the lock ${on ? "on" : "off"}`))) return;
        if (USES_PIN) removePin();
        else setLockEvents(on);
    };

    const hint = USES_PIN
        ? GUARDS[role]
        : `${GUARDS[role]} Touch ID and the passcode work too.`;
    return (
        <>
            <SwitchRow
                label={USES_PIN ? "Lock with a PIN" : "Lock with Face ID"}
                hint={
                    canLock === false ? "It works only on a phone with a passcode." : hint
                }
                value={isOn}
                disabled={!canLock}
                onChange={(on) => change(on).catch(showError("The lock is not changed"))}
            />
            {isChoosingPin && <NewPinDialog onClose={() => setChoosingPin(false)} />}
        </>
    );
};

export default LockRow;
