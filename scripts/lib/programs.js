/** Finding and starting programs with no shell, in ways that Windows accepts too. */
import { accessSync, constants, statSync } from "node:fs";
import { delimiter, join, win32 } from "node:path";

const isProgram = (path) => {
    try {
        accessSync(path, constants.X_OK);
        return statSync(path).isFile();
    } catch {
        return false;
    }
};

/** The full path of the first of these programs that is on PATH. */
export const findProgram = (...names) => {
    const folders = (process.env.PATH ?? "").split(delimiter).filter(Boolean);
    const ending = process.platform === "win32" ? ".exe" : "";
    return names
        .flatMap((name) => folders.map((folder) => join(folder, name + ending)))
        .find(isProgram);
};

/**
 * `[program, args]` for `spawn`. On Windows npm and npx are batch files, which Node refuses to
 * start, so Node is given the scripts behind them.
 */
export const portable = (command, args, { platform, execPath, env } = process) => {
    if (platform !== "win32" || !["npm", "npx"].includes(command)) return [command, args];
    const folder = env.npm_execpath?.endsWith("npm-cli.js")
        ? win32.dirname(env.npm_execpath)
        : win32.join(win32.dirname(execPath), "node_modules/npm/bin");
    return [execPath, [win32.join(folder, `${command}-cli.js`), ...args]];
};
