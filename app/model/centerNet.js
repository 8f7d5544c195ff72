/**
 * The CenterNet detector. Its graph is cut short before the last layer: this file runs that for
 * three of its 80 classes, and finds the peaks itself. So it takes a picture of any shape.
 */
import { loadGraphModelSync } from "@tensorflow/tfjs-converter";
import * as tf from "@tensorflow/tfjs-core";

/** A picture's width and height must be multiples of this. */
export const SIZE_STEP = 32;

const INPUT = "tower_0/images";
const HEAD = "tower_0/CenternetHead";
const FEATURES = `${HEAD}/centernet_cls_output/separable_conv2d/depthwise`;
const REACHES = "tower_0/wh";
const CLASSIFIER = "CenternetHead/centernet_cls_output";
// The constants that hold the sizes of the upsampled layers, and how much smaller each layer is.
const LAYER_SIZES = {
    [`${HEAD}/c5_upsample/up_sampling2d/mul`]: 16,
    [`${HEAD}/c4_upsample/up_sampling2d_1/mul`]: 8,
    [`${HEAD}/c3_upsample/up_sampling2d_2/mul`]: 4
};
// The output has one point for this many pixels each way.
const STRIDE = 4;
// COCO's person, cat and dog.
const CLASSES = [0, 15, 16];
const LABELS = ["person", "pet", "pet"];
const LEAST_SCORE = 0.2;

const withAnyInputSize = (topology) => {
    const copy = JSON.parse(JSON.stringify(topology));
    const { attr } = copy.modelTopology.node.find(({ name }) => name === INPUT);
    attr.shape.shape.dim = [1, -1, -1, 3].map((size) => ({ size }));
    return copy;
};

/** A figure is a peak of its class's scores. `reaches` holds how far its box goes each way. */
const figuresAt = ({ scores, peaks, reaches }, width, height) => {
    const columns = width / STRIDE;
    const figures = [];
    scores.forEach((score, at) => {
        if (score < LEAST_SCORE || score < peaks[at]) return;
        const point = Math.floor(at / CLASSES.length);
        const x = (point % columns) * STRIDE;
        const y = Math.floor(point / columns) * STRIDE;
        const [left, top, right, bottom] = reaches.subarray(4 * point);
        const box = [
            (x - left) / width,
            (y - top) / height,
            (x + right) / width,
            (y + bottom) / height
        ];
        figures.push({ label: LABELS[at % CLASSES.length], score, box });
    });
    return figures;
};

/**
 * Returns `detect(image)`, for a 1 × height × width × 3 tensor of RGB from 0 to 255. It gives
 * each `{ label, score, box }`, with the box's edges as parts of the image. Call it in `tf.tidy`.
 */
export const loadCenterNet = (topology, weights) => {
    const graph = loadGraphModelSync([
        withAnyInputSize(topology),
        new Uint8Array(weights).buffer
    ]);
    const forOurClasses = (name, axis) =>
        tf.gather(graph.weights[`${CLASSIFIER}/${name}`][0], CLASSES, axis);
    const filter = forOurClasses("pointwise_weights", 3);
    const bias = forOurClasses("biases", 0);

    return (image) => {
        const [, height, width] = image.shape;
        const inputs = { [INPUT]: image };
        for (const [name, shrink] of Object.entries(LAYER_SIZES)) {
            inputs[name] = tf.tensor1d([height / shrink, width / shrink], "int32");
        }
        const [features, reaches] = graph.execute(inputs, [FEATURES, REACHES]);
        const scores = tf.sigmoid(tf.add(tf.conv2d(features, filter, 1, "same"), bias));
        const peaks = tf.maxPool(scores, 3, 1, "same");
        return figuresAt(
            {
                scores: scores.dataSync(),
                peaks: peaks.dataSync(),
                reaches: reaches.dataSync()
            },
            width,
            height
        );
    };
};
