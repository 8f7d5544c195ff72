import { readFileSync } from "node:fs";

import { decodeMovie, runOn } from "./ffmpeg.js";
import { FRAME_MS } from "./movie.js";
import { readPicture } from "./picture.js";
import { containerPath, system } from "./system.js";

/** The bytes of one of `phone.files()`. */
export const readPhoneFile = (name) => readFileSync(containerPath(name));

/**
 * What a JPEG shows: `{ width, height, hand, shotAtMs }`. `shotAtMs` is when the camera saw
 * it, or null if it is turned or mirrored. The code repeats after 8 recordings, so give a
 * moment within 8 s of it.
 */
export const inspectPhoto = (bytes, nearMs) => {
    const { code, ...picture } = readPicture(bytes);
    const times = system.recordings
        .filter(({ serial }) => serial === code?.serial)
        .map(({ startMs }) => startMs + code.frame * FRAME_MS)
        .sort((a, b) => Math.abs(a - nearMs) - Math.abs(b - nearMs));
    return { ...picture, shotAtMs: times[0] ?? null };
};

/** What ffprobe finds: `{ streams: ["h264"], durationMs, tags }`. Unreadable, no streams. */
export const probe = (bytes) => {
    const { output } = runOn(
        bytes,
        "ffprobe -v error -show_streams -show_format -of json IN"
    );
    const { streams = [], format } = JSON.parse(output.toString());
    return {
        streams: streams.map((stream) => stream.codec_name ?? stream.codec_type),
        durationMs: format?.duration * 1000,
        tags: Object.keys(format?.tags ?? {})
    };
};

const topBoxes = (bytes) => {
    const names = [];
    for (let at = 0; at + 16 <= bytes.length;) {
        names.push(bytes.toString("latin1", at + 4, at + 8));
        const size = bytes.readUInt32BE(at) || Infinity;
        at += size === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : size;
    }
    return names;
};

/** `probe`, with the decoder's `errors`, its `frames` and `indexFirst`. */
export const inspectClip = (bytes) => {
    const boxes = topBoxes(Buffer.from(bytes));
    return {
        ...probe(bytes),
        ...decodeMovie(bytes),
        indexFirst:
            boxes.includes("moov") && boxes.indexOf("moov") < boxes.indexOf("mdat")
    };
};
