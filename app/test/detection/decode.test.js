/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { framesOf, probe, soundOf } from "../../scripts/lib/decode";

const folder = mkdtempSync(join(tmpdir(), "decode-test-"));
afterAll(() => rmSync(folder, { recursive: true }));

const make = (name, args) => {
    const file = join(folder, name);
    execFileSync("ffmpeg", ["-v", "error", ...args.split(" "), `file:${file}`], {
        cwd: folder
    });
    return file;
};
const all = async (stream) => {
    const items = [];
    for await (const item of stream) items.push(item);
    return items;
};

const TURNS_WHITE =
    "-f lavfi -i color=black:s=160x90:r=30:d=2,drawbox=c=white:t=fill:enable=gte(t\\,1)";
const TONE = "-f lavfi -i sine=r=44100:d=1";

test("frames come five a second at their own times, whatever the file is called", async () => {
    const file = make("-a b: c.mp4", TURNS_WHITE);
    expect(await probe(file)).toEqual({ hasVideo: true, hasAudio: false });
    const frames = await all(framesOf(file));
    expect(frames).toHaveLength(10);
    expect(frames[0]).toMatchObject({ atMs: 0, width: 64, height: 48 });
    expect(frames.find(({ pixels }) => pixels[0] > 128).atMs).toBe(1000);
    expect(await all(soundOf(file))).toEqual([]);
});

test("a tall picture gives upright frames", async () => {
    const [frame] = await all(framesOf(make("tall.mp4", `${TURNS_WHITE},transpose`)));
    expect(frame).toMatchObject({ width: 48, height: 64 });
});

test("sound comes as mono buffers, and cover art is not video", async () => {
    const art =
        "-f lavfi -i color=d=0.04 -map 0 -map 1 -c:v png -disposition:v attached_pic";
    const file = make("song.flac", `${TONE} ${art} -ac 2`);
    expect(await probe(file)).toEqual({ hasVideo: false, hasAudio: true });
    const buffers = await all(soundOf(file));
    expect(buffers).toHaveLength(10);
    expect(buffers[9]).toMatchObject({ atMs: 900, sampleRate: 48000 });
    expect(Math.max(...buffers[5].samples)).toBeCloseTo(0.09, 1);
});

test("an unreadable file is refused with a reason", async () => {
    writeFileSync(join(folder, "notes.mp4"), "not a film");
    await expect(probe(join(folder, "notes.mp4"))).rejects.toThrow(/^Invalid data.*$/);
    await expect(probe(join(folder, "gone.mp4"))).rejects.toThrow(/^No such file.*$/);
});
