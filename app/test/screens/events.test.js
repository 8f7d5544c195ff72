import { fireEvent, screen } from "@testing-library/react-native";

import { DAY, EVENTS, HOUR, MINUTE } from "@/config";

import { phone } from "../support/phone/index.js";
import { renderApp } from "../support/renderApp.js";
import { eventFrom, storeEvents } from "../support/storedEvents.js";
import { withEvents } from "../support/withEvents.js";

const rowNames = () =>
    screen
        .queryAllByRole("button", { name: /Expires in/ })
        .map((row) => row.props.accessibilityLabel);

const loadedIds = () =>
    require("@/utils/queryClient")
        .queryClient.getQueryData(["localEvents", "list"])
        .pages.flatMap(({ events }) => events.map(({ id }) => id));

const bare = (agoMs) =>
    eventFrom(agoMs, { checked: false, photos: [], clip: null, clipStatus: "noCamera" });
const reachEnd = () => fireEvent(screen.getByTestId("events"), "endReached");

test("an empty list says so", async () => {
    await withEvents(() => []);
    expect(screen.getByText("No detections yet.")).toBeOnTheScreen();
});

test("rows are grouped by day, count down and go when they expire", async () => {
    await withEvents(() => [
        eventFrom(HOUR, { trigger: "both" }),
        eventFrom(10 * HOUR, { trigger: "sound" }),
        eventFrom(7 * DAY - 2.5 * MINUTE)
    ]);
    for (const day of ["Today", "Yesterday", "Wednesday 30 December"]) {
        expect(screen.getByText(day)).toBeOnTheScreen();
    }
    expect(rowNames()).toEqual([
        expect.stringMatching(/^Motion and sound, .*Expires in 6 d 2[23] h$/),
        expect.stringMatching(/^Sound, /),
        expect.stringMatching(/^Motion, .*Expires in 2 min$/)
    ]);

    await phone.advance(3 * MINUTE);
    expect(rowNames()).toHaveLength(2);
});

test("one page is read on opening, and changes reread none of those loaded", async () => {
    const app = await withEvents(() =>
        Array.from({ length: 3 * EVENTS.pageSize }, (_, index) =>
            bare((index + 1) * MINUTE)
        )
    );
    expect(loadedIds()).toHaveLength(EVENTS.pageSize);
    await app.perform(reachEnd);

    const page = jest.spyOn(app.archive, "page");
    const [fresh, backdated] = [bare(0), bare(40.5 * MINUTE)];
    await app.perform(async () => {
        await storeEvents([fresh, backdated, bare(DAY)]);
        await app.archive.update(fresh.id, () => ({ trigger: "both" }));
        await app.archive.remove(app.events[0].id);
    });

    expect(page).not.toHaveBeenCalled();
    expect(rowNames()[0]).toMatch(/^Motion and sound · not checked, /);
    const { events } = await app.archive.page({ limit: 2 * EVENTS.pageSize + 1 });
    expect(loadedIds()).toEqual(events.map(({ id }) => id));
});

test("an event that arrives while a page is being read is not lost", async () => {
    const app = await withEvents(() =>
        Array.from({ length: EVENTS.pageSize + 1 }, (_, index) =>
            bare((index + 1) * MINUTE)
        )
    );
    const { page } = app.archive;
    const fresh = bare(0);
    jest.spyOn(app.archive, "page").mockImplementationOnce(async (request) => {
        await app.archive.add(fresh);
        return page(request);
    });

    await app.perform(reachEnd);
    expect(loadedIds()).toEqual([fresh, ...app.events].map(({ id }) => id));
});

