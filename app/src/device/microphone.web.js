import { AUDIO, SECOND } from "@/config";

import { browserPermission, openStream } from "./userMedia";

// Each of these would bend the level that is being measured.
const CONSTRAINTS = {
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false }
};

// Part of the bundle, so that the microphone starts while the server is away.
const WORKLET = `
registerProcessor("batches", class extends AudioWorkletProcessor {
    constructor() {
        super();
        this.size = 128 * Math.round((sampleRate * ${AUDIO.bufferMs / SECOND}) / 128);
        this.batch = new Float32Array(this.size);
        this.filled = 0;
    }
    process([[samples]]) {
        if (!samples) return true;
        this.batch.set(samples, this.filled);
        this.filled += samples.length;
        if (this.filled === this.size) {
            this.port.postMessage(this.batch);
            this.filled = 0;
        }
        return true;
    }
});`;

let workletUrl;

const open = ({ onBuffer, onFault }) =>
    openStream(CONSTRAINTS, onFault, async (stream) => {
        // Safari lets a context run without a tap only while the page is capturing.
        const context = new AudioContext();
        try {
            workletUrl ??= URL.createObjectURL(
                new Blob([WORKLET], { type: "text/javascript" })
            );
            await context.audioWorklet.addModule(workletUrl);
            const node = new AudioWorkletNode(context, "batches", {
                channelCount: 1,
                channelCountMode: "explicit"
            });
            node.port.onmessage = ({ data }) =>
                onBuffer({ samples: data, sampleRate: context.sampleRate });
            // The node's output is silence; it is connected only so that it is run.
            context
                .createMediaStreamSource(stream)
                .connect(node)
                .connect(context.destination);
            context.resume().catch(onFault);
            return () => {
                node.port.close();
                context.close();
            };
        } catch (error) {
            context.close();
            throw error;
        }
    });

/** The browser's twin of `microphone` in microphone.js. */
export const microphone = {
    permission: browserPermission("microphone", CONSTRAINTS),
    open
};
