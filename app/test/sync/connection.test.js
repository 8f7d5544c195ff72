import { network } from "../support/network.js";
import { phone } from "../support/phone/index.js";
import { signInOtherPhone } from "./support/otherPhone.js";
import {
    MINUTE,
    POLL,
    SECOND,
    change,
    detect,
    dispatch,
    install,
    launch,
    pair,
    pass,
    quiet,
    requests,
    restoreNetwork,
    rig,
    shape,
    startServer,
    state,
    toasts
} from "./support/rig.js";

const STAND_IN = { standIn: true };

const connect = async (server) => {
    await rig.app.connect(server.url, rig.app.readCode(server.setupCode));
    await quiet();
};

describe("signing in", () => {
    test("a phone with no server sends nothing", async () => {
        await install("sub");
        await detect();
        await pass(2 * MINUTE);
        expect(network.log).toEqual([]);
        expect(toasts).toEqual([]);
    });

    test("the setup code signs in without pairing, and lasts over a restart", async () => {
        await install("sub");
        await expect(
            rig.app.connect(rig.server.url, "WRONGWRONGWR")
        ).rejects.toMatchObject({
            code: "badCode",
            message: expect.stringContaining("not the setup code")
        });
        expect(state().connection.id).toBeNull();

        await connect(rig.server);
        await launch();
        expect((await rig.app.api.get("/state")).data.devices).toHaveLength(1);
        expect(state().connection).toMatchObject({ partnerId: null, offline: false });
        expect(requests(/auth\/session/)).toHaveLength(2);
    });

    test("a pairing whose answer was lost succeeds when tried again", async () => {
        await install("sub");
        const other = await signInOtherPhone(rig.server, "main");
        const code = rig.app.readCode((await other.call("POST /pairing/codes")).code);
        shape(/join/, "loseAnswer");
        await expect(rig.app.connect(rig.server.url, code)).rejects.toThrow(/reached/);

        restoreNetwork();
        await launch();
        await rig.app.connect(rig.server.url, code);
        await quiet();
        expect(state().connection.partnerId).toBe(other.deviceId);
    });

    test("a new address gets nothing of the old server's, and no events", async () => {
        await pair("sub");
        await change({ syncToMain: true });
        await detect();
        const { secret, deviceId } = JSON.parse(requests(/join/)[0].text);
        const [, token] = requests(/GET \/state/)[0].headers.authorization.split(" ");

        await rig.app.disconnect();
        const second = await startServer();
        await connect(second);
        await pass(MINUTE);

        const sent = network.log.filter(({ url }) => url.startsWith(`${second.url}/`));
        expect(sent.length).toBeGreaterThan(4);
        for (const old of [secret, token, deviceId, "/events"]) {
            expect(JSON.stringify(sent)).not.toContain(old);
        }
    });

    test("an unpaired phone is told, stops sending and stays out", async () => {
        await pair("sub");
        await change({ syncToMain: true });
        const { subDeviceId } = await rig.other.state();
        await rig.other.call(`DELETE /devices/${subDeviceId}`);
        await pass(POLL);

        expect(state().connection).toMatchObject({ id: null, partnerId: null });
        expect(state().settings.syncToMain).toBe(false);
        expect(toasts).toEqual([expect.stringMatching(/unpaired.*this phone only/)]);
        network.log.length = 0;
        await detect();
        await pass(2 * MINUTE);
        expect(network.log).toEqual([]);
    });

    test("a token that has run out is renewed in silence", async () => {
        await pair("sub");
        await rig.server.advanceClock(31 * 24 * 60 * MINUTE);
        await pass(POLL);
        expect(requests(/auth\/session/)).toHaveLength(1);
        expect(state().connection).toMatchObject({ prompt: null, offline: false });
        expect(toasts).toEqual([]);
    });

    test("a change of role whose answer was lost is finished at the next launch", async () => {
        await install("sub");
        await connect(rig.server);
        shape(/heartbeat/, "loseAnswer");
        await dispatch(rig.app.roleChosen("main"));
        restoreNetwork();
        await launch();
        expect(state().connection.role).toBe("main");
        expect(toasts).toEqual([]);
    });

    test("a lone phone changes role, and a paired one that does is unpaired", async () => {
        await install("sub");
        await connect(rig.server);
        await dispatch(rig.app.roleChosen(null));
        await dispatch(rig.app.roleChosen("main"));
        expect((await rig.app.api.get("/state")).data.devices[0].role).toBe("main");

        await pair("sub");
        await dispatch(rig.app.roleChosen("main"));
        expect(await rig.other.state()).toBeNull();
        expect(state().connection).toMatchObject({
            id: null,
            prompt: expect.stringMatching(/role/)
        });
    });
});

