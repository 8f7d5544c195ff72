import { createSlice } from "@reduxjs/toolkit";
import { v4 as uuid } from "uuid";

const initialState = { last: null, unsent: false };

/** The last PresenceEvent, `{ id, kind, at }`, and whether its command is still to be sent. */
export const presenceSlice = createSlice({
    name: "presence",
    initialState,
    reducers: {
        presenceSeen: {
            prepare: (kind) => ({
                payload: { id: uuid(), kind, at: new Date().toISOString() }
            }),
            // The first report only says where the owner already was.
            reducer: ({ last }, { payload }) => ({ last: payload, unsent: last !== null })
        },
        presenceSettled: (presence) => {
            presence.unsent = false;
        },
        presenceForgotten: () => initialState
    }
});

export const { presenceSeen, presenceSettled, presenceForgotten } = presenceSlice.actions;
