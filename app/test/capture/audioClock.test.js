import { createAudioClock } from "@/capture/audioClock";

const BUFFER = { samples: new Float32Array(4800), sampleRate: 48_000 };

/** The error in each buffer's date, given when buffer `i` truly began and when it arrived. */
const errorsOf = (count, beganAt, arrivedAt) => {
    const timeOf = createAudioClock();
    return Array.from({ length: count }, (_, i) =>
        Math.abs(timeOf(BUFFER, arrivedAt(i)) - beganAt(i))
    );
};

const worst = (errors) => errors.reduce((a, b) => Math.max(a, b));

test.each([-200, 200])("a day of drift at %d ppm moves nothing", (ppm) => {
    const beganAt = (i) => i * 100 * (1 + ppm / 1e6);
    const jitter = (i) => (i * 37) % 23;
    expect(
        worst(errorsOf(864_000, beganAt, (i) => beganAt(i + 1) + jitter(i)))
    ).toBeLessThan(25);
});

test("buffers held up by a busy phone keep their own times", () => {
    for (let stallAt = 2000; stallAt < 2700; stallAt += 100) {
        const arrivedAt = (i) => {
            const due = (i + 1) * 100;
            return due > stallAt && due < stallAt + 1500 ? stallAt + 1500 : due;
        };
        expect(worst(errorsOf(80, (i) => i * 100, arrivedAt))).toBe(0);
    }
});

test("after a drop-out the time is right again within 1.2 s", () => {
    const beganAt = (i) => i * 100 + (i >= 20 ? 1500 : 0);
    expect(worst(errorsOf(60, beganAt, (i) => beganAt(i) + 100).slice(32))).toBe(0);
});
