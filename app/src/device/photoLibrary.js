import { Asset, requestPermissionsAsync } from "expo-media-library";

import { files } from "./files";

const ADD_ONLY = true;
// Under "work", so that the next launch removes it if this one is killed.
const FOLDER = "work/saving";

/**
 * Copies files, each `{ name, type, bytes }`, to the photo library. Resolves to the words that say
 * where they went, or to null when the owner cancelled. An error has `denied` when access is off.
 */
export const saveToPhotos = async (exports) => {
    const { granted } = await requestPermissionsAsync(ADD_ONLY);
    if (!granted) {
        const error = new Error(
            "Allow Home Camera to add photos in the iPhone's Settings."
        );
        throw Object.assign(error, { denied: true });
    }
    for (const { name, bytes } of exports) {
        const path = `${FOLDER}/${name}`;
        try {
            await files.write(path, bytes);
            await Asset.create((await files.open(path)).uri);
        } finally {
            await files.remove(path);
        }
    }
    return "Saved to Photos";
};
