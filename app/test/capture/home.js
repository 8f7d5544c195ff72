/** The whole engine over a generated scene, with storage in memory and a model that knows the truth. */
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { createArchive } from "@/capture/archive";
import { createEngine } from "@/capture/engine";
import { createEventRecorder } from "@/capture/eventRecorder";
import { createScreenLight } from "@/capture/screenLight";
import { storageError } from "@/capture/storageErrors";
import { FRAME, SECOND, VIDEO } from "@/config";

import { film, record, room, withShape } from "../detection/scenes";

const SEGMENT = execFileSync(
    "ffmpeg",
    "-v error -f lavfi -i color=s=64x48:r=30:d=2 -g 30 -bf 0 -movflags frag_keyframe+empty_moov -f mp4 -".split(
        " "
    )
);

const during =
    ([from, to], shapeAt) =>
    (t) =>
        t >= from && t < to ? shapeAt(t - from) : null;

/** Someone who crosses the room in the seconds of `span`. */
export const person = (span, { left = 4, speed = 10, ...shape } = {}) => ({
    label: "person",
    shapeAt: during(span, (t) => ({
        left: left + speed * t,
        top: 14,
        width: 6,
        height: 22,
        gray: 35,
        ...shape
    }))
});

/** Something that goes to and fro in one place, by `reach` pixels. */
export const swaying = (label, span, { left, reach, ...shape }) => ({
    label,
    shapeAt: during(span, (t) => ({
        left: left + reach * Math.sin(t * 2.1) * Math.cos(t * 0.7),
        ...shape
    }))
});

/** A cat that paces in the bottom right corner. */
export const cat = (span) =>
    swaying("pet", span, { left: 50, reach: 6, top: 38, width: 7, height: 5, gray: 230 });

/** A curtain that stirs at the right. */
export const curtain = (span) =>
    swaying(null, span, { left: 46, reach: 3, top: 2, width: 12, height: 24, gray: 225 });

const memoryStorage = () => {
    const contents = new Map();
    const collections = {};
    const inside = (folder) =>
        [...contents.keys()].filter((name) => name.startsWith(`${folder}/`));
    const disk = { isStalled: false, freeBytes: Infinity };
    const unlessStalled =
        (work) =>
        async (...args) => {
            if (disk.isStalled) throw storageError("storageUnavailable");
            return work(...args);
        };
    return {
        contents,
        disk,
        files: {
            write: unlessStalled((name, bytes) => contents.set(name, bytes)),
            read: async (name) => contents.get(name),
            list: async (folder) => [
                ...new Set(
                    inside(folder).map(
                        (name) => name.slice(folder.length + 1).split("/")[0]
                    )
                )
            ],
            remove: async (name) =>
                [name, ...inside(name)].forEach((each) => contents.delete(each)),
            freeBytes: async () => disk.freeBytes
        },
        openCollection: (name) => {
            const records = (collections[name] ??= new Map());
            return {
                get: async (id) => records.get(id) ?? null,
                put: unlessStalled((value) => records.set(value.id, value)),
                remove: async (id) => records.delete(id),
                range: async () => [...records.values()]
            };
        }
    };
};

/** A "photo" here is the text of its time in seconds. `state` is "up", "down" or "hung". */
const truthfulModel = (actors) => {
    const listeners = new Set();
    const model = {
        state: "up",
        runTimeMs: 0,
        looks: [],
        setState: (state) => {
            model.state = state;
            listeners.forEach((listener) => listener());
        },
        isDown: () => model.state === "down",
        runMs: () => model.runTimeMs,
        subscribe: (listener) => listeners.add(listener),
        find: async (jpeg) => {
            if (model.state === "down") throw new Error("The model is down.");
            if (model.state === "hung") await new Promise(() => {});
            model.looks.push(Number(jpeg));
            return actors.flatMap(({ label, shapeAt }) => {
                const { left, top, width, height } = shapeAt(Number(jpeg)) ?? {};
                const { long, short } = FRAME;
                const box = [
                    left / long,
                    top / short,
                    (left + width) / long,
                    (top + height) / short
                ];
                return label && width ? [{ label, score: 0.7, box }] : [];
            });
        }
    };
    return model;
};

