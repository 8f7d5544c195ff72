// Follows ios/VideoThumbnailsModule.swift.
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { saveImage } from "../support/phone/disk.js";
import { frameAt } from "../support/phone/ffmpeg.js";
import { nativeCallAsync } from "../support/phone/system.js";

/** Saves the upright frame that shows at `time`, or the last one for a time past the end. */
export const getThumbnailAsync = (source, { time = 0 } = {}) =>
    nativeCallAsync("thumbnail", { source, time }, () => {
        const path = fileURLToPath(source);
        if (!existsSync(path)) throw new Error(`File '${source}' is not readable`);
        // The option is an Int64, so a fraction is lost.
        const frame = frameAt(readFileSync(path), Math.trunc(time));
        if (!frame) throw new Error("Cannot Decode");
        const { jpeg, width, height } = frame;
        return { uri: saveImage("VideoThumbnails", jpeg), width, height };
    });
