import { SYNC } from "@/config";
import { archive } from "@/events/archive";
import { store } from "@/state";
import { api } from "@/sync/client/api";
import { coalesce } from "@/sync/client/coalesce";
import { currentConnection, isSending } from "@/sync/client/connection";
import { showSyncError } from "@/sync/client/errors";
import { createJobQueue } from "@/sync/client/jobQueue";
import { takeSettings } from "@/sync/client/settings";
import { upload } from "@/sync/client/transfer";
import { allPhotosOf, laterPhotosOf } from "@/utils/eventPhotos";

import { deleteHere } from "./serverDeletes";

const { batchSize, armedRestFactor, longestRestMs } = SYNC.backlog;

// All that can change in an event. Its `sentAs` holds the version that the server has.
const versionOf = ({ trigger, clipStatus, photos, revision }) =>
    [currentConnection().id, trigger, clipStatus, photos.length, revision]
        .join(" ")
        .trim();

const isUnchanged = (event) => event.sentAs === versionOf(event);

// After a server is restored from a backup, every event is offered to it again.
const isUnsent = (event) =>
    !isUnchanged(event) || (event.sentAfter ?? null) !== currentConnection().restoredRun;

const postEvent = async (event, signal) => {
    // Marked first, so that a delete follows the event even if this answer is lost.
    if (!event.offered) await archive.update(event.id, () => ({ offered: true }));
    const { id, detectedAt, trigger, motionScore, soundDbAboveBaseline, clip } = event;
    const { label, checked, cover, revision } = event;
    const body = {
        ...{ id, detectedAt, trigger, motionScore, soundDbAboveBaseline },
        expiresAt: event.expiresAt,
        utcOffsetMin: event.utcOffsetMin,
        clipStatus: event.clipStatus,
        ...{ label, checked, cover, revision },
        laterPhotos: laterPhotosOf(event).map(({ index, offsetMs }) => ({
            index,
            offsetMs
        })),
        clip: clip && {
            id: clip.id,
            durationSec: clip.durationSec,
            preRollSec: clip.preRollSec
        },
        isRepeat: isUnchanged(event),
        sentAt: new Date().toISOString()
    };
    return (await api.post("/events", body, { signal })).data.event;
};

const findPhoto = (event, { index }) =>
    allPhotosOf(event).find((photo) => photo.index === index);

const noteAssets = (onServer, fields) => {
    const withCloudId = (asset, sent) => ({
        ...asset,
        cloudAssetId: sent?.cloudAssetId ?? asset.cloudAssetId
    });
    const noted = (photo) => withCloudId(photo, findPhoto(onServer, photo));
    return archive.update(onServer.id, (event) => ({
        ...fields,
        syncState: onServer.syncState,
        photos: event.photos.map(noted),
        laterPhotos: laterPhotosOf(event).map(noted),
        clip: event.clip && withCloudId(event.clip, onServer.clip)
    }));
};

const isStillKept = async (id, photo) => {
    const event = await archive.get(id);
    return Boolean(event && findPhoto(event, photo));
};

const wasClipSent = ({ clip, sentAs }) =>
    Boolean(clip?.cloudAssetId && sentAs?.startsWith(currentConnection().id));

const sendPhotos = async (event, signal) => {
    if (!isUnsent(event)) return;
    const sent = { sentAs: versionOf(event), sentAfter: currentConnection().restoredRun };
    let onServer = await postEvent(event, signal);
    // The cover goes first, in case the phone is about to be taken.
    const isCover = ({ index }) => index === event.cover;
    for (const photo of allPhotosOf(event).sort((a, b) => isCover(b) - isCover(a))) {
        if (findPhoto(onServer, photo)) continue;
        const file = { name: photo.localUri, type: "image/jpeg" };
        try {
            onServer = (
                await upload(`/events/${event.id}/photos/${photo.index}`, file, signal)
            ).event;
        } catch (error) {
            // A better later photo may have displaced this one, and has queued the event again.
            if (await isStillKept(event.id, photo)) throw error;
        }
    }
    // The server may ask for a person's clip at once, and the next poll could be too late.
    const { videoRequest } = onServer;
    const isLost = wasClipSent(event) && !onServer.clip?.url;
    if (event.clip && (videoRequest?.status === "pending" || isLost)) {
        await queueClip(event, videoRequest?.id);
        clips.drain().catch(showSyncError);
    }
    await noteAssets(onServer, sent);
};

