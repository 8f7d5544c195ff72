import { expect } from "./fixtures.js";
import { banner, button } from "./page.js";
import { IGNORING_TIME_CODE, timedRoom } from "./timedRoom.js";

/** The banner's title while both sensors work. */
export const BOTH = "Monitoring – motion and sound";

/** Opens a sub phone in a small timed room. The options are those of `openPhone`. */
export const openRoom = (openPhone, { prepare, settings, ...options } = {}) =>
    openPhone({
        role: "sub",
        settings: { ...IGNORING_TIME_CODE, ...settings },
        prepare: async (page) => {
            await timedRoom(320, 180)(page);
            await prepare?.(page);
        },
        ...options
    });

/** The same, armed and watching. */
export const armed = async (openPhone, options) => {
    const page = await openRoom(openPhone, options);
    await button(page, "Arm away mode").click();
    await expect(banner(page)).toContainText(BOTH);
    return page;
};
