// The native half of a CameraView: ios/Current/Camera{View,VideoRecording}.swift.
import { existsSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { pathToFileURL } from "node:url";

import { newCachePath } from "./disk.js";
import { FRAME_MS, encodeMovie } from "./movie.js";
import { SERIALS } from "./picture.js";
import { showsHand } from "./room.js";
import { announce, nativeTimer, never, ownProcess, system } from "./system.js";

const FAILED = "An error occurred while recording a video";
const ROTATIONS = {
    landscapeRight: 0,
    portrait: 90,
    landscapeLeft: 180,
    portraitUpsideDown: 270
};

/** A file in the making has no index, so nothing can play it. */
const UNFINISHED = Buffer.from("\0\0\0\x14ftypqt  \0\0\0\0qt  \0\0\0\0mdat", "latin1");

const DAMAGE = {
    truncated: (bytes) => bytes.subarray(0, bytes.length / 2),
    // The index is whole, so the file opens.
    holed: (bytes) => Buffer.from(bytes).fill(0, bytes.length >> 2, bytes.length >> 1)
};

const onStep = (frame) => (system.timeCode ? frame : frame - (frame % 6));

export class CaptureSession {
    /** "hung": recordings never end. "frozen": the picture stands. Both last until remount. */
    fault = null;
    started = false;
    recording = null;

    constructor(view) {
        this.view = view;
        // The camera serves one session: a new one takes it from any other.
        ownProcess.cameraSessions.forEach((session) => session.interrupt());
        ownProcess.cameraSessions.add(this);
        this.startTimer = nativeTimer(system.latency["camera.ready"], () => {
            this.started = true;
            if (system.permissions.camera !== "granted") {
                this.report(
                    "Camera permissions not granted - component could not be rendered."
                );
            }
            // The Swift says "ready" even after a mount error.
            view.props.onCameraReady?.();
        });
    }

    get running() {
        return (
            this.started &&
            this.view.props.active !== false &&
            system.permissions.camera === "granted" &&
            system.appState !== "background" &&
            !system.cameraTaken &&
            [...ownProcess.cameraSessions].at(-1) === this
        );
    }

    report(message) {
        this.view.props.onMountError?.({ message });
    }

    record({ maxDuration = Infinity, codec = "hvc1" }) {
        const { mode, mute = false, mirror = false } = this.view.props;
        const knowsOrientation =
            system.reportsOrientation ||
            this.view.props.responsiveOrientationWhenOrientationLocked;
        if (!this.started || mode !== "video") {
            throw new Error("Camera is not ready yet. Wait for 'onCameraReady' callback");
        }
        if (this.recording) return never();

        return new Promise((resolve, reject) => {
            const recording = {
                resolve,
                reject,
                path: newCachePath("Camera", ".mov"),
                longestMs: maxDuration * 1000,
                fault: system.recordingFaults.shift(),
                format: {
                    rotation:
                        ROTATIONS[knowsOrientation ? system.orientation : "portrait"],
                    mirror,
                    audio: !mute,
                    codec
                }
            };
            this.recording = recording;
            recording.timer = nativeTimer(system.latency["camera.start"], () =>
                this.begin()
            );
        });
    }

    begin() {
        const { recording } = this;
        if (!this.running || !existsSync(dirname(recording.path))) return this.finish();
        writeFileSync(recording.path, UNFINISHED);
        recording.startMs = performance.now();
        recording.frozen = this.fault === "frozen";
        if (recording.longestMs === Infinity) return;
        recording.timer = nativeTimer(recording.longestMs, () => this.finish());
    }

    /** Ends the recording. A failure rejects, and leaves the file with nobody told its name. */
    finish(failure) {
        const { recording } = this;
        if (!recording || recording.ending || this.fault === "hung") return;
        recording.ending = true;
        clearTimeout(recording.timer);

        const lastedMs = performance.now() - (recording.startMs ?? Infinity);
        const frames = Math.round(Math.min(lastedMs, recording.longestMs) / FRAME_MS);
        const count = onStep(frames);
        const bytes = count > 0 && !failure && this.shoot(count);
        const failed =
            !bytes || recording.fault === "fail" || bytes.length > system.freeBytes;

        nativeTimer(system.latency["camera.finish"], () => {
            this.recording = null;
            if (failed) return recording.reject(new Error(failure ?? FAILED));
            const damage = DAMAGE[recording.fault];
            // A file that was deleted while open is gone, though the recording succeeds.
            if (existsSync(recording.path)) {
                writeFileSync(recording.path, damage?.(bytes) ?? bytes);
            }
            // A real recording is as large as its bitrate makes it.
            system.bytesWritten.video +=
                ((count * FRAME_MS) / 1000) * (this.view.props.videoBitrate / 8);
            announce("camera.recorded", {
                startMs: recording.startMs,
                endMs: recording.startMs + count * FRAME_MS,
                usable: !damage && !recording.frozen
            });
            if (ownProcess.alive)
                recording.resolve({ uri: pathToFileURL(recording.path).href });
        });
    }

    shoot(count) {
        const { startMs, frozen, format } = this.recording;
        const serial = system.timeCode ? system.recordings.length % SERIALS : 0;
        if (system.timeCode) {
            system.recordings.push({
                serial,
                startMs,
                endMs: startMs + count * FRAME_MS
            });
        }
        const handAt = (frame) => showsHand(startMs + onStep(frame) * FRAME_MS);
        const frames = Array.from({ length: count }, (_, frame) =>
            frozen
                ? { serial: 0, frame: 255, hand: false }
                : { serial, frame, hand: handAt(frame) }
        );
        return encodeMovie({ frames, coverGray: system.coverGray, ...format });
    }

    /** The system stops the session. No event says so, and the recording ends short. */
    interrupt() {
        this.finish();
    }

    /** The media server restarts: the recording is lost and the session runs again. */
    reset() {
        this.finish(FAILED);
        this.report("Camera session was reset");
    }

    /** Which comes first on a phone is a race, so the worse is taken: the file is lost. */
    close() {
        clearTimeout(this.startTimer);
        ownProcess.cameraSessions.delete(this);
        this.fault = null;
        this.finish("Camera unmounted during taking photo process");
    }
}
