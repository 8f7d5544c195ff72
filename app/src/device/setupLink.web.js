export const ownAddress = location.origin;

let waiting = null;
let listener = null;

const handOver = () => {
    if (!waiting || !listener) return;
    listener(waiting);
    waiting = null;
};

const takeLink = () => {
    if (!location.hash.startsWith("#setup=")) return;
    waiting = location.href;
    history.replaceState(history.state, "", location.pathname + location.search);
    handOver();
};

// Both come before the router, which would put the code back in the address bar.
takeLink();
addEventListener("popstate", takeLink);

/** Calls `next(link)` for the link that opened this page, and any pasted into it later. */
export const watchSetupLink = (next) => {
    listener = next;
    handOver();
    return () => {
        listener = null;
    };
};