const settle = () => new Promise(setImmediate);

/**
 * An armed phone in a room with these `actors`, and a bang at each second of `bangs`. `light` is
 * the room's brightness, and the screen's light adds to it. It needs Jest's fake timers.
 */
export const armHome = ({ actors = [], bangs = [], light = 1, ...chosen }) => {
    const settings = {
        motionSens: "med",
        soundSens: "med",
        lightInDark: true,
        ignoredCells: { sideways: [], upright: [] },
        ...chosen
    };
    const storage = memoryStorage();
    const archive = createArchive({ ...storage, now: () => 0 });
    const model = truthfulModel(actors);
    const startsOf = new WeakMap();
    const failures = [];
    const lightings = [];
    let nowMs = 0;

    const newRecorder = () =>
        createEventRecorder({
            ...storage,
            archive,
            model,
            still: async (bytes, timeMs) =>
                String((startsOf.get(bytes) + timeMs) / SECOND),
            newId: randomUUID,
            wallTimeOf: Math.round,
            onHealth: ({ failure }) => failure && failures.push(failure)
        });
    const recorder = newRecorder();
    const engine = createEngine({
        settings,
        recorder,
        light: createScreenLight({
            now: () => nowMs,
            onLight: (isOn) => lightings.push([nowMs / SECOND, isOn])
        }),
        observer: { onError: (error) => failures.push(error.message) }
    });

    const scene = actors.reduce(
        (under, { shapeAt }) => withShape(under, shapeAt),
        room()
    );
    // The screen's glow is strongest in the middle, and so is no mere change of exposure.
    const seen = (x, y, t) =>
        scene(x, y, t) *
        (light + (lightings.at(-1)?.[1] ? 0.9 - Math.abs(x - 32) / 50 : 0));
    const loudness = (t) => (bangs.some((at) => t >= at && t < at + 0.5) ? -15 : -55);

    const step = async () => {
        if (nowMs > 0 && nowMs % VIDEO.segmentMs === 0) {
            const bytes = new Uint8Array(SEGMENT);
            startsOf.set(bytes, nowMs - VIDEO.segmentMs);
            await engine.addSegment({ bytes, startedAtMs: nowMs - VIDEO.segmentMs });
        }
        engine.addFrame(film(seen, [nowMs], { seed: nowMs })[0]);
        const [sound] = record((t) => loudness(nowMs / SECOND + t), 0.2, { size: 1600 });
        engine.addSound({ ...sound, atMs: nowMs });
        engine.tick(nowMs);
        await settle();
        nowMs += FRAME.intervalMs;
        jest.advanceTimersByTime(FRAME.intervalMs);
    };

    const timeOf = (photo) => photo && Number(storage.contents.get(photo.localUri));

    return {
        model,
        lightings,
        disk: storage.disk,
        fileCount: () => storage.contents.size,

        runUntil: async (seconds, expectedFailures = []) => {
            while (nowMs < seconds * SECOND) await step();
            expect([...new Set(failures.splice(0))]).toEqual(expectedFailures);
        },

        stop: engine.stop,

        /** Finishes what is stored with a new recorder, as the next launch would. */
        relaunch: () => newRecorder().recover(),

        /** The stored events, with `at` and the times of their photos in seconds. */
        events: async () => {
            await settle();
            return (await storage.openCollection("events").range()).map((event) => {
                const all = [...event.photos, ...event.laterPhotos];
                return {
                    ...event,
                    at: Date.parse(event.detectedAt) / SECOND,
                    photoTimes: all.map(timeOf),
                    laterTimes: event.laterPhotos.map(timeOf),
                    coverTime: timeOf(all.find(({ index }) => index === event.cover))
                };
            });
        }
    };
};
