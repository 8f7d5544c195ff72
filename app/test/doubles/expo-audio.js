// Follows ios/AudioStream.swift and ios/AudioModule.swift, with plugins/withAudioFormatGuard.cjs.
import { listen } from "../support/phone/room.js";
import {
    announce,
    nativeCall,
    nativeCallAsync,
    nativeTimer,
    ownProcess,
    permissionCalls,
    system
} from "../support/phone/system.js";

const BUFFER_MS = 100;

/** The host clock ticks at 24 MHz, and the Swift takes its ticks for nanoseconds. */
const TIMESTAMP_PER_MS = 24e3 / 1e9;

export const {
    get: getRecordingPermissionsAsync,
    request: requestRecordingPermissionsAsync
} = permissionCalls("microphone");

class AudioStream {
    sampleRate = 0;
    channels = 0;
    isStreaming = false;
    listeners = { audioStreamBuffer: new Set(), audioStreamStatus: new Set() };

    constructor({ sampleRate = 48000, channels = 1, encoding = "float32" }) {
        this.options = { sampleRate, channels, encoding };
    }

    addListener(event, listener) {
        this.listeners[event]?.add(listener);
        return { remove: () => this.listeners[event]?.delete(listener) };
    }

    emit(event, payload) {
        if (ownProcess.alive)
            this.listeners[event].forEach((listener) => listener(payload));
    }

    start() {
        this.checkHeld();
        return nativeCallAsync("audio.start", this.options, () => {
            if (system.permissions.microphone !== "granted") {
                throw new Error("Recording permission has not been granted");
            }
            if (this.isStreaming || this.released) return;
            if (system.onCall || system.appState === "background") {
                throw new Error("Session activation failed");
            }
            // Without the guard, the app would crash here.
            if (performance.now() < system.sessionSwitchEndsMs) {
                announce("audio.noFormat");
                throw new Error("The microphone is in use elsewhere.");
            }
            this.sampleRate = this.options.sampleRate;
            this.channels = this.options.channels;
            this.isStreaming = true;
            this.muted = false;
            this.startMs = performance.now();
            ownProcess.audioStreams.add(this);
            this.capture(this.startMs);
            this.emit("audioStreamStatus", { isStreaming: true });
        });
    }

    capture(startMs) {
        const endMs = startMs + BUFFER_MS / (1 + system.audioDriftPpm / 1e6);
        const dueMs = endMs + system.latency["audio.buffer"];
        this.timer = nativeTimer(
            Math.max(0, Math.ceil(dueMs - performance.now())),
            () => {
                this.capture(endMs);
                const { sampleRate, channels, muted } = this;
                let samples = listen(
                    startMs,
                    endMs,
                    (sampleRate * channels * BUFFER_MS) / 1000
                );
                if (system.audioScale !== 1) {
                    samples = samples.map((sample) => sample * system.audioScale);
                }
                if (muted) samples.fill(0);
                if (this.options.encoding === "int16") {
                    samples = Int16Array.from(samples, (sample) => sample * 0x7fff);
                }
                announce("audio.captured", { startMs, endMs, usable: !muted });
                this.emit("audioStreamBuffer", {
                    data: samples.buffer,
                    sampleRate,
                    channels,
                    timestamp: (startMs - this.startMs) * TIMESTAMP_PER_MS
                });
            }
        );
    }

    /** The engine stops and nothing is told: `isStreaming` stays true, so `start` is idle. */
    cut() {
        clearTimeout(this.timer);
    }

    stop() {
        this.checkHeld();
        nativeCall("audio.stop", null, () => {
            if (!this.isStreaming) return;
            // Stopping deactivates the app's one audio session, under any other stream too.
            ownProcess.audioStreams.forEach((stream) => stream.cut());
            ownProcess.audioStreams.delete(this);
            this.isStreaming = false;
            this.emit("audioStreamStatus", { isStreaming: false });
        });
    }

    release() {
        if (!this.released) this.stop();
        this.released = true;
    }

    checkHeld() {
        if (this.released) throw new Error("Unable to find the native shared object");
    }
}

export const AudioModule = {
    AudioStream,
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync
};
