import { promisify } from "node:util";

import multer from "multer";

import { ApiError } from "../errors.js";
import { MAX_BYTES, MB } from "../limits.js";

const MULTIPART_OVERHEAD_BYTES = 10_000;
const HEAD_BYTES = 8;

/**
 * Streams a request's multipart file of this kind to `write(chunks)`, and resolves to its size.
 * It settles only once the writing has ended, so that the caller can remove a refused file.
 */
export const receiveFile = async ({ name, format, fits }, request, response, write) => {
    const fileSize = MAX_BYTES[name];
    const tooLarge = new ApiError(
        "tooLarge",
        `A ${name} may be ${fileSize / MB} MB at most.`
    );
    if (request.get("Content-Length") > fileSize + MULTIPART_OVERHEAD_BYTES)
        throw tooLarge;

    let size = 0;
    let head = Buffer.alloc(0);
    let stream;
    let writing;
    const measured = async function* () {
        for await (const chunk of stream) {
            if (size < HEAD_BYTES)
                head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
            size += chunk.length;
            yield chunk;
        }
    };
    const storage = {
        _handleFile: (_, file, done) => {
            ({ stream } = file);
            writing = write(measured()).then(() => done(), done);
        },
        _removeFile: (_, file, done) => done()
    };

    const parse = multer({
        storage,
        limits: { fileSize, files: 1, fields: 5, fieldSize: 1000 }
    });
    await promisify(parse.single("file"))(request, response).catch(async (error) => {
        stream?.destroy();
        await writing;
        if (error.code === "LIMIT_FILE_SIZE") throw tooLarge;
        throw error.path || error.syscall === "write"
            ? error
            : new ApiError("invalid", `file: ${error.message}`);
    });
    if (!stream) throw new ApiError("invalid", "file: Expected a multipart file");
    if (!fits(head)) throw new ApiError("wrongType", `The ${name} is not ${format}.`);
    return size;
};
