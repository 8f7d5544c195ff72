import { createSelector, createSlice } from "@reduxjs/toolkit";
import { v4 as uuid } from "uuid";

// Days and times are ISO text, so they sort as text. "~" sorts after every day.
const compare = (a, b) => (a < b ? -1 : Number(a > b));
const byUrgency = (a, b) =>
    a.done - b.done ||
    compare(a.due ?? "~", b.due ?? "~") ||
    compare(b.createdAt, a.createdAt);

/** The owner's to-dos, each `{ id, title, due, done, createdAt }`. `due` is a day or null. */
export const tasksSlice = createSlice({
    name: "tasks",
    initialState: { items: [] },
    reducers: {
        taskAdded: {
            prepare: (fields) => ({
                payload: {
                    id: uuid(),
                    done: false,
                    createdAt: new Date().toISOString(),
                    ...fields
                }
            }),
            reducer: ({ items }, { payload }) => ({ items: [payload, ...items] })
        },
        taskChanged: ({ items }, { payload }) => {
            Object.assign(
                items.find(({ id }) => id === payload.id),
                payload
            );
        },
        taskDeleted: ({ items }, { payload }) => ({
            items: items.filter(({ id }) => id !== payload)
        })
    },
    selectors: {
        /** Open tasks first, the soonest due first, then the newest. */
        selectTasks: createSelector(
            (tasks) => tasks.items,
            (items) => [...items].sort(byUrgency)
        )
    }
});

export const { taskAdded, taskChanged, taskDeleted } = tasksSlice.actions;
export const { selectTasks } = tasksSlice.selectors;
