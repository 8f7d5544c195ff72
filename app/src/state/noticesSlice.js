import { createSlice } from "@reduxjs/toolkit";

export const noticesSlice = createSlice({
    name: "notices",
    initialState: {},
    reducers: {}
});
