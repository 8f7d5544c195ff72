import { createSlice } from "@reduxjs/toolkit";

export const tasksSlice = createSlice({ name: "tasks", initialState: {}, reducers: {} });
