// What starts the server: the systemd unit in the owner's guide, and the scripts behind `npm start`.
import assert from "node:assert/strict";
import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { findProgram, portable } from "../../scripts/lib/programs.js";
import { tempFolder, until } from "./support.js";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

const skip = !findProgram("systemd-analyze") && "it needs systemd";

test(
    "the guide's unit is valid, and its command serves and stops cleanly",
    { skip },
    async (t) => {
        const guide = readFileSync(
            join(ROOT, "docs/guide/running-the-server.md"),
            "utf8"
        );
        const [pasted] = guide.match(/<<END\n\[Unit\][^]*?\nEND\n/);
        const unit = execFileSync("sh", ["-c", `cat ${pasted}`], {
            cwd: ROOT,
            encoding: "utf8"
        });
        const folder = tempFolder(t);
        const path = join(folder, "home-camera.service");
        writeFileSync(path, unit);
        const verdict = spawnSync("systemd-analyze", ["verify", path], {
            encoding: "utf8"
        });
        assert.equal(verdict.status, 0, verdict.stderr);
        assert.doesNotMatch(verdict.stderr, /home-camera/);

        const child = spawn("sh", ["-c", `exec ${unit.match(/^ExecStart=(.*)/m)[1]}`], {
            cwd: "/",
            env: { HOST: "127.0.0.1", PORT: "0", HTTPS_PORT: "0", DATA_DIR: folder }
        });
        t.after(() => child.kill("SIGKILL"));
        let output = "";
        child.stdout.on("data", (text) => (output += text));
        await until(() => /In Safari.*https:/.test(output));
        child.kill("SIGTERM");
        assert.deepEqual(await once(child, "close"), [0, null]);
    }
);

test("on Windows, npm and npx are started through Node", () => {
    const execPath = "C:\\Program Files\\nodejs\\node.exe";
    const windows = (env) => ({ platform: "win32", execPath, env });
    assert.deepEqual(
        portable("npx", ["expo"], windows({ npm_execpath: "D:\\npm\\bin\\npm-cli.js" })),
        [execPath, ["D:\\npm\\bin\\npx-cli.js", "expo"]]
    );
    assert.deepEqual(portable("npm", ["install"], windows({})), [
        execPath,
        ["C:\\Program Files\\nodejs\\node_modules\\npm\\bin\\npm-cli.js", "install"]
    ]);
    assert.deepEqual(portable("npm", ["install"], { platform: "linux" }), [
        "npm",
        ["install"]
    ]);
});

test("a program is found on PATH, with no shell", () => {
    assert.match(basename(findProgram("no-such-program", "node")), /^node/);
    assert.equal(findProgram("no-such-program"), undefined);
});
