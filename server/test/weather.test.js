import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { MINUTE_MS } from "../lib/limits.js";
import { refused, servePair } from "./support.js";

const reading = (temp, wmo) => JSON.stringify({ now: { temp }, list: [{ wmo }] });

const withSource = async (t) => {
    const source = { status: 200, body: reading(-3.5, 71), asked: [] };
    const site = createServer((request, response) => {
        source.asked.push(request.url);
        if (source.status) response.writeHead(source.status).end(source.body);
        else response.destroy();
    });
    await once(site.listen(0, "127.0.0.1"), "listening");
    t.after(() => site.close().closeAllConnections());
    const env = {
        WEATHER_URL: `http://127.0.0.1:${site.address().port}/now?key=hush`,
        WEATHER_TEMP_PATH: "now.temp",
        WEATHER_CODE_PATH: "list[0].wmo"
    };
    return { source, ...(await servePair(t, { env })) };
};

test("with no source, the error says what to set", async (t) => {
    const { sub } = await servePair(t);
    await refused(sub.get("/weather"), 503, "weatherNotSet", /WEATHER_URL/);
});

test("one fetch of the owner's exact URL serves ten minutes", async (t) => {
    const { source, server, main, sub } = await withSource(t);
    const [{ tempC, code }] = await Promise.all([
        sub.get("/weather"),
        main.get("/weather")
    ]);
    assert.deepEqual([tempC, code], [-3.5, 71]);

    source.body = `\uFEFF${reading("0", "0")}`;
    server.advanceClock(10 * MINUTE_MS - 1);
    assert.equal((await sub.get("/weather")).tempC, -3.5);
    assert.deepEqual(source.asked, ["/now?key=hush"]);
    server.advanceClock(1);
    const fresh = await sub.get("/weather");
    assert.deepEqual(
        [fresh.tempC, fresh.code, fresh.fetchedAt],
        [0, 0, fresh.serverTime]
    );
});

test("each failure of the source is named, without its URL, and is not cached", async (t) => {
    const { source, sub } = await withSource(t);
    for (const [status, body, message] of [
        [404, "", /answered 404\.$/],
        [null, "", /could not be read \(ECONNRESET\)\.$/],
        [200, "<html></html>", /not answer with JSON\.$/],
        [200, reading(null, 1), /WEATHER_TEMP_PATH/],
        [200, reading(288.4, 1), /°C/],
        [200, reading(20, 800), /WMO code/]
    ]) {
        Object.assign(source, { status, body });
        await refused(sub.get("/weather"), 502, "weatherFailed", message);
    }
    source.body = reading(20, 3);
    assert.equal((await sub.get("/weather")).code, 3);
});
