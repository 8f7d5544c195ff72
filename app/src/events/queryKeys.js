/**
 * The react-query keys of one source of events. Each begins with the source's `name`. A `view` is
 * "all" or "people".
 */
const keysOf = (name) => ({
    all: [name],
    lists: [name, "list"],
    list: (view) => (view === "all" ? [name, "list"] : [name, "list", view]),
    events: [name, "event"],
    event: (id) => [name, "event", id],
    // Whatever must be asked again when an event comes, goes or gets its label.
    derived: [name, "derived"],
    count: (from, before) => [name, "derived", "count", from, before],
    peopleCount: (from, before) => [name, "derived", "peopleCount", from, before],
    neighbours: (id, view) => [name, "derived", "neighbours", id, view],
    summaries: [name, "derived", "summary"],
    summary: (since) => [name, "derived", "summary", since],
    gaps: [name, "gaps"]
});

export const LOCAL_KEYS = keysOf("localEvents");
export const REMOTE_KEYS = keysOf("remoteEvents");

/** The view that a list's key is of. */
export const viewOfListKey = ([, , view = "all"]) => view;
