import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import { useMedia } from "@/hooks/useMedia";

import ClipPlayer from "./ClipPlayer";
import MediaBox from "./MediaBox";

const Clip = ({ event, shape }) => {
    const { uri, error, retry } = useMedia(event, event.clip);
    const listening = useSelector(
        ({ sensors }) => !["off", "denied"].includes(sensors.sound)
    );
    const [agreed, setAgreed] = useState(false);

    // On an iPhone, even showing a player takes the audio session from the microphone.
    if (listening && !agreed) {
        return (
            <MediaBox message="Playing can stop sound detection for a few seconds.">
                <Button icon={Play} label="Play clip" onPress={() => setAgreed(true)} />
            </MediaBox>
        );
    }
    return (
        <MediaBox busy={!uri && !error} message={error?.message} style={shape}>
            {error && <Button label="Try again" onPress={retry} />}
            {uri && <ClipPlayer uri={uri} />}
        </MediaBox>
    );
};

export default Clip;
