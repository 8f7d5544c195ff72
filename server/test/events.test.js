import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { DAY_MS, MAX_BYTES } from "../lib/limits.js";
import { startServer } from "../lib/server.js";
import { startStandIn } from "../standIn/index.js";
import {
    iso,
    jpeg,
    mediaFiles,
    mp4,
    refused,
    servePair,
    storedEvent
} from "./support.js";

const keptClip = () => ({
    clipStatus: "kept",
    clip: { id: randomUUID(), durationSec: 10.2, preRollSec: 5, localUri: "private.mp4" }
});

for (const [name, start] of Object.entries({
    server: startServer,
    "stand-in": startStandIn
})) {
    describe(`the ${name}`, () => {
        test("passes on photos at once, and the clip on request", async (t) => {
            const { main, sub } = await servePair(t, { start });
            const { id, syncState } = await sub.detect(keptClip());
            const [photo, clip] = [jpeg(), mp4()];
            assert.equal(syncState, "local");
            const { cloudAssetId } = await sub.put(`/events/${id}/photos/1`, photo);

            const [seen] = (await main.poll()).changes.events;
            assert.deepEqual(
                [seen.isNew, seen.syncState, seen.clip.url],
                [true, "photosSynced", null]
            );
            assert.deepEqual(
                [seen.photos[0].index, seen.photos[0].cloudAssetId],
                [1, cloudAssetId]
            );
            assert.doesNotMatch(JSON.stringify(seen), /private/);
            assert.deepEqual(await main.get(seen.photos[0].url), photo);
            await refused(main.get(`/events/${id}/clip`), 404, "notFound");
            await refused(sub.put(`/events/${id}/clip`, clip), 409, "notRequested");

            const request = await main.command("requestVideo", { eventId: id });
            assert.deepEqual(
                await main.command("requestVideo", { eventId: id }),
                request
            );
            await sub.put(`/events/${id}/clip`, clip);

            const [done] = (await main.poll()).changes.events;
            assert.deepEqual(
                [done.isNew, done.syncState, done.videoRequest.status],
                [false, "videoSynced", "done"]
            );
            assert.deepEqual(await main.get(done.clip.url), clip);
            assert.equal(
                (await main.command("requestVideo", { eventId: id })).status,
                "done"
            );
        });

        test("answers Range requests", async (t) => {
            const { main, sub } = await servePair(t, { start });
            const { id } = await sub.detect(keptClip());
            const clip = mp4(5000);
            await main.command("requestVideo", { eventId: id });
            await sub.put(`/events/${id}/clip`, clip);
            const ask = (Range) =>
                main.request("GET", `/events/${id}/clip`, undefined, {
                    headers: { Range }
                });

            for (const [range, from, to] of [
                ["0-1", 0, 1],
                ["4000-", 4000, 4999],
                ["-10", 4990, 4999],
                ["100-99999", 100, 4999]
            ]) {
                const response = await ask(`bytes=${range}`);
                assert.equal(response.status, 206);
                assert.equal(
                    response.headers.get("Content-Range"),
                    `bytes ${from}-${to}/5000`
                );
                assert.equal(response.headers.get("Content-Type"), "video/mp4");
                assert.equal(response.headers.get("Cache-Control"), "no-store");
                assert.deepEqual(
                    Buffer.from(await response.arrayBuffer()),
                    clip.subarray(from, to + 1)
                );
            }
            const outside = await ask("bytes=5000-");
            assert.deepEqual(
                [outside.status, outside.headers.get("Content-Range")],
                [416, "bytes */5000"]
            );
            assert.equal((await ask("nonsense")).status, 200);
        });
    });
}

test("a repeated post updates the event, and a late one undoes nothing", async (t) => {
    const { server, main, sub } = await servePair(t);
    const first = storedEvent(server.now());
    await sub.post("/events", first);
    await main.poll();

    await sub.post("/events", {
        ...first,
        ...keptClip(),
        trigger: "both",
        soundDbAboveBaseline: 31
    });
    const [{ isNew, ...updated }] = (await main.poll()).changes.events;
    assert.deepEqual(
        [isNew, updated.trigger, updated.soundDbAboveBaseline, updated.clip.durationSec],
        [false, "both", 31, 10.2]
    );
    assert.deepEqual((await sub.post("/events", first)).event, updated);
    assert.deepEqual((await main.poll()).changes.events, []);
});

test("an event with no camera has no media and says why", async (t) => {
    const { main, sub } = await servePair(t);
    await sub.detect({ trigger: "sound", clipStatus: "noCamera", photos: [] });
    const [{ photos, clip, clipStatus }] = (await main.get("/events")).events;
    assert.deepEqual([photos, clip, clipStatus], [[], null, "noCamera"]);
});

test("pages give each event once, newest first, though times tie and events arrive", async (t) => {
    const { server, main, sub } = await servePair(t);
    const posted = [];
    for (let n = 0; n < 9; n++) {
        posted.push(await sub.detect());
        if (n % 4 === 0) server.advanceClock(1000);
    }
    const listed = [];
    let before = "";
    do {
        const { events, next } = await main.get(`/events?limit=3${before}`);
        assert.equal(events.length, 3);
        listed.push(...events);
        before = next && `&before=${next}`;
        await sub.detect();
    } while (before);

    const key = ({ detectedAt, id }) => detectedAt + id;
    assert.deepEqual(listed.map(key), posted.map(key).sort().reverse());
});

