import { spawnSync } from "node:child_process";
import { existsSync, statSync } from "node:fs";

import { phone } from "../../support/phone/index.js";
import { containerPath } from "../../support/phone/system.js";
import { filesOf, strayFiles, t0Of } from "../support/app.js";

const SENSORS = { "camera.recorded": "motion", "audio.captured": "sound" };
const CLIPS_AT_ONCE = 12;

/** What is wrong, unless each file is one H.264 stream that ffmpeg decodes without errors. */
const faultIn = (names) => {
    const inputs = names.flatMap((name) => [
        "-threads",
        "1",
        "-noautorotate",
        "-i",
        containerPath(name)
    ]);
    const outputs = names.flatMap((_, index) => ["-map", `${index}`, "-f", "null", "-"]);
    const { status, stderr } = spawnSync(
        "ffmpeg",
        ["-hide_banner", "-nostats", "-loglevel", "level+info", ...inputs, ...outputs],
        { encoding: "utf8", maxBuffer: Infinity }
    );
    const error = /.*\[(error|fatal)\].*/.exec(stderr)?.[0];
    if (error || status !== 0) return error ?? `ffmpeg ended with ${status}`;
    const streams = stderr.split("Stream mapping:")[0].match(/Stream #.*/g);
    const isPictureOnly =
        streams.length === names.length &&
        streams.every((line) => line.includes("Video: h264"));
    return isPictureOnly ? null : streams.join();
};

const brokenAmong = (names) => {
    const fault = faultIn(names);
    if (!fault) return [];
    if (names.length === 1) return [`${names[0]}: ${fault}`];
    return names.flatMap((name) => brokenAmong([name]));
};

/** The soak's own account of what the phone did and stored. */
export const createLedger = () => {
    // The last that the app said of each event, and when it was triggered.
    const stored = new Map();
    const found = { lostEvents: [], clips: 0, brokenClips: [], strayFiles: [] };
    const killSteps = new Set();
    const sensedUntil = { motion: 0, sound: 0 };
    const longestBlindMs = { motion: 0, sound: 0 };
    const peak = { files: 0, bytes: 0, images: 0 };
    const fresh = [];

    const noteSensed = (sensor, startMs, endMs) => {
        const blindMs = Math.round(startMs - sensedUntil[sensor]);
        longestBlindMs[sensor] = Math.max(longestBlindMs[sensor], blindMs);
        sensedUntil[sensor] = Math.max(sensedUntil[sensor], endMs);
    };

    const noteTemporaryFiles = () => {
        const names = [
            ...phone.files("Library/Caches"),
            ...phone.files("Documents/work")
        ];
        peak.files = Math.max(peak.files, names.length);
        const bytes = names.reduce(
            (sum, name) => sum + statSync(containerPath(name)).size,
            0
        );
        peak.bytes = Math.max(peak.bytes, bytes);
    };

    phone.observe((name, detail) => {
        const sensor = SENSORS[name];
        if (sensor && detail.usable) noteSensed(sensor, detail.startMs, detail.endMs);
        if (name === "image.save")
            peak.images = Math.max(peak.images, phone.held().images);
        // Work piles up until a clip is moved into place.
        if (name === "file.move") noteTemporaryFiles();
    });

    return {
        noteKill: (step) => killSteps.add(step),

        /** Follows one launch of the app. */
        follow: (app) =>
            app.archive.subscribe(({ type, event }) => {
                if (type === "added") fresh.push({ id: event.id, t0: t0Of(event) });
                stored.set(event.id, event);
            }),

        /** Counts a sensor that is still blind. Returns the scene's events, as `{ id, t0 }`. */
        endScene: () => {
            for (const sensor of Object.values(SENSORS)) {
                noteSensed(sensor, performance.now(), 0);
            }
            return fresh.splice(0);
        },

        eventOf: (id) => stored.get(id),

        /** Until now the app could not have had these sensors, so it was not to blame. */
        excuse: (sensors) =>
            sensors.forEach((sensor) => (sensedUntil[sensor] = performance.now())),

        /** Holds what is on the idle phone against what was stored, and decodes the clips. */
        audit: async (app) => {
            const events = await app.events();
            const present = new Map(events.map((event) => [event.id, event]));
            for (const [id, event] of stored) {
                const names = present.has(id) ? filesOf(present.get(id)) : null;
                const isThere = (name) =>
                    names.includes(name) && existsSync(containerPath(name));
                // A kill may come between a change of the later photos and the word of it.
                const fixed = filesOf({ photos: event.photos, clip: event.clip });
                if (!names || ![...fixed, ...names].every(isThere))
                    found.lostEvents.push(id);
            }
            found.strayFiles = strayFiles(events);

            const names = events.flatMap(filesOf).filter((name) => name.endsWith(".mp4"));
            found.clips = names.length;
            while (names.length > 0) {
                found.brokenClips.push(...brokenAmong(names.splice(0, CLIPS_AT_ONCE)));
            }
            return events;
        },

        totals: () => ({
            ...found,
            events: stored.size,
            killSteps: killSteps.size,
            longestBlindMs,
            peak
        })
    };
};
