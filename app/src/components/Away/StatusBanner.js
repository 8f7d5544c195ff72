import { useDispatch, useSelector } from "react-redux";

import { arm } from "@/away/arming";
import { selectArmedStatus, selectPhase } from "@/away/monitoringStatus";
import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import { showError } from "@/utils/showError";

import Banner from "./Banner";
import BannerFigures from "./BannerFigures";

/** Says what away mode is really doing, whenever it is anything but idle. */
const StatusBanner = () => {
    const dispatch = useDispatch();
    const phase = useSelector(selectPhase);
    const leavingInSec = useSelector((state) => state.sensors.leavingInSec);
    const { title, troubles, monitoring } = useSelector(selectArmedStatus);

    if (phase === "idle") return null;
    if (phase === "leaving") {
        return (
            <Banner tone="muted" title="Not monitoring yet">
                <Label tone="muted">{`Away mode starts in ${leavingInSec} s`}</Label>
            </Banner>
        );
    }
    if (phase === "paused") {
        const resume = () => dispatch(arm("manual")).catch(showError("Cannot resume"));
        return (
            <Banner
                tone="warning"
                title="Paused – not watching"
                action={<Button kind="primary" label="Resume" onPress={resume} />}
            >
                <BannerFigures />
            </Banner>
        );
    }

    const quietTone = troubles.length > 0 ? "warning" : "muted";
    return (
        <Banner tone={monitoring ? "monitoring" : quietTone} title={title}>
            {troubles.length > 0 && <Label tone="warning">{troubles.join(" · ")}</Label>}
            <BannerFigures />
        </Banner>
    );
};

export default StatusBanner;
