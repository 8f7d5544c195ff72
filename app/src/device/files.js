import { Directory, File, Paths } from "expo-file-system";

import { storageError } from "@/capture/storageErrors";
import { STORAGE } from "@/config";

// Names are relative, because iOS moves the app's container when the app is updated.
const fileAt = (name) => new File(Paths.document, name);
const folderAt = (name) => new Directory(Paths.document, name);

/** The app's durable files, named like "media/2027-01-06T08/id.mp4". */
export const files = {
    /** Writes whole or not at all: a kill leaves at most "NAME.part". */
    write: async (name, bytes) => {
        const part = fileAt(`${name}.part`);
        part.parentDirectory.create({ intermediates: true, idempotent: true });
        try {
            part.write(bytes);
            await part.move(fileAt(name), { overwrite: true });
        } catch (error) {
            await files.remove(`${name}.part`);
            throw error;
        }
    },

    read: (name) => fileAt(name).bytes(),

    /** The names of the files and folders directly inside a folder. */
    list: async (name) => {
        const folder = folderAt(name);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },

    /** Removes a file, or a folder with all in it, if it is there. */
    remove: async (name) => {
        const entry = [fileAt(name), folderAt(name)].find(({ exists }) => exists);
        entry?.delete();
    },

    /** Resolves to `{ uri, release }`: an address for viewers, good until released. */
    open: async (name) => {
        const file = fileAt(name);
        if (!file.exists) throw new Error("The file is no longer on this phone.");
        return { uri: file.uri, release: () => {} };
    },

    freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

    /** Rejects if an event's photos could not be stored now. */
    probe: async () => {
        if ((await files.freeBytes()) < STORAGE.photosBytes)
            throw storageError("noSpace");
    },

    /** Resolves to whether the system promises not to evict these files. */
    protect: async () => true
};
