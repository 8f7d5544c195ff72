import Section from "@/components/Common/Section";
import SwitchRow from "@/components/Common/SwitchRow";
import { checkOwner } from "@/device/ownerCheck";
import { useCanLock } from "@/hooks/useCanLock";
import { useSetting } from "@/hooks/useSetting";
import { showError } from "@/utils/showError";

const LockSection = () => {
    const [lockEvents, setLockEvents] = useSetting("lockEvents");
    const canLock = useCanLock();

    // Turning it on asks too, which proves that the owner will be able to get back in.
    const change = (on) =>
        checkOwner(`Turn the lock ${on ? "on" : "off"}`).then(
            (passed) => passed && setLockEvents(on),
            showError("The lock is not changed")
        );

    return (
        <Section title="Privacy">
            <SwitchRow
                label="Lock events with Face ID"
                hint={
                    canLock === false
                        ? "Not available here. It needs the iPhone app, on a phone with a passcode."
                        : "Touch ID and the phone's passcode work too."
                }
                value={lockEvents && canLock !== false}
                disabled={!canLock}
                onChange={change}
            />
        </Section>
    );
};

export default LockSection;
