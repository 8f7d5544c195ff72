import { createSlice } from "@reduxjs/toolkit";

/** Whether the owner has passed the lock. Every launch starts locked. */
export const lockSlice = createSlice({
    name: "lock",
    initialState: { open: false },
    reducers: {
        unlocked: () => ({ open: true }),
        locked: (lock) => {
            lock.open = false;
        }
    }
});

export const { unlocked, locked } = lockSlice.actions;
