import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { tempFolder } from "./support.js";

const SCENARIO = fileURLToPath(new URL("fullDiskScenario.js", import.meta.url));
const MOUNT_AND_RUN = 'mount -t tmpfs -o size=80m tmpfs "$0" && exec "$@" "$0"';
const OWN_MOUNTS = ["--map-root-user", "--mount"];

const skip =
    spawnSync("unshare", [...OWN_MOUNTS, "true"]).status !== 0 &&
    "it needs Linux's mount namespaces";

test("the server keeps working on a real disk that fills up", { skip }, (t) => {
    const { status, stderr } = spawnSync(
        "unshare",
        [
            ...OWN_MOUNTS,
            "sh",
            "-c",
            MOUNT_AND_RUN,
            tempFolder(t),
            process.execPath,
            SCENARIO
        ],
        { encoding: "utf8", timeout: 120_000 }
    );
    assert.equal(status, 0, stderr);
});
