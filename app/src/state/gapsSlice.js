import { createSlice } from "@reduxjs/toolkit";

import { AWAY } from "@/config";

/**
 * The stretches in which this phone was armed but not watching. `list` has the ended ones, each
 * `{ id, from, until, reason }`, newest first. `open` is the present one, or null.
 */
export const gapsSlice = createSlice({
    name: "gaps",
    initialState: { list: [], open: null },
    reducers: {
        gapOpened: (gaps, { payload }) => {
            gaps.open = payload;
        },
        gapDropped: (gaps) => {
            gaps.open = null;
        },
        gapClosed: ({ list }, { payload }) => ({
            list: [payload, ...list].slice(0, AWAY.mostGaps),
            open: null
        }),
        gapsExpired: (gaps, { payload: beforeIso }) => {
            if (gaps.list.at(-1)?.until < beforeIso)
                gaps.list = gaps.list.filter(({ until }) => until >= beforeIso);
        }
    }
});

export const { gapOpened, gapDropped, gapClosed, gapsExpired } = gapsSlice.actions;
