const CHANNEL = "shortcut-links";
// A browser may freeze a hidden tab, and deliver its messages when it wakes.
const VALID_MS = 3000;
const ANSWER_MS = VALID_MS + 1000;

/**
 * The `{ command, secret }` of the Shortcuts link that opened this tab, or null. It leaves the
 * address bar, so that a reload does not run it.
 */
export const takeShortcutLink = () => {
    if (location.pathname.replace(/\/$/, "") !== "/shortcut") return null;
    const link = Object.fromEntries(new URLSearchParams(location.search));
    history.replaceState(null, "", "/");
    return link;
};

/** Gives `link` to the tab that runs the app. Resolves to its answer, or to null for none. */
export const handOver = (link) => {
    const channel = new BroadcastChannel(CHANNEL);
    const id = crypto.randomUUID();
    return new Promise((resolve) => {
        setTimeout(resolve, ANSWER_MS, null);
        channel.onmessage = ({ data }) => data.answers === id && resolve(data.answer);
        channel.postMessage({ id, link, validUntil: Date.now() + VALID_MS });
    }).finally(() => channel.close());
};

/** Answers each link from another tab with `take(link)`, unless it is late. Returns a way to stop. */
export const onHandedOver = (take) => {
    // It came with Web Locks, in Safari 15.4. Without those, each tab runs its own links.
    if (!globalThis.BroadcastChannel) return () => {};
    const channel = new BroadcastChannel(CHANNEL);
    channel.onmessage = ({ data: { id, link, validUntil } }) => {
        if (link && Date.now() <= validUntil) {
            channel.postMessage({ answers: id, answer: take(link) });
        }
    };
    return () => channel.close();
};
