import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

import multer from "multer";

import { ApiError, explain } from "../errors.js";
import { MAX_BYTES, MB } from "../limits.js";
import { idParams, photoParams } from "../schemas.js";

const MULTIPART_OVERHEAD_BYTES = 10_000;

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

/** The whole uploaded file. It stays in memory until then, so a broken upload leaves nothing. */
const receive = async ({ name, format, fits }, request, response) => {
    const fileSize = MAX_BYTES[name];
    const tooLarge = new ApiError(
        "tooLarge",
        `A ${name} may be ${fileSize / MB} MB at most.`
    );
    if (request.get("Content-Length") > fileSize + MULTIPART_OVERHEAD_BYTES)
        throw tooLarge;

    const parse = multer({ limits: { fileSize, files: 1, fields: 5, fieldSize: 1000 } });
    await promisify(parse.single("file"))(request, response).catch((error) => {
        if (error.code === "LIMIT_FILE_SIZE") throw tooLarge;
        throw new ApiError("invalid", `file: ${error.message}`);
    });
    const bytes = request.file?.buffer;
    if (!bytes) throw new ApiError("invalid", "file: Expected a multipart file");
    if (!fits(bytes)) throw new ApiError("wrongType", `The ${name} is not ${format}.`);
    return bytes;
};

/** Uploads and downloads of a `PHOTO` or a `CLIP`. */
export const mediaController = (context) => {
    const { db, files, config, accounts, devices, changes, commands, events, media } =
        context;

    /** Where the file belongs, if it may be stored now. */
    const admit = (deviceId, { eventId, slot }, bytes) => {
        // The phone may have been paired or unpaired while the file was on its way.
        const { accountId } = devices.find(deviceId);
        const { videoRequest } = events.require(accountId, eventId);
        const existing = media.find(accountId, eventId, slot);
        if (existing) return existing;
        accounts.requireSending(accountId);
        if (slot === "clip" && !videoRequest) {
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
    const store = async (bytes, check) => {
        const id = randomUUID();
        let row;
        try {
            await files.write(id, bytes);
            row = db.transact(() => {
                const place = check();
                return place.id ? place : claim({ ...place, id });
            });
            return row;
        } finally {
            if (row?.id !== id) await files.remove(id);
        }
    };

    const take = async (kind, place, request, response) => {
        const check = (size) => admit(request.device.id, place, size);
        check(1);
        const bytes = await receive(kind, request, response);
        return store(bytes, () => check(bytes.length));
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
            const place = locate(kind, request.params);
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
