import { fromByteArray, toByteArray } from "base64-js";
import moment from "moment";
import piexif from "piexifjs";

import { takenAt } from "@/utils/eventPhotos";

const DATA_URL = "data:image/jpeg;base64,";
// EXIF 2.31's tag for the zone, which the library's own table lacks.
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: "OffsetTimeOriginal", type: "Ascii" };

const withTimeTaken = (jpeg, time) => {
    const exif = piexif.dump({
        Exif: {
            [piexif.ExifIFD.DateTimeOriginal]: time.format("YYYY:MM:DD HH:mm:ss"),
            [OFFSET_TIME_ORIGINAL]: time.format("Z"),
            [piexif.ExifIFD.SubSecTimeOriginal]: time.format("SSS")
        }
    });
    try {
        return toByteArray(
            piexif.insert(exif, DATA_URL + fromByteArray(jpeg)).slice(DATA_URL.length)
        );
    } catch {
        // A damaged photo is still evidence.
        return jpeg;
    }
};

/** A time as the sub phone's clock showed it. Events of release 1.0.0 take this phone's zone. */
const atHome = ({ utcOffsetMin }, time) =>
    moment(time).utcOffset(utcOffsetMin ?? moment(time).utcOffset());

const nameAt = (time, ending) =>
    `home-camera-${time.format("YYYY-MM-DD-HHmmssZZ")}${ending}`;

/** The name, with no ending, for a bundle of an event's files. */
export const bundleNameOf = (event) => nameAt(atHome(event, event.detectedAt), "");

/**
 * A photo or the clip as the `{ name, type, bytes }` to hand over. The name, and a photo's
 * metadata, hold the time of capture and its zone.
 */
export const exportOf = (event, asset, bytes) => {
    if (!("index" in asset))
        return { name: `${bundleNameOf(event)}-clip.mp4`, type: "video/mp4", bytes };
    const time = atHome(event, takenAt(event, asset));
    const ending =
        "offsetMs" in asset
            ? `-later-${event.laterPhotos.indexOf(asset) + 1}`
            : `-${asset.index + 1}`;
    return {
        name: nameAt(time, `${ending}.jpg`),
        type: "image/jpeg",
        bytes: withTimeTaken(bytes, time)
    };
};
