import ScreenAwakeWarning from "@/components/Away/ScreenAwakeWarning";
import SwitchRow from "@/components/Common/SwitchRow";
import { useSetting } from "@/hooks/useSetting";

const HINTS = {
    true: "For a phone on a stand, on power.",
    false: "The phone will lock itself, and a locked phone cannot be armed from afar. Away mode still keeps the screen on."
};

const KeepAwakeRow = () => {
    const [keepAwake, setKeepAwake] = useSetting("keepAwake");
    return (
        <>
            <SwitchRow
                label="Keep the screen on"
                hint={HINTS[keepAwake]}
                value={keepAwake}
                onChange={setKeepAwake}
            />
            {keepAwake && <ScreenAwakeWarning />}
        </>
    );
};

export default KeepAwakeRow;
