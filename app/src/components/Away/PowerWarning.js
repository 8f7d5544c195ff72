import Warning from "@/components/Common/Warning";
import { AWAY } from "@/config";
import { useBattery } from "@/device/battery";

const PowerWarning = () => {
    const { level, unplugged } = useBattery();
    if (!unplugged) return null;

    const charge = level === null ? "" : ` (${Math.round(level * 100)}%)`;
    return (
        <Warning>
            {level !== null && level < AWAY.lowBattery
                ? `Low battery${charge} and not charging. Detection stops when it runs out.`
                : `Not on power${charge}. Plug the phone in to keep it watching.`}
        </Warning>
    );
};

export default PowerWarning;
