/** Blocks: the 4×4-pixel squares by which the place of a movement is noted, row by row. */
import { FRAME } from "../config.js";

const { blockSize } = FRAME;

export const BLOCK_COUNT = (FRAME.long * FRAME.short) / blockSize ** 2;

/** How many `columns` and `rows` of blocks a frame has. */
export const blockGrid = (upright) => {
    const columns = (upright ? FRAME.short : FRAME.long) / blockSize;
    return { columns, rows: BLOCK_COUNT / columns };
};

/** The blocks that hold any of the pixels. */
export const blocksHolding = (pixels, { blockOf }) => {
    const marks = new Uint8Array(BLOCK_COUNT);
    const blocks = [];
    for (let n = pixels.length - 1; n >= 0; n--) {
        const block = blockOf[pixels[n]];
        if (marks[block] === 0) blocks.push(block);
        marks[block] = 1;
    }
    return blocks;
};

/** An array with 1 for each of these blocks and for each block that touches one. */
export const withNeighbours = (blocks, upright) => {
    const { columns } = blockGrid(upright);
    const marks = new Uint8Array(BLOCK_COUNT);
    for (const block of blocks) {
        const left = block % columns === 0 ? 0 : -1;
        const right = block % columns === columns - 1 ? 0 : 1;
        for (let row = block - columns; row <= block + columns; row += columns) {
            for (let each = row + left; each <= row + right; each++) marks[each] = 1;
        }
    }
    return marks;
};

/** The left, top, right and bottom of these blocks, as parts of the frame. */
export const boxAround = ({ blocks, upright }) => {
    const { columns, rows } = blockGrid(upright);
    const xs = blocks.map((block) => block % columns);
    const ys = blocks.map((block) => Math.floor(block / columns));
    return [
        Math.min(...xs) / columns,
        Math.min(...ys) / rows,
        (Math.max(...xs) + 1) / columns,
        (Math.max(...ys) + 1) / rows
    ];
};
