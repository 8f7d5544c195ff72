import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { constants, setPriority } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { portable } from "./programs.js";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const APP = join(ROOT, "app");

const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command in view, and ends this process if it fails. */
export const run = (command, args, { cwd = ROOT, env } = {}) => {
    const { status, error } = spawnSync(...portable(command, args), {
        cwd,
        stdio: "inherit",
        env: { ...process.env, ...OFFLINE, ...env }
    });
    if (status === 0) return;
    console.error(error?.message ?? `"${command} ${args.join(" ")}" failed.`);
    process.exit(status ?? 1);
};

/**
 * Runs a command out of view, and resolves to `{ passed, output }`. One that `yields` takes only
 * the processor time that the others leave.
 */
export const runAside = async (command, args, { cwd = ROOT, yields = false } = {}) => {
    const child = spawn(...portable(command, args), {
        cwd,
        stdio: ["ignore", "pipe", "pipe"],
        env: { ...process.env, ...OFFLINE }
    });
    if (yields) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    const chunks = [];
    for (const stream of [child.stdout, child.stderr]) {
        stream.on("data", (chunk) => chunks.push(chunk));
    }
    const [status] = await once(child, "close");
    return { passed: status === 0, output: Buffer.concat(chunks).toString() };
};
