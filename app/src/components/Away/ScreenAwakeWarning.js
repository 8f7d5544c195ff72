import Warning from "@/components/Common/Warning";
import { useScreenAwake } from "@/hooks/useScreenAwake";

const ScreenAwakeWarning = () =>
    useScreenAwake(true) && (
        <Warning>
            This browser is not keeping the screen on, and a locked phone detects nothing.
            Set Auto-Lock to Never.
        </Warning>
    );

export default ScreenAwakeWarning;
