import { PixelRatio } from "react-native";

import { space, type } from "@/theme";

const LARGEST_TEXT = 1.6;
const MOST_ROWS = 6;

/** How many rows of `rowHeight` fit between the title and the note of a card, at least one. */
export const rowsThatFit = (cardHeight, rowHeight) => {
    const scale = Math.min(PixelRatio.getFontScale(), LARGEST_TEXT);
    const room = cardHeight - 2 * type.small.lineHeight * scale - space.md;
    const rows = Math.floor(room / (rowHeight * scale + space.md));
    return Math.max(1, Math.min(MOST_ROWS, rows));
};

/** "3 more" for the items that did not fit, or null. */
export const moreThan = (rows, items) =>
    items.length > rows ? `${items.length - rows} more` : null;
