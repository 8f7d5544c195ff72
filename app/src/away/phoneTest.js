import pTimeout from "p-timeout";
import { Platform } from "react-native";

import { joinClip } from "@/capture/clip";
import { createPhoneReport } from "@/capture/phoneReport";
import { CAPTURE, PHONE_TEST, SECOND } from "@/config";
import { camera } from "@/device/camera";
import { files } from "@/device/files";

import { maySense } from "./arming";
import { startTrial } from "./awayMode";

// Under "work", so that the next launch removes it if this one is killed.
const FOLDER = "work/phone-test";
const CLIP = `${FOLDER}/clip.mp4`;

/** Joins the footage, and has the phone's own decoder read the start, middle and end. */
const tryClip = async (footage) => {
    const startedAtMs = performance.now();
    const clip = await joinClip(footage);
    if (!clip) return "none, because nothing was recorded";
    const joinMs = Math.round(performance.now() - startedAtMs);
    try {
        await files.write(CLIP, clip.bytes);
        for (const part of [0, 0.5, 0.98]) {
            const photo = camera.still(CLIP, part * clip.durationSec * SECOND);
            await pTimeout(photo, { milliseconds: CAPTURE.photoTimeoutMs });
        }
        const size = `${Math.round(clip.bytes.length / 1000)} kB`;
        return `plays; ${clip.durationSec.toFixed(1)} s, ${size}, joined in ${joinMs} ms`;
    } catch (error) {
        return `does not play: ${error.message}`;
    } finally {
        await files.remove(FOLDER);
    }
};

/**
 * Runs a real capture and keeps none of it. Resolves to the report as text, or to null as soon
 * as `signal` is aborted.
 */
export const testPhone = async (signal) => {
    await maySense({ ask: true });
    if (signal.aborted) return null;

    const report = createPhoneReport(() => performance.now());
    const stop = startTrial(report.observer);
    await new Promise((resolve) => {
        signal.addEventListener("abort", resolve);
        setTimeout(resolve, PHONE_TEST.durationMs);
    });
    const lines = report.lines();
    try {
        if (signal.aborted) return null;
        // Before stopping, which deletes the temporary files that the decoder is using.
        const clip = await tryClip(report.footage());
        const system =
            Platform.OS === "web" ? navigator.userAgent : `iOS ${Platform.Version}`;
        return [...lines, `Clip: ${clip}`, `System: ${system}`].join("\n");
    } finally {
        stop();
    }
};
