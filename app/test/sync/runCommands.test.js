import { network } from "../support/network.js";
import { phone } from "../support/phone/index.js";
import {
    MINUTE,
    POLL,
    SECOND,
    change,
    dispatch,
    launch,
    pair,
    pass,
    restoreNetwork,
    rig,
    shape,
    state
} from "./support/rig.js";

beforeEach(() => pair("sub"));

test("arm and disarm run at the next poll, with no countdown, and keep their cause", async () => {
    await change({ leaveDelaySec: 60 });
    await rig.other.command("arm", { changedBy: "geofence" });
    await pass(POLL);
    expect(state().monitor).toMatchObject({ state: "armed", changedBy: "geofence" });

    await rig.other.command("disarm");
    await pass(POLL);
    expect(state().monitor).toMatchObject({ state: "idle", changedBy: "remote" });
    expect(await rig.other.commands()).toMatchObject([
        { status: "done" },
        { status: "done" }
    ]);
});

test("of two pending commands only the newer runs", async () => {
    await rig.other.command("arm");
    await rig.other.command("disarm");
    await pass(POLL);
    expect(state().monitor).toMatchObject({ state: "idle", armedAt: null });
});

test("arm resumes a paused phone, whatever its clock says", async () => {
    await dispatch(rig.app.arm("manual"));
    await launch();
    expect(state().monitor.state).toBe("paused");
    phone.setWallClock(Date.now() + 3 * 24 * 60 * MINUTE);
    await rig.other.command("arm");
    await pass(POLL);
    expect(state().monitor.state).toBe("armed");
});

test("a phone that cannot watch fails the command, and says why", async () => {
    phone.settings.permissions = { camera: "denied", microphone: "denied" };
    await rig.other.command("arm");
    await pass(POLL);
    expect(await rig.other.commands()).toMatchObject([
        {
            failure: "refused",
            detail: expect.stringContaining("camera or the microphone")
        }
    ]);
});

test("a command that ran but whose finish was lost does not run again", async () => {
    shape(/PUT \/commands/, "down");
    await rig.other.command("arm");
    await pass(POLL);
    await dispatch(rig.app.disarm("manual"));

    restoreNetwork();
    await launch();
    expect(state().monitor.state).toBe("idle");
    expect(await rig.other.commands()).toMatchObject([{ status: "done" }]);
});

test("a command that expires while the app is suspended never runs", async () => {
    await rig.other.command("arm");
    network.shape = ({ line }) => {
        if (line === "GET /commands") phone.suspend(11 * MINUTE);
    };
    await pass(POLL);
    expect(state().monitor.state).toBe("idle");
});

test.each(["manual", "siri"])(
    "a held-up disarm does not undo a later %s arming",
    async (changedBy) => {
        shape(/./, "down");
        await rig.other.command("disarm");
        await pass(MINUTE);
        await dispatch(rig.app.arm(changedBy));
        restoreNetwork();
        await pass(POLL);
        expect(state().monitor.state).toBe("armed");

        await pass(10 * SECOND);
        await rig.other.command("disarm");
        await pass(POLL);
        expect(state().monitor.state).toBe("idle");
    }
);
