import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { after, before, test } from "node:test";

import { spawnServer } from "../testing/index.cjs";
import { jpeg, pair, refused, servePair } from "./support.js";

let server, main, sub;

before(async () => {
    server = await spawnServer({ standIn: true });
    ({ main, sub } = await pair(server));
});
after(() => server.stop());

const askBriefly = () =>
    main.request("GET", "/state", undefined, { signal: AbortSignal.timeout(200) });

test("the stand-in writes nothing to disk", async () => {
    await sub.put(`/events/${(await sub.detect()).id}/photos/0`, jpeg());
    assert.deepEqual(readdirSync(server.dataDir), []);
});

test("the 401 fault refuses signing in too", async () => {
    await server.setSwitches({ fault: "401" });
    await refused(main.get("/state"), 401, "unauthorized");
    await refused(main.signIn(), 401, "unauthorized");
});

test("the 500 fault stores nothing, and `times` ends it", async () => {
    await server.setSwitches({ fault: 500, times: 2 });
    await refused(main.command("arm"), 500, "internal");
    await refused(main.command("arm"), 500, "internal");
    assert.deepEqual((await main.get("/commands")).commands, []);
});

test("the timeout fault never answers", async () => {
    await server.setSwitches({ fault: "timeout" });
    await assert.rejects(askBriefly(), { name: "TimeoutError" });
    await server.setSwitches({ fault: null });
    assert.equal((await main.get("/state")).devices.length, 2);
});

test("the delay holds an answer back, then gives it", async () => {
    await server.setSwitches({ delayMs: 600 });
    await assert.rejects(askBriefly(), { name: "TimeoutError" });
    assert.equal((await main.get("/state")).devices.length, 2);
});

test("an unknown fault is refused", () =>
    assert.rejects(server.setSwitches({ fault: "404" }), /fault/));

test("the real server has no switches", async (t) => {
    const real = await servePair(t);
    await refused(real.main.put("/stand-in", { fault: "500" }), 404, "notFound");
});