describe("the stand-in's faults", () => {
    test("a short delay is waited out", async () => {
        await pair("main", STAND_IN);
        await rig.server.setSwitches({ delayMs: 200 });
        await dispatch(rig.app.issueCommand("arm", "remote"));
        expect(state().connection).toMatchObject({
            offline: false,
            command: { type: "arm" }
        });
    });

    test.each([
        ["a time-out", { fault: "timeout" }],
        ["a delay of over 10 s", { delayMs: 30_000 }]
    ])("%s ends at 10 s and shows offline, until it is over", async (_, switches) => {
        await pair("main", STAND_IN);
        await rig.server.setSwitches(switches);
        shape(/./, "unanswered");
        const failure = rig.app.api.get("/events").catch((error) => error);
        await pass(10 * SECOND - 1);
        expect(state().connection.offline).toBe(false);
        await pass(1);
        expect(await failure).toMatchObject({ code: "timeout" });
        expect(state().connection.offline).toBe(true);

        await rig.server.setSwitches({ fault: null, delayMs: 0 });
        restoreNetwork();
        await pass(POLL);
        expect(state().connection.offline).toBe(false);
    });

    test("a 500 shows offline, loses nothing and raises no toast", async () => {
        await pair("sub", STAND_IN);
        await change({ syncToMain: true });
        await rig.server.setSwitches({ fault: "500" });
        await detect({ photos: 3 });
        await change({ motionSens: "high" });
        await pass(MINUTE);
        expect(state().connection.offline).toBe(true);

        await rig.server.setSwitches({ fault: null });
        await pass(POLL);
        expect(state().connection.offline).toBe(false);
        expect((await rig.other.events())[0].photos).toHaveLength(3);
        expect((await rig.other.settings()).motionSens).toBe("high");
        expect(toasts).toEqual([]);
    });

    test("one 401 gets a silent sign-in, even in the middle of an upload", async () => {
        await pair("sub", STAND_IN);
        await change({ syncToMain: true });
        shape(/photos/, { uploadMs: 100 });
        await detect();
        await rig.server.setSwitches({ fault: "401", times: 1 });
        for (let step = 0; step < 45; step++) await pass(5);

        expect(requests(/auth\/session/)).toHaveLength(1);
        expect(requests(/photos/)).toHaveLength(2);
        expect((await rig.other.events())[0].photos).toHaveLength(1);
        expect(toasts).toEqual([]);
    });

    test("a lasting 401 gets one silent sign-in, and then a prompt", async () => {
        await pair("main", STAND_IN);
        await rig.server.setSwitches({ fault: "401" });
        await Promise.allSettled([rig.app.api.get("/state"), rig.app.api.get("/events")]);
        await pass(MINUTE);
        expect(requests(/auth\/session/)).toHaveLength(1);
        expect(toasts).toEqual([expect.stringMatching(/^Sign in again/)]);

        await rig.server.setSwitches({ fault: null });
        await rig.app.signInAgain();
        expect(state().connection.prompt).toBeNull();
    });
});

