import { randomUUID } from "node:crypto";

import { createArchive } from "../../src/capture/archive.js";
import { createEngine } from "../../src/capture/engine.js";
import { createEventRecorder } from "../../src/capture/eventRecorder.js";
import { framesOf, probe, soundOf } from "./decode.js";
import { createLocalModel } from "./localModel.js";
import { scratchPhone, segmentsOf } from "./scratch.js";

/** Hands the items of several `{ items, take }` streams to their takers in order of `atMs`. */
const interleave = async (streams) => {
    const pull = async (stream) => ({
        ...stream,
        head: (await stream.items.next()).value
    });
    try {
        let open = await Promise.all(streams.map(pull));
        while ((open = open.filter(({ head }) => head)).length > 0) {
            const [first, ...rest] = open.sort((a, b) => a.head.atMs - b.head.atMs);
            await first.take(first.head);
            open = [await pull(first), ...rest];
        }
    } finally {
        await Promise.all(streams.map(({ items }) => items.return()));
    }
};

/**
 * Runs a fresh engine over a recording, and resolves to its events in order. Their times count
 * from 1970 as the file's start. Their photos and clips are in `folder`.
 */
export const replayFile = async (file, { settings, folder }) => {
    const { hasVideo, hasAudio } = await probe(file);
    if (!hasVideo && !hasAudio) throw new Error("It has neither picture nor sound.");

    const phone = scratchPhone(folder);
    const archive = createArchive({ ...phone, now: () => 0 });
    const events = new Map();
    archive.subscribe(({ event }) => events.set(event.id, event));
    const model = createLocalModel();
    let firstFailure;
    const recorder = createEventRecorder({
        ...phone,
        archive,
        model,
        newId: randomUUID,
        subDeviceId: null,
        wallTimeOf: Math.round,
        onHealth: ({ failure }) => (firstFailure ??= failure)
    });
    const engine = createEngine({ settings, recorder });

    // Waiting for the model at each segment makes the result the same on any computer.
    const takeSegment = (segment) =>
        engine.addSegment(segment).then(engine.stored).then(recorder.reviewed);
    await interleave([
        ...(hasVideo ? [{ items: segmentsOf(file, folder), take: takeSegment }] : []),
        ...(hasVideo ? [{ items: framesOf(file), take: engine.addFrame }] : []),
        ...(hasAudio ? [{ items: soundOf(file), take: engine.addSound }] : [])
    ]);
    await engine.stop({ waitsForModel: true });
    await recorder.reviewed();
    const { fault } = model.measures();
    model.stop();
    if (fault) throw new Error(`The model failed: ${fault}`);
    if (firstFailure) throw new Error(firstFailure);
    return [...events.values()];
};
