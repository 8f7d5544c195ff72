import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const ENTRY = fileURLToPath(new URL("../../server/index.js", import.meta.url));

/** Starts the real server on a free loopback port. `link` is the address that it prints. */
export const spawnServer = async (env) => {
    const child = spawn(process.execPath, [ENTRY], {
        env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...env },
        stdio: ["ignore", "pipe", "inherit"]
    });
    const exited = once(child, "exit");
    const link = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on("line", (line) => {
            const match = line.match(/https?:\/\/\S+/);
            if (match) resolve(match[0]);
        });
        exited.then(() => reject(new Error("The server did not start.")));
    });
    const stop = () => child.kill() && exited;
    return { link, origin: new URL(link).origin, stop };
};
