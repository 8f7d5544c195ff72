import { useState } from "react";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Confirm from "@/components/Common/Confirm";
import { disarm } from "@/state/awayMode";

/** Disarms after a question. A countdown is cancelled without one. */
const DisarmButton = ({ leaving, style }) => {
    const dispatch = useDispatch();
    const [asking, setAsking] = useState(false);

    const stop = () => {
        setAsking(false);
        dispatch(disarm("manual"));
    };

    return (
        <>
            <Button
                label={leaving ? "Cancel" : "Disarm"}
                onPress={leaving ? stop : () => setAsking(true)}
                style={style}
            />
            {asking && (
                <Confirm
                    title="Disarm away mode?"
                    message="Nothing is detected until you arm it again."
                    confirmLabel="Stop monitoring"
                    onConfirm={stop}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default DisarmButton;
