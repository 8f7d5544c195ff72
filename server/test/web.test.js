import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { admit, serve, tempFolder } from "./support.js";

const PAGE = "<!doctype html><title>App</title>";
const BUNDLE = `index-${"0a".repeat(16)}.js`;
const NAVIGATION = { headers: { Accept: "text/html,application/xhtml+xml,*/*;q=0.8" } };

const serveApp = (t) => {
    const webDir = tempFolder(t);
    writeFileSync(join(webDir, "index.html"), PAGE);
    writeFileSync(join(webDir, BUNDLE), "console.log(1);".repeat(1000));
    return serve(t, { webDir });
};

test("a page and the API share a path, and neither is cached", async (t) => {
    const server = await serveApp(t);
    const main = await admit(server, "main");
    for (const path of ["/", "/events", `/events/${main.id}`, "/settings", "/tasks"]) {
        const page = await fetch(server.url + path, NAVIGATION);
        assert.equal(await page.text(), PAGE);
        assert.equal(page.headers.get("Cache-Control"), "no-store");
    }
    const api = await main.request("GET", "/events", undefined, NAVIGATION);
    assert.deepEqual((await api.json()).events, []);
    assert.equal(api.headers.get("Cache-Control"), "no-store");
    assert.equal((await fetch(`${server.url}/events`)).status, 401);
});

test("hashed bundles are compressed and cached; a missing one is not a page", async (t) => {
    const { url } = await serveApp(t);
    const { headers } = await fetch(`${url}/${BUNDLE}`, {
        headers: { "Accept-Encoding": "gzip" }
    });
    assert.equal(headers.get("Content-Encoding"), "gzip");
    assert.match(headers.get("Cache-Control"), /immutable/);
    const missing = await fetch(`${url}/old-${BUNDLE}`);
    assert.deepEqual(
        [missing.status, missing.headers.get("Cache-Control")],
        [404, "no-store"]
    );
});

test("the security headers allow what the app does, over plain http", async (t) => {
    const { headers } = await fetch((await serveApp(t)).url);
    const policy = headers.get("Content-Security-Policy").split(";");
    for (const rule of [
        "script-src 'self' blob:",
        "media-src 'self' blob: data:",
        "img-src 'self' blob: data:",
        "style-src 'self' 'unsafe-inline'",
        "connect-src * blob: data:",
        "frame-ancestors 'self'"
    ]) {
        assert.ok(policy.includes(rule), rule);
    }
    assert.ok(!policy.includes("upgrade-insecure-requests"));
    assert.equal(headers.get("Strict-Transport-Security"), null);
});

test("a web app from another origin may call the API", async (t) => {
    const { headers } = await fetch(`${(await serve(t)).url}/settings`, {
        method: "OPTIONS",
        headers: {
            Origin: "http://localhost:8081",
            "Access-Control-Request-Method": "PUT",
            "Access-Control-Request-Headers": "authorization"
        }
    });
    assert.equal(headers.get("Access-Control-Allow-Origin"), "*");
    assert.equal(headers.get("Access-Control-Allow-Headers"), "authorization");
});

test("with no web build, a browser is told how to make one", async (t) => {
    const { url } = await serve(t, { webDir: tempFolder(t) });
    assert.match(await (await fetch(url, NAVIGATION)).text(), /npm run build/);
});
