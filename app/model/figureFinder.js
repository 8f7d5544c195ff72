import { setWasmPaths } from "@tensorflow/tfjs-backend-wasm";
import * as tf from "@tensorflow/tfjs-core";
import decodeJpeg from "jpeg-js/lib/decoder.js";

import { SIZE_STEP, loadCenterNet } from "./centerNet.js";

// The model is shown about this many pixels each way, in the picture's own proportions.
const SIDE = 384;
// It is shown a square this many times the movement's size, and at least this part of the picture.
const CROP = { margin: 1.5, leastPart: 0.5 };
// A darker picture is brightened towards this mean, by at most this factor.
const EXPOSURE = { mean: 100, mostGain: 12 };

/** Runs TensorFlow.js on WebAssembly from these bytes, so that it fetches nothing. */
const startBackend = async (wasmFiles) => {
    tf.env().platform.fetch = async (name) => new Response(wasmFiles[name]);
    tf.env().set("WASM_HAS_MULTITHREAD_SUPPORT", false);
    setWasmPaths("", true);
    if (!(await tf.setBackend("wasm"))) throw new Error("WebAssembly did not start.");
};

const decode = (jpeg) => {
    try {
        return decodeJpeg(jpeg, { useTArray: true, formatAsRGBA: false });
    } catch {
        return null;
    }
};

/** The part of the picture around a box, as `x` and `y` spans of `{ from, length }`. */
const cropAround = ([left, top, right, bottom], { width, height }) => {
    const side = Math.max(
        CROP.margin * Math.max((right - left) * width, (bottom - top) * height),
        CROP.leastPart * Math.max(width, height)
    );
    const span = (centre, pixels) => {
        const length = Math.min(1, side / pixels);
        return { from: Math.max(0, Math.min(centre - length / 2, 1 - length)), length };
    };
    return { x: span((left + right) / 2, width), y: span((top + bottom) / 2, height) };
};

const imageOf = ({ data, width, height }, { x, y }) => {
    const stretch = Math.sqrt((x.length * width) / (y.length * height));
    const size = [SIDE / stretch, SIDE * stretch].map(
        (pixels) => Math.round(pixels / SIZE_STEP) * SIZE_STEP
    );
    const image = tf.image.cropAndResize(
        tf.tensor4d(data, [1, height, width, 3], "float32"),
        [[y.from, x.from, y.from + y.length, x.from + x.length]],
        [0],
        size
    );
    const gain = Math.min(
        EXPOSURE.mean / tf.mean(image).dataSync()[0],
        EXPOSURE.mostGain
    );
    return gain > 1 ? tf.minimum(tf.mul(image, gain), 255) : image;
};

/**
 * Loads the model from its `topology`, its `weights` and TensorFlow.js's `wasmFiles` by name.
 * Resolves to `find(jpeg, around)`, which gives the people and pets in and near the box `around`,
 * or null if the bytes are no picture. Each is `{ label, score, box }`. A box is its left, top,
 * right and bottom, as parts of the picture.
 */
export const loadFigureFinder = async ({ topology, weights, wasmFiles }) => {
    await startBackend(wasmFiles);
    const detect = loadCenterNet(topology, weights);

    return (jpeg, around = [0, 0, 1, 1]) => {
        const picture = decode(jpeg);
        if (!picture) return null;
        const crop = cropAround(around, picture);
        const toPicture = (edge, index) => {
            const { from, length } = index % 2 === 0 ? crop.x : crop.y;
            return from + edge * length;
        };
        const figures = tf.tidy(() => detect(imageOf(picture, crop)));
        return figures.map((figure) => ({ ...figure, box: figure.box.map(toPicture) }));
    };
};

/** The size of the WebAssembly heap, which holds the weights and every tensor. */
export const memoryBytes = () => tf.backend().wasm.HEAPU8.length;
