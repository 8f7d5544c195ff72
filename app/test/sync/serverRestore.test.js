import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { network } from "../support/network.js";
import { phone } from "../support/phone/index.js";
import { jpeg, mp4 } from "./support/otherPhone.js";
import {
    MINUTE,
    POLL,
    SECOND,
    addClip,
    change,
    detect,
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

let backup;

const whileStopped = async (work) => {
    await rig.server.kill();
    work(rig.server.dataDir);
    await rig.server.restart();
};

const backUp = async ({ withMedia = true } = {}) => {
    await whileStopped((dataDir) => cpSync(dataDir, backup, { recursive: true }));
    if (!withMedia) rmSync(join(backup, "media"), { recursive: true });
    await pass(POLL);
};

const restore = () =>
    whileStopped((dataDir) => {
        rmSync(dataDir, { recursive: true });
        cpSync(backup, dataDir, { recursive: true });
    });

const idsOnServer = async () => (await rig.other.events()).map(({ id }) => id);
const isSendingOnServer = async () => (await rig.other.settings()).syncToMain;

beforeEach(() => {
    backup = mkdtempSync(join(tmpdir(), "home-camera-backup-"));
});
afterEach(() => rmSync(backup, { recursive: true }));

describe("the sub phone", () => {
    const detectWithClip = async ({ isRequested }) => {
        const event = await detect({ photos: 3 });
        await addClip(event);
        await rig.app.archive.update(event.id, () => ({ label: "person", revision: 1 }));
        await quiet();
        if (isRequested) await rig.other.command("requestVideo", { eventId: event.id });
        await pass(POLL);
        return event;
    };

    beforeEach(async () => {
        await pair("sub");
        await change({ syncToMain: true });
    });

    test("sends lost photos and requested clips again, once, and not as news", async () => {
        const kept = await detectWithClip({ isRequested: true });
        await backUp();
        const requested = await detectWithClip({ isRequested: true });
        const unrequested = await detectWithClip({ isRequested: false });
        await restore();
        const { cursor } = await rig.other.call("GET /state");
        network.log.length = 0;
        await pass(2 * POLL);

        expect(await rig.other.events()).toMatchObject([
            { id: unrequested.id, syncState: "photosSynced", photos: { length: 3 } },
            { id: requested.id, syncState: "videoSynced", photos: { length: 3 } },
            { id: kept.id, syncState: "videoSynced", photos: { length: 3 } }
        ]);
        expect(requests(/PUT .events/)).toHaveLength(7);
        const { changes } = await rig.other.call(`GET /state?cursor=${cursor}`);
        expect(changes.notices).toEqual([]);
        expect(changes.events.map(({ isNew }) => isNew)).toEqual([false, false]);

        network.log.length = 0;
        await launch();
        await pass(POLL);
        expect(requests(/events/)).toEqual([]);
        expect(toasts).toEqual([]);
    });

    test("fills a backup that has no media folder", async () => {
        const { id } = await detectWithClip({ isRequested: true });
        await backUp({ withMedia: false });
        await restore();
        await pass(2 * POLL);
        expect(await rig.other.call(`GET /events/${id}/photos/2`)).toEqual(jpeg(2000, 2));
        expect(await rig.other.call(`GET /events/${id}/clip`)).toEqual(mp4());
    });

    test("finishes the resending after a kill", async () => {
        await backUp();
        const { id } = await detectWithClip({ isRequested: true });
        await restore();
        shape(/PUT .events/, "down");
        await pass(POLL);
        restoreNetwork();
        await launch();
        await pass(2 * MINUTE);
        expect(await rig.other.events()).toMatchObject([
            { id, syncState: "videoSynced" }
        ]);
    });

    test("does not bring back what the main phone deleted", async () => {
        await backUp();
        const [heard, unheard] = [await detect(), await detect()];
        await rig.other.call(`DELETE /events/${heard.id}`);
        await pass(POLL);
        await restore();
        await rig.other.call(`DELETE /events/${unheard.id}`);
        await pass(2 * POLL);
        expect(await idsOnServer()).toEqual([]);
        expect((await rig.app.archive.page()).events).toEqual([]);
    });

    test("sends nothing again after an ordinary restart", async () => {
        await detect();
        await pass(POLL);
        network.log.length = 0;
        await rig.server.restart();
        await pass(2 * POLL);
        expect(requests(/events|settings/)).toEqual([]);
    });

    test("keeps sending off, though the backup has it on", async () => {
        await backUp();
        await rig.other.call("PUT /settings", { syncToMain: false });
        await pass(POLL);
        await detect();
        await restore();
        await pass(2 * POLL);
        expect([state().settings.syncToMain, await isSendingOnServer()]).toEqual([
            false,
            false
        ]);
        expect(requests(/events/)).toEqual([]);
    });

    test("gives back its own settings, and leaves the main phone's alone", async () => {
        await backUp();
        await change({ motionSens: "high" });
        await restore();
        await rig.other.call("PUT /settings", { radiusM: 500 });
        await pass(2 * POLL);
        expect(await rig.other.settings()).toMatchObject({
            motionSens: "high",
            radiusM: 500,
            syncToMain: true
        });
    });
});

describe("the main phone", () => {
    const listed = async () => (await rig.app.remoteEvents.page()).events;

    beforeEach(() => pair("main"));

    test("repeats its deletes, and never lists what it deleted", async () => {
        const kept = await rig.other.detect(SECOND);
        await rig.other.detect();
        await backUp();
        await rig.app.remoteEvents.remove((await listed())[0]);
        await pass(POLL);
        const told = noticeTitles();
        await restore();
        expect(await idsOnServer()).toHaveLength(2);

        shape(/state/, "down");
        await launch();
        expect(await listed()).toMatchObject([{ id: kept.id }]);
        restoreNetwork();
        await pass(2 * POLL);
        expect(await idsOnServer()).toEqual([kept.id]);
        expect(noticeTitles()).toEqual(told);
    });

    test.each([
        ["chose", () => change({ syncToMain: true })],
        ["heard of", () => rig.other.call("PUT /settings", { syncToMain: true })]
    ])("does not undo a newer off with an on that it %s", async (_, turnOn) => {
        await turnOn();
        await backUp();
        expect(state().settings.syncToMain).toBe(true);
        await restore();
        await rig.other.call("PUT /settings", { syncToMain: false, motionSens: "high" });
        await pass(2 * POLL);
        expect(await rig.other.settings()).toMatchObject({
            syncToMain: false,
            motionSens: "high"
        });
        expect(state().settings.syncToMain).toBe(false);
    });

    test("gives back an on that is newer than the backup's off", async () => {
        await rig.other.call("PUT /settings", { syncToMain: false });
        await backUp();
        await change({ syncToMain: true, radiusM: 500 });
        await restore();
        await pass(2 * POLL);
        expect(await rig.other.settings()).toMatchObject({
            syncToMain: true,
            radiusM: 500
        });
    });

    test("hears what happens after the restore, though its cursor was further on", async () => {
        await backUp();
        for (const mode of ["armed", "idle"]) await rig.other.report(mode);
        await pass(POLL);
        phone.kill();
        await restore();
        await rig.other.report("armed");
        await launch();
        expect(noticeTitles()).toEqual(
            ["started", "stopped", "started"].map(
                (verb) => `Away mode ${verb} at the sub phone`
            )
        );
    });
});
