import { createSlice } from "@reduxjs/toolkit";

/** This phone's link to the owner's server. */
export const linkSlice = createSlice({
    name: "link",
    initialState: { signedIn: false, paired: false },
    reducers: {},
    selectors: {
        selectSignedIn: (link) => link.signedIn,
        selectPaired: (link) => link.paired
    }
});

export const { selectSignedIn, selectPaired } = linkSlice.selectors;
