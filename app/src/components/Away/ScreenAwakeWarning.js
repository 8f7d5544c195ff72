import { useSelector } from "react-redux";

import Warning from "@/components/Common/Warning";

const ScreenAwakeWarning = () =>
    useSelector((state) => state.sensors.screenMayLock) && (
        <Warning>
            This browser is not keeping the screen on, and a locked phone detects nothing.
            Set Auto-Lock to Never.
        </Warning>
    );

export default ScreenAwakeWarning;
