import { phone } from "../support/phone/index.js";
import {
    MINUTE,
    POLL,
    change,
    dispatch,
    install,
    launch,
    noticeTitles,
    pair,
    pass,
    quiet,
    requests,
    restoreNetwork,
    rig,
    shape,
    state,
    toasts
} from "./support/rig.js";

const shownCommand = () =>
    require("@/sync/main/subPhoneStatus").describeCommand(state().connection, Date.now())
        ?.title;

const deviceCount = async () => (await rig.other.call("GET /state")).devices.length;

describe("disconnecting with no answer", () => {
    const disconnectWhile = async (how) => {
        await pair("main");
        shape(/./, how);
        await expect(rig.app.disconnect()).rejects.toThrow(/reached/);
        await quiet();
        expect(state().connection.id).toBeNull();
    };

    test.each(["down", "loseAnswer"])("is finished after a restart (%s)", async (how) => {
        await disconnectWhile(how);
        restoreNetwork();
        await launch();
        expect(await deviceCount()).toBe(1);
        expect(state().connection.untoldServers).toEqual([]);
    });

    test("is finished though the token has run out", async () => {
        await disconnectWhile("down");
        await rig.server.advanceClock(31 * 24 * 60 * MINUTE);
        restoreNetwork();
        await pass(POLL);
        expect(state().connection.untoldServers).toEqual([]);
        expect(
            requests(/auth|DELETE/)
                .slice(-3)
                .map(({ line }) => line.split(" ")[0])
        ).toEqual(["DELETE", "POST", "DELETE"]);
    });

    test("lets no wrong code back in", async () => {
        await disconnectWhile("down");
        restoreNetwork();
        for (const code of ["X", "WRONGWRONGWR", "WRONGWRO"]) {
            await expect(rig.app.connect(rig.server.url, code)).rejects.toThrow(/code/);
        }
        expect(state().connection.id).toBeNull();
        expect(await deviceCount()).toBe(1);
    });
});

test("a mistyped pairing code is not called a setup code", async () => {
    await install("main");
    await expect(rig.app.connect(rig.server.url, "K7QM2XP")).rejects.toThrow(
        /^A pairing code has 8 .* This has 7/
    );
    await expect(rig.app.connect(rig.server.url, "K7QM2XPD")).rejects.toThrow(
        /^That pairing code is wrong/
    );
});

describe("a lost answer", () => {
    const NOT_KNOWN = { title: "The result is not known yet" };

    test.each([
        ["loseAnswer", "Arm command was sent", "Arm command is pending", 1],
        ["down", "Arm command was not sent", undefined, 0]
    ])("to Arm (%s) ends in “%s”", async (how, notice, shown, count) => {
        await pair("main");
        shape(/./, how);
        await expect(
            dispatch(rig.app.issueCommand("arm", "remote"))
        ).rejects.toMatchObject(NOT_KNOWN);
        await pass(POLL);
        expect([shownCommand(), noticeTitles()]).toEqual([
            "Arm command is not confirmed",
            []
        ]);

        restoreNetwork();
        await launch();
        expect([shownCommand(), noticeTitles()]).toEqual([shown, [notice]]);
        expect(await rig.other.commands()).toHaveLength(count);
    });

    test.each([
        ["loseAnswer", "The phones are unpaired"],
        ["down", "The phones are still paired"]
    ])("to Unpair (%s) ends in “%s”", async (how, notice) => {
        await pair("main");
        shape(/./, how);
        await expect(rig.app.unpair()).rejects.toMatchObject(NOT_KNOWN);
        restoreNetwork();
        await pass(2 * POLL);
        expect(noticeTitles()).toEqual([notice]);
    });
});

test.each([
    ["in one poll", 0],
    ["in two polls", POLL]
])(
    "an expired Arm stays gone after arming and disarming by hand, %s",
    async (_, betweenMs) => {
        await pair("main");
        await dispatch(rig.app.issueCommand("arm", "remote"));
        await rig.server.advanceClock(10 * MINUTE);
        phone.suspend(10 * MINUTE);
        await pass(POLL);
        expect(shownCommand()).toBe("Sub phone didn't respond");

        await rig.other.report("armed");
        await pass(betweenMs);
        await rig.other.report("idle");
        await pass(POLL);
        expect(shownCommand()).toBeUndefined();
    }
);

describe("sending", () => {
    test("an on from an offline phone loses to a later off, and the owner is told", async () => {
        await pair("main");
        shape(/./, "down");
        await change({ syncToMain: true });
        await pass(MINUTE);
        await rig.other.call("PUT /settings", { syncToMain: false });
        restoreNetwork();
        await launch();
        expect((await rig.other.settings()).syncToMain).toBe(false);
        expect(state().settings.syncToMain).toBe(false);
        expect(noticeTitles()).toEqual(["Sending stays off"]);

        await change({ syncToMain: true });
        expect((await rig.other.settings()).syncToMain).toBe(true);
    });

    test("turning it on makes no news of old events", async () => {
        await pair("main");
        await change({ syncToMain: true });
        for (const minutes of [5, 6, 7]) await rig.other.detect(minutes * MINUTE);
        await pass(POLL);
        expect((await rig.app.remoteEvents.page()).events).toHaveLength(3);
        expect(noticeTitles()).toEqual([]);
    });
});

test("a feed's password is kept by the phone and not by the server", async () => {
    const feedUrl = "https://me:hunter2@news.example/rss";
    await pair("sub");
    await change({ feedUrl: "https://news.example/open" });
    await change({ feedUrl });
    await pass(POLL);
    expect(state().settings.feedUrl).toBe(feedUrl);
    expect(await rig.other.settings()).not.toHaveProperty("feedUrl");
});

test("a failed save is shown, holds the cursor and loses no notice", async () => {
    await pair("main");
    const { cursor } = state().connection;
    const storage = require("@react-native-async-storage/async-storage");
    storage.setItem = () => Promise.reject(new Error("The disk is full."));
    await rig.other.report("armed");
    await pass(2 * POLL);
    expect(toasts).toContain("Your changes are not saved: The disk is full.");
    expect(state().connection.cursor).toBe(cursor);
    expect(noticeTitles()).toEqual(["Away mode started at the sub phone"]);

    await launch();
    expect(noticeTitles()).toEqual(["Away mode started at the sub phone"]);
});
