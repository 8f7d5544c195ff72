import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { DAY_MS, MINUTE_MS } from "../lib/limits.js";
import {
    admit,
    jpeg,
    mediaFiles,
    mp4,
    newPhone,
    pair,
    refused,
    serve,
    servePair,
    storedEvent
} from "./support.js";

const ids = (list) => list.map(({ id }) => id);

test("a stranger can read and store nothing", async (t) => {
    const { server, sub } = await servePair(t);
    const { id } = await sub.detect();
    const stranger = newPhone(server, "sub");
    const routes = {
        get: [
            "/state",
            "/settings",
            "/commands",
            "/events",
            `/events/${id}`,
            `/events/${id}/photos/0`,
            `/events/${id}/clip`,
            "/weather"
        ],
        post: ["/pairing/codes", "/commands", "/events"],
        put: [
            `/devices/${sub.id}/heartbeat`,
            "/state",
            "/settings",
            `/commands/${id}`,
            `/events/${id}/photos/0`,
            `/events/${id}/clip`
        ],
        delete: [`/devices/${sub.id}`, `/events/${id}`]
    };
    for (const token of [undefined, "made-up"]) {
        stranger.token = token;
        for (const [method, paths] of Object.entries(routes)) {
            for (const path of paths)
                await refused(stranger[method](path), 401, "unauthorized");
        }
    }
    await refused(stranger.signIn(), 403, "notAdmitted");
    await refused(stranger.signIn("AAAA-AAAA-AAAA"), 403, "badCode");
    await refused(stranger.signIn(" - "), 403, "badCode");
});

test("a phone's id is no use without its secret, even with a code", async (t) => {
    const { server, sub } = await servePair(t);
    const other = newPhone(server, "sub", { deviceId: sub.id });
    await refused(other.signIn(server.setupCode), 403, "notAdmitted");
    await refused(
        other.join(await (await admit(server, "main")).invite()),
        403,
        "notAdmitted"
    );
});

test("codes are read as people type them", async (t) => {
    const server = await serve(t);
    const fullWidth = (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0);
    for (const type of [
        (code) => ` ${code.toLowerCase()}\n`,
        (code) => code.replaceAll("-", ""),
        (code) => code.replaceAll("-", " – "),
        (code) => code.replace(/\w/g, fullWidth).replaceAll("-", "ー")
    ]) {
        const sub = await newPhone(server, "sub").signIn(type(server.setupCode));
        const main = await newPhone(server, "main").join(type(await sub.invite()));
        assert.equal(main.accountId, sub.accountId);
    }
});

test("secrets, tokens and codes are not stored in the clear", async (t) => {
    const server = await serve(t);
    const sub = await admit(server, "sub");
    const code = await sub.invite();
    const stored = readdirSync(server.dataDir)
        .filter((name) => name.startsWith("home.db"))
        .map((name) => readFileSync(join(server.dataDir, name), "latin1"))
        .join("");
    assert.ok(stored.includes(sub.id));
    for (const secret of [sub.identity.secret, sub.token, code, server.setupCode]) {
        assert.ok(
            !stored.includes(secret) && !stored.includes(secret.replaceAll("-", ""))
        );
    }
});

test("a token ends after 30 days, and the phone signs in again without a code", async (t) => {
    const { server, sub } = await servePair(t);
    server.advanceClock(30 * DAY_MS);
    await refused(sub.get("/state"), 401, "unauthorized");
    await sub.signIn();
    assert.equal((await sub.get("/state")).devices.length, 2);
});

