import { createVideoPlayer } from "expo-video";
import pLimit from "p-limit";
import pTimeout, { TimeoutError } from "p-timeout";

import { CAPTURE, SECOND } from "@/config";

import { audioSession } from "./audioSession";

// A time on the edge between two frames could be rounded into the earlier one.
const INSIDE_FRAME_MS = 1;
const TOO_SLOW = "The recording was not read in time.";

const inTime = (promise) =>
    pTimeout(promise, { milliseconds: CAPTURE.decodeTimeoutMs, message: TOO_SLOW });

const release = (pictures) => pictures.forEach((picture) => picture.release());

/**
 * Returns `read(file, timesMs, size, consume)`, which decodes those moments of a recording in one
 * batch, upright and in memory. `size` may hold `maxWidth` and `maxHeight`. The native pictures
 * last until `consume(pictures)` settles. Making a reader takes the audio session, so keep it.
 */
export const createMovieReader = () => {
    audioSession.noteTaken();
    const player = createVideoPlayer(null);
    const serially = pLimit(1);
    let hangsInRow = 0;
    let restsUntilMs = -Infinity;

    const noteHang = () => {
        const { hangs, restMs } = CAPTURE.stuckDecoder;
        if (++hangsInRow >= hangs) restsUntilMs = performance.now() + restMs;
    };

    const decode = async (file, timesMs, size) => {
        if (performance.now() < restsUntilMs) throw new Error(TOO_SLOW);
        // `replaceAsync` resolves before the player has the file. Only this event says that it has.
        let subscription;
        const changed = new Promise((resolve) => {
            subscription = player.addListener("sourceChange", ({ source }) => {
                if (source?.uri?.endsWith(file.name)) resolve();
            });
        });
        const seconds = timesMs.map((ms) => (ms + INSIDE_FRAME_MS) / SECOND);
        const decoding = Promise.all([player.replaceAsync(file.uri), changed]).then(() =>
            player.generateThumbnailsAsync(seconds, size)
        );
        try {
            const pictures = await inTime(decoding);
            hangsInRow = 0;
            return pictures;
        } catch (error) {
            if (error instanceof TimeoutError) noteHang();
            // A batch that comes too late still holds memory.
            decoding.then(release, () => {});
            throw error;
        } finally {
            subscription.remove();
            // Lets go of the file. If that fails, the next file replaces it all the same.
            await inTime(player.replaceAsync(null)).catch(() => {});
        }
    };

    return async (file, timesMs, size, consume) => {
        const pictures = await serially(decode, file, timesMs, size);
        try {
            if (pictures.length !== timesMs.length)
                throw new Error("The recording gave no picture.");
            return await consume(
                pictures.sort((a, b) => a.requestedTime - b.requestedTime)
            );
        } finally {
            release(pictures);
        }
    };
};
