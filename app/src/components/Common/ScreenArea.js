import { SafeAreaView } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";

const UNDER_BANNER = ["left", "right", "bottom"];

/**
 * A screen's safe area. Away mode's banner takes the top inset, which a browser would
 * otherwise give to the screen under it as well.
 */
const ScreenArea = (props) => {
    const hasBanner = useSelector(selectPhase) !== "idle";
    return <SafeAreaView edges={hasBanner ? UNDER_BANNER : undefined} {...props} />;
};

export default ScreenArea;