for (const joinerRole of ["main", "sub"]) {
    test(`two phones open one link, then the ${joinerRole} phone joins the other`, async (t) => {
        const server = await serve(t);
        const main = await admit(server, "main");
        const sub = await admit(server, "sub");
        await main.poll();
        await main.put("/settings", {
            autoSwitch: true,
            motionSens: "low",
            rotateSec: 20
        });
        await sub.put("/settings", { autoSwitch: false, motionSens: "high" });
        await sub.report("armed");
        const { id } = await sub.detect();
        const photo = jpeg();
        await sub.put(`/events/${id}/photos/0`, photo);
        assert.deepEqual((await main.get("/events")).events, []);

        const [joiner, host] = joinerRole === "main" ? [main, sub] : [sub, main];
        await joiner.join(await host.invite());

        const { devices, state, settings, changes } = await main.poll();
        assert.deepEqual(ids(devices), [main.id, sub.id]);
        assert.equal(state.state, "armed");
        assert.deepEqual(settings, {
            autoSwitch: true,
            motionSens: "high",
            rotateSec: 20
        });
        assert.deepEqual([changes.modes, changes.events], [[], []]);
        assert.deepEqual(await main.get(`/events/${id}/photos/0`), photo);
    });
}

test("a pairing code works once, for ten minutes, until it is replaced", async (t) => {
    const server = await serve(t);
    const sub = await admit(server, "sub");
    const main = newPhone(server, "main");

    const expired = await sub.invite();
    server.advanceClock(10 * MINUTE_MS);
    await refused(main.join(expired), 403, "badCode");
    const replaced = await sub.invite();
    const code = await sub.invite();
    await refused(main.join(replaced), 403, "badCode");
    await refused(sub.join(code), 403, "badCode", /other phone/);
    await refused(newPhone(server, "sub").join(code), 409, "roleTaken");

    await main.join(code);
    assert.equal((await main.join(code)).accountId, sub.accountId);
    await refused(newPhone(server, "main").join(code), 403, "badCode");
    await refused(sub.invite(), 409, "alreadyPaired");
    await refused(
        main.join(await (await admit(server, "sub")).invite()),
        409,
        "alreadyPaired"
    );
});

test("guessing is cut off, while admitted phones still sign in", async (t) => {
    const server = await serve(t);
    const sub = await admit(server, "sub");
    const code = await sub.invite();
    const guesser = newPhone(server, "main");
    for (let tries = 0; tries < 5; tries++) {
        await refused(guesser.join("2222-2222"), 403, "badCode");
        await refused(guesser.signIn("2222-2222-2222"), 403, "badCode");
    }
    await refused(guesser.join(code), 429, "tooManyAttempts", /10 min/);
    await refused(guesser.signIn(server.setupCode), 429, "tooManyAttempts");
    const response = await guesser.request("POST", "/pairing/join/", {
        ...guesser.identity,
        code
    });
    assert.ok(response.headers.get("Retry-After") > 0);
    assert.ok((await sub.signIn("an old code")).token);
});

test("an unpaired phone cannot come back with what it knows", async (t) => {
    const server = await serve(t);
    const { setupCode } = server;
    const sub = await admit(server, "sub");
    const code = await sub.invite();
    const main = await newPhone(server, "main").join(code);
    await main.put("/settings", { syncToMain: true, autoSwitch: true });
    const event = await sub.detect();
    await main.command("arm");

    await main.delete(`/devices/${sub.id}`);
    await main.delete(`/devices/${sub.id}`);

    await refused(sub.get("/events"), 401, "unauthorized");
    await refused(sub.signIn(), 403, "unpaired");
    await refused(sub.signIn(setupCode), 403, "unpaired");
    await refused(sub.join(code), 403, "badCode");
    await refused(newPhone(server, "sub").signIn(setupCode), 403, "badCode");

    const { state, settings } = await main.poll();
    assert.equal(state, null);
    assert.deepEqual(settings, { syncToMain: false, autoSwitch: false });
    assert.equal((await main.get("/commands")).commands[0].failure, "cancelled");
    assert.deepEqual(ids((await main.get("/events")).events), [event.id]);
    await refused(main.command("arm"), 409, "noSubPhone");

    await sub.signIn(server.setupCode);
    assert.deepEqual((await sub.get("/events")).events, []);
});

