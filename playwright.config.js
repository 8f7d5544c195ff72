import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

// The camera tests record in real time, so each worker needs a core to itself.
export default defineConfig({
    testDir: "e2e",
    fullyParallel: true,
    workers: Math.max(1, Math.min(availableParallelism() - 1, 3)),
    timeout: 150_000,
    expect: { timeout: 15_000 },
    reporter: "list"
});
