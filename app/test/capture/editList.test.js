import { durationOf, readFootage } from "@/capture/footage";

import { runOn } from "../support/phone/ffmpeg.js";

/** Two seconds of picture behind three of sound, in ticks of 1/600 s as on an iPhone. */
const record = (options = "") =>
    runOn(
        "",
        `ffmpeg -v error -f lavfi -i sine=d=3 -f lavfi -i testsrc2=s=160x90:r=30:d=2 -map 0 -map 1
         -pix_fmt yuv420p -bf 0 -movie_timescale 600 ${options} -f mov OUT`
    ).output;

const endingAt = (ticks) => {
    const bytes = record();
    bytes.writeUInt32BE(ticks, bytes.lastIndexOf("elst") + 12);
    return new Uint8Array(bytes);
};

test("a recording ends where its picture's edit list does", async () => {
    const bytes = endingAt(1110);

    expect(await durationOf(bytes)).toBe(1850);
    expect((await readFootage(bytes)).packets).toHaveLength(56);
});

test.each([
    ["that outlasts the frames", () => endingAt(1500)],
    ["of no length", () => endingAt(0)],
    ["that is absent", () => new Uint8Array(record("-an -use_editlist 0"))]
])("an edit list %s hides nothing", async (_, make) => {
    expect(await durationOf(make())).toBe(2000);
    expect((await readFootage(make())).packets).toHaveLength(60);
});
