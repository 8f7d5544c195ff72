import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { tempFolder } from "./support.js";

const SCENARIO = fileURLToPath(new URL("homeNetworkScenario.js", import.meta.url));
const OWN_NETWORK = ["--map-root-user", "--net", "--uts"];
const TRIAL = "ip link add name lan0 type veth peer name lan1".split(" ");

const skip =
    spawnSync("unshare", [...OWN_NETWORK, ...TRIAL]).status !== 0 &&
    "it needs Linux's network namespaces and the ip command";

test(
    "--lan takes phones only over https, and keeps their trust across leases",
    { skip },
    (t) => {
        const { status, stderr } = spawnSync(
            "unshare",
            [...OWN_NETWORK, process.execPath, SCENARIO, tempFolder(t)],
            { encoding: "utf8", timeout: 120_000 }
        );
        assert.equal(status, 0, stderr);
    }
);
