import { writeFileSync } from "node:fs";
import { basename } from "node:path";

import { system } from "./system.js";

/** The error that iOS gives for a write to a full disk. */
export const outOfSpace = (path) =>
    new Error(
        `You can’t save the file “${basename(path)}” because the volume “User” is out of space.`
    );

/** Writes a file as a native module does: not atomically, and only as far as it fits. */
export const writeToDisk = (path, bytes, flag = "w") => {
    const fits = bytes.length <= system.freeBytes;
    writeFileSync(path, fits ? bytes : bytes.subarray(0, system.freeBytes), { flag });
    if (!fits) throw outOfSpace(path);
};
