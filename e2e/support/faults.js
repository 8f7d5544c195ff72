/** What goes wrong for a page that is left alone. */

/** Holds a write open on every store for `ms`, as Safari does while it asks about space. */
export const stallStorage = (page, ms) =>
    page.evaluate(
        (forMs) =>
            new Promise((resolve) => {
                const opening = indexedDB.open("home-camera");
                opening.onsuccess = () => {
                    const db = opening.result;
                    const transaction = db.transaction(
                        [...db.objectStoreNames],
                        "readwrite"
                    );
                    const untilMs = Date.now() + forMs;
                    const keepBusy = () => {
                        if (Date.now() < untilMs)
                            transaction.objectStore("files").get("none").onsuccess =
                                keepBusy;
                    };
                    transaction.oncomplete = () => resolve(db.close());
                    keepBusy();
                };
            }),
        ms
    );

/** A `prepare` step that gives the page `loseConnections()`, which kills them as Safari does: with no event. */
export const allowLostConnections = (page) =>
    page.addInitScript(() => {
        const used = new Set();
        const lost = new WeakSet();
        const { transaction } = IDBDatabase.prototype;
        IDBDatabase.prototype.transaction = function (...args) {
            if (lost.has(this))
                throw new DOMException(
                    "Connection to Indexed Database server lost.",
                    "UnknownError"
                );
            used.add(this);
            return transaction.apply(this, args);
        };
        window.loseConnections = () => used.forEach((db) => lost.add(db));
    });

/** Hides or shows the page, as switching apps does. */
export const setHidden = (page, hidden) =>
    page.evaluate((value) => {
        const visibilityState = value ? "hidden" : "visible";
        Object.defineProperties(document, {
            hidden: { value, configurable: true },
            visibilityState: { value: visibilityState, configurable: true }
        });
        document.dispatchEvent(new Event("visibilitychange"));
    }, hidden);

/** Hides the page for `ms`, as a glance at another app does. */
export const hideFor = async (page, ms) => {
    await setHidden(page, true);
    await page.waitForTimeout(ms);
    await setHidden(page, false);
};

/** Ends a page as a power cut would, with no chance to say goodbye. */
export const killPage = async (page) => {
    const session = await page.context().newCDPSession(page);
    session.send("Page.crash").catch(() => {});
    await page.waitForEvent("crash");
    await page.close();
};
