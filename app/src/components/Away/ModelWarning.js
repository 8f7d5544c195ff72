import { useSelector } from "react-redux";

import Warning from "@/components/Common/Warning";

const WARNINGS = {
    slow: "This phone is slow to tell people from pets, so it checks fewer pictures. Every event is still kept.",
    down: "Telling people from pets has stopped, and is being restarted. Every event is still kept, and is checked once it is back."
};

const ModelWarning = () => {
    const status = useSelector((state) => state.sensors.model);
    return status in WARNINGS && <Warning>{WARNINGS[status]}</Warning>;
};

export default ModelWarning;
