import { useSelector } from "react-redux";

import { selectMotionStatus, selectSoundStatus } from "@/away/monitoringStatus";
import { SENSOR_WORDING } from "@/away/sensorWording";
import Warning from "@/components/Common/Warning";
import AccessWarning from "@/components/Setup/AccessWarning";
import { SENSOR_ACCESS } from "@/components/Setup/access";

const Advice = ({ wording: { advice }, fault }) =>
    Boolean(advice) && <Warning>{fault ? `${advice} ${fault}` : advice}</Warning>;

/** What to do about a sensor that cannot work. */
const SensorWarnings = () => {
    const motion = useSelector(selectMotionStatus);
    const sound = useSelector(selectSoundStatus);
    const { motionFault, soundFault } = useSelector((state) => state.sensors);
    const statuses = { Camera: motion, Microphone: sound };

    return (
        <>
            <Advice wording={SENSOR_WORDING.motion[motion]} fault={motionFault} />
            <Advice wording={SENSOR_WORDING.sound[sound]} fault={soundFault} />
            <AccessWarning
                refused={SENSOR_ACCESS.filter(({ name }) => statuses[name] === "denied")}
            />
        </>
    );
};

export default SensorWarnings;
