import { defineConfig } from "@playwright/test";

// One worker: the camera tests record in real time and need the processor to themselves.
export default defineConfig({
    testDir: "e2e",
    workers: 1,
    timeout: 150_000,
    expect: { timeout: 15_000 },
    reporter: "list"
});
