import { FRAME } from "../config.js";

const { cellSize, blockSize } = FRAME;

/**
 * The part of a frame that is watched. `cells` lists its cells, each with the index of its
 * first pixel, and `watched` is 1 for each of their pixels. `cellOf` and `blockOf` give
 * the cell and the block of any pixel.
 */
export const createArea = ({ width, height }, ignoredCells) => {
    const upright = height > width;
    const ignored = new Set(upright ? ignoredCells.upright : ignoredCells.sideways);
    const size = width * height;
    const columns = width / cellSize;
    const squareOf = (side) =>
        new Uint8Array(size).map(
            (_, i) =>
                Math.floor(i / width / side) * (width / side) +
                Math.floor((i % width) / side)
        );
    const cellOf = squareOf(cellSize);
    const blockOf = squareOf(blockSize);
    const watched = cellOf.map((cell) => (ignored.has(cell) ? 0 : 1));
    const cells = Array.from({ length: size / cellSize ** 2 }, (_, index) => ({
        index,
        origin: (Math.floor(index / columns) * width + (index % columns)) * cellSize
    })).filter(({ index }) => !ignored.has(index));
    return { width, height, size, upright, cells, cellOf, blockOf, watched };
};

/** The watched pixels that differ by more than their cell's entry in `steps`. */
export const changedPixels = (before, after, { width, size, cells }, steps) => {
    const changed = new Uint16Array(size);
    let count = 0;
    for (const { index, origin } of cells) {
        const up = steps[index];
        const down = -up;
        for (
            let row = origin, last = origin + cellSize * width;
            row < last;
            row += width
        ) {
            for (let i = row, end = row + cellSize; i < end; i++) {
                const change = after[i] - before[i];
                if (change > up || change < down) changed[count++] = i;
            }
        }
    }
    return changed.subarray(0, count);
};

/** The cells that hold any of the pixels, in order. */
export const cellsHolding = (pixelLists, { cells, cellOf }) => {
    const marks = [];
    for (const pixels of pixelLists) {
        for (let n = pixels.length - 1; n >= 0; n--) marks[cellOf[pixels[n]]] = true;
    }
    return cells.map(({ index }) => index).filter((index) => marks[index]);
};

/** The pixels that belong to a connected blob of at least `least` of them. */
export const withoutSpecks = (pixels, { width, size }, least) => {
    const count = pixels.length;
    const waiting = new Uint8Array(size);
    for (let n = 0; n < count; n++) waiting[pixels[n]] = 1;

    const kept = new Uint16Array(count);
    let end = 0;
    for (let n = 0; n < count; n++) {
        if (waiting[pixels[n]] === 0) continue;
        const start = end;
        waiting[pixels[n]] = 0;
        kept[end++] = pixels[n];
        for (let next = start; next < end; next++) {
            const centre = kept[next];
            const x = centre % width;
            const left = x === 0 ? 0 : -1;
            const right = x === width - 1 ? 0 : 1;
            for (let row = centre - width; row <= centre + width; row += width) {
                for (let i = row + left; i <= row + right; i++) {
                    if (waiting[i] !== 1) continue;
                    waiting[i] = 0;
                    kept[end++] = i;
                }
            }
        }
        if (end - start < least) end = start;
    }
    return kept.subarray(0, end);
};
