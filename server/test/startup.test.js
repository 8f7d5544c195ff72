import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { statSync, writeFileSync } from "node:fs";
import { Agent } from "node:https";
import { homedir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import axios from "axios";

import { lanAddresses, localName } from "../lib/startup/addresses.js";
import { keptCertificate } from "../lib/startup/certificate.js";
import { readConfig, readEnvFile } from "../lib/startup/config.js";
import { admit, serve, tempFolder } from "./support.js";

const inPackage = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

// Run as an installed package, whose .env is in the home folder, so a developer's is not read.
const COMMAND = [
    "--preserve-symlinks",
    "--preserve-symlinks-main",
    inPackage("../node_modules/home-camera-server/index.js")
];

/** Runs the server's own command on loopback, with an empty home folder. */
const launch = (t, args, env) => {
    const HOME = tempFolder(t);
    const child = spawn(process.execPath, [...COMMAND, ...args], {
        env: { HOME, USERPROFILE: HOME, HOST: "127.0.0.1", PORT: "0", ...env }
    });
    t.after(() => child.kill("SIGKILL"));
    const output = { stdout: "", stderr: "" };
    for (const name of Object.keys(output)) {
        child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
    }
    const ended = once(child, "close").then(([status]) => ({ status, ...output }));
    const printed = async (pattern) => {
        while (!pattern.test(output.stdout)) {
            const early = await Promise.race([once(child.stdout, "data"), ended]);
            assert.equal(early.status, undefined, output.stderr);
        }
        return output.stdout.match(pattern);
    };
    return { child, ended, printed };
};

const statusOverHttps = async (url, ca) =>
    (
        await axios.get(url, {
            httpsAgent: new Agent({ ca }),
            proxy: false,
            validateStatus: null
        })
    ).status;

test("the command prints the link first, prints it anew on unpairing, and stops cleanly", async (t) => {
    const { child, ended, printed } = launch(t, []);
    const [, url, setupCode] = await printed(
        /^Open (http:\/\/127\.0\.0\.1:\d+)\/#setup=(\S+)\nSetup code: \2\n/
    );
    const sub = await admit({ url, setupCode }, "sub");
    await sub.delete(`/devices/${sub.id}`);
    const [, renewed] = await printed(/unpaired[^]*Setup code: (\S+)\n/);
    assert.ok((await sub.signIn(renewed)).token);

    child.kill("SIGINT");
    const { status, stderr } = await ended;
    assert.deepEqual([status, stderr], [0, ""]);
});

test("after a change of Node, the command says what to run", async (t) => {
    const preload = join(tempFolder(t), "otherNode.cjs");
    writeFileSync(
        preload,
        'process.dlopen = () => { throw Object.assign(new Error(), { code: "ERR_DLOPEN_FAILED" }); };'
    );
    const env = { NODE_OPTIONS: `--require ${JSON.stringify(preload)}` };
    const { status, stderr } = await launch(t, [], env).ended;
    assert.equal(status, 1);
    assert.match(
        stderr,
        /^The server was installed for another version of Node.*npm run build/
    );
});

test("--lan prints a welcome link with no code, the fingerprint, and an https link", async (t) => {
    const { printed } = launch(t, ["--lan"]);
    const [, welcome, fingerprint, safari, app] = await printed(
        /open (http:\S+)\n[▄▀█ \n]{300,}.*\n([\dA-F \n]+)\nIn Safari.* (https:\S+)\/#setup=\S+\n[▄▀█ \n]{300,}.*the address (\S+)\n/
    );
    assert.match(welcome, /^http:\/\/127\.0\.0\.1:\d+\/welcome$/);
    assert.equal(app, safari);
    const authority = await (await fetch(new URL("/certificate.crt", welcome))).text();
    assert.doesNotMatch(authority, /PRIVATE/);
    assert.equal(
        fingerprint.trim().replace(/\s+/g, ":"),
        new X509Certificate(authority).fingerprint256
    );
    assert.equal(await statusOverHttps(`${safari}/state`, authority), 401);
});

test("--link prints the present code of a running server, and nothing stale", async (t) => {
    const env = { DATA_DIR: tempFolder(t) };
    const askForLink = () => launch(t, ["--link"], env).ended;
    const assertNoServer = async () => {
        const { status, stdout, stderr } = await askForLink();
        assert.deepEqual([status, stdout], [1, ""]);
        assert.match(stderr, /^No server is running/);
    };
    await assertNoServer();

    const { child, ended, printed } = launch(t, ["--lan"], env);
    const [, url, setupCode] = await printed(/^Open (\S+)\/#setup=(\S+)\n/);
    const sub = await admit({ url, setupCode }, "sub");
    await sub.delete(`/devices/${sub.id}`);
    const [, renewed] = await printed(/unpaired[^]*Setup code: (\S+)\n/);
    assert.match(
        (await askForLink()).stdout,
        new RegExp(`https:\\S+#setup=${renewed}\n`)
    );
    assert.equal(statSync(join(env.DATA_DIR, "running.json")).mode & 0o077, 0);

    child.kill("SIGKILL");
    await ended;
    await assertNoServer();
});

test("the home network's address is offered before a container's", () => {
    const card = (address, internal = false) => [{ address, internal, family: "IPv4" }];
    const cards = {
        lo: card("127.0.0.1", true),
        a: card("172.17.0.1"),
        b: card("192.168.0.5")
    };
    assert.deepEqual(lanAddresses("0.0.0.0", cards), ["192.168.0.5", "172.17.0.1"]);
    assert.deepEqual(lanAddresses("0.0.0.0", { lo: cards.lo }), ["127.0.0.1"]);
    assert.deepEqual(
        [readConfig({}).host, readConfig({}, { lan: true }).host],
        ["127.0.0.1", "0.0.0.0"]
    );
});

test("the .local name comes from the computer's own, if that can be one", () => {
    assert.deepEqual(
        [
            "raspberrypi",
            "Annas-MacBook\n",
            "DESKTOP-7Q.fritz.box",
            "localhost",
            "my_pc",
            ""
        ].map((name) => localName(name)),
        ["raspberrypi.local", "annas-macbook.local", "desktop-7q.local", null, null, null]
    );
});

test("TLS_CERT and TLS_KEY turn on https, if they match", async (t) => {
    const folder = tempFolder(t);
    const { cert, key, authority } = await keptCertificate(folder, {
        addresses: ["127.0.0.1"]
    });
    const env = { TLS_CERT: join(folder, "cert.pem"), TLS_KEY: join(folder, "key.pem") };
    await assert.rejects(serve(t, { env }), /TLS_CERT.*no such file/);
    writeFileSync(env.TLS_KEY, key);
    writeFileSync(env.TLS_CERT, authority);
    await assert.rejects(serve(t, { env }), /matching pair/);
    writeFileSync(env.TLS_CERT, cert);
    const { url } = await serve(t, { env });
    assert.match(url, /^https:/);
    assert.equal(await statusOverHttps(`${url}/state`, authority), 401);
});

test("a busy port, an unknown flag or a bad setting gets one line", async (t) => {
    const { port } = new URL((await serve(t)).url);
    for (const [args, env, message] of [
        [[], { PORT: port }, `Port ${port} is in use. .* PORT`],
        [["--lan"], { HTTPS_PORT: port }, `Port ${port} is in use. .* HTTPS_PORT`],
        [["--lna"], {}, 'Unknown flag "--lna"'],
        [["--stand-in"], {}, "Unknown flag"],
        [[], { PORT: "80a" }, "PORT must be a number"],
        [[], { DATA_DIR: inPackage("index.js") }, "DATA_DIR .* cannot be used"]
    ]) {
        const { status, stdout, stderr } = await launch(t, args, env).ended;
        assert.deepEqual([status, stdout], [1, ""]);
        assert.match(stderr, new RegExp(`^${message}.*\n$`));
    }
});

test("each bad setting is named", () => {
    for (const [env, message] of [
        [{ PORT: "70000" }, /PORT must be/],
        [{ HOST: "http://localhost:5000" }, /HOST must be/],
        [{ QUOTA_MB: "5 GB" }, /QUOTA_MB must be/],
        [{ TLS_KEY: "key.pem" }, /TLS_KEY needs TLS_CERT/],
        [{ WEATHER_URL: "localhost/now" }, /WEATHER_URL must be/],
        [{ WEATHER_TEMP_PATH: "temp" }, /needs WEATHER_URL/]
    ]) {
        assert.throws(() => readConfig(env), message);
    }
});

test(".env is read as people save it, and the sample changes nothing", (t) => {
    const sample = readEnvFile(inPackage(".env.sample"));
    assert.deepEqual(readConfig({}, { saved: sample }), readConfig({}));

    const folder = tempFolder(t);
    const path = join(folder, ".env");
    writeFileSync(
        path,
        '\uFEFFPORT = " 6000 "\r\nQUOTA_MB=2\r\nDATA_DIR=kept # here\r\nTLS_CERT=~/c\r\nexport TLS_KEY=/k'
    );
    const config = readConfig({ QUOTA_MB: "3" }, { saved: readEnvFile(path) });
    assert.deepEqual(
        [config.port, config.quotaBytes, config.dataDir, config.tlsFiles],
        [6000, 3_000_000, join(folder, "kept"), { cert: join(homedir(), "c"), key: "/k" }]
    );
    writeFileSync(path, "PROT=6000");
    assert.throws(() => readEnvFile(path), /sets PROT/);
});
