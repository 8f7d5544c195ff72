// Follows ios/ImageManipulator{Module,Context,Utils}.swift.
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { saveImage } from "../support/phone/disk.js";
import { filterImage } from "../support/phone/ffmpeg.js";
import { nativeCallAsync, ownProcess } from "../support/phone/system.js";

export const SaveFormat = { JPEG: "jpeg" };

/** Native memory that JavaScript's collector does not see. `phone.held()` counts these. */
class SharedObject {
    constructor() {
        ownProcess.imageReferences.add(this);
    }

    release() {
        ownProcess.imageReferences.delete(this);
    }

    checkHeld() {
        if (ownProcess.imageReferences.has(this)) return;
        throw new Error("Unable to find the native shared object");
    }
}

class ImageRef extends SharedObject {
    constructor(image) {
        super();
        Object.assign(this, image);
    }

    /** Writes a file even when only base64 is wanted. */
    saveAsync({ base64 = false } = {}) {
        return nativeCallAsync("image.save", null, () => {
            this.checkHeld();
            const { jpeg, width, height } = this;
            const uri = saveImage("ImageManipulator", jpeg);
            return {
                uri,
                width,
                height,
                base64: base64 ? jpeg.toString("base64") : null
            };
        });
    }
}

class Context extends SharedObject {
    filters = [];

    constructor(source) {
        super();
        this.source = source;
    }

    resize({ width = -1, height = -1 }) {
        this.checkHeld();
        this.filters.push(`scale=${width}:${height}:flags=area`);
        return this;
    }

    /** The source is read in the background, so it must stay until this settles. */
    renderAsync() {
        return nativeCallAsync("image.render", this.source, () => {
            this.checkHeld();
            const path = fileURLToPath(this.source);
            if (!existsSync(path))
                throw new Error(`File '${this.source}' is not readable`);
            return new ImageRef(filterImage(readFileSync(path), this.filters));
        });
    }
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
