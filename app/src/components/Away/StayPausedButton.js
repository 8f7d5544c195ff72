import { useDispatch, useSelector } from "react-redux";

import { holdPaused } from "@/away/arming";
import Button from "@/components/Common/Button";
import DeniedWarning from "@/components/Common/DeniedWarning";
import { mayDisarm } from "@/lock/askOwner";
import { showError } from "@/utils/showError";

/** Stops the countdown to resuming. It ends the watch as Disarm does, so the lock guards it. */
const StayPausedButton = () => {
    const dispatch = useDispatch();
    const { resumingInSec, resumeFault } = useSelector((state) => state.sensors);
    if (resumingInSec === null) return null;

    const hold = () =>
        mayDisarm("Stay paused").then(
            (passed) => passed && dispatch(holdPaused()),
            showError("Away mode will resume")
        );
    return (
        <>
            {Boolean(resumeFault) && <DeniedWarning>{resumeFault}</DeniedWarning>}
            <Button label="Stay paused" onPress={hold} />
        </>
    );
};

export default StayPausedButton;
