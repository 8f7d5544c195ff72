import { FRAME } from "@/config";

/** The size at which a picture of this size is analysed. */
export const frameSizeFor = ({ width, height }) =>
    height > width
        ? { width: FRAME.short, height: FRAME.long }
        : { width: FRAME.long, height: FRAME.short };

/** Turns RGBA image data into a gray frame, by the Rec. 601 weights. */
export const toGray = ({ data, width, height }) => {
    const pixels = new Uint8Array(width * height);
    for (let i = 0, at = 0; i < pixels.length; i++, at += 4) {
        pixels[i] = (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2] + 128) >> 8;
    }
    return { pixels, width, height };
};
