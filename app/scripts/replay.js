import { existsSync } from "node:fs";
import { copyFile, mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, parse, resolve } from "node:path";
import { parseArgs } from "node:util";

import { SENSITIVITIES } from "home-camera-server/contract";

import { SECOND } from "../src/config.js";
import { replayFile } from "./lib/replayFile.js";

const USAGE =
    "Usage: npm run --silent replay -- [--motion low|med|high] [--sound low|med|high] [--out DIR] FILE...";

// npm runs scripts from the project's root, and says where the command was typed.
process.chdir(process.env.INIT_CWD ?? ".");

const complain = (message, status) => {
    console.error(message.replaceAll(/\s*\n\s*/g, " "));
    process.exitCode = status;
};

const readArguments = () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            motion: { type: "string", default: "med" },
            sound: { type: "string", default: "med" },
            out: { type: "string" }
        }
    });
    const sensitivity = (name) => {
        const value = values[name].trim().toLowerCase().replace("medium", "med");
        if (SENSITIVITIES.includes(value)) return value;
        throw new Error(`--${name} takes low, med or high, not "${values[name]}".`);
    };
    if (positionals.length === 0)
        throw new Error("Name at least one video or audio file.");
    const settings = {
        motionSens: sensitivity("motion"),
        soundSens: sensitivity("sound"),
        ignoredCells: { sideways: [], upright: [] }
    };
    return { settings, out: values.out, files: positionals };
};

/** Copies an event's media into a new folder of its own, so that nothing is overwritten. */
const exportMedia = async ({ photos, laterPhotos, cover, clip }, from, wanted) => {
    let to = wanted;
    for (let copy = 2; existsSync(to); copy++) to = `${wanted}-${copy}`;
    const place = async ({ localUri }, name) => {
        await mkdir(to, { recursive: true });
        await copyFile(join(from, localUri), join(to, name));
        return join(to, name);
    };
    const paths = new Map();
    for (const photo of photos)
        paths.set(photo.index, await place(photo, `photo-${photo.index}.jpg`));
    for (const photo of laterPhotos) {
        paths.set(
            photo.index,
            await place(photo, `later-${photo.offsetMs / SECOND}s.jpg`)
        );
    }
    const pathsOf = (some) => some.map(({ index }) => paths.get(index));
    return {
        photos: pathsOf(photos),
        laterPhotos: pathsOf(laterPhotos),
        cover: paths.get(cover) ?? pathsOf(photos)[0] ?? null,
        clip: clip && (await place(clip, "clip.mp4"))
    };
};

const report = async (file, { settings, out }) => {
    const folder = await mkdtemp(join(tmpdir(), "replay-"));
    try {
        for (const event of await replayFile(file, {
            settings,
            folder
        })) {
            const { trigger, label, motionScore, soundDbAboveBaseline } = event;
            const atSec = Date.parse(event.detectedAt) / SECOND;
            const media =
                out &&
                (await exportMedia(
                    event,
                    folder,
                    resolve(out, `${parse(file).name}-at-${atSec}s`)
                ));
            console.log(
                JSON.stringify({
                    file,
                    atSec,
                    trigger,
                    label,
                    motionScore,
                    soundDbAboveBaseline,
                    ...media
                })
            );
        }
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
};

try {
    const { files, ...options } = readArguments();
    for (const file of files) {
        await report(file, options).catch((error) =>
            complain(`${file}: ${error.message}`, 1)
        );
    }
} catch (error) {
    complain(`${error.message} ${USAGE}`, 2);
}
