import { appendFileSync, mkdirSync, readdirSync, statfsSync } from "node:fs";
import { open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { StartError } from "../errors.js";
import { openDatabase } from "./database.js";
import { reserveFile } from "./reserveFile.js";

const OUR_FILE = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const OTHER_NODE =
    "The server was installed for another version of Node. Your data is safe. Run `npm run build` in the project's folder, or install the package again.";

const syncFolder = async (path) => {
    if (process.platform === "win32") return;
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
};

const filesIn = (folder) => ({
    freeBytes: () => {
        const { bavail, bsize } = statfsSync(folder);
        return bavail * bsize;
    },
    /** Writes an async iterable of chunks. Resolves once the file would survive a power cut. */
    write: async (id, chunks) => {
        await writeFile(join(folder, id), chunks, { flush: true, mode: 0o600 });
        await syncFolder(folder);
    },
    /** Answers a request with the file, or with the range of it that was asked for. */
    send: (id, response) =>
        promisify(response.sendFile).call(response, id, {
            root: folder,
            etag: false,
            lastModified: false
        }),
    remove: (id) => rm(join(folder, id), { force: true }),
    list: () => readdirSync(folder).filter((name) => OUR_FILE.test(name))
});

/** The database and the media files in `dataDir`, which is made if need be. */
export const openDiskStorage = (dataDir) => {
    const media = join(dataDir, "media");
    const path = join(dataDir, "home.db");
    try {
        mkdirSync(media, { recursive: true, mode: 0o700 });
        // SQLite would make the file readable by every user of this computer.
        appendFileSync(path, "", { mode: 0o600 });
        const files = filesIn(media);
        const reserve = reserveFile(join(dataDir, "reserve"), files.freeBytes);
        const db = openDatabase(path, reserve.release);
        return { db, files, location: dataDir, fillReserve: reserve.fill };
    } catch (error) {
        throw new StartError(
            error.code === "ERR_DLOPEN_FAILED"
                ? OTHER_NODE
                : `DATA_DIR ${dataDir} cannot be used: ${error.message}`
        );
    }
};
