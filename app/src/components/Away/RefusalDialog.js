import { useDispatch, useSelector } from "react-redux";

import { arm } from "@/away/arming";
import DeniedWarning from "@/components/Common/DeniedWarning";
import Dialog from "@/components/Common/Dialog";
import { sensorsChanged } from "@/state/sensorsSlice";
import { showError } from "@/utils/showError";

const TITLE = "Away mode did not start";

/** Says how to allow the sensors after a refused Arm or Resume, until the owner closes it. */
const RefusalDialog = () => {
    const dispatch = useDispatch();
    const refusal = useSelector((state) => state.sensors.armRefusal);
    if (!refusal) return null;

    return (
        <Dialog
            title={TITLE}
            confirmLabel="Try again"
            onConfirm={() => dispatch(arm("manual")).catch(showError(TITLE))}
            onCancel={() => dispatch(sensorsChanged({ armRefusal: null }))}
        >
            <DeniedWarning>{refusal}</DeniedWarning>
        </Dialog>
    );
};

export default RefusalDialog;
