import { FRAME } from "@/config";

const LONG = FRAME.long / FRAME.cellSize;
const SHORT = FRAME.short / FRAME.cellSize;

/** The index of every cell of a frame. */
export const CELLS = Array.from({ length: LONG * SHORT }, (_, cell) => cell);

/** Where a cell lies on the preview, which is a mirror image: `{ row, column, style }`. */
export const placeOf = (cell, orientation) => {
    const [columns, rows] = orientation === "upright" ? [SHORT, LONG] : [LONG, SHORT];
    const row = Math.floor(cell / columns);
    const column = columns - 1 - (cell % columns);
    const style = {
        position: "absolute",
        left: `${(100 * column) / columns}%`,
        top: `${(100 * row) / rows}%`,
        width: `${100 / columns}%`,
        height: `${100 / rows}%`
    };
    return { row, column, style };
};
