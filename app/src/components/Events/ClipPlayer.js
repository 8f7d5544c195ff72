import { useEvent } from "expo";
import { VideoView, useVideoPlayer } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import Warning from "@/components/Common/Warning";
import { audioSession } from "@/device/audioSession";

// A browser starts only a muted video by itself. On an iPhone even that stops the owner's music,
// unless it mixes with other apps.
const silence = (player) => {
    audioSession.noteTaken();
    player.audioMixingMode = "mixWithOthers";
    player.muted = true;
};

const ClipPlayer = ({ uri }) => {
    const player = useVideoPlayer(uri, silence);
    const { status } = useEvent(player, "statusChange", { status: player.status });
    // Full screen lies above the whole app, where it would hide the banner and outlast the lock.
    const enable = useSelector(
        (state) => selectPhase(state) === "idle" && !state.settings.lockEvents
    );

    useEffect(() => {
        const subscription = player.addListener("playingChange", audioSession.noteTaken);
        audioSession.noteTaken();
        player.play();
        return () => subscription.remove();
    }, [player]);

    if (status === "error") return <Warning>This clip cannot be played here.</Warning>;
    return (
        <VideoView
            player={player}
            accessibilityLabel="Clip"
            contentFit="contain"
            playsInline
            allowsVideoFrameAnalysis={false}
            fullscreenOptions={{ enable }}
            style={styles.video}
        />
    );
};

const styles = StyleSheet.create({
    video: { position: "absolute", width: "100%", height: "100%" }
});

export default ClipPlayer;
