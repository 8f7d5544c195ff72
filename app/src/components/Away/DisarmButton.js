import { useDispatch } from "react-redux";

import { disarm } from "@/away/arming";
import Button from "@/components/Common/Button";
import ConfirmedButton from "@/components/Common/ConfirmedButton";
import { useLockIsOn } from "@/hooks/useCanLock";
import { mayDisarm } from "@/lock/askOwner";
import { showError } from "@/utils/showError";

const FAILURE = "Away mode is still on";
const QUESTION = {
    title: "Disarm away mode?",
    message: "Nothing is detected until you arm it again.",
    confirmLabel: "Stop monitoring"
};

/** Disarms after the lock's check, or with no lock after a question. A countdown needs neither. */
const DisarmButton = ({ leaving, style }) => {
    const dispatch = useDispatch();
    const isLocked = useLockIsOn();
    const stop = () => dispatch(disarm("manual"));
    const stopIfOwner = () =>
        mayDisarm().then((passed) => passed && stop(), showError(FAILURE));

    if (leaving) return <Button label="Cancel" onPress={stop} style={style} />;
    return isLocked ? (
        <Button label="Disarm" onPress={stopIfOwner} style={style} />
    ) : (
        <ConfirmedButton
            label="Disarm"
            question={QUESTION}
            action={stop}
            failure={FAILURE}
            style={style}
        />
    );
};

export default DisarmButton;
