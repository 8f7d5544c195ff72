import { screen } from "@testing-library/react-native";
import fc from "fast-check";
import { encode } from "jpeg-js";
import piexif from "piexifjs";

import { EVENTS, HOUR, MINUTE, SECOND } from "@/config";
import { sectionsOf } from "@/utils/eventRows";

import { phone, room } from "../support/phone/index.js";
import { relaunchApp, renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";
import { withEvents } from "../support/withEvents.js";

const BARE = { photos: [], clip: null, clipStatus: "noCamera" };
const pet = (minutes) => eventFrom(minutes * MINUTE, { ...BARE, label: "pet" });
const person = (minutes) =>
    eventFrom(minutes * MINUTE, { label: "person", trigger: "both" });
const pets = (from, count) => Array.from({ length: count }, (_, n) => pet(from + n));

const rowNames = () =>
    screen
        .queryAllByRole("button", { name: /Expires in|\d\+? events$/ })
        .map((row) => row.props.accessibilityLabel.replace(/, Expires.*/, ""));

test("one person among a cat's 130 events is on the first screen, and a run opens", async () => {
    const app = await withEvents(() => [...pets(1, 99), person(100), ...pets(101, 31)]);
    await phone.advance(SECOND);
    expect(rowNames()).toEqual([
        "Pet, 07:21–08:59, 99 events",
        "Person · motion and sound, 07:20",
        "Pet, 06:49–07:19, 31 events"
    ]);

    await app.press(/31 events/);
    expect(rowNames()[3]).toBe("Pet · motion, 07:19");
    await app.press(/31 events/);
    expect(rowNames()).toHaveLength(3);
});

test("a week of pets is not all read for the sake of one row", async () => {
    const app = await withEvents(() => pets(1, 8 * EVENTS.pageSize));
    await phone.advance(SECOND);
    expect(rowNames()).toEqual([expect.stringMatching(/, 150\+ events$/)]);
    await app.press("Show older events");
    expect(rowNames()).toEqual([expect.stringMatching(/, 240 events$/)]);
});

test("People lists people and unchecked events, follows labels, and steps through them alone", async () => {
    const app = await withEvents(() => [
        person(1),
        pet(2),
        eventFrom(3 * MINUTE, { checked: false }),
        pet(4),
        person(5)
    ]);
    await app.press("People", "radio");
    expect(rowNames()).toEqual([
        "Person · motion and sound, 08:59",
        "Motion · not checked, 08:57",
        "Person · motion and sound, 08:55"
    ]);

    await app.perform(() =>
        app.archive.update(app.events[2].id, () => ({ checked: true }))
    );
    expect(rowNames()).toHaveLength(2);

    await app.press(/08:59/);
    expect(screen.getByText("Today, 08:59:00")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next event" })).toBeDisabled();
    await app.press("Previous event");
    expect(screen.getByText("Today, 08:55:00")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Previous event" })).toBeDisabled();
});

test("a line marks what is new since the last look, and only once", async () => {
    const line = () => screen.queryByText(/new since you last looked/);
    const app = await withEvents(() => [person(60)]);
    expect(line()).toBeNull();
    await app.press("Back");
    await storeEvents([person(5)]);

    const again = await relaunchApp({ url: "/events" });
    expect(line()).toBeOnTheScreen();
    await again.press("Back");
    await again.open("/events");
    expect(line()).toBeNull();
});

test("folding hides no person or unchecked event, and loses or reorders none", () => {
    const kinds = [{ label: "person" }, { label: "pet" }, {}, { checked: false }];
    fc.assert(
        fc.property(
            fc.array(
                fc.tuple(fc.constantFrom(...kinds), fc.integer({ min: 1, max: 300 })),
                { maxLength: 30 }
            ),
            fc.nat(30),
            (steps, seenIndex) => {
                let minutes = 0;
                const events = steps.map(([kind, gap]) =>
                    eventFrom((minutes += gap) * MINUTE, kind)
                );
                const seenUntil = events[seenIndex]?.detectedAt;
                const rows = sectionsOf({
                    events,
                    gaps: [],
                    openedIds: [],
                    seenUntil,
                    now: Date.now()
                }).flatMap(({ data }) => data);

                const shownIn = (some) =>
                    some.flatMap((row) => row.events ?? row.event ?? []);
                expect(shownIn(rows)).toEqual(events);
                expect(
                    rows
                        .flatMap((row) => row.events ?? [])
                        .filter(({ label, checked }) => label === "person" || !checked)
                ).toEqual([]);
                const lineAt = rows.findIndex(({ type }) => type === "new");
                expect(shownIn(rows.slice(0, Math.max(0, lineAt)))).toHaveLength(
                    seenUntil ? seenIndex : 0
                );
            }
        )
    );
});

test("Save everything hands over each file, named and stamped with the time and zone at home", async () => {
    const app = await renderApp({ role: "sub" });
    const detectedAt = new Date(Date.now() - HOUR);
    detectedAt.setUTCMinutes(12, 7, 0);
    const event = eventFrom(Date.now() - detectedAt, { utcOffsetMin: 330 });
    const later = {
        ...event.photos[0],
        id: "later",
        index: 5,
        offsetMs: 12_000,
        localUri: "media/later.jpg"
    };
    await storeEvents([{ ...event, laterPhotos: [later] }]);
    const { data } = encode({ data: new Uint8Array(4 * 64), width: 8, height: 8 });
    await require("@/device/files").files.write(later.localUri, data);
    const before = phone.files();

    await app.open(`/events/${event.id}`);
    await app.press("Save everything");
    await phone.advance(SECOND);

    const local = new Date(detectedAt.getTime() + 330 * MINUTE).toISOString();
    const [day, hour] = [local.slice(0, 10), local.slice(11, 13)];
    const { assets } = require("expo-media-library").photoLibrary;
    expect(
        assets.map(({ name }) => name.replace(`home-camera-${day}-${hour}`, ""))
    ).toEqual([
        "4207+0530-1.jpg",
        "4207+0530-2.jpg",
        "4208+0530-3.jpg",
        "4219+0530-later-1.jpg",
        "4207+0530-clip.mp4"
    ]);
    piexif.TAGS.Exif[0x9011] = { type: "Ascii" };
    expect(piexif.load(assets[3].bytes.toString("latin1")).Exif).toMatchObject({
        0x9003: `${day.replaceAll("-", ":")} ${hour}:42:19`,
        0x9011: "+05:30"
    });
    expect(phone.files()).toEqual(before);
});

test("after disarming, the dashboard sums up, and the list has the time that a kill cost", async () => {
    const first = await renderApp({ role: "sub", device: { timeCode: false } });
    await first.press("Arm away mode");
    await phone.advance(5 * SECOND);
    room.wave();
    await phone.advance(26 * SECOND);
    phone.kill();
    phone.suspend(20 * MINUTE);

    const app = await relaunchApp();
    await app.press("Resume");
    await phone.advance(15 * SECOND);
    await app.press("Disarm");
    await app.press("Stop monitoring");
    for (const text of [
        /^Watched for 4\d s$/,
        "1 event, 1 with a person",
        "Not watching for 20 min"
    ]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }

    await app.press("See what happened");
    expect(screen.getByText("Not watching for 20 min from 09:00")).toBeOnTheScreen();
    expect(screen.getByText(/The app was closed or hidden/)).toBeOnTheScreen();
    await app.press("Back");
    expect(screen.queryByTestId("away-summary")).toBeNull();
});

test("a tapped notification opens its event", async () => {
    const app = await withEvents(() => [person(1)]);
    const href = `/events/${app.events[0].id}`;
    await app.perform(() =>
        require("expo-notifications").tapNotification({ data: { href } })
    );
    expect(app.pathname()).toBe(href);
});
