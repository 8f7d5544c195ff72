import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { APP } from "./shell.js";

// Two simulated phones share the day, so that it takes half as long.
const PLANS = {
    "Every fault": { hours: 12, faults: 600, unbroken: false },
    "One unbroken watch": { hours: 12, faults: 400, unbroken: true }
};

const rounded = (value) => Number(value.toFixed(1));
const megabytes = (bytes) => rounded(bytes / 1e6);

const ROWS = {
    "Simulated hours": (run) => rounded(run.hours),
    Faults: (run) => run.faults,
    "Steps of a save killed at": (run) => run.killSteps,
    Triggers: (run) => run.triggers,
    "  expected (a sensor was up)": (run) => run.expected,
    "  of those, caught": (run) => run.caught,
    "Events stored": (run) => run.events,
    "  kept": (run) => run.events - run.lostEvents.length,
    "  lost": (run) => run.lostEvents.length,
    "Clips that decode": (run) => run.clips - run.brokenClips.length,
    "Clips broken": (run) => run.brokenClips.length,
    "Stray files": (run) => run.strayFiles.length,
    "Longest blind, camera (s)": (run) => rounded(run.longestBlindMs.motion / 1000),
    "Longest blind, microphone (s)": (run) => rounded(run.longestBlindMs.sound / 1000),
    "Peak temporary files": (run) => run.peak.files,
    "Peak native images": (run) => run.peak.images,
    "Heap after 1 h, with Jest (MB)": (run) => megabytes(run.heap[0]),
    "Peak heap, with Jest (MB)": (run) => megabytes(Math.max(...run.heap))
};

const runPlan = async (plan) => {
    const jest = createRequire(import.meta.url).resolve("jest/bin/jest");
    const child = spawn(
        process.execPath,
        ["--max-semi-space-size=64", jest, "--runInBand", "test/iphone/soak.test.js"],
        {
            cwd: APP,
            stdio: "inherit",
            env: { ...process.env, SOAK: JSON.stringify(plan) }
        }
    );
    const [status] = await once(child, "exit");
    const { figuresPath } = plan;
    const figures =
        existsSync(figuresPath) && JSON.parse(readFileSync(figuresPath, "utf8"));
    return { passed: status === 0, figures };
};

/** Runs the iPhone code through a day of faults, prints the figures, and exits if it fails. */
export const soakIphone = async (seed) => {
    console.log(`Seed ${seed}. This takes a few minutes.\n`);
    const startedAt = performance.now();
    const folder = mkdtempSync(join(tmpdir(), "soak-"));
    const runs = await Promise.all(
        Object.entries(PLANS).map(async ([name, plan], index) => {
            const figuresPath = join(folder, `${index}.json`);
            return {
                name,
                ...(await runPlan({ ...plan, seed: seed * 2 + index, figuresPath }))
            };
        })
    );
    rmSync(folder, { recursive: true });

    const finished = runs.filter(({ figures }) => figures);
    const cells = (read) =>
        Object.fromEntries(finished.map(({ name, figures }) => [name, read(figures)]));
    console.table(
        Object.fromEntries(
            Object.entries(ROWS).map(([label, read]) => [label, cells(read)])
        )
    );
    console.log(`It took ${Math.round((performance.now() - startedAt) / 1000)} s.`);
    if (!runs.every(({ passed }) => passed)) process.exit(1);
};
