import assert from "node:assert/strict";
import { describe, test } from "node:test";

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

describe("a computer that boots with the time at which it lost power", () => {
    const OFF_MS = 3 * DAY_MS;

    /** Arms a phone whose clock is `wasAheadMs` out, and starts the server again `OFF_MS` later. */
    const afterPowerCut = async (t, { wasAheadMs = 0, hasJustBooted = true } = {}) => {
        const before = await servePair(t);
        const cutAt = before.server.now();
        await before.sub.detect();
        await before.sub.report("armed", { sentAt: iso(cutAt + wasAheadMs) });
        const { cursor } = await before.main.get("/state");
        await before.server.stop();

        const env = { DATA_DIR: before.server.dataDir };
        const server = await serve(t, { env, at: cutAt - HOUR_MS, hasJustBooted });
        const [sub, main] = await Promise.all(
            ["sub", "main"].map((role) =>
                newPhone(server, role, before[role].identity).signIn()
            )
        );
        const beat = (at) =>
            sub.put(`/devices/${sub.identity.deviceId}/heartbeat`, {
                appForeground: true,
                sentAt: iso(at)
            });
        const detect = (at, sentAt = at) =>
            sub.detect({
                detectedAt: iso(at),
                expiresAt: iso(at + 7 * DAY_MS),
                sentAt: iso(sentAt),
                label: "person"
            });
        const poll = () => main.get(`/state?cursor=${cursor}`);
        return { server, sub, main, beat, detect, poll, trueTime: cutAt + OFF_MS };
    };

    test("keeps the true time of what happened while it was off, for the full week", async (t) => {
        const { server, sub, main, detect, poll, trueTime } = await afterPowerCut(t);
        const at = trueTime - DAY_MS;
        const event = await detect(at, trueTime);
        assert.equal(event.detectedAt, iso(at));
        assert.equal(event.expiresAt, iso(at + 7 * DAY_MS));

        const gap = { from: iso(at), until: iso(at + HOUR_MS), reason: "background" };
        const entries = [{ id: event.id, type: "gap", ...gap }];
        await sub.post("/journal", { entries, sentAt: iso(trueTime) });
        assert.deepEqual((await main.get("/gaps")).gaps, [{ id: event.id, ...gap }]);
        const { changes } = await poll();
        assert.deepEqual(
            changes.notices.map((notice) => notice.at),
            [iso(at)]
        );
        assert.deepEqual(changes.modes, []);

        server.jumpClock(trueTime - server.now());
        server.advanceClock(6 * DAY_MS - 1);
        await server.purge();
        assert.equal((await main.get(`/events/${event.id}`)).event.id, event.id);
    });

    test("raises no false alarm when the internet then sets its clock", async (t) => {
        const { server, beat, poll, trueTime } = await afterPowerCut(t);
        await beat(trueTime);
        assert.equal((await poll()).serverTime, iso(trueTime));

        server.jumpClock(trueTime - server.now());
        const { serverTime, state, changes } = await poll();
        assert.deepEqual(
            [serverTime, state.state, changes.modes],
            [iso(trueTime), "armed", []]
        );
    });

    test("erases nothing on a phone's word, and takes it back when the phone does", async (t) => {
        const { server, main, beat, poll, trueTime } = await afterPowerCut(t);
        await beat(trueTime + 8 * DAY_MS);
        server.advanceClock(2 * DAY_MS);
        await server.purge();
        assert.equal((await main.get("/events")).events.length, 1);

        await beat(server.now());
        assert.equal((await poll()).serverTime, iso(server.now()));
    });

    const DOUBTS = {
        "the phone's clock was wrong before": { wasAheadMs: OFF_MS },
        "only the server was restarted": { hasJustBooted: false },
        "the two have agreed since": { first: ({ server, beat }) => beat(server.now()) },
        "its clock has been set since": {
            first: ({ server }) => server.jumpClock(HOUR_MS)
        }
    };
    for (const [doubt, { first, ...options }] of Object.entries(DOUBTS)) {
        test(`goes by its own clock if ${doubt}`, async (t) => {
            const home = await afterPowerCut(t, options);
            await first?.(home);
            const event = await home.detect(home.trueTime);
            assert.equal(event.detectedAt, iso(home.server.now()));
        });
    }
});
