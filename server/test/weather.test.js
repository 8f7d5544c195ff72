import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { MINUTE_MS } from "../lib/limits.js";
import { refused, servePair } from "./support.js";

const reading = (temp, wmo) => JSON.stringify({ now: { temp }, list: [{ wmo }] });

const PATHS = { WEATHER_TEMP_PATH: "now.temp", WEATHER_CODE_PATH: "list[0].wmo" };

const withSource = async (t, paths = PATHS) => {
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
        ...paths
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
        [200, reading(288.4, 1), /°C/]
    ]) {
        Object.assign(source, { status, body });
        await refused(sub.get("/weather"), 502, "weatherFailed", message);
    }
    source.body = reading(20, 3);
    assert.equal((await sub.get("/weather")).code, 3);
});

test("a code that is not WMO is left out, and the temperature stays", async (t) => {
    const { source, server, sub } = await withSource(t);
    for (const code of [800, "partlycloudy_day", null, 2.5]) {
        source.body = reading(20, code);
        server.advanceClock(10 * MINUTE_MS);
        const answer = await sub.get("/weather");
        assert.deepEqual([answer.tempC, "code" in answer], [20, false]);
    }
});

test("with no paths set, the only likely fields are used", async (t) => {
    const { source, server, sub } = await withSource(t, {});
    const ask = (answer) => {
        source.body = JSON.stringify(answer);
        server.advanceClock(10 * MINUTE_MS);
        return sub.get("/weather");
    };
    const read = (answer) => ask(answer).then(({ tempC, code }) => [tempC, code]);

    const withUnits = {
        current_units: { temperature_2m: "°C", weather_code: "wmo code" },
        current: { temperature_2m: 7.4, weather_code: 61 },
        hourly: { temperature_2m: [6, 7], weather_code: [3, 61] }
    };
    assert.deepEqual(await read(withUnits), [7.4, 61]);
    const withRange = {
        main: { temp: 12, temp_min: 9 },
        weather: [{ id: 800 }],
        code: 0
    };
    assert.deepEqual(await read(withRange), [12, undefined]);

    const twoRooms = { garden: { temp: 3 }, hall: { temp: 19 } };
    await refused(ask(twoRooms), 502, "weatherFailed", /several.*such as garden\.temp/);
    await refused(ask({ value: 3 }), 502, "weatherFailed", /Set WEATHER_TEMP_PATH/);
});
