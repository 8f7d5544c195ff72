import { randomUUID } from "node:crypto";

import { ApiError, explain } from "../errors.js";
import { DISK, MB } from "../limits.js";
import { idParams, photoParams, uploadQuery } from "../schemas.js";
import { receiveFile } from "./receiveFile.js";

export const PHOTO = {
    name: "photo",
    format: "a JPEG",
    type: "image/jpeg",
    params: photoParams,
    fits: (bytes) => bytes.toString("hex", 0, 3) === "ffd8ff"
};

export const CLIP = {
    name: "clip",
    format: "an MP4",
    type: "video/mp4",
    params: idParams,
    fits: (bytes) => bytes.toString("latin1", 4, 8) === "ftyp"
};

const locate = (kind, params) => {
    const { id, index = "clip" } = kind.params.parse(params);
    return { eventId: id, slot: index };
};

/** Uploads and downloads of a `PHOTO` or a `CLIP`. */
export const mediaController = (context) => {
    const { db, files, config, accounts, devices, changes, commands, events, media } =
        context;

    /** Where the file belongs, if it may be stored now. */
    const admit = (deviceId, { eventId, slot, again }, bytes) => {
        // The phone may have been paired or unpaired while the file was on its way.
        const { accountId } = devices.find(deviceId);
        const { videoRequest } = events.require(accountId, eventId);
        const existing = media.find(accountId, eventId, slot);
        if (existing) return existing;
        accounts.requireSending(accountId);
        // A request that a restored backup has forgotten still holds.
        if (slot === "clip" && !videoRequest && !again) {
            throw new ApiError("notRequested", "A clip is sent only on request.");
        }
        if (!events.takes(accountId, eventId, slot)) {
            throw new ApiError("invalid", "index: The event lists no such later photo");
        }
        if (media.usedBytes(accountId) + bytes > config.quotaBytes) {
            throw new ApiError(
                "quotaFull",
                `The server's ${config.quotaBytes / MB} MB are used up. Delete events or raise QUOTA_MB.`
            );
        }
        return { accountId, eventId, slot, bytes };
    };

    const claim = (row) => {
        const { accountId, eventId, slot } = row;
        media.add(row);
        changes.log(accountId, "event", eventId);
        if (slot === "clip") {
            commands.close(accountId, (command) => command.eventId === eventId, {
                status: "done"
            });
        }
        return row;
    };

    /** The file is safe on disk before its row exists, and is removed if it gets none. */
    const take = async (kind, place, request, response) => {
        const check = (size) => admit(request.device.id, place, size);
        const isStored = Boolean(check(1).id);
        const roomBytes = files.freeBytes() - DISK.keptFreeBytes;
        if (!isStored && roomBytes < Number(request.get("Content-Length") ?? 0))
            throw new ApiError("quotaFull", "The server's disk is nearly full.");

        const id = randomUUID();
        let row;
        try {
            const size = await receiveFile(kind, request, response, (chunks) =>
                files.write(id, chunks)
            );
            row = db.transact(() => {
                const admitted = check(size);
                return admitted.id ? admitted : claim({ ...admitted, id });
            });
            return row;
        } finally {
            if (row?.id !== id) await files.remove(id);
        }
    };

    /** Or the request would run out, and the owner would blame the sub phone. */
    const failVideoRequest = (accountId, eventId, detail) =>
        db.transact(() =>
            commands.close(accountId, (command) => command.eventId === eventId, {
                status: "failed",
                failure: "refused",
                detail
            })
        );

    return {
        upload: (kind) => async (request, response) => {
            const place = {
                ...locate(kind, request.params),
                ...uploadQuery.parse(request.query)
            };
            const { id, accountId, eventId } = await take(
                kind,
                place,
                request,
                response
            ).catch((error) => {
                const refusal = explain(error);
                if (kind === CLIP && refusal.code === "quotaFull")
                    failVideoRequest(
                        request.device.accountId,
                        place.eventId,
                        refusal.message
                    );
                throw refusal;
            });
            return { cloudAssetId: id, event: events.require(accountId, eventId) };
        },

        download: (kind) => async (request, response) => {
            const { accountId } = request.device;
            const { eventId, slot } = locate(kind, request.params);
            events.require(accountId, eventId);
            const missing = new ApiError(
                "notFound",
                `That ${kind.name} is not on the server.`
            );
            const row = media.find(accountId, eventId, slot);
            if (!row) throw missing;

            await files.send(row.id, response.type(kind.type)).catch((error) => {
                if (error.status === 404) throw missing;
                if (error.status === 416) {
                    throw new ApiError(
                        "badRange",
                        `The file has only ${row.bytes} bytes.`
                    );
                }
                // Players hang up once they have enough.
                if (error.code !== "ECONNABORTED" && error.syscall !== "write")
                    throw error;
            });
        }
    };
};
