/** Stands in for expo-media-library, after MediaLibraryNextModule.swift. */
import { readFileSync } from "node:fs";
import { basename, extname } from "node:path";
import { fileURLToPath } from "node:url";

const MEDIA_TYPES = { ".jpg": "image", ".mp4": "video", ".mov": "video" };

/** For tests: the owner's `answer` to the prompt, and the `assets` in the library. */
export const photoLibrary = { answer: "granted", status: "undetermined", assets: [] };

export const requestPermissionsAsync = async (writeOnly = false) => {
    if (!writeOnly) throw new Error("Info.plist has no NSPhotoLibraryUsageDescription.");
    if (photoLibrary.status === "undetermined") photoLibrary.status = photoLibrary.answer;
    const { status } = photoLibrary;
    return { status, granted: status === "granted", canAskAgain: status !== "denied" };
};

export class Asset {
    static async create(uri) {
        if (photoLibrary.status !== "granted") throw new Error("Permission not granted");
        const path = fileURLToPath(uri);
        const mediaType = MEDIA_TYPES[extname(path)];
        if (!mediaType) throw new Error(`File '${path}' has an unknown media type`);
        photoLibrary.assets.push({
            mediaType,
            name: basename(path),
            bytes: readFileSync(path)
        });
        return new Asset();
    }
}
