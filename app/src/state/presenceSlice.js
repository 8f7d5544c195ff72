import { createSlice } from "@reduxjs/toolkit";

export const presenceSlice = createSlice({
    name: "presence",
    initialState: {},
    reducers: {}
});