const sendClip = async (event, signal) => {
    await postEvent(event, signal);
    // Short storage may have taken the clip since it was asked for.
    if (!event.clip) return;
    const query = wasClipSent(event) ? "?again=true" : "";
    const file = { name: event.clip.localUri, type: "video/mp4" };
    await noteAssets(
        (await upload(`/events/${event.id}/clip${query}`, file, signal)).event
    );
};

const sendingQueue = (name, send) =>
    createJobQueue({
        name,
        // The server refuses events until it has heard that sending is on.
        isOpen: () =>
            isSending() && !("syncToMain" in currentConnection().unsentSettings),
        work: async ({ id }, signal) => {
            const event = await archive.get(id);
            try {
                if (event) await send(event, signal);
            } catch (error) {
                if (error.code === "deleted") return deleteHere(id);
                if (error.code === "sendingOff") takeSettings({ syncToMain: false });
                // Another server, or another pairing, asked for the clip.
                if (error.code === "notRequested") return;
                if (error.code !== "expired") throw error;
            }
        }
    });

// Apart, so that a slow clip never holds up the next event's photos.
const photos = sendingQueue("photoUploads", sendPhotos);
const clips = sendingQueue("clipUploads", sendClip);
const queues = [photos, clips];

/** Queues the clip that a command asks for. Hearing the command again keeps its back-off. */
export const queueClip = (event, commandId) => clips.add(event, commandId);

/** Whether any of an event is still being stored or has yet to reach the server. */
export const hasMoreToSend = async (event) =>
    isUnsent(event) ||
    event.clipStatus === "pending" ||
    (await clips.jobs()).has(event.id);

const queuePhotos = (event) => photos.add(event, versionOf(event));

let backlog = { cursor: undefined };

/**
 * Goes through the archive once, newest first, for events that were stored while sending was
 * off or just before a kill. It queues a batch only when the last one has gone.
 */
const sendBacklog = coalesce(async () => {
    const pass = backlog;
    const jobs = await photos.jobs();
    const goesOn = () => pass === backlog && pass.cursor !== null && isSending();
    while (goesOn() && jobs.size < batchSize) {
        const startedAt = performance.now();
        const page = await archive.page({ cursor: pass.cursor, limit: batchSize });
        for (const event of page.events) {
            if (isUnsent(event)) await queuePhotos(event);
        }
        pass.cursor = page.next;
        await photos.drain();
        if (store.getState().monitor.state === "armed") {
            const restMs = (performance.now() - startedAt) * armedRestFactor;
            await new Promise((end) => setTimeout(end, Math.min(restMs, longestRestMs)));
        }
    }
});

/** Starts whatever is due, without waiting for it. */
export const sendUploads = () => {
    if (!isSending()) return;
    clips.drain().catch(showSyncError);
    photos.drain().then(sendBacklog).catch(showSyncError);
};

/** Ends every back-off, for when the server has come back. */
export const hurryUploads = () => Promise.all(queues.map((queue) => queue.hurry()));

/** Stops what is on its way. When sending is next on, the archive is gone through again. */
export const stopUploads = () => {
    queues.forEach((queue) => queue.interrupt());
    backlog = { cursor: undefined };
};

const onArchiveChange = async ({ type, event }) => {
    if (type === "removed" || type === "expired") {
        await Promise.all(queues.map((queue) => queue.drop(event.id)));
    } else if (isSending() && isUnsent(event)) {
        await queuePhotos(event);
        await photos.drain();
    }
};

/** Queues each change of the archive as it happens. Returns the way to stop. */
export const followArchive = () =>
    archive.subscribe((change) => onArchiveChange(change).catch(showSyncError));
