/**
 * Unsaved `{ title, due }` by task id, and under "new". They outlive their forms, so typed
 * text survives a row scrolling out of the list and the owner leaving the screen.
 */
export const drafts = new Map();
