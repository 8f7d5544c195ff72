export const ownAddress = location.origin;

let waiting = null;
let listener = null;

const handOver = () => {
    if (!waiting || !listener) return;
    listener(waiting);
    waiting = null;
};

const hasCode = () => location.hash.startsWith("#setup=");

const takeLink = () => {
    waiting = location.href;
    history.replaceState(history.state, "", location.pathname + location.search);
    handOver();
};

// Both come before the router, which would put the code back in the address bar.
if (hasCode()) takeLink();
addEventListener("popstate", (event) => {
    if (!hasCode()) return;
    // The router would start the app afresh for a history entry that it did not make.
    event.stopImmediatePropagation();
    takeLink();
    history.back();
});

/** Calls `next(link)` for the link that opened this page, and any pasted into it later. */
export const onSetupLink = (next) => {
    listener = next;
    handOver();
    return () => {
        listener = null;
    };
};
