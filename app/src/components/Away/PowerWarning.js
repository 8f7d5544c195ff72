import { useSelector } from "react-redux";

import { powerTroubleOf } from "@/away/troubles";
import Warning from "@/components/Common/Warning";

const PowerWarning = () => {
    const battery = useSelector((state) => state.sensors.battery);
    const trouble = powerTroubleOf(battery);
    if (!trouble) return null;

    const charge = battery.level === null ? "" : ` (${Math.round(battery.level * 100)}%)`;
    return (
        <Warning>
            {trouble === "lowBattery"
                ? `Low battery${charge} and not charging. Detection stops when it runs out.`
                : `Not on power${charge}. Plug the phone in to keep it watching.`}
        </Warning>
    );
};

export default PowerWarning;
