/** Stands in for expo-video, after VideoManager.swift, VideoPlayer.swift and VideoView.swift. */
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { useEffect, useState } from "react";
import { View } from "react-native";

import { system } from "../support/phone/system.js";

// Muting, playing and mounting a view each set the audio session to playback.
const takeAudioSession = () =>
    system.process.audioStreams.forEach((stream) => stream.cut());

class VideoPlayer {
    playing = false;

    constructor(uri) {
        this.uri = uri;
        this.status = existsSync(fileURLToPath(uri)) ? "readyToPlay" : "error";
    }

    set muted(muted) {
        if (muted) takeAudioSession();
    }

    play() {
        this.playing = this.status === "readyToPlay";
        takeAudioSession();
    }

    addListener() {
        return { remove: () => {} };
    }
}

export const useVideoPlayer = (uri, setup) => {
    const [player] = useState(() => {
        const created = new VideoPlayer(uri);
        setup?.(created);
        return created;
    });
    return player;
};

export const VideoView = (props) => {
    useEffect(takeAudioSession, []);
    return <View {...props} />;
};
