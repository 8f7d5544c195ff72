import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { MINUTE_MS, TROUBLE_WAITS } from "../lib/limits.js";
import { admit, iso, jpeg, mediaFiles, mp4, refused, servePair } from "./support.js";

const PERSON = { label: "person", checked: true, revision: 1 };

const noticesOf = async (phone) =>
    (await phone.poll()).changes.notices.map(({ type, code }) =>
        code ? `${type} ${code}` : type
    );

const withSentEvent = async (t, options) => {
    const phones = await servePair(t, options);
    await phones.sub.put("/settings", { syncToMain: true });
    const { id } = await phones.sub.detect();
    await phones.sub.put(`/events/${id}/photos/0`, jpeg());
    const isKept = async () =>
        (await phones.main.get("/events")).events.length === 1 &&
        mediaFiles(phones.server).length === 1;
    return { ...phones, id, isKept };
};

describe("whoever holds the sub phone", () => {
    test("deletes nothing that was sent, and is told on once", async (t) => {
        const { main, sub, id, isKept } = await withSentEvent(t);
        await sub.delete(`/events/${id}`);
        await sub.delete(`/events/${id}`);
        const { changes } = await main.poll();
        assert.deepEqual(changes.deletedEventIds, []);
        assert.deepEqual(
            changes.notices.map(({ type, eventId }) => [type, eventId]),
            [["deleted", id]]
        );
        assert.ok(await isKept());
    });

    test("cannot carry a delete in by leaving and pairing again", async (t) => {
        const { server, main, sub, id, isKept } = await withSentEvent(t);
        await sub.delete(`/devices/${sub.id}`);
        await sub.signIn(server.setupCode);
        await sub.delete(`/events/${id}`);
        await sub.join(await main.invite());
        assert.ok(await isKept());
    });

    test("erases nothing by turning sending off or by leaving, and both are told", async (t) => {
        const { main, sub, id, isKept } = await withSentEvent(t);
        await sub.report("armed");
        await sub.put("/settings", { syncToMain: false });
        await refused(sub.put(`/events/${id}/photos/1`, jpeg()), 409, "sendingOff");
        await sub.delete(`/devices/${sub.id}`);

        const { notices } = (await main.poll()).changes;
        assert.deepEqual(
            notices.map(({ type, by, wasArmed }) => [type, by ?? wasArmed]),
            [
                ["sendingOff", "sub"],
                ["subLeft", true]
            ]
        );
        assert.ok(await isKept());
    });

    test("removes the main phone only with the current setup code, and cannot guess it", async (t) => {
        const { server, main, sub } = await servePair(t);
        const remove = (setupCode) => sub.unpair(main.id, setupCode);
        await refused(remove(), 403, "badCode");
        await refused(remove("2222-3333-4444"), 403, "badCode");
        await remove(server.setupCode.toLowerCase());
        await refused(main.poll(), 401, "unauthorized");

        const guess = () => sub.post("/auth/setup-code", { setupCode: "2222-3333-4444" });
        for (let tries = 1; tries < 10; tries++) await refused(guess(), 403, "badCode");
        await refused(guess(), 429, "tooManyAttempts");
    });

    test("cannot take back a person's label, stop clips being fetched, or reset the PIN", async (t) => {
        const { main, sub } = await servePair(t);
        const { id } = await sub.detect(PERSON);
        assert.equal(
            (await sub.detect({ id, label: null, revision: 2 })).label,
            "person"
        );

        await main.put("/settings", { fetchPeopleClips: true });
        assert.equal(
            (await sub.put("/settings", { fetchPeopleClips: false })).settings
                .fetchPeopleClips,
            true
        );
        await refused(sub.post("/pin/reset"), 403, "forbidden");
    });
});

test("a sub phone with no main phone deletes its own events", async (t) => {
    const { server } = await servePair(t);
    const alone = await admit(server, "sub");
    await alone.delete(`/events/${(await alone.detect()).id}`);
    assert.deepEqual((await alone.get("/events")).events, []);
});

test("a person's clip is requested once, and only if the main phone has asked for that", async (t) => {
    const { main, sub } = await servePair(t);
    assert.equal((await sub.detect(PERSON)).videoRequest, null);

    await main.put("/settings", { fetchPeopleClips: true });
    const { id, videoRequest } = await sub.detect();
    assert.equal(videoRequest, null);
    await sub.detect({ id, ...PERSON });
    await sub.detect({ id, ...PERSON, revision: 2 });
    const { commands } = await sub.get("/commands?status=pending");
    assert.deepEqual(
        commands.map(({ type, eventId }) => [type, eventId]),
        [["requestVideo", id]]
    );
});

