import { renderApp } from "./renderApp.js";
import { storeEvents } from "./storedEvents.js";

/** A sub phone on its Events screen, with the `events` that `make()` gives stored. */
export const withEvents = async (make) => {
    const app = await renderApp({ role: "sub" });
    const events = make();
    await storeEvents(events);
    await app.open("/events");
    return { ...app, events };
};
