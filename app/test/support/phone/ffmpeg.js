import { spawnSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { system } from "./system.js";

const CACHE = join(__dirname, "../../../../node_modules/.cache/simulated-iphone");
const MEMO_ENTRIES = {
    movies: 200,
    rooms: 240,
    frames: 100,
    scaled: 100,
    reels: 100,
    pixels: 200
};

/** A short name for some bytes or text. */
export const digest = (content) => createHash("sha1").update(content).digest("hex");

/** Remembers what `make` returns, dropping the least recently used of a `kind`. */
export const memo = (kind, key, make) => {
    const kept = (system.memos[kind] ??= new Map());
    const value = kept.get(key) ?? make();
    kept.delete(key);
    kept.set(key, value);
    if (kept.size > MEMO_ENTRIES[kind]) kept.delete(kept.keys().next().value);
    return value;
};

const run = (program, input, args) => {
    const folder = fs.mkdtempSync(join(tmpdir(), "ffmpeg-"));
    try {
        fs.writeFileSync(join(folder, "IN"), input);
        const result = spawnSync(program, ["-hide_banner", ...args], { cwd: folder });
        if (result.error) throw result.error;
        const out = join(folder, "OUT");
        return {
            ok: result.status === 0,
            log: result.stderr.toString(),
            output: (fs.existsSync(out) ? fs.readFileSync(out) : result.stdout).toString(
                "base64"
            )
        };
    } finally {
        fs.rmSync(folder, { recursive: true });
    }
};

/**
 * Runs an "ffmpeg …" or "ffprobe …" line over `input`, which it names IN. Returns
 * `{ ok, log, output }`, where `output` is the file OUT or else what was printed. Results
 * are cached on disk by content.
 */
export const runOn = (input, line) => {
    const path = join(CACHE, digest(line + digest(input)));
    if (!fs.existsSync(path)) {
        const [program, ...args] = line.trim().split(/\s+/);
        const part = `${path}.${randomUUID()}`;
        fs.mkdirSync(CACHE, { recursive: true });
        fs.writeFileSync(part, JSON.stringify(run(program, input, args)));
        fs.renameSync(part, path);
    }
    const result = JSON.parse(fs.readFileSync(path, "utf8"));
    return { ...result, output: Buffer.from(result.output, "base64") };
};

const TO_JPEGS = "-threads 1 -c:v mjpeg -q:v 2 -f image2pipe OUT";

/** Pairs ffmpeg's stream of JPEGs with the lines that its showinfo filter logs. */
const framesOf = ({ log, output }) => {
    const boundary = Buffer.from("ffd9ffd8", "hex");
    let from = 0;
    return Array.from(
        log.matchAll(/ pts_time:(\S+) .* s:(\d+)x(\d+) /g),
        ([, seconds, width, height]) => {
            const found = output.indexOf(boundary, from);
            const to = found < 0 ? output.length : found + 2;
            const jpeg = output.subarray(from, to);
            from = to;
            return { atMs: seconds * 1000, width: +width, height: +height, jpeg };
        }
    );
};

/**
 * Decodes a movie, upright, into `{ frames: [{ atMs, width, height, jpeg }], errors }`.
 * A file that can't be opened has no frames.
 */
export const decodeMovie = (bytes) => {
    const result = runOn(
        bytes,
        `ffmpeg -loglevel level+info -nostats -threads 1 -copyts -i IN -map 0:v:0
         -vsync passthrough -enc_time_base 1/90000 -vf showinfo ${TO_JPEGS}`
    );
    const errors = result.log.match(/^.*\[(error|fatal)\].*$/gm) ?? [];
    return { frames: framesOf(result), errors };
};

/** When a movie's last frame ends, in ms. */
export const lengthOf = (bytes) => {
    const { frames } = memo("frames", digest(bytes), () => decodeMovie(bytes));
    return (frames.at(-1)?.atMs ?? 0) + 1000 / 30;
};

/** The frame that shows at `atMs`, the last for a later time, or null if there is damage. */
export const frameAt = (bytes, atMs) => {
    const name = digest(bytes);
    const { frames, errors } = memo("frames", name, () => decodeMovie(bytes));
    // ffmpeg rounds the times that it logs.
    const index = frames.findLastIndex((frame) => frame.atMs <= atMs + 0.01);
    if (index < 0 || errors.length > 0) return null;
    memo("reels", digest(frames[index].jpeg), () => ({ name, frames, index }));
    return frames[index];
};

/**
 * A JPEG after some of ffmpeg's filters, as `{ width, height, jpeg }`. ffmpeg is slow to
 * start, so a frame from `frameAt` is filtered together with the rest of its movie.
 */
export const filterImage = (jpeg, filters) => {
    const own = digest(jpeg);
    const { name, frames, index } = memo("reels", own, () => ({
        name: own,
        frames: [{ jpeg }],
        index: 0
    }));
    const graph = [...filters, "showinfo"].join();
    return memo("scaled", name + graph, () =>
        framesOf(
            runOn(
                Buffer.concat(frames.map((frame) => frame.jpeg)),
                `ffmpeg -nostats -threads 1 -f mjpeg -i IN -vf ${graph} ${TO_JPEGS}`
            )
        )
    )[index];
};
