import pTimeout from "p-timeout";

import { VIDEO, WATCHDOG } from "@/config";

const OPTIONS = {
    mimeType: "video/mp4;codecs=avc1",
    videoBitsPerSecond: VIDEO.bitsPerSecond
};

/**
 * Records a stream as whole MP4 files, one recorder each, the next started before the last is
 * stopped. Returns the way to stop, which delivers the unfinished segment.
 */
export const recordSegments = (stream, { now, onSegment, onFault }) => {
    if (!globalThis.MediaRecorder?.isTypeSupported(OPTIONS.mimeType)) {
        throw new Error("This browser cannot record H.264 video. Use Safari or Chrome.");
    }

    const record = () => {
        const recorder = new MediaRecorder(stream, OPTIONS);
        const chunks = [];
        recorder.ondataavailable = ({ data }) => chunks.push(data);
        recorder.onerror = () => onFault(new Error("The recording failed."));
        const stopped = new Promise((resolve) => (recorder.onstop = resolve));
        recorder.start();
        const startedAtMs = now();

        return async () => {
            if (recorder.state !== "inactive") recorder.stop();
            await stopped;
            onSegment({
                bytes: new Uint8Array(await new Blob(chunks).arrayBuffer()),
                startedAtMs
            });
        };
    };

    let finish = record();
    const rotate = async () => {
        const finishLast = finish;
        finish = record();
        await finishLast();
    };
    const timer = setInterval(() => rotate().catch(onFault), VIDEO.segmentMs);

    return () => {
        clearInterval(timer);
        return pTimeout(finish(), {
            milliseconds: WATCHDOG.closeTimeoutMs,
            message: false
        });
    };
};
