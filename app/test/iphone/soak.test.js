import { writeFileSync } from "node:fs";

import { soak } from "./soak/soak.js";

const SHORT_PLANS = [
    { seed: 1, hours: 0.1, faults: 10, unbroken: false },
    { seed: 2, hours: 0.1, faults: 6, unbroken: true }
];

// `npm run soak` sets SOAK to a long plan, which names a file for its figures.
const plans = process.env.SOAK ? [JSON.parse(process.env.SOAK)] : SHORT_PLANS;

test.each(plans)(
    "$faults faults in $hours h lose no event, break no clip and leave no file",
    async (plan) => {
        const figures = await soak(plan);
        if (plan.figuresPath) writeFileSync(plan.figuresPath, JSON.stringify(figures));

        expect(figures).toMatchObject({
            problems: [],
            lostEvents: [],
            brokenClips: [],
            strayFiles: [],
            caught: figures.expected
        });
        expect(figures.clips).toBeGreaterThan(figures.triggers / 2);
        expect(Math.max(...Object.values(figures.longestBlindMs))).toBeLessThan(10_000);
    },
    300_000 * (1 + plans[0].hours)
);
