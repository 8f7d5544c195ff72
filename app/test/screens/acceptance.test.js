import { fireEvent, screen } from "@testing-library/react-native";
import decodeJpeg from "jpeg-js/lib/decoder";

import { DAY, MINUTE, SECOND } from "@/config";

import { phone, room } from "../support/phone/index.js";
import {
    inspectClip,
    inspectPhoto,
    probe,
    readPhoneFile
} from "../support/phone/inspect.js";
import { relaunchApp, renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";

const armedApp = async () => {
    const app = await renderApp({ role: "sub" });
    await app.press("Arm away mode");
    await phone.advance(10 * SECOND);
    expect(screen.getByText("Monitoring – motion and sound")).toBeOnTheScreen();
    return app;
};

const disarm = async (app) => {
    await app.press("Disarm");
    await app.press("Stop monitoring");
    await phone.advance(5 * SECOND);
};

const rows = () => screen.queryAllByRole("button", { name: /Expires in/ });

const layOutPhotos = (app) =>
    app.perform(() =>
        fireEvent(screen.getByTestId("photos"), "layout", {
            nativeEvent: { layout: { width: 335, height: 188 } }
        })
    );

test("Acceptance 3: a wave makes one event with three photos and a silent clip", async () => {
    const app = await armedApp();
    const wavedAt = room.wave();
    await phone.advance(15 * SECOND);
    expect(screen.getByText(/· 1 event today$/)).toBeOnTheScreen();

    await app.press("Events");
    expect(rows()).toHaveLength(1);
    await app.press(/^Person · motion, /);
    await layOutPhotos(app);
    const photos = screen.getAllByLabelText(/^Photo \d of 3$/, {
        includeHiddenElements: true
    });
    expect(photos).toHaveLength(3);

    const [event] = (await app.archive.page()).events;
    for (const { localUri } of event.photos) {
        expect(inspectPhoto(readPhoneFile(`Documents/${localUri}`), wavedAt).hand).toBe(
            true
        );
    }
    const clip = inspectClip(readPhoneFile(`Documents/${event.clip.localUri}`));
    expect(clip.streams).toEqual(["h264"]);
    expect(Math.abs(clip.durationMs - 10 * SECOND)).toBeLessThanOrEqual(1.5 * SECOND);
});

test("Acceptance 4: motion twice within 30 s makes exactly one event", async () => {
    const app = await armedApp();
    room.wave();
    room.wave({ inMs: 15 * SECOND });
    await phone.advance(40 * SECOND);

    await app.press("Events");
    expect(rows()).toHaveLength(1);

    // The camera was still looking: after the cooldown, the same wave counts.
    room.wave();
    await phone.advance(10 * SECOND);
    expect(rows()).toHaveLength(2);
});

test("Acceptance 5: a clap makes a sound event, and no file holds audio", async () => {
    const app = await armedApp();
    room.clap();
    await phone.advance(15 * SECOND);

    await app.press("Events");
    expect(rows().map((row) => row.props.accessibilityLabel)).toEqual([
        expect.stringMatching(/^Sound[, ]/)
    ]);
    await app.press("Back");
    await disarm(app);

    const streams = phone.files().map((name) => probe(readPhoneFile(name)).streams);
    expect(streams.sort()).toEqual([["h264"], ["mjpeg"], ["mjpeg"], ["mjpeg"]]);
});

test("Acceptance 6: after another app, away mode is paused and offers Resume", async () => {
    const app = await armedApp();
    await app.setAppState("background");
    await phone.advance(5 * MINUTE);
    await app.setAppState("active");

    expect(app.store.getState().monitor.state).toBe("paused");
    expect(screen.getByText("Paused – not watching")).toBeOnTheScreen();
    expect(screen.getByText(/^Since 0?9:00/)).toBeOnTheScreen();
    expect(phone.held()).toMatchObject({ cameras: 0, microphones: 0 });

    await app.press("Resume");
    await phone.advance(10 * SECOND);
    expect(screen.getByText("Monitoring – motion and sound")).toBeOnTheScreen();
});

test("Acceptance 10: an event from 7 days and 1 minute ago is gone at launch", async () => {
    await renderApp({ role: "sub" });
    const [old, recent] = [eventFrom(7 * DAY + MINUTE), eventFrom(7 * DAY - 5 * MINUTE)];
    await storeEvents([old, recent]);
    expect(phone.files()).toHaveLength(8);

    const app = await relaunchApp({ url: "/events" });

    expect(rows()).toHaveLength(1);
    expect(await app.archive.count()).toBe(1);
    expect(phone.files()).toEqual(Array(4).fill(expect.stringContaining(recent.id)));
});

test("Acceptance 11: Save to Photos copies the photo in view, and a toast says so", async () => {
    const app = await armedApp();
    room.wave();
    await phone.advance(15 * SECOND);
    await disarm(app);
    await app.press("Events");
    await app.press(/^Person · motion, /);
    await layOutPhotos(app);

    await app.press("Show photo 2", "tab");
    await app.press("Save to Photos");
    expect(screen.getByText("Saved to Photos")).toBeOnTheScreen();
    await app.press("Save clip");

    const [{ photos, clip }] = (await app.archive.page()).events;
    const [photo, video] = require("expo-media-library").photoLibrary.assets;
    expect([photo.mediaType, video.mediaType]).toEqual(["image", "video"]);
    expect(decodeJpeg(photo.bytes).data).toEqual(
        decodeJpeg(readPhoneFile(`Documents/${photos[1].localUri}`)).data
    );
    expect(video.bytes).toEqual(readPhoneFile(`Documents/${clip.localUri}`));
});
