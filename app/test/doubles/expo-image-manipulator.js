// Follows ios/ImageManipulator{Module,Context,Utils}.swift.
import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import jpeg from "jpeg-js";

import { saveImage } from "../support/phone/disk.js";
import { digest, memo } from "../support/phone/ffmpeg.js";
import { nativeCallAsync, ownProcess } from "../support/phone/system.js";

export const SaveFormat = { JPEG: "jpeg" };

/** Each new pixel is the mean of those that it covers. */
const scale = (image, size) => {
    const ratio = image.width / image.height;
    const width = Math.round(size.width ?? size.height * ratio);
    const height = Math.round(size.height ?? size.width / ratio);
    const data = new Uint8Array(width * height * 4);
    const span = (index, from, to) => [
        Math.floor((index * from) / to),
        Math.ceil(((index + 1) * from) / to)
    ];
    for (let y = 0; y < height; y++) {
        const [top, bottom] = span(y, image.height, height);
        for (let x = 0; x < width; x++) {
            const [left, right] = span(x, image.width, width);
            for (let channel = 0; channel < 4; channel++) {
                let sum = 0;
                for (let row = top; row < bottom; row++) {
                    for (let column = left; column < right; column++) {
                        sum += image.data[(row * image.width + column) * 4 + channel];
                    }
                }
                data[(y * width + x) * 4 + channel] =
                    sum / ((bottom - top) * (right - left)) + 0.5;
            }
        }
    }
    return { data, width, height };
};

const render = (bytes, sizes, compress) =>
    memo("images", JSON.stringify([digest(bytes), sizes, compress]), () => {
        const image = sizes.reduce(scale, jpeg.decode(bytes, { useTArray: true }));
        return jpeg.encode(image, compress * 100);
    });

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
    constructor(bytes, sizes) {
        super();
        this.render = (compress = 1) => render(bytes, sizes, compress);
    }

    get width() {
        return this.render().width;
    }

    get height() {
        return this.render().height;
    }

    /** Writes a file even when only base64 is wanted. */
    saveAsync({ base64 = false, compress } = {}) {
        return nativeCallAsync("image.save", null, () => {
            this.checkHeld();
            const { data, width, height } = this.render(compress);
            const uri = saveImage("ImageManipulator", data);
            return {
                uri,
                width,
                height,
                base64: base64 ? data.toString("base64") : null
            };
        });
    }
}

class Context extends SharedObject {
    sizes = [];

    constructor(source) {
        super();
        this.source = source;
    }

    resize(size) {
        this.checkHeld();
        this.sizes = [...this.sizes, size];
        return this;
    }

    /** The source is read in the background, so it must stay until this settles. */
    renderAsync() {
        return nativeCallAsync("image.render", this.source, () => {
            this.checkHeld();
            const path = fileURLToPath(this.source);
            if (!existsSync(path))
                throw new Error(`File '${this.source}' is not readable`);
            return new ImageRef(readFileSync(path), this.sizes);
        });
    }
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
