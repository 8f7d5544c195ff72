import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import fc from "fast-check";

import { joinClip } from "@/capture/clip";
import { durationOf } from "@/capture/footage";

const folder = mkdtempSync(join(tmpdir(), "clip-test-"));
afterAll(() => rmSync(folder, { recursive: true }));

const ffmpeg = (name, args) => {
    const path = join(folder, name);
    execFileSync("ffmpeg", ["-v", "error", "-y", ...args.split(" "), path]);
    return new Uint8Array(readFileSync(path));
};

const record = (name, { size = "160x90", more = "-an" } = {}) =>
    ffmpeg(
        name,
        `-f lavfi -i testsrc2=s=${size}:r=30:d=2 -f lavfi -i sine=d=2 -pix_fmt yuv420p -g 30 -bf 2 ${more}`
    );

const plain = record("plain.mov");
const turned = ffmpeg(
    "turned.mov",
    `-i ${folder}/plain.mov -c copy -metadata:s:v rotate=90`
);

/** Segments of these recordings, the first at `firstMs` from the trigger. */
const inARow = (recordings, firstMs = -6000, gapMs = 0) =>
    recordings.map((bytes, index) => ({
        bytes,
        durationMs: 2000,
        offsetMs: firstMs + index * (2000 + gapMs)
    }));

const times = (count, value) => Array(count).fill(value);

const inspect = ({ bytes }) => {
    const path = join(folder, "clip.mp4");
    writeFileSync(path, bytes);
    const show = "-v error -of json -count_frames -show_streams -show_format".split(" ");
    const { stdout } = spawnSync("ffprobe", [...show, path]);
    const { stderr } = spawnSync("ffmpeg", [
        "-v",
        "error",
        "-i",
        path,
        "-f",
        "null",
        "-"
    ]);
    const { streams, format } = JSON.parse(stdout);
    return {
        codecs: streams.map((stream) => stream.codec_name),
        rotation: streams[0].side_data_list?.[0].rotation ?? 0,
        width: streams[0].width,
        frames: Number(streams[0].nb_read_frames),
        seconds: Number(format.duration),
        errors: stderr.toString()
    };
};

test("a clip is 5 s either side of the trigger, at any phase and with any gaps", async () => {
    const phases = fc.integer({ min: -7500, max: -5001 });
    const gaps = fc.integer({ min: -30, max: 500 });
    const property = fc.asyncProperty(phases, gaps, async (firstMs, gapMs) => {
        const clip = await joinClip(inARow(times(8, plain), firstMs, gapMs));
        const { codecs, seconds, errors } = inspect(clip);

        expect({ codecs, errors }).toEqual({ codecs: ["h264"], errors: "" });
        expect(clip.preRollSec).toBeGreaterThanOrEqual(4.98 - Math.max(gapMs, 0) / 1000);
        expect(clip.preRollSec).toBeLessThanOrEqual(5);
        expect(clip.durationSec).toBeCloseTo(clip.preRollSec + 5, 2);
        expect(seconds).toBeCloseTo(clip.durationSec, 2);
    });
    await fc.assert(property, { numRuns: 25 });
});

test.each([24, 31, 60])("footage at %d frames a second keeps real time", async (rate) => {
    const bytes = record(`${rate}.mov`, { more: `-an -r ${rate}` });
    const { frames, ...clip } = inspect(await joinClip(inARow(times(6, bytes), -5010)));
    expect(clip).toMatchObject({ seconds: 10, errors: "" });
    expect(frames).toBeGreaterThan(rate * 9);
});

test("the index is at the front", async () => {
    const text = Buffer.from((await joinClip(inARow(times(6, plain)))).bytes).toString(
        "latin1"
    );
    expect(text.match(/moov|mdat/g).slice(0, 2)).toEqual(["moov", "mdat"]);
});

test("sound, location and other tracks are left out", async () => {
    const more = "-timecode 01:00:00:00 -metadata location=+48.8577+002.2950/";
    const tagged = record("tagged.mov", { more });
    expect(Buffer.from(tagged).includes("48.8577")).toBe(true);

    const clip = await joinClip(inARow(times(6, tagged)));
    expect(inspect(clip).codecs).toEqual(["h264"]);
    expect(Buffer.from(clip.bytes).includes("48.8577")).toBe(false);
});

test("a segment whose edit list hides its first frames joins cleanly", async () => {
    const trimmed = ffmpeg("trimmed.mov", `-ss 0.3 -i ${folder}/plain.mov -c copy`);
    const durationMs = await durationOf(trimmed);
    expect(durationMs).toBe(1700);

    const segments = times(7, trimmed).map((bytes, index) => ({
        bytes,
        durationMs,
        offsetMs: index * durationMs - 5100
    }));
    expect(inspect(await joinClip(segments))).toMatchObject({ seconds: 10, errors: "" });
});

test("a phone turned mid-event keeps all its footage, upright at the trigger", async () => {
    const clip = await joinClip(
        inARow([plain, plain, turned, turned, plain, plain], -5000)
    );
    expect(inspect(clip)).toMatchObject({
        rotation: 90,
        seconds: 10,
        frames: 300,
        errors: ""
    });
});

test("when the picture's size changes, the part with the trigger is kept", async () => {
    const tall = record("tall.mov", { size: "90x160" });
    const clip = await joinClip(inARow([plain, plain, tall, tall, tall], -5000));
    expect(clip).toMatchObject({ preRollSec: 1, durationSec: 6 });
    expect(inspect(clip)).toMatchObject({ width: 90, frames: 180, errors: "" });
});

test.each([
    ["cut short", plain.slice(0, plain.length / 2)],
    ["empty", new Uint8Array(0)],
    ["zeroed in the middle", plain.slice().fill(0, plain.length / 4, plain.length / 2)]
])("a segment that is %s costs only itself", async (_, damaged) => {
    const clip = await joinClip(inARow([plain, plain, damaged, plain, plain], -5000));
    expect(inspect(clip)).toMatchObject({ seconds: 10, frames: 240, errors: "" });
    expect(await joinClip(inARow([damaged], 0))).toBeNull();
});

test.each([
    ["just after arming", 3, -1800, { preRollSec: 1.8, durationSec: 6 }],
    ["cut off by a disarm", 3, -5000, { preRollSec: 5, durationSec: 6 }],
    ["with the camera down until after it", 2, 2000, { preRollSec: 0, durationSec: 3 }]
])(
    "a trigger %s gives a shorter clip that says so",
    async (_, count, firstMs, measured) => {
        const clip = await joinClip(inARow(times(count, plain), firstMs));
        expect(clip).toMatchObject(measured);
        expect(inspect(clip).seconds).toBeCloseTo(measured.durationSec, 2);
    }
);
