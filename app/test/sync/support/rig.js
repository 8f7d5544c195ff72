// The iPhone app's sync, with no screens, against a real server on loopback. The phone has
// fake timers, and `pass` moves the server's clock in step.
import { randomUUID } from "node:crypto";

import { spawnServer } from "home-camera-server/testing";

import { network } from "../../support/network.js";
import { settle } from "../../support/phone/clock.js";
import { phone } from "../../support/phone/index.js";
import { resetServices, services } from "../../support/services.js";
import { jpeg, mp4, newEvent, signInOtherPhone } from "./otherPhone.js";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const POLL = 15 * SECOND;

const QUIET_TURNS = 4;

/** The toasts shown so far, each "title: description". */
export const toasts = [];

/** `server`, `other` (the partner phone) and `app` (this launch's modules). */
export const rig = {};

const servers = [];

const showToast = (title, { description }) => toasts.push(`${title}: ${description}`);
jest.doMock("sonner-native", () => ({
    toast: Object.assign(showToast, { error: showToast })
}));

/** Waits, with no time passing, until the phone and the server have nothing left to do. */
export const quiet = async () => {
    for (let turns = 0; turns < QUIET_TURNS; turns++) {
        await settle();
        if (network.busy.size > 0) turns = -1;
    }
};

/** Lets `ms` pass on the phone and on the server. */
export const pass = async (ms) => {
    await quiet();
    for (let left = ms; left > 0; left -= 5 * SECOND) {
        const step = Math.min(left, 5 * SECOND);
        await rig.server.advanceClock(step);
        jest.advanceTimersByTime(step);
        await quiet();
    }
};

/** Kills the app, and starts a process that loads only what app/index.js loads. */
export const wakeInBackground = async () => {
    await phone.relaunch();
    phone.setAppState("background");
    require("@/sync/main/geofenceTask");
    rig.app = { ...require("@/state") };
};

/** Kills the app and opens it again. `before(app)` runs before the sync starts. */
export const launch = async (before) => {
    await phone.relaunch();
    require("@/sync/main/geofenceTask");
    const app = Object.assign(
        {},
        ...[
            ...["state", "events/archive", "away/arming", "away/awayMode"],
            ...["monitor", "profile", "sensors", "settings"].map(
                (n) => `state/${n}Slice`
            ),
            ...["address", "api", "session"].map((name) => `sync/client/${name}`),
            ...[
                "sync",
                "sync/syncCycle",
                "sync/main/commands",
                "sync/main/subPhoneQuery"
            ],
            ...["events/remoteEvents", "utils/queryClient", "capture/archive"]
        ].map((path) => require(`@/${path}`))
    );
    rig.app = app;
    await app.restoreState();
    await before?.(app);
    app.startSync();
    await quiet();
};

export const state = () => rig.app.store.getState();

export const dispatch = async (action) => {
    const result = await rig.app.store.dispatch(action);
    await quiet();
    return result;
};

export const change = (settings) => dispatch(rig.app.settingsChanged(settings));

/** The requests whose "METHOD /path" matches. */
export const requests = (pattern) => network.log.filter(({ line }) => pattern.test(line));

/** Gives the matching requests a `network.shape`, and leaves the others alone. */
export const shape = (pattern, how) => {
    network.shape = ({ line }) => (pattern.test(line) ? how : null);
};

export const restoreNetwork = () => shape(/./, null);

export const noticeTitles = () =>
    state()
        .notices.list.map(({ title }) => title)
        .reverse();

/** Another server, which ends with the test. */
export const startServer = async (options) => {
    servers.push(await spawnServer(options));
    return servers.at(-1);
};

/** A new install in `role`, and a server that it is not yet connected to. */
export const install = async (role, serverOptions) => {
    jest.useRealTimers();
    const now = Date.now();
    rig.server = await startServer(serverOptions);
    phone.switchOn();
    phone.setWallClock(now);
    resetServices();
    await phone.reinstall();
    Object.assign(network, { log: [], shape: () => null });
    toasts.length = 0;
    await launch((app) => app.store.dispatch(app.roleChosen(role)));
};

/** A new install in `role`, paired with `rig.other`. */
export const pair = async (role, serverOptions) => {
    await install(role, serverOptions);
    rig.other = await signInOtherPhone(rig.server, role === "sub" ? "main" : "sub");
    const { code } = await rig.other.call("POST /pairing/codes");
    await rig.app.connect(rig.server.url, rig.app.readCode(code));
    await quiet();
};

/** Stores one more photo of an event, as capture does. */
export const addPhoto = (event, index, bytes = jpeg(2000, index)) => {
    const name = rig.app.photoName(event, index);
    const photo = { id: randomUUID(), eventId: event.id, index, localUri: name };
    const withPhoto = ({ photos }) => ({ photos: [...photos, photo] });
    return rig.app.archive.update(event.id, withPhoto, { name, bytes });
};

/** Stores an event's clip, as capture does. */
export const addClip = (event, bytes = mp4()) => {
    const name = rig.app.clipName(event);
    const clip = { id: randomUUID(), localUri: name, durationSec: 10, preRollSec: 5 };
    const withClip = () => ({ clip, clipStatus: "kept" });
    return rig.app.archive.update(event.id, withClip, { name, bytes });
};

/** Stores an event on the sub phone, and lets the sync do what it will. */
export const detect = async ({ agoMs, photos = 1, bytes } = {}) => {
    const event = { ...newEvent(agoMs), syncState: "local", photos: [] };
    await rig.app.archive.add(event);
    for (let index = 0; index < photos; index++) await addPhoto(event, index, bytes);
    await quiet();
    return event;
};

afterEach(async () => {
    phone.kill();
    await Promise.all(servers.splice(0).map((server) => server.stop()));
    services.runningTasks.clear();
    network.busy.clear();
});
