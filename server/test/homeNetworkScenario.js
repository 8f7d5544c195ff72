/** Run by homeNetwork.test.js, inside a network of its own that reaches nothing else. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { Agent } from "node:https";

import axios from "axios";

import { readConfig, startServer } from "../lib/server.js";
import { describeLinks } from "../lib/startup/links.js";
import { admit, newPhone } from "./support.js";

const [dataDir] = process.argv.slice(2);
const FIRST = "192.168.77.2";
const SECOND = "192.168.77.99";

const ip = (command) => execFileSync("ip", command.split(" "));
const lease = (address) => {
    ip("address flush dev lan0");
    ip(`address add ${address}/24 dev lan0`);
};
const start = (lan, env) =>
    startServer(readConfig({ DATA_DIR: dataDir, ...env }, { lan }));

execFileSync("hostname", ["Study"]);
ip("link add name lan0 type veth peer name lan1");
for (const name of ["lo", "lan0", "lan1"]) ip(`link set ${name} up`);
lease(FIRST);

// HOST without --lan takes phones over plain http.
let server = await start(false, { HOST: "0.0.0.0" });
const plain = { url: `http://${FIRST}:5000`, setupCode: server.setupCode() };
const sub = await admit(plain, "sub");
await server.stop();

// With --lan, that port gives the network the welcome page and nothing else.
server = await start(true);
assert.deepEqual(server.urls, {
    local: "http://127.0.0.1:5000",
    welcome: `http://${FIRST}:5000/welcome`,
    phones: ["https://study.local:5443", `https://${FIRST}:5443`]
});
assert.match(
    describeLinks(server, dataDir),
    /In Safari, .* https:\/\/study\.local:5443\/#setup=/
);
for (const path of ["/", "/events", "/index.html"]) {
    const page = await fetch(plain.url + path, { headers: { Accept: "text/html" } });
    assert.match(await page.text(), /Welcome to Home Camera/);
}
const refusal = {
    status: 503,
    code: "unreachable",
    message: /https:\/\/study\.local:5443/
};
await assert.rejects(sub.get("/state"), refusal);
await assert.rejects(newPhone(plain, "main").signIn(server.setupCode()), refusal);
assert.equal((await fetch(`${server.urls.local}/state`)).status, 401);

const ca = await (await fetch(`${plain.url}/certificate.crt`)).text();
const accountAt = async (address, servername) => {
    const { data } = await axios.get(`https://${address}:5443/state`, {
        headers: { Authorization: `Bearer ${sub.token}` },
        httpsAgent: new Agent({ ca, servername }),
        proxy: false
    });
    return data.accountId;
};
assert.equal(await accountAt(FIRST), sub.accountId);

// The name works at once after a new lease, and the new address once the server has seen it.
lease(SECOND);
assert.equal(await accountAt(SECOND, "study.local"), sub.accountId);
await server.followAddress();
assert.equal(await accountAt(SECOND), sub.accountId);
await server.stop();

// After a power cut the server may start before the network does.
ip("address flush dev lan0");
server = await start(true);
lease(FIRST);
await server.followAddress();
assert.equal(await accountAt(FIRST), sub.accountId);
assert.equal(server.urls.welcome, `${plain.url}/welcome`);
await server.stop();

// A renamed computer keeps its authority, and says how to get the new name.
execFileSync("hostname", ["attic"]);
server = await start(true);
assert.deepEqual(server.urls.phones, [`https://${FIRST}:5443`]);
assert.match(
    describeLinks(server, dataDir),
    /does not cover this computer's name, attic\.local/
);
assert.equal(await accountAt(FIRST), sub.accountId);
await server.stop();
