// CommonJS, because Jest cannot load a module that finds a file by import.meta.
const { fork } = require("node:child_process");
const { once } = require("node:events");
const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

/** Runs the server or the stand-in as a child on loopback. docs/reference/server.md has the API. */
exports.spawnServer = async ({ standIn = false, lan = false, env } = {}) => {
    const dataDir = env?.DATA_DIR ?? mkdtempSync(join(tmpdir(), "home-camera-"));
    const settings = { HOST: "127.0.0.1", PORT: "0", DATA_DIR: dataDir, ...env };
    const waiting = new Map();
    let child;
    let offsetMs = 0;
    let lastId = 0;

    const isRunning = () => child.exitCode === null && child.signalCode === null;

    const start = () =>
        new Promise((resolve, reject) => {
            const options = JSON.stringify({ standIn, lan, env: settings, offsetMs });
            child = fork(join(__dirname, "child.js"), [options], { execArgv: [] });
            child.once("exit", (code) =>
                reject(new Error(`The server ended (${code}).`))
            );
            child.on("message", ({ id, error, url, setupCode }) => {
                if (id) return waiting.get(id)(error);
                Object.assign(server, {
                    url,
                    setupCode,
                    link: `${url}/#setup=${setupCode}`
                });
                settings.PORT = url.split(":").at(-1);
                resolve(server);
            });
        });

    const ask = (action, value) =>
        new Promise((resolve, reject) => {
            waiting.set(++lastId, (error) =>
                error ? reject(new Error(error)) : resolve()
            );
            child.send({ id: lastId, action, value });
        });

    const kill = async () => {
        if (!isRunning()) return;
        child.kill("SIGKILL");
        await once(child, "exit");
    };

    const server = {
        dataDir,
        kill,
        advanceClock: async (ms) => {
            offsetMs += ms;
            if (isRunning()) await ask("setOffset", offsetMs);
        },
        setSwitches: (switches) => ask("setSwitches", switches),
        restart: () => kill().then(start),
        stop: async () => {
            await kill();
            if (!env?.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
        }
    };
    return start();
};
