// Follows ios/FileSystem{Path,File,Directory,Download,UploadTask}.swift and src/*.ts.
import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import { basename, dirname, extname, join, resolve } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { writeToDisk } from "../support/phone/disk.js";
import {
    announce,
    containerPath,
    nativeCall,
    nativeCallAsync,
    system
} from "../support/phone/system.js";
import { exchange } from "../support/phone/urlSession.js";

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

const MIME_TYPES = {
    ".jpg": "image/jpeg",
    ".mov": "video/quicktime",
    ".mp4": "video/mp4"
};

const statOf = (path) => {
    try {
        return fs.statSync(path, { throwIfNoEntry: false });
    } catch {
        return undefined;
    }
};

const pathOf = (part) => {
    if (typeof part !== "string") return part.path;
    return part.startsWith("file:") ? fileURLToPath(part) : part;
};

class Entry {
    constructor(first, ...rest) {
        this.path = resolve(join(pathOf(first), ...rest));
    }

    get name() {
        return basename(this.path);
    }

    get parentDirectory() {
        return new Directory(dirname(this.path));
    }

    get permitted() {
        return this.path.startsWith(containerPath());
    }

    checkPermission() {
        if (!this.permitted) throw new Error(`Missing permission for uri: ${this.uri}`);
    }

    delete() {
        nativeCall("file.delete", this.path, () => {
            this.checkPermission();
            const stat = statOf(this.path);
            if (!stat) {
                throw new Error(
                    "Unable to delete file or directory: path does not exist"
                );
            }
            if (stat.isFile()) fs.unlinkSync(this.path);
            else fs.rmSync(this.path, { recursive: true });
        });
    }

    /** Where a move or copy lands, cleared if `overwrite` allows it. */
    clearTarget(to, { overwrite = false } = {}) {
        this.checkPermission();
        to.checkPermission();
        if (this instanceof Directory && to instanceof File) {
            throw new Error("Unable to copy or move a directory to a file");
        }
        const inside = to instanceof Directory && (this instanceof File || to.exists);
        const target = inside ? join(to.path, this.name) : to.path;
        if (overwrite) fs.rmSync(target, { recursive: true, force: true });
        if (statOf(target)) {
            throw new Error(
                `An item with the name “${basename(target)}” already exists.`
            );
        }
        return target;
    }

    relocate(to, options) {
        const target = this.clearTarget(to, options);
        fs.renameSync(this.path, target);
        this.path = target;
    }

    move(to, options) {
        return nativeCallAsync("file.move", this.path, () => this.relocate(to, options));
    }

    moveSync(to, options) {
        nativeCall("file.move", this.path, () => this.relocate(to, options));
    }

    copy(to, options) {
        return nativeCallAsync("file.copy", this.path, () => {
            const target = this.clearTarget(to, options);
            if (this instanceof File) writeToDisk(target, fs.readFileSync(this.path));
            else fs.cpSync(this.path, target, { recursive: true });
        });
    }
}

export class Directory extends Entry {
    get uri() {
        return `${pathToFileURL(this.path).href}/`;
    }

    get exists() {
        return this.permitted && Boolean(statOf(this.path)?.isDirectory());
    }

    create({ intermediates = false, idempotent = false, overwrite = false } = {}) {
        nativeCall("directory.create", this.path, () => {
            this.checkPermission();
            if (this.exists && idempotent) return;
            if (this.exists && !overwrite) throw new Error("Destination already exists");
            try {
                fs.mkdirSync(this.path, { recursive: intermediates });
            } catch (error) {
                throw new Error(`Unable to create file or directory: ${error.message}`);
            }
        });
    }

    list() {
        this.checkPermission();
        const entries = fs.readdirSync(this.path, { withFileTypes: true });
        announce("storage.listed", entries.length);
        // iOS promises no order, so nothing may count on the sorted one that Node gives.
        return entries
            .reverse()
            .map(
                (entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name)
            );
    }
}

