import { spawn } from "node:child_process";
import { resolve } from "node:path";
import { text } from "node:stream/consumers";

import { FRAME, SECOND } from "../../src/config.js";

const SAMPLE_RATE = 48000;
const BUFFER_SAMPLES = 4800;

/** "file:" and a full path keep colons and leading dashes from meaning anything. */
const inputOf = (file) => `file:${resolve(file)}`;

/** Yields a tool's output as it comes, and throws the tool's last complaint if it fails. */
async function* outputOf(tool, file, args) {
    const input = inputOf(file);
    const child = spawn(tool, ["-v", "error", "-i", input, ...args], {
        stdio: ["ignore", "pipe", "pipe"]
    });
    const complaints = text(child.stderr);
    const ended = new Promise((done) => child.on("error", done).on("close", done));
    try {
        yield* child.stdout;
        const status = await ended;
        if (status instanceof Error) {
            throw new Error(
                `${tool} did not start (${status.code}). Is FFmpeg installed?`
            );
        }
        if (status !== 0) {
            const reason = (await complaints).trim().split("\n").at(-1);
            throw new Error(reason.replace(`${input}: `, "") || `${tool} failed`);
        }
    } finally {
        child.kill();
    }
}

/** Cuts a byte stream into fresh arrays of `size` bytes. The last may be shorter. */
async function* piecesOf(chunks, size) {
    let rest = Buffer.alloc(0);
    for await (const chunk of chunks) {
        rest = Buffer.concat([rest, chunk]);
        for (; rest.length >= size; rest = rest.subarray(size)) {
            yield new Uint8Array(rest.subarray(0, size));
        }
    }
    if (rest.length > 0) yield new Uint8Array(rest);
}

const tracksOf = async (file) => {
    const report = outputOf("ffprobe", file, ["-show_streams", "-of", "json"]);
    const { streams } = JSON.parse(await text(report));
    return {
        video: streams.find(
            (track) => track.codec_type === "video" && !track.disposition.attached_pic
        ),
        audio: streams.find((track) => track.codec_type === "audio")
    };
};

const isUpright = ({ width, height, side_data_list: sideData = [] }) => {
    const turned = sideData.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
    return turned ? width > height : height > width;
};

/** Says what a recording holds. Rejects with a one-line reason if it can't be read. */
export const probe = async (file) => {
    const { video, audio } = await tracksOf(file);
    return { hasVideo: Boolean(video), hasAudio: Boolean(audio) };
};

/** Yields a recording's frames as the motion detector takes them. */
export async function* framesOf(file) {
    const { video } = await tracksOf(file);
    if (!video) return;
    const [width, height] = isUpright(video)
        ? [FRAME.short, FRAME.long]
        : [FRAME.long, FRAME.short];
    // Rounding up picks the picture that is on show at each frame's time.
    const filters =
        `fps=${SECOND / FRAME.intervalMs}:start_time=0:round=up,` +
        `scale=${width}:${height}:flags=area,format=gray`;
    const args = ["-map", `0:${video.index}`, "-vf", filters, "-f", "rawvideo", "-"];
    let atMs = 0;
    for await (const pixels of piecesOf(outputOf("ffmpeg", file, args), width * height)) {
        yield { atMs, pixels, width, height };
        atMs += FRAME.intervalMs;
    }
}

/** Yields a recording's sound as the sound detector takes it. */
export async function* soundOf(file) {
    const { audio } = await tracksOf(file);
    if (!audio) return;
    // A track that starts late or has holes is padded, so that it keeps the file's time.
    const filters = `aresample=${SAMPLE_RATE}:async=1:first_pts=0:rematrix_maxval=1`;
    const args = [
        "-map",
        `0:${audio.index}`,
        "-af",
        filters,
        "-ac",
        "1",
        "-f",
        "f32le",
        "-"
    ];
    const size = BUFFER_SAMPLES * Float32Array.BYTES_PER_ELEMENT;
    let atMs = 0;
    for await (const bytes of piecesOf(outputOf("ffmpeg", file, args), size)) {
        yield { atMs, samples: new Float32Array(bytes.buffer), sampleRate: SAMPLE_RATE };
        atMs += (BUFFER_SAMPLES * SECOND) / SAMPLE_RATE;
    }
}
