import { Camera, CameraView } from "expo-camera";
import { Directory, File, Paths } from "expo-file-system";
import pTimeout from "p-timeout";
import { useSyncExternalStore } from "react";

import { SECOND, VIDEO, WATCHDOG } from "@/config";

import { permissionFrom } from "./permission";
import { createSignal } from "./signal";
import { STILL_FOLDERS, discard, prepareReaders, readFrames, stillAt } from "./stills";

// The bitrate applies only if the codec is named.
const RECORDING = { maxDuration: VIDEO.segmentMs / SECOND, codec: "avc1" };

// What the mounted CameraView needs, or null. A new key gives a new native session.
const mount = createSignal(null);
let mountCount = 0;

// The names of the segment files that analysis has yet to read.
const awaitingAnalysis = new Set();

const sweep = (folders) => {
    for (const name of folders) {
        const folder = new Directory(Paths.cache, name);
        const entries = folder.exists ? folder.list() : [];
        entries
            .filter((entry) => !awaitingAnalysis.has(entry.name))
            .forEach((entry) => entry.delete());
    }
};

const framesIn = (file) => {
    awaitingAnalysis.add(file.name);
    return {
        read: (offsetsMs, onFrame) => readFrames(file, offsetsMs, onFrame),
        discard: () => {
            awaitingAnalysis.delete(file.name);
            discard(file.uri);
        }
    };
};

const open = ({ now, onReady, onSegment, onFault }) => {
    const key = ++mountCount;
    let view = null;
    let closedAtMs = Infinity;
    let looping = null;

    const deliver = async (uri, endedAtMs) => {
        const file = new File(uri);
        const frames = framesIn(file);
        try {
            onSegment({ bytes: await file.bytes(), endedAtMs, frames });
        } catch (error) {
            frames.discard();
            onFault(error);
        }
    };

    // Nothing says when a recording started, so each is dated from its end. The next starts
    // before the last is read, to keep the gap short.
    const loop = async () => {
        let delivering;
        try {
            while (closedAtMs === Infinity) {
                const { uri } = await view.recordAsync(RECORDING);
                // iOS may suspend the app for hours between a stop and its answer.
                const endedAtMs = Math.min(now(), closedAtMs);
                if (mount.get()?.key === key) delivering = deliver(uri, endedAtMs);
                else discard(uri);
            }
        } finally {
            await delivering;
        }
    };

    prepareReaders();
    sweep(["Camera"]);
    mount.set({
        key,
        attach: (instance) => {
            view = instance;
        },
        onReady: () => {
            looping ??= loop().catch(onFault);
            onReady();
        },
        onError: ({ message }) => onFault(new Error(message))
    });

    return {
        // Stopping ends the current recording early, and its segment is still delivered.
        close: async () => {
            closedAtMs = now();
            try {
                view?.stopRecording();
                await pTimeout(Promise.resolve(looping), {
                    milliseconds: WATCHDOG.closeTimeoutMs,
                    message: false
                });
            } finally {
                mount.set(null);
            }
        }
    };
};

/**
 * The front camera, as a loop of short silent recordings whose frames are read afterwards.
 * `capture/sensorSession.js` is the only caller, and `CameraPreview` must be mounted.
 */
export const camera = {
    hasLiveFrames: false,

    /** Resolves to whether access outlasts a restart and a long wait, with no new question. */
    grantLasts: Promise.resolve(true),
    permission: permissionFrom(
        Camera.getCameraPermissionsAsync,
        Camera.requestCameraPermissionsAsync
    ),
    open,
    still: stillAt,
    /** Deletes the libraries' temporary files. Call it only while the camera is closed. */
    sweep: () => sweep(["Camera", ...STILL_FOLDERS])
};

/** The camera's mirrored picture while it is open. Mount it once, and keep it mounted. */
export const CameraPreview = ({ style }) => {
    const current = useSyncExternalStore(mount.subscribe, mount.get);
    if (!current) return null;
    const { key, attach, onReady, onError } = current;
    return (
        <CameraView
            key={key}
            ref={attach}
            style={style}
            facing="front"
            mute
            mode="video"
            videoQuality={VIDEO.quality}
            videoBitrate={VIDEO.bitsPerSecond}
            videoStabilizationMode="off"
            responsiveOrientationWhenOrientationLocked
            onCameraReady={onReady}
            onMountError={onError}
        />
    );
};
