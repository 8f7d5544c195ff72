import assert from "node:assert/strict";
import { X509Certificate, createPrivateKey } from "node:crypto";
import { once } from "node:events";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { connect, createServer } from "node:tls";

import { DAY_MS } from "../lib/limits.js";
import { makeServerCertificate } from "../lib/startup/authority.js";
import { certificatePath, covers, keptCertificate } from "../lib/startup/certificate.js";
import { tempFolder } from "./support.js";

// As release 1.0.0 wrote it, for 192.168.1.20. Its key guards nothing.
const FORMAT_1 = readFileSync(
    new URL("fixtures/certificateFormat1.json", import.meta.url)
);

const at = (...addresses) => ({ name: "study.local", addresses });

/** Why a client that trusts only `authority` refuses this chain, or null. It runs on loopback. */
const objectionTo = async ({ cert, key }, authority) => {
    const server = createServer({ cert, key }, (socket) =>
        socket.on("error", () => {}).end()
    );
    await once(server.listen(0, "127.0.0.1"), "listening");
    const { port } = server.address();
    const client = connect({
        host: "127.0.0.1",
        port,
        ca: authority,
        checkServerIdentity: () => undefined
    });
    const objection = await once(client, "secureConnect").then(
        () => null,
        ({ message }) => message
    );
    client.destroy();
    server.close();
    return objection;
};

test("the certificate suits iOS, and the authority's own key is not kept", async (t) => {
    const folder = tempFolder(t);
    const made = await keptCertificate(folder, at("192.168.1.20"));
    const cert = new X509Certificate(made.cert);
    assert.ok(
        ["study.local", "192.168.1.20", "localhost"].every((name) =>
            covers(made.cert, name)
        )
    );
    assert.deepEqual(cert.keyUsage, ["1.3.6.1.5.5.7.3.1"]);
    assert.ok(Date.parse(cert.validTo) - Date.parse(cert.validFrom) <= 825 * DAY_MS);
    assert.equal(await objectionTo(made, made.authority), null);

    const path = certificatePath(folder);
    assert.equal(statSync(path).mode & 0o077, 0);
    const keys = readFileSync(path, "utf8").match(/-+BEGIN PRIVATE[^"]+/g);
    const isAuthoritys = (key) =>
        new X509Certificate(made.authority).checkPrivateKey(
            createPrivateKey(key.replaceAll("\\n", "\n"))
        );
    assert.deepEqual(keys.map(isAuthoritys), [false, false]);
});

test("a new address, a new name, old age and a wrong clock all keep the phones' trust", async (t) => {
    const folder = tempFolder(t);
    const first = await keptCertificate(folder, at("192.168.1.20"));
    assert.equal((await keptCertificate(folder, at("192.168.1.20"))).cert, first.cert);

    const moved = await keptCertificate(folder, {
        name: "attic.local",
        addresses: ["10.0.0.7", "203.0.113.9"]
    });
    assert.ok(covers(moved.cert, "10.0.0.7") && covers(moved.cert, "study.local"));
    assert.equal(await objectionTo(moved, first.authority), null);

    const later = await keptCertificate(
        folder,
        at("10.0.0.7"),
        Date.now() + 800 * DAY_MS
    );
    assert.notEqual(later.cert, moved.cert);
    const clockMended = await keptCertificate(folder, at("10.0.0.7"));
    assert.equal(await objectionTo(clockMended, first.authority), null);
});

test("the kept key can vouch for no other name, and for no public address", async (t) => {
    const { signer, authority } = await keptCertificate(
        tempFolder(t),
        at("192.168.1.20")
    );
    for (const name of ["bank.example", "printer.local", "203.0.113.9", "2001:db8::1"]) {
        const forged = await makeServerCertificate(
            signer,
            ["study.local", name],
            Date.now()
        );
        assert.match(
            await objectionTo(forged, authority),
            /permitted subtree violation/,
            name
        );
    }
});

test("the certificate of release 1.0.0 serves on until its address or its time is gone", async (t) => {
    const old = JSON.parse(FORMAT_1);
    const madeAt = Date.parse(new X509Certificate(old.cert).validFrom);
    const open = (place, days) => {
        const folder = tempFolder(t);
        writeFileSync(certificatePath(folder), FORMAT_1);
        return keptCertificate(folder, place, madeAt + days * DAY_MS);
    };
    for (const place of [at("192.168.1.20"), at("127.0.0.1")]) {
        const { cert, authority } = await open(place, 100);
        assert.deepEqual([cert, authority], [old.cert, old.authority]);
    }
    assert.ok(covers((await open(at("192.168.1.21"), 100)).cert, "study.local"));
    assert.ok(covers((await open(at("192.168.1.20"), 800)).cert, "study.local"));
});

test("a damaged file is named, and not replaced", async (t) => {
    const folder = tempFolder(t);
    writeFileSync(certificatePath(folder), "{");
    await assert.rejects(
        keptCertificate(folder, at("192.168.1.20")),
        /certificate\.json cannot be read/
    );
    assert.equal(readFileSync(certificatePath(folder), "utf8"), "{");
});