export class File extends Entry {
    static async downloadFileAsync(url, to, { headers, idempotent, signal } = {}) {
        to.checkPermission();
        const { status, body } = await nativeCallAsync("file.download", url, () =>
            exchange("download", url, { method: "GET", headers, signal })
        );
        if (status < 200 || status > 299) {
            throw new Error(`Unable to download a file: response has status ${status}`);
        }
        const file = to instanceof File ? new File(to) : new File(to, basename(url));
        if (file.exists && !idempotent) throw new Error("Destination already exists");
        file.write(body);
        return file;
    }

    get uri() {
        return pathToFileURL(this.path).href;
    }

    get exists() {
        return this.permitted && Boolean(statOf(this.path)?.isFile());
    }

    get size() {
        return statOf(this.path)?.size ?? null;
    }

    get extension() {
        return extname(this.path);
    }

    get type() {
        return MIME_TYPES[this.extension] ?? null;
    }

    create({ intermediates = false, overwrite = false } = {}) {
        if (this.exists && !overwrite) throw new Error("Destination already exists");
        if (intermediates)
            this.parentDirectory.create({ intermediates, idempotent: true });
        // The Swift ignores the result of createFile, so a missing folder raises nothing.
        if (this.parentDirectory.exists) this.write("");
    }

    write(content, { encoding = "utf8", append = false } = {}) {
        if (typeof content !== "string" && !ArrayBuffer.isView(content)) {
            throw new Error("Type must be either: String or TypedArray");
        }
        const bytes =
            typeof content === "string"
                ? Buffer.from(content, encoding)
                : Buffer.from(content.buffer, content.byteOffset, content.byteLength);
        nativeCall("file.write", this.path, () => {
            this.checkPermission();
            writeToDisk(this.path, bytes, append ? "a" : "w");
        });
    }

    read(convert) {
        return nativeCallAsync("file.read", this.path, () => {
            this.checkPermission();
            if (!this.exists) {
                throw new Error(
                    `The file “${this.name}” couldn’t be opened because there is no such file.`
                );
            }
            return convert(fs.readFileSync(this.path));
        });
    }

    bytes() {
        return this.read((buffer) => new Uint8Array(buffer));
    }

    text() {
        return this.read((buffer) => buffer.toString());
    }

    base64() {
        return this.read((buffer) => buffer.toString("base64"));
    }

    async arrayBuffer() {
        return (await this.bytes()).buffer;
    }

    /** Resolves for any HTTP status, and rejects only when no response arrives. */
    async upload(url, { httpMethod = "POST", uploadType, signal, ...options } = {}) {
        const headers = { ...options.headers };
        let body = await this.read((buffer) => buffer).catch((error) => {
            throw new Error(`Unable to upload a file: ${error.message}`);
        });
        if (uploadType === UploadType.MULTIPART) {
            const boundary = randomUUID();
            const part = (name) =>
                `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
            const type = options.mimeType ?? this.type ?? "application/octet-stream";
            const head = [
                ...Object.entries(options.parameters ?? {}).map(
                    ([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`
                ),
                `${part(options.fieldName ?? this.name)}; filename="${this.name}"\r\n`,
                `Content-Type: ${type}\r\n\r\n`
            ].join("");
            const tail = `\r\n--${boundary}--\r\n`;
            body = Buffer.concat([Buffer.from(head), body, Buffer.from(tail)]);
            headers["Content-Type"] = `multipart/form-data; boundary=${boundary}`;
        }
        const response = await nativeCallAsync("file.upload", url, () =>
            exchange("upload", url, { method: httpMethod, headers, body, signal })
        );
        return { ...response, body: response.body.toString() };
    }
}

export const Paths = {
    get document() {
        return new Directory(containerPath("Documents"));
    },
    get cache() {
        return new Directory(containerPath("Library/Caches"));
    },
    get availableDiskSpace() {
        return system.freeBytes;
    }
};