test("a deleted event goes with its files, and never comes back", async (t) => {
    const { server, main, sub } = await servePair(t);
    const event = storedEvent(server.now());
    await sub.post("/events", event);
    await sub.put(`/events/${event.id}/photos/0`, jpeg());
    await main.command("requestVideo", { eventId: event.id });

    await main.delete(`/events/${event.id}`);

    assert.deepEqual(mediaFiles(server), []);
    const { changes } = await sub.poll();
    assert.deepEqual([changes.deletedEventIds, changes.events], [[event.id], []]);
    assert.equal(changes.commands[0].failure, "cancelled");
    server.advanceClock(6 * DAY_MS);
    await server.purge();
    await refused(sub.post("/events", event), 410, "deleted");
    await refused(sub.put(`/events/${event.id}/photos/1`, jpeg()), 410, "deleted");
});

test("a delete that overtakes its event still holds", async (t) => {
    const { main, sub } = await servePair(t);
    const id = randomUUID();
    await main.delete(`/events/${id}`);
    await refused(sub.detect({ id }), 410, "deleted");
    assert.deepEqual((await main.poll()).changes.deletedEventIds, [id]);
});

test("an event is gone at expiresAt, which is never over seven days away", async (t) => {
    const { server, main, sub } = await servePair(t);
    const old = storedEvent(server.now());
    const { id } = await sub.detect({ expiresAt: iso(server.now() + 90 * DAY_MS) });
    await sub.put(`/events/${id}/photos/0`, jpeg());
    server.advanceClock(7 * DAY_MS - 1);
    await server.purge();
    assert.equal((await main.get("/events")).events.length, 1);

    server.advanceClock(1);
    assert.deepEqual((await main.get("/events")).events, []);
    await refused(main.get(`/events/${id}/photos/0`), 410, "expired");
    await refused(sub.post("/events", old), 410, "expired");
    await server.purge();
    assert.deepEqual(mediaFiles(server), []);
});

test("repeated and simultaneous uploads keep one file", async (t) => {
    const { server, sub } = await servePair(t);
    const path = `/events/${(await sub.detect()).id}/photos/0`;
    const photo = jpeg(300_000);
    const answers = await Promise.all([1, 2, 3].map(() => sub.put(path, photo)));
    answers.push(await sub.put(path, photo));
    assert.deepEqual(
        [...new Set(answers.map(({ cloudAssetId }) => cloudAssetId))],
        mediaFiles(server)
    );
    assert.equal(mediaFiles(server).length, 1);
});

test("bad uploads are refused by cause and leave nothing", async (t) => {
    const { server, sub } = await servePair(t);
    const photos = `/events/${(await sub.detect()).id}/photos`;
    await refused(sub.put(`${photos}/3`, jpeg()), 400, "invalid", /^index/);
    await refused(sub.put(`${photos}/0`, {}), 400, "invalid", /^file/);
    await refused(sub.put(`${photos}/0`, mp4()), 415, "wrongType");
    await refused(sub.put(`${photos}/0`, Buffer.alloc(0)), 415, "wrongType");
    await refused(
        sub.put(`${photos}/0`, jpeg(MAX_BYTES.photo + 1)),
        413,
        "tooLarge",
        /5 MB/
    );
    await refused(sub.put(`${photos}/0`, jpeg(2 * MAX_BYTES.photo)), 413, "tooLarge");
    assert.deepEqual(mediaFiles(server), []);
    assert.ok((await sub.put(`${photos}/0`, jpeg(MAX_BYTES.photo))).cloudAssetId);
});

test("a full quota has its own error, and a delete makes room", async (t) => {
    const { server, main, sub } = await servePair(t, { env: { QUOTA_MB: "1" } });
    const [first, second] = [await sub.detect(), await sub.detect()];
    const upload = ({ id }) => sub.put(`/events/${id}/photos/0`, jpeg(600_000));
    await upload(first);
    await refused(upload(second), 507, "quotaFull", /QUOTA_MB/);
    await upload(first);
    assert.equal(mediaFiles(server).length, 1);
    await main.delete(`/events/${first.id}`);
    assert.equal((await upload(second)).event.photos.length, 1);
});

describe("later photos, the label and the cover", () => {
    const later = (...indexes) =>
        indexes.map((index) => ({ index, offsetMs: index * 2000 }));

    test("are passed on, and a displaced photo goes with its file", async (t) => {
        const { server, main, sub } = await servePair(t);
        const event = storedEvent(server.now(), {
            laterPhotos: later(3, 4),
            cover: 4,
            revision: 1
        });
        await sub.post("/events", event);
        const photo = jpeg();
        for (const index of [0, 3, 4])
            await sub.put(`/events/${event.id}/photos/${index}`, photo);

        const review = { label: "person", checked: true, cover: 7, revision: 2 };
        await sub.post("/events", { ...event, ...review, laterPhotos: later(4, 7) });
        await sub.put(`/events/${event.id}/photos/7`, photo);
        // The first post again, held up on its way.
        await sub.post("/events", event);

        const [{ label, checked, cover, revision, photos, laterPhotos }] = (
            await main.get("/events")
        ).events;
        assert.deepEqual({ label, checked, cover, revision }, review);
        assert.deepEqual(
            photos.map(({ index }) => index),
            [0]
        );
        assert.deepEqual(
            laterPhotos.map(({ index, offsetMs }) => ({ index, offsetMs })),
            later(4, 7)
        );
        assert.deepEqual(await main.get(laterPhotos[1].url), photo);
        assert.equal(mediaFiles(server).length, 3);
    });

    test("a photo that the event does not list is refused, and so is a fourth", async (t) => {
        const { sub } = await servePair(t);
        const { id } = await sub.detect({ laterPhotos: later(3) });
        await refused(sub.put(`/events/${id}/photos/4`, jpeg()), 400, "invalid", /index/);
        await refused(
            sub.detect({ laterPhotos: later(3, 4, 5, 6) }),
            400,
            "invalid",
            /laterPhotos/
        );
    });
});