test("a video that the full server refuses fails with that reason", async (t) => {
    const { main, sub, id } = await withSentEvent(t, { env: { QUOTA_MB: "1" } });
    await main.command("requestVideo", { eventId: id });
    await refused(sub.put(`/events/${id}/clip`, mp4(1_100_000)), 507, "quotaFull");
    const { videoRequest } = (await main.get(`/events/${id}`)).event;
    assert.equal(videoRequest.failure, "refused");
    assert.match(videoRequest.detail, /used up/);
});

test("modes that were over before they could be reported are logged once, with their times", async (t) => {
    const { server, main, sub } = await servePair(t);
    const at = (minutes) => iso(start + minutes * MINUTE_MS);
    const start = server.now();
    const first = { state: "armed", changedAt: at(0), changedBy: "manual" };
    await sub.report("armed", first);
    await main.poll();

    server.advanceClock(4 * MINUTE_MS);
    const earlier = [first, { state: "idle", changedAt: at(1), changedBy: "siri" }];
    for (let repeat = 0; repeat < 2; repeat++)
        await sub.report("armed", { changedAt: at(3), earlier });
    const { modes } = (await main.poll()).changes;
    assert.deepEqual(
        modes.map(({ state, changedAt, changedBy }) => [state, changedAt, changedBy]),
        [
            ["idle", at(1), "siri"],
            ["armed", at(3), "manual"]
        ]
    );
});

test("a deed in the journal is told once, with its own time", async (t) => {
    const { server, main, sub } = await servePair(t);
    const entry = {
        id: randomUUID(),
        type: "unlockFailed",
        at: iso(server.now() - 9 * MINUTE_MS)
    };
    await sub.post("/journal", { entries: [entry] });
    assert.deepEqual((await main.poll()).changes.notices, [{ ...entry, by: "sub" }]);
    await sub.post("/journal", { entries: [entry] });
    assert.deepEqual(await noticesOf(main), []);
});

describe("troubles", () => {
    const armed = async (t) => {
        const { server, main, sub } = await servePair(t);
        /** The notices after the phone has had these troubles for `ms`. */
        const after = async (ms, troubles, state = "armed") => {
            await sub.report(state, { troubles });
            server.advanceClock(ms);
            await sub.heartbeat();
            return noticesOf(main);
        };
        return { main, after };
    };

    test("each is on show at once, and is told with its all-clear if it lasts", async (t) => {
        const { main, after } = await armed(t);
        assert.deepEqual(await after(4000, ["cameraStopped"]), []);
        assert.deepEqual((await main.poll()).state.troubles, ["cameraStopped"]);
        assert.deepEqual(await after(60_000, []), []);

        assert.deepEqual(await after(4000, ["covered", "unplugged"]), [
            "trouble covered",
            "trouble unplugged"
        ]);
        assert.deepEqual(await after(4000, ["unplugged"]), ["allClear covered"]);
    });

    test("one that gives way to a worse one, to a pause or to disarming gets no all-clear", async (t) => {
        const { after } = await armed(t);
        await after(4000, ["unplugged"]);
        assert.deepEqual(await after(4000, ["lowBattery"]), ["trouble lowBattery"]);
        assert.deepEqual(await after(60_000, [], "paused"), []);
        assert.deepEqual(await after(60_000, ["lowBattery"]), []);
        assert.deepEqual(await after(60_000, [], "idle"), []);
    });

    test("a flickering one is told twice, and cleared when it has stayed away", async (t) => {
        const { after } = await armed(t);
        const told = [];
        for (let flicker = 0; flicker < 10; flicker++)
            told.push(...(await after(5000, ["dark"])), ...(await after(5000, [])));
        assert.deepEqual(told, ["trouble dark", "allClear dark", "trouble dark"]);
        for (let ms = 0; ms < TROUBLE_WAITS.relapseMs; ms += MINUTE_MS)
            told.push(...(await after(MINUTE_MS, [])));
        assert.deepEqual(told.slice(3), ["allClear dark"]);
    });
});