test("a long scroll is forgotten on leaving, though the source keeps its list", async () => {
    await renderApp({ role: "main" });
    const { queryClient } = require("@/utils/queryClient");
    const key = ["kept", "list"];
    const numbers = [0, 1, 2, 3, 4, 5, 6];
    queryClient.setQueryData(key, { pages: numbers, pageParams: numbers });

    require("@/events/eventQueries").trimEventList({ lists: key });
    await phone.advance(1);
    expect(queryClient.getQueryData(key)).toEqual({
        pages: [0, 1, 2, 3, 4],
        pageParams: [0, 1, 2, 3, 4]
    });
});

test("a row gets its thumbnail when the first photo arrives", async () => {
    const app = await withEvents(() => [eventFrom(0, { photos: [] })]);
    const open = jest.spyOn(require("@/device/files").files, "open");
    const { photos } = eventFrom(0);
    await app.perform(() => app.archive.update(app.events[0].id, () => ({ photos })));
    expect(open.mock.calls).toEqual([[photos[0].localUri]]);
});

test("Delete asks, then removes the event, its files and its row", async () => {
    const app = await withEvents(() => [
        eventFrom(HOUR),
        eventFrom(DAY, { trigger: "sound" })
    ]);
    await app.press(/^Motion, /);
    await app.press("Delete");
    expect(phone.files()).toHaveLength(8);

    await app.press("Delete event");
    expect(app.pathname()).toBe("/events");
    expect(rowNames()).toEqual([expect.stringMatching(/^Sound, /)]);
    expect(phone.files()).toHaveLength(4);

    await app.open(`/events/${app.events[0].id}`);
    expect(screen.getByText("This event is gone")).toBeOnTheScreen();
});

test("an open event shows its clip as it arrives, and explains a short pre-roll", async () => {
    const app = await withEvents(() => [eventFrom(0)]);
    const [{ id, clip }] = app.events;
    const change = (fields) => app.perform(() => app.archive.update(id, () => fields));
    await change({ clip: null, clipStatus: "pending" });
    await app.press(/^Motion, /);
    expect(screen.getByText("The clip is being recorded…")).toBeOnTheScreen();

    await require("@/device/files").files.write(clip.localUri, new Uint8Array(1));
    await change({ clip: { ...clip, preRollSec: 1.8 }, clipStatus: "kept" });
    expect(screen.getByLabelText("Clip").props.player.playing).toBe(true);
    expect(screen.getByText(/camera had only just started/)).toBeOnTheScreen();

    await change({ clip: null, clipStatus: "failed" });
    expect(screen.getByText("No clip: it could not be stored.")).toBeOnTheScreen();
});

test("a refused photo library is not reported as saved", async () => {
    const app = await withEvents(() => [eventFrom(HOUR)]);
    require("expo-media-library").photoLibrary.answer = "denied";
    await app.press(/^Motion, /);
    await app.press("Save to Photos");

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByText("Open system settings")).toBeOnTheScreen();
    expect(screen.queryByText("Saved to Photos")).toBeNull();
});

test("Save to Photos reports a failure, and then copies the photo", async () => {
    const app = await withEvents(() => [eventFrom(HOUR)]);
    const { Asset, photoLibrary } = require("expo-media-library");
    jest.spyOn(Asset, "create").mockRejectedValueOnce(new Error("Photos is full."));
    await app.press(/^Motion, /);
    await app.press("Save to Photos");
    expect(screen.getByText("Photos is full.")).toBeOnTheScreen();
    expect(photoLibrary.assets).toEqual([]);

    await app.press("Save to Photos");
    expect(screen.getByText("Saved to Photos")).toBeOnTheScreen();
    expect(photoLibrary.assets).toMatchObject([{ mediaType: "image" }]);
});

test("a list that cannot be read says why, and can be tried again", async () => {
    const app = await renderApp({ role: "sub" });
    jest.spyOn(app.archive, "page").mockRejectedValueOnce(new Error("The disk refused."));
    await app.open("/events");
    expect(screen.getByText("The disk refused.")).toBeOnTheScreen();

    await app.press("Try again");
    expect(screen.getByText("No detections yet.")).toBeOnTheScreen();
});
