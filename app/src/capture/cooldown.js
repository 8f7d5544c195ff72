import { CAPTURE } from "../config.js";

/**
 * Sorts triggers into events. `open(trigger)` starts one, and returns something with
 * `merge(trigger)`. Motion is found seconds after sound, so a trigger may be older than the
 * newest event: it then joins the event whose cooldown it fell in, or else the next one.
 */
export const createCooldown = (open) => {
    let recent = [];

    return {
        /** Gives the trigger's event. */
        fire: (trigger) => {
            const owner = recent.find(({ t0 }) => trigger.atMs < t0 + CAPTURE.cooldownMs);
            if (owner) owner.event.merge(trigger);
            else
                recent = [
                    ...recent.slice(-1),
                    { t0: trigger.atMs, event: open(trigger) }
                ];
            return (owner ?? recent.at(-1)).event;
        },

        /** Carries on the cooldown of an event that began at `t0`, before all others. */
        carryOn: (t0, event) => recent.unshift({ t0, event })
    };
};
