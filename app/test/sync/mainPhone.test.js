import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { phone } from "../support/phone/index.js";
import { services } from "../support/services.js";
import { jpeg } from "./support/otherPhone.js";
import {
    MINUTE,
    POLL,
    SECOND,
    dispatch,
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

const WEEK = 7 * 24 * 60 * MINUTE;

const shown = () =>
    require("@/sync/main/subPhoneStatus").describeSubPhone(
        rig.app.queryClient.getQueryData(rig.app.SUB_PHONE_QUERY.queryKey),
        state().connection,
        Date.now()
    );

const listQuery = () => ({
    ...rig.app.remoteEvents.queryOptions,
    queryKey: rig.app.remoteEvents.keys.list("all"),
    queryFn: ({ pageParam }) => rig.app.remoteEvents.page({ cursor: pageParam }),
    initialPageParam: null
});
const loadList = async () =>
    (await rig.app.queryClient.fetchInfiniteQuery(listQuery())).pages[0].events;
const cachedList = () =>
    rig.app.queryClient.getQueryData(listQuery().queryKey).pages[0].events;

const openPhoto = async (event) => {
    const { uri } = await rig.app.remoteEvents.openMedia(event, event.photos[0]);
    return readFileSync(fileURLToPath(uri));
};

beforeEach(() => pair("main"));

describe("the sub phone's state", () => {
    test("it is armed only while something is watching", async () => {
        await rig.other.report("armed", "manual", { motion: "denied", sound: "on" });
        await pass(POLL);
        expect(shown()).toMatchObject({ title: "Armed", body: "Monitoring sound only." });

        await rig.other.report("armed", "manual", { motion: "denied", sound: "down" });
        await pass(POLL);
        expect(shown()).toMatchObject({
            title: "Paused",
            body: expect.stringMatching(/Neither/)
        });
    });

    test("a trouble takes the green away, and is told with its all-clear", async () => {
        const report = (troubles) =>
            rig.other.call("PUT /state", {
                state: "armed",
                sensors: { motion: "down", sound: "on" },
                troubles
            });
        await report(["covered"]);
        await pass(POLL);
        expect(shown()).toMatchObject({
            title: "Armed",
            tone: "warning",
            troubles: [{ title: "The camera is covered" }]
        });
        await report([]);
        await pass(POLL);
        expect(shown().tone).toBe("monitoring");
        expect(noticeTitles().slice(1)).toEqual([
            "The camera is covered",
            "The camera sees again"
        ]);
    });

    test("an old answer is never passed off as the state", async () => {
        await rig.other.report("armed");
        await pass(POLL);
        phone.suspend(60 * MINUTE);
        expect(shown().title).toBe("Checking…");

        shape(/./, "down");
        await pass(POLL);
        expect(shown()).toMatchObject({ title: "Unknown", tone: "muted" });
    });
});

describe("the command that is shown", () => {
    const issue = (type) => dispatch(rig.app.issueCommand(type, "remote"));

    test.each([
        ["the server's clock went back an hour", -60 * MINUTE],
        ["the server forgot the older ones", WEEK + MINUTE]
    ])("is the newest, though %s", async (_, stepMs) => {
        await issue("disarm");
        await issue("arm");
        await rig.server.kill();
        await rig.server.advanceClock(stepMs);
        await rig.server.restart();
        const { id } = await issue("disarm");
        await pass(POLL);
        expect(state().connection.command).toMatchObject({ id, status: "pending" });
    });

    test("is not replaced by a late answer about an older one", async () => {
        const older = await issue("arm");
        await rig.server.advanceClock(SECOND);
        const { id } = await issue("disarm");
        await dispatch(require("@/state/connectionSlice").commandSeen(older));
        expect(state().connection.command.id).toBe(id);
    });
});

describe("notices", () => {
    test("changes made while the app was closed are each told once, in order", async () => {
        phone.kill();
        for (const mode of ["armed", "paused", "armed", "idle"]) {
            await rig.server.advanceClock(2 * MINUTE);
            phone.suspend(2 * MINUTE);
            await rig.other.report(mode);
        }
        await launch();
        await launch();
        expect(noticeTitles()).toEqual(
            ["started", "paused", "started", "stopped"].map(
                (verb) => `Away mode ${verb} at the sub phone`
            )
        );
        expect(toasts).toHaveLength(2);
    });

    test("an armed phone that goes offline, a pending command and its failure", async () => {
        await rig.other.report("armed");
        await pass(5 * MINUTE + POLL);
        expect(shown().title).toBe("Offline");
        await dispatch(rig.app.issueCommand("disarm", "siri"));
        expect(noticeTitles().at(-1)).toBe("Disarm command is pending");

        await rig.server.advanceClock(10 * MINUTE);
        await pass(POLL);
        expect(state().connection.command).toMatchObject({
            status: "failed",
            changedBy: "siri"
        });
        expect(noticeTitles()).toEqual([
            "Away mode started at the sub phone",
            "The armed sub phone went offline",
            "Disarm command is pending",
            "Sub phone didn't respond"
        ]);
    });

    test("a command is called pending only once it is overdue", async () => {
        await dispatch(rig.app.issueCommand("arm", "remote"));
        await pass(POLL);
        expect(noticeTitles()).toEqual([]);
        await pass(MINUTE);
        expect(noticeTitles()).toEqual(["Arm command is pending"]);
    });

    test("new detections are told together, and a backlog of older ones is not", async () => {
        await rig.other.detect(2 * SECOND);
        await rig.other.detect(SECOND);
        await pass(POLL);
        await rig.other.detect(60 * MINUTE);
        await pass(POLL);
        await rig.other.detect();
        await pass(POLL);
        expect(noticeTitles()).toEqual([
            "2 new detections at home",
            "Motion detected at home"
        ]);
    });

    test("off the screen, a notice is a notification and no toast", async () => {
        services.notificationAccess = "granted";
        phone.setAppState("background");
        await rig.other.report("armed");
        await pass(POLL);
        expect(services.notifications).toMatchObject([
            { title: "Away mode started at the sub phone" }
        ]);
        expect(toasts).toEqual([]);
    });
});

describe("events", () => {
    test("a photo is downloaded once, and then opens offline", async () => {
        const { id } = await rig.other.detect();
        const [event] = await loadList();
        await Promise.all([openPhoto(event), openPhoto(event)]);
        shape(/./, "down");
        expect(await rig.app.remoteEvents.get(id)).toEqual(event);
        expect(await openPhoto(event)).toEqual(jpeg());
        expect(requests(/photos/)).toHaveLength(1);
    });

    test("one deleted offline goes at once, never returns, and reaches the server", async () => {
        await rig.other.detect();
        const [event] = await loadList();
        await openPhoto(event);
        shape(/DELETE/, "down");
        await rig.app.remoteEvents.remove(event);
        await quiet();
        expect(cachedList()).toEqual([]);
        expect(phone.files()).toEqual([]);

        await launch();
        expect(await rig.other.events()).toHaveLength(1);
        expect(await loadList()).toEqual([]);
        expect(await rig.app.remoteEvents.get(event.id)).toBeNull();
        restoreNetwork();
        await pass(POLL);
        expect(await rig.other.events()).toEqual([]);
    });

    test("one deleted on the sub phone stays in this phone's list and files, with a notice", async () => {
        const { id } = await rig.other.detect();
        await openPhoto((await loadList())[0]);
        await rig.other.call(`DELETE /events/${id}`);
        await pass(POLL);
        expect(cachedList()).toHaveLength(1);
        expect(phone.files()).toHaveLength(1);
        expect(state().notices.list).toContainEqual(
            expect.objectContaining({
                title: "An event was deleted on the sub phone",
                href: `/events/${id}`
            })
        );
    });

    test("expired files are purged hourly and at launch, with no server", async () => {
        await rig.other.detect(WEEK - 30 * MINUTE);
        await rig.other.detect();
        for (const event of await loadList()) await openPhoto(event);
        shape(/./, "down");
        await phone.advance(61 * MINUTE);
        expect(cachedList()).toHaveLength(1);
        expect(phone.files()).toHaveLength(1);

        phone.suspend(WEEK);
        await launch();
        expect(phone.files()).toEqual([]);
    });

    test("they stay after the sub phone is unpaired, and go when this phone is", async () => {
        await rig.other.detect();
        await rig.app.unpair();
        await openPhoto((await loadList())[0]);
        await expect(dispatch(rig.app.issueCommand("arm", "siri"))).rejects.toThrow(
            /Pair/
        );

        await rig.app.disconnect();
        await quiet();
        expect(cachedList()).toEqual([]);
        expect(phone.files()).toEqual([]);
    });
});
