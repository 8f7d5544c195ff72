import { randomUUID } from "node:crypto";

import { clipName, photoName } from "@/capture/archive";
import { RETENTION } from "@/config";

/** A finished event from `agoMs` ago, with three photos and a clip, but for `changes`. */
export const eventFrom = (agoMs, changes) => {
    const detected = Date.now() - agoMs;
    const id = randomUUID();
    const event = { id, detectedAt: new Date(detected).toISOString() };
    const asset = (localUri) => ({
        id: randomUUID(),
        eventId: id,
        localUri,
        cloudAssetId: null
    });
    return {
        ...event,
        subDeviceId: randomUUID(),
        trigger: "motion",
        motionScore: 0.2,
        soundDbAboveBaseline: 0,
        expiresAt: new Date(detected + RETENTION.lifetimeMs).toISOString(),
        syncState: "local",
        label: null,
        checked: true,
        photos: [0, 1, 2].map((index) => ({ ...asset(photoName(event, index)), index })),
        clip: {
            ...asset(clipName(event)),
            durationSec: 10,
            preRollSec: 5,
            hasAudio: false
        },
        clipStatus: "kept",
        ...changes
    };
};

/** Stores events in the running app's archive. Each file holds its own name. */
export const storeEvents = async (events) => {
    const { files } = require("@/device/files");
    const { archive } = require("@/events/archive");
    for (const event of events) {
        await archive.add(event);
        for (const { localUri } of [...event.photos, event.clip].filter(Boolean)) {
            await files.write(localUri, new TextEncoder().encode(localUri));
        }
    }
};
