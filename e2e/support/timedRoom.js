import { execFileSync, spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";

// The top of the picture spells the time in 10 ms steps, as 16 black or white blocks.
const BITS = 16;
const STEP_MS = 10;
const ROWS = 12;

/** Settings that keep the time code from counting as motion. */
export const IGNORING_TIME_CODE = {
    ignoredCells: { sideways: [0, 1, 2, 3, 4, 5, 6, 7], upright: [] }
};

/**
 * Returns a `prepare` for `openPhone` that puts a drawn room behind getUserMedia. The page gets
 * `room.wave()`, `room.clap()`, `room.visit(base64Jpeg)`, which carries a photo across the room,
 * and `room.openedAt`, when the camera was last opened. The picture stands still at `room.frozenAt`. While `room.isDark`, only the app's white
 * screen lights it.
 */
export const timedRoom = (width, height) => (page) =>
    page.addInitScript(
        ({ width, height, BITS, STEP_MS, ROWS }) => {
            const canvas = Object.assign(document.createElement("canvas"), {
                width,
                height
            });
            const pen = canvas.getContext("2d");
            const box = (color, ...rectangle) => {
                pen.fillStyle = color;
                pen.fillRect(...rectangle);
            };
            let waveUntil = 0;
            let visitor = null;
            setInterval(() => {
                const now = window.room.frozenAt ?? Date.now();
                for (let i = 0; i < 10; i++)
                    box(i % 2 ? "#999" : "#bbb", (i * width) / 10, 0, width / 10, height);
                if (now < waveUntil)
                    box(
                        "#201008",
                        width * 0.7 * Math.abs(((now / 450) % 2) - 1),
                        height / 4,
                        width / 4,
                        height
                    );
                const walked = (now - visitor?.fromMs) / 3000;
                if (walked < 1)
                    pen.drawImage(
                        visitor.image,
                        walked * width * 0.5,
                        height * 0.15,
                        height * 0.85,
                        height * 0.85
                    );
                const code = Math.floor(now / STEP_MS) % 2 ** BITS;
                for (let bit = 0; bit < BITS; bit++) {
                    box(
                        (code >> bit) & 1 ? "#fff" : "#000",
                        (bit * width) / BITS,
                        0,
                        width / BITS,
                        height / ROWS
                    );
                }
                if (
                    window.room.isDark &&
                    !document.querySelector("[data-testid=screen-light]")
                )
                    box("#000000f5", 0, 0, width, height);
            }, 1000 / 30);

            let audio;
            let volume;
            const startSound = () => {
                audio = new AudioContext();
                const buffer = audio.createBuffer(1, audio.sampleRate, audio.sampleRate);
                buffer.copyToChannel(
                    buffer.getChannelData(0).map(() => Math.random() * 2 - 1),
                    0
                );
                const hiss = new AudioBufferSourceNode(audio, { buffer, loop: true });
                volume = hiss.connect(new GainNode(audio, { gain: 0.002 }));
                hiss.start();
            };

            window.room = {
                wave: () => (waveUntil = Date.now() + 1500),
                visit: async (base64Jpeg) => {
                    const image = Object.assign(new Image(), {
                        src: `data:image/jpeg;base64,${base64Jpeg}`
                    });
                    await image.decode();
                    visitor = { image, fromMs: Date.now() };
                },
                clap: () =>
                    volume.gain
                        .setValueAtTime(0.9, audio.currentTime)
                        .setTargetAtTime(0.002, audio.currentTime + 0.02, 0.03)
            };
            navigator.mediaDevices.getUserMedia = async ({ video }) => {
                if (video) {
                    window.room.openedAt = Date.now();
                    return (window.room.camera = canvas.captureStream());
                }
                if (!audio) startSound();
                return (window.room.microphone = volume.connect(
                    audio.createMediaStreamDestination()
                ).stream);
            };
        },
        { width, height, BITS, STEP_MS, ROWS }
    );

/** When each frame of a photo or clip was drawn, in ms from `t0`, and the decoder's errors. */
const timesIn = (path, t0) => {
    const filter = `crop=iw:ih/${ROWS * 2}:0:0,scale=${BITS}:1:flags=area,format=gray`;
    const args = [
        "-v",
        "error",
        "-i",
        path,
        "-vf",
        filter,
        "-fps_mode",
        "passthrough",
        "-f",
        "rawvideo",
        "-"
    ];
    const { stdout, stderr } = spawnSync("ffmpeg", args);
    const period = 2 ** BITS * STEP_MS;
    const times = Array.from({ length: stdout.length / BITS }, (_, frame) => {
        const bits = stdout.subarray(frame * BITS, (frame + 1) * BITS);
        const drawn =
            bits.reduce((sum, value, bit) => sum + (value > 128) * 2 ** bit, 0) * STEP_MS;
        return drawn - t0 - Math.round((drawn - t0) / period) * period;
    });
    return { times, errors: stderr.toString() };
};

/** Reads the time codes in an event's media. `read(name)` resolves to a stored file's bytes. */
export const measureEvent = async (event, read, scratchPath) => {
    const t0 = Date.parse(event.detectedAt);
    const measure = async ({ localUri }) => {
        writeFileSync(scratchPath, await read(localUri));
        return timesIn(scratchPath, t0);
    };
    const photoErrorsMs = [];
    for (const photo of event.photos)
        photoErrorsMs.push((await measure(photo)).times[0] - photo.index * 500);
    const { times, errors } = await measure(event.clip);
    const probe = [
        "-v",
        "error",
        "-show_streams",
        "-show_format",
        "-of",
        "json",
        scratchPath
    ];
    const { streams, format } = JSON.parse(execFileSync("ffprobe", probe));
    return {
        photoErrorsMs,
        clip: {
            codecs: streams.map((stream) => stream.codec_name),
            errors,
            durationSec: Number(format.duration),
            firstFrameSec: times[0] / 1000,
            lastFrameSec: times.at(-1) / 1000
        }
    };
};