test("deletes made while apart hold when the phones pair again", async (t) => {
    const { server, main, sub } = await servePair(t);
    const [gone, kept] = [storedEvent(server.now()), storedEvent(server.now())];
    const send = async () => {
        for (const event of [gone, kept]) {
            await sub.post("/events", event);
            await sub.put(`/events/${event.id}/photos/0`, jpeg());
        }
    };
    await send();
    await sub.delete(`/devices/${sub.id}`);
    await main.delete(`/events/${gone.id}`);
    await sub.signIn(server.setupCode);
    await send();
    await sub.poll();

    await sub.join(await main.invite());

    assert.deepEqual((await sub.poll()).changes.deletedEventIds, [gone.id]);
    assert.deepEqual(ids((await main.get("/events")).events), [kept.id]);
    assert.equal(mediaFiles(server).length, 1);
});

test("the last phone to leave takes the account's media with it", async (t) => {
    const { server, main, sub } = await servePair(t);
    await sub.put(`/events/${(await sub.detect()).id}/photos/0`, jpeg());
    await main.delete(`/devices/${sub.id}`);
    assert.equal(mediaFiles(server).length, 1);
    await main.delete(`/devices/${main.id}`);
    assert.deepEqual(mediaFiles(server), []);
});

test("one account never sees or changes another's rows or media", async (t) => {
    const { server, main, sub } = await servePair(t);
    const other = await pair(server);
    const { id } = await sub.detect();
    const photo = jpeg();
    await sub.put(`/events/${id}/photos/0`, photo);
    await sub.report("armed");
    await main.put("/settings", { syncToMain: true });
    await main.command("requestVideo", { eventId: id });
    await sub.put(`/events/${id}/clip`, mp4());
    const command = await main.command("disarm");

    const seen = await other.main.get("/state?cursor=0");
    assert.deepEqual(Object.values(seen.changes).flat(), []);
    assert.deepEqual([seen.state.state, seen.settings], ["idle", {}]);
    assert.deepEqual((await other.main.get("/events")).events, []);
    assert.deepEqual((await other.sub.get("/commands")).commands, []);
    for (const call of [
        () => other.main.get(`/events/${id}`),
        () => other.main.get(`/events/${id}/photos/0`),
        () => other.main.get(`/events/${id}/clip`),
        () => other.main.command("requestVideo", { eventId: id }),
        () => other.main.delete(`/devices/${sub.id}`),
        () => other.sub.put(`/events/${id}/photos/1`, jpeg()),
        () => other.sub.put(`/commands/${command.id}`, { status: "done" })
    ]) {
        await refused(call(), 404, "notFound");
    }
    await refused(
        other.sub.put(`/devices/${sub.id}/heartbeat`, { appForeground: false }),
        403,
        "forbidden"
    );

    assert.deepEqual((await other.sub.detect({ id, trigger: "sound" })).photos, []);
    await other.main.delete(`/events/${id}`);
    assert.equal((await main.get(`/events/${id}`)).event.trigger, "motion");
    assert.deepEqual(await main.get(`/events/${id}/photos/0`), photo);
    assert.deepEqual(ids((await sub.get("/commands?status=pending")).commands), [
        command.id
    ]);
});

test("each role keeps to its own routes, and changes only while unpaired", async (t) => {
    const { server, main, sub } = await servePair(t);
    await refused(main.report("armed"), 403, "forbidden");
    await refused(main.detect(), 403, "forbidden");
    await refused(sub.command("arm"), 403, "forbidden");
    await refused(sub.heartbeat({ role: "main" }), 409, "roleTaken");

    await sub.unpair(main.id, server.setupCode);
    const name = "<b>台所</b>'; --";
    const [profile] = (await sub.heartbeat({ role: "main", name })).devices;
    assert.deepEqual([profile.role, profile.name], ["main", name]);
});
