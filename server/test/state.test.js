import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { DAY_MS, MINUTE_MS } from "../lib/limits.js";
import { iso, refused, servePair } from "./support.js";

const modes = async (phone) =>
    (await phone.poll()).changes.modes.map(
        ({ previousState, state, changedBy }) =>
            `${previousState} > ${state} by ${changedBy}`
    );

test("armed is shown only while a sensor works", async (t) => {
    const { main, sub } = await servePair(t);
    for (const [motion, sound, shown] of [
        ["starting", "denied", ["paused", "starting"]],
        ["on", "denied", ["armed", null]],
        ["down", "on", ["armed", null]],
        ["down", "denied", ["paused", "noSensor"]],
        ["off", "off", ["paused", "noSensor"]]
    ]) {
        await sub.report("armed", { sensors: { motion, sound } });
        const { state, reason, sensors } = (await main.get("/state")).state;
        assert.deepEqual([state, reason, sensors], [...shown, { motion, sound }]);
    }
    assert.deepEqual(await modes(main), [
        "idle > armed by manual",
        "armed > paused by null"
    ]);
});

test("a phone in the background is paused, whatever it last reported", async (t) => {
    const { main, sub } = await servePair(t);
    await sub.report("armed");
    await sub.heartbeat({ appForeground: false });
    assert.equal((await main.poll()).state.reason, "background");
    await sub.report("armed");
    assert.equal((await main.poll()).state.state, "armed");
});

test("a closed main phone learns of every mode change, once", async (t) => {
    const { server, main, sub } = await servePair(t);
    await sub.report("armed", { changedBy: "geofence" });
    await sub.report("armed", { changedBy: "geofence" });
    await sub.report("paused", { changedBy: null });
    await sub.report("armed", { changedBy: "remote" });
    server.advanceClock(DAY_MS);
    await sub.get("/commands");
    await sub.report("idle", { changedBy: "siri" });

    assert.deepEqual(await modes(main), [
        "idle > armed by geofence",
        "armed > paused by null",
        "paused > armed by remote",
        "armed > offline by null",
        "offline > idle by siri"
    ]);
    assert.deepEqual(await modes(main), []);
});

test("a long history comes in pages, with nothing lost between them", async (t) => {
    const { main, sub } = await servePair(t);
    const { id } = await sub.detect();
    for (let n = 0; n < 205; n++) await sub.report(n % 2 ? "idle" : "armed");
    await sub.detect({ id, trigger: "both" });

    const [first, second] = [await main.poll(), await main.poll()];
    assert.deepEqual([first.more, second.more], [true, false]);
    assert.equal(first.changes.modes.length + second.changes.modes.length, 205);
    assert.deepEqual(
        [first, second].map(({ changes }) => changes.events[0].isNew),
        [true, false]
    );
});

test("offline starts after five minutes, and a command fails after ten", async (t) => {
    const { server, main, sub } = await servePair(t);
    await sub.heartbeat();
    server.advanceClock(5 * MINUTE_MS);
    assert.equal((await main.poll()).state.state, "idle");
    server.advanceClock(1);

    const { command, state, serverTime } = await main.post("/commands", {
        id: randomUUID(),
        type: "arm"
    });
    assert.deepEqual([state.state, command.status], ["offline", "pending"]);
    assert.equal(Date.parse(serverTime) - Date.parse(state.lastSeenAt), 300_001);
    server.advanceClock(10 * MINUTE_MS - 1);
    assert.equal((await main.poll()).changes.commands[0].status, "pending");
    server.advanceClock(1);

    const failed = { ...command, status: "failed", failure: "expired" };
    assert.deepEqual((await sub.get("/commands?status=pending")).commands, []);
    assert.deepEqual(
        (await sub.put(`/commands/${command.id}`, { status: "done" })).command,
        failed
    );
    assert.deepEqual((await main.poll()).changes.commands, [failed]);
});

test("the newest of arm and disarm wins, and a repeat is not newer", async (t) => {
    const { main, sub } = await servePair(t);
    const video = await main.command("requestVideo", {
        eventId: (await sub.detect()).id
    });
    const arm = await main.command("arm");
    const disarm = await main.command("disarm", { changedBy: "geofence" });

    assert.equal((await main.command("arm", { id: arm.id })).failure, "superseded");
    assert.deepEqual((await sub.get("/commands?status=pending")).commands, [
        video,
        disarm
    ]);
});

test("the sub phone's reason for refusing reaches the main phone", async (t) => {
    const { main, sub } = await servePair(t);
    const { id } = await main.command("arm");
    await sub.put(`/commands/${id}`, {
        status: "failed",
        detail: "No sensor is allowed."
    });
    const [{ failure, detail }] = (await main.poll()).changes.commands;
    assert.deepEqual([failure, detail], ["refused", "No sensor is allowed."]);
});

test("a wrong clock on the sub phone is corrected", async (t) => {
    const { server, sub } = await servePair(t);
    const wrong = server.now() - 400 * DAY_MS;
    const sentAt = iso(wrong + 2000);

    const { state } = await sub.report("armed", { changedAt: iso(wrong), sentAt });
    const event = await sub.detect({
        detectedAt: iso(wrong),
        expiresAt: iso(wrong + 7 * DAY_MS),
        sentAt
    });

    assert.equal(state.changedAt, iso(server.now() - 2000));
    assert.equal(event.detectedAt, iso(server.now() - 2000));
    assert.equal(event.expiresAt, iso(server.now() - 2000 + 7 * DAY_MS));
});

test("settings merge field by field, and coordinates are refused", async (t) => {
    const { main, sub } = await servePair(t);
    await main.put("/settings", { radiusM: 300, motionSens: "low", feedUrl: "a" });
    await sub.put("/settings", { motionSens: "high", feedUrl: null });
    await refused(
        main.put("/settings", { radiusM: 500, latitude: 1 }),
        400,
        "invalid",
        /latitude/
    );
    await refused(main.put("/settings", { rotateSec: 4 }), 400, "invalid", /rotateSec/);
    assert.deepEqual((await main.get("/settings")).settings, {
        radiusM: 300,
        motionSens: "high",
        feedUrl: null
    });
});

test("malformed requests are refused by name", async (t) => {
    const { server, main, sub } = await servePair(t);
    await refused(main.command("requestVideo"), 400, "invalid", /^eventId/);
    await refused(main.post("/commands"), 400, "invalid", /^body/);
    await refused(main.get("/state?cursor=x"), 400, "invalid", /^cursor/);
    await refused(main.get("/events?limit=101"), 400, "invalid", /^limit/);
    await refused(main.get("/events/..%2Fhome.db"), 400, "invalid", /^id/);
    await refused(main.get("/events/%E0"), 400, "invalid");
    await refused(sub.detect({ detectedAt: "today" }), 400, "invalid", /^detectedAt/);
    await refused(sub.detect({ padding: "x".repeat(20_000) }), 413, "tooLarge");
    await refused(main.get("/nowhere"), 404, "notFound");

    const response = await fetch(`${server.url}/auth/session`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: "{"
    });
    assert.equal((await response.json()).error.code, "invalid");
});
