import { phone } from "../support/phone/index.js";
import {
    MINUTE,
    POLL,
    dispatch,
    launch,
    pair,
    pass,
    restoreNetwork,
    rig,
    shape,
    state
} from "./support/rig.js";

const WATCHING = { motion: "on", sound: "on" };

const changes = async () => (await rig.other.call("GET /state?cursor=0")).changes;

beforeEach(() => pair("sub"));

test.each([
    [{ view: "covered" }, "covered"],
    [{ view: "dark" }, "dark"],
    [{ motion: "down" }, "cameraStopped"],
    [{ battery: { level: 0.8, unplugged: true } }, "unplugged"],
    [{ battery: { level: 0.1, unplugged: true } }, "lowBattery"],
    [{ space: "full" }, "storageFull"],
    [{ failure: "Input/output error" }, "storageFailing"]
])("%j reaches the main phone as %s", async (sensors, code) => {
    await dispatch(rig.app.armed("manual"));
    await dispatch(rig.app.sensorsChanged({ ...WATCHING, ...sensors }));
    await pass(POLL);
    expect(await rig.other.state()).toMatchObject({ state: "armed", troubles: [code] });
    expect((await changes()).notices).toMatchObject([{ type: "trouble", code }]);
});

test("modes that came and went during an outage are reported afterwards, with their times", async () => {
    shape(/./, "down");
    const times = [];
    for (const action of [
        () => rig.app.armed("siri"),
        () => rig.app.disarmed("manual")
    ]) {
        await pass(MINUTE);
        await dispatch(action());
        times.push(state().monitor.changedAt);
    }
    await pass(MINUTE);
    phone.kill();
    restoreNetwork();
    await launch();
    await pass(POLL);

    expect((await changes()).modes).toMatchObject([
        { state: "armed", changedBy: "siri", changedAt: times[0] },
        { state: "idle", changedBy: "manual", changedAt: times[1] }
    ]);
    expect(state().connection.unreportedModes).toEqual([]);
});

test("failed tries at the lock are told, once a minute", async () => {
    require("expo-local-authentication").faceId.error = "authentication_failed";
    const fail = () =>
        expect(require("@/lock/askOwner").askOwner("Unlock")).rejects.toThrow();
    await fail();
    await fail();
    await pass(MINUTE);
    await fail();
    await pass(POLL);
    expect((await changes()).notices).toMatchObject([
        { type: "unlockFailed" },
        { type: "unlockFailed" }
    ]);
});

test("a PIN is stored hashed, slows after wrong tries and through a restart, and is reset by the main phone", async () => {
    const pin = () => require("@/lock/pin");
    await expect(pin().choosePin("12", "12")).rejects.toThrow("4 to 12 digits");
    await expect(pin().choosePin("805172", "805173")).rejects.toThrow("differ");
    await pin().choosePin("805 172", "８０５１７２");
    expect(JSON.stringify(state())).not.toContain("805172");

    for (const message of [/^Wrong PIN\.$/, /^Wrong PIN\.$/, "Try again in 30 s"])
        await expect(pin().checkPin("0000")).rejects.toThrow(message);
    await launch();
    await expect(pin().checkPin("805172")).rejects.toThrow("Too many wrong PINs");
    await pass(2 * POLL);
    await expect(pin().checkPin("0000")).rejects.toThrow("Try again in 1 min");
    await pass(MINUTE);
    await pin().checkPin("805172");

    await rig.other.call("POST /pin/reset");
    await pass(POLL);
    expect([state().pin.hash, state().settings.lockEvents]).toEqual([null, false]);

    // The same notice again, as a new connection would replay it.
    await pin().choosePin("1234", "1234");
    require("@/sync/client/connection").changeConnection({ cursor: "0" });
    await pass(POLL);
    expect(state().settings.lockEvents).toBe(true);
});
