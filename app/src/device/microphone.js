import {
    AudioModule,
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync
} from "expo-audio";
import pTimeout from "p-timeout";

import { AUDIO, WATCHDOG } from "@/config";

import { audioSession } from "./audioSession";
import { permissionFrom } from "./permission";

// With every channel interleaved, if the hardware's format could not be converted.
const firstChannel = (data, channels) => {
    const samples = new Float32Array(data);
    return channels > 1 ? samples.filter((_, index) => index % channels === 0) : samples;
};

const open = ({ onBuffer, onFault }) => {
    const stream = new AudioModule.AudioStream({
        sampleRate: AUDIO.sampleRate,
        channels: 1,
        encoding: "float32"
    });
    const subscription = stream.addListener(
        "audioStreamBuffer",
        ({ data, sampleRate, channels }) =>
            onBuffer({
                samples: firstChannel(data, channels),
                sampleRate,
                gainDb: AUDIO.iphoneGainDb
            })
    );
    let isClosed = false;
    const starting = audioSession
        .settled()
        .then(() => isClosed || stream.start())
        .catch(onFault);

    return {
        close: async () => {
            isClosed = true;
            subscription.remove();
            // `stop` does nothing to a stream that is still starting.
            const stopped = starting.then(() => {
                stream.stop();
                stream.release();
            });
            await pTimeout(stopped, {
                milliseconds: WATCHDOG.closeTimeoutMs,
                message: false
            });
        }
    };
};

/** The microphone, as a stream of samples that is never written anywhere. */
export const microphone = {
    permission: permissionFrom(
        getRecordingPermissionsAsync,
        requestRecordingPermissionsAsync
    ),
    open
};
