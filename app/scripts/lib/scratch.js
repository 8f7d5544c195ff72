import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdir, readFile, readdir, rm, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { promisify } from "node:util";

import { SECOND, VIDEO } from "../../src/config.js";

const ffmpeg = async (input, args) => {
    const all = ["-v", "error", "-i", `file:${resolve(input)}`, ...args];
    const options = { encoding: "buffer", maxBuffer: 2 ** 28 };
    return (await promisify(execFile)("ffmpeg", all, options)).stdout;
};

/** What the recorder needs of a phone, made of a folder and ffmpeg. Records stay in memory. */
export const scratchPhone = (folder) => ({
    openCollection: () => {
        const records = new Map();
        return {
            get: async (id) => records.get(id) ?? null,
            put: async (record) => records.set(record.id, record),
            remove: async (id) => records.delete(id)
        };
    },
    files: {
        write: async (name, bytes) => {
            await mkdir(dirname(join(folder, name)), { recursive: true });
            await writeFile(join(folder, name), bytes);
        },
        read: (name) => readFile(join(folder, name)),
        remove: (name) => rm(join(folder, name), { recursive: true, force: true }),
        freeBytes: async () => Infinity
    },
    still: async (bytes, timeMs) => {
        const path = join(folder, `still-${randomUUID()}.mov`);
        await writeFile(path, bytes);
        // The padding gives a moment inside the last frame something to land on.
        return ffmpeg(path, [
            ...["-vf", "tpad=stop=1:stop_mode=clone", "-ss", `${timeMs}ms`],
            ...["-frames:v", "1", "-q:v", "3", "-f", "mjpeg", "-"]
        ]).finally(() => rm(path));
    }
});

/** Records a video again as a phone would, and yields each segment at the time it ends. */
export async function* segmentsOf(file, folder) {
    const seconds = VIDEO.segmentMs / SECOND;
    const fit = `min(1,${VIDEO.width}/max(iw,ih))`;
    await ffmpeg(file, [
        ...[
            "-map",
            "0:V:0",
            "-pix_fmt",
            "yuv420p",
            "-c:v",
            "libx264",
            "-preset",
            "ultrafast"
        ],
        ...["-vf", `fps=${VIDEO.frameRate}:start_time=0,scale='trunc(iw*${fit}/2)*2':-2`],
        ...[
            "-g",
            VIDEO.frameRate,
            "-sc_threshold",
            "0",
            "-f",
            "segment",
            "-segment_time",
            seconds
        ],
        ...["-reset_timestamps", "1", join(folder, "segment-%07d.mov")]
    ]);
    const names = (await readdir(folder))
        .filter((name) => name.startsWith("segment-"))
        .sort();
    for (const [index, name] of names.entries()) {
        const startedAtMs = index * VIDEO.segmentMs;
        const bytes = await readFile(join(folder, name));
        yield { atMs: startedAtMs + VIDEO.segmentMs, startedAtMs, bytes };
    }
}
