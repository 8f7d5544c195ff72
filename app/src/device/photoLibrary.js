import { Asset, requestPermissionsAsync } from "expo-media-library";

const ADD_ONLY = true;

/**
 * Copies a local photo or clip to the photo library. Resolves to the words that say where
 * it went, or to null when the owner cancelled. An error has `denied` when access is off.
 */
export const saveToPhotos = async ({ uri }) => {
    const { granted } = await requestPermissionsAsync(ADD_ONLY);
    if (!granted) {
        const error = new Error(
            "Allow Home Camera to add photos in the iPhone's Settings."
        );
        throw Object.assign(error, { denied: true });
    }
    await Asset.create(uri);
    return "Saved to Photos";
};
