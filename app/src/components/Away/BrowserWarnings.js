import { useSelector } from "react-redux";

import Label from "@/components/Common/Label";
import Warning from "@/components/Common/Warning";

import ScreenAwakeWarning from "./ScreenAwakeWarning";

const WARNINGS = {
    grantMayLapse:
        "This browser may ask for the camera again when nobody is home. In its Website Settings, set Camera and Microphone to Allow. Then reload this page, and this note should go.",
    needsServerToStart:
        "This browser keeps no copy of the app, so a reload while the server is down would end the watch. Install and trust the server's certificate, and do not use a private tab."
};

/** What a browser may do to an armed phone, and how to prevent it. */
const BrowserWarnings = () => {
    const sensors = useSelector((state) => state.sensors);
    return (
        <>
            <ScreenAwakeWarning />
            {Object.entries(WARNINGS).map(
                ([name, text]) => sensors[name] && <Warning key={name}>{text}</Warning>
            )}
            {sensors.evictable && (
                <Label size="small" tone="muted">
                    This browser may clear stored events when space is short. Add the app
                    to the Home Screen to keep them.
                </Label>
            )}
        </>
    );
};

export default BrowserWarnings;
