import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { test } from "node:test";

import Database from "better-sqlite3";

import { DAY_MS, UPLOADS } from "../lib/limits.js";
import { openDiskStorage } from "../lib/models/diskStorage.js";
import { readConfig, startServer } from "../lib/server.js";
import { spawnServer } from "../testing/index.cjs";
import {
    jpeg,
    mediaFiles,
    newPhone,
    pair,
    refused,
    serve,
    servePair,
    tempFolder,
    until
} from "./support.js";

const spawnPair = async (t) => {
    const server = await spawnServer();
    t.after(server.stop);
    return { server, ...(await pair(server)) };
};

/** Sends half of a photo. `finish` sends the rest; `outcome` is a status or an error code. */
const beginUpload = async (server, sub, path) => {
    const photo = jpeg(400_000);
    const upload = request(server.url + path, {
        method: "PUT",
        headers: {
            Authorization: `Bearer ${sub.token}`,
            "Content-Type": "multipart/form-data; boundary=edge-of-part"
        }
    });
    const outcome = new Promise((resolve) => {
        upload.on("response", (response) => resolve(response.resume().statusCode));
        upload.on("error", ({ code }) => resolve(code));
    });
    upload.write(
        '--edge-of-part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    );
    await new Promise((resolve) => upload.write(photo.subarray(0, 200_000), resolve));
    await sub.get("/settings");
    const rest = [photo.subarray(200_000), Buffer.from("\r\n--edge-of-part--\r\n")];
    return {
        outcome,
        finish: () => upload.end(Buffer.concat(rest)),
        drop: () => upload.destroy()
    };
};

test("a kill mid-upload loses nothing acknowledged and leaves no part of a file", async (t) => {
    const { server, main, sub } = await spawnPair(t);
    const { id } = await sub.detect();
    const half = await beginUpload(server, sub, `/events/${id}/photos/1`);

    // More uploads are at every stage of being stored when the kill comes.
    const acknowledged = new Map();
    const keepUploading = async () => {
        for (;;) {
            const path = `/events/${(await sub.detect()).id}/photos/0`;
            const photo = jpeg(300_000);
            await sub.put(path, photo);
            if (acknowledged.set(path, photo).size === 12) await server.kill();
        }
    };
    await Promise.allSettled([1, 2, 3, 4].map(keepUploading));
    assert.ok(acknowledged.size >= 12);
    assert.match(await half.outcome, /ECONNRESET|EPIPE/);
    writeFileSync(join(server.dataDir, "media", randomUUID()), "cut short");
    await server.restart();

    for (const [path, photo] of acknowledged)
        assert.deepEqual(await main.get(path), photo);
    const photos = (await main.get("/events?limit=100")).events.flatMap(
        (event) => event.photos
    );
    for (const { url } of photos) assert.equal((await main.get(url)).length, 300_000);
    assert.deepEqual(mediaFiles(server).sort(), photos.map((photo) => photo.id).sort());
    assert.equal(
        (await sub.put(`/events/${id}/photos/1`, jpeg())).event.photos.length,
        1
    );
});

test("an upload that is dropped, or whose event is deleted meanwhile, stores nothing", async (t) => {
    const { server, main, sub } = await servePair(t);
    const { id } = await sub.detect();
    (await beginUpload(server, sub, `/events/${id}/photos/0`)).drop();
    const late = await beginUpload(server, sub, `/events/${id}/photos/1`);
    assert.deepEqual((await main.get(`/events/${id}`)).event.photos, []);
    await main.delete(`/events/${id}`);
    late.finish();
    assert.equal(await late.outcome, 410);
    await until(() => mediaFiles(server).length === 0);
});

test("stalled uploads wait on the disk, and past the limit one is refused at once", async (t) => {
    const { server, sub } = await servePair(t);
    const path = `/events/${(await sub.detect()).id}/photos/0`;
    const stalled = [];
    while (stalled.length < UPLOADS.perPhone)
        stalled.push(await beginUpload(server, sub, path));
    await refused(sub.put(path, jpeg()), 429, "tooManyUploads");
    const sizes = () =>
        mediaFiles(server).map(
            (name) => statSync(join(server.dataDir, "media", name)).size
        );
    await until(
        () => sizes().filter((size) => size > 190_000).length === UPLOADS.perPhone
    );

    stalled.forEach(({ drop }) => drop());
    await until(() => mediaFiles(server).length === 0);
    assert.equal((await sub.put(path, jpeg())).event.photos.length, 1);
});

test("requests are answered while many events expire", async (t) => {
    const { server, sub } = await servePair(t);
    const db = new Database(join(server.dataDir, "home.db"));
    t.after(() => db.close());
    const insert = db.prepare(
        `INSERT INTO events (accountId, id, subDeviceId, detectedAt, expiresAt, "trigger", clipStatus)
         VALUES (?, ?, '', 0, 1, 'motion', 'pending')`
    );
    db.transaction(() => {
        for (let n = 0; n < 10_000; n++) insert.run(sub.accountId, randomUUID());
    })();
    const left = () => db.prepare("SELECT count(*) FROM events").pluck().get();

    const purging = server.purge();
    await sub.heartbeat();
    assert.ok(left() > 0);
    await purging;
    assert.equal(left(), 0);
});

test("what expired during downtime goes at start, and other files are left alone", async (t) => {
    const { server, main, sub } = await spawnPair(t);
    await sub.put(`/events/${(await sub.detect()).id}/photos/0`, jpeg());
    await server.kill();
    writeFileSync(join(server.dataDir, "media", "holiday.jpg"), jpeg());
    await server.advanceClock(7 * DAY_MS + 60_000);
    await server.restart();

    assert.deepEqual(mediaFiles(server), ["holiday.jpg"]);
    assert.deepEqual((await main.get("/events")).events, []);
    const db = new Database(join(server.dataDir, "home.db"), { readonly: true });
    assert.deepEqual(
        db.prepare("SELECT id FROM events UNION SELECT id FROM media").all(),
        []
    );
    db.close();
});

test("a full disk is reported like a full quota", async (t) => {
    const start = (config, parts) => {
        const storage = openDiskStorage(config.dataDir);
        const { write } = storage.files;
        storage.files.write = async (id) => {
            await write(id, jpeg(10));
            throw Object.assign(new Error("No space left"), {
                code: "ENOSPC",
                syscall: "write"
            });
        };
        return startServer(config, { ...parts, storage });
    };
    const { server, sub } = await servePair(t, { start });
    const { id } = await sub.detect();
    await refused(sub.put(`/events/${id}/photos/0`, jpeg()), 507, "quotaFull", /disk/);
    assert.deepEqual(mediaFiles(server), []);
});

test("other users of the computer cannot read the data", async (t) => {
    const { dataDir } = (await servePair(t)).server;
    const modes = readdirSync(dataDir).map((name) => statSync(join(dataDir, name)).mode);
    assert.deepEqual(
        modes.map((mode) => mode & 0o077),
        [0, 0, 0, 0, 0]
    );
});

// The fixture is never remade: every later release must pass this as it stands.
test("data in format 1 opens", async (t) => {
    const DATA_DIR = tempFolder(t);
    const db = new Database(join(DATA_DIR, "home.db"));
    db.exec(readFileSync(new URL("fixtures/format1.sql", import.meta.url), "utf8"));
    const photoId = db.prepare("SELECT id FROM media").pluck().get();
    db.close();
    const photo = jpeg(2000);
    mkdirSync(join(DATA_DIR, "media"));
    writeFileSync(join(DATA_DIR, "media", photoId), photo);

    const server = await serve(t, {
        env: { DATA_DIR },
        at: Date.parse("2030-03-01T12:01:00Z")
    });
    const main = await newPhone(server, "main", {
        deviceId: "00000000-0000-4000-8000-000000000001",
        secret: "m".repeat(32)
    }).signIn();

    const { state, settings, changes } = await main.get("/state?cursor=0");
    assert.deepEqual([state.state, state.changedBy], ["armed", "geofence"]);
    assert.deepEqual(settings, { syncToMain: true });
    assert.deepEqual([changes.modes.length, changes.deletedEventIds.length], [1, 1]);
    const [event] = (await main.get("/events")).events;
    assert.deepEqual(
        [
            event.detectedAt,
            event.trigger,
            event.clip.durationSec,
            event.videoRequest.status
        ],
        ["2030-03-01T12:00:00.000Z", "both", 10, "pending"]
    );
    assert.deepEqual(await main.get(event.photos[0].url), photo);
    assert.deepEqual(
        [event.label, event.checked, event.cover, event.laterPhotos],
        [null, false, null, []]
    );
});

test("data from a newer release is refused, not changed", async (t) => {
    const DATA_DIR = tempFolder(t);
    const path = join(DATA_DIR, "home.db");
    new Database(path).exec("PRAGMA user_version = 999").close();
    const before = readFileSync(path);
    await assert.rejects(
        startServer(readConfig({ PORT: "0", DATA_DIR })),
        /newer release/
    );
    assert.deepEqual(readFileSync(path), before);
});
