/** How `--link` learns the links of a server that runs in the background. */
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { StartError } from "../errors.js";

const pathIn = (dataDir) => join(dataDir, "running.json");

/** Leaves the links where only this user can read them. The server runs on if it cannot. */
export const saveLinks = (dataDir, text) => {
    try {
        const contents = JSON.stringify({ pid: process.pid, text });
        writeFileSync(pathIn(dataDir), contents, { mode: 0o600 });
    } catch (error) {
        console.error(`--link will not work: ${error.message}`);
    }
};

/** Removes the links as the server stops. */
export const forgetLinks = (dataDir) => rmSync(pathIn(dataDir), { force: true });

/** The links of the server that is running on `dataDir`. */
export const readLinks = (dataDir) => {
    try {
        const { pid, text } = JSON.parse(readFileSync(pathIn(dataDir), "utf8"));
        // A server that was killed leaves its file behind. Signal 0 only asks if it exists.
        process.kill(pid, 0);
        return text;
    } catch (error) {
        throw new StartError(
            error.code === "EACCES"
                ? `${dataDir} belongs to another user. Run this as the user who runs the server.`
                : `No server is running with its data in ${dataDir}.`
        );
    }
};
