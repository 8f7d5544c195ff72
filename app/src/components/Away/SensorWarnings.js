import { useSelector } from "react-redux";

import Warning from "@/components/Common/Warning";
import AccessWarning from "@/components/Setup/AccessWarning";
import { SENSOR_ACCESS } from "@/components/Setup/access";
import { selectMotionStatus, selectSoundStatus } from "@/state/watchStatus";

const MOTION_ADVICE = {
    covered: "Something is in front of the lens. Move it, or turn the phone to the room.",
    dark: "The room is too dark for the camera. Leave a lamp on.",
    ignored: "The whole picture is ignored, so no motion counts. Change that in Try it."
};

const restarting = (sensor, fault) => `Restarting the ${sensor}. ${fault ?? ""}`.trim();

/** What to do about a sensor that cannot work. */
const SensorWarnings = () => {
    const motion = useSelector(selectMotionStatus);
    const sound = useSelector(selectSoundStatus);
    const { motionFault, soundFault } = useSelector((state) => state.sensors);
    const statuses = { Camera: motion, Microphone: sound };

    return (
        <>
            {motion in MOTION_ADVICE && <Warning>{MOTION_ADVICE[motion]}</Warning>}
            {motion === "down" && <Warning>{restarting("camera", motionFault)}</Warning>}
            {sound === "down" && (
                <Warning>{restarting("microphone", soundFault)}</Warning>
            )}
            <AccessWarning
                refused={SENSOR_ACCESS.filter(({ name }) => statuses[name] === "denied")}
            />
        </>
    );
};

export default SensorWarnings;
