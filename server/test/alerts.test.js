import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { describe, test } from "node:test";

import { SMTPServer } from "smtp-server";

import { TROUBLES } from "../lib/contract.js";
import { HOUR_MS, MINUTE_MS } from "../lib/limits.js";
import { readConfig } from "../lib/server.js";
import { describeNotice } from "../lib/wording.js";
import { refused, serve, servePair, storedEvent, tempFolder, until } from "./support.js";

const PASSWORD = "s3cret/pass";
const LOGIN = `owner:${encodeURIComponent(PASSWORD)}`;
const PERSON = { label: "person", checked: true, revision: 1 };

/** An http receiver that answers with its `status`, and keeps what it has `taken`. */
const receiver = async (t) => {
    const self = {
        status: 200,
        taken: [],
        titles: () => self.taken.map(({ title }) => title)
    };
    const server = createServer(async (request, response) => {
        const body = await text(request);
        if (self.status === 200)
            self.taken.push({ ...request.headers, path: request.url, body });
        response.writeHead(self.status).end();
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    t.after(() => server.close().closeAllConnections());
    self.url = `http://${LOGIN}@127.0.0.1:${server.address().port}/home`;
    return self;
};

const alerted = async (t, env) => {
    const inbox = await receiver(t);
    const phones = await servePair(t, { env: { NOTIFY_URL: inbox.url, ...env } });
    await phones.sub.put("/settings", { syncToMain: true });
    const allSent = () =>
        until(async () => (await phones.main.get("/alerts")).waiting === 0);
    return { ...phones, inbox, allSent };
};

describe("alerts", { concurrency: true }, () => {
    test("a person is posted with a title, a priority, a login and the time", async (t) => {
        const { server, sub, inbox, allSent } = await alerted(t);
        const event = storedEvent(server.now() - 17_000, PERSON);
        await sub.post("/events", event);
        await sub.post("/events", { ...event, revision: 2 });
        await allSent();

        const [{ title, priority, authorization, path, body }, ...others] = inbox.taken;
        assert.deepEqual(
            [title, priority, path, others],
            ["A person was seen at home", "5", "/home", []]
        );
        assert.equal(authorization, `Basic ${btoa(`owner:${PASSWORD}`)}`);
        assert.match(body, /Mar 2030.* \d\d:\d\d:43 /);
    });

    test("an armed phone that goes silent is told of with no phone asking, and an idle one is not", async (t) => {
        const { server, sub, inbox } = await alerted(t);
        server.advanceClock(6 * MINUTE_MS);
        await sub.heartbeat();
        await sub.report("armed");
        server.advanceClock(6 * MINUTE_MS);
        await until(() => inbox.taken.length === 2);
        assert.deepEqual(inbox.titles(), [
            "Away mode started at the sub phone",
            "The armed sub phone went offline"
        ]);
    });

    for (const everyMin of [5, 31, 61, 125]) {
        test(`a cat every ${everyMin} minutes gives a handful in a day, and holds back no person`, async (t) => {
            const { server, sub, inbox, allSent } = await alerted(t);
            for (let minutes = 0; minutes < 24 * 60; minutes += everyMin) {
                await sub.detect();
                server.advanceClock(everyMin * MINUTE_MS);
            }
            await sub.detect(PERSON);
            await allSent();
            const count = (title) =>
                inbox.titles().filter((each) => each === title).length;
            assert.ok(
                count("Motion detected at home") >= 1 &&
                    count("Motion detected at home") <= 6,
                inbox.titles().join()
            );
            assert.equal(count("A person was seen at home"), 1);
        });
    }

    test("events from before sending was on are no news, and with it off none is told", async (t) => {
        const { server, main, sub, inbox, allSent } = await alerted(t);
        await sub.post("/events", storedEvent(server.now() - HOUR_MS, PERSON));
        await main.put("/settings", { syncToMain: false });
        await refused(sub.detect(PERSON), 409, "sendingOff");
        await allSent();
        assert.deepEqual(inbox.titles(), ["Sending was turned off on the main phone"]);
        assert.equal((await main.poll()).changes.events[0].isNew, false);
    });

    test("they outlast a failing receiver and a restart, the person first, and no word shows the password", async (t) => {
        const logged = t.mock.method(console, "error", () => {});
        const DATA_DIR = tempFolder(t);
        const { server, main, sub, inbox } = await alerted(t, { DATA_DIR });
        inbox.status = 503;
        await sub.report("armed");
        await sub.detect(PERSON);
        await until(async () => (await main.get("/alerts")).lastFailure);
        const status = await main.get("/alerts");
        assert.deepEqual(
            [status.channel, status.waiting, status.lastFailure.message],
            ["http", 2, "The receiver answered 503."]
        );
        await refused(main.post("/alerts/test"), 502, "alertFailed", /503/);
        assert.doesNotMatch(
            JSON.stringify([status, logged.mock.calls.map((call) => call.arguments)]),
            /s3cret/
        );

        await server.stop();
        inbox.status = 200;
        await serve(t, {
            env: { DATA_DIR, NOTIFY_URL: inbox.url },
            at: server.now() + MINUTE_MS
        });
        await until(() => inbox.taken.length === 2);
        assert.deepEqual(inbox.titles(), [
            "A person was seen at home",
            "Away mode started at the sub phone"
        ]);
    });

    test("mail goes to NOTIFY_TO, and a refused login is named", async (t) => {
        const mails = [];
        let password = PASSWORD;
        const smtp = new SMTPServer({
            disabledCommands: ["STARTTLS"],
            allowInsecureAuth: true,
            onAuth: (auth, session, done) =>
                auth.password === password
                    ? done(null, { user: auth.username })
                    : done(new Error("No")),
            onData: async (stream, { envelope }, done) => {
                mails.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
                done();
            }
        });
        await once(smtp.listen(0, "127.0.0.1"), "listening");
        t.after(() => smtp.close());
        const NOTIFY_URL = `smtp://${LOGIN}@127.0.0.1:${smtp.server.address().port}`;
        const { main, sub } = await servePair(t, {
            env: { NOTIFY_URL, NOTIFY_TO: "owner@home.test" }
        });

        await sub.detect(PERSON);
        await until(() => mails.length === 1);
        assert.equal(mails[0].to, "owner@home.test");
        assert.match(mails[0].text, /^Subject: A person was seen at home/m);
        password = "changed";
        await refused(
            main.post("/alerts/test"),
            502,
            "alertFailed",
            /refused the user name or password/
        );
    });
});

test("with no NOTIFY_URL nothing is queued, and the test says what to set", async (t) => {
    const { main, sub } = await servePair(t);
    await sub.detect(PERSON);
    const { channel, waiting } = await main.get("/alerts");
    assert.deepEqual([channel, waiting], [null, 0]);
    await refused(main.post("/alerts/test"), 503, "alertsNotSet", /NOTIFY_URL/);
});

test("a bad value is named, and not quoted", () => {
    for (const [env, message] of [
        [{ NOTIFY_URL: "owner:s3cret@localhost/home" }, /^NOTIFY_URL must be/],
        [{ NOTIFY_URL: "ftp://owner:s3cret@localhost" }, /^NOTIFY_URL must be/],
        [{ NOTIFY_URL: "http://owner:12/s3cret@localhost" }, /^NOTIFY_URL must have %23/],
        [{ NOTIFY_URL: "smtp://owner:s3cret@localhost" }, /needs NOTIFY_TO/],
        [{ NOTIFY_URL: "smtp://localhost", NOTIFY_TO: "owner" }, /^NOTIFY_TO must be/],
        [{ NOTIFY_TO: "owner@home.test" }, /^NOTIFY_TO needs/]
    ]) {
        assert.throws(
            () => readConfig(env),
            (error) => message.test(error.message) && !error.message.includes("s3cret"),
            JSON.stringify(env)
        );
    }
});

test("every trouble has words for itself and its all-clear that fit in an http header", () => {
    for (const code of Object.keys(TROUBLES)) {
        for (const type of ["trouble", "allClear"])
            assert.match(describeNotice({ type, code }).title, /^[ -~]+$/);
    }
});
