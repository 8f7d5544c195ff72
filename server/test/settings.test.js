import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import Database from "better-sqlite3";

import { HOUR_MS, MINUTE_MS } from "../lib/limits.js";
import { newPhone, serve, servePair, tempFolder } from "./support.js";

const choose = async (phone, syncToMain, sendingChosenAgoMs) =>
    (await phone.put("/settings", { syncToMain, sendingChosenAgoMs })).settings
        .syncToMain;

const holds = ({ dataDir }, text) =>
    readdirSync(dataDir)
        .filter((name) => name.startsWith("home.db"))
        .some((name) => readFileSync(join(dataDir, name)).includes(text));

test("an older on never beats the other phone's newer off, and a newer one does", async (t) => {
    const { server, main, sub } = await servePair(t);
    await choose(sub, false);
    server.advanceClock(MINUTE_MS);
    const { settings } = await main.put("/settings", {
        syncToMain: true,
        sendingChosenAgoMs: 2 * MINUTE_MS,
        radiusM: 300
    });
    assert.deepEqual(settings, { syncToMain: false, radiusM: 300 });
    assert.equal(await choose(main, true, 1000), true);
    assert.equal(await choose(sub, false, HOUR_MS), false);
});

test("a phone's own changes count in the order that it sent them", async (t) => {
    const { sub } = await servePair(t);
    await choose(sub, false);
    assert.equal(await choose(sub, true, 1000), true);
});

test("sending can be turned on after the computer's clock is set back", async (t) => {
    const { server, main, sub } = await servePair(t);
    await choose(sub, false);
    server.advanceClock(MINUTE_MS);
    server.jumpClock(-HOUR_MS);
    assert.equal(await choose(main, true, 2 * MINUTE_MS), false);
    assert.equal(await choose(main, true, 1000), true);
});

for (const feedUrl of [
    "https://me:hunter2@news.example/rss",
    "https://news.example/rss?key=hunter2"
]) {
    test(`${feedUrl} is not stored, and the address before it goes`, async (t) => {
        const { server, sub } = await servePair(t);
        await sub.put("/settings", { feedUrl: "https://news.example/open" });
        assert.ok(holds(server, "news.example/open"));
        await sub.put("/settings", { feedUrl });
        assert.deepEqual((await sub.get("/settings")).settings, {});
        assert.ok(!holds(server, "hunter2"));
    });
}

test("a password that release 1.0.0 stored is removed", async (t) => {
    const DATA_DIR = tempFolder(t);
    const db = new Database(join(DATA_DIR, "home.db"));
    db.exec(readFileSync(new URL("fixtures/format1.sql", import.meta.url), "utf8"));
    db.prepare("UPDATE accounts SET settings = ?").run(
        JSON.stringify({ radiusM: 300, feedUrl: "https://me:hunter2@news.example/rss" })
    );
    db.close();

    const server = await serve(t, { env: { DATA_DIR } });
    const main = await newPhone(server, "main", {
        deviceId: "00000000-0000-4000-8000-000000000001",
        secret: "m".repeat(32)
    }).signIn();
    assert.deepEqual((await main.get("/settings")).settings, { radiusM: 300 });
    await server.stop();
    assert.ok(!holds(server, "hunter2"));
});

test("an ordinary query or handle in a feed's address is kept", async (t) => {
    const { sub } = await servePair(t);
    for (const feedUrl of [
        "https://news.example/?feed=rss2",
        "https://social.example/@news.rss"
    ])
        assert.deepEqual((await sub.put("/settings", { feedUrl })).settings, { feedUrl });
});
