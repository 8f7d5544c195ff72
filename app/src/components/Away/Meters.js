import { View } from "react-native";
import { useSelector } from "react-redux";

import { selectMotionStatus, selectSoundStatus } from "@/away/monitoringStatus";

import Meter from "./Meter";

const Meters = () => {
    const motion = useSelector(selectMotionStatus);
    const sound = useSelector(selectSoundStatus);
    return (
        <View>
            <Meter sensor="motion" label="Motion" status={motion} />
            <Meter sensor="sound" label="Sound" status={sound} />
        </View>
    );
};

export default Meters;
