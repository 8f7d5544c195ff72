// Follows ios/Video{Manager,Module,Player,SourceLoader,View}.swift and ios/Thumbnails.
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { useEffect, useState } from "react";
import { View } from "react-native";

import { filterImage, frameAt, lengthOf } from "../support/phone/ffmpeg.js";
import { SharedImage } from "../support/phone/sharedImage.js";
import {
    nativeCallAsync,
    nativeTimer,
    never,
    pause,
    system
} from "../support/phone/system.js";

const KEY_FRAME_EVERY_MS = 1000;

// Making, muting, playing and showing a player each set the audio session to playback.
const takeAudioSession = () => {
    system.sessionSwitchEndsMs = performance.now() + system.latency["audio.switch"];
    system.process.audioStreams.forEach((stream) => stream.cut());
};

const fitted = (frame, { maxWidth, maxHeight }) => {
    const scale = Math.min(maxWidth / frame.width, maxHeight / frame.height);
    return scale < 1 ? filterImage(frame.jpeg, [`scale=iw*${scale}:ih*${scale}`]) : frame;
};

const decode = (bytes, times, size) => {
    // One time at or past the end costs the whole batch its precision.
    const isExact = times.every((time) => time * 1000 < lengthOf(bytes));
    const frames = times.map((time) => {
        const atMs = time * 1000;
        return frameAt(bytes, isExact ? atMs : atMs - (atMs % KEY_FRAME_EVERY_MS));
    });
    if (frames.includes(null)) throw new Error("Cannot Decode");
    return frames.map(
        (frame, index) =>
            new SharedImage({ ...fitted(frame, size), requestedTime: times[index] })
    );
};

class VideoPlayer {
    playing = false;
    audioMixingMode = "doNotMix";
    listeners = new Set();
    /** The file that the player has, and the one that it is loading. */
    uri = null;
    wanted = null;

    constructor(uri) {
        this.uri = uri;
        if (!uri) this.status = "idle";
        else this.status = existsSync(fileURLToPath(uri)) ? "readyToPlay" : "error";
        takeAudioSession();
    }

    set muted(_) {
        takeAudioSession();
    }

    play() {
        this.setPlaying(this.status === "readyToPlay");
    }

    pause() {
        this.setPlaying(false);
    }

    setPlaying(isPlaying) {
        if (isPlaying === this.playing) return;
        this.playing = isPlaying;
        this.emit("playingChange", { isPlaying });
        takeAudioSession();
        // Being muted makes no difference.
        if (isPlaying && this.audioMixingMode === "doNotMix") system.playsMusic = false;
    }

    addListener(event, listener) {
        const entry = { event, listener };
        this.listeners.add(entry);
        return { remove: () => this.listeners.delete(entry) };
    }

    emit(name, payload) {
        [...this.listeners].forEach(
            ({ event, listener }) => event === name && listener(payload)
        );
    }

    /** Resolves before the main thread swaps the file in. A later call cancels a load. */
    async replaceAsync(uri) {
        this.wanted = uri;
        if (uri) await nativeCallAsync("video.load", uri, () => {});
        if (this.wanted !== uri) return;
        nativeTimer(system.latency["video.swap"], () => {
            this.uri = uri;
            this.emit("sourceChange", { source: uri && { uri } });
        });
    }

    /** Reads the file that the player has now. It runs apart from the shared queue. */
    async generateThumbnailsAsync(times, size = {}) {
        const { uri } = this;
        if (!uri) return [];
        if (system.hungDecodes > 0) {
            system.hungDecodes--;
            return never();
        }
        const path = fileURLToPath(uri);
        const bytes = existsSync(path) && readFileSync(path);
        await pause(times.length * system.latency["video.frame"]);
        return nativeCallAsync("video.decode", { uri, times }, () => {
            if (!bytes)
                throw new Error("The requested URL was not found on this server.");
            return decode(bytes, times, size);
        });
    }
}

export const createVideoPlayer = (uri) => new VideoPlayer(uri);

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
