import { useSelector } from "react-redux";

import { selectArmedStatus, selectIsStoring, selectPhase } from "@/away/monitoringStatus";
import Label from "@/components/Common/Label";

import Banner from "./Banner";
import BannerFigures from "./BannerFigures";
import PausedBanner from "./PausedBanner";

/** Says what away mode is really doing, whenever it is anything but idle. */
const StatusBanner = () => {
    const isStoring = useSelector(selectIsStoring);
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
    if (phase === "paused") return <PausedBanner />;

    const quietTone = troubles.length > 0 || !isStoring ? "warning" : "muted";
    return (
        <Banner tone={monitoring ? "monitoring" : quietTone} title={title}>
            {troubles.length > 0 && <Label tone="warning">{troubles.join(" · ")}</Label>}
            <BannerFigures />
        </Banner>
    );
};

export default StatusBanner;
