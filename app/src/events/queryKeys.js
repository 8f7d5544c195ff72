/** The react-query keys of one source of events. Each begins with the source's `name`. */
const keysOf = (name) => ({
    all: [name],
    list: [name, "list"],
    events: [name, "event"],
    event: (id) => [name, "event", id],
    counts: [name, "count"],
    count: (from, before) => [name, "count", from, before]
});

export const LOCAL_KEYS = keysOf("localEvents");
export const REMOTE_KEYS = keysOf("remoteEvents");
