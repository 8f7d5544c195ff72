import { existsSync, readdirSync } from "node:fs";
import { join, relative } from "node:path";

import { advance, setWallClock, startClock, suspend } from "./clock.js";
import { kill, reinstall, relaunch, setAppState } from "./lifecycle.js";
import { clap, wave } from "./room.js";
import { containerPath, factorySettings, system } from "./system.js";

const eachCamera = (act) => [...system.process.cameraSessions].forEach(act);
const eachStream = (act) => [...system.process.audioStreams].forEach(act);

/** What happens in front of the phone. */
export const room = { wave, clap };

/** The simulated iPhone. app/test/support/phone/README.md shows how to use it. */
export const phone = {
    /** The settings of `factorySettings`. Change them at any time. */
    settings: system,

    /** Starts Jest's fake timers, and gives the phone factory settings but for `changes`. */
    switchOn: ({ latency, ...changes } = {}) => {
        Object.assign(system, factorySettings(), changes);
        Object.assign(system.latency, latency);
        // The new clock drops the timers that the queue may be waiting for.
        system.process.sharedQueue = null;
        startClock();
        setAppState("active");
    },

    advance,
    suspend,
    setWallClock,
    setAppState,
    kill,
    relaunch,
    reinstall,

    /** Calls `observer(name, detail)` before each native call. Returns a way to stop. */
    observe: (observer) => {
        system.observers.add(observer);
        return () => system.observers.delete(observer);
    },

    /** The app's files but for its database, named like "Library/Caches/Camera/X.mov". */
    files: (folder = "") =>
        existsSync(containerPath(folder))
            ? readdirSync(containerPath(folder), { recursive: true, withFileTypes: true })
                  .filter((entry) => entry.isFile())
                  .map((entry) =>
                      relative(containerPath(), join(entry.parentPath, entry.name))
                  )
                  .filter((name) => !name.startsWith("Documents/SQLite/"))
            : [],

    /** The native things that the app holds now. */
    held: () => ({
        cameras: system.process.cameraSessions.size,
        microphones: system.process.audioStreams.size,
        images: system.process.imageReferences.size
    }),

    camera: {
        /** Recordings never end, until the view is mounted anew. */
        hang: () => eachCamera((session) => (session.fault = "hung")),
        /** Later recordings show one still picture, until the view is mounted anew. */
        freeze: () => eachCamera((session) => (session.fault = "frozen")),
        /** The next recording rejects, and leaves its file. */
        failNext: () => system.recordingFaults.push("fail"),
        /** The next recording resolves to a "truncated" or a "holed" file. */
        damageNext: (damage) => system.recordingFaults.push(damage),
        /** The system holds the camera, as it does when the phone is too hot, or frees it. */
        setTaken: (taken) => {
            system.cameraTaken = taken;
            if (taken) eachCamera((session) => session.interrupt());
        }
    },

    microphone: {
        /** A call cuts the stream for good, and none can start until it ends. */
        setOnCall: (onCall) => {
            system.onCall = onCall;
            if (onCall) eachStream((stream) => stream.cut());
        },
        /** Siri or a video player takes the audio session: buffers stop, with no event. */
        takeSession: () => eachStream((stream) => stream.cut()),
        /** Buffers hold only zeros, until the stream is started anew. */
        mute: () => eachStream((stream) => (stream.muted = true))
    },

    model: {
        /** The web view stops answering, until it is mounted anew. */
        hang: () => system.process.webViews.forEach((page) => (page.state = "hung")),
        /** iOS ends the web view's process, as it does when memory is short. */
        terminate: () => [...system.process.webViews].forEach((page) => page.terminate())
    },

    /** The media server restarts, which hits the camera and the microphone together. */
    resetMediaServices: () => {
        eachCamera((session) => session.reset());
        eachStream((stream) => stream.cut());
    }
};
