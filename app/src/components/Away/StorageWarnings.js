import { useSelector } from "react-redux";

import { selectIsStoring } from "@/away/monitoringStatus";
import Warning from "@/components/Common/Warning";
import { countEvents } from "@/utils/eventText";

const SPACE = {
    low: "Storage is running short. Free some space, or clips will stop being kept.",
    peopleOnly:
        "Storage is short, so only events that may show a person keep their clip.",
    full: "Storage is almost full, so events keep their photos but no clip."
};

const StorageWarnings = () => {
    const { space, failure, storageFault, waitingCount } = useSelector(
        (state) => state.sensors
    );
    const isStoring = useSelector(selectIsStoring);
    const waiting =
        waitingCount > 0 ? ` Waiting in memory: ${countEvents(waitingCount)}.` : "";
    return (
        <>
            {!isStoring && (
                <Warning>
                    {`${storageFault ?? failure ?? ""} The app keeps trying.${waiting}`.trim()}
                </Warning>
            )}
            {isStoring && Boolean(failure) && (
                <Warning>{`The last event was not stored whole. ${failure}`}</Warning>
            )}
            {space in SPACE && <Warning>{SPACE[space]}</Warning>}
        </>
    );
};

export default StorageWarnings;
