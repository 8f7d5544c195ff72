import pTimeout from "p-timeout";
import { Platform } from "react-native";

import { joinClip } from "@/capture/clip";
import { createPhoneReport } from "@/capture/phoneReport";
import { judgePhone } from "@/capture/phoneVerdict";
import { CAPTURE, PHONE_TEST, SECOND } from "@/config";
import { camera } from "@/device/camera";

import { maySense } from "./arming";
import { startTrial } from "./awayMode";
import { model } from "./model";

/**
 * Joins the footage, and has the phone's own decoder read the start, middle and end. Resolves to
 * the report's `text`, `hasFailed`, and the last `photo` if there is one.
 */
const tryClip = async (footage) => {
    const startedAtMs = performance.now();
    const clip = await joinClip(footage);
    if (!clip) return { text: "none, because nothing was recorded" };
    const joinMs = Math.round(performance.now() - startedAtMs);
    try {
        let photo;
        for (const part of [0, 0.5, 0.98]) {
            const reading = camera.still(clip.bytes, part * clip.durationSec * SECOND);
            photo = await pTimeout(reading, { milliseconds: CAPTURE.photoTimeoutMs });
        }
        const size = `${Math.round(clip.bytes.length / 1000)} kB`;
        return {
            text: `plays; ${clip.durationSec.toFixed(1)} s, ${size}, joined in ${joinMs} ms`,
            photo
        };
    } catch (error) {
        return { text: `does not play: ${error.message}`, hasFailed: true };
    }
};

/** Has the model look at a photo, and says what that cost. */
const tryModel = async (photo) => {
    if (!photo) return { text: "not tried, because there is no photo" };
    try {
        await model.find(photo);
        const { loadMs, runMs, memoryBytes } = model.measures();
        const memory = `${Math.round(memoryBytes / 1e6)} MB`;
        return {
            text: `${Math.round(runMs)} ms a picture, ${memory}, loaded in ${Math.round(loadMs)} ms`
        };
    } catch (error) {
        return { text: `does not run: ${error.message}`, hasFailed: true };
    }
};

const conclude = async (report, askedAtMs) => {
    const lines = report.lines();
    const sensors = report.facts(askedAtMs);
    const clip = await tryClip(report.footage());
    const modelRun = await tryModel(clip.photo);
    const system =
        Platform.OS === "web" ? navigator.userAgent : `iOS ${Platform.Version}`;
    return {
        ...judgePhone({ ...sensors, clip, model: modelRun }),
        figures: [
            ...lines,
            `Clip: ${clip.text}`,
            `Model: ${modelRun.text}`,
            `System: ${system}`
        ]
    };
};

/**
 * Runs a real capture and keeps none of it. `onStep` hears each key of `PHONE_TEST.stepsMs`, then
 * "check". Resolves to `judgePhone`'s verdict with the lines of `figures`, or to null as soon as
 * `signal` is aborted.
 */
export const testPhone = async ({ signal, onStep }) => {
    const aborted = new Promise((resolve) =>
        signal.addEventListener("abort", () => resolve(null))
    );
    await maySense({ ask: true });
    if (signal.aborted) return null;

    const report = createPhoneReport(() => performance.now());
    const stop = startTrial(report.observer);
    try {
        const askedAtMs = {};
        for (const [step, ms] of Object.entries(PHONE_TEST.stepsMs)) {
            askedAtMs[step] = performance.now();
            onStep(step);
            await pTimeout(aborted, { milliseconds: ms, message: false });
            if (signal.aborted) return null;
        }
        onStep("check");
        // Before stopping, which deletes the temporary files that the decoder is using.
        return await Promise.race([conclude(report, askedAtMs), aborted]);
    } finally {
        stop();
    }
};
