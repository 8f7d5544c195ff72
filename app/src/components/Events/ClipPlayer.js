import { useEvent } from "expo";
import { VideoView, useVideoPlayer } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { selectPhase } from "@/away/monitoringStatus";
import Warning from "@/components/Common/Warning";

// Muted, so that a browser lets it start by itself and the owner's music keeps playing.
const mute = (player) => {
    player.muted = true;
};

const ClipPlayer = ({ uri }) => {
    const player = useVideoPlayer(uri, mute);
    const { status } = useEvent(player, "statusChange", { status: player.status });
    // Full screen lies above the whole app, where it would hide the banner and outlast the lock.
    const enable = useSelector(
        (state) => selectPhase(state) === "idle" && !state.settings.lockEvents
    );

    useEffect(() => {
        player.play();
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
