import { createSlice } from "@reduxjs/toolkit";

/**
 * What the owner has seen on this phone. `until` is the time of the newest event at the last look
 * at Events. `people` has the expiry of each event with a person that has been on the screen.
 */
export const seenSlice = createSlice({
    name: "seen",
    initialState: { until: null, people: {} },
    reducers: {
        seenUntil: (seen, { payload }) => {
            seen.until = payload;
        },
        eventsSeen: {
            prepare: (events) => ({
                payload: {
                    people: events
                        .filter(({ label }) => label === "person")
                        .map(({ id, expiresAt }) => [id, expiresAt]),
                    nowIso: new Date().toISOString()
                }
            }),
            reducer: (seen, { payload: { people, nowIso } }) => {
                if (people.every(([id]) => id in seen.people)) return;
                const all = [...Object.entries(seen.people), ...people];
                seen.people = Object.fromEntries(
                    all.filter(([, expiresAt]) => expiresAt > nowIso)
                );
            }
        }
    }
});

export const { seenUntil, eventsSeen } = seenSlice.actions;
