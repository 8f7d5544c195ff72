// Follows ios/ImageManipulator{Module,Context,Utils}.swift.
import { saveImage } from "../support/phone/disk.js";
import { filterImage } from "../support/phone/ffmpeg.js";
import { SharedImage } from "../support/phone/sharedImage.js";
import { nativeCallAsync } from "../support/phone/system.js";

export const SaveFormat = { JPEG: "jpeg" };

class ImageRef extends SharedImage {
    /** Writes a file even when only base64 is wanted. */
    saveAsync({ base64 = false, compress = 1 } = {}) {
        return nativeCallAsync("image.save", null, () => {
            this.checkHeld();
            const { jpeg, width, height } = this;
            const uri = saveImage("ImageManipulator", this, compress);
            return {
                uri,
                width,
                height,
                base64: base64 ? jpeg.toString("base64") : null
            };
        });
    }
}

class Context extends SharedImage {
    filters = [];

    constructor(source) {
        source.checkHeld();
        super({ source });
    }

    resize({ width = -1, height = -1 }) {
        this.checkHeld();
        this.filters.push(`scale=${width}:${height}:flags=area`);
        return this;
    }

    renderAsync() {
        return nativeCallAsync("image.render", null, () => {
            this.checkHeld();
            const { source, filters } = this;
            return new ImageRef(
                filters.length > 0 ? filterImage(source.jpeg, filters) : source
            );
        });
    }
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
