import { View } from "react-native";

import { FRAME, VIDEO } from "@/config";

import { frameSizeFor, toGray } from "./gray";
import { recordSegments } from "./segments";
import { createVideo, stillAt } from "./stills";
import { browserPermission, checkLastingGrant, openStream } from "./userMedia";

const CONSTRAINTS = {
    video: {
        facingMode: "user",
        width: VIDEO.width,
        height: VIDEO.height,
        frameRate: VIDEO.frameRate
    }
};

// Stretched rather than cropped, so that the cells drawn over it lie on what they cover.
const video = createVideo();
video.style.cssText =
    "position:absolute;width:100%;height:100%;object-fit:fill;transform:scaleX(-1)";

const readFrames = ({ now, onFrame, onFault }) => {
    const canvas = document.createElement("canvas");
    const context = canvas.getContext("2d", { willReadFrequently: true });

    const timer = setInterval(() => {
        // A browser may pause a video that is out of sight, and its last frame must not be read again.
        if (video.paused) return video.play().catch(onFault);
        if (video.readyState < video.HAVE_CURRENT_DATA) return;
        const atMs = now();
        const { width, height } = frameSizeFor({
            width: video.videoWidth,
            height: video.videoHeight
        });
        if (canvas.width !== width) Object.assign(canvas, { width, height });
        context.imageSmoothingQuality = "high";
        context.drawImage(video, 0, 0, width, height);
        onFrame({ ...toGray(context.getImageData(0, 0, width, height)), atMs });
    }, FRAME.intervalMs);

    return () => clearInterval(timer);
};

const open = (feed) =>
    openStream(CONSTRAINTS, feed.onFault, async (stream) => {
        video.srcObject = stream;
        await video.play();
        const stopSegments = recordSegments(stream, feed);
        const stopFrames = readFrames(feed);
        feed.onReady();
        return () => {
            stopFrames();
            if (video.srcObject === stream) video.srcObject = null;
            return stopSegments();
        };
    });

/** The browser's twin of `camera` in camera.js. Its frames are live, and it writes no files. */
export const camera = {
    hasLiveFrames: true,
    permission: browserPermission("camera", CONSTRAINTS),
    grantLasts: checkLastingGrant().catch(() => false),
    open,
    still: stillAt,
    sweep: () => {}
};

const attach = (element) => {
    element?.append(video);
};

/** The browser's twin of `CameraPreview` in camera.js. */
export const CameraPreview = ({ style }) => <View ref={attach} style={style} />;
