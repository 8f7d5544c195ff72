import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { gzipSync } from "node:zlib";

import { feedModel } from "../lib/models/feedModel.js";
import { readConfig } from "../lib/server.js";
import { newPhone, refused, servePair } from "./support.js";

const LATIN_FEED = Buffer.from("<rss><title>Ver\xe3o</title></rss>", "latin1");
const LATIN_TYPE = "text/xml; charset=ISO-8859-1";
const ALLOWED = { env: { FEED_ALLOWED_IPS: "127.0.0.1" } };

const redirectTo = (location) => (response) =>
    response.writeHead(302, { location }).end();

const PAGES = {
    "/feed": (response) =>
        response.writeHead(200, { "Content-Type": LATIN_TYPE }).end(LATIN_FEED),
    "/moved": redirectTo("/feed"),
    "/loop": redirectTo("/loop"),
    "/missing": (response) => response.writeHead(404).end(),
    "/broken": (response) => response.writeHead(503).end(),
    "/cut": (response) => response.destroy(),
    "/huge": (response) => response.end(Buffer.alloc(5_000_001)),
    "/packed": (response) =>
        response
            .writeHead(200, { "Content-Encoding": "gzip" })
            .end(gzipSync(Buffer.alloc(5_000_001))),
    "/endless": (response) => response.write("<rss>")
};

const openSite = async (t, pages = PAGES, host = "127.0.0.1") => {
    const requests = [];
    const site = createServer((request, response) => {
        requests.push(request);
        pages[request.url](response);
    });
    await once(site.listen(0, host), "listening");
    t.after(() => site.close().closeAllConnections());
    const { port } = site.address();
    return { origin: `http://${host}:${port}`, port, requests };
};

test("a feed's own bytes are relayed, asked for as a browser would", async (t) => {
    const { origin, requests } = await openSite(t);
    const { sub } = await servePair(t, ALLOWED);
    const { base64, contentType } = await sub.post("/feed", { url: `${origin}/moved` });
    assert.deepEqual(Buffer.from(base64, "base64"), LATIN_FEED);
    assert.equal(contentType, LATIN_TYPE);
    assert.equal(requests.length, 2);
    for (const { headers } of requests) {
        assert.match(headers["user-agent"], /^Mozilla\/5\.0 /);
        assert.equal(headers.authorization, undefined);
    }
});

test("only a signed-in phone is served, and only from a web address", async (t) => {
    const { origin, requests } = await openSite(t);
    const { server, sub } = await servePair(t, ALLOWED);
    const stranger = newPhone(server, "sub");
    await refused(stranger.post("/feed", { url: `${origin}/feed` }), 401, "unauthorized");
    for (const url of [undefined, "feed", "data:text/xml,<rss/>"]) {
        await refused(sub.post("/feed", { url }), 400, "invalid");
    }
    assert.equal(requests.length, 0);
});

test("each failure of the site is named", async (t) => {
    const { origin } = await openSite(t);
    const { sub } = await servePair(t, ALLOWED);
    for (const [path, message] of Object.entries({
        "/missing": /no feed at that address \(404\)/,
        "/broken": /error 503/,
        "/cut": /did not answer/,
        "/loop": /redirects too many times/,
        "/huge": /over 5 MB/,
        "/packed": /over 5 MB/
    })) {
        const asking = sub.post("/feed", { url: origin + path });
        await refused(asking, 502, "feedFailed", message);
    }
});

test("a feed that never ends is given up", async (t) => {
    const { origin } = await openSite(t);
    const feeds = feedModel(["127.0.0.1"], { timeoutMs: 200, maxBytes: 1000 });
    await assert.rejects(feeds.download(`${origin}/endless`), /took over 0.2 s/);
});

test("an address that is not public is refused, however it is written", async (t) => {
    const { port, requests } = await openSite(t);
    const { sub } = await servePair(t);
    for (const site of [
        "http://127.0.0.1",
        "https://127.0.0.1",
        "http://localhost",
        "http://2130706433",
        "http://[::ffff:127.0.0.1]"
    ]) {
        const asking = sub.post("/feed", { url: `${site}:${port}/feed` });
        await refused(asking, 403, "feedNotAllowed", /FEED_ALLOWED_IPS/);
    }
    assert.equal(requests.length, 0);
});

test("a redirect cannot lead to an address that is not listed", async (t) => {
    const hidden = await openSite(t);
    // The list has only the IPv4 form of this address.
    const { origin, requests } = await openSite(t, {
        "/out": redirectTo(`http://[::ffff:127.0.0.1]:${hidden.port}/feed`)
    });
    const { sub } = await servePair(t, ALLOWED);
    await refused(sub.post("/feed", { url: `${origin}/out` }), 403, "feedNotAllowed");
    assert.deepEqual([requests.length, hidden.requests.length], [1, 0]);
});

test("FEED_ALLOWED_IPS takes addresses and ranges, and nothing else", () => {
    const read = (FEED_ALLOWED_IPS) => readConfig({ FEED_ALLOWED_IPS }).feedAllowedIps;
    assert.deepEqual(read(""), []);
    assert.deepEqual(read("192.168.1.5, 10.0.0.0/24,::1"), [
        "192.168.1.5",
        "10.0.0.0/24",
        "::1"
    ]);
    assert.throws(() => read("nas.local"), /FEED_ALLOWED_IPS must be IP addresses/);
});