describe("settings", () => {
    test("they merge field by field, even after an offline change and a restart", async () => {
        await pair("sub");
        shape(/./, "down");
        await change({ motionSens: "high" });
        await rig.other.call("PUT /settings", { soundSens: "low", cards: ["tasks"] });
        restoreNetwork();
        await launch();

        const merged = { motionSens: "high", soundSens: "low", cards: ["tasks"] };
        expect(state().settings).toMatchObject(merged);
        expect(await rig.other.settings()).toEqual({ ...merged, syncToMain: false });
    });

    test("the lock and the home's position belong to each phone", async () => {
        await pair("sub");
        await change({
            lockEvents: true,
            latitude: 51.5,
            longitude: -0.12,
            rotateSec: 20
        });
        await rig.other.call("PUT /settings", { lockEvents: false });
        await pass(POLL);
        expect(state().settings.lockEvents).toBe(true);
        expect(JSON.stringify(network.log)).not.toMatch(/lockEvents|latitude|longitude/);
    });

    test("a value that the server refuses is reported, and holds back no other", async () => {
        await pair("sub");
        await change({ rotateSec: 1, soundSens: "high" });
        await pass(POLL);
        expect((await rig.other.settings()).soundSens).toBe("high");
        expect(toasts).toEqual([expect.stringMatching(/not shared.*rotateSec/)]);
    });
});

describe("heartbeat and state", () => {
    const armWithSensors = async () => {
        await dispatch(rig.app.sensorsChanged({ motion: "starting" }));
        await dispatch(rig.app.arm("manual"));
        await dispatch(rig.app.sensorsChanged({ motion: "on", sound: "on" }));
    };

    test("a heartbeat goes every 60 s and commands are polled every 15 s", async () => {
        await pair("sub");
        network.log.length = 0;
        await pass(3 * MINUTE);
        expect(requests(/heartbeat/)).toHaveLength(3);
        expect(requests(/GET \/commands/)).toHaveLength(12);
        expect(requests(/PUT \/state/)).toHaveLength(0);
    });

    test("a heartbeat has the phone's time, for a server that lost its own", async () => {
        await pair("sub");
        await pass(MINUTE);
        const { text, at } = network.log.findLast(({ line }) => /heartbeat/.test(line));
        expect(Math.abs(Date.parse(JSON.parse(text).sentAt) - at)).toBeLessThan(1000);
    });

    test("each change is reported with no wait for a poll", async () => {
        await pair("sub");
        await armWithSensors();
        expect(await rig.other.state()).toMatchObject({
            state: "armed",
            changedBy: "manual"
        });
        await dispatch(rig.app.sensorsChanged({ view: "covered" }));
        expect((await rig.other.state()).sensors).toEqual({
            motion: "down",
            sound: "on"
        });
        await dispatch(rig.app.sensorsChanged({ sound: "down" }));
        expect(await rig.other.state()).toMatchObject({ reason: "noSensor" });

        phone.setAppState("background");
        await dispatch(rig.app.paused());
        const { state: shown, devices } = await rig.other.call("GET /state");
        expect(shown).toMatchObject({ state: "paused", reportedState: "paused" });
        expect(devices.find(({ role }) => role === "sub").appForeground).toBe(false);
    });

    test("a late report of working sensors is put right at the next poll", async () => {
        await pair("sub");
        await armWithSensors();
        await dispatch(rig.app.sensorsChanged({ motion: "down", sound: "down" }));
        const late = { state: "armed", sensors: { motion: "on", sound: "on" } };
        await rig.app.api.put("/state", late);
        await pass(POLL);
        expect(await rig.other.state()).toMatchObject({ reason: "noSensor" });
    });

    test("a phone that was killed while armed never shows as armed again", async () => {
        await pair("sub");
        await armWithSensors();
        phone.kill();
        await rig.server.advanceClock(6 * MINUTE);
        const { cursor } = await rig.other.call("GET /state");
        await launch();
        const { changes } = await rig.other.call(`GET /state?cursor=${cursor}`);
        expect(changes.modes.map((mode) => mode.state)).toEqual(["paused"]);
    });
});
