import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";
import decodeJpeg from "jpeg-js/lib/decoder";
import { v4 as uuid } from "uuid";

import { VIDEO } from "@/config";

import { frameSizeFor, toGray } from "./gray";

const COPIES = "Recordings";

/** The folders in Caches that this module and its two libraries write into. */
export const STILL_FOLDERS = [COPIES, "VideoThumbnails", "ImageManipulator"];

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

const bytesOf = ({ uri }) => new File(uri).bytes();

const withThumbnail = async (uri, timeMs, read) => {
    const options = { time: Math.round(timeMs), quality: VIDEO.photoQuality };
    return withFile(await getThumbnailAsync(uri, options), read);
};

// Native code shrinks the picture, because JavaScript would need 200 ms to decode it whole.
const shrink = async (thumbnail) => {
    const context = ImageManipulator.manipulate(thumbnail.uri);
    let image;
    try {
        image = await context.resize(frameSizeFor(thumbnail)).renderAsync();
        return await withFile(
            await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 }),
            bytesOf
        );
    } finally {
        image?.release();
        context.release();
    }
};

/** The gray frame that is on show `timeMs` into the recording at `uri`. */
export const frameAt = async (uri, timeMs) =>
    toGray(decodeJpeg(await withThumbnail(uri, timeMs, shrink), { useTArray: true }));

/** The same moment of a recording in memory, as the bytes of a full-size, upright JPEG. */
export const stillAt = (bytes, timeMs) =>
    withFile(new File(Paths.cache, COPIES, `${uuid()}.mov`), (copy) => {
        copy.parentDirectory.create({ idempotent: true });
        copy.write(bytes);
        return withThumbnail(copy.uri, timeMs, bytesOf);
    });
