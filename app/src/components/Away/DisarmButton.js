import { useDispatch } from "react-redux";

import { disarm } from "@/away/arming";
import Button from "@/components/Common/Button";
import ConfirmedButton from "@/components/Common/ConfirmedButton";

const QUESTION = {
    title: "Disarm away mode?",
    message: "Nothing is detected until you arm it again.",
    confirmLabel: "Stop monitoring"
};

/** Disarms after a question. A countdown is cancelled without one. */
const DisarmButton = ({ leaving, style }) => {
    const dispatch = useDispatch();
    const stop = () => dispatch(disarm("manual"));

    return leaving ? (
        <Button label="Cancel" onPress={stop} style={style} />
    ) : (
        <ConfirmedButton
            label="Disarm"
            question={QUESTION}
            action={stop}
            failure="Away mode is still on"
            style={style}
        />
    );
};

export default DisarmButton;
