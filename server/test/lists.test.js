import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { DAY_MS, MINUTE_MS } from "../lib/limits.js";
import { iso, refused, servePair, storedEvent } from "./support.js";

const KINDS = {
    person: { label: "person", checked: true },
    pet: { label: "pet", checked: true },
    unchecked: {}
};

/** Events of these kinds, a minute apart and newest first, the first `agoMs` old. */
const withEvents = async (t, kinds, agoMs = 0) => {
    const phones = await servePair(t);
    const events = kinds.map((kind, n) =>
        storedEvent(phones.server.now() - agoMs - n * MINUTE_MS, KINDS[kind])
    );
    for (const event of events) await phones.sub.post("/events", event);
    return { ...phones, events, ids: events.map(({ id }) => id) };
};

test("only=people pages through people and unchecked events", async (t) => {
    const { main, ids } = await withEvents(t, [
        "pet",
        "person",
        "pet",
        "unchecked",
        "pet",
        "person"
    ]);
    const first = await main.get("/events?only=people&limit=2");
    const second = await main.get(`/events?only=people&limit=2&before=${first.next}`);
    assert.deepEqual(
        [...first.events, ...second.events].map(({ id }) => id),
        [ids[1], ids[3], ids[5]]
    );
    assert.equal(second.next, null);
    await refused(main.get("/events?only=cats"), 400, "invalid", /only/);
});

test("an event's neighbours follow the filter", async (t) => {
    const { main, ids } = await withEvents(t, ["pet", "person", "pet", "person"]);
    const neighbours = async (query) => {
        const { previous, next } = await main.get(`/events/${ids[1]}/neighbours${query}`);
        return [previous, next];
    };
    assert.deepEqual(await neighbours(""), [ids[2], ids[0]]);
    assert.deepEqual(await neighbours("?only=people"), [ids[3], null]);
});

test("the summary features the newest person, counts what is new and lists who is about to expire", async (t) => {
    const { server, main, events, ids } = await withEvents(
        t,
        ["pet", "person", "pet", "person"],
        5 * DAY_MS
    );
    const summary = await main.get(`/summary?since=${events[2].detectedAt}`);
    assert.deepEqual(
        [
            summary.featured.id,
            summary.newCount,
            summary.newPeopleCount,
            summary.expiringPeople
        ],
        [ids[1], 2, 1, []]
    );

    server.advanceClock(DAY_MS);
    assert.deepEqual(
        (await main.get("/summary")).expiringPeople.map(({ id }) => id),
        [ids[3], ids[1]]
    );
    for (const id of [ids[1], ids[3]]) await main.delete(`/events/${id}`);
    assert.equal((await main.get("/summary")).featured.id, ids[0]);
});

test("gaps are kept once, on the server's clock, for 7 days", async (t) => {
    const { server, main, sub } = await servePair(t);
    const at = (minutes) => server.now() + minutes * MINUTE_MS;
    const id = randomUUID();
    // The phone's clock is an hour fast.
    const entry = {
        id,
        type: "gap",
        from: iso(at(30)),
        until: iso(at(50)),
        reason: "background"
    };
    for (let repeat = 0; repeat < 2; repeat++)
        await sub.post("/journal", { entries: [entry], sentAt: iso(at(60)) });
    assert.deepEqual((await main.get("/gaps")).gaps, [
        { id, from: iso(at(-30)), until: iso(at(-10)), reason: "background" }
    ]);

    server.advanceClock(7 * DAY_MS);
    await server.purge();
    assert.deepEqual((await main.get("/gaps")).gaps, []);
});
