import pTimeout from "p-timeout";

import { CAPTURE, SECOND, VIDEO } from "@/config";

/** A video element that iOS lets play without a tap. */
export const createVideo = () =>
    Object.assign(document.createElement("video"), { muted: true, playsInline: true });

const once = (video, type) =>
    new Promise((resolve, reject) => {
        video.addEventListener(type, resolve, { once: true });
        video.onerror = () => reject(new Error("The browser cannot read the recording."));
    });

// A busy browser can say "seeked" before it has the frame. It then draws nothing, which would
// make a black photo.
const drawWhenThere = async (context, video) => {
    const giveUpAtMs = performance.now() + CAPTURE.photoTimeoutMs;
    while (performance.now() < giveUpAtMs) {
        context.drawImage(video, 0, 0);
        const [, , , alpha] = context.getImageData(0, 0, 1, 1).data;
        if (alpha > 0) return;
        await new Promise((resolve) => setTimeout(resolve, SECOND / VIDEO.frameRate));
    }
    throw new Error("The browser drew no picture from the recording.");
};

const photograph = async (video, canvas, timeMs) => {
    video.load();
    await once(video, "loadedmetadata");
    // Never 0, which is where it already is: Safari decodes a frame only for a real seek.
    video.currentTime = Math.max(timeMs, 1) / SECOND;
    await once(video, "seeked");
    Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
    await drawWhenThere(canvas.getContext("2d"), video);
    const jpeg = await new Promise((resolve) =>
        canvas.toBlob(resolve, "image/jpeg", VIDEO.photoQuality)
    );
    return new Uint8Array(await jpeg.arrayBuffer());
};

/** The browser's twin of `stillAt` in stills.js. */
export const stillAt = async (bytes, timeMs) => {
    const src = URL.createObjectURL(new Blob([bytes], { type: "video/mp4" }));
    const video = Object.assign(createVideo(), { preload: "auto", src });
    const canvas = document.createElement("canvas");
    try {
        // Its own time limit, so that a video that never answers is freed too.
        return await pTimeout(photograph(video, canvas, timeMs), {
            milliseconds: CAPTURE.photoTimeoutMs,
            message: "The browser did not read the recording in time."
        });
    } finally {
        // Safari frees decoders and canvases late, and limits how many there may be.
        canvas.width = 0;
        video.removeAttribute("src");
        video.load();
        URL.revokeObjectURL(src);
    }
};
