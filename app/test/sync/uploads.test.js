import { network } from "../support/network.js";
import { phone } from "../support/phone/index.js";
import { jpeg, mp4 } from "./support/otherPhone.js";
import {
    MINUTE,
    POLL,
    SECOND,
    addClip,
    addPhoto,
    change,
    detect,
    dispatch,
    launch,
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

const pairSending = async (serverOptions) => {
    await pair("sub", serverOptions);
    await change({ syncToMain: true });
};

const photoCounts = async () => (await rig.other.events()).map((e) => e.photos.length);

const requestVideo = ({ id }) => rig.other.command("requestVideo", { eventId: id });

describe("photos", () => {
    test("each goes as soon as it exists, once, and the clip stays", async () => {
        await pairSending();
        const event = await detect();
        expect(await photoCounts()).toEqual([1]);
        await addPhoto(event, 1);
        await addPhoto(event, 2);
        await addClip(event);
        await pass(MINUTE);
        await launch();

        expect(await rig.other.call(`GET /events/${event.id}/photos/2`)).toEqual(
            jpeg(2000, 2)
        );
        expect(requests(/photos/)).toHaveLength(3);
        expect(requests(/clip/)).toHaveLength(0);
        expect(JSON.stringify(network.log)).not.toContain("media/");
        const stored = await rig.app.archive.get(event.id);
        expect(stored.syncState).toBe("photosSynced");
        expect(stored.photos.every(({ cloudAssetId }) => cloudAssetId)).toBe(true);
    });

    test("the label and later photos follow, and a displaced one leaves the server", async () => {
        await pairSending();
        const event = await detect();
        const review = (index, fields) => {
            const name = rig.app.photoName(event, index);
            const laterPhotos = [{ index, offsetMs: index * 4000, localUri: name }];
            const change = () => ({
                ...fields,
                laterPhotos,
                cover: index,
                revision: index
            });
            return rig.app.archive.update(event.id, change, {
                name,
                bytes: jpeg(2000, index)
            });
        };
        await review(3, { label: "pet" });
        await quiet();
        // The second is displaced before it can be sent.
        await review(4, { label: "pet" });
        await review(5, { label: "person", checked: true });
        await quiet();

        const [sent] = await rig.other.events();
        expect(sent).toMatchObject({
            label: "person",
            checked: true,
            cover: 5,
            laterPhotos: [{ index: 5, offsetMs: 20_000 }]
        });
        expect(await rig.other.call(`GET ${sent.laterPhotos[0].url}`)).toEqual(
            jpeg(2000, 5)
        );
        expect(toasts).toEqual([]);
    });

    test('a trigger that later becomes "both" follows', async () => {
        await pairSending();
        const { id } = await detect();
        await rig.app.archive.update(id, () => ({ trigger: "both" }));
        await quiet();
        expect((await rig.other.events())[0].trigger).toBe("both");
    });

    test("with sending off nothing about events leaves, not even a delete", async () => {
        await pair("sub");
        const { id } = await detect({ photos: 3 });
        await pass(MINUTE);
        await rig.app.archive.remove(id);
        await launch();
        expect(requests(/events/)).toEqual([]);
    });

    test("none is taken once the main phone has turned sending off, polled or not", async () => {
        await pairSending();
        await rig.other.call("PUT /settings", { syncToMain: false });
        await detect({ photos: 3 });
        expect(await rig.other.events()).toEqual([]);
        expect(requests(/photos/)).toEqual([]);
        expect(state().settings.syncToMain).toBe(false);

        await change({ syncToMain: true });
        expect(await photoCounts()).toEqual([3]);
        expect(toasts).toEqual([]);
    });

    test("one stored just as sending is turned on does not turn it off again", async () => {
        await pair("sub");
        shape(/./, "down");
        await change({ syncToMain: true });
        restoreNetwork();
        await detect();
        await pass(POLL);
        expect(await photoCounts()).toEqual([1]);
        expect(state().settings.syncToMain).toBe(true);
    });

    test("sending stays off after a kill between the two writes that store it", async () => {
        await pairSending();
        const storage = require("@react-native-async-storage/async-storage");
        const { setItem } = storage;
        storage.setItem = async (...args) => {
            await setItem(...args);
            storage.setItem = () => new Promise(() => {});
        };
        shape(/./, "down");
        await change({ syncToMain: false });
        restoreNetwork();
        await launch(() => detect());
        expect(state().settings.syncToMain).toBe(false);
        expect(requests(/events/)).toEqual([]);
    });

    test("turning sending off stops the upload under way, and the queue", async () => {
        await pairSending();
        shape(/photos/, { uploadMs: 100 * SECOND });
        await detect({ photos: 3 });
        await pass(20 * SECOND);
        await change({ syncToMain: false });
        network.log.length = 0;
        await pass(3 * MINUTE);
        await launch();
        expect(requests(/events/)).toEqual([]);
        expect(await photoCounts()).toEqual([0]);

        restoreNetwork();
        await change({ syncToMain: true });
        expect(await photoCounts()).toEqual([3]);
    });

    test("an event stored just before a kill is sent at the next launch", async () => {
        await pairSending();
        await launch(() => detect({ photos: 2 }));
        expect(await photoCounts()).toEqual([2]);
    });

    test("a kill in the middle of an upload loses nothing", async () => {
        await pairSending();
        shape(/photos\/1/, { uploadMs: MINUTE });
        await detect({ photos: 3 });
        restoreNetwork();
        await launch();
        expect(await photoCounts()).toEqual([3]);
        expect(requests(/photos\/0/)).toHaveLength(1);
    });

    test("a backlog goes newest first, rests while armed, and yields to a new event", async () => {
        await pair("sub");
        const old = [];
        for (let age = 1; age <= 70; age++)
            old.push(await detect({ agoMs: age * MINUTE }));
        await dispatch(rig.app.arm("manual"));
        await change({ syncToMain: true });
        expect(await photoCounts()).toHaveLength(30);

        const fresh = await detect();
        await pass(POLL);
        const order = requests(/photos/).map(({ line }) => line.split("/")[2]);
        expect(order).toEqual(old.toSpliced(30, 0, fresh).map(({ id }) => id));
    });

    test("a phone whose clock is days out still has its events dated rightly", async () => {
        await pairSending();
        const trueNow = Date.now();
        phone.setWallClock(trueNow - 9 * 24 * 60 * MINUTE);
        await detect();
        const [event] = await rig.other.events();
        expect(Math.abs(Date.parse(event.detectedAt) - trueNow)).toBeLessThan(5 * MINUTE);
        expect(event.photos).toHaveLength(1);
    });
});

describe("back-off", () => {
    test("tries come after 1, 2, 4 … 60 minutes, through restarts", async () => {
        await pairSending();
        shape(/photos/, "down");
        await detect();
        const waits = [1, 2, 4, 8, 16, 32, 60, 60];
        for (const [index, minutes] of waits.entries()) {
            phone.suspend(minutes * MINUTE - POLL - SECOND);
            await launch();
            await pass(POLL);
            expect(requests(/photos/)).toHaveLength(index + 1);
            await pass(POLL);
            expect(requests(/photos/)).toHaveLength(index + 2);
        }
    });

    test("a waiting event holds up no other, and setting the clock back ends no queue", async () => {
        await pairSending();
        shape(/photos/, "down");
        await detect({ agoMs: SECOND });
        restoreNetwork();
        await detect();
        expect(await photoCounts()).toEqual([1, 0]);

        phone.setWallClock(Date.now() - 24 * 60 * MINUTE);
        await pass(POLL);
        expect(await photoCounts()).toEqual([1, 1]);
    });

    test("it ends with the event's life", async () => {
        await pairSending();
        shape(/photos/, "down");
        await detect({ agoMs: 7 * 24 * 60 * MINUTE - 2 * MINUTE });
        await pass(8 * MINUTE);
        expect(requests(/photos/)).toHaveLength(2);
    });

    test("a full quota means local only, with one warning, until there is room", async () => {
        await pairSending({ env: { QUOTA_MB: "1" } });
        const bytes = jpeg(600_000);
        const first = await detect({ agoMs: SECOND, bytes });
        const second = await detect({ bytes });
        await pass(MINUTE);
        expect(state().connection).toMatchObject({ quotaFull: true, offline: false });
        expect(toasts).toEqual([expect.stringMatching(/^Local only/)]);
        expect((await rig.app.archive.get(second.id)).syncState).toBe("local");

        await rig.other.call(`DELETE /events/${first.id}`);
        await pass(2 * MINUTE + POLL);
        expect(await photoCounts()).toEqual([1]);
        expect(state().connection.quotaFull).toBe(false);
    });
});

describe("clips", () => {
    test("one that is asked for before it exists goes when it does", async () => {
        await pairSending();
        const event = await detect();
        await requestVideo(event);
        await pass(POLL);
        await addClip(event);
        await pass(POLL);
        expect(await rig.other.call(`GET /events/${event.id}/clip`)).toEqual(mp4());
        expect(await rig.other.commands()).toMatchObject([{ status: "done" }]);
        expect((await rig.app.archive.get(event.id)).syncState).toBe("videoSynced");
    });

    test("one that takes minutes gets through, and new photos pass it", async () => {
        await pairSending();
        const event = await detect({ agoMs: SECOND });
        await addClip(event);
        await requestVideo(event);
        shape(/clip/, { uploadMs: 200 * SECOND });
        await pass(MINUTE);
        await detect();
        expect(await photoCounts()).toEqual([1, 1]);

        await pass(4 * MINUTE);
        expect(requests(/clip/)).toHaveLength(1);
        expect(await rig.other.commands()).toMatchObject([{ status: "done" }]);
    });

    test("one that stalls is given up and tried again", async () => {
        await pairSending();
        const event = await detect();
        await addClip(event);
        await requestVideo(event);
        shape(/clip/, { uploadMs: 1000 * MINUTE });
        await pass(POLL);
        restoreNetwork();
        await pass(2 * MINUTE + POLL);
        expect(requests(/clip/)).toHaveLength(2);
        expect(await rig.other.commands()).toMatchObject([{ status: "done" }]);
    });

    test("with sending off the request is refused, with the reason", async () => {
        await pairSending();
        const event = await detect();
        await addClip(event);
        await rig.other.call("PUT /settings", { syncToMain: false });
        await requestVideo(event);
        await pass(POLL);
        expect(requests(/clip/)).toEqual([]);
        expect(await rig.other.commands()).toMatchObject([
            { failure: "refused", detail: "Sending is off on the sub phone." }
        ]);
    });
});

describe("deletes", () => {
    const finished = async (options) => {
        const event = await detect(options);
        await addClip(event);
        await quiet();
        return event;
    };
    const deleteNotices = async () =>
        (await rig.other.call("GET /state?cursor=0")).changes.notices.filter(
            ({ type }) => type === "deleted"
        );
    const listed = async () => (await rig.app.archive.page()).events;

    test("one removes this phone's copy alone, and is told after a restart even with sending off", async () => {
        await pairSending();
        const { id } = await finished();
        await change({ syncToMain: false });
        shape(/./, "down");
        await rig.app.archive.remove(id);
        await quiet();
        expect(phone.files()).toEqual([]);
        restoreNetwork();
        await launch();
        expect(await photoCounts()).toEqual([1]);
        expect(await deleteNotices()).toMatchObject([{ eventId: id }]);
    });

    test("the word of one is not lost to a kill as the event leaves the archive", async () => {
        await pairSending();
        const event = await finished();
        rig.app.archive.subscribe(() => phone.kill());
        require("@/events/localEvents").localEvents.remove(event);
        await quiet();
        await launch();
        expect(await rig.app.archive.get(event.id)).toBeNull();
        expect(await deleteNotices()).toHaveLength(1);
    });

    test.each([
        ["in the middle of an upload", { uploadMs: 20 * SECOND }],
        ["while the server is away", "down"]
    ])("one %s hides the event at once, and its photos still go out", async (_, how) => {
        await pairSending();
        shape(how === "down" ? /events/ : /photos/, how);
        const { id } = await finished({ photos: 3 });
        await rig.app.archive.remove(id);
        expect([
            await listed(),
            await require("@/events/localEvents").localEvents.get(id)
        ]).toEqual([[], null]);

        await pass(30 * SECOND);
        restoreNetwork();
        await launch();
        await pass(3 * MINUTE);
        expect(await photoCounts()).toEqual([3]);
        expect(await deleteNotices()).toHaveLength(1);
        expect(phone.files()).toEqual([]);
    });

    test("a person's clip goes at once if the main phone wants that, though the event is deleted", async () => {
        await pairSending();
        await rig.other.call("PUT /settings", { fetchPeopleClips: true });
        const event = await detect();
        await rig.app.archive.update(event.id, () => ({
            label: "person",
            checked: true,
            revision: 1
        }));
        await rig.app.archive.remove(event.id);
        await addClip(event);
        await quiet();
        expect(await rig.other.call(`GET /events/${event.id}/clip`)).toEqual(mp4());
    });

    test("the main phone's removes the sub phone's files, by poll or by upload", async () => {
        await pairSending();
        const [polled, uploading] = [await detect(), await detect()];
        await rig.other.call(`DELETE /events/${polled.id}`);
        await rig.other.call(`DELETE /events/${uploading.id}`);
        await addPhoto(uploading, 1);
        await quiet();
        expect(await rig.app.archive.get(uploading.id)).toBeNull();

        await pass(POLL);
        expect(phone.files()).toEqual([]);
        expect(await rig.other.events()).toEqual([]);
        expect(requests(/DELETE/)).toEqual([]);
    });
});
