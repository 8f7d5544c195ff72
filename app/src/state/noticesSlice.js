import { createSlice } from "@reduxjs/toolkit";

const MOST_KEPT = 100;

/** The Notifier's list of `{ id, title, body, at, href }`, newest first. */
export const noticesSlice = createSlice({
    name: "notices",
    initialState: { list: [], unread: 0 },
    reducers: {
        noticeAdded: (notices, { payload }) => {
            notices.list = [payload, ...notices.list].slice(0, MOST_KEPT);
            notices.unread = Math.min(notices.unread + 1, MOST_KEPT);
        },
        noticesRead: (notices) => {
            notices.unread = 0;
        },
        noticesCleared: () => ({ list: [], unread: 0 })
    }
});

export const { noticeAdded, noticesRead, noticesCleared } = noticesSlice.actions;
