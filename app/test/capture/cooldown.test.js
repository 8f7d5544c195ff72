import fc from "fast-check";

import { createCooldown } from "@/capture/cooldown";

/** The events that triggers at these times make: for each, the times that it took in. */
const eventsFrom = (times) => {
    const events = [];
    const { fire } = createCooldown(({ atMs }) => {
        const event = [atMs];
        events.push(event);
        return { merge: (trigger) => event.push(trigger.atMs) };
    });
    times.forEach((atMs) => fire({ atMs }));
    return events;
};

test("the cooldown is 30 s from the first trigger, and is never restarted", () => {
    expect(eventsFrom([0, 29_999, 30_000, 59_999, 60_000])).toEqual([
        [0, 29_999],
        [30_000, 59_999],
        [60_000]
    ]);
});

test("motion found late joins the event whose time it belongs to", () => {
    expect(eventsFrom([0, 31_000, 29_000, 30_500])).toEqual([
        [0, 29_000],
        [31_000, 30_500]
    ]);
});

test("no trigger is lost, and events are 30 s apart, however late triggers come", () => {
    const steps = fc.array(fc.tuple(fc.nat(20_000), fc.nat(8000)), { maxLength: 60 });
    fc.assert(
        fc.property(steps, (pairs) => {
            let now = 0;
            const times = pairs.map(([wait, lateness]) => (now += wait) - lateness);
            const events = eventsFrom(times);

            expect(events.flat()).toHaveLength(times.length);
            events
                .slice(1)
                .forEach(([t0], index) =>
                    expect(t0 - events[index][0]).toBeGreaterThanOrEqual(30_000)
                );
        })
    );
});
