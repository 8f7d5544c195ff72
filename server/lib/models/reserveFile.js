import { randomBytes } from "node:crypto";
import { appendFileSync, statSync, truncateSync } from "node:fs";

import { DISK } from "../limits.js";

/** Room that is held on the disk for the database, since even a delete must write. */
export const reserveFile = (path, freeBytes) => {
    const size = () => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

    return {
        /** Brings it to its full size, if the disk has room. Random bytes defeat compression. */
        fill: () => {
            const missing = DISK.reserveBytes - size();
            if (missing > 0 && freeBytes() > missing + DISK.reserveBytes)
                appendFileSync(path, randomBytes(missing), { mode: 0o600 });
        },

        /** Frees a part of it. Returns whether there was any left. */
        release: () => {
            const held = size();
            if (held > 0) truncateSync(path, Math.max(0, held - DISK.reserveStepBytes));
            return held > 0;
        }
    };
};
