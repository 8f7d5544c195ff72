import { expect } from "./fixtures.js";
import { storedEvents, storedFile } from "./storage.js";
import { measureEvent } from "./timedRoom.js";

/**
 * Makes the timed room "wave" or "clap" at a wall-clock time, waits for the whole event, and
 * measures it. `lateMs` is how long after that time the event is dated.
 */
export const provoke = async (page, act, atMs, scratchPath) => {
    const actedAtMs = await page.evaluate(
        async ([name, time]) => {
            await new Promise((resolve) => setTimeout(resolve, time - Date.now()));
            window.room[name]();
            return Date.now();
        },
        [act, atMs]
    );
    const find = async () =>
        (await storedEvents(page)).find(
            ({ detectedAt }) => Date.parse(detectedAt) > actedAtMs - 1000
        );
    await page.waitForTimeout(5000);
    await expect.poll(async () => (await find())?.clipStatus).toBe("kept");

    const event = await find();
    const measured = await measureEvent(
        event,
        (name) => storedFile(page, name),
        scratchPath
    );
    return { event, lateMs: Date.parse(event.detectedAt) - actedAtMs, ...measured };
};

/** Checks a measured event's clip against what its record says and what is promised. */
export const expectWholeClip = ({ event, clip }) => {
    expect(clip).toMatchObject({ codecs: ["h264"], errors: "" });
    expect(clip.durationSec).toBeCloseTo(event.clip.durationSec, 1);
    expect(Math.abs(clip.durationSec - 10)).toBeLessThanOrEqual(1);
    expect(Math.abs(event.clip.preRollSec - 5)).toBeLessThanOrEqual(1);
    expect(Math.abs(clip.firstFrameSec + 5)).toBeLessThanOrEqual(1);
    expect(Math.abs(clip.lastFrameSec - 5)).toBeLessThanOrEqual(1);
};
