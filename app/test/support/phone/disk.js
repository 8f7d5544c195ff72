import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { basename } from "node:path";
import { pathToFileURL } from "node:url";

import { SENSOR } from "./picture.js";
import { containerPath, system } from "./system.js";

// The drawn room is small and plain, so a JPEG counts as one of a real room would.
const REAL_JPEG = {
    fullSizePixels: 1280 * 720,
    headerBytes: 700,
    bytesPerPixel: { best: 1.9, usual: 0.15 }
};

const realJpegBytes = ({ width, height }, quality) => {
    const { fullSizePixels, headerBytes, bytesPerPixel } = REAL_JPEG;
    const isFullSize = Math.max(width, height) === SENSOR.width;
    const pixels = isFullSize ? fullSizePixels : width * height;
    return headerBytes + pixels * bytesPerPixel[quality === 1 ? "best" : "usual"];
};

const outOfSpace = (path) =>
    new Error(
        `You can’t save the file “${basename(path)}” because the volume “User” is out of space.`
    );

/** Writes a file as a native module does: not atomically, and only as far as it fits. */
export const writeToDisk = (path, bytes, flag = "w") => {
    const fits = bytes.length <= system.freeBytes;
    writeFileSync(path, fits ? bytes : bytes.subarray(0, system.freeBytes), { flag });
    system.bytesWritten.other += Math.min(bytes.length, system.freeBytes);
    if (!fits) throw outOfSpace(path);
};

/** A new name in a folder of Caches. The folder is made if it is missing. */
export const newCachePath = (folder, extension) => {
    const parent = containerPath("Library/Caches", folder);
    mkdirSync(parent, { recursive: true });
    return `${parent}/${randomUUID().toUpperCase()}${extension}`;
};

/** Saves a JPEG in a folder of Caches, whole or not at all, and returns its address. */
export const saveImage = (folder, image, quality) => {
    const bytes = image.jpeg;
    const path = newCachePath(folder, ".jpg");
    if (bytes.length > system.freeBytes) {
        const { message } = outOfSpace(path);
        throw new Error(`Writing image data to the file has failed: ${message}`);
    }
    writeFileSync(path, bytes);
    system.bytesWritten.other += realJpegBytes(image, quality);
    return pathToFileURL(path).href;
};
