import { network } from "../support/network.js";
import { phone } from "../support/phone/index.js";
import { services } from "../support/services.js";
import {
    MINUTE,
    POLL,
    change,
    dispatch,
    launch,
    noticeTitles,
    pair,
    pass,
    quiet,
    restoreNetwork,
    rig,
    shape,
    state,
    wakeInBackground
} from "./support/rig.js";

const HOME = { latitude: 48.8566, longitude: 2.3522 };

const northOfHome = (metres) => ({ ...HOME, latitude: HOME.latitude + metres / 111_195 });

const report = async () => {
    require("expo-location").reportRegions();
    await quiet();
};

/** The owner is this many metres from home, or null where the phone cannot tell. */
const moveTo = (metres) => {
    services.position = metres === null ? null : northOfHome(metres);
    return report();
};

const commandTypes = async () => (await rig.other.commands()).map(({ type }) => type);

const shownNotifications = () =>
    services.notifications.map(({ title, body }) => `${title}: ${body}`);

const switchOnAt = async (metres) => {
    await pair("main");
    Object.assign(services, {
        locationAccess: "always",
        notificationAccess: "granted",
        position: northOfHome(metres)
    });
    await change({ ...HOME, radiusM: 200, autoSwitch: true });
};

test("Acceptance 9: leaving home arms the sub phone and notifies, with the app closed", async () => {
    await switchOnAt(0);
    await wakeInBackground();
    services.locked = true;
    await moveTo(230);

    const [command] = await rig.other.commands();
    expect(command).toMatchObject({
        type: "arm",
        changedBy: "geofence",
        status: "pending"
    });
    expect(shownNotifications()).toEqual([
        "You left home: The sub phone was told to start away mode."
    ]);
    expect(Object.keys(state().presence.last).sort()).toEqual(["at", "id", "kind"]);
    expect(JSON.stringify(network.log)).not.toMatch(/latitude|48\.85|2\.352/);

    await rig.other.report("armed", "geofence");
    await rig.other.call(`PUT /commands/${command.id}`, { status: "done" });
    await launch();
    expect(noticeTitles()).toEqual([
        "You left home",
        "Away mode started at the sub phone"
    ]);

    await wakeInBackground();
    await moveTo(20);
    expect(await commandTypes()).toEqual(["arm", "disarm"]);
});

test.each([0, 160, 5000])(
    "switching on or launching at %i m does nothing",
    async (metres) => {
        await switchOnAt(metres);
        await launch();
        await wakeInBackground();
        await report();
        expect(await commandTypes()).toEqual([]);
        expect(services.notifications).toEqual([]);
    }
);

test("leaving counts also when it was switched on near the edge", async () => {
    await switchOnAt(160);
    await moveTo(400);
    expect(await commandTypes()).toEqual(["arm"]);
});

test('"unknown" and a failed fix are no exit', async () => {
    await switchOnAt(0);
    await moveTo(null);
    const error = { code: 0, message: "The location is unknown." };
    require("expo-task-manager").executeTask(services.fence.taskName, null, error);
    await moveTo(0);
    expect(await commandTypes()).toEqual([]);
});

test("jitter at either circle switches once", async () => {
    await switchOnAt(0);
    for (const metres of [190, 210, 180, 215, 150, 205]) await moveTo(metres);
    expect(await commandTypes()).toEqual(["arm"]);
    for (const metres of [110, 130, 100, 170, 0]) await moveTo(metres);
    expect(await commandTypes()).toEqual(["arm", "disarm"]);
});

test("moving the home or its radius is no crossing", async () => {
    await switchOnAt(150);
    await change({ radiusM: 100 });
    await change({ ...northOfHome(150) });
    expect(await commandTypes()).toEqual([]);
    await moveTo(0);
    expect(await commandTypes()).toEqual(["arm"]);
});

test.each([
    ["offline", () => rig.server.advanceClock(6 * MINUTE)],
    [
        "idle and has just been locked",
        () =>
            rig.other.call(`PUT /devices/${rig.other.deviceId}/heartbeat`, {
                appForeground: false
            })
    ]
])(
    "the notice says that the command is pending when the sub phone is %s",
    async (_, lose) => {
        await switchOnAt(0);
        await lose();
        await wakeInBackground();
        await moveTo(500);
        expect(shownNotifications()).toEqual([
            expect.stringMatching(/^You left home.*pending/)
        ]);
    }
);

describe("a command that cannot be sent", () => {
    beforeEach(async () => {
        await switchOnAt(0);
        await wakeInBackground();
    });

    const leaveWith = (fault) => {
        shape(/./, fault);
        return moveTo(500);
    };

    test("is reported once, and sent at the next wake", async () => {
        await leaveWith("down");
        await wakeInBackground();
        await report();
        expect(shownNotifications()).toEqual([
            expect.stringMatching(/^Away mode may not have started/)
        ]);

        restoreNetwork();
        await wakeInBackground();
        await report();
        expect(await commandTypes()).toEqual(["arm"]);
    });

    test("is sent when the open app reaches the server again", async () => {
        await leaveWith("down");
        await launch();
        restoreNetwork();
        await pass(POLL);
        expect(await commandTypes()).toEqual(["arm"]);
    });

    test("is dropped if the owner came home unnoticed", async () => {
        await leaveWith("down");
        services.position = HOME;
        restoreNetwork();
        await launch();
        await pass(POLL);
        expect(await commandTypes()).toEqual(["disarm"]);
    });

    test("is dropped if the owner has given a command since", async () => {
        await leaveWith("down");
        await launch();
        restoreNetwork();
        await dispatch(rig.app.issueCommand("disarm", "remote"));
        await pass(POLL);
        expect(await commandTypes()).toEqual(["disarm"]);
    });

    test("is called a failure, with the reason, if the server refuses it", async () => {
        await rig.other.call(`DELETE /devices/${rig.other.deviceId}`);
        await moveTo(500);
        expect(shownNotifications()).toEqual([
            expect.stringMatching(/^Away mode did not start: .*sub phone/)
        ]);
    });

    test("is neither doubled nor called a failure if only its answer was lost", async () => {
        await leaveWith("loseAnswer");
        expect(shownNotifications()).toEqual([
            expect.stringMatching(/^Away mode may not have started/)
        ]);
        restoreNetwork();
        await launch();
        expect(await commandTypes()).toEqual(["arm"]);
    });

    test("is reported even if iOS suspends the app before the time-out", async () => {
        await leaveWith({ uploadMs: 100 * MINUTE });
        phone.kill();
        expect(services.notifications).toMatchObject([
            { title: "Away mode may not have started", afterSec: 20 }
        ]);
    });
});

test.each([
    ['"always"', { locationAccess: "whenInUse" }],
    ["Precise Location", { preciseLocation: false }]
])("losing %s turns auto switching off, with a notice", async (_, access) => {
    await switchOnAt(0);
    Object.assign(services, access);
    await launch();
    expect(state().settings.autoSwitch).toBe(false);
    expect(services.fence).toBeNull();
    expect(noticeTitles()).toEqual(["Auto switching was turned off"]);
});

test("unpairing removes the fence, and a sub phone never has one", async () => {
    await switchOnAt(0);
    expect(services.fence.regions).toHaveLength(2);
    await rig.app.unpair();
    await quiet();
    expect(services.fence).toBeNull();

    await pair("sub");
    services.locationAccess = "always";
    await change({ ...HOME, autoSwitch: true });
    expect(services.fence).toBeNull();
});
