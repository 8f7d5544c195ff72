import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../lib/limits.js";
import { iso, jpeg, mediaFiles, newPhone, serve, servePair } from "./support.js";

const assertTimeOutsRun = async (server, main) => {
    const seen = async () => [
        (await main.get("/state")).state.state,
        (await main.get("/commands")).commands[0].status
    ];
    assert.deepEqual(await seen(), ["armed", "pending"]);
    server.advanceClock(5 * MINUTE_MS + 1);
    assert.deepEqual(await seen(), ["offline", "pending"]);
    server.advanceClock(5 * MINUTE_MS);
    assert.deepEqual(await seen(), ["offline", "failed"]);
};

const armedWithCommand = async (t) => {
    const paired = await servePair(t);
    await paired.sub.report("armed");
    await paired.main.command("disarm");
    return paired;
};

test("time-outs go by real minutes when the clock is set back", async (t) => {
    const { server, main } = await armedWithCommand(t);
    server.jumpClock(-HOUR_MS);
    await assertTimeOutsRun(server, main);
});

test("they do so too when the server boots with its clock behind", async (t) => {
    const { server, main } = await armedWithCommand(t);
    await server.stop();
    const rebooted = await serve(t, {
        env: { DATA_DIR: server.dataDir },
        at: server.now() - HOUR_MS
    });
    await assertTimeOutsRun(
        rebooted,
        await newPhone(rebooted, "main", main.identity).signIn()
    );
});

test("a jump ahead that is undone erases nothing, and misdates no new event", async (t) => {
    const { server, main, sub } = await servePair(t);
    const trueTime = server.now();
    await sub.put(`/events/${(await sub.detect()).id}/photos/0`, jpeg());

    server.jumpClock(8 * DAY_MS);
    await server.purge();
    await sub.detect({
        detectedAt: iso(trueTime),
        expiresAt: iso(trueTime + 7 * DAY_MS),
        sentAt: iso(trueTime)
    });
    server.advanceClock(23 * HOUR_MS);
    await server.purge();
    server.jumpClock(-8 * DAY_MS);
    await server.purge();

    const { events } = await main.get("/events");
    assert.deepEqual(
        events.map(({ detectedAt }) => detectedAt),
        [iso(trueTime), iso(trueTime)]
    );
    assert.equal(mediaFiles(server).length, 1);
});

test("a jump ahead that lasts a day is believed", async (t) => {
    const { server, sub } = await servePair(t);
    await sub.put(`/events/${(await sub.detect()).id}/photos/0`, jpeg());
    server.jumpClock(8 * DAY_MS);
    await server.purge();
    server.advanceClock(DAY_MS);
    await server.purge();
    assert.deepEqual(mediaFiles(server), []);
});
