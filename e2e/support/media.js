import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";

// Chromium plays each file from when the page opens the device, and loops it.

const SIZE = { sideways: [320, 180], upright: [180, 320] };

const ffmpeg = (...args) => execFileSync("ffmpeg", ["-v", "error", "-y", ...args]);

const during = (spans) =>
    spans.map(([from, to]) => `between(t,${from},${to})`).join("+") || "0";

/**
 * Writes a .y4m of a lit, still room to `path` and returns the path. A hand waves during each
 * `[fromSec, toSec]` of `waves`, in the left half of the picture. `light: 0` is a dark room.
 */
export const makeVideo = (
    path,
    { seconds = 60, waves = [], upright, light = 1 } = {}
) => {
    const [width, height] = SIZE[upright ? "upright" : "sideways"];
    const source = (size) => `s=${size}:r=10:d=${seconds}`;
    const wall = `${light}*(120+30*sin(X/23)*cos(Y/17)+35*mod(floor(X/40)+floor(Y/45),2))`;
    const graph = [
        `color=gray:s=${width}x${height}:r=10:d=0.1,geq=lum='16+${wall}':cb=122:cr=134,` +
            `loop=${seconds * 10 - 1}:1,setpts=N/10/TB[room]`,
        `color=0x301810:${source(`${width / 5}x${(height * 7) / 10}`)}[hand]`,
        `[room][hand]overlay=x='W*0.3*abs(mod(t*2.3,2)-1)':y=H*0.2:` +
            `enable='${during(waves)}',noise=alls=3:allf=t`
    ].join(";");
    ffmpeg("-filter_complex", graph, "-pix_fmt", "yuv420p", path);
    return path;
};

/** Writes a .wav of a quiet room, with a loud clap at each second in `claps`. */
export const makeAudio = (path, { seconds = 60, claps = [] } = {}) => {
    const bursts = claps.map((at) => `+0.9*gte(t,${at})*exp(-abs(t-${at})*25)`).join("");
    const source = `aevalsrc='(2*random(0)-1)*(0.002${bursts})':s=48000:d=${seconds}`;
    ffmpeg("-f", "lavfi", "-i", source, path);
    return path;
};

/** Writes `bytes` to `path`, and returns ffprobe's `{ streams, format }` for them. */
export const probe = (path, bytes) => {
    writeFileSync(path, bytes);
    const args = ["-v", "error", "-show_streams", "-show_format", "-of", "json", path];
    return JSON.parse(execFileSync("ffprobe", args));
};
