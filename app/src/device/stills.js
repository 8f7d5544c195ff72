import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import decodeJpeg from "jpeg-js/lib/decoder";
import { v4 as uuid } from "uuid";

import { FRAME, VIDEO } from "@/config";

import { frameSizeFor, toGray } from "./gray";
import { createMovieReader } from "./movieReader";

const COPIES = "Recordings";
const FRAME_BOUNDS = { maxWidth: FRAME.decodedLong, maxHeight: FRAME.decodedLong };
const FULL_SIZE = {};

/** The folders in Caches that hold stills. Release 1.0.0 wrote into the last. */
export const STILL_FOLDERS = [COPIES, "ImageManipulator", "VideoThumbnails"];

let readers;

/**
 * Makes the readers, once. That cuts a running microphone, so call it before one starts. Photos
 * have their own, so that they never wait for analysis.
 */
export const prepareReaders = () =>
    (readers ??= { frames: createMovieReader(), photos: createMovieReader() });

/** Deletes a temporary file, unless iOS or a sweep has. */
export const discard = (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
};

const withFile = async (made, read) => {
    try {
        return await read(made);
    } finally {
        discard(made.uri);
    }
};

// A native picture reaches JavaScript only by way of a file.
const toJpeg = async (picture, { size, compress }) => {
    const context = ImageManipulator.manipulate(picture);
    let image;
    try {
        if (size) context.resize(size);
        image = await context.renderAsync();
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
        return await withFile(saved, ({ uri }) => new File(uri).bytes());
    } finally {
        image?.release();
        context.release();
    }
};

/** Calls `onFrame(frame, timeMs)` with the gray frame on show at each of these rising times. */
export const readFrames = (file, timesMs, onFrame) =>
    prepareReaders().frames(file, timesMs, FRAME_BOUNDS, async (pictures) => {
        for (const [index, picture] of pictures.entries()) {
            const jpeg = await toJpeg(picture, {
                size: frameSizeFor(picture),
                compress: 1
            });
            onFrame(toGray(decodeJpeg(jpeg, { useTArray: true })), timesMs[index]);
        }
    });

/** One moment of a recording in memory, as the bytes of a full-size, upright JPEG. */
export const stillAt = (bytes, timeMs) =>
    withFile(new File(Paths.cache, COPIES, `${uuid()}.mov`), (copy) => {
        copy.parentDirectory.create({ idempotent: true });
        copy.write(bytes);
        return prepareReaders().photos(copy, [timeMs], FULL_SIZE, ([picture]) =>
            toJpeg(picture, { compress: VIDEO.photoQuality })
        );
    });
