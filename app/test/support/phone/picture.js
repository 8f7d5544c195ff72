import jpeg from "jpeg-js";

import { memo } from "./ffmpeg.js";

/** The sensor is a fifth of 720p each way, so that ffmpeg has little to do. */
export const SENSOR = { width: 256, height: 144 };

/** The time code tells this many recordings in a row apart. */
export const SERIALS = 8;

// A bit is a light and a dark stripe, in one order or the other. Both fall inside one pixel
// of an analysed frame, so the code is no motion. It reads only upright and unmirrored.
const CODE = { left: 12, top: 12, pitch: 12, height: 12, stripe: 1, perRow: 8 };
const SYNC = "11010";
const BITS = SYNC.length + 3 + 8;
const HAND_GRAY = 240;

const bitCorner = (bit) => ({
    x: CODE.left + (bit % CODE.perRow) * CODE.pitch,
    y: CODE.top + Math.floor(bit / CODE.perRow) * CODE.height
});

const fill = ({ pixels, width }, { x, y, across, down }, gray) => {
    for (let row = y; row < y + down; row++) {
        pixels.fill(gray, row * width + x, row * width + x + across);
    }
};

const drawRoom = ({ width, height }, frame) => {
    const pixels = new Uint8Array(width * height);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const furniture = (((x >> 5) * 7 + (y >> 5) * 3) % 5) * 14;
            const grain = ((x >> 3) * 73 + (y >> 3) * 151 + frame * 37) ** 2 % 257;
            pixels[y * width + x] = 60 + (y >> 3) + furniture + (grain % 5);
        }
    }
    return pixels;
};

const drawHand = (picture, frame) => {
    const { width, height } = picture;
    const x = Math.round((((frame * 5) % 170) / 256) * width);
    const across = Math.round(width * 0.24);
    fill(
        picture,
        { x, y: Math.round(height * 0.3), across, down: height * 0.625 },
        HAND_GRAY
    );
};

const drawCode = (picture, serial, frame) => {
    const binary = (value, length) => value.toString(2).padStart(length, "0");
    [...SYNC, ...binary(serial, 3), ...binary(frame % 256, 8)].forEach((bit, index) => {
        const { x, y } = bitCorner(index);
        const stripe = { y, across: CODE.stripe, down: CODE.height };
        fill(picture, { ...stripe, x }, bit === "1" ? 125 : 65);
        fill(picture, { ...stripe, x: x + CODE.stripe }, bit === "1" ? 65 : 125);
    });
};

/**
 * One gray frame as the sensor gives it: it is upright once turned clockwise by `rotation`.
 * It shows the room with a little grain, the time code and perhaps a hand.
 */
export const drawFrame = ({
    serial,
    frame,
    hand,
    rotation,
    mirror,
    coverGray = null
}) => {
    const { width, height } = SENSOR;
    if (coverGray !== null) return new Uint8Array(width * height).fill(coverGray);
    const size = rotation % 180 ? { width: height, height: width } : SENSOR;
    const room = memo("rooms", `${size.width} ${frame}`, () => drawRoom(size, frame));
    const upright = { ...size, pixels: room.slice() };
    if (hand) drawHand(upright, frame);
    drawCode(upright, serial, frame);
    if (mirror) {
        for (let at = 0; at < upright.pixels.length; at += upright.width) {
            upright.pixels.subarray(at, at + upright.width).reverse();
        }
    }
    const { pixels } = upright;
    if (rotation >= 180) pixels.reverse();
    if (rotation % 180 === 0) return pixels;

    const turned = new Uint8Array(pixels.length);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            turned[y * width + x] = pixels[x * height + height - 1 - y];
        }
    }
    return turned;
};

/**
 * What a JPEG of the room shows: `{ width, height, hand, code }`. The code is
 * `{ serial, frame }`, or null if the picture is turned or mirrored.
 */
export const readPicture = (bytes) => {
    const { data, width, height } = jpeg.decode(bytes, { useTArray: true });
    const gray = (x, y) => data[(y * width + x) * 4];
    const bits = Array.from({ length: BITS }, (_, index) => {
        const { x, y } = bitCorner(index);
        const middle = y + CODE.height / 2;
        const contrast = gray(x, middle) - gray(x + CODE.stripe, middle);
        return Math.abs(contrast) < 30 ? "?" : Number(contrast > 0);
    }).join("");
    const [, serial, frame] = new RegExp(`^${SYNC}(\\d{3})(\\d{8})$`).exec(bits) ?? [];

    const middleRow = Array.from({ length: width }, (_, x) => gray(x, height >> 1));
    return {
        width,
        height,
        hand: middleRow.some((value) => value > HAND_GRAY - 20),
        code: serial ? { serial: parseInt(serial, 2), frame: parseInt(frame, 2) } : null
    };
};
