import { createSlice } from "@reduxjs/toolkit";
import { v4 as uuid } from "uuid";

/** This install's DeviceProfile. `role` is null until setup is finished. */
export const profileSlice = createSlice({
    name: "profile",
    initialState: () => ({ id: uuid(), role: null, shortcutSecret: uuid() }),
    reducers: {
        roleChosen: (profile, { payload }) => {
            profile.role = payload;
        }
    },
    selectors: { selectRole: (profile) => profile.role }
});

export const { roleChosen } = profileSlice.actions;
export const { selectRole } = profileSlice.selectors;
