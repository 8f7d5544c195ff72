import { phone } from "../../support/phone/index.js";
import { inspectClip, inspectPhoto, readPhoneFile } from "../../support/phone/inspect.js";
import { FRAME_MS } from "../../support/phone/movie.js";
import { strayFiles, t0Of } from "./app.js";

const bytesOf = ({ localUri }) => readPhoneFile(`Documents/${localUri}`);

export const expectBetween = (value, least, most) => {
    expect(value).toBeGreaterThanOrEqual(least);
    expect(value).toBeLessThanOrEqual(most);
};

/** The one event that there must be. */
export const onlyEvent = async (app) => {
    const events = await app.events();
    expect(events).toHaveLength(1);
    return events[0];
};

/** What each of an event's photos shows. */
export const photosOf = (event) =>
    event.photos.map((photo) => inspectPhoto(bytesOf(photo), t0Of(event)));

/** How far a moment lies from the nearest frame that the camera recorded. */
const distanceToFootage = (atMs) =>
    Math.min(
        ...phone.settings.recordings.map(({ startMs, endMs }) =>
            Math.max(0, startMs - atMs, atMs - (endMs - FRAME_MS))
        )
    );

/** Upright photos of `t0`, +0.5 s and +1 s: within 100 ms, or the nearest across a gap. */
export const expectPhotosOnTime = (event, t0 = t0Of(event)) => {
    expect(event.photos.map(({ index }) => index)).toEqual([0, 1, 2]);
    photosOf(event).forEach(({ shotAtMs }, index) => {
        const wantedMs = t0 + index * 500;
        expect(shotAtMs).not.toBeNull();
        expect(Math.abs(shotAtMs - wantedMs)).toBeLessThanOrEqual(
            distanceToFootage(wantedMs) + 100
        );
    });
};

/** A silent clip that ffmpeg decodes, as long as its record says. Returns `inspectClip`'s. */
export const expectPlayableClip = (event) => {
    expect(event).toMatchObject({ clipStatus: "kept", clip: { hasAudio: false } });
    const clip = inspectClip(bytesOf(event.clip));
    expect(clip).toMatchObject({ streams: ["h264"], errors: [], indexFirst: true });
    expect(clip.frames.length).toBeGreaterThan(0);
    expect(Math.abs(clip.durationMs - event.clip.durationSec * 1000)).toBeLessThan(100);
    return clip;
};

/** A playable clip whose frames are upright and show, at each moment, what happened then. */
export const expectClipInRealTime = (event, t0 = t0Of(event)) => {
    const clip = expectPlayableClip(event);
    const startMs = t0 - event.clip.preRollSec * 1000;
    const last = clip.frames.length - 1;
    const samples = clip.frames.filter((_, index) => index % 23 === 0 || index === last);
    for (const { jpeg, atMs } of samples) {
        const { shotAtMs } = inspectPhoto(jpeg, startMs + atMs);
        expect(shotAtMs).not.toBeNull();
        expect(Math.abs(shotAtMs - (startMs + atMs))).toBeLessThanOrEqual(100);
    }
    return clip;
};

/** All that an undisturbed event must have. */
export const expectWholeEvent = (event, t0) => {
    expectPhotosOnTime(event, t0);
    const { durationMs, frames } = expectClipInRealTime(event, t0);
    expectBetween(event.clip.preRollSec, 4, 6);
    expectBetween(durationMs, 9000, 11_000);
    expect(frames.length).toBeGreaterThan(7 * 30);
};

/** Nothing on the phone but the events' own files, and no sensor or image held. */
export const expectTidy = async (app) => {
    expect(strayFiles(await app.events())).toEqual([]);
    expect(phone.held()).toEqual({ cameras: 0, microphones: 0, images: 0 });
};
