import { useSelector } from "react-redux";

import Warning from "@/components/Common/Warning";

const SPACE = {
    low: "Storage is running short. Free some space, or clips will stop being kept.",
    full: "Storage is almost full, so events keep their photos but no clip."
};

const StorageWarnings = () => {
    const space = useSelector((state) => state.sensors.space);
    const failure = useSelector((state) => state.sensors.failure);
    return (
        <>
            {Boolean(failure) && (
                <Warning>{`The last event was not stored whole. ${failure}`}</Warning>
            )}
            {space in SPACE && <Warning>{SPACE[space]}</Warning>}
        </>
    );
};

export default StorageWarnings;
